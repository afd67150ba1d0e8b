import { createContext, use } from "react";
import type { Language } from "./languages";
import type { Translator } from "./translator";

export interface Localization extends Translator {
  language: Language;
  /** The locale for dates and numbers. */
  formatLocale: string;
  /** The layout's direction, which follows `language` after a reload. */
  isRightToLeft: boolean;
}

export const LocalizationContext = createContext<Localization | null>(null);

export function useTranslation(): Localization {
  const localization = use(LocalizationContext);
  if (!localization) throw new Error("LocalizationContext has no provider");
  return localization;
}
