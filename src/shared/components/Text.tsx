import { Text as NativeText } from "react-native";
import type { TextProps as NativeTextProps } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import {
  getFontStyle,
  MAX_FONT_SCALE,
  TEXT_SIZES
} from "core/theme/typography";
import type { FontWeight, TextSize } from "core/theme/typography";
import { useColors } from "core/theme/use-theme";

const EMPHASIS_COLORS = {
  primary: "textPrimary",
  secondary: "textSecondary",
  tertiary: "textTertiary",
  subtle: "textPlaceholder"
} as const;

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  weight?: FontWeight;
  emphasis?: keyof typeof EMPHASIS_COLORS;
  /** Overrides `emphasis`. */
  color?: string;
  isCentered?: boolean;
}

export function Text({
  size = "md",
  weight = "regular",
  emphasis = "primary",
  color,
  isCentered = false,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const { language, isRightToLeft } = useTranslation();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TEXT_SIZES[size],
        getFontStyle(weight, language),
        {
          color: color ?? colors[EMPHASIS_COLORS[emphasis]],
          textAlign: isCentered ? "center" : undefined,
          writingDirection: isRightToLeft ? "rtl" : "ltr"
        },
        style
      ]}
    />
  );
}
