import { groupItems } from "core/collections";
import type {
  DeviceContact,
  DevicePhoneNumber
} from "core/services/contacts-source";
import { toDialString } from "shared/utils/phone-number";

/** National and international spellings of a number share this many digits. */
const SUFFIX_LENGTH = 5;

export interface ContactNumber {
  contact: DeviceContact;
  phone: DevicePhoneNumber;
}

/** Lookups over one read of the address book. */
export interface Directory {
  region: string | null;
  /** Whether a contact that is absent is known to be deleted. */
  isComplete: boolean;
  getContact(contactId: string): DeviceContact | undefined;
  /** The position in the device's order, or the contact count if absent. */
  getContactIndex(contactId: string): number;
  /** A superset of the entries that hold `phoneNumber`. Parses nothing. */
  findCandidates(phoneNumber: string): readonly ContactNumber[];
}

export function createDirectory(
  contacts: readonly DeviceContact[],
  region: string | null,
  isComplete: boolean
): Directory {
  const indexById = new Map<string, number>();
  contacts.forEach((contact, index) => indexById.set(contact.id, index));
  let numbersBySuffix: Map<string, ContactNumber[]> | undefined;

  function getContactIndex(contactId: string) {
    return indexById.get(contactId) ?? contacts.length;
  }

  return {
    region,
    isComplete,
    getContactIndex,
    getContact: (contactId) => contacts[getContactIndex(contactId)],
    findCandidates(phoneNumber) {
      numbersBySuffix ??= groupItems(
        contacts.flatMap(getContactNumbers),
        ({ phone }) => toDialString(phone.number).slice(-SUFFIX_LENGTH)
      );
      return numbersBySuffix.get(phoneNumber.slice(-SUFFIX_LENGTH)) ?? [];
    }
  };
}

export function getContactNumbers(contact: DeviceContact): ContactNumber[] {
  return contact.phoneNumbers.map((phone) => ({ contact, phone }));
}
