import * as fc from "fast-check";
import { countCharacters, foldText } from "./text";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

describe("foldText", () => {
  test.each([
    ["ASCII case", "John SMITH", "john smith"],
    ["precomposed accents", "Céline Nguyễn", "celine nguyen"],
    ["combining accents", "Ce\u0301line", "celine"],
    ["Turkish i", "İpek Yılmaz", "ipek yilmaz"],
    ["strokes", "Łukasz Søren Đặng", "lukasz soren dang"],
    ["sharp s", "Strauß STRAUẞ", "strauss strauss"],
    ["ligatures", "Æsa Œil ﬁn", "aesa oeil fin"],
    ["final sigma", "ΝΊΚΟΣ Νίκος", "νικοσ νικοσ"],
    ["Cyrillic", "Пётр", "петр"],
    ["apostrophes", "’‘ʼ´`＇", "''''''"],
    ["a grave accent in ASCII text", "O`Brien", "o'brien"],
    ["dashes", "a‑b–c−d", "a-b-c-d"],
    ["full width", "ＡＢＣ　１２", "abc 12"],
    ["half-width kana", "ｶﾞｸ", "ガク"],
    ["Arabic vowel marks", "مُحَمَّد", "محمد"],
    ["hamza and tatweel", "أحـمد", "احمد"],
    ["Hebrew points", "שָׁלוֹם", "שלום"],
    ["Arabic and Persian digits", "٠٥٩ ۰۵۹", "059 059"],
    ["Devanagari and Thai digits", "०५९ ๐๕๙", "059 059"],
    ["invisible characters", "\u202aAn\u200bna\u202c", "anna"]
  ])("folds %s", (_, text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  test.each([
    ["Hangul syllables", "강", "가"],
    ["voiced hiragana", "が", "か"],
    ["semi-voiced katakana", "パ", "ハ"],
    ["Devanagari vowels", "किम", "कम"]
  ])("keeps %s distinct", (_, text, otherText) => {
    expect(foldText(text)).not.toContain(foldText(otherText));
  });

  test("gives one result for composed and decomposed text", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme" }), (text) => {
        expect(foldText(text.normalize("NFD"))).toBe(foldText(text));
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe("countCharacters", () => {
  test("counts a surrogate pair once", () => {
    expect(countCharacters("a😀")).toBe(2);
  });

  test("equals the number of code points", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (text) => {
        expect(countCharacters(text)).toBe([...text].length);
      }),
      PROPERTY_OPTIONS
    );
  });
});
