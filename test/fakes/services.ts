import type { Services } from "core/services/services";
import { createFakeAppHost } from "./app-host";
import { createFakeBilling, type BillingState } from "./billing";
import { createFakeConnectivity, type ConnectivityState } from "./connectivity";
import {
  createFakeContactsSource,
  type ContactsState
} from "./contacts-source";
import { createFakeDatabase } from "./database";
import { createFakeDeviceInfo, type System } from "./device-info";
import { createFakeLocaleSource, type LocaleState } from "./locale";
import { createFakeReportsClient, type ReportsState } from "./reports-client";
import { createFakeSmsComposer, type SmsState } from "./sms-composer";
import { createFakeStorage } from "./storage";

/** Each fake's initial state. */
export interface FakeServicesOptions {
  system: System;
  billing?: Partial<BillingState>;
  connectivity?: Partial<ConnectivityState>;
  contacts?: Partial<ContactsState>;
  locale?: Partial<LocaleState>;
  reports?: Partial<ReportsState>;
  sms?: Partial<SmsState>;
  storage?: Record<string, string>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** By default: online, free, English, contacts granted, an empty device. */
export function createFakeServices({
  system,
  ...options
}: FakeServicesOptions) {
  const host = createFakeAppHost();
  const database = createFakeDatabase();
  const locale = createFakeLocaleSource(options.locale);
  const sms = createFakeSmsComposer(
    system,
    options.sms,
    host.triggerForeground
  );
  let idCount = 0;

  const services = {
    billing: createFakeBilling(options.billing),
    connectivity: createFakeConnectivity(options.connectivity),
    contacts: createFakeContactsSource(system, options.contacts),
    device: createFakeDeviceInfo(system),
    host,
    locale,
    reports: createFakeReportsClient(options.reports),
    sms,
    storage: createFakeStorage(options.storage),
    createId() {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
    },
    openDatabase: database.open
  } satisfies Services;

  return {
    ...services,
    database,
    /**
     * Ends the app's process. Stored data and the fakes' state remain, so an
     * app started on the same services afterwards is a restart. Unmount the
     * running app first.
     */
    killApp() {
      database.disconnect();
      sms.abandon();
      locale.applyStoredDirection();
    }
  };
}
