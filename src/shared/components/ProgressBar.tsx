import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming
} from "react-native-reanimated";
import { ANIMATION_DURATION_MS, radius } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  label: string;
}

export function ProgressBar({ ratio, label }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = Math.round(ratio * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%`, { duration: ANIMATION_DURATION_MS })
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    overflow: "hidden",
    borderRadius: radius.full,
    backgroundColor: colors.divider
  },
  fill: { height: 8, borderRadius: radius.full, backgroundColor: colors.brand }
}));
