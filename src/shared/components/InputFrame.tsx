import { View } from "react-native";
import type { ViewProps } from "react-native";
import { radius } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";

interface InputFrameProps extends ViewProps {
  isFocused: boolean;
  hasError?: boolean;
}

export function InputFrame({
  isFocused,
  hasError = false,
  style,
  ...props
}: InputFrameProps) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        styles.frame,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border
  },
  focused: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 3px ${colors.tones.accent.fill}`
  },
  invalid: {
    borderColor: colors.tones.error.text,
    boxShadow: `0 0 0 3px ${colors.tones.error.fill}`
  }
}));
