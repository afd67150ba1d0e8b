import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { DARK_COLORS, LIGHT_COLORS } from "./colors";
import type { Colors } from "./colors";

export const ColorSchemeContext = createContext<"light" | "dark">("light");

export function useColors(): Colors {
  return use(ColorSchemeContext) === "dark" ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a stylesheet for each theme, and returns the hook that picks one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>
>(getStyles: (colors: Colors) => Styles) {
  const stylesByScheme = {
    light: StyleSheet.create(getStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(getStyles(DARK_COLORS))
  };
  return function useStyles(): Styles {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
