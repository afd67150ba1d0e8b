import { applyChange, type AddressBookChange } from "test/fakes/address-book";
import { createFakeBilling, type BillingState } from "test/fakes/billing";
import {
  createFakeConnectivity,
  type ConnectivityState
} from "test/fakes/connectivity";
import {
  createFakeContactsSource,
  type ContactsState
} from "test/fakes/contacts-source";
import type { System } from "test/fakes/device-info";
import { createFakeState } from "test/fakes/fake-state";
import { createFakeSmsComposer, type SmsState } from "test/fakes/sms-composer";
import type { Scenario } from "../scenarios/scenarios";
import type { DatabaseState } from "./database-faults";

/** The state that outlasts a reload. */
export interface DeviceSnapshot {
  billing?: BillingState;
  connectivity?: ConnectivityState;
  contacts?: Partial<ContactsState>;
  database?: DatabaseState;
  sms?: Partial<SmsState>;
  /** Replayed at launch, since a large address book exceeds storage limits. */
  addressBookChanges?: AddressBookChange[];
}

const INITIALLY_SHARED_COUNT = 12;

export function createFakeDevice(
  system: System,
  scenario: Scenario,
  snapshot: DeviceSnapshot,
  onResume: () => void
) {
  const addressBookChanges = [...(snapshot.addressBookChanges ?? [])];
  const addressBook = addressBookChanges.reduce(
    applyChange,
    scenario.addressBook
  );
  const fakes = {
    billing: createFakeBilling({
      ownership: scenario.isPremium ? "owned" : "none",
      ...snapshot.billing
    }),
    connectivity: createFakeConnectivity(snapshot.connectivity),
    contacts: createFakeContactsSource(system, {
      ...addressBook,
      access: scenario.access,
      promptAnswer: "manual",
      pickerAnswer: "manual",
      sharedContactIds: addressBook.contacts
        .slice(0, INITIALLY_SHARED_COUNT)
        .map(({ id }) => id),
      ...snapshot.contacts
    }),
    database: createFakeState(snapshot.database ?? { fault: "none" as const }),
    sms: createFakeSmsComposer(system, snapshot.sms, onResume)
  };

  return {
    ...fakes,
    clock: createFakeState({ isFailing: false }),
    changeAddressBook(change: AddressBookChange) {
      addressBookChanges.push(change);
      fakes.contacts.changeAddressBook(change);
    },
    getSnapshot(): DeviceSnapshot {
      const { contacts, groups, openDialog, ...contactsSwitches } =
        fakes.contacts.getState();
      return {
        billing: fakes.billing.getState(),
        connectivity: fakes.connectivity.getState(),
        contacts: contactsSwitches,
        database: fakes.database.getState(),
        sms: { ...fakes.sms.getState(), openRequest: null },
        addressBookChanges
      };
    },
    /** Calls `listener` after each change of any fake, until the next reload. */
    observeChanges(listener: () => void) {
      Object.values(fakes).forEach((fake) => fake.subscribeToState(listener));
    }
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
