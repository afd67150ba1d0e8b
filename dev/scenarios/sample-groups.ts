import type { DeviceContact, DeviceGroup } from "core/services/contacts-source";
import type { ContactNumber } from "store/contacts/directory";
import { getDefaultNumber } from "store/contacts/recipients";
import { DELETED_CONTACT, findContacts } from "./sample-contacts";

export interface GroupSeed {
  name: string;
  entries: ContactNumber[];
  isNew?: boolean;
}

export function createGroupSeed(
  name: string,
  contacts: readonly DeviceContact[]
): GroupSeed {
  const entries = contacts.flatMap((contact) => {
    const phone = getDefaultNumber(contact);
    return phone ? { contact, phone } : [];
  });
  return { name, entries };
}

export function toDeviceGroup({ name, entries }: GroupSeed): DeviceGroup {
  const contactIds = entries
    .map(({ contact }) => contact.id)
    .filter((id) => id !== DELETED_CONTACT.id);
  return { id: `list:${name}`, name, contactIds: [...new Set(contactIds)] };
}

export const BOOK_CLUB = createGroupSeed(
  "Book club",
  findContacts("Amara Chloé Ingrid Mei Rachel Siobhán Zoë")
);

export const CHOIR = createGroupSeed(
  "Choir",
  findContacts(
    "Anders Bea Daniel Elif Grace Ingrid Joanna Jonas Kwame Leila Łukasz " +
      "Marcus Maria Nguyễn Olivia Omar Quinn Rachel Sofia Tariq Tessa Uma " +
      "Victor Wendy Xavier Yara Ελένη Ольга נועה ليلى 민준 花子"
  )
);

export const FAMILY = createGroupSeed(
  "Family",
  findContacts("Ana Carlos Lucía Mateo Rosa Tomás")
);

export const NIGHT_SHIFT = createGroupSeed(
  "Night shift",
  findContacts(
    "Dmitri Kwame Priya Sam Tariq Uma Victor Wendy Xavier Yusuf 小明"
  )
);

export const STREET_PARTY = createGroupSeed(
  "Street party",
  findContacts("Noor Felix Hana Jonas")
);

export const CARPOOL = createGroupSeed(
  "Carpool",
  findContacts("Ben Daniel Priya")
);

const ANA_NUMBERS = findContacts("Ana").flatMap((contact) =>
  contact.phoneNumbers.slice(0, 2).map((phone) => ({ contact, phone }))
);

export const SOCCER_PARENTS: GroupSeed = {
  name: "Soccer parents",
  entries: [
    ...ANA_NUMBERS,
    ...createGroupSeed("", [
      ...findContacts("Ben Daniel"),
      DELETED_CONTACT,
      ...findContacts(
        "Ivan Mei Noor Olivia Omar Priya Quinn Sam Sofia Tessa Victor Yara " +
          "Yusuf Zoë"
      )
    ]).entries
  ]
};

export const SAMPLE_DEVICE_GROUPS = [
  FAMILY,
  BOOK_CLUB,
  SOCCER_PARENTS,
  CHOIR,
  NIGHT_SHIFT
].map(toDeviceGroup);
