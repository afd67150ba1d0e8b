import { getDirection, resolveLanguage } from "core/i18n/languages";
import { I18nManager } from "react-native";
import {
  getInstallationId,
  getStoragePrefix,
  parseLaunchOptions,
  type LaunchOptions
} from "./launch-options";
import type { Runtime } from "./types";

/** AsyncStorage shares `localStorage`, so a reset also removes this key. */
function getDirectionKey(options: LaunchOptions) {
  return `${getStoragePrefix(getInstallationId(options))}dev/direction`;
}

/** As on a phone: the stored direction, or else the device language's. */
export function readBrowserDirection(): string {
  try {
    const options = parseLaunchOptions(location.search);
    return (
      localStorage.getItem(getDirectionKey(options)) ??
      getDirection(resolveLanguage([options.locale]))
    );
  } catch {
    // `startSession` parses the same query and shows the error.
    return "ltr";
  }
}

export const browserRuntime: Runtime = {
  readQuery: async () => location.search,
  async reloadWithQuery(query) {
    history.replaceState(null, "", `?${query}`);
    location.reload();
  },
  getServerHostname: () => location.hostname,
  isRightToLeft: () => I18nManager.isRTL,
  async reloadWithDirection(isRightToLeft) {
    const key = getDirectionKey(parseLaunchOptions(location.search));
    localStorage.setItem(key, isRightToLeft ? "rtl" : "ltr");
    location.reload();
  }
};
