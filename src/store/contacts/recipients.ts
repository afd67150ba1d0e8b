import { removeDuplicates } from "core/collections";
import type { Recipient } from "core/database/schema";
import type { DeviceContact } from "core/services/contacts-source";
import { normalizePhoneNumber } from "shared/utils/phone-number";
import type { ContactNumber } from "./directory";

const MOBILE_LABELS = new Set(["mobile", "iPhone", "workMobile"]);

/** The first mobile number, or else the first number. */
export function getDefaultNumber({ phoneNumbers }: DeviceContact) {
  return (
    phoneNumbers.find((phone) => MOBILE_LABELS.has(phone.label)) ??
    phoneNumbers[0]
  );
}

/** `phoneNumber` is the normalized form of `phone.number`. */
export function toRecipient(
  { contact, phone }: ContactNumber,
  phoneNumber: string
) {
  return {
    contactId: contact.id,
    phoneNumberId: phone.id,
    phoneNumber,
    rawPhoneNumber: phone.number,
    label: phone.label,
    displayName: contact.name,
    firstName: contact.firstName,
    isUnavailable: false
  } satisfies Recipient;
}

export function createRecipient(entry: ContactNumber, region: string | null) {
  return toRecipient(entry, normalizePhoneNumber(entry.phone.number, region));
}

export function createTypedRecipient(phoneNumber: string): Recipient {
  return {
    contactId: null,
    phoneNumberId: "",
    phoneNumber,
    rawPhoneNumber: phoneNumber,
    label: "",
    displayName: "",
    firstName: "",
    isUnavailable: false
  };
}

/**
 * Identifies a person. The name is part of the key because an unavailable
 * recipient's `contactId` can belong to someone else after a restore.
 */
export function getPersonKey(recipient: Recipient) {
  return `${recipient.contactId ?? recipient.phoneNumber}\n${recipient.displayName}`;
}

export function countPeople(recipients: readonly Recipient[]) {
  return new Set(recipients.map(getPersonKey)).size;
}

export function isAvailable(recipient: Recipient) {
  return !recipient.isUnavailable;
}

/** The available recipients, with each number once. */
export function getSendableRecipients(recipients: readonly Recipient[]) {
  return removeDuplicates(
    recipients.filter(isAvailable),
    (recipient) => recipient.phoneNumber
  );
}
