import { Pressable, StyleSheet, type PressableProps } from "react-native";
import { DevText } from "./DevText";
import { useDevColors } from "./theme";

interface DevButtonProps extends Omit<PressableProps, "style" | "children"> {
  label: string;
  isHighlighted?: boolean;
}

export function DevButton({ label, isHighlighted, ...props }: DevButtonProps) {
  const colors = useDevColors();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: isHighlighted ? colors.accent : colors.fill },
        (pressed || props.disabled) && styles.dimmed
      ]}
    >
      <DevText color={isHighlighted ? "onAccent" : "link"}>{label}</DevText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    minWidth: 44,
    paddingHorizontal: 14,
    borderRadius: 22,
    alignItems: "center",
    justifyContent: "center"
  },
  dimmed: { opacity: 0.5 }
});
