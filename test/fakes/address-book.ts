import type {
  ContactSortOrder,
  DeviceContact,
  DeviceGroup
} from "core/services/contacts-source";

export interface AddressBook {
  contacts: DeviceContact[];
  groups: DeviceGroup[];
}

export type AddressBookChange =
  | { type: "add"; contact: DeviceContact }
  | { type: "edit"; contactId: string; changes: Partial<DeviceContact> }
  | { type: "delete"; contactId: string }
  /** Joins the contacts under the first one's name and under `mergedId`. */
  | { type: "merge"; contactIds: string[]; mergedId: string }
  /** A restore from a backup: each contact takes the next contact's id. */
  | { type: "restore" }
  | { type: "setGroups"; groups: DeviceGroup[] };

/** A mobile number, or a `[label, number]` pair. */
export type NumberInput = string | [label: string, number: string];

/** The first word of `name` is the first name. Number ids are `<id>-<index>`. */
export function createContact(
  id: string,
  name: string,
  ...numbers: NumberInput[]
): DeviceContact {
  return {
    id,
    name,
    firstName: name.split(" ")[0] ?? "",
    phoneNumbers: numbers.map((input, index) => {
      const [label, number] =
        typeof input === "string" ? ["mobile", input] : input;
      return { id: `${id}-${index}`, label, number };
    })
  };
}

export function sortContacts(
  contacts: readonly DeviceContact[],
  sortOrder: ContactSortOrder
): DeviceContact[] {
  const { compare } = new Intl.Collator("en");
  const getSortKey = ({ name, firstName }: DeviceContact) =>
    sortOrder === "lastName" && name.startsWith(firstName)
      ? `${name.slice(firstName.length)} ${firstName}`.trim()
      : name;
  return [...contacts].sort((a, b) => compare(getSortKey(a), getSortKey(b)));
}

export function applyChange(
  book: AddressBook,
  change: AddressBookChange
): AddressBook {
  switch (change.type) {
    case "add":
      return { ...book, contacts: [...book.contacts, change.contact] };
    case "edit":
      return replaceContacts(book, [
        [
          change.contactId,
          { ...getContact(book, change.contactId), ...change.changes }
        ]
      ]);
    case "delete":
      return replaceContacts(book, [
        [getContact(book, change.contactId).id, null]
      ]);
    case "merge":
      return mergeContacts(book, change.contactIds, change.mergedId);
    case "restore":
      return rotateIds(book);
    case "setGroups":
      return { ...book, groups: change.groups };
  }
}

function getContact(book: AddressBook, contactId: string): DeviceContact {
  const contact = book.contacts.find(({ id }) => id === contactId);
  if (!contact) throw new Error(`No contact has the id "${contactId}"`);
  return contact;
}

function mergeContacts(
  book: AddressBook,
  contactIds: string[],
  mergedId: string
): AddressBook {
  const sources = contactIds.map((id) => getContact(book, id));
  const [first] = sources;
  if (!first) throw new Error("contactIds is empty");
  const phoneNumbers = sources.flatMap((source) => source.phoneNumbers);
  const merged = assignId({ ...first, phoneNumbers }, mergedId);
  return replaceContacts(
    book,
    contactIds.map((id) => [id, merged])
  );
}

function rotateIds(book: AddressBook): AddressBook {
  const { contacts } = book;
  return replaceContacts(
    book,
    contacts.map((contact, index) => {
      const nextContact = contacts[(index + 1) % contacts.length] ?? contact;
      return [contact.id, assignId(contact, nextContact.id)];
    })
  );
}

function assignId(contact: DeviceContact, id: string): DeviceContact {
  const phoneNumbers = contact.phoneNumbers.map((phoneNumber, index) => ({
    ...phoneNumber,
    id: `${id}-${index}`
  }));
  return { ...contact, id, phoneNumbers };
}

/** Null deletes the contact. Group memberships follow each replacement. */
function replaceContacts(
  book: AddressBook,
  replacements: [previousId: string, contact: DeviceContact | null][]
): AddressBook {
  const contactsByPreviousId = new Map([
    ...book.contacts.map((contact) => [contact.id, contact] as const),
    ...replacements
  ]);
  const resolveIds = (ids: string[]) => [
    ...new Set(ids.flatMap((id) => contactsByPreviousId.get(id) ?? []))
  ];
  return {
    contacts: resolveIds(book.contacts.map(({ id }) => id)),
    groups: book.groups.map((group) => ({
      ...group,
      contactIds: resolveIds(group.contactIds).map(({ id }) => id)
    }))
  };
}
