import { getDirection } from "core/i18n/languages";
import type { ContactSortOrder } from "core/services/contacts-source";
import { refreshContacts } from "store/contacts/thunks";
import type { AppThunk } from "store/types";
import { selectLanguage } from "./selectors";
import { contactSortOrderChosen } from "./slice";

const RELOAD_MARKER_KEY = "direction-reload";

export function changeContactSortOrder(sortOrder: ContactSortOrder): AppThunk {
  return (dispatch) => {
    dispatch(contactSortOrderChosen(sortOrder));
    return dispatch(refreshContacts());
  };
}

/**
 * Reloads the app if the layout direction differs from the language's. The
 * target direction is stored before the reload, so a reload that has no effect
 * is never repeated. Persisted settings must be flushed first.
 */
export function applyLayoutDirection(): AppThunk {
  return (_dispatch, getState, { locale, locks, storage }) =>
    locks.direction.runExclusive(async () => {
      const direction = getDirection(selectLanguage(getState()));
      const isRightToLeft = direction === "rtl";
      if (locale.isRightToLeft() === isRightToLeft) {
        await storage.removeItem(RELOAD_MARKER_KEY);
      } else if ((await storage.getItem(RELOAD_MARKER_KEY)) !== direction) {
        await storage.setItem(RELOAD_MARKER_KEY, direction);
        await locale.reloadWithDirection(isRightToLeft);
      }
    });
}
