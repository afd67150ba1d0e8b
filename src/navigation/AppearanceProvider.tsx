import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { resolveFormatLocale } from "core/i18n/languages";
import { createTranslator } from "core/i18n/translator";
import { LocalizationContext } from "core/i18n/use-translation";
import { ColorSchemeContext } from "core/theme/use-theme";
import { useServices } from "hooks/use-services";
import { useAppSelector } from "hooks/use-store";
import { selectLanguage } from "store/settings/selectors";

/** Provides the theme and the language. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const isRightToLeft = useServices().locale.isRightToLeft();
  const language = useAppSelector(selectLanguage);
  const formatLocale = useAppSelector((state) =>
    resolveFormatLocale(language, state.app.languageTags)
  );
  const localization = useMemo(
    () => ({
      ...createTranslator(language, formatLocale),
      language,
      formatLocale,
      isRightToLeft
    }),
    [language, formatLocale, isRightToLeft]
  );
  return (
    <ColorSchemeContext value={colorScheme}>
      <LocalizationContext value={localization}>
        <StatusBar style="auto" />
        {children}
      </LocalizationContext>
    </ColorSchemeContext>
  );
}
