import type { DeviceContact } from "core/services/contacts-source";
import { createRecipient } from "store/contacts/recipients";
import { createContact } from "test/fakes/address-book";

export const ANA_NUMBER = "+12125550101";
export const BEN_NUMBER = "+12125550102";
export const HOME_NUMBER = "+12125550150";
export const NEW_NUMBER = "+12125550199";

export const ANA = createContact("ana", "Ana Silva", "(212) 555-0101");
export const BEN = createContact("ben", "Ben Okafor", "(212) 555-0102");

/** A valid US number that differs for each `index` below 10,000. */
export function createNumber(index: number) {
  return `+1415555${String(index).padStart(4, "0")}`;
}

/** Contacts with distinct names and numbers, in alphabetical order. */
export function createContacts(contactCount: number) {
  return Array.from({ length: contactCount }, (_, index) =>
    createContact(
      `contact-${index}`,
      `Name${String(index).padStart(4, "0")} Lee`,
      createNumber(index)
    )
  );
}

export function createDeviceGroup(name: string, ...contacts: DeviceContact[]) {
  return { id: `id-${name}`, name, contactIds: contacts.map(({ id }) => id) };
}

/** Device groups named "Group 1" and onwards, each holding `contact`. */
export function createDeviceGroups(groupCount: number, contact: DeviceContact) {
  return Array.from({ length: groupCount }, (_, index) =>
    createDeviceGroup(`Group ${index + 1}`, contact)
  );
}

/** The recipient of each contact's first number. */
export function createRecipients(...contacts: DeviceContact[]) {
  return contacts.map((contact) =>
    createRecipient({ contact, phone: contact.phoneNumbers[0]! }, "US")
  );
}

/** The change that replaces the digits of the contact's first number. */
export function editNumber(contact: DeviceContact, number: string) {
  const phoneNumbers = contact.phoneNumbers.map((phone, index) =>
    index === 0 ? { ...phone, number } : phone
  );
  return {
    type: "edit" as const,
    contactId: contact.id,
    changes: { phoneNumbers }
  };
}

export function deleteContact({ id }: DeviceContact) {
  return { type: "delete" as const, contactId: id };
}
