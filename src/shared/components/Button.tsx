import { ActivityIndicator, StyleSheet } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import type { Colors } from "core/theme/colors";
import type { IconName } from "core/theme/icons";
import { getHitSlop, radius, spacing } from "core/theme/metrics";
import { useColors } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type ButtonVariant =
  "primary" | "outline" | "text" | "destructive" | "tinted" | "muted";

/** Keeps a footer's buttons from taking the page at the largest text sizes. */
const MAX_LABEL_FONT_SCALE = 1.5;

const SIZES = {
  large: { height: 48, text: "md", icon: 18, padding: spacing.xl },
  medium: { height: 44, text: "sm", icon: 18, padding: spacing.lg },
  small: { height: 32, text: "sm", icon: 16, padding: spacing.md }
} as const;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  "aria-label"?: string;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = "primary",
  size = "large",
  icon,
  isBusy = false,
  isDisabled = false,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const metrics = SIZES[size];
  const { fill, border, text } = getButtonColors(colors, variant, isDisabled);
  return (
    <Touchable
      aria-label={label}
      {...props}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={getHitSlop(metrics.height)}
      style={[
        styles.button,
        {
          minHeight: metrics.height,
          paddingHorizontal: variant === "text" ? 0 : metrics.padding,
          backgroundColor: fill,
          borderColor: border ?? fill
        },
        style
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isBusy && <Icon name={icon} size={metrics.icon} color={text} />}
      <Text
        size={metrics.text}
        weight={size === "small" && variant !== "text" ? "medium" : "semibold"}
        color={text}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function getButtonColors(
  colors: Colors,
  variant: ButtonVariant,
  isDisabled: boolean
): { fill: string; border?: string; text: string } {
  const enabledColors = {
    primary: { fill: colors.primary, text: colors.onPrimary },
    destructive: { fill: colors.destructive, text: colors.onFill },
    outline: {
      fill: "transparent",
      border: colors.border,
      text: colors.textPrimary
    },
    text: { fill: "transparent", text: colors.tones.accent.text },
    tinted: colors.tones.accent,
    muted: { fill: colors.surfaceTertiary, text: colors.textPrimary }
  }[variant];
  if (!isDisabled) return enabledColors;
  return enabledColors.fill === "transparent"
    ? { ...enabledColors, text: colors.textPlaceholder }
    : { fill: colors.divider, text: colors.textTertiary };
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.md
  },
  label: { flexShrink: 1 }
});
