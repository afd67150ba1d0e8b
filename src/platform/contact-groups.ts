import { Group } from "expo-contacts";
import { Platform } from "react-native";
import type { DeviceGroup } from "core/services/contacts-source";
import { getContactGroupsModule } from "modules/contact-groups";

/** Requires contacts access. Omits groups that have no name. */
export async function readContactGroups(): Promise<DeviceGroup[]> {
  const groups =
    Platform.OS === "ios" ? await readIosGroups() : await readAndroidGroups();
  return groups.filter(({ name }) => name !== "");
}

async function readIosGroups(): Promise<DeviceGroup[]> {
  const groups = await Group.getAll();
  return Promise.all(
    groups.map(async (group) => ({
      id: group.id,
      name: (await group.getName())?.trim() ?? "",
      contactIds: (await group.getContacts()).map(({ id }) => id)
    }))
  );
}

async function readAndroidGroups(): Promise<DeviceGroup[]> {
  const contactGroups = getContactGroupsModule();
  const [groups, memberships] = await Promise.all([
    contactGroups.getGroups(),
    contactGroups.getMemberships()
  ]);

  const contactIdsByGroupId = new Map<string, Set<string>>();
  for (const { groupId, contactId } of memberships) {
    if (groupId !== null && contactId !== null) {
      const contactIds = contactIdsByGroupId.get(groupId) ?? new Set();
      contactIdsByGroupId.set(groupId, contactIds.add(contactId));
    }
  }

  return groups
    .filter((row) => !row.isDeleted && !row.isAutoAdd && !row.isFavorites)
    .map(({ id, title }) => ({
      id,
      name: title?.trim() ?? "",
      contactIds: [...(contactIdsByGroupId.get(id) ?? [])]
    }));
}
