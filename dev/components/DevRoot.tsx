import { App } from "App";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { I18nManager, StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DevMenu } from "../menu/DevMenu";
import type { Session } from "../session/session";
import { AccessPicker } from "./AccessPicker";
import { DevText } from "./DevText";
import { PermissionPrompt } from "./PermissionPrompt";
import { SimulatedComposer } from "./SimulatedComposer";
import { useFakeState } from "./use-fake-state";

/** react-native-web takes the direction from `dir`. A phone ignores it. */
const DIRECTION_PROPS = { dir: I18nManager.isRTL ? "rtl" : "ltr" };

interface DevRootProps {
  sessionPromise: Promise<Session>;
}

export function DevRoot({ sessionPromise }: DevRootProps) {
  const [session, setSession] = useState<Session>();
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    sessionPromise.then(setSession, (error) => {
      hideSplashScreen();
      setErrorMessage(String(error));
    });
  }, [sessionPromise]);

  if (errorMessage) {
    return (
      <View role="alert" testID="session-error" style={styles.error}>
        <DevText variant="title">The scenario cannot start</DevText>
        <DevText>{errorMessage}</DevText>
      </View>
    );
  }
  if (!session) return null;

  return (
    <SafeAreaProvider>
      <View testID="app-root" style={styles.app} {...DIRECTION_PROPS}>
        <App services={session.services} />
      </View>
      <DevMenu session={session} />
      <ContactsDialog session={session} />
      <SimulatedComposer session={session} />
    </SafeAreaProvider>
  );
}

function ContactsDialog({ session }: { session: Session }) {
  const { openDialog } = useFakeState(session.device.contacts);
  if (openDialog === "prompt") return <PermissionPrompt session={session} />;
  if (openDialog === "picker") return <AccessPicker session={session} />;
  return null;
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  error: { flex: 1, justifyContent: "center", gap: 8, padding: 24 }
});
