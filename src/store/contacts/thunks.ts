import { syncGroups } from "store/groups/sync-thunks";
import type { AppThunk } from "store/types";
import { areContactListsEqual, cleanContacts } from "./contact-list";
import { accessChanged, contactsRead, contactsReadFailed } from "./slice";

/** Reads the address book and updates the groups from it. Never rejects. */
export function refreshContacts(): AppThunk {
  return (dispatch, getState, { locks }) =>
    locks.contacts.runExclusive(async () => {
      const hasChanged = await dispatch(readContacts());
      if (hasChanged || getState().groups.hasSyncFailed) {
        await dispatch(syncGroups());
      }
    });
}

export function requestContactsAccess(): AppThunk {
  return async (dispatch, _getState, { contacts }) => {
    dispatch(accessChanged(await contacts.requestAccess()));
    await dispatch(refreshContacts());
  };
}

export function extendContactsAccess(): AppThunk {
  return async (dispatch, _getState, { contacts }) => {
    await contacts.presentAccessPicker();
    await dispatch(refreshContacts());
  };
}

/** Resolves to whether the store changed. */
function readContacts(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { contacts: source, locale }) => {
    const region = await locale.getRegion().catch(() => null);
    try {
      const access = await source.getAccess();
      const listed = await source.list(getState().settings.contactSortOrder);
      const stored = getState().contacts;
      const contacts = cleanContacts(listed, stored.contacts);
      const isUnchanged =
        stored.status === "loaded" &&
        stored.access === access &&
        stored.region === region &&
        areContactListsEqual(stored.contacts, contacts);
      if (isUnchanged) return false;
      dispatch(contactsRead({ access, contacts, region }));
    } catch {
      dispatch(contactsReadFailed(region));
    }
    return true;
  };
}
