import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { createURL, parse } from "expo-linking";
import { createLocaleSource } from "platform/locale";
import type { Runtime } from "./types";

const QUERY_KEY = "dev/query";

const { isRightToLeft, reloadWithDirection } = createLocaleSource();

export const nativeRuntime: Runtime = {
  readQuery: async () => (await AsyncStorage.getItem(QUERY_KEY)) ?? "",
  async reloadWithQuery(query) {
    await AsyncStorage.setItem(QUERY_KEY, query);
    await reloadAppAsync("Launch options changed");
  },
  // In Expo Go, the app's own URL holds the bundler's address.
  getServerHostname: () => parse(createURL("")).hostname ?? "localhost",
  isRightToLeft,
  reloadWithDirection
};
