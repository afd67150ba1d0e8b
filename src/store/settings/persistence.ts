import { persistReducer } from "redux-persist";
import type { KeyValueStorage } from "core/services/device";
import { settingsReducer, settingsSchema } from "./slice";

export function createPersistedSettingsReducer(storage: KeyValueStorage) {
  return persistReducer(
    {
      key: "settings",
      storage,
      // The default timeout would replace slowly read settings with defaults.
      timeout: 0,
      migrate: async (stored) =>
        stored && { ...stored, ...settingsSchema.parse(stored) }
    },
    settingsReducer
  );
}
