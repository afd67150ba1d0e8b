import { I18n } from "i18n-js";
import {
  ar,
  de,
  en,
  es,
  fr,
  he,
  it,
  ja,
  ko,
  nl,
  pt,
  ru,
  tr,
  zh
} from "make-plural/plurals";
import { getDirection } from "./languages";
import type { Language } from "./languages";
import { TRANSLATIONS } from "./translations";
import type { TranslationKey } from "./translations";

const PLURAL_RULES: Record<Language, (count: number) => string> = {
  ar,
  de,
  en,
  es,
  fr,
  he,
  it,
  ja,
  ko,
  nl,
  pt,
  ru,
  tr,
  "zh-Hans": zh,
  "zh-Hant": zh
};

const FIRST_STRONG_ISOLATE = "\u2068";
const POP_ISOLATE = "\u2069";

/** `count` also selects the plural form. */
export type TranslationValues = Record<string, string | number>;

export type Translate = (
  key: TranslationKey,
  values?: TranslationValues
) => string;

export interface Translator {
  t: Translate;
  formatNumber(value: number): string;
  /** Keeps the order of `text` inside a line of another direction. */
  isolateText(text: string): string;
}

export function createTranslator(
  language: Language,
  formatLocale: string = language
): Translator {
  const numberFormat = new Intl.NumberFormat(formatLocale);
  const formatNumber = (value: number) => numberFormat.format(value);
  const isolateText = (text: string) =>
    getDirection(language) === "rtl"
      ? FIRST_STRONG_ISOLATE + text + POP_ISOLATE
      : text;

  const i18n = new I18n(TRANSLATIONS, { locale: language });
  i18n.pluralization.register(language, (_i18n, count) => [
    PLURAL_RULES[language](count)
  ]);
  // The library's own interpolation substitutes again inside a value.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (placeholder, name: string) => {
      const value: unknown = values[name];
      if (typeof value === "number") return formatNumber(value);
      return typeof value === "string" ? isolateText(value) : placeholder;
    });

  return { t: (key, values) => i18n.t(key, values), formatNumber, isolateText };
}
