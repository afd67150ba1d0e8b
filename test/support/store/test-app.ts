import { startApp } from "store/app/thunks";
import { watchDevice } from "store/app/watch-device";
import { createStore, type AppStore } from "store/create-store";
import { entitlementReceived } from "store/settings/slice";
import type { AppDispatch } from "store/types";
import type { AddressBookChange } from "test/fakes/address-book";
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions
} from "test/fakes/services";

export const SYSTEMS = ["ios", "android"] as const;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export interface TestAppOptions extends Partial<FakeServicesOptions> {
  isPremium?: boolean;
}

export type TestApp = ReturnType<typeof createTestApp>;

// Every test that imports this module runs on fake timers.
beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2026, 0, 15) });
});
afterEach(() => {
  jest.clearAllTimers();
});

/** Runs the timers of the next `durationMs` and the work that they start. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** The store on fake services, not yet launched. Composers send at once. */
export function createTestApp(options: TestAppOptions = {}) {
  const services: FakeServices = createFakeServices({
    system: "android",
    ...options,
    billing: {
      ownership: options.isPremium ? "owned" : "none",
      ...options.billing
    },
    contacts: { changeEventDelaysMs: [], ...options.contacts },
    sms: { action: "send", ...options.sms }
  });
  let store: AppStore;
  let stopWatching: (() => void) | undefined;

  /** Runs start-up, and stops before the first refresh from the device. */
  async function start() {
    store = await createStore(services);
    await store.dispatch(startApp());
  }

  async function watch() {
    stopWatching = watchDevice(store, services);
    await advanceTime();
  }

  function kill() {
    stopWatching?.();
    void store.flushSettings();
    services.killApp();
  }

  return {
    services,
    dispatch: ((action) => store.dispatch(action)) as AppDispatch,
    getState: () => store.getState(),
    start,
    watch,
    kill,
    async restart() {
      kill();
      await start();
      await watch();
    },
    async returnToForeground() {
      services.host.triggerForeground();
      await advanceTime();
    },
    /** Applies `changes` while the app is in the background, then returns. */
    async changeContacts(...changes: AddressBookChange[]) {
      changes.forEach(services.contacts.changeAddressBook);
      await this.returnToForeground();
    }
  };
}

/** Starts the app, and waits for its first refresh from the device. */
export async function launchApp(options: TestAppOptions = {}) {
  const app = createTestApp(options);
  await app.start();
  if (options.isPremium) {
    app.dispatch(entitlementReceived({ active: true, checkedAt: Date.now() }));
  }
  await app.watch();
  return app;
}
