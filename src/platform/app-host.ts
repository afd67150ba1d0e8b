import * as Haptics from "expo-haptics";
import { openSettings } from "expo-linking";
import * as SplashScreen from "expo-splash-screen";
import { AppState } from "react-native";
import type { AppHost, HapticKind } from "core/services/device";

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  removal: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
};

/**
 * Call before the first render: the splash screen then stays visible until
 * `hideSplashScreen` is called.
 */
export function createAppHost(): AppHost {
  void SplashScreen.preventAutoHideAsync();

  return {
    openSettings,
    hideSplashScreen: () => SplashScreen.hide(),
    playHaptic(kind) {
      // Haptic feedback is optional, and some devices have no vibrator.
      HAPTIC_PLAYERS[kind]().catch(() => undefined);
    },
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") {
          listener();
        }
      });
      return () => subscription.remove();
    }
  };
}
