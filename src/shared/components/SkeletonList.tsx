import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from "react-native-reanimated";
import { useTranslation } from "core/i18n/use-translation";
import { radius, spacing } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";
import { useRowStyles } from "./row-styles";

const TITLE_WIDTHS = ["45%", "60%", "38%", "52%", "66%", "42%", "56%"] as const;
const PULSE_DURATION_MS = 800;

export function SkeletonList() {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.list, pulseStyle]}
    >
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={[rowStyles.row, rowStyles.divider]}>
          <View style={styles.avatar} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, overflow: "hidden" },
  avatar: {
    width: 44,
    height: 44,
    borderRadius: radius.md,
    backgroundColor: colors.divider
  },
  lines: { flex: 1, gap: spacing.md },
  line: {
    width: "30%",
    height: 12,
    borderRadius: radius.full,
    backgroundColor: colors.divider
  }
}));
