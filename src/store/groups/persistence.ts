import { groupItems } from "core/collections";
import type { Queries } from "core/database/database";
import {
  readMembers,
  writeGroups,
  writeMembers
} from "core/database/group-repository";
import type { AppThunk } from "store/types";
import { removeDuplicateMembers, summarizeMembers } from "./rules";
import { selectAreMembersLoaded, selectMembers } from "./selectors";
import { groupsSaved, membersLoaded } from "./slice";
import type { GroupWithMembers } from "./slice";

/** Runs `thunk` under the groups lock, with every member in the store. */
export function withMembers<Result>(
  thunk: AppThunk<Promise<Result>>
): AppThunk<Promise<Result>> {
  return (dispatch, getState, { database, locks }) =>
    locks.groups.runExclusive(async () => {
      if (!selectAreMembersLoaded(getState())) {
        const members = await database.read(readMembers);
        const membersByGroupId = groupItems(members, ({ groupId }) => groupId);
        dispatch(membersLoaded(Object.fromEntries(membersByGroupId)));
      }
      return dispatch(thunk);
    });
}

/**
 * The one path by which members change. Commits `drafts`, together with
 * `writeExtra`, and then updates the store. Call it inside `withMembers`.
 */
export function commitGroups(
  drafts: readonly GroupWithMembers[],
  writeExtra?: (queries: Queries) => Promise<void>
): AppThunk {
  return async (dispatch, getState, { database }) => {
    const updates = drafts.map((draft) => {
      const members = removeDuplicateMembers(draft.members);
      const summary = { ...summarizeMembers(members), updatedAt: Date.now() };
      return { group: { ...draft.group, ...summary }, members };
    });
    await database.write(async (queries) => {
      await writeGroups(
        queries,
        updates.map(({ group }) => group)
      );
      await writeMembers(
        queries,
        updates.flatMap(({ group }) => selectMembers(getState(), group.id)),
        updates.flatMap(({ members }) => members)
      );
      await writeExtra?.(queries);
    });
    dispatch(groupsSaved(updates));
  };
}
