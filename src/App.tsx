import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import type { Services } from "core/services/services";
import { FONT_ASSETS } from "core/theme/typography";
import { ServicesContext } from "hooks/use-services";
import { useAppSelector } from "hooks/use-store";
import { AppearanceProvider } from "navigation/AppearanceProvider";
import { Root } from "navigation/Root";
import { startApp } from "store/app/thunks";
import { watchDevice } from "store/app/watch-device";
import { createStore } from "store/create-store";
import type { AppStore } from "store/create-store";
import { selectLanguage } from "store/settings/selectors";
import { applyLayoutDirection } from "store/settings/thunks";

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    void createStartedStore(services).then(setStore);
  }, [services]);

  // The splash screen stays until the first page can be drawn whole.
  if (!store || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <AppearanceProvider>
                <StoreEffects store={store} services={services} />
                <Root />
              </AppearanceProvider>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function StoreEffects({
  store,
  services
}: {
  store: AppStore;
  services: Services;
}) {
  const isReady = useAppSelector(
    (state) => state.app.startupStatus === "ready"
  );
  const language = useAppSelector(selectLanguage);

  useEffect(
    () => (isReady ? watchDevice(store, services) : undefined),
    [isReady, store, services]
  );

  useEffect(() => {
    void syncLayoutDirection(store);
  }, [store, language]);

  return null;
}

async function createStartedStore(services: Services) {
  const store = await createStore(services);
  await store.dispatch(startApp());
  await syncLayoutDirection(store);
  return store;
}

/** On failure the app stays usable in its current direction. */
function syncLayoutDirection(store: AppStore) {
  return store
    .flushSettings()
    .then(() => store.dispatch(applyLayoutDirection()))
    .catch(() => undefined);
}

const styles = StyleSheet.create({ root: { flex: 1 } });
