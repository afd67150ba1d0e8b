import { useRef, useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { PressableProps } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useTranslation } from "core/i18n/use-translation";
import { ANIMATION_DURATION_MS, spacing } from "core/theme/metrics";
import { createThemedStyles, useColors } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

const REMOVE_THRESHOLD = 96;

/** Offers the swipe to screen readers, and keeps a swipe from being a tap. */
type ControlProps = Pick<
  PressableProps,
  "accessibilityActions" | "onAccessibilityAction" | "disabled"
>;

interface SwipeableRowProps {
  actionLabel: string;
  /** Resolves to whether the row was removed. If not, the row returns. */
  onRemove(): Promise<boolean>;
  /** Spread `controlProps` on the row's control. */
  children(controlProps: ControlProps): ReactNode;
}

/** Needs a `key`, because a recycled instance would stay collapsed. */
export function SwipeableRow({
  actionLabel,
  onRemove,
  children
}: SwipeableRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const { isRightToLeft } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const contentHeight = useSharedValue(0);
  const visibleRatio = useSharedValue(1);
  const collapseStyle = useAnimatedStyle(() => ({
    marginTop: (visibleRatio.get() - 1) * contentHeight.get()
  }));

  async function removeRow() {
    if (await onRemove()) return;
    visibleRatio.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
    swipeableRef.current?.close();
  }

  function collapseRow() {
    visibleRatio.set(
      withTiming(0, { duration: ANIMATION_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(removeRow);
      })
    );
  }

  const renderAction = () => (
    <View aria-hidden style={styles.action}>
      <View style={styles.actionContent}>
        <Icon name="delete" color={colors.onFill} />
        <Text size="xs" weight="semibold" color={colors.onFill}>
          {actionLabel}
        </Text>
      </View>
    </View>
  );

  return (
    <View style={styles.clip}>
      <Animated.View
        style={collapseStyle}
        onLayout={(event) => contentHeight.set(event.nativeEvent.layout.height)}
      >
        <ReanimatedSwipeable
          ref={swipeableRef}
          leftThreshold={REMOVE_THRESHOLD}
          rightThreshold={REMOVE_THRESHOLD}
          renderLeftActions={isRightToLeft ? renderAction : undefined}
          renderRightActions={isRightToLeft ? undefined : renderAction}
          onSwipeableOpenStartDrag={() => setIsSwiping(true)}
          onSwipeableClose={() => setIsSwiping(false)}
          onSwipeableWillOpen={collapseRow}
          childrenContainerStyle={styles.content}
        >
          {children({
            accessibilityActions: [{ name: "delete", label: actionLabel }],
            onAccessibilityAction: onRemove,
            disabled: isSwiping
          })}
        </ReanimatedSwipeable>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  clip: { overflow: "hidden" },
  content: { backgroundColor: colors.page },
  action: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    backgroundColor: colors.destructive
  },
  actionContent: {
    alignItems: "center",
    gap: spacing.xxs,
    minWidth: 84,
    paddingHorizontal: spacing.md
  }
}));
