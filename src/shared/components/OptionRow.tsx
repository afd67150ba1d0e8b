import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "core/theme/icons";
import { spacing } from "core/theme/metrics";
import { useColors } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useRowStyles } from "./row-styles";

export interface OptionRowProps {
  label: string;
  onPress(): unknown;
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  /** The current value. It moves below the label where both do not fit. */
  accessory?: ReactNode;
  trailing?: ReactNode;
}

/** A row of a menu or of a single choice. */
export function OptionRow({
  label,
  onPress,
  icon,
  description,
  isDestructive = false,
  isSelected,
  accessory,
  trailing
}: OptionRowProps) {
  const rowStyles = useRowStyles();
  const colors = useColors();
  const color = isDestructive ? colors.tones.error.text : undefined;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={onPress}
      style={[rowStyles.row, styles.row]}
    >
      {icon && <Icon name={icon} color={color ?? colors.textSecondary} />}
      <View style={styles.content}>
        <View style={styles.text}>
          <Text color={color} weight={isSelected ? "semibold" : "regular"}>
            {label}
          </Text>
          {description !== undefined && (
            <Text size="sm" emphasis="tertiary">
              {description}
            </Text>
          )}
        </View>
        {accessory}
      </View>
      {trailing}
      {isSelected && <Icon name="check" color={colors.tones.accent.text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: spacing.lg },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md
  },
  text: { maxWidth: "100%" }
});
