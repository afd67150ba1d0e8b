import type { Recipient } from "core/database/schema";
import { useRecipientFormat } from "hooks/use-recipient-format";
import { useAppSelector } from "hooks/use-store";
import { joinDetails } from "shared/utils/join-details";
import { selectDirectory } from "store/contacts/selectors";

const NUMBER_ENDING_LENGTH = 4;

/** Tells which of its contact's numbers `recipient` is. Empty if it has one. */
export function useNumberLabel(recipient: Recipient) {
  const { formatLabel } = useRecipientFormat();
  const contact = useAppSelector((state) =>
    selectDirectory(state).getContact(recipient.contactId ?? "")
  );
  if (!contact || contact.phoneNumbers.length < 2) return "";
  const isLabelAmbiguous =
    contact.phoneNumbers.filter(({ label }) => label === recipient.label)
      .length > 1;
  return joinDetails(
    formatLabel(recipient),
    isLabelAmbiguous ? recipient.phoneNumber.slice(-NUMBER_ENDING_LENGTH) : ""
  );
}
