import type { TaskList } from "graphile-worker";
import type pg from "pg";
import * as z from "zod";
import { FORWARD_REPORT_TASK } from "../database/report-writer";
import {
  eraseExpiredReports,
  lockPendingReport,
  markReportForwarded
} from "../database/reports";
import { runInTransaction } from "../database/transaction";
import type { Mailer } from "../mail/mailer";
import { releaseJobLocks } from "./job-locks";

const STALE_LOCK_AGE_SECONDS = 120;

/** A negative priority runs these ahead of a mail backlog. */
export const CRONTAB = [
  "* * * * * release_stale_locks ?max=1&priority=-1&jobKey=release_stale_locks",
  "0 * * * * erase_expired_reports ?max=3&priority=-1&jobKey=erase_expired_reports"
].join("\n");

const forwardPayloadSchema = z.object({ reportId: z.uuid() });

export function createTaskList(
  pool: pg.Pool,
  mailer: Mailer,
  retentionDays: number
): TaskList {
  return {
    [FORWARD_REPORT_TASK]: (payload) =>
      forwardReport(pool, mailer, forwardPayloadSchema.parse(payload).reportId),
    release_stale_locks: () => releaseJobLocks(pool, STALE_LOCK_AGE_SECONDS),
    erase_expired_reports: () => eraseExpiredReports(pool, retentionDays)
  };
}

/** Holds the row lock while sending, so two runs of one job send one mail. */
function forwardReport(pool: pg.Pool, mailer: Mailer, reportId: string) {
  return runInTransaction(pool, async (client) => {
    const report = await lockPendingReport(client, reportId);
    if (!report) return;

    await mailer.sendReport(report);
    await markReportForwarded(client, reportId);
  });
}
