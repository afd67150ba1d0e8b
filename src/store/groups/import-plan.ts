import { groupItems } from "core/collections";
import type { Group } from "core/database/schema";
import type { DeviceGroup } from "core/services/contacts-source";
import type { ContactNumber, Directory } from "store/contacts/directory";
import { getDefaultNumber } from "store/contacts/recipients";
import { createUniqueName, getNameKey } from "./group-name";
import { createEmptyGroup } from "./rules";
import type { GroupWithMembers } from "./slice";

interface ImportSource {
  key: string;
  title: string;
  deviceGroupId: string;
  entries: ContactNumber[];
}

interface ImportInput {
  deviceGroups: readonly DeviceGroup[];
  storedGroups: readonly GroupWithMembers[];
  directory: Directory;
  remainingGroupCount: number;
  createId(): string;
}

interface ImportPlan {
  /** Each group to write, with its stored members and the numbers to add. */
  additions: (GroupWithMembers & { entries: ContactNumber[] })[];
  createdCount: number;
  skippedCount: number;
}

/** Adds new groups and new members. Duplicates and removes nothing. */
export function planImport(input: ImportInput): ImportPlan {
  const { storedGroups, remainingGroupCount, createId } = input;
  const sources = mergeDeviceGroups(input.deviceGroups, input.directory);
  const usedKeys = new Set(storedGroups.map(({ group }) => group.nameKey));
  const plan: ImportPlan = { additions: [], createdCount: 0, skippedCount: 0 };

  // Device group ids are reused after a restore, so the title is the identity.
  for (const source of sources) {
    const stored = storedGroups.find(
      ({ group }) => group.deviceGroupKey === source.key
    );
    if (stored) {
      const entries = findMissingEntries(source, stored);
      if (entries.length > 0) plan.additions.push({ ...stored, entries });
    } else if (plan.createdCount < remainingGroupCount) {
      const name = createUniqueName(source.title, usedKeys);
      const group = createImportedGroup(createId(), name, source);
      usedKeys.add(group.nameKey);
      plan.additions.push({ group, members: [], entries: source.entries });
      plan.createdCount++;
    } else {
      plan.skippedCount++;
    }
  }
  return plan;
}

/** Merges groups with one title. Drops those with no title or no number. */
function mergeDeviceGroups(
  deviceGroups: readonly DeviceGroup[],
  directory: Directory
): ImportSource[] {
  const groupsByKey = groupItems(deviceGroups, ({ name }) => getNameKey(name));
  return [...groupsByKey].flatMap(([key, groups]) => {
    const contactIds = new Set(groups.flatMap((group) => group.contactIds));
    const entries = [...contactIds]
      .sort(
        (first, second) =>
          directory.getContactIndex(first) - directory.getContactIndex(second)
      )
      .flatMap((contactId) => {
        const contact = directory.getContact(contactId);
        const phone = contact && getDefaultNumber(contact);
        return contact && phone ? { contact, phone } : [];
      });
    const [{ id, name }] = groups;
    return key && entries.length > 0
      ? { key, title: name, deviceGroupId: id, entries }
      : [];
  });
}

function findMissingEntries(source: ImportSource, stored: GroupWithMembers) {
  const membersByContactId = groupItems(
    stored.members,
    (member) => member.contactId
  );
  // A different name means that the id now belongs to someone else.
  return source.entries.filter(
    ({ contact }) =>
      !membersByContactId
        .get(contact.id)
        ?.some((member) => member.displayName === contact.name)
  );
}

function createImportedGroup(
  id: string,
  name: string,
  source: ImportSource
): Group {
  return {
    ...createEmptyGroup(id, name),
    source: "device",
    deviceGroupId: source.deviceGroupId,
    deviceGroupKey: source.key,
    isNew: false
  };
}
