import { StyleSheet, View } from "react-native";
import type { SupportReport } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { useAction } from "hooks/use-action";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { Badge } from "shared/components/Badge";
import type { BadgeProps } from "shared/components/Badge";
import { Banner } from "shared/components/Banner";
import { Button } from "shared/components/Button";
import { SectionTitle } from "shared/components/SectionTitle";
import { Text } from "shared/components/Text";
import { useRowStyles } from "shared/components/row-styles";
import { collapseWhitespace } from "shared/utils/text-schema";
import { selectReports } from "store/reports/selectors";
import { enqueueReport, processReportQueue } from "store/reports/thunks";

const BADGES: Record<SupportReport["state"], Omit<BadgeProps, "label">> = {
  queued: { tone: "warning" },
  sending: { tone: "accent" },
  sent: { tone: "success", icon: "check" },
  failed: { tone: "error" }
};

export function ReportList() {
  const { t, isolateText } = useTranslation();
  const rowStyles = useRowStyles();
  const dispatch = useAppDispatch();
  const reports = useAppSelector(selectReports);
  const hasQueueFailed = useAppSelector(
    (state) => state.reports.hasQueueFailed
  );
  const [retryReport] = useAction((report: SupportReport) =>
    dispatch(enqueueReport(report))
  );
  return (
    <>
      {reports.length > 0 && <SectionTitle title={t("report.yourReports")} />}
      {hasQueueFailed && (
        <Banner
          tone="error"
          icon="alert"
          message={t("report.queueFailed")}
          action={{
            label: t("common.retry"),
            onPress: () => dispatch(processReportQueue())
          }}
          style={styles.banner}
        />
      )}
      {reports.map((report) => (
        <View
          key={report.id}
          style={[rowStyles.row, rowStyles.divider, styles.row]}
        >
          <Text size="sm" numberOfLines={1} style={styles.description}>
            {isolateText(collapseWhitespace(report.description))}
          </Text>
          <Badge
            {...BADGES[report.state]}
            label={t(`report.${report.state}`)}
          />
          {report.state === "failed" && (
            <Button
              variant="text"
              size="small"
              label={t("common.retry")}
              onPress={() => retryReport(report)}
            />
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: PAGE_GUTTER, marginVertical: spacing.md },
  row: {
    flexWrap: "wrap",
    alignContent: "center",
    rowGap: spacing.xxs,
    minHeight: 48,
    paddingVertical: spacing.md
  },
  description: { flexGrow: 1, flexBasis: 110, maxWidth: "100%" }
});
