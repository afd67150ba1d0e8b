import { StyleSheet, View } from "react-native";
import type { Send, SendBatch } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { useFaqAction } from "hooks/use-faq-action";
import { Banner } from "shared/components/Banner";
import { ProgressBar } from "shared/components/ProgressBar";
import { SectionTitle } from "shared/components/SectionTitle";
import { Text } from "shared/components/Text";
import { countRecipients } from "store/sends/batches";
import { NextBatchCard, SummaryCard } from "./ProgressCard";

interface ProgressHeaderProps {
  send: Send;
  currentBatch: SendBatch | undefined;
}

export function ProgressHeader({ send, currentBatch }: ProgressHeaderProps) {
  const { t } = useTranslation();
  const getFaqAction = useFaqAction();
  const { record, batches } = send;
  const openCount = currentBatch
    ? countRecipients([currentBatch], ["unconfirmed"])
    : 0;
  const remainingCount = record.pendingCount + openCount;
  const total = record.recipientCount;
  const value = total - remainingCount;
  const position = t("common.ratio", { value, total });

  return (
    <>
      <View style={styles.header}>
        {currentBatch ? (
          <>
            <View aria-live="polite" style={styles.counts}>
              <Text size="2xl" weight="bold">
                {position}
              </Text>
              <Text size="sm" emphasis="tertiary">
                {t("progress.remaining", { amount: remainingCount })}
              </Text>
            </View>
            <ProgressBar ratio={value / total} label={position} />
            <NextBatchCard record={record} batch={currentBatch} />
          </>
        ) : (
          <SummaryCard {...send} />
        )}
        {record.unconfirmedCount > openCount && (
          <Banner
            tone="warning"
            icon="warning"
            message={t("progress.unconfirmedHint")}
            action={getFaqAction("resume")}
          />
        )}
        {!currentBatch && countRecipients(batches, ["unknown"]) > 0 && (
          <Banner
            tone="neutral"
            icon="info"
            message={t("progress.unknownHint")}
            action={getFaqAction("openedInMessages")}
          />
        )}
      </View>
      <SectionTitle title={t("compose.recipients")} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: PAGE_GUTTER,
    paddingTop: spacing.xl
  },
  counts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between"
  }
});
