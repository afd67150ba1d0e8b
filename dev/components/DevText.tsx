import { StyleSheet, Text, type TextProps } from "react-native";
import { useDevColors, type DevColors } from "./theme";

interface DevTextProps extends TextProps {
  variant?: keyof typeof styles;
  color?: keyof DevColors;
}

export function DevText({
  variant = "body",
  color = variant === "caption" ? "secondaryText" : "text",
  style,
  ...props
}: DevTextProps) {
  const colors = useDevColors();
  return (
    <Text
      {...props}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 }
});
