import {
  type CountryCode,
  getCountryCallingCode,
  isSupportedCountry,
  Metadata,
  type NumberingPlan,
  parsePhoneNumberFromString,
  type PhoneNumber
} from "libphonenumber-js/core";
import metadata from "libphonenumber-js/max/metadata";
import { toDialString } from "./dial-string";

// Keep this the only importer of libphonenumber-js: its other entry points
// each add a copy of the metadata to the bundle.

export interface DialingPrefixes {
  /** "49" in Germany. */
  callingCode: string;
  /** "0" in Germany, and "" in a region without one. */
  nationalPrefix: string;
  /** Matches the leading "00" of an international number dialed in Germany. */
  internationalPrefix: RegExp;
}

const MAX_SHORT_CODE_LENGTH = 6;

/** Returns `region` in upper case, or undefined if it has no numbering plan. */
export function toCountryCode(region: string | null): CountryCode | undefined {
  const countryCode = (region ?? "").toUpperCase() as CountryCode;
  return isSupportedCountry(countryCode, metadata) ? countryCode : undefined;
}

export function getDialingPrefixes(
  region: string | null
): DialingPrefixes | undefined {
  const countryCode = toCountryCode(region);
  if (countryCode === undefined) {
    return undefined;
  }
  const numberingPlans = new Metadata(metadata);
  numberingPlans.selectNumberingPlan(countryCode);
  // The library's type declarations omit `nationalPrefix`.
  const plan = numberingPlans.numberingPlan as NumberingPlan & {
    nationalPrefix(): string | undefined;
  };
  return {
    callingCode: getCountryCallingCode(countryCode, metadata),
    nationalPrefix: plan.nationalPrefix() || "",
    internationalPrefix: new RegExp(`^(?:${plan.IDDPrefix()})(?=[1-9])`)
  };
}

/** Parses `dialString` without checking that the result is a valid number. */
export function parseDialString(
  dialString: string,
  region: string | null
): PhoneNumber | undefined {
  return parsePhoneNumberFromString(
    dialString,
    {
      defaultCountry: toCountryCode(region),
      extract: false
    },
    metadata
  );
}

function hasNationalPrefix(phoneNumber: PhoneNumber): boolean {
  return (
    toDialString(phoneNumber.formatNational()) !== phoneNumber.nationalNumber
  );
}

/**
 * Returns the number that `dialString` reaches from `region`, or undefined
 * for an invalid number, a short code or a number without its area code.
 */
export function parseValidNumber(
  dialString: string,
  region: string | null
): PhoneNumber | undefined {
  const phoneNumber = parseDialString(dialString, region);
  // With the full metadata, exactly the valid numbers have a type.
  const numberType = phoneNumber?.getType();
  if (phoneNumber === undefined || numberType === undefined) {
    return undefined;
  }
  if (dialString !== phoneNumber.nationalNumber) {
    return phoneNumber;
  }
  // Without a prefix, Germany's local number 2345678 also reads as 0234 5678,
  // a landline in another city, and so do many short codes.
  const isShort = dialString.length <= MAX_SHORT_CODE_LENGTH;
  const isAmbiguous = numberType.endsWith("MOBILE")
    ? isShort && hasNationalPrefix(phoneNumber)
    : isShort || hasNationalPrefix(phoneNumber);
  return isAmbiguous ? undefined : phoneNumber;
}
