import { DIGIT_SEPARATORS, toDialString } from "./dial-string";
import { type DialingPrefixes, getDialingPrefixes } from "./numbering-plan";
import { createWordMatcher, mergeIndices } from "./word-matcher";

/** Returns the ascending indices of the items that `foldedQuery` matches. */
export type NumberMatcher = (foldedQuery: string) => number[];

const NUMBER_QUERY = new RegExp(String.raw`^[+\d${DIGIT_SEPARATORS}]+$`);

/** Respells `dialString` with a plus sign by its prefix alone, unparsed. */
function toInternationalSpelling(
  dialString: string,
  prefixes: DialingPrefixes | undefined
): string {
  if (
    prefixes === undefined ||
    dialString === "" ||
    dialString.startsWith("+")
  ) {
    return dialString;
  }
  const { callingCode, nationalPrefix, internationalPrefix } = prefixes;
  if (internationalPrefix.test(dialString)) {
    return dialString.replace(internationalPrefix, "+");
  }
  const prefixLength = dialString.startsWith(nationalPrefix)
    ? nationalPrefix.length
    : 0;
  return `+${callingCode}${dialString.slice(prefixLength)}`;
}

/**
 * Returns `dialString` as the start of an international number, or undefined
 * if it has no dialing prefix or nothing but one.
 */
function toInternationalQuery(
  dialString: string,
  prefixes: DialingPrefixes | undefined
): string | undefined {
  if (prefixes === undefined) {
    return undefined;
  }
  if (dialString.startsWith("+")) {
    return dialString;
  }
  const regionPrefix = `+${prefixes.callingCode}`;
  const spelling = `+${dialString}`.startsWith(regionPrefix)
    ? `+${dialString}`
    : toInternationalSpelling(dialString, prefixes);
  const hasNoPrefix = spelling === regionPrefix + dialString;
  // "0111", the end of a US number, also spells "+1", the start of every one.
  const isOnlyPrefix = regionPrefix.startsWith(spelling);
  return hasNoPrefix || isOnlyPrefix ? undefined : spelling;
}

/**
 * Creates a matcher for queries of digits and phone punctuation. The digits
 * match anywhere in a number as it is stored, and at the start of its national
 * or international spelling in `region`.
 */
export function createNumberMatcher<T>(
  items: readonly T[],
  getPhoneNumbers: (item: T) => string[],
  region: string | null
): NumberMatcher {
  const prefixes = getDialingPrefixes(region);
  const matchDialed = createWordMatcher(items, (item) =>
    getPhoneNumbers(item).map(toDialString).join(" ")
  );
  const matchInternational = createWordMatcher(items, (item) =>
    getPhoneNumbers(item)
      .map((number) => toInternationalSpelling(toDialString(number), prefixes))
      .join(" ")
  );
  return (foldedQuery) => {
    const dialString = NUMBER_QUERY.test(foldedQuery)
      ? toDialString(foldedQuery)
      : "";
    if (dialString === "") {
      return [];
    }
    const indices = matchDialed([dialString.replace("+", "")]);
    const internationalQuery = toInternationalQuery(dialString, prefixes);
    return internationalQuery === undefined
      ? indices
      : mergeIndices(indices, matchInternational([internationalQuery]));
  };
}
