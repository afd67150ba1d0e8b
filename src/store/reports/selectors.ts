import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "store/root-reducer";

/** Newest first. */
export const selectReports = createSelector(
  [(state: RootState) => state.reports.reportsById],
  (reportsById) =>
    Object.values(reportsById).sort(
      (first, second) => second.createdAt - first.createdAt
    )
);

/** When the next queued report is due, or null if none is queued. */
export const selectNextAttemptAt = createSelector(
  [selectReports],
  (reports) => {
    const dueTimes = reports
      .filter((report) => report.state === "queued")
      .map((report) => report.nextAttemptAt);
    return dueTimes.length > 0 ? Math.min(...dueTimes) : null;
  }
);
