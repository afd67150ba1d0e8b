import { getChangedItems } from "core/collections";
import type {
  BatchStatus,
  Send,
  SendBatch,
  SendStatus
} from "core/database/schema";
import { writeSend } from "core/database/send-repository";
import { getSendableRecipients, isAvailable } from "store/contacts/recipients";
import { selectDirectory } from "store/contacts/selectors";
import { PremiumRequiredError } from "store/premium/limits";
import { selectExcessRecipientCount } from "store/premium/selectors";
import type { RootState } from "store/root-reducer";
import type { AppThunk } from "store/types";
import {
  createBatches,
  findNextBatch,
  followPendingBatches,
  getBatchBody,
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

/** Stores the send with every batch pending. Opens no composer. */
export function createSend(draft: SendDraft): AppThunk<Promise<Send>> {
  return (dispatch, getState, { createId, locks }) =>
    locks.sends.runExclusive(() => {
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
      return dispatch(commitSend({ record, batches }, []));
    });
}

/** Makes the send active, with its pending recipients up to date. */
export function refreshSend(sendId: string) {
  return updateBatches(sendId, ({ batches }) => batches);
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
      const { record, batches } = await dispatch(refreshSend(sendId));
      assertWithinLimit(getState(), record.recipientCount);
      const batch = findNextBatch(batches);
      if (!batch) return undefined;

      const { batchIndex, recipients } = batch;
      await dispatch(changeBatchStatus(sendId, batchIndex, "unconfirmed"));
      const phoneNumbers = recipients
        .filter(isAvailable)
        .map((recipient) => recipient.phoneNumber);
      const status = await sms
        .open(phoneNumbers, getBatchBody(record, batch))
        .catch(() => "failed" as const);
      return { batchIndex, status };
    } finally {
      dispatch(composerToggled(false));
    }
  };
}

export function recordBatchResult(sendId: string, result: BatchResult) {
  return changeBatchStatus(sendId, result.batchIndex, result.status);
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

function changeBatchStatus(
  sendId: string,
  batchIndex: number,
  status: BatchStatus
) {
  return changeStatuses(
    sendId,
    (batch) => batch.batchIndex === batchIndex,
    status
  );
}

function changeStatuses(
  sendId: string,
  isTarget: (batch: SendBatch) => boolean,
  status: BatchStatus
) {
  return updateBatches(sendId, ({ batches }) =>
    setBatchStatus(batches, isTarget, status)
  );
}

function updateBatches(
  sendId: string,
  getBatches: (send: Send) => SendBatch[]
): AppThunk<Promise<Send>> {
  return (dispatch, getState, { locks }) =>
    locks.sends.runExclusive(async () => {
      const activeSend = selectActiveSend(getState(), sendId);
      const stored = activeSend ?? (await dispatch(fetchSend(sendId)));
      const batches = followPendingBatches(
        getBatches(stored),
        selectDirectory(getState())
      );
      if (getChangedItems(stored.batches, batches).length === 0) {
        if (!activeSend) dispatch(sendActivated(stored));
        return stored;
      }
      const record = { ...stored.record, ...summarizeBatches(batches) };
      return dispatch(commitSend({ record, batches }, stored.batches));
    });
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

function assertWithinLimit(state: RootState, recipientCount: number) {
  if (selectExcessRecipientCount(state, recipientCount) > 0) {
    throw new PremiumRequiredError("recipients");
  }
}
