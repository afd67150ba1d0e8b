import { useColorScheme } from "react-native";

/** System-like colors, which set the simulated phone apart from the app. */
const LIGHT_COLORS = {
  background: "#FFFFFF",
  fill: "#F2F2F7",
  border: "#D1D1D6",
  text: "#000000",
  secondaryText: "#636366",
  link: "#0060DF",
  accent: "#0060DF",
  onAccent: "#FFFFFF"
};

const DARK_COLORS = {
  ...LIGHT_COLORS,
  background: "#1C1C1E",
  fill: "#2C2C2E",
  border: "#48484A",
  text: "#FFFFFF",
  secondaryText: "#AEAEB2",
  link: "#64A8FF"
};

export type DevColors = typeof LIGHT_COLORS;

export function useDevColors(): DevColors {
  return useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
}
