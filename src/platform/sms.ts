import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import type { SmsComposer } from "core/services/sms-composer";

/** On Android, expo-sms joins the numbers into a URI without escaping them. */
const URI_DELIMITER = /[;,#?%&:/]/;

export function createSmsComposer(): SmsComposer {
  return {
    isAvailable: isAvailableAsync,
    async open(phoneNumbers, body) {
      const invalidIndex = phoneNumbers.findIndex((phoneNumber) =>
        URI_DELIMITER.test(phoneNumber)
      );
      if (invalidIndex !== -1) {
        throw new Error(
          `phoneNumbers[${invalidIndex}] contains a URI delimiter; pass normalized numbers.`
        );
      }
      const { result } = await sendSMSAsync(phoneNumbers, body);
      return result;
    }
  };
}
