import { chunkItems } from "core/collections";
import type {
  BatchStatus,
  Recipient,
  Send,
  SendBatch,
  SendRecord,
  SendStatus
} from "core/database/schema";
import type { Directory } from "store/contacts/directory";
import { followContact } from "store/contacts/follow-contact";
import { getSendableRecipients, isAvailable } from "store/contacts/recipients";
import type { SendDraft } from "./draft";
import { personalizeBody } from "./personalize";

/** Statuses that prove that no text left the phone. */
export const UNSENT_STATUSES: readonly BatchStatus[] = [
  "skipped",
  "cancelled",
  "failed"
];

/** Puts each distinct, available number into exactly one batch. */
export function createBatches(
  sendId: string,
  draft: Pick<SendDraft, "batchSize" | "mode" | "recipients">
): SendBatch[] {
  const size = draft.mode === "individual" ? 1 : (draft.batchSize ?? Infinity);
  return chunkItems(getSendableRecipients(draft.recipients), size).map(
    (recipients, batchIndex) => ({
      sendId,
      batchIndex,
      status: "pending",
      recipients
    })
  );
}

export function findNextBatch(batches: readonly SendBatch[]) {
  return batches.find((batch) => batch.status === "pending");
}

/** The exact text that the composer of `batch` receives. */
export function getBatchBody(record: SendRecord, batch: SendBatch) {
  return personalizeBody(record.body, batch.recipients[0]?.firstName ?? "");
}

export function getBatchNumbers(batch: SendBatch) {
  return batch.recipients
    .filter(isAvailable)
    .map((recipient) => recipient.phoneNumber);
}

/** Whether both sends give the same composers for the same group. */
export function isSameSend(first: Send, second: Send) {
  const serializeSend = ({ record, batches }: Send) =>
    JSON.stringify([
      record.groupId,
      record.mode,
      record.body,
      batches.map(getBatchNumbers)
    ]);
  return serializeSend(first) === serializeSend(second);
}

export function setBatchStatus(
  batches: readonly SendBatch[],
  isTarget: (batch: SendBatch) => boolean,
  status: BatchStatus
): SendBatch[] {
  return batches.map((batch) =>
    isTarget(batch) ? { ...batch, status } : batch
  );
}

export function countRecipients(
  batches: readonly SendBatch[],
  statuses?: readonly BatchStatus[]
) {
  return batches
    .filter((batch) => statuses?.includes(batch.status) ?? true)
    .reduce(
      (total, batch) => total + batch.recipients.filter(isAvailable).length,
      0
    );
}

export function summarizeBatches(batches: readonly SendBatch[]) {
  return {
    status: getSendStatus(batches),
    batchCount: batches.length,
    recipientCount: countRecipients(batches),
    reachedCount: countRecipients(batches, ["sent", "unknown"]),
    pendingCount: countRecipients(batches, ["pending"]),
    unconfirmedCount: countRecipients(batches, ["unconfirmed"])
  };
}

function getSendStatus(batches: readonly SendBatch[]): SendStatus {
  const statuses = new Set(batches.map((batch) => batch.status));
  const isUncertain =
    statuses.has("unknown") ||
    statuses.has("unconfirmed") ||
    statuses.has("pending");
  if (isUncertain) return "unknown";
  if (statuses.has("sent")) return "sent";
  return statuses.has("failed") ? "failed" : "cancelled";
}

/**
 * Updates the recipients of pending batches from the address book, since a
 * send can be resumed days later. A recipient whose number changed to one that
 * is already in the send becomes unavailable, so that no number is texted twice.
 */
export function followPendingBatches(
  batches: readonly SendBatch[],
  directory: Directory
): SendBatch[] {
  const followedRecipients = new Map<Recipient, Recipient>();
  const usedNumbers = new Set<string>();
  for (const { status, recipients } of batches) {
    for (const recipient of recipients.filter(isAvailable)) {
      const current =
        status === "pending" ? followContact(recipient, directory) : recipient;
      followedRecipients.set(recipient, current);
      if (isAvailable(current) && !hasNewNumber(recipient, current)) {
        usedNumbers.add(current.phoneNumber);
      }
    }
  }

  function followRecipient(recipient: Recipient): Recipient {
    const current = followedRecipients.get(recipient) ?? recipient;
    if (!hasNewNumber(recipient, current)) return current;
    if (usedNumbers.has(current.phoneNumber)) {
      return { ...recipient, isUnavailable: true };
    }
    usedNumbers.add(current.phoneNumber);
    return current;
  }

  return batches.map((batch) => {
    if (batch.status !== "pending") return batch;
    const recipients = batch.recipients.map(followRecipient);
    const isUnchanged = recipients.every(
      (recipient, index) => recipient === batch.recipients[index]
    );
    if (isUnchanged) return batch;
    const status = recipients.some(isAvailable) ? "pending" : "unavailable";
    return { ...batch, recipients, status };
  });
}

function hasNewNumber(previous: Recipient, current: Recipient) {
  return current.phoneNumber !== previous.phoneNumber;
}
