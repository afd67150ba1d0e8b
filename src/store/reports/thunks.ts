import { readReports, writeReport } from "core/database/report-repository";
import type { SupportReport } from "core/database/schema";
import type { ReportPayload } from "core/services/reports-client";
import { reportSchema } from "shared/api/reports/report-schema";
import { selectLanguage } from "store/settings/selectors";
import type { AppThunk } from "store/types";
import { applyDelivery, describePlatform, isDue, toPayload } from "./rules";
import { selectReports } from "./selectors";
import { queueRunFinished, reportSaved, reportsLoaded } from "./slice";

export type ReportValues = Pick<
  ReportPayload,
  "category" | "description" | "replyEmail"
>;

/** Resolves once the report is stored. Delivery continues in the background. */
export function submitReport(values: ReportValues): AppThunk {
  return async (dispatch, getState, { createId, device }) => {
    const payload = reportSchema.parse({
      ...values,
      id: createId(),
      appVersion: device.appVersion,
      platform: describePlatform(device),
      locale: selectLanguage(getState())
    });
    const replyEmail = payload.replyEmail ?? null;
    await dispatch(
      enqueueReport({ ...payload, replyEmail, createdAt: Date.now() })
    );
  };
}

/** Queues a new or failed report with a full set of attempts. */
export function enqueueReport(
  report: ReportPayload & { createdAt: number }
): AppThunk {
  return async (dispatch) => {
    await dispatch(
      commitReport({
        ...report,
        state: "queued",
        attempts: 0,
        nextAttemptAt: Date.now()
      })
    );
    void dispatch(processReportQueue());
  };
}

/**
 * Attempts each due report once, oldest first. A timer passes its `dueAt`,
 * since it can fire early by the wall clock. Never rejects: a database error
 * sets `hasQueueFailed`.
 */
export function processReportQueue(dueAt = 0): AppThunk {
  return (dispatch, getState, { database, locks }) =>
    locks.reportQueue.runExclusive(async () => {
      try {
        if (!getState().reports.isLoaded) {
          dispatch(reportsLoaded(await database.read(readReports)));
        }
        const now = Date.now();
        const dueReports = selectReports(getState())
          .filter((report) => isDue(report, Math.max(now, dueAt)))
          .reverse();
        for (const report of dueReports) {
          if (getState().app.isOnline) await dispatch(deliverReport(report));
        }
        dispatch(queueRunFinished({ hasFailed: false }));
      } catch {
        dispatch(queueRunFinished({ hasFailed: true }));
      }
    });
}

function deliverReport(report: SupportReport): AppThunk {
  return async (dispatch, _getState, { reports }) => {
    await dispatch(commitReport({ ...report, state: "sending" }));
    const delivery = await reports.submit(toPayload(report));
    await dispatch(commitReport(applyDelivery(report, delivery, Date.now())));
  };
}

function commitReport(report: SupportReport): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.write((queries) => writeReport(queries, report));
    dispatch(reportSaved(report));
  };
}
