import { reloadAppAsync } from "expo";
import { getIsoCountryCodeAsync } from "expo-cellular";
import { getCalendars, getLocales } from "expo-localization";
import { I18nManager } from "react-native";
import type { LocaleSource } from "core/services/device";

/** Excludes the empty code of an absent SIM and area codes such as `419`. */
const COUNTRY_CODE = /^[a-z]{2}$/i;

export function createLocaleSource(): LocaleSource {
  return {
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    getRegion,
    uses24HourClock: () => getCalendars()[0].uses24hourClock,
    isRightToLeft: () => I18nManager.isRTL,
    async reloadWithDirection(isRightToLeft) {
      // forceRTL(false) alone leaves an Arabic or Hebrew device right-to-left.
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);
      await reloadAppAsync("Layout direction changed");
    }
  };
}

async function getRegion(): Promise<string | null> {
  const simCountry = await getIsoCountryCodeAsync().catch(() => null);
  const region = [simCountry, getLocales()[0].regionCode].find(
    (code) => code !== null && COUNTRY_CODE.test(code)
  );
  return region?.toUpperCase() ?? null;
}
