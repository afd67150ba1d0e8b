import {
  getDirection,
  LANGUAGES,
  resolveFormatLocale,
  resolveLanguage
} from "./languages";

describe("resolveLanguage", () => {
  test.each(LANGUAGES)("resolves %s to itself", (language) => {
    expect(resolveLanguage([language])).toBe(language);
  });

  test.each([
    ["pt-BR", "pt"],
    ["DE_at", "de"],
    ["iw-IL", "he"],
    ["zh", "zh-Hans"],
    ["zh-CN", "zh-Hans"],
    ["zh-SG", "zh-Hans"],
    ["zh-TW", "zh-Hant"],
    ["zh-HK", "zh-Hant"],
    ["zh-MO", "zh-Hant"],
    ["zh-Hans-HK", "zh-Hans"],
    ["zh-Hant-CN", "zh-Hant"]
  ])("resolves %s to %s", (tag, expected) => {
    expect(resolveLanguage([tag])).toBe(expected);
  });

  test("takes the first supported language of the list", () => {
    expect(resolveLanguage(["sv-SE", "fr-CA", "en-US"])).toBe("fr");
  });

  test.each([[[]], [[""]], [["sv-SE", "fil"]]])(
    "falls back to English for %j",
    (tags) => {
      expect(resolveLanguage(tags)).toBe("en");
    }
  );
});

describe("resolveFormatLocale", () => {
  test.each([
    ["en", ["fr-FR", "en-GB"], "en-GB"],
    ["es", ["es-419"], "es-419"],
    ["zh-Hant", ["zh-Hans-CN", "zh-Hant-HK"], "zh-Hant-HK"],
    ["de", ["en-US"], "de"],
    ["en", ["en-US-u-fw-mon-#x"], "en-US"],
    ["de", ["de_AT"], "de"]
  ])("formats %s on a device with %j as %s", (language, tags, expected) => {
    expect(resolveFormatLocale(language, tags)).toBe(expected);
  });
});

test("only Arabic and Hebrew are right-to-left", () => {
  expect(
    LANGUAGES.filter((language) => getDirection(language) === "rtl")
  ).toEqual(["ar", "he"]);
});
