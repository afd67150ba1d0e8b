import DataLoader from "dataloader";
import type pg from "pg";
import type { Report } from "../report";

export const FORWARD_REPORT_TASK = "forward_report";

/** About 10 days with graphile-worker's backoff, which levels off at 6 hours. */
const MAX_FORWARD_ATTEMPTS = 50;

const BATCH_DELAY_MS = 1;
const MAX_BATCH_SIZE = 100;

// One statement, so the reports and their jobs commit together. A known id
// inserts neither. Sorting prevents a deadlock between overlapping batches.
const INSERT_REPORTS_SQL = `
  with inserted as (
    insert into reports
      (id, category, description, reply_email, app_version, platform, locale)
    select * from unnest(
      $1::uuid[], $2::text[], $3::text[], $4::text[], $5::text[], $6::text[], $7::text[]
    )
    order by 1
    on conflict (id) do nothing
    returning id
  )
  select count(*) from graphile_worker.add_jobs(array(
    select json_populate_record(null::graphile_worker.job_spec, json_build_object(
      'identifier', $8::text,
      'payload', json_build_object('reportId', id),
      'max_attempts', $9::int
    ))
    from inserted
  ))`;

/**
 * Returns a function that resolves after a report and its mail job commit.
 * Concurrent reports share a transaction: adding a job sends a NOTIFY, and
 * PostgreSQL serializes the commits of transactions that do.
 */
export function createReportWriter(pool: pg.Pool) {
  const loader = new DataLoader<Report, void>(
    async (reports) => {
      await insertReports(pool, reports);
      return reports.map(() => undefined);
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: (dispatch) => setTimeout(dispatch, BATCH_DELAY_MS)
    }
  );
  return (report: Report) => loader.load(report);
}

async function insertReports(pool: pg.Pool, reports: readonly Report[]) {
  await pool.query({
    name: "insert_reports",
    text: INSERT_REPORTS_SQL,
    values: [
      reports.map((report) => report.id),
      reports.map((report) => report.category),
      // PostgreSQL's text type cannot store U+0000.
      reports.map((report) => report.description.replaceAll("\0", "\uFFFD")),
      reports.map((report) => report.replyEmail),
      reports.map((report) => report.appVersion),
      reports.map((report) => report.platform),
      reports.map((report) => report.locale),
      FORWARD_REPORT_TASK,
      MAX_FORWARD_ATTEMPTS
    ]
  });
}
