import type { Send } from "core/database/schema";
import {
  deleteSendRow,
  readHistoryPage,
  readSend,
  readUnfinishedRecords,
  writeSend
} from "core/database/send-repository";
import type { AppThunk } from "store/types";
import {
  historyLoadFailed,
  historyPageLoaded,
  sendDeleted,
  sendRestored,
  unfinishedRecordsLoaded
} from "./slice";

export const HISTORY_PAGE_SIZE = 20;

export function loadUnfinishedSends(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(
      unfinishedRecordsLoaded(await database.read(readUnfinishedRecords))
    );
  };
}

/** Loads the next page. Never rejects: a failure sets `historyStatus`. */
export function loadHistoryPage(): AppThunk {
  return (dispatch, getState, { database, locks }) =>
    locks.sends.runExclusive(async () => {
      const { hasMoreHistory, historyCursor } = getState().sends;
      if (!hasMoreHistory) return;
      try {
        const records = await database.read((queries) =>
          readHistoryPage(queries, historyCursor, HISTORY_PAGE_SIZE)
        );
        const hasMore = records.length === HISTORY_PAGE_SIZE;
        dispatch(historyPageLoaded({ records, hasMore }));
      } catch {
        dispatch(historyLoadFailed());
      }
    });
}

export function fetchSend(sendId: string): AppThunk<Promise<Send>> {
  return (_dispatch, _getState, { database }) =>
    database.read((queries) => readSend(queries, sendId));
}

/** Resolves to the deleted send, which `restoreSend` accepts. */
export function deleteSend(sendId: string): AppThunk<Promise<Send>> {
  return (dispatch, _getState, { database, locks }) =>
    locks.sends.runExclusive(async () => {
      const send = await dispatch(fetchSend(sendId));
      await database.write((queries) => deleteSendRow(queries, sendId));
      dispatch(sendDeleted(sendId));
      return send;
    });
}

/** Does nothing if the send exists, since it may have progressed. */
export function restoreSend(send: Send): AppThunk {
  return (dispatch, getState, { database, locks }) =>
    locks.sends.runExclusive(async () => {
      if (getState().sends.recordsById[send.record.id]) return;
      const { record } = await database.write((queries) =>
        writeSend(queries, send)
      );
      dispatch(sendRestored(record));
    });
}
