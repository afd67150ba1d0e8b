import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { Recipient } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { Button } from "shared/components/Button";
import { Text } from "shared/components/Text";
import { useShowDrawer } from "shared/components/drawer/use-drawer";
import { useRowStyles } from "shared/components/row-styles";
import { RecipientChip } from "./RecipientChip";
import { RecipientsDrawer } from "./RecipientsDrawer";

/** Above this count, the last chip gives way to a "more" button. */
const MAX_CHIP_COUNT = 6;

interface RecipientsFieldProps {
  groupName: string;
  recipients: readonly Recipient[];
  onAdd(): void;
  onRemove(recipient: Recipient): void;
}

export const RecipientsField = memo(function RecipientsField({
  groupName,
  recipients,
  onAdd,
  onRemove
}: RecipientsFieldProps) {
  const { t, isolateText } = useTranslation();
  const rowStyles = useRowStyles();
  const showDrawer = useShowDrawer();
  const chipCount =
    recipients.length > MAX_CHIP_COUNT ? MAX_CHIP_COUNT - 1 : recipients.length;
  const hiddenCount = recipients.length - chipCount;

  function showAllRecipients() {
    return showDrawer(
      (close) => (
        <RecipientsDrawer
          initialRecipients={recipients}
          onRemove={onRemove}
          onClose={close}
        />
      ),
      { isTall: true }
    );
  }

  return (
    <View style={[styles.field, rowStyles.divider]}>
      <View style={styles.heading}>
        <Text size="sm" emphasis="tertiary">
          {t("compose.to")}
        </Text>
        <Text
          size="sm"
          weight="semibold"
          numberOfLines={1}
          style={rowStyles.fill}
        >
          {isolateText(groupName)}
        </Text>
        <Text
          size="sm"
          emphasis="tertiary"
          aria-live="polite"
          style={rowStyles.shrink}
        >
          {t("counts.recipients", { count: recipients.length })}
        </Text>
      </View>
      <View style={styles.chips}>
        {recipients.slice(0, chipCount).map((recipient) => (
          <RecipientChip
            key={recipient.phoneNumber}
            recipient={recipient}
            onRemove={onRemove}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="muted"
            size="small"
            label={t("compose.more", { amount: hiddenCount })}
            onPress={showAllRecipients}
          />
        )}
        <Button
          variant="tinted"
          size="small"
          icon="plus"
          label={t("compose.add")}
          aria-label={t("contacts.pickerTitle")}
          onPress={onAdd}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  field: {
    gap: spacing.md,
    paddingHorizontal: PAGE_GUTTER,
    paddingVertical: spacing.lg
  },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm }
});
