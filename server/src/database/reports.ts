import type pg from "pg";
import type { Report } from "../report";

export interface StoredReport extends Report {
  receivedAt: Date;
}

/** Waits for the row lock. Returns undefined if the report was forwarded. */
export async function lockPendingReport(
  client: pg.PoolClient,
  reportId: string
): Promise<StoredReport | undefined> {
  const { rows } = await client.query<StoredReport>(
    `select id, category, description, reply_email as "replyEmail",
       app_version as "appVersion", platform, locale,
       received_at as "receivedAt"
     from reports
     where id = $1 and forwarded_at is null
     for update`,
    [reportId]
  );
  return rows[0];
}

export async function markReportForwarded(
  client: pg.PoolClient,
  reportId: string
): Promise<void> {
  await client.query(
    "update reports set forwarded_at = clock_timestamp() where id = $1",
    [reportId]
  );
}

/** Keeps each row, so that a repeated id is still recognized. */
export async function eraseExpiredReports(
  pool: pg.Pool,
  retentionDays: number
): Promise<void> {
  await pool.query(
    `update reports set description = null, reply_email = null
     where description is not null
       and forwarded_at < now() - make_interval(days => $1)`,
    [retentionDays]
  );
}
