import { createSlice, freeze } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";
import type {
  ContactsAccess,
  DeviceContact
} from "core/services/contacts-source";
import type { LoadStatus } from "store/load-status";

export interface ContactsSnapshot {
  access: ContactsAccess;
  /** In the device's order. */
  contacts: DeviceContact[];
  region: string | null;
}

interface ContactsState extends ContactsSnapshot {
  status: LoadStatus;
}

const initialState: ContactsState = {
  access: "undetermined",
  contacts: [],
  region: null,
  status: "loading"
};

const slice = createSlice({
  name: "contacts",
  initialState,
  reducers: {
    accessChanged(state, action: PayloadAction<ContactsAccess>) {
      state.access = action.payload;
      state.status = "loading";
    },
    contactsRead(_state, action: PayloadAction<ContactsSnapshot>) {
      // Immer does not traverse an object that is already frozen.
      return freeze({ ...action.payload, status: "loaded" as const });
    },
    contactsReadFailed(state, action: PayloadAction<string | null>) {
      state.region = action.payload;
      state.status = "failed";
    }
  }
});

export const contactsReducer = slice.reducer;
export const { accessChanged, contactsRead, contactsReadFailed } =
  slice.actions;
