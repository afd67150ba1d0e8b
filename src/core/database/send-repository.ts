import { desc, eq, getTableColumns, gt, sql } from "drizzle-orm";
import { getChangedItems } from "core/collections";
import { upsertRows } from "./bulk";
import type { Queries } from "./database";
import { groups, sendBatches, sendRecords } from "./schema";
import type { Send, SendBatch, SendRecord } from "./schema";

const { recipients: _recipients, ...recordColumns } =
  getTableColumns(sendRecords);

/** Reads, newest first, up to `limit` records that sort after `cursor`. */
export function readHistoryPage(
  queries: Queries,
  cursor: SendRecord | undefined,
  limit: number
): Promise<SendRecord[]> {
  const { createdAt, id } = sendRecords;
  return queries
    .select(recordColumns)
    .from(sendRecords)
    .where(
      cursor && sql`(${createdAt}, ${id}) < (${cursor.createdAt}, ${cursor.id})`
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(limit);
}

export function readUnfinishedRecords(queries: Queries): Promise<SendRecord[]> {
  return queries
    .select(recordColumns)
    .from(sendRecords)
    .where(gt(sendRecords.pendingCount, 0));
}

export async function readSend(
  queries: Queries,
  sendId: string
): Promise<Send> {
  const [record] = await queries
    .select(recordColumns)
    .from(sendRecords)
    .where(eq(sendRecords.id, sendId));
  if (!record) throw new Error(`No send record has the id ${sendId}`);
  const batches = await queries
    .select()
    .from(sendBatches)
    .where(eq(sendBatches.sendId, sendId))
    .orderBy(sendBatches.batchIndex);
  return { record, batches };
}

/**
 * Writes the record and the batches that are not in `storedBatches`. Returns
 * the send as stored: `groupId` is null if that group no longer exists.
 */
export async function writeSend(
  queries: Queries,
  { record, batches }: Send,
  storedBatches: readonly SendBatch[] = []
): Promise<Send> {
  const [group] = await queries
    .select({ id: groups.id })
    .from(groups)
    .where(eq(groups.id, record.groupId ?? ""));
  const storedRecord = { ...record, groupId: group?.id ?? null };
  const recipients = batches.flatMap((batch) =>
    batch.recipients.map((recipient) => recipient.phoneNumber)
  );
  await upsertRows(
    queries,
    sendRecords,
    [sendRecords.id],
    [{ ...storedRecord, recipients }]
  );
  await upsertRows(
    queries,
    sendBatches,
    [sendBatches.sendId, sendBatches.batchIndex],
    getChangedItems(storedBatches, batches)
  );
  return { record: storedRecord, batches };
}

export async function deleteSendRow(queries: Queries, sendId: string) {
  await queries.delete(sendRecords).where(eq(sendRecords.id, sendId));
}
