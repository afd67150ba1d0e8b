import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import type { PageProps } from "core/routes";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { useColors } from "core/theme/use-theme";
import { GroupPickerDrawer } from "features/templates/components/GroupPickerDrawer";
import { useTemplateDeletion } from "features/templates/hooks/use-template-deletion";
import { useDiscardGuard } from "hooks/use-discard-guard";
import { useForm } from "hooks/use-form";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { useTokenInsertion } from "hooks/use-token-insertion";
import { Button } from "shared/components/Button";
import { IconButton } from "shared/components/IconButton";
import { NameButton } from "shared/components/NameButton";
import { TextField } from "shared/components/TextField";
import { useShowDrawer } from "shared/components/drawer/use-drawer";
import { FormPage } from "shared/components/layout/Page";
import { StackHeader } from "shared/components/layout/StackHeader";
import { showToast } from "shared/components/toast/toast";
import { getTextError } from "shared/utils/text-schema";
import { NAME_TOKEN } from "store/sends/personalize";
import {
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  templateSchema
} from "store/templates/rules";
import { selectTemplate } from "store/templates/selectors";
import { saveTemplate } from "store/templates/thunks";

const MAX_LENGTHS = { title: MAX_TITLE_LENGTH, body: MAX_BODY_LENGTH };

export function TemplateEditorPage({
  navigation,
  route
}: PageProps<"TemplateEditor">) {
  const { templateId, isFromCompose = false } = route.params;
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const showDrawer = useShowDrawer();
  const template = useAppSelector((state) => selectTemplate(state, templateId));
  const [initialValues] = useState({
    title: template?.title ?? "",
    body: template?.body ?? ""
  });

  function getFieldError(name: keyof typeof MAX_LENGTHS, text: string) {
    const error = getTextError(templateSchema.shape[name], text);
    if (error === "tooLong")
      return t("errors.tooLong", { max: MAX_LENGTHS[name] });
    return error && t(`templates.${name}Empty`);
  }

  const form = useForm({
    initialValues,
    getErrors: ({ title, body }) => ({
      title: getFieldError("title", title),
      body: getFieldError("body", body)
    }),
    async onSubmit(values, nextStep: "leave" | "send") {
      const saved = await dispatch(saveTemplate(templateId, values));
      if (nextStep === "leave") {
        showToast({ icon: "success", message: t("templates.saved") });
        return leavePage();
      }
      form.reset(values);
      navigation.setParams({ templateId: saved.id });
      const groupId = await showDrawer<string>(
        (close) => <GroupPickerDrawer onClose={close} />,
        { isTall: true }
      );
      if (groupId) navigation.replace("Compose", { groupId, body: saved.body });
    }
  });
  const bodyField = form.getFieldProps("body");
  const { insertToken, onSelectionChange } = useTokenInsertion(
    bodyField.value,
    bodyField.onChangeText
  );
  const allowLeaving = useDiscardGuard(form.isDirty);
  const deleteTemplate = useTemplateDeletion(leavePage);

  function leavePage() {
    allowLeaving();
    navigation.goBack();
  }

  const deleteButton = template && (
    <IconButton
      icon="delete"
      color={colors.tones.error.text}
      label={t("templates.delete")}
      onPress={() => deleteTemplate(template)}
    />
  );
  return (
    <FormPage
      header={
        <StackHeader
          title={t(templateId ? "templates.editTitle" : "templates.newTitle")}
          trailing={deleteButton}
        />
      }
      footer={
        <Button
          label={t("common.save")}
          isBusy={form.isSubmitting}
          onPress={() => form.submit("leave")}
        />
      }
    >
      <View style={styles.fields}>
        <TextField
          {...form.getFieldProps("title")}
          label={t("templates.titleLabel")}
          placeholder={t("templates.sampleTitle")}
          maxCharacterCount={MAX_TITLE_LENGTH}
        />
        <TextField
          {...bodyField}
          label={t("templates.bodyLabel")}
          placeholder={t("compose.messagePlaceholder")}
          hint={t("templates.nameHint", { token: NAME_TOKEN })}
          maxCharacterCount={MAX_BODY_LENGTH}
          multiline
          onSelectionChange={onSelectionChange}
          toolbar={<NameButton onPress={insertToken} />}
        />
        {!isFromCompose && (
          <Button
            variant="outline"
            icon="send"
            label={t("templates.sendToGroup")}
            onPress={() => form.submit("send")}
          />
        )}
      </View>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing["2xl"], padding: PAGE_GUTTER }
});
