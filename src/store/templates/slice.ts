import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";
import type { Template } from "core/database/schema";
import type { LoadStatus } from "store/load-status";

interface TemplatesState {
  templatesById: Record<string, Template>;
  status: LoadStatus;
}

const initialState: TemplatesState = { templatesById: {}, status: "loading" };

const slice = createSlice({
  name: "templates",
  initialState,
  reducers: {
    templatesLoaded(_state, action: PayloadAction<Template[]>) {
      const entries = action.payload.map((template) => [template.id, template]);
      return { templatesById: Object.fromEntries(entries), status: "loaded" };
    },
    templatesLoadFailed(state) {
      state.status = "failed";
    },
    templateSaved(state, action: PayloadAction<Template>) {
      state.templatesById[action.payload.id] = action.payload;
    },
    templateDeleted(state, action: PayloadAction<string>) {
      delete state.templatesById[action.payload];
    }
  }
});

export const templatesReducer = slice.reducer;
export const {
  templateDeleted,
  templateSaved,
  templatesLoaded,
  templatesLoadFailed
} = slice.actions;
