import { ScrollView, StyleSheet, View } from "react-native";
import type { Session } from "../session/session";
import { DevButton } from "./DevButton";
import { DevText } from "./DevText";
import { OverlayPage } from "./OverlayPage";
import { useDevColors } from "./theme";
import { useFakeState } from "./use-fake-state";

export function SimulatedComposer({ session }: { session: Session }) {
  const { sms } = session.device;
  const { openRequest } = useFakeState(sms);
  const colors = useDevColors();
  if (!openRequest) return null;

  const { phoneNumbers, body } = openRequest;
  const borderStyle = { borderColor: colors.border };
  const chipStyle = [styles.chip, { backgroundColor: colors.fill }];

  return (
    <OverlayPage
      title="Messages"
      dismissLabel="Cancel"
      onDismiss={() => sms.finish("cancel")}
    >
      <ScrollView
        style={[styles.recipients, borderStyle]}
        contentContainerStyle={styles.recipientList}
      >
        <DevText color="secondaryText">To:</DevText>
        {phoneNumbers.map((phoneNumber, index) => (
          <DevText
            key={index}
            testID="composer-recipient"
            color="link"
            style={chipStyle}
          >
            {phoneNumber}
          </DevText>
        ))}
      </ScrollView>

      <View style={styles.conversation}>
        <DevText variant="caption">
          {phoneNumbers.length === 1
            ? "Text message"
            : `Group message to ${phoneNumbers.length} numbers`}
        </DevText>
        <DevText variant="caption">Simulated: no text is sent.</DevText>
        {session.options.platform === "ios" && (
          <DevButton label="Fail" onPress={() => sms.finish("fail")} />
        )}
      </View>

      <View style={styles.inputBar}>
        <ScrollView style={[styles.input, borderStyle]}>
          <DevText testID="composer-body" style={styles.body}>
            {body}
          </DevText>
        </ScrollView>
        <DevButton
          label="Send"
          isHighlighted
          onPress={() => sms.finish("send")}
        />
      </View>
    </OverlayPage>
  );
}

const styles = StyleSheet.create({
  recipients: {
    flexGrow: 0,
    maxHeight: "35%",
    borderBottomWidth: StyleSheet.hairlineWidth
  },
  recipientList: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 12
  },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 14,
    writingDirection: "ltr"
  },
  conversation: { flex: 1, alignItems: "center", gap: 6, padding: 16 },
  inputBar: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 8,
    padding: 12
  },
  input: { flex: 1, maxHeight: 180, borderWidth: 1, borderRadius: 22 },
  body: { paddingHorizontal: 16, paddingVertical: 10.5 }
});
