import { useMemo } from "react";
import type { Recipient } from "core/database/schema";
import { followContact } from "store/contacts/follow-contact";
import { selectDirectory } from "store/contacts/selectors";
import { useAppSelector } from "./use-store";

/** Returns `recipients` as the address book has them now. */
export function useFollowedRecipients(recipients: readonly Recipient[]) {
  const directory = useAppSelector(selectDirectory);
  return useMemo(
    () => recipients.map((recipient) => followContact(recipient, directory)),
    [recipients, directory]
  );
}
