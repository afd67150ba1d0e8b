import type { Recipient } from "core/database/schema";
import type {
  DeviceContact,
  DevicePhoneNumber
} from "core/services/contacts-source";
import type { ContactNumber, Directory } from "./directory";
import { getDefaultNumber } from "./recipients";

/** The ticked numbers of each contact id. No list is empty. */
export type Selection = ReadonlyMap<string, readonly ContactNumber[]>;

/** The selection that shows `recipients`, without those that cannot be seen. */
export function createSelection(
  recipients: readonly Recipient[],
  directory: Directory
): Selection {
  const selection = new Map<string, ContactNumber[]>();
  for (const recipient of recipients) {
    const contact = directory.getContact(recipient.contactId ?? "");
    const phone = contact?.phoneNumbers.find(
      ({ id, number }) =>
        id === recipient.phoneNumberId && number === recipient.rawPhoneNumber
    );
    if (contact && phone && !recipient.isUnavailable) {
      const entries = selection.get(contact.id) ?? [];
      selection.set(contact.id, [...entries, { contact, phone }]);
    }
  }
  return selection;
}

export function isNumberSelected(
  entries: readonly ContactNumber[] | undefined,
  phone: DevicePhoneNumber
) {
  return entries?.some((entry) => entry.phone.id === phone.id) ?? false;
}

export function toggleNumber(
  selection: Selection,
  { contact, phone }: ContactNumber
): Selection {
  const entries = selection.get(contact.id) ?? [];
  const nextEntries = isNumberSelected(entries, phone)
    ? entries.filter((entry) => entry.phone.id !== phone.id)
    : [...entries, { contact, phone }];
  return nextEntries.length > 0
    ? new Map(selection).set(contact.id, nextEntries)
    : deselectContacts(selection, [contact]);
}

export function toggleContact(selection: Selection, contact: DeviceContact) {
  return selection.has(contact.id)
    ? deselectContacts(selection, [contact])
    : selectDefaultNumbers(selection, [contact]);
}

/** Leaves a contact that already has a ticked number as it is. */
export function selectDefaultNumbers(
  selection: Selection,
  contacts: readonly DeviceContact[]
): Selection {
  const nextSelection = new Map(selection);
  for (const contact of contacts) {
    const phone = getDefaultNumber(contact);
    if (phone && !selection.has(contact.id)) {
      nextSelection.set(contact.id, [{ contact, phone }]);
    }
  }
  return nextSelection;
}

export function deselectContacts(
  selection: Selection,
  contacts: readonly DeviceContact[]
): Selection {
  const nextSelection = new Map(selection);
  for (const contact of contacts) nextSelection.delete(contact.id);
  return nextSelection;
}

/** Returns the entries of `selection` that `other` lacks. */
export function subtractSelection(selection: Selection, other: Selection) {
  const difference: ContactNumber[] = [];
  selection.forEach((entries, contactId) => {
    for (const entry of entries) {
      if (!isNumberSelected(other.get(contactId), entry.phone)) {
        difference.push(entry);
      }
    }
  });
  return difference;
}

export function countSelectedNumbers(selection: Selection) {
  let numberCount = 0;
  selection.forEach((entries) => (numberCount += entries.length));
  return numberCount;
}

/** Returns those of `recipients` that `entries` stand for. */
export function findRecipients<Link extends Recipient>(
  recipients: readonly Link[],
  entries: readonly ContactNumber[]
): Link[] {
  const keys = new Set(
    entries.map(({ contact, phone }) => `${contact.id}\n${phone.id}`)
  );
  return recipients.filter(
    (recipient) =>
      !recipient.isUnavailable &&
      keys.has(`${recipient.contactId}\n${recipient.phoneNumberId}`)
  );
}
