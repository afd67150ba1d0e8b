import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";
import { LANGUAGE_NAMES } from "core/i18n/languages";
import { useTranslation } from "core/i18n/use-translation";
import type { PageProps } from "core/routes";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { PlanCard } from "features/settings/components/PlanCard";
import {
  SettingsLink,
  SettingsSection
} from "features/settings/components/SettingsSection";
import { useGroupImport } from "hooks/use-group-import";
import { useServices } from "hooks/use-services";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { Badge } from "shared/components/Badge";
import { OptionRow } from "shared/components/OptionRow";
import { Text } from "shared/components/Text";
import { usePrompts } from "shared/components/drawer/use-prompts";
import { Page } from "shared/components/layout/Page";
import { StackHeader } from "shared/components/layout/StackHeader";
import { isUndelivered } from "store/reports/rules";
import { selectReports } from "store/reports/selectors";
import { changeContactSortOrder } from "store/settings/thunks";

const SORT_ORDERS = ["firstName", "lastName"] as const;

export function SettingsPage({ navigation }: PageProps<"Settings">) {
  const { t, language } = useTranslation();
  const { device } = useServices();
  const [importGroups, isImporting] = useGroupImport();
  return (
    <Page isTinted header={<StackHeader title={t("settings.title")} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <PlanCard />
        <SettingsSection title={t("settings.general")}>
          <SettingsLink
            icon="language"
            label={t("settings.language")}
            value={LANGUAGE_NAMES[language]}
            onPress={() => navigation.navigate("Language")}
          />
          {device.system === "android" && <SortOrderRow />}
          <OptionRow
            icon="refresh"
            label={t("settings.reimport")}
            trailing={
              isImporting && (
                <ActivityIndicator aria-label={t("common.loading")} />
              )
            }
            onPress={importGroups}
          />
        </SettingsSection>
        <SettingsSection title={t("settings.support")}>
          <SettingsLink
            icon="help"
            label={t("faq.title")}

            onPress={() => navigation.navigate("Faq")}
          />
          <SettingsLink
            icon="support"
            label={t("report.title")}
            accessory={<ReportsBadge />}
            onPress={() => navigation.navigate("ReportProblem")}
          />
        </SettingsSection>
        <Text size="xs" emphasis="subtle" isCentered style={styles.version}>
          {t("settings.version", { version: device.appVersion })}
        </Text>
      </ScrollView>
    </Page>
  );
}

function SortOrderRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showMenu } = usePrompts();
  const sortOrder = useAppSelector((state) => state.settings.contactSortOrder);

  async function chooseSortOrder() {
    const chosenOrder = await showMenu({
      title: t("settings.contactOrder"),
      options: SORT_ORDERS.map((value) => ({
        value,
        label: t(`settings.${value}`),
        isSelected: value === sortOrder
      }))
    });
    if (chosenOrder) await dispatch(changeContactSortOrder(chosenOrder));
  }

  return (
    <SettingsLink
      icon="sort"
      label={t("settings.contactOrder")}
      value={t(`settings.${sortOrder}`)}
      onPress={chooseSortOrder}
    />
  );
}

function ReportsBadge() {
  const { t } = useTranslation();
  const reports = useAppSelector(selectReports);
  const amount = reports.filter(isUndelivered).length;
  if (amount > 0)
    return (
      <Badge tone="warning" label={t("settings.reportsWaiting", { amount })} />
    );
  const hasFailedReport = reports.some((report) => report.state === "failed");
  return hasFailedReport && <Badge tone="error" label={t("report.failed")} />;
}

const styles = StyleSheet.create({
  content: { paddingVertical: PAGE_GUTTER },
  version: { marginTop: spacing["3xl"], paddingHorizontal: PAGE_GUTTER }
});
