import { useMemo, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import type { PageProps } from "core/routes";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { ComposeBanners } from "features/compose/components/ComposeBanners";
import { MessageField } from "features/compose/components/MessageField";
import { RecipientsField } from "features/compose/components/RecipientsField";
import { SendFooter } from "features/compose/components/SendFooter";
import { SendModeField } from "features/compose/components/SendModeField";
import { useComposeForm } from "features/compose/hooks/use-compose-form";
import { useDraftRecipients } from "features/compose/hooks/use-draft-recipients";
import { useTemplatePicker } from "features/compose/hooks/use-template-picker";
import { FieldError } from "shared/components/TextField";
import { Page } from "shared/components/layout/Page";
import { StackHeader } from "shared/components/layout/StackHeader";
import { getDraftError, MAX_MESSAGE_LENGTH } from "store/sends/draft";
import { findLongestNames } from "store/sends/personalize";

export function ComposePage(props: PageProps<"Compose">) {
  const { t } = useTranslation();
  const { recipients, unavailableCount, removeRecipient, openPicker } =
    useDraftRecipients(props);
  const form = useComposeForm(props.route.params, recipients);
  const openTemplatePicker = useTemplatePicker(form.body, form.setBody);
  const longestNames = useMemo(
    () => findLongestNames(recipients),
    [recipients]
  );
  const draftError = getDraftError({
    body: form.body,
    mode: form.mode,
    recipients
  });

  // The message is the last field, so scrolling to the end keeps it in view
  // when the keyboard shrinks the page or typing adds a line.
  const scrollRef = useRef<ScrollView>(null);
  const isWriting = useRef(false);
  const isAppending = useRef(false);

  function changeBody(body: string) {
    isAppending.current = body.startsWith(form.body);
    form.setBody(body);
  }

  function revealMessage() {
    if (isWriting.current) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Page
      header={<StackHeader title={t("compose.title")} leading="close" />}
      footer={
        <SendFooter
          recipientCount={recipients.length}
          draftError={draftError}
          isSending={form.isSending}
          onSend={form.send}
        />
      }
    >
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        onLayout={revealMessage}
        onContentSizeChange={() => isAppending.current && revealMessage()}
      >
        <RecipientsField
          groupName={form.groupName}
          recipients={recipients}
          onAdd={openPicker}
          onRemove={removeRecipient}
        />
        <View style={styles.fields}>
          <ComposeBanners
            recipientCount={recipients.length}
            unavailableCount={unavailableCount}
          />
          <SendModeField
            mode={form.mode}
            batchSize={form.batchSize}
            recipientCount={recipients.length}
            onChangeMode={form.chooseMode}
            onChangeBatchSize={form.setBatchSize}
          />
          <MessageField
            body={form.body}
            longestNames={longestNames}
            canInsertName={form.mode === "individual"}
            hasError={draftError === "tooLong"}
            onChange={changeBody}
            onFocusChange={(isFocused) => (isWriting.current = isFocused)}
            onOpenTemplates={openTemplatePicker}
          />
          {draftError === "tooLong" && (
            <FieldError
              message={t("errors.tooLong", { max: MAX_MESSAGE_LENGTH })}
            />
          )}
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  fields: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: PAGE_GUTTER,
    paddingVertical: spacing.lg
  }
});
