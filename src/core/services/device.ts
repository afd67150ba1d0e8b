export interface DeviceInfo {
  system: "ios" | "android";
  systemVersion: string;
  model: string;
  appVersion: string;
}

export interface LocaleSource {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** Upper-case ISO 3166-1 code of the SIM, else of the region setting. */
  getRegion(): Promise<string | null>;
  /** Whether the device shows times on a 24-hour clock; null if unknown. */
  uses24HourClock(): boolean | null;
  isRightToLeft(): boolean;
  /** Stores the layout direction and reloads the app to apply it. */
  reloadWithDirection(isRightToLeft: boolean): Promise<void>;
}

export interface Connectivity {
  /**
   * Calls `listener` with the current state and on each change. Returns the
   * unsubscribe function.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type HapticKind = "selection" | "removal" | "success";

export interface AppHost {
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  hideSplashScreen(): void;
  playHaptic(kind: HapticKind): void;
  /** Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
