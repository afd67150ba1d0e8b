import type { GroupMember } from "core/database/schema";
import { mapInChunks } from "shared/utils/map-in-chunks";
import type { ProgressListener } from "shared/utils/map-in-chunks";
import type { ContactNumber } from "store/contacts/directory";
import { followContact } from "store/contacts/follow-contact";
import {
  selectDirectory,
  selectIsAddressBookComplete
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
  // Under the lock, a refresh during the save also follows the added members.
  return withMembers(async (dispatch, getState, { createId }) => {
    const directory = selectDirectory(getState());
    const members = await mapInChunks(
      added,
      (entry) => {
        const member = createMember(
          createId(),
          groupId,
          entry,
          directory.region
        );
        // The address book can be read again between the tick and the save.
        const isCurrent =
          directory.getContact(entry.contact.id) === entry.contact;
        return isCurrent ? member : followContact(member, directory);
      },
      onProgress
    );
    await dispatch(changeMembers(groupId, members, removed));
  });
}

export function removeMembers(
  groupId: string,
  members: readonly GroupMember[]
): AppThunk {
  return withMembers(changeMembers(groupId, [], members));
}

/** Undoes `removeMembers`. */
export function restoreMembers(
  groupId: string,
  members: readonly GroupMember[]
): AppThunk {
  return withMembers((dispatch, getState) => {
    const directory = selectDirectory(getState());
    const restored = excludeMembers(
      members,
      selectMembers(getState(), groupId)
    ).map((member) => followContact(member, directory));
    return dispatch(changeMembers(groupId, restored, []));
  });
}

/** Resolves to the removed members. Removes none without full access. */
export function removeUnavailableMembers(
  groupId: string
): AppThunk<Promise<GroupMember[]>> {
  return withMembers(async (dispatch, getState) => {
    if (!selectIsAddressBookComplete(getState())) return [];
    const members = selectMembers(getState(), groupId).filter(
      (member) => member.isUnavailable
    );
    await dispatch(changeMembers(groupId, [], members));
    return members;
  });
}

/**
 * Does nothing if the group was deleted in the meantime. Call it inside
 * `withMembers`.
 */
function changeMembers(
  groupId: string,
  added: readonly GroupMember[],
  removed: readonly GroupMember[]
): AppThunk {
  return async (dispatch, getState) => {
    const group = selectGroup(getState(), groupId);
    if (!group) return;
    const kept = excludeMembers(selectMembers(getState(), groupId), removed);
    await dispatch(commitGroups([{ group, members: [...kept, ...added] }]));
  };
}

function excludeMembers(
  members: readonly GroupMember[],
  excluded: readonly GroupMember[]
) {
  const excludedIds = new Set(excluded.map(({ id }) => id));
  return members.filter(({ id }) => !excludedIds.has(id));
}
