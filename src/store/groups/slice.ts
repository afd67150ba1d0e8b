import { createSlice, freeze } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";
import type { Group, GroupMember } from "core/database/schema";

export interface GroupWithMembers {
  group: Group;
  members: GroupMember[];
}

interface GroupsState {
  groupsById: Record<string, Group>;
  /** Null until the members are read, which follows the first screen. */
  membersByGroupId: Record<string, GroupMember[]> | null;
  importDone: boolean;
  /** Device groups that the last import left out because of the free limit. */
  skippedGroupCount: number;
  hasSyncFailed: boolean;
}

const initialState: GroupsState = {
  groupsById: {},
  membersByGroupId: null,
  importDone: false,
  skippedGroupCount: 0,
  hasSyncFailed: false
};

// Large values are frozen on entry, because Immer does not traverse them then.
const slice = createSlice({
  name: "groups",
  initialState,
  reducers: {
    groupsLoaded(
      state,
      action: PayloadAction<{ groups: Group[]; importDone: boolean }>
    ) {
      const { groups, importDone } = action.payload;
      state.groupsById = freeze(
        Object.fromEntries(groups.map((group) => [group.id, group]))
      );
      state.importDone = importDone;
    },
    membersLoaded(state, action: PayloadAction<Record<string, GroupMember[]>>) {
      state.membersByGroupId = freeze(action.payload);
    },
    groupUpdated(state, action: PayloadAction<Group>) {
      state.groupsById[action.payload.id] = action.payload;
    },
    groupsSaved(state, action: PayloadAction<GroupWithMembers[]>) {
      state.membersByGroupId ??= {};
      for (const { group, members } of action.payload) {
        state.groupsById[group.id] = group;
        state.membersByGroupId[group.id] = freeze(members);
      }
    },
    groupDeleted(state, action: PayloadAction<string>) {
      delete state.groupsById[action.payload];
      delete state.membersByGroupId?.[action.payload];
    },
    importFinished(state, action: PayloadAction<{ skippedCount: number }>) {
      state.importDone = true;
      state.skippedGroupCount = action.payload.skippedCount;
    },
    importNoticeDismissed(state) {
      state.skippedGroupCount = 0;
    },
    syncFinished(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSyncFailed = action.payload.hasFailed;
    }
  }
});

export const groupsReducer = slice.reducer;
export const {
  groupDeleted,
  groupsLoaded,
  groupsSaved,
  groupUpdated,
  importFinished,
  importNoticeDismissed,
  membersLoaded,
  syncFinished
} = slice.actions;
