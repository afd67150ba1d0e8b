import type { Language } from "./languages";
import ar from "./locales/ar.json";
import de from "./locales/de.json";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";
import he from "./locales/he.json";
import it from "./locales/it.json";
import ja from "./locales/ja.json";
import ko from "./locales/ko.json";
import nl from "./locales/nl.json";
import pt from "./locales/pt.json";
import ru from "./locales/ru.json";
import tr from "./locales/tr.json";
import zhHans from "./locales/zh-Hans.json";
import zhHant from "./locales/zh-Hant.json";

type PluralForms = { other: string } & Partial<
  Record<"zero" | "one" | "two" | "few" | "many", string>
>;

type IsPlural<Node> = Node extends { one: string; other: string }
  ? true
  : false;

/** The shape of English, with each language's own plural forms. */
type Localized<Node> = Node extends string
  ? string
  : IsPlural<Node> extends true
    ? PluralForms
    : { [Key in keyof Node]: Localized<Node[Key]> };

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? Key
    : IsPlural<Node[Key]> extends true
      ? Key
      : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPath<typeof en>;
export type FaqTopic = keyof typeof en.faq.topics;
export type FaqSection = keyof typeof en.faq.sections;

/** A key that is missing from any language fails the type check. */
export const TRANSLATIONS: Record<Language, Localized<typeof en>> = {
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
  "zh-Hans": zhHans,
  "zh-Hant": zhHant
};
