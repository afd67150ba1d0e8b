import * as pluralCategories from "make-plural/pluralCategories";
import { LANGUAGES } from "./languages";
import { TRANSLATIONS } from "./translations";

/** Hebrew and Arabic spell these counts out. */
const SPELLED_OUT_FORMS = ["zero", "one", "two"];

/** Maps each key path to its text, or to its object of plural forms. */
function flattenMessages(node, shape = TRANSLATIONS.en, prefix = "") {
  return Object.fromEntries(
    Object.entries(node).flatMap(([key, value]) =>
      typeof value === "string" || shape[key]?.one
        ? [[prefix + key, value]]
        : Object.entries(flattenMessages(value, shape[key], `${prefix}${key}.`))
    )
  );
}

function listPlaceholders(text) {
  return (text.match(/%?\{\w+\}/g) ?? []).sort();
}

const englishMessages = flattenMessages(TRANSLATIONS.en);
const englishKeys = Object.keys(englishMessages);
const pluralKeys = englishKeys.filter((key) => englishMessages[key].other);
const textKeys = englishKeys.filter((key) => !pluralKeys.includes(key));

describe.each(LANGUAGES)("%s", (language) => {
  const messages = flattenMessages(TRANSLATIONS[language]);

  test("has exactly the English keys", () => {
    expect(Object.keys(messages).sort()).toEqual([...englishKeys].sort());
  });

  test("has no empty text", () => {
    expect(textKeys.filter((key) => messages[key] === "")).toEqual([]);
  });

  test("has every plural form of the language", () => {
    const { cardinal } = { ...pluralCategories }[language.split("-")[0]];

    for (const key of pluralKeys) {
      expect([key, Object.keys(messages[key]).sort()]).toEqual([
        key,
        [...cardinal].sort()
      ]);
    }
  });

  test("keeps the placeholders of each text", () => {
    for (const key of textKeys) {
      expect([key, listPlaceholders(messages[key])]).toEqual([
        key,
        listPlaceholders(englishMessages[key])
      ]);
    }
  });

  test("keeps the placeholders of each plural form", () => {
    for (const key of pluralKeys) {
      for (const [form, text] of Object.entries(messages[key])) {
        const isCountOptional =
          ["ar", "he"].includes(language) && SPELLED_OUT_FORMS.includes(form);
        const isRequired = (placeholder) =>
          !isCountOptional || placeholder !== "%{count}";

        expect([key, form, listPlaceholders(text).filter(isRequired)]).toEqual([
          key,
          form,
          listPlaceholders(englishMessages[key].other).filter(isRequired)
        ]);
      }
    }
  });
});
