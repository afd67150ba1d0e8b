import { View } from "react-native";
import type { Send, SendBatch, SendRecord } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { radius, spacing } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";
import { useRecipientFormat } from "hooks/use-recipient-format";
import { Badge } from "shared/components/Badge";
import { IconTile } from "shared/components/IconTile";
import { MessageBubble } from "shared/components/MessageBubble";
import { Text } from "shared/components/Text";
import { useRowStyles } from "shared/components/row-styles";
import { joinDetails } from "shared/utils/join-details";
import { getStatusBadge } from "shared/utils/status-badge";
import { isAvailable } from "store/contacts/recipients";
import { countRecipients, getBatchBody } from "store/sends/batches";
import { RecipientSummary } from "./RecipientSummary";

const MAX_LISTED_NAME_COUNT = 20;

interface NextBatchCardProps {
  record: SendRecord;
  batch: SendBatch;
}

/** Who is next, with the exact text that they will get. */
export function NextBatchCard({ record, batch }: NextBatchCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const { formatName } = useRecipientFormat();
  const recipients = batch.recipients.filter(isAvailable);
  const badge = <Badge {...getStatusBadge("next", t)} />;
  const soleRecipient = recipients.length === 1 ? recipients[0] : undefined;
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        {soleRecipient ? (
          <RecipientSummary recipient={soleRecipient} badge={badge} />
        ) : (
          <>
            <IconTile icon="group" size={40} tone="accent" />
            <View style={rowStyles.fill}>
              <View style={rowStyles.titleLine}>
                <Text weight="medium" style={rowStyles.title}>
                  {t("progress.batch", { index: batch.batchIndex + 1 })}
                </Text>
                {badge}
              </View>
              <Text size="sm" emphasis="tertiary" numberOfLines={2}>
                {recipients
                  .slice(0, MAX_LISTED_NAME_COUNT)
                  .map(formatName)
                  .join(t("common.listSeparator"))}
              </Text>
            </View>
          </>
        )}
      </View>
      <MessageBubble text={getBatchBody(record, batch)} />
    </View>
  );
}

const SUMMARY_STATUSES = [
  "sent",
  "unknown",
  "unconfirmed",
  "skipped",
  "cancelled",
  "failed"
] as const;

/** The outcome of a send that has no pending batch. */
export function SummaryCard({ record, batches }: Send) {
  const { t, formatNumber } = useTranslation();
  const styles = useStyles();
  const isComplete = record.reachedCount === record.recipientCount;
  return (
    <View style={[styles.card, styles.summary]}>
      <IconTile
        icon={isComplete ? "check" : "warning"}
        tone={isComplete ? "success" : "warning"}
        size={56}
      />
      <Text role="heading" size="xl" weight="bold" isCentered>
        {t(isComplete ? "progress.completeTitle" : "progress.partialTitle")}
      </Text>
      <View style={styles.totals}>
        {SUMMARY_STATUSES.map((status) => {
          const count = countRecipients(batches, [status]);
          const badge = getStatusBadge(status, t);
          return (
            count > 0 && (
              <Badge
                key={status}
                {...badge}
                label={joinDetails(badge.label, formatNumber(count))}
              />
            )
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.xl,
    padding: spacing.lg + spacing.xxs,
    borderWidth: 1,
    borderRadius: radius.xl,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceSecondary
  },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  summary: {
    alignItems: "center",
    gap: spacing.lg,
    paddingVertical: spacing["3xl"]
  },
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm
  }
}));
