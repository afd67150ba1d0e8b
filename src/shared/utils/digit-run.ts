import { toDialString } from "./dial-string";
import { parseDialString, parseValidNumber } from "./numbering-plan";

const MIN_FULL_NUMBER_LENGTH = 7;
/** The 15 digits of E.164 after an international prefix. */
const MAX_FULL_NUMBER_LENGTH = 19;
/** Longer than a date or a local number, and shorter than two numbers. */
const POSSIBLE_NATIONAL_LENGTH = { min: 9, max: 11 };

const DIGIT_GROUP_SEPARATORS = /[ /]+/;
const LEADING_SHORT_CODE = /^[1-9]\d{4,5} +\d/;

/** Returns the valid full number that `groups` of digits spell together. */
function joinGroups(
  groups: string[],
  region: string | null
): string | undefined {
  const dialString = groups.join("");
  if (dialString.length < MIN_FULL_NUMBER_LENGTH) {
    return undefined;
  }
  const phoneNumber = parseValidNumber(dialString, region);
  // "22395 40404" is two short codes in the US. In India it is one number,
  // because numbers there are grouped that way.
  const startsWithShortCode =
    LEADING_SHORT_CODE.test(groups.join(" ")) &&
    !phoneNumber?.formatInternational().includes(` ${groups[0]} `);
  return startsWithShortCode ? undefined : phoneNumber?.number;
}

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
    if (leadingPartitions === undefined) {
      continue;
    }
    partitionsByLength.delete(start);
    for (let end = start + 1; end <= groups.length; end += 1) {
      const numberGroups = groups.slice(start, end);
      if (numberGroups.join("").length > MAX_FULL_NUMBER_LENGTH) {
        break;
      }
      const phoneNumber = joinGroups(numberGroups, region);
      if (phoneNumber !== undefined) {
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
    length >= POSSIBLE_NATIONAL_LENGTH.min &&
    length <= POSSIBLE_NATIONAL_LENGTH.max &&
    !LEADING_SHORT_CODE.test(digitRun) &&
    (phoneNumber?.isPossible() ?? !dialString.startsWith("+"))
  );
}

/**
 * Returns the normalized full numbers in `digitRun`, a match of `DIGIT_RUN`,
 * or none if it has no reading that uses every digit or has several.
 */
export function parseDigitRun(
  digitRun: string,
  region: string | null
): string[] {
  const [partition, secondPartition] = findPartitions(digitRun, region);
  if (partition !== undefined) {
    return secondPartition === undefined ? partition : [];
  }
  return isPossibleNumber(digitRun, region) ? [toDialString(digitRun)] : [];
}
