import type {
  DeviceContact,
  DevicePhoneNumber
} from "core/services/contacts-source";
import { toDialString } from "shared/utils/phone-number";

/**
 * Removes the entries that cannot be texted from `listed`. A contact that equals
 * the one at its index in `stored` is already clean, and keeps that identity.
 */
export function cleanContacts(
  listed: readonly DeviceContact[],
  stored: readonly DeviceContact[]
) {
  return listed.map((contact, index) => {
    const storedContact = stored[index];
    return storedContact && areContactsEqual(storedContact, contact)
      ? storedContact
      : removeUntextableNumbers(contact);
  });
}

/** Removes email addresses, service codes and other entries with no number. */
function removeUntextableNumbers(contact: DeviceContact): DeviceContact {
  if (contact.phoneNumbers.every(isTextable)) return contact;
  return { ...contact, phoneNumbers: contact.phoneNumbers.filter(isTextable) };
}

function isTextable(phone: DevicePhoneNumber) {
  return toDialString(phone.number) !== "";
}

export function areContactListsEqual(
  first: readonly DeviceContact[],
  second: readonly DeviceContact[]
) {
  return areListsEqual(first, second, areContactsEqual);
}

function areContactsEqual(first: DeviceContact, second: DeviceContact) {
  if (first === second) return true;
  return (
    first.id === second.id &&
    first.name === second.name &&
    first.firstName === second.firstName &&
    areListsEqual(first.phoneNumbers, second.phoneNumbers, areNumbersEqual)
  );
}

function areNumbersEqual(first: DevicePhoneNumber, second: DevicePhoneNumber) {
  return (
    first.id === second.id &&
    first.number === second.number &&
    first.label === second.label
  );
}

function areListsEqual<Item>(
  first: readonly Item[],
  second: readonly Item[],
  areItemsEqual: (first: Item, second: Item) => boolean
) {
  return (
    first.length === second.length &&
    first.every((item, index) => areItemsEqual(item, second[index] as Item))
  );
}
