import {
  DIGIT_RUN,
  EXTENSION_LABEL,
  toDialString,
  URI_SCHEME
} from "./dial-string";
import { parseDialString, parseValidNumber } from "./numbering-plan";
import { foldText } from "./text";

export interface PhoneNumberList {
  /** Normalized and distinct, in the order of the text. */
  phoneNumbers: string[];
  /** The entries that gave no number, as they were written. */
  invalidEntries: string[];
}

/** In UTF-16 code units: room for about 3,000 formatted numbers. */
export const MAX_PHONE_NUMBER_LIST_LENGTH = 50_000;

const MIN_FULL_NUMBER_LENGTH = 7;
/** The 15 digits of E.164 after an international prefix. */
const MAX_FULL_NUMBER_LENGTH = 19;

const LINE_BREAKS = /[\n\r\v\f\u2028\u2029]/;
/** A repeated comma after a digit is a pause, and stays in the next entry. */
const ENTRY_SEPARATORS = /(?<!\d,{1,9}),|[;\t|，；、،؛]/;
const DIGIT_RUNS = new RegExp(DIGIT_RUN, "g");
const DIGIT_GROUP_SEPARATORS = /[ /]+/;

const LIST_MARKER = /^[1-9]\d?[.)] +/;
/** "Ana:" or "Room 5:", with too few digits to hold a number itself. */
const NAME_LABEL = /^\D*?\p{L}[^\d:]*(?:\d{1,4}[^\d:]*)?:/u;
const TRAILING_EXTENSION = new RegExp(
  String.raw`(\d)[ (]*(?:${EXTENSION_LABEL}[pw.:= ]*|#)\d+#?\)?$`
);
/** A pause, an email address, an access code or a service code. */
const NOT_A_RECIPIENT = /^,+\d|[@#*]/;
const DIGIT_OR_AT_SIGN = /[\p{Nd}@]/u;

/** 22395, 555-0123 or 12 34 56. */
const SHORT_NUMBER = /^(?:\d{3,8}|\d{3,4}[ -]\d{4}|\d{2,3}(?:[ -]\d\d){2,3})$/;
/** Two short codes, or a short code and the start of another number. */
const LEADING_SHORT_CODE = /^[1-9]\d{4,} /;

/**
 * Returns up to two ways to read `digitRun` as a sequence of valid numbers.
 * A second one proves that the run is ambiguous.
 */
function findPartitions(digitRun: string, region: string | null): string[][] {
  const groups = digitRun
    .split(DIGIT_GROUP_SEPARATORS)
    .map((group) => group.replace(/[^\d+]/g, ""))
    .filter((group) => group !== "");
  // Maps a group count to the partitions of that many leading groups.
  const partitionsByLength = new Map<number, string[][]>([[0, [[]]]]);
  for (let start = 0; start < groups.length; start += 1) {
    const leadingPartitions = partitionsByLength.get(start);
    partitionsByLength.delete(start);
    let dialString = "";
    for (
      let end = start + 1;
      leadingPartitions && end <= groups.length;
      end += 1
    ) {
      dialString += groups[end - 1];
      if (dialString.length > MAX_FULL_NUMBER_LENGTH) {
        break;
      }
      const phoneNumber =
        dialString.length >= MIN_FULL_NUMBER_LENGTH &&
        parseValidNumber(dialString, region)?.number;
      if (phoneNumber) {
        const partitions = [
          ...(partitionsByLength.get(end) ?? []),
          ...leadingPartitions.map((partition) => [...partition, phoneNumber])
        ];
        partitionsByLength.set(end, partitions.slice(0, 2));
      }
    }
  }
  return partitionsByLength.get(groups.length) ?? [];
}

/**
 * Tells whether `digitRun` has the length of exactly one full number. This
 * admits number ranges newer than the metadata, and an unknown `region`.
 */
function isPossibleNumber(digitRun: string, region: string | null): boolean {
  const dialString = toDialString(digitRun);
  const phoneNumber = parseDialString(dialString, region);
  const { length } = phoneNumber?.nationalNumber ?? dialString;
  return (
    length >= 9 &&
    length <= 11 &&
    !LEADING_SHORT_CODE.test(digitRun) &&
    (phoneNumber?.isPossible() ?? !dialString.startsWith("+"))
  );
}

function parseDigitRun(digitRun: string, region: string | null): string[] {
  const [partition, secondPartition] = findPartitions(digitRun, region);
  if (partition !== undefined) {
    return secondPartition === undefined ? partition : [];
  }
  return isPossibleNumber(digitRun, region) ? [toDialString(digitRun)] : [];
}

/** Returns the numbers of `entry`, or none if any of its digits are in doubt. */
function parseEntry(
  entry: string,
  region: string | null,
  isWholeLine: boolean
): string[] {
  const text = foldText(entry)
    .trim()
    .replace(URI_SCHEME, "")
    .replace(TRAILING_EXTENSION, "$1");
  if (NOT_A_RECIPIENT.test(text)) {
    return [];
  }
  // Beside anything else, a short number may be a pause, a postcode or an id.
  if (isWholeLine && SHORT_NUMBER.test(text)) {
    const dialString = toDialString(text);
    return [parseValidNumber(dialString, region)?.number ?? dialString];
  }
  const digitRuns =
    text.replace(LIST_MARKER, "").replace(NAME_LABEL, "").match(DIGIT_RUNS) ??
    [];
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
    const entries = splitEntries(line);
    for (const entry of entries) {
      const isWholeLine = line.trim().replace(/[,;]$/, "") === entry;
      const entryNumbers = parseEntry(entry, region, isWholeLine);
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
