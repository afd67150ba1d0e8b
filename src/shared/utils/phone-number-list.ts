import {
  DIGIT_RUN,
  EXTENSION_LABEL,
  toDialString,
  URI_SCHEME
} from "./dial-string";
import { parseDigitRun } from "./digit-run";
import { parseValidNumber } from "./numbering-plan";
import { foldText } from "./text";

export interface PhoneNumberList {
  /** Normalized and distinct, in the order of the text. */
  phoneNumbers: string[];
  /** The entries that gave no number, as they were written. */
  invalidEntries: string[];
}

/** In UTF-16 code units: room for about 3,000 formatted numbers. */
export const MAX_PHONE_NUMBER_LIST_LENGTH = 50_000;

const LINE_BREAKS = /[\n\r\v\f\u2028\u2029]/;
/** A repeated comma after a digit is a pause, and stays in the next entry. */
const ENTRY_SEPARATORS = /(?<!\d,{1,9}),|[;\t|，；、،؛]/;
const DIGIT_RUNS = new RegExp(DIGIT_RUN, "g");

const LIST_MARKER = /^(?:[1-9]\d?[.)]|\*) +/;
/** "Ana:" or "Room 5:", with too few digits to hold a number itself. */
const NAME_LABEL = /^[^\d\p{L}]*\p{L}[^\d:]*(?:\d{1,4}[^\d:]*)?:/u;
const TRAILING_EXTENSION = new RegExp(
  String.raw`(\d)[ (]*(?:${EXTENSION_LABEL}[pw.:= ]*|#)\d+#?\)?$`
);
/** A pause, an email address, an access code or a service code. */
const NOT_A_RECIPIENT = /^,+\d|[@#*]/;
const DIGIT_OR_AT_SIGN = /[\p{Nd}@]/u;

const SHORT_NUMBER = /^\d(?:[ .-]?\d){2,7}$/;
/** 22395, 555 0123, 2345-6789 or 12 34 56, but not a date or a price. */
const LOCAL_NUMBER_FORMAT =
  /^(?:\d{3,8}|\d{2,3}[ -]\d{3,4}|\d{4}-\d{4}|\d{2,3}(?:[ -]\d\d){2,3})$/;

/** Returns `text` normalized if it is one number of three to eight digits. */
function parseShortNumber(
  text: string,
  region: string | null
): string | undefined {
  if (!SHORT_NUMBER.test(text)) {
    return undefined;
  }
  const dialString = toDialString(text);
  return (
    parseValidNumber(dialString, region)?.number ??
    (LOCAL_NUMBER_FORMAT.test(text) ? dialString : undefined)
  );
}

/** Returns the numbers of `entry`, or none if any of its digits are in doubt. */
function parseEntry(
  entry: string,
  region: string | null,
  isWholeLine: boolean
): string[] {
  const text = foldText(entry)
    .trim()
    .replace(LIST_MARKER, "")
    .replace(URI_SCHEME, "")
    .replace(TRAILING_EXTENSION, "$1");
  if (NOT_A_RECIPIENT.test(text)) {
    return [];
  }
  // Beside anything else, a short number may be a pause, a postcode or an id.
  const shortNumber = isWholeLine ? parseShortNumber(text, region) : undefined;
  if (shortNumber !== undefined) {
    return [shortNumber];
  }
  const digitRuns = text.replace(NAME_LABEL, "").match(DIGIT_RUNS) ?? [];
  const numbersByRun = digitRuns.map((run) => parseDigitRun(run, region));
  return numbersByRun.some((phoneNumbers) => phoneNumbers.length === 0)
    ? []
    : numbersByRun.flat();
}

function splitEntries(line: string): string[] {
  const entries = line
    .split(ENTRY_SEPARATORS)
    .map((entry) => entry.trim())
    .filter((entry) => /[^\s,\p{Cf}]/u.test(entry));
  // In a spreadsheet row, the cells of plain text describe the number.
  const isSpreadsheetRow = line.includes("\t") && DIGIT_OR_AT_SIGN.test(line);
  return isSpreadsheetRow
    ? entries.filter((entry) => DIGIT_OR_AT_SIGN.test(entry))
    : entries;
}

/**
 * Reads typed or pasted numbers from `text`. An entry that is in doubt gives
 * no number and is reported. Text over `MAX_PHONE_NUMBER_LIST_LENGTH` is one
 * invalid entry.
 */
export function parsePhoneNumberList(
  text: string,
  region: string | null
): PhoneNumberList {
  if (text.length > MAX_PHONE_NUMBER_LIST_LENGTH) {
    return { phoneNumbers: [], invalidEntries: [text] };
  }
  const phoneNumbers = new Set<string>();
  const invalidEntries = new Set<string>();
  for (const line of text.split(LINE_BREAKS)) {
    const wholeLine = line.trim().replace(/[,;]$/, "");
    for (const entry of splitEntries(line)) {
      const entryNumbers = parseEntry(entry, region, entry === wholeLine);
      entryNumbers.forEach((phoneNumber) => phoneNumbers.add(phoneNumber));
      if (entryNumbers.length === 0) {
        invalidEntries.add(entry);
      }
    }
  }
  return {
    phoneNumbers: [...phoneNumbers],
    invalidEntries: [...invalidEntries]
  };
}
