import { createSlice, freeze } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";
import type { Send, SendRecord } from "core/database/schema";
import { groupDeleted } from "store/groups/slice";
import type { LoadStatus } from "store/load-status";

interface SendsState {
  /** The loaded History pages, the unfinished sends and this run's sends. */
  recordsById: Record<string, SendRecord>;
  /** The oldest record of the loaded History pages. */
  historyCursor: SendRecord | undefined;
  hasMoreHistory: boolean;
  historyStatus: LoadStatus;
  /** The send that was last loaded or changed. */
  activeSend: Send | null;
  isComposerOpen: boolean;
}

const initialState: SendsState = {
  recordsById: {},
  historyCursor: undefined,
  hasMoreHistory: true,
  historyStatus: "loading",
  activeSend: null,
  isComposerOpen: false
};

function addRecords(state: SendsState, records: readonly SendRecord[]) {
  for (const record of records) state.recordsById[record.id] = record;
}

const slice = createSlice({
  name: "sends",
  initialState,
  reducers: {
    unfinishedRecordsLoaded(state, action: PayloadAction<SendRecord[]>) {
      addRecords(state, action.payload);
    },
    historyPageLoaded(
      state,
      action: PayloadAction<{ records: SendRecord[]; hasMore: boolean }>
    ) {
      const { records, hasMore } = action.payload;
      addRecords(state, records);
      state.historyCursor = records.at(-1) ?? state.historyCursor;
      state.hasMoreHistory = hasMore;
      state.historyStatus = "loaded";
    },
    historyLoadFailed(state) {
      state.historyStatus = "failed";
    },
    sendActivated(state, action: PayloadAction<Send>) {
      const { record, batches } = action.payload;
      // Immer does not traverse a list that is already frozen.
      state.activeSend = { record, batches: freeze(batches) };
      addRecords(state, [record]);
    },
    sendDeleted(state, action: PayloadAction<string>) {
      delete state.recordsById[action.payload];
      if (state.activeSend?.record.id === action.payload) {
        state.activeSend = null;
      }
    },
    sendRestored(state, action: PayloadAction<SendRecord>) {
      addRecords(state, [action.payload]);
    },
    composerToggled(state, action: PayloadAction<boolean>) {
      state.isComposerOpen = action.payload;
    }
  },
  extraReducers(builder) {
    builder.addCase(groupDeleted, (state, action) => {
      const records = Object.values(state.recordsById);
      for (const record of [...records, state.activeSend?.record]) {
        if (record?.groupId === action.payload) record.groupId = null;
      }
    });
  }
});

export const sendsReducer = slice.reducer;
export const {
  composerToggled,
  historyLoadFailed,
  historyPageLoaded,
  sendActivated,
  sendDeleted,
  sendRestored,
  unfinishedRecordsLoaded
} = slice.actions;
