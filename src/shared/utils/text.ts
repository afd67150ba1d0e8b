/** Matches text that lowercasing alone does not fold. */
const NON_ASCII_RUNS = /[^\0-_a-~]+/g;

const APOSTROPHE_VARIANTS = /[`´‘’‛′ʹʻʼʽ׳＇｀]/g;

/**
 * Optional marks and invisible characters. Marks that distinguish letters,
 * such as kana voicing and Indic or Thai vowels, are not in these ranges.
 */
const IGNORED_CHARACTERS = new RegExp(
  [
    "[\\u0300-\\u036f\\u1ab0-\\u1aff\\u1dc0-\\u1dff\\ufe20-\\ufe2f]", // Accents
    "[\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c4\\u05c5\\u05c7]", // Hebrew
    "[\\u0610-\\u061a\\u0640\\u064b-\\u065f\\u0670\\u06d6-\\u06ed]", // Arabic
    "[\\ufe00-\\ufe0f]", // Variation selectors
    "\\p{Cf}" // Direction marks and zero-width characters
  ].join("|"),
  "gu"
);

/** Lowercase characters that have no Unicode decomposition. */
const REPLACEMENTS: Readonly<Record<string, string>> = {
  ı: "i",
  ł: "l",
  ø: "o",
  đ: "d",
  ð: "d",
  ħ: "h",
  ŧ: "t",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ς: "σ",
  "\u0671": "\u0627", // Alef wasla to alef
  "\u0629": "\u0647", // Teh marbuta to heh
  "\u0649": "\u064a", // Alef maksura to yeh
  "\u06cc": "\u064a", // Farsi yeh to yeh
  "\u06a9": "\u0643", // Keheh to kaf
  "\u05f4": '"', // Gershayim
  "“": '"',
  "”": '"',
  "\u05be": "-", // Maqaf
  "\u2010": "-", // Hyphen
  "\u2012": "-", // Figure dash
  "\u2013": "-", // En dash
  "\u2014": "-", // Em dash
  "\u2015": "-", // Horizontal bar
  "\u2212": "-" // Minus sign
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join("")}]`,
  "g"
);

const DECIMAL_DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /[^\P{Nd}0-9]/gu;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Unicode encodes every script's digits as a contiguous run from 0 to 9. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) {
    runStart -= 1;
  }
  return String((codePoint - runStart) % 10);
}

/**
 * Returns `text` in a form for comparison that ignores case, accents, width,
 * punctuation variants and the script of digits.
 */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_RUNS, foldRun).toLowerCase();
}

function foldRun(run: string): string {
  return (
    run
      // Runs first because NFKD decomposes "´" into a space and an accent.
      .replace(APOSTROPHE_VARIANTS, "'")
      .normalize("NFKD")
      .toLowerCase()
      .replace(IGNORED_CHARACTERS, "")
      .replace(REPLACED_CHARACTERS, (match) => REPLACEMENTS[match] ?? match)
      .replace(NON_ASCII_DIGITS, toAsciiDigit)
      // Recomposes Hangul and kana, so that "가" is no substring of "강".
      .normalize("NFC")
  );
}

/** Returns the number of Unicode code points in `text`. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}
