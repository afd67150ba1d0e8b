import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import type { TextStyle } from "react-native";
import type { Language } from "core/i18n/languages";

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold
};

export const TEXT_SIZES = {
  xs: { fontSize: 12, lineHeight: 18 },
  sm: { fontSize: 14, lineHeight: 20 },
  md: { fontSize: 16, lineHeight: 24 },
  lg: { fontSize: 17, lineHeight: 24 },
  xl: { fontSize: 20, lineHeight: 28 },
  "2xl": { fontSize: 24, lineHeight: 32 },
  "3xl": { fontSize: 28, lineHeight: 34 }
} as const;

export const MAX_FONT_SCALE = 2;
/** For text in bars and tiles, whose size is fixed. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

const FONT_WEIGHTS = {
  regular: { fontFamily: "Inter_400Regular", fontWeight: "400" },
  medium: { fontFamily: "Inter_500Medium", fontWeight: "500" },
  semibold: { fontFamily: "Inter_600SemiBold", fontWeight: "600" },
  bold: { fontFamily: "Inter_700Bold", fontWeight: "700" }
} as const;

export type TextSize = keyof typeof TEXT_SIZES;
export type FontWeight = keyof typeof FONT_WEIGHTS;

/** Inter lacks these scripts, and a glyph fallback would lose the weight. */
const SYSTEM_FONT_LANGUAGES: Language[] = [
  "ar",
  "he",
  "ja",
  "ko",
  "zh-Hans",
  "zh-Hant"
];

export function getFontStyle(
  weight: FontWeight,
  language: Language
): TextStyle {
  const { fontFamily, fontWeight } = FONT_WEIGHTS[weight];
  return SYSTEM_FONT_LANGUAGES.includes(language)
    ? { fontWeight }
    : { fontFamily };
}
