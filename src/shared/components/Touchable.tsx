import { Pressable, StyleSheet } from "react-native";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";
import { PRESSED_OPACITY } from "core/theme/metrics";

export interface TouchableProps extends Omit<
  PressableProps,
  "style" | "onPress"
> {
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

/** A button, unless `role` says otherwise, that dims while it is pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
