import {
  addContactsChangeListener,
  Contact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
  type ExistingPhone,
  type PartialContactDetails
} from "expo-contacts";
import { Platform } from "react-native";
import type {
  ContactsAccess,
  ContactSortOrder,
  ContactsSource,
  DeviceContact,
  DevicePhoneNumber
} from "core/services/contacts-source";
import { readContactGroups } from "./contact-groups";

// No image field: iOS would write one file per photo on every read.
const CONTACT_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.GIVEN_NAME,
  ContactField.COMPANY,
  ContactField.PHONES
] as const;

const ANDROID_SORT_ORDERS: Record<ContactSortOrder, ContactsSortOrder> = {
  firstName: ContactsSortOrder.GivenName,
  lastName: ContactsSortOrder.FamilyName
};

const DECIMAL_DIGIT = /\p{Nd}/u;

/** The form of an iOS system label that expo-contacts has no key for. */
const IOS_LABEL_WRAPPER = /^_\$!<(.*)>!\$_$/;

export function createContactsSource(): ContactsSource {
  return {
    getAccess,
    async requestAccess() {
      const access = convertPermission(await requestPermissionsAsync());
      return access === "undetermined" ? "denied" : access;
    },
    async presentAccessPicker() {
      await Contact.presentAccessPicker();
    },
    async list(sortOrder) {
      return (await hasAccess()) ? readContacts(sortOrder) : [];
    },
    async groups() {
      return (await hasAccess()) ? readContactGroups() : [];
    },
    subscribe(listener) {
      const subscription = addContactsChangeListener(listener);
      return () => subscription.remove();
    }
  };
}

async function getAccess(): Promise<ContactsAccess> {
  return convertPermission(await getPermissionsAsync());
}

async function hasAccess(): Promise<boolean> {
  const access = await getAccess();
  return access === "granted" || access === "limited";
}

function convertPermission(
  permission: ContactsPermissionResponse
): ContactsAccess {
  return permission.accessPrivileges === "limited"
    ? "limited"
    : permission.status;
}

async function readContacts(
  sortOrder: ContactSortOrder
): Promise<DeviceContact[]> {
  // iOS applies the user's own order only when `sortOrder` is omitted.
  const options =
    Platform.OS === "android"
      ? { sortOrder: ANDROID_SORT_ORDERS[sortOrder] }
      : {};
  const contacts = await Contact.getAllDetails(CONTACT_FIELDS, options);
  return contacts.map(convertContact);
}

function convertContact(
  contact: PartialContactDetails<typeof CONTACT_FIELDS>
): DeviceContact {
  const phoneNumbers = (contact.phones ?? []).flatMap(convertPhone);
  return {
    id: contact.id,
    name:
      contact.fullName?.trim() ||
      contact.company?.trim() ||
      phoneNumbers[0]?.number ||
      "",
    firstName: contact.givenName?.trim() ?? "",
    phoneNumbers
  };
}

/** Returns no element for a number that is null or has no digit. */
function convertPhone({
  id,
  number,
  label
}: ExistingPhone): DevicePhoneNumber[] {
  if (!number || !DECIMAL_DIGIT.test(number)) {
    return [];
  }
  return [{ id, number, label: label?.replace(IOS_LABEL_WRAPPER, "$1") ?? "" }];
}
