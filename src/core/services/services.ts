import type { Billing } from "./billing";
import type { ContactsSource } from "./contacts-source";
import type { DatabaseConnection } from "./database-connection";
import type {
  AppHost,
  Connectivity,
  DeviceInfo,
  KeyValueStorage,
  LocaleSource
} from "./device";
import type { ReportsClient } from "./reports-client";
import type { SmsComposer } from "./sms-composer";

/** Everything that touches the device. An entry point passes it to `App`. */
export interface Services {
  billing: Billing;
  connectivity: Connectivity;
  contacts: ContactsSource;
  device: DeviceInfo;
  host: AppHost;
  locale: LocaleSource;
  reports: ReportsClient;
  sms: SmsComposer;
  storage: KeyValueStorage;
  /** Returns a random UUID. */
  createId(): string;
  openDatabase(): Promise<DatabaseConnection>;
}
