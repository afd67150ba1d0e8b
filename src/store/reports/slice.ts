import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";
import type { SupportReport } from "core/database/schema";

interface ReportsState {
  reportsById: Record<string, SupportReport>;
  isLoaded: boolean;
  /** Whether the last queue run ended on a database error. */
  hasQueueFailed: boolean;
}

const initialState: ReportsState = {
  reportsById: {},
  isLoaded: false,
  hasQueueFailed: false
};

const slice = createSlice({
  name: "reports",
  initialState,
  reducers: {
    reportsLoaded(state, action: PayloadAction<SupportReport[]>) {
      for (const report of action.payload) {
        const isInterrupted = report.state === "sending";
        state.reportsById[report.id] = isInterrupted
          ? { ...report, state: "queued" }
          : report;
      }
      state.isLoaded = true;
    },
    reportSaved(state, action: PayloadAction<SupportReport>) {
      state.reportsById[action.payload.id] = action.payload;
    },
    queueRunFinished(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasQueueFailed = action.payload.hasFailed;
    }
  }
});

export const reportsReducer = slice.reducer;
export const { queueRunFinished, reportSaved, reportsLoaded } = slice.actions;
