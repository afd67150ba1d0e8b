import { StyleSheet, View } from "react-native";
import type { Session } from "../session/session";
import { DevButton } from "./DevButton";
import { DevText } from "./DevText";
import { Overlay } from "./Overlay";
import { useDevColors } from "./theme";

export function PermissionPrompt({ session }: { session: Session }) {
  const { answerPrompt } = session.device.contacts;
  const colors = useDevColors();
  const deny = () => answerPrompt("denied");

  return (
    <Overlay label="Contacts permission" onDismiss={deny}>
      <View style={styles.backdrop}>
        <View style={[styles.card, { backgroundColor: colors.background }]}>
          <DevText variant="title" style={styles.text}>
            Allow Tutti to access your contacts?
          </DevText>
          <DevText variant="caption" style={styles.text}>
            Simulated: the app sees sample contacts only.
          </DevText>
          <DevButton
            label="Allow"
            isHighlighted
            onPress={() => answerPrompt("granted")}
          />
          {session.options.platform === "ios" && (
            <DevButton
              label="Limited"
              onPress={() => answerPrompt("limited")}
            />
          )}
          <DevButton label="Don't allow" onPress={deny} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: "rgba(0, 0, 0, 0.45)"
  },
  card: { width: 288, gap: 8, padding: 20, borderRadius: 28 },
  text: { textAlign: "center", marginBottom: 4 }
});
