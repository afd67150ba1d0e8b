import type {
  DeviceContact,
  DevicePhoneNumber
} from "core/services/contacts-source";
import { toDialString } from "shared/utils/phone-number";

/** Removes email addresses, service codes and other entries with no number. */
export function removeUntextableNumbers(contact: DeviceContact): DeviceContact {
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
