import { resolveValue, useToaster } from "@backpackapp-io/react-native-toast";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ANIMATION_DURATION_MS, PAGE_GUTTER } from "core/theme/metrics";

/** Clears the tab bar and a page's footer. */
const BOTTOM_OFFSET = 84;

// The library's own container hides toasts from screen readers, and would merge
// the action button into the toast's label.
export function ToastHost({ position }: { position: "top" | "bottom" }) {
  const insets = useSafeAreaInsets();
  const visibleToast = useToaster().toasts.find((toast) => toast.visible);
  if (!visibleToast) return null;
  return (
    <KeyboardStickyView
      enabled={position === "bottom"}
      offset={{ opened: insets.bottom }}
      style={[
        styles.host,
        position === "top"
          ? { top: insets.top + PAGE_GUTTER }
          : { bottom: insets.bottom + BOTTOM_OFFSET }
      ]}
    >
      <Animated.View
        key={visibleToast.createdAt}
        entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
      >
        {resolveValue(visibleToast.message, visibleToast)}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", start: PAGE_GUTTER, end: PAGE_GUTTER }
});
