import { DatabaseTooNewError } from "core/database/migrate";
import { accessChanged } from "store/contacts/slice";
import { refreshContacts } from "store/contacts/thunks";
import { loadMembers } from "store/groups/sync-thunks";
import { loadGroups } from "store/groups/thunks";
import { refreshEntitlement } from "store/premium/thunks";
import { processReportQueue } from "store/reports/thunks";
import { loadUnfinishedSends } from "store/sends/history-thunks";
import type { AppThunk } from "store/types";
import {
  appActivated,
  smsAvailabilityChanged,
  startupStatusChanged
} from "./slice";

/** Loads what the first screen shows. It reads no contact and no member. */
export function startApp(): AppThunk {
  return async (dispatch, _getState, { contacts }) => {
    dispatch(recordActivation());
    try {
      const [access] = await Promise.all([
        // `refreshContacts` repeats this call and reports its failure.
        contacts.getAccess().catch(() => "denied" as const),
        dispatch(loadGroups()),
        dispatch(loadUnfinishedSends())
      ]);
      dispatch(accessChanged(access));
      dispatch(startupStatusChanged("ready"));
    } catch (error) {
      const isTooNew = error instanceof DatabaseTooNewError;
      dispatch(
        startupStatusChanged(isTooNew ? "databaseTooNew" : "databaseFailed")
      );
    }
  };
}

/** Runs after start-up and on each return to the foreground. Never rejects. */
export function refreshFromDevice(): AppThunk {
  return async (dispatch) => {
    dispatch(recordActivation());
    await Promise.all([
      dispatch(loadMembers()),
      dispatch(refreshContacts()),
      dispatch(refreshSmsAvailability()),
      dispatch(refreshEntitlement()),
      dispatch(processReportQueue())
    ]);
  };
}

function recordActivation(): AppThunk<void> {
  return (dispatch, _getState, { locale }) => {
    const languageTags = locale.getLanguageTags();
    dispatch(appActivated({ activatedAt: Date.now(), languageTags }));
  };
}

function refreshSmsAvailability(): AppThunk {
  return async (dispatch, _getState, { sms }) => {
    dispatch(
      smsAvailabilityChanged(await sms.isAvailable().catch(() => false))
    );
  };
}
