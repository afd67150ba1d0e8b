import { memo } from "react";
import { View } from "react-native";
import type { Recipient } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { getHitSlop, radius, spacing } from "core/theme/metrics";
import { createThemedStyles, useColors } from "core/theme/use-theme";
import { useNumberLabel } from "features/compose/hooks/use-number-label";
import { useRecipientFormat } from "hooks/use-recipient-format";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useRowStyles } from "shared/components/row-styles";
import { joinDetails } from "shared/utils/join-details";
import { RecipientAvatar } from "./RecipientAvatar";

const REMOVE_BUTTON_SIZE = 28;

interface RecipientChipProps {
  recipient: Recipient;
  onRemove(recipient: Recipient): void;
}

export const RecipientChip = memo(function RecipientChip({
  recipient,
  onRemove
}: RecipientChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const colors = useColors();
  const name = useRecipientFormat().formatName(recipient);
  const numberLabel = useNumberLabel(recipient);

  return (
    <View style={styles.chip}>
      <RecipientAvatar recipient={recipient} size={24} />
      <Text
        size="sm"
        weight="medium"
        numberOfLines={1}
        style={rowStyles.shrink}
      >
        {name}
      </Text>
      {numberLabel !== "" && (
        <Text
          size="xs"
          emphasis="tertiary"
          numberOfLines={1}
          style={styles.label}
        >
          {numberLabel}
        </Text>
      )}
      <Touchable
        aria-label={t("compose.removeRecipient", {
          name: joinDetails(name, numberLabel)
        })}
        hitSlop={getHitSlop(REMOVE_BUTTON_SIZE)}
        onPress={() => onRemove(recipient)}
        style={styles.remove}
      >
        <Icon name="close" size={16} color={colors.textTertiary} />
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    minHeight: 32,
    paddingStart: 3,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border
  },
  label: { maxWidth: 120 },
  remove: {
    width: REMOVE_BUTTON_SIZE,
    height: REMOVE_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginStart: -spacing.sm
  }
}));
