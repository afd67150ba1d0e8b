import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { LANGUAGE_NAMES } from "core/i18n/languages";
import { useTranslation } from "core/i18n/use-translation";
import type { ReportCategory } from "core/services/reports-client";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { ReportList } from "features/support/components/ReportList";
import { useDiscardGuard } from "hooks/use-discard-guard";
import { useForm } from "hooks/use-form";
import { useServices } from "hooks/use-services";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import {
  descriptionSchema,
  MAX_DESCRIPTION_LENGTH,
  MIN_DESCRIPTION_LENGTH,
  replyEmailSchema,
  REPORT_CATEGORIES
} from "shared/api/reports/report-schema";
import { Banner } from "shared/components/Banner";
import { Button } from "shared/components/Button";
import { SegmentedControl } from "shared/components/SegmentedControl";
import { Text } from "shared/components/Text";
import { TextField } from "shared/components/TextField";
import { FormPage } from "shared/components/layout/Page";
import { StackHeader } from "shared/components/layout/StackHeader";
import { showToast } from "shared/components/toast/toast";
import { getTextError, isBlank } from "shared/utils/text-schema";
import { describePlatform } from "store/reports/rules";
import { submitReport } from "store/reports/thunks";

const EMPTY_VALUES = { description: "", replyEmail: "" };
const CATEGORY_ICONS = { bug: "bug", question: "help", idea: "idea" } as const;

export function ReportProblemPage() {
  const { t, language } = useTranslation();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector((state) => state.app.isOnline);
  const [category, setCategory] = useState<ReportCategory>("bug");

  function getDescriptionError(description: string) {
    const error = getTextError<"tooShort" | "tooLong">(
      descriptionSchema,
      description
    );
    if (error === "tooLong")
      return t("errors.tooLong", { max: MAX_DESCRIPTION_LENGTH });
    return error && t("report.tooShort", { min: MIN_DESCRIPTION_LENGTH });
  }

  function getEmailError(replyEmail: string) {
    const isValid =
      isBlank(replyEmail) || replyEmailSchema.safeParse(replyEmail).success;
    return isValid ? undefined : t("report.emailInvalid");
  }

  const form = useForm({
    initialValues: EMPTY_VALUES,
    getErrors: (values) => ({
      description: getDescriptionError(values.description),
      replyEmail: getEmailError(values.replyEmail)
    }),
    async onSubmit({ description, replyEmail }) {
      await dispatch(
        submitReport({
          category,
          description,
          replyEmail: isBlank(replyEmail) ? null : replyEmail
        })
      );
      Keyboard.dismiss();
      form.reset(EMPTY_VALUES);
      showToast({
        icon: "success",
        message: t(isOnline ? "report.submitted" : "report.submittedOffline")
      });
    }
  });
  useDiscardGuard(!isBlank(form.values.description));

  const details = [
    `${t("common.appName")} ${device.appVersion}`,
    describePlatform(device),
    LANGUAGE_NAMES[language]
  ].join(", ");

  return (
    <FormPage
      header={<StackHeader title={t("report.title")} />}
      footer={
        <Button
          label={t("report.submit")}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <View style={styles.fields}>
        {!isOnline && (
          <Banner tone="warning" icon="offline" message={t("report.offline")} />
        )}
        <SegmentedControl
          options={REPORT_CATEGORIES.map((value) => ({
            value,
            icon: CATEGORY_ICONS[value],
            label: t(`report.${value}`)
          }))}
          value={category}
          onChange={setCategory}
        />
        <TextField
          {...form.getFieldProps("description")}
          label={t(`report.${category}Label`)}
          maxCharacterCount={MAX_DESCRIPTION_LENGTH}
          multiline
        />
        <TextField
          {...form.getFieldProps("replyEmail")}
          label={t("report.emailLabel")}
          placeholder={t("report.emailPlaceholder")}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Text size="xs" emphasis="subtle">
          {t("report.attached", { details })}
        </Text>
      </View>
      <ReportList />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: spacing.xl,
    paddingHorizontal: PAGE_GUTTER,
    paddingTop: spacing.lg
  }
});
