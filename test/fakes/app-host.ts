import type { AppHost, HapticKind } from "core/services/device";
import { createEmitter } from "./fake-state";

export interface FakeAppHost extends AppHost {
  readonly haptics: HapticKind[];
  getOpenSettingsCount(): number;
  isSplashScreenVisible(): boolean;
  triggerForeground(): void;
  getListenerCount(): number;
}

export function createFakeAppHost(): FakeAppHost {
  const foregroundEvents = createEmitter();
  const haptics: HapticKind[] = [];
  let openSettingsCount = 0;
  let isSplashScreenVisible = true;

  return {
    async openSettings() {
      openSettingsCount += 1;
    },
    hideSplashScreen() {
      isSplashScreenVisible = false;
    },
    playHaptic: (kind) => void haptics.push(kind),
    subscribeToForeground: foregroundEvents.subscribe,

    haptics,
    getOpenSettingsCount: () => openSettingsCount,
    isSplashScreenVisible: () => isSplashScreenVisible,
    triggerForeground: () => foregroundEvents.emit(),
    getListenerCount: foregroundEvents.getListenerCount
  };
}
