import { selectHasContactsAccess } from "store/contacts/selectors";
import { refreshContacts } from "store/contacts/thunks";
import type { AppThunk } from "store/types";
import { importGroups } from "./sync-thunks";
import type { ImportSummary } from "./sync-thunks";

/** Imports on request, on both systems, from a fresh read of the contacts. */
export function reimportGroups(): AppThunk<Promise<ImportSummary>> {
  return async (dispatch, getState, { contacts }) => {
    await dispatch(refreshContacts());
    const state = getState();
    if (state.contacts.status === "failed" || state.groups.hasSyncFailed) {
      throw new Error("Cannot import groups: the contacts refresh failed");
    }
    // An import without access would use up the first-use import.
    if (!selectHasContactsAccess(state)) {
      throw new Error("Cannot import groups without contacts access");
    }
    return dispatch(importGroups(await contacts.groups()));
  };
}
