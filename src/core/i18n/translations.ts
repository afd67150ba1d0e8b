import type { Language } from "./languages";
import en from "./locales/en.json";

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
export const TRANSLATIONS: Partial<Record<Language, Localized<typeof en>>> = {
  en
};
