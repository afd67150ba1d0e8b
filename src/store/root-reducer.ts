import { combineReducers } from "@reduxjs/toolkit";
import type { KeyValueStorage } from "core/services/device";
import { appReducer } from "./app/slice";
import { contactsReducer } from "./contacts/slice";
import { groupsReducer } from "./groups/slice";
import { premiumReducer } from "./premium/slice";
import { reportsReducer } from "./reports/slice";
import { sendsReducer } from "./sends/slice";
import { createPersistedSettingsReducer } from "./settings/persistence";
import { templatesReducer } from "./templates/slice";

export function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    app: appReducer,
    contacts: contactsReducer,
    groups: groupsReducer,
    premium: premiumReducer,
    reports: reportsReducer,
    sends: sendsReducer,
    settings: createPersistedSettingsReducer(storage),
    templates: templatesReducer
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
