import type { GroupMember } from "core/database/schema";
import { mapInChunks } from "shared/utils/map-in-chunks";
import type { ProgressListener } from "shared/utils/map-in-chunks";
import type { ContactNumber } from "store/contacts/directory";
import { followContact } from "store/contacts/follow-contact";
import {
  selectDirectory,
  selectIsAddressBookComplete,
  selectRegion
} from "store/contacts/selectors";
import type { AppThunk } from "store/types";
import { commitGroups, withMembers } from "./persistence";
import { createMember } from "./rules";
import { selectGroup, selectMembers } from "./selectors";

interface Assignment {
  added: readonly ContactNumber[];
  removed: readonly GroupMember[];
}

export function assignContacts(
  groupId: string,
  { added, removed }: Assignment,
  onProgress?: ProgressListener
): AppThunk {
  return async (dispatch, getState, { createId }) => {
    const directory = selectDirectory(getState());
    const region = selectRegion(getState());
    const members = await mapInChunks(
      added,
      (entry) => {
        const member = createMember(createId(), groupId, entry, region);
        // The address book can be read again between the tick and the save.
        const isCurrent =
          directory.getContact(entry.contact.id) === entry.contact;
        return isCurrent ? member : followContact(member, directory);
      },
      onProgress
    );
    await dispatch(changeMembers(groupId, members, removed));
  };
}

export function removeMembers(
  groupId: string,
  members: readonly GroupMember[]
): AppThunk {
  return changeMembers(groupId, [], members);
}

/** Undoes `removeMembers`. */
export function restoreMembers(
  groupId: string,
  members: readonly GroupMember[]
): AppThunk {
  return (dispatch, getState) => {
    const directory = selectDirectory(getState());
    const restored = members.map((member) => followContact(member, directory));
    return dispatch(changeMembers(groupId, restored, []));
  };
}

/** Resolves to the removed members. Removes none without full access. */
export function removeUnavailableMembers(
  groupId: string
): AppThunk<Promise<GroupMember[]>> {
  return async (dispatch, getState) => {
    if (!selectIsAddressBookComplete(getState())) return [];
    const members = selectMembers(getState(), groupId).filter(
      (member) => member.isUnavailable
    );
    await dispatch(removeMembers(groupId, members));
    return members;
  };
}

/** Does nothing if the group was deleted in the meantime. */
function changeMembers(
  groupId: string,
  added: readonly GroupMember[],
  removed: readonly GroupMember[]
): AppThunk {
  return withMembers(async (dispatch, getState) => {
    const group = selectGroup(getState(), groupId);
    if (!group) return;
    const replacedIds = new Set([...added, ...removed].map(({ id }) => id));
    const kept = selectMembers(getState(), groupId).filter(
      (member) => !replacedIds.has(member.id)
    );
    await dispatch(commitGroups([{ group, members: [...kept, ...added] }]));
  });
}
