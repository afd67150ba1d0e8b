import { writeImportDone } from "core/database/group-repository";
import type { DeviceGroup } from "core/services/contacts-source";
import { mapInChunks } from "shared/utils/map-in-chunks";
import { followContact } from "store/contacts/follow-contact";
import {
  selectDirectory,
  selectHasContactsAccess
} from "store/contacts/selectors";
import { selectRemainingGroupCount } from "store/premium/selectors";
import type { RootState } from "store/root-reducer";
import type { AppThunk } from "store/types";
import { planImport } from "./import-plan";
import { commitGroups, withMembers } from "./persistence";
import { createMember } from "./rules";
import { selectMembers } from "./selectors";
import { importFinished, syncFinished } from "./slice";
import type { GroupWithMembers } from "./slice";

export interface ImportSummary {
  groupCount: number;
  contactCount: number;
  skippedCount: number;
}

/** Never rejects: a failure sets `hasSyncFailed`. */
export function loadMembers(): AppThunk {
  return async (dispatch) => {
    await dispatch(withMembers(async () => {})).catch(() =>
      dispatch(syncFinished({ hasFailed: true }))
    );
  };
}

/**
 * Updates the members from the address book, then runs the first-use import if
 * it is due. Never rejects: a failure sets `hasSyncFailed`.
 */
export function syncGroups(): AppThunk {
  return async (dispatch, getState, { contacts, device }) => {
    try {
      await dispatch(followContacts());
      if (selectIsFirstImportDue(getState())) {
        const isSkipped = device.system === "ios";
        await dispatch(importGroups(isSkipped ? [] : await contacts.groups()));
      }
      dispatch(syncFinished({ hasFailed: false }));
    } catch {
      dispatch(syncFinished({ hasFailed: true }));
    }
  };
}

/** Imports `deviceGroups` and sets `importDone` in one transaction. */
export function importGroups(
  deviceGroups: readonly DeviceGroup[]
): AppThunk<Promise<ImportSummary>> {
  return withMembers(async (dispatch, getState, { createId }) => {
    const directory = selectDirectory(getState());
    const { additions, createdCount, skippedCount } = planImport({
      deviceGroups,
      directory,
      storedGroups: getStoredGroups(getState()),
      remainingGroupCount: selectRemainingGroupCount(getState()),
      createId
    });
    const drafts: GroupWithMembers[] = [];
    const contactIds = new Set<string>();
    for (const { group, members, entries } of additions) {
      const added = await mapInChunks(entries, (entry) =>
        createMember(createId(), group.id, entry, directory.region)
      );
      drafts.push({ group, members: [...members, ...added] });
      added.forEach((member) => contactIds.add(member.contactId));
    }
    await dispatch(commitGroups(drafts, writeImportDone));
    dispatch(importFinished({ skippedCount }));
    return {
      groupCount: createdCount,
      contactCount: contactIds.size,
      skippedCount
    };
  });
}

function followContacts(): AppThunk {
  return withMembers(async (dispatch, getState) => {
    const directory = selectDirectory(getState());
    const drafts: GroupWithMembers[] = [];
    for (const { group, members: stored } of getStoredGroups(getState())) {
      const members = await mapInChunks(stored, (member) =>
        followContact(member, directory)
      );
      if (members.some((member, index) => member !== stored[index])) {
        drafts.push({ group, members });
      }
    }
    if (drafts.length > 0) await dispatch(commitGroups(drafts));
  });
}

function selectIsFirstImportDue(state: RootState) {
  return (
    !state.groups.importDone &&
    state.contacts.status === "loaded" &&
    selectHasContactsAccess(state)
  );
}

function getStoredGroups(state: RootState): GroupWithMembers[] {
  return Object.values(state.groups.groupsById).map((group) => ({
    group,
    members: selectMembers(state, group.id)
  }));
}
