import { removeDuplicates } from "core/collections";
import type { Group, GroupMember } from "core/database/schema";
import type { ContactNumber } from "store/contacts/directory";
import { createRecipient, getPersonKey } from "store/contacts/recipients";
import { getNameKey } from "./group-name";

const NEW_GROUP_DURATION_MS = 24 * 60 * 60 * 1000;
const PREVIEW_NAME_COUNT = 8;

export function createEmptyGroup(id: string, name: string): Group {
  const now = Date.now();
  return {
    id,
    name,
    nameKey: getNameKey(name),
    source: "user",
    deviceGroupId: null,
    deviceGroupKey: null,
    isNew: true,
    sendMode: null,
    contactCount: 0,
    previewNames: [],
    createdAt: now,
    updatedAt: now
  };
}

export function createMember(
  id: string,
  groupId: string,
  entry: ContactNumber,
  region: string | null
): GroupMember {
  return Object.assign(createRecipient(entry, region), { id, groupId });
}

export function isGroupNew(group: Group, now: number) {
  return group.isNew && now - group.createdAt < NEW_GROUP_DURATION_MS;
}

/** Keeps one member for each pair of person and number. */
export function removeDuplicateMembers(members: readonly GroupMember[]) {
  return removeDuplicates(
    members,
    (member) => `${getPersonKey(member)}\n${member.phoneNumber}`
  );
}

export function summarizeMembers(members: readonly GroupMember[]) {
  const people = removeDuplicates(members, getPersonKey);
  return {
    contactCount: people.length,
    previewNames: people
      .slice(0, PREVIEW_NAME_COUNT)
      .map((member) => member.firstName || member.displayName)
  };
}
