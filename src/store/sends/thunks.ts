import { getChangedItems } from "core/collections";
import type {
  BatchStatus,
  Send,
  SendBatch,
  SendRecord,
  SendStatus
} from "core/database/schema";
import { writeSend } from "core/database/send-repository";
import { getSendableRecipients } from "store/contacts/recipients";
import { selectDirectory } from "store/contacts/selectors";
import { refreshContacts } from "store/contacts/thunks";
import { PremiumRequiredError } from "store/premium/limits";
import { selectExcessRecipientCount } from "store/premium/selectors";
import type { RootState } from "store/root-reducer";
import type { AppThunk } from "store/types";
import {
  countRecipients,
  createBatches,
  findNextBatch,
  followPendingBatches,
  getBatchBody,
  getBatchNumbers,
  isSameSend,
  setBatchStatus,
  summarizeBatches,
  UNSENT_STATUSES
} from "./batches";
import { getDraftError } from "./draft";
import type { SendDraft } from "./draft";
import { fetchSend } from "./history-thunks";
import { selectActiveSend } from "./selectors";
import { composerToggled, sendActivated } from "./slice";

export interface BatchResult {
  batchIndex: number;
  status: SendStatus;
}

/**
 * Stores the send with every batch pending. Opens no composer. A repeated call,
 * before the first composer has closed, resolves to the same send.
 */
export function createSend(draft: SendDraft): AppThunk<Promise<Send>> {
  return (dispatch, getState, { createId, locks }) =>
    locks.sends.runExclusive(async () => {
      const recipients = getSendableRecipients(draft.recipients);
      assertWithinLimit(getState(), recipients.length);
      const error = getDraftError({ ...draft, recipients });
      if (error) throw new Error(`Invalid send draft: ${error}`);

      const id = createId();
      const batches = createBatches(id, draft);
      const { groupId, groupName, body, mode } = draft;
      const record = {
        id,
        groupId,
        groupName,
        body,
        mode,
        createdAt: Date.now(),
        ...summarizeBatches(batches)
      };
      const send = { record, batches };
      return (
        findRepeatedSend(getState(), send) ?? dispatch(commitSend(send, []))
      );
    });
}

/** Makes the send active, with its pending recipients up to date. */
export function refreshSend(sendId: string) {
  return updateBatches(sendId, (batches) => batches);
}

/**
 * Opens the composer for the next pending batch, which is first stored as
 * `unconfirmed`: if the process dies, that batch is never repeated. Resolves to
 * undefined if no composer was opened. Pass the result to `recordBatchResult`.
 */
export function openNextComposer(
  sendId: string
): AppThunk<Promise<BatchResult | undefined>> {
  return async (dispatch, getState, { sms }) => {
    if (getState().sends.isComposerOpen) return undefined;
    dispatch(composerToggled(true));
    try {
      // Until the first read ends, a stored number can be out of date.
      if (getState().contacts.status === "loading") {
        await dispatch(refreshContacts());
      }
      const claim = await dispatch(claimNextBatch(sendId));
      if (!claim) return undefined;

      const { record, batch } = claim;
      const status = await sms
        .open(getBatchNumbers(batch), getBatchBody(record, batch))
        .catch(() => "failed" as const);
      return { batchIndex: batch.batchIndex, status };
    } finally {
      dispatch(composerToggled(false));
    }
  };
}

export function recordBatchResult(sendId: string, result: BatchResult) {
  return changeStatuses(
    sendId,
    (batch) => batch.batchIndex === result.batchIndex,
    result.status
  );
}

export function skipBatch(sendId: string, batchIndex: number) {
  return changeStatuses(
    sendId,
    (batch) => batch.batchIndex === batchIndex && batch.status === "pending",
    "skipped"
  );
}

export function skipPendingBatches(sendId: string) {
  return changeStatuses(
    sendId,
    (batch) => batch.status === "pending",
    "skipped"
  );
}

/** Queues one batch again, even if its text may have been sent. */
export function requeueBatch(sendId: string, batchIndex: number) {
  return changeStatuses(
    sendId,
    (batch) =>
      batch.batchIndex === batchIndex && batch.status !== "unavailable",
    "pending"
  );
}

export function requeueUnsentBatches(sendId: string) {
  return changeStatuses(
    sendId,
    (batch) => UNSENT_STATUSES.includes(batch.status),
    "pending"
  );
}

function changeStatuses(
  sendId: string,
  isTarget: (batch: SendBatch) => boolean,
  status: BatchStatus
) {
  return updateBatches(sendId, (batches) =>
    setBatchStatus(batches, isTarget, status)
  );
}

function updateBatches(
  sendId: string,
  getBatches: (batches: SendBatch[]) => SendBatch[]
): AppThunk<Promise<Send>> {
  return (dispatch, getState, { locks }) =>
    locks.sends.runExclusive(async () => {
      const stored = await dispatch(activateSend(sendId));
      const batches = followPendingBatches(
        getBatches(stored.batches),
        selectDirectory(getState())
      );
      return dispatch(commitBatches(stored, batches));
    });
}

/**
 * Finds the next pending batch and stores it as `unconfirmed` under one hold of
 * the lock, so that a batch that is skipped meanwhile is never opened.
 */
function claimNextBatch(
  sendId: string
): AppThunk<Promise<{ record: SendRecord; batch: SendBatch } | undefined>> {
  return (dispatch, getState, { locks }) =>
    locks.sends.runExclusive(async () => {
      const stored = await dispatch(activateSend(sendId));
      const batches = followPendingBatches(
        stored.batches,
        selectDirectory(getState())
      );
      const batch = findNextBatch(batches);
      if (batch) assertWithinLimit(getState(), countRecipients(batches));
      const { record } = await dispatch(
        commitBatches(
          stored,
          setBatchStatus(batches, (other) => other === batch, "unconfirmed")
        )
      );
      return batch && { record, batch };
    });
}

function activateSend(sendId: string): AppThunk<Promise<Send>> {
  return async (dispatch, getState) => {
    const activeSend = selectActiveSend(getState(), sendId);
    if (activeSend) return activeSend;
    const send = await dispatch(fetchSend(sendId));
    dispatch(sendActivated(send));
    return send;
  };
}

function commitBatches(
  stored: Send,
  batches: SendBatch[]
): AppThunk<Promise<Send>> {
  return async (dispatch) => {
    if (getChangedItems(stored.batches, batches).length === 0) return stored;
    const record = { ...stored.record, ...summarizeBatches(batches) };
    return dispatch(commitSend({ record, batches }, stored.batches));
  };
}

function commitSend(
  send: Send,
  storedBatches: readonly SendBatch[]
): AppThunk<Promise<Send>> {
  return async (dispatch, _getState, { database }) => {
    const stored = await database.write((queries) =>
      writeSend(queries, send, storedBatches)
    );
    dispatch(sendActivated(stored));
    return stored;
  };
}

/** The active send, if it equals `send` and has no composer result yet. */
function findRepeatedSend({ sends }: RootState, send: Send) {
  const { activeSend, isComposerOpen } = sends;
  const hasNoResult = activeSend?.batches.every(
    ({ status }) =>
      status === "pending" || (isComposerOpen && status === "unconfirmed")
  );
  return activeSend && hasNoResult && isSameSend(activeSend, send)
    ? activeSend
    : undefined;
}

function assertWithinLimit(state: RootState, recipientCount: number) {
  if (selectExcessRecipientCount(state, recipientCount) > 0) {
    throw new PremiumRequiredError("recipients");
  }
}
