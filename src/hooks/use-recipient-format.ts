import type { Recipient } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { formatPhoneLabel } from "shared/utils/phone-label";
import { formatPhoneNumber } from "shared/utils/phone-number";
import { selectRegion } from "store/contacts/selectors";
import { useAppSelector } from "./use-store";

const LEFT_TO_RIGHT_ISOLATE = "\u2066";
const POP_ISOLATE = "\u2069";
const NO_BREAK_SPACE = "\u00A0";

export function useRecipientFormat() {
  const { t, isolateText, isRightToLeft } = useTranslation();
  const region = useAppSelector(selectRegion);

  /** `phoneNumber` is normalized. The result always reads left to right. */
  function formatNumber(phoneNumber: string) {
    const text = formatPhoneNumber(phoneNumber, region).replaceAll(
      " ",
      NO_BREAK_SPACE
    );
    return isRightToLeft ? LEFT_TO_RIGHT_ISOLATE + text + POP_ISOLATE : text;
  }

  /** The name, or the number if the name has no letter. */
  function formatName({ displayName, phoneNumber }: Recipient) {
    const isNumber = /^[\d\s\p{P}\p{Cf}+]*$/u.test(displayName);
    return isNumber ? formatNumber(phoneNumber) : isolateText(displayName);
  }

  function formatLabel({ contactId, label }: Recipient) {
    return contactId === null ? "" : formatPhoneLabel(label, t);
  }

  return { formatLabel, formatName, formatNumber };
}
