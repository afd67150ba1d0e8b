import { View } from "react-native";
import type { IconName } from "core/theme/icons";
import { getHitSlop, radius, spacing } from "core/theme/metrics";
import { MAX_COMPACT_FONT_SCALE } from "core/theme/typography";
import { createThemedStyles, useColors } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SEGMENT_HEIGHT = 38;

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): unknown;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.textPrimary : colors.textTertiary;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={getHitSlop(SEGMENT_HEIGHT)}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text
              size="sm"
              weight="semibold"
              color={color}
              isCentered
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    padding: 3,
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceTertiary
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: SEGMENT_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md
  },
  selectedSegment: {
    backgroundColor: colors.selectedSegment,
    boxShadow: "0 1px 3px rgba(0, 0, 0, 0.14)"
  },
  label: { flexShrink: 1 }
}));
