import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import type { Services } from "core/services/services";
import { getStoreBillingModule } from "modules/store-billing";
import { createReportsClient } from "shared/api/reports/reports-client";
import { createAppHost } from "./app-host";
import { createBilling } from "./billing";
import { createConnectivity } from "./connectivity";
import { createContactsSource } from "./contacts";
import { openSqliteDatabase } from "./database";
import { readDeviceInfo } from "./device-info";
import { createLocaleSource } from "./locale";
import { createSmsComposer } from "./sms";

const DATABASE_FILE_NAME = "tutti.db";

export function createServices(): Services {
  // app.config.ts validates a release build's value. This covers debug builds.
  const reportsUrl = process.env.EXPO_PUBLIC_REPORTS_URL;
  if (!reportsUrl) {
    throw new Error("EXPO_PUBLIC_REPORTS_URL is not set. See .env.example.");
  }

  const host = createAppHost();
  return {
    billing: createBilling(getStoreBillingModule(), host),
    connectivity: createConnectivity(),
    contacts: createContactsSource(),
    device: readDeviceInfo(),
    host,
    locale: createLocaleSource(),
    reports: createReportsClient(reportsUrl),
    sms: createSmsComposer(),
    storage: AsyncStorage,
    createId: randomUUID,
    openDatabase: () => openSqliteDatabase(DATABASE_FILE_NAME)
  };
}
