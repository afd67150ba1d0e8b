import { StyleSheet, View } from "react-native";
import type { Tone } from "core/theme/colors";
import type { IconName } from "core/theme/icons";
import { radius, spacing } from "core/theme/metrics";
import { MAX_COMPACT_FONT_SCALE } from "core/theme/typography";
import { useColors } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const { fill, border, text } = useColors().tones[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: fill, borderColor: border }]}
    >
      {icon && <Icon name={icon} size={12} color={text} strokeWidth={2.25} />}
      <Text
        size="xs"
        weight="medium"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radius.full
  },
  label: { flexShrink: 1 }
});
