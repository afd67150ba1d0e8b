// Timestamps are epoch milliseconds. After a change to this file, run
// `npm run database:generate`.
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text
} from "drizzle-orm/sqlite-core";
import type { ReportCategory } from "core/services/reports-client";

export type SendMode = "together" | "individual";

export type SendStatus = "sent" | "cancelled" | "failed" | "unknown";

/**
 * - `unconfirmed`: the composer was opened and no result is recorded.
 * - `unavailable`: every recipient became unavailable before the batch's turn.
 */
export type BatchStatus =
  SendStatus | "pending" | "unconfirmed" | "skipped" | "unavailable";

/** One phone number, and the contact that it was taken from. */
export interface Recipient {
  /** Null for a typed number. */
  contactId: string | null;
  phoneNumberId: string;
  /** E.164 where the number is valid, otherwise the digits as dialed. */
  phoneNumber: string;
  rawPhoneNumber: string;
  label: string;
  displayName: string;
  firstName: string;
  isUnavailable: boolean;
}

export const groups = sqliteTable("groups", {
  id: text().primaryKey(),
  name: text().notNull(),
  /** `name`, case-folded. */
  nameKey: text().notNull().unique(),
  source: text({ enum: ["device", "user"] }).notNull(),
  deviceGroupId: text(),
  /** The device group's case-folded title. A rename does not change it. */
  deviceGroupKey: text(),
  isNew: integer({ mode: "boolean" }).notNull(),
  sendMode: text().$type<SendMode>(),
  // Derived from the members, so that start-up reads no member row.
  contactCount: integer().notNull(),
  previewNames: text({ mode: "json" }).$type<string[]>().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull()
});

export const groupMembers = sqliteTable(
  "group_members",
  {
    id: text().primaryKey(),
    groupId: text()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    contactId: text().notNull(),
    phoneNumberId: text().notNull(),
    phoneNumber: text().notNull(),
    rawPhoneNumber: text().notNull(),
    label: text().notNull(),
    displayName: text().notNull(),
    firstName: text().notNull(),
    isUnavailable: integer({ mode: "boolean" }).notNull()
  },
  (table) => [index("group_members_group_id").on(table.groupId)]
);

export const templates = sqliteTable("templates", {
  id: text().primaryKey(),
  title: text().notNull(),
  body: text().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull()
});

export const sendRecords = sqliteTable(
  "send_records",
  {
    id: text().primaryKey(),
    groupId: text().references(() => groups.id, { onDelete: "set null" }),
    groupName: text().notNull(),
    body: text().notNull(),
    mode: text().$type<SendMode>().notNull(),
    createdAt: integer().notNull(),
    // Derived from the batches, so that History reads no batch row.
    status: text().$type<SendStatus>().notNull(),
    batchCount: integer().notNull(),
    recipientCount: integer().notNull(),
    reachedCount: integer().notNull(),
    pendingCount: integer().notNull(),
    unconfirmedCount: integer().notNull(),
    recipients: text({ mode: "json" }).$type<string[]>().notNull()
  },
  (table) => [
    index("send_records_created_at").on(table.createdAt, table.id),
    index("send_records_group_id").on(table.groupId),
    index("send_records_pending_count").on(table.pendingCount)
  ]
);

export const sendBatches = sqliteTable(
  "send_batches",
  {
    sendId: text()
      .notNull()
      .references(() => sendRecords.id, { onDelete: "cascade" }),
    batchIndex: integer().notNull(),
    status: text().$type<BatchStatus>().notNull(),
    recipients: text({ mode: "json" }).$type<Recipient[]>().notNull()
  },
  (table) => [primaryKey({ columns: [table.sendId, table.batchIndex] })]
);

export const supportReports = sqliteTable("support_reports", {
  id: text().primaryKey(),
  category: text().$type<ReportCategory>().notNull(),
  description: text().notNull(),
  replyEmail: text(),
  appVersion: text().notNull(),
  platform: text().notNull(),
  locale: text().notNull(),
  state: text({ enum: ["queued", "sending", "sent", "failed"] }).notNull(),
  attempts: integer().notNull(),
  nextAttemptAt: integer().notNull(),
  createdAt: integer().notNull()
});

/** Holds at most one row. */
export const settings = sqliteTable("settings", {
  id: integer().primaryKey(),
  importDone: integer({ mode: "boolean" }).notNull()
});

export type Group = typeof groups.$inferSelect;
export type GroupMember = typeof groupMembers.$inferSelect;
export type Template = typeof templates.$inferSelect;
export type SendBatch = typeof sendBatches.$inferSelect;
export type SupportReport = typeof supportReports.$inferSelect;
/** A row of `send_records` without its possibly large `recipients` column. */
export type SendRecord = Omit<typeof sendRecords.$inferSelect, "recipients">;

export interface Send {
  record: SendRecord;
  /** Ordered by `batchIndex`, which starts at 0 and has no gap. */
  batches: SendBatch[];
}
