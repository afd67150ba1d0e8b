import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";

export type StartupStatus =
  "starting" | "ready" | "databaseFailed" | "databaseTooNew";

interface AppState {
  startupStatus: StartupStatus;
  isOnline: boolean;
  canSendText: boolean;
  languageTags: string[];
  /** When the app last started or returned to the foreground. */
  activatedAt: number;
}

const initialState: AppState = {
  startupStatus: "starting",
  isOnline: false,
  canSendText: true,
  languageTags: [],
  activatedAt: 0
};

const slice = createSlice({
  name: "app",
  initialState,
  reducers: {
    startupStatusChanged(state, action: PayloadAction<StartupStatus>) {
      state.startupStatus = action.payload;
    },
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    smsAvailabilityChanged(state, action: PayloadAction<boolean>) {
      state.canSendText = action.payload;
    },
    appActivated(
      state,
      action: PayloadAction<Pick<AppState, "activatedAt" | "languageTags">>
    ) {
      const { activatedAt, languageTags } = action.payload;
      state.activatedAt = activatedAt;
      // An equal list keeps its identity, so that no subscriber renders again.
      if (languageTags.join() !== state.languageTags.join()) {
        state.languageTags = languageTags;
      }
    }
  }
});

export const appReducer = slice.reducer;
export const {
  appActivated,
  connectivityChanged,
  smsAvailabilityChanged,
  startupStatusChanged
} = slice.actions;
