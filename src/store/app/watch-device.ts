import type { Services } from "core/services/services";
import { selectHasContactsAccess } from "store/contacts/selectors";
import { refreshContacts } from "store/contacts/thunks";
import type { AppStore } from "store/create-store";
import { refreshEntitlement } from "store/premium/thunks";
import { selectNextAttemptAt } from "store/reports/selectors";
import { processReportQueue } from "store/reports/thunks";
import type { RootState } from "store/root-reducer";
import { entitlementReceived } from "store/settings/slice";
import { connectivityChanged } from "./slice";
import { refreshFromDevice } from "./thunks";

const CONTACTS_DEBOUNCE_MS = 400;

type Cleanup = () => void;

/**
 * Keeps `store` in step with the device. Call it once `startupStatus` is
 * `ready`. Returns the stop function.
 */
export function watchDevice(store: AppStore, services: Services): Cleanup {
  const { dispatch } = store;
  const cleanups = [
    services.host.subscribeToForeground(() => dispatch(refreshFromDevice())),
    services.billing.subscribe((entitlement) =>
      dispatch(entitlementReceived(entitlement))
    ),
    services.connectivity.subscribe((isOnline) => {
      dispatch(connectivityChanged(isOnline));
      void dispatch(refreshEntitlement());
      void dispatch(processReportQueue());
    }),
    watchSelector(store, selectHasContactsAccess, (hasAccess) =>
      hasAccess ? watchContacts(store, services) : undefined
    ),
    watchSelector(store, selectNextAttemptAt, (nextAttemptAt) =>
      nextAttemptAt === null
        ? undefined
        : scheduleReportQueue(store, nextAttemptAt)
    )
  ];
  void dispatch(refreshFromDevice());
  return () => cleanups.forEach((cleanup) => cleanup());
}

function watchContacts(store: AppStore, { contacts }: Services): Cleanup {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = contacts.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(
      () => store.dispatch(refreshContacts()),
      CONTACTS_DEBOUNCE_MS
    );
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

function scheduleReportQueue(store: AppStore, dueAt: number): Cleanup {
  const timer = setTimeout(
    () => store.dispatch(processReportQueue(dueAt)),
    Math.max(0, dueAt - Date.now())
  );
  return () => clearTimeout(timer);
}

/** Runs `effect` now and on each change of the selected value. */
function watchSelector<Value>(
  store: AppStore,
  selector: (state: RootState) => Value,
  effect: (value: Value) => Cleanup | undefined
): Cleanup {
  let value = selector(store.getState());
  let cleanup = effect(value);
  const unsubscribe = store.subscribe(() => {
    const nextValue = selector(store.getState());
    if (nextValue === value) return;
    value = nextValue;
    cleanup?.();
    cleanup = effect(value);
  });
  return () => {
    unsubscribe();
    cleanup?.();
  };
}
