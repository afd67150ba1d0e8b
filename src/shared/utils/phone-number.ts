import { toDialString } from "./dial-string";
import { parseValidNumber, toCountryCode } from "./numbering-plan";

export { toDialString };
export {
  MAX_PHONE_NUMBER_LIST_LENGTH,
  parsePhoneNumberList
} from "./phone-number-list";

/**
 * Returns `rawNumber` in E.164 if it is a valid number in `region`, and
 * otherwise its digits as dialed. The result is digits with an optional
 * leading plus sign, or "" if `rawNumber` cannot be texted.
 */
export function normalizePhoneNumber(
  rawNumber: string,
  region: string | null
): string {
  const dialString = toDialString(rawNumber);
  return parseValidNumber(dialString, region)?.number ?? dialString;
}

/**
 * Formats a normalized `phoneNumber` for display: in national form if it
 * belongs to `region`, and otherwise in international form. A value that is
 * not valid E.164 is returned unchanged.
 */
export function formatPhoneNumber(
  phoneNumber: string,
  region: string | null
): string {
  const parsedNumber = parseValidNumber(phoneNumber, null);
  if (parsedNumber === undefined) {
    return phoneNumber;
  }
  const { country } = parsedNumber;
  return country !== undefined && country === toCountryCode(region)
    ? parsedNumber.formatNational()
    : parsedNumber.formatInternational();
}
