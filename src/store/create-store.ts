import { configureStore } from "@reduxjs/toolkit";
import { Mutex } from "async-mutex";
import { persistStore } from "redux-persist";
import { createDatabase } from "core/database/database";
import type { Services } from "core/services/services";
import { createRootReducer } from "./root-reducer";
import type { ThunkContext } from "./types";

/** Resolves after the persisted settings are restored. */
export function createStore(services: Services) {
  const context: ThunkContext = {
    ...services,
    database: createDatabase(() => services.openDatabase()),
    locks: {
      contacts: new Mutex(),
      direction: new Mutex(),
      groups: new Mutex(),
      sends: new Mutex(),
      reportQueue: new Mutex()
    }
  };
  const store = configureStore({
    reducer: createRootReducer(services.storage),
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks traverse the whole address book on every action.
        immutableCheck: false,
        serializableCheck: false
      })
  });

  return new Promise<typeof store & { flushSettings(): Promise<void> }>(
    (resolve) => {
      const persistor = persistStore(store, null, () =>
        resolve({ ...store, flushSettings: () => persistor.flush() })
      );
    }
  );
}

export type AppStore = Awaited<ReturnType<typeof createStore>>;
