import { foldText } from "./text";

/** Punctuation between a number's digits in folded text, as a regex class. */
export const DIGIT_SEPARATORS = String.raw` ().\/\[\]_·・ー\-`;

/** Digits and their separators, with the plus sign before them. */
export const DIGIT_RUN = new RegExp(
  String.raw`(?:\+[ (]{0,3})?\d[\d${DIGIT_SEPARATORS}]*`
);

/** The label of an extension or a pause in folded text, as a regex group. */
export const EXTENSION_LABEL =
  "(?:ext(?:ension|n)?|[xpw]|poste|durchwahl|interno?|ramal|доб|内線|分机|分機)";

export const URI_SCHEME = /^\s*(?:tel|sms|smsto|callto):\/{0,2}/;

const COMMON_FORMAT = /^\+?[\d ().-]*$/;
const COMMON_SEPARATORS = /[ ().-]/g;
const NON_DIGITS = /\D/g;
const SERVICE_CODE = /[*#]/;
const LETTER = /\p{L}/u;
const PAUSE_OR_EXTENSION = new RegExp(
  String.raw`^(?:\s*$|\s*[,;#*~]|${EXTENSION_LABEL}[pw.:= ]*\d)`
);
const SLASH_AFTER_FULL_NUMBER = /^((?:\D*\d){10}[^/]*)\/.*/;

/** Fewer digits beside other text are a vanity number or a room number. */
const MIN_DIGIT_COUNT_BESIDE_TEXT = 8;

function extractDialString(foldedText: string): string {
  const match = DIGIT_RUN.exec(foldedText);
  if (match === null || foldedText.includes("@")) {
    return "";
  }
  const [digitRun] = match;
  const prefix = foldedText.slice(0, match.index);
  const suffix = foldedText.slice(match.index + digitRun.length);
  const digits = digitRun
    .replace(SLASH_AFTER_FULL_NUMBER, "$1")
    .replace(NON_DIGITS, "");
  const isBesideText = LETTER.test(prefix) || !PAUSE_OR_EXTENSION.test(suffix);
  if (
    SERVICE_CODE.test(prefix) ||
    (isBesideText && digits.length < MIN_DIGIT_COUNT_BESIDE_TEXT)
  ) {
    return "";
  }
  return digitRun.startsWith("+") ? `+${digits}` : digits;
}

/**
 * Returns the digits of `rawNumber` as dialed, with its leading plus sign and
 * without a pause or an extension. Parses nothing. Returns "" for what cannot
 * be texted: an email address, a service code or text without a number.
 */
export function toDialString(rawNumber: string): string {
  if (COMMON_FORMAT.test(rawNumber)) {
    const dialString = rawNumber.replace(COMMON_SEPARATORS, "");
    return dialString === "+" ? "" : dialString;
  }
  return extractDialString(foldText(rawNumber).replace(URI_SCHEME, ""));
}
