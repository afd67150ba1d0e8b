import { useRef, useState } from "react";
import { View } from "react-native";
import type { Recipient } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import type { PageProps } from "core/routes";
import { PhoneNumbersForm } from "features/contacts/components/PhoneNumbersForm";
import { SelectionPage } from "features/contacts/components/SelectionPage";
import { useSelectionDraft } from "features/contacts/hooks/use-selection-draft";
import { useAction } from "hooks/use-action";
import { useDiscardGuard } from "hooks/use-discard-guard";
import { useFollowedRecipients } from "hooks/use-followed-recipients";
import { useAppSelector } from "hooks/use-store";
import { Icon } from "shared/components/Icon";
import { OptionRow } from "shared/components/OptionRow";
import { useShowDrawer } from "shared/components/drawer/use-drawer";
import { useRowStyles } from "shared/components/row-styles";
import { mapInChunks } from "shared/utils/map-in-chunks";
import {
  createRecipient,
  createTypedRecipient
} from "store/contacts/recipients";
import { selectRegion } from "store/contacts/selectors";

export function RecipientPickerPage({
  navigation,
  route
}: PageProps<"RecipientPicker">) {
  const { t } = useTranslation();
  const rowStyles = useRowStyles();
  const showDrawer = useShowDrawer();
  const region = useAppSelector(selectRegion);
  const recipients = useFollowedRecipients(route.params.recipients);
  const draft = useSelectionDraft(recipients);
  const allowLeaving = useDiscardGuard(draft.hasChanges);
  const [progress, setProgress] = useState(0);
  const unsavedText = useRef("");

  const [finish, isFinishing] = useAction(async (typed: Recipient[]) => {
    const { added, removed } = draft.getChange();
    const removedRecipients = new Set(removed);
    const kept = recipients.filter(
      (recipient) => !removedRecipients.has(recipient)
    );
    const picked = await mapInChunks(
      added,
      (entry) => createRecipient(entry, region),
      setProgress
    );
    if (!navigation.isFocused()) return;
    allowLeaving();
    navigation.popTo(
      "Compose",
      {
        groupId: route.params.groupId,
        recipients: [...kept, ...picked, ...typed]
      },
      { merge: true }
    );
  });

  async function typeNumbers(query: string) {
    const initialText = unsavedText.current || (/\d/.test(query) ? query : "");
    const phoneNumbers = await showDrawer<string[]>((close) => (
      <PhoneNumbersForm
        initialText={initialText}
        onChangeText={(text) => (unsavedText.current = text)}
        onSubmit={close}
      />
    ));
    if (phoneNumbers) await finish(phoneNumbers.map(createTypedRecipient));
  }

  return (
    <SelectionPage
      title={t("contacts.pickerTitle")}
      draft={draft}
      isSaving={isFinishing}
      progress={progress}
      onDone={() => finish([])}
      renderAction={(query) => (
        <View style={rowStyles.divider}>
          <OptionRow
            icon="number"
            label={t("contacts.typeNumbers")}
            trailing={<Icon name="forward" />}
            onPress={() => typeNumbers(query)}
          />
        </View>
      )}
    />
  );
}
