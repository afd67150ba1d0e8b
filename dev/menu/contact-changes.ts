import type { DeviceContact, DeviceGroup } from "core/services/contacts-source";
import { randomUUID } from "expo-crypto";
import type { AddressBookChange } from "test/fakes/address-book";

/** The changes that the menu offers for one contact, by button label. */
export function getContactChanges(
  contact: DeviceContact,
  groups: DeviceGroup[]
): Record<string, () => AddressBookChange> {
  const { id: contactId, name, phoneNumbers } = contact;

  function createEdit(changes: Partial<DeviceContact>): AddressBookChange {
    return { type: "edit", contactId, changes };
  }

  return {
    Rename: () => createEdit({ name: `${name} Jr.` }),
    "Change first number": () =>
      createEdit({
        phoneNumbers: phoneNumbers.map((phone, index) =>
          index === 0 ? { ...phone, number: createRandomNumber() } : phone
        )
      }),
    "Delete first number": () =>
      createEdit({ phoneNumbers: phoneNumbers.slice(1) }),
    "Merge under a new id": () => ({
      type: "merge",
      contactIds: [contactId],
      mergedId: randomUUID()
    }),
    "Add to a new phone group": () => ({
      type: "setGroups",
      groups: [
        ...groups,
        {
          id: randomUUID(),
          name: `Phone group ${groups.length + 1}`,
          contactIds: [contactId]
        }
      ]
    }),
    Delete: () => ({ type: "delete", contactId })
  };
}

/** No sample or generated contact has this area code. */
function createRandomNumber(): string {
  return `(971) 555-0${100 + Math.floor(Math.random() * 100)}`;
}
