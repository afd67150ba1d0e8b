import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { SendRecord } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { getRecordBadge } from "features/history/utils/record-badge";
import { Avatar } from "shared/components/Avatar";
import { Badge } from "shared/components/Badge";
import { Button } from "shared/components/Button";
import { SwipeableRow } from "shared/components/SwipeableRow";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useRowStyles } from "shared/components/row-styles";
import { joinDetails } from "shared/utils/join-details";
import { collapseWhitespace } from "shared/utils/text-schema";

interface HistoryRowProps {
  record: SendRecord;
  formatTime(time: number): string;
  onOpen(record: SendRecord): unknown;
  onShowDetails(sendId: string): void;
  onDelete(sendId: string): Promise<boolean>;
}

export const HistoryRow = memo(function HistoryRow({
  record,
  formatTime,
  ...props
}: HistoryRowProps) {
  const { t, isolateText } = useTranslation();
  const rowStyles = useRowStyles();
  const hasDetails =
    record.pendingCount === 0 &&
    (record.batchCount > 1 || record.unconfirmedCount > 0);
  return (
    <SwipeableRow
      key={record.id}
      actionLabel={t("common.delete")}
      onRemove={() => props.onDelete(record.id)}
    >
      {(controlProps) => (
        <View style={rowStyles.divider}>
          <Touchable
            {...controlProps}
            onPress={() => props.onOpen(record)}
            style={[rowStyles.row, styles.row]}
          >
            <Avatar
              seed={record.groupId ?? record.groupName}
              name={record.groupName}
              fallbackIcon="group"
            />
            <View style={styles.lines}>
              <View style={rowStyles.titleLine}>
                <Text weight="medium" numberOfLines={1} style={rowStyles.title}>
                  {isolateText(record.groupName)}
                </Text>
                <Badge {...getRecordBadge(record, t)} />
              </View>
              <Text size="sm" emphasis="tertiary" numberOfLines={1}>
                {isolateText(collapseWhitespace(record.body))}
              </Text>
              <Text
                size="xs"
                emphasis="subtle"
                style={hasDetails && styles.besideDetails}
              >
                {joinDetails(
                  formatTime(record.createdAt),
                  t("counts.recipients", { count: record.recipientCount })
                )}
              </Text>
            </View>
          </Touchable>
          {hasDetails && (
            <Button
              variant="text"
              size="small"
              label={t("history.details")}
              onPress={() => props.onShowDetails(record.id)}
              style={styles.details}
            />
          )}
        </View>
      )}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  lines: { flex: 1, gap: spacing.xxs },

  besideDetails: { marginEnd: "30%" },
  details: { position: "absolute", end: PAGE_GUTTER, bottom: spacing.xs }
});
