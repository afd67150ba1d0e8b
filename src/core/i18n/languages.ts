export const LANGUAGES = [
  "en",
  "nl",
  "fr",
  "de",
  "es",
  "it",
  "pt",
  "zh-Hans",
  "zh-Hant",
  "ja",
  "ko",
  "ru",
  "tr",
  "ar",
  "he"
] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language under its own name. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  nl: "Nederlands",
  fr: "Français",
  de: "Deutsch",
  es: "Español",
  it: "Italiano",
  pt: "Português",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
  ja: "日本語",
  ko: "한국어",
  ru: "Русский",
  tr: "Türkçe",
  ar: "العربية",
  he: "עברית"
};

const TRADITIONAL_CHINESE_SUBTAGS = ["hant", "tw", "hk", "mo"];

export function getDirection(language: Language) {
  return language === "ar" || language === "he" ? "rtl" : "ltr";
}

/** The first supported language in `languageTags`, or else English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(matchLanguage).find(Boolean) ?? "en";
}

/** The device's tag for `language`, such as `en-GB`, for dates and numbers. */
export function resolveFormatLocale(
  language: Language,
  languageTags: readonly string[]
): string {
  const deviceTag = languageTags.find((tag) => matchLanguage(tag) === language);
  // `Intl` throws on the malformed extensions that some devices append.
  const wellFormedTag = deviceTag?.match(
    /^[a-z]{2}(-[A-Z][a-z]{3})?(-[A-Z]{2}|-\d{3})?(?=-|$)/
  );
  return wellFormedTag?.[0] ?? language;
}

function matchLanguage(languageTag: string): Language | undefined {
  const [code, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  // Android can report the withdrawn code for Hebrew.
  if (code === "iw") return "he";
  if (code !== "zh") return LANGUAGES.find((language) => language === code);
  const isTraditional =
    !subtags.includes("hans") &&
    subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
  return isTraditional ? "zh-Hant" : "zh-Hans";
}
