import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { BatchStatus, Recipient, SendBatch } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { spacing } from "core/theme/metrics";
import { useNumberLabel } from "features/compose/hooks/use-number-label";
import { useRecipientFormat } from "hooks/use-recipient-format";
import { Badge } from "shared/components/Badge";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useRowStyles } from "shared/components/row-styles";
import { getStatusBadge } from "shared/utils/status-badge";
import { RecipientAvatar } from "./RecipientAvatar";

interface ProgressRowProps {
  recipient: Recipient;
  batch: SendBatch;
  isNext: boolean;
  onRequeue(batch: SendBatch): unknown;
}

const INERT_STATUSES: (BatchStatus | "next")[] = [
  "next",
  "pending",
  "unavailable"
];

export const ProgressRow = memo(function ProgressRow({
  recipient,
  batch,
  isNext,
  onRequeue
}: ProgressRowProps) {
  const { t } = useTranslation();
  const rowStyles = useRowStyles();
  const { formatName } = useRecipientFormat();
  const numberLabel = useNumberLabel(recipient);
  const batchStatus = isNext ? "next" : batch.status;
  const status = recipient.isUnavailable ? "unavailable" : batchStatus;
  const canRequeue = !INERT_STATUSES.includes(status);
  return (
    <Touchable
      accessibilityHint={canRequeue ? t("progress.sendAgain") : undefined}
      disabled={!canRequeue}
      onPress={() => onRequeue(batch)}
      style={[rowStyles.row, rowStyles.divider, styles.row]}
    >
      <RecipientAvatar recipient={recipient} size={32} />
      <View style={[rowStyles.fill, rowStyles.titleLine]}>
        <View style={[rowStyles.title, styles.name]}>
          <Text weight="medium" numberOfLines={1} style={rowStyles.shrink}>
            {formatName(recipient)}
          </Text>
          <Text size="xs" emphasis="subtle">
            {numberLabel}
          </Text>
        </View>
        {status === "pending" ? (
          <Text size="xs" emphasis="subtle">
            {t("status.pending")}
          </Text>
        ) : (
          <Badge {...getStatusBadge(status, t)} />
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md + spacing.xxs },

  name: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm
  }
});
