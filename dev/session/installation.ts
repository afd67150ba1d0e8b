import AsyncStorage from "@react-native-async-storage/async-storage";
import type { DatabaseConnection } from "core/services/database-connection";
import type { KeyValueStorage } from "core/services/device";
import { deleteDatabaseAsync } from "expo-sqlite";
import { openSqliteDatabase } from "platform/database";
import { getStoragePrefix } from "../runtime/launch-options";

const RECENT_IDS_KEY = "dev/recent-installations";

/** In a browser, expo-sqlite holds six files, journals included. */
const MAX_INSTALLATION_COUNT = 4;

/** One scenario's own database and storage. */
export function createInstallation(installationId: string) {
  const prefix = getStoragePrefix(installationId);
  const databaseName = `${installationId}.db`;
  let connection: DatabaseConnection | undefined;

  const storage: KeyValueStorage = {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key)
  };

  async function clearStorage() {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(
      keys.filter((key) => key.startsWith(prefix))
    );
  }

  return {
    storage,
    clearStorage,
    openDatabase: async () =>
      (connection ??= await openSqliteDatabase(databaseName)),
    /** Requires a closed database. */
    async erase() {
      await clearStorage();
      // A phone rejects if the file does not exist.
      await deleteDatabaseAsync(databaseName).catch(() => undefined);
    }
  };
}

/** Marks `installationId` as used, and erases the least recently used ones. */
export async function evictInstallations(installationId: string) {
  const storedIds: string[] = JSON.parse(
    (await AsyncStorage.getItem(RECENT_IDS_KEY)) ?? "[]"
  );
  const recentIds = [...new Set([installationId, ...storedIds])];
  for (const evictedId of recentIds.splice(MAX_INSTALLATION_COUNT)) {
    await createInstallation(evictedId).erase();
  }
  await AsyncStorage.setItem(RECENT_IDS_KEY, JSON.stringify(recentIds));
}
