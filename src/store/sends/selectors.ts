import { createSelector } from "@reduxjs/toolkit";
import type { SendRecord } from "core/database/schema";
import type { RootState } from "store/root-reducer";

/** The order of `readHistoryPage`. */
function compareNewestFirst(first: SendRecord, second: SendRecord) {
  if (first.id === second.id) return 0;
  return second.createdAt - first.createdAt || (first.id < second.id ? 1 : -1);
}

const selectRecords = createSelector(
  [(state: RootState) => state.sends.recordsById],
  (recordsById) => Object.values(recordsById).sort(compareNewestFirst)
);

/** Leaves out a record that belongs to a page that is not loaded yet. */
export const selectHistory = createSelector(
  [
    selectRecords,
    (state: RootState) => state.sends.historyCursor,
    (state: RootState) => state.sends.hasMoreHistory
  ],
  (records, cursor, hasMore) =>
    records.filter(
      (record) =>
        !hasMore || (cursor && compareNewestFirst(record, cursor) <= 0)
    )
);

export function selectLatestUnfinishedRecord(state: RootState) {
  return selectRecords(state).find((record) => record.pendingCount > 0);
}

export function selectActiveSend({ sends }: RootState, sendId: string) {
  return sends.activeSend?.record.id === sendId ? sends.activeSend : undefined;
}
