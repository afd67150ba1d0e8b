import {
  deleteGroupRow,
  readGroups,
  readImportDone,
  writeGroups
} from "core/database/group-repository";
import type { Group, SendMode } from "core/database/schema";
import { PremiumRequiredError } from "store/premium/limits";
import { selectRemainingGroupCount } from "store/premium/selectors";
import type { RootState } from "store/root-reducer";
import type { AppThunk } from "store/types";
import { cleanGroupName, getGroupNameError, getNameKey } from "./group-name";
import { createEmptyGroup } from "./rules";
import { selectGroup, selectGroups } from "./selectors";
import { groupDeleted, groupsLoaded, groupUpdated } from "./slice";

export function loadGroups(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const stored = await database.read(async (queries) => ({
      groups: await readGroups(queries),
      importDone: await readImportDone(queries)
    }));
    dispatch(groupsLoaded(stored));
  };
}

export function createGroup(name: string): AppThunk<Promise<Group>> {
  return (dispatch, getState, { createId, locks }) =>
    locks.groups.runExclusive(async () => {
      if (selectRemainingGroupCount(getState()) === 0) {
        throw new PremiumRequiredError("groups");
      }
      assertValidName(getState(), name);
      const group = createEmptyGroup(createId(), cleanGroupName(name));
      await dispatch(commitGroup(group));
      return group;
    });
}

export function renameGroup(groupId: string, name: string): AppThunk {
  return updateGroup(groupId, (state) => {
    assertValidName(state, name, groupId);
    return { name: cleanGroupName(name), nameKey: getNameKey(name) };
  });
}

export function markGroupOpened(groupId: string): AppThunk {
  return async (dispatch, getState) => {
    if (!selectGroup(getState(), groupId)?.isNew) return;
    await dispatch(updateGroup(groupId, () => ({ isNew: false })));
  };
}

export function rememberSendMode(groupId: string, sendMode: SendMode) {
  return updateGroup(groupId, () => ({ sendMode }));
}

export function deleteGroup(groupId: string): AppThunk {
  return (dispatch, _getState, { database, locks }) =>
    locks.groups.runExclusive(async () => {
      await database.write((queries) => deleteGroupRow(queries, groupId));
      dispatch(groupDeleted(groupId));
    });
}

/** Does nothing if the group was deleted in the meantime. */
function updateGroup(
  groupId: string,
  getChanges: (state: RootState) => Partial<Group>
): AppThunk {
  return (dispatch, getState, { locks }) =>
    locks.groups.runExclusive(async () => {
      const group = selectGroup(getState(), groupId);
      if (!group) return;
      const changes = { ...getChanges(getState()), updatedAt: Date.now() };
      await dispatch(commitGroup({ ...group, ...changes }));
    });
}

function commitGroup(group: Group): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.write((queries) => writeGroups(queries, [group]));
    dispatch(groupUpdated(group));
  };
}

function assertValidName(state: RootState, name: string, groupId?: string) {
  const error = getGroupNameError(name, selectGroups(state), groupId);
  if (error) throw new Error(`Invalid group name: ${error}`);
}
