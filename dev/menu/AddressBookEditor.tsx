import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { DevButton } from "../components/DevButton";
import { useDevColors } from "../components/theme";
import { useFakeState } from "../components/use-fake-state";
import type { FakeDevice } from "../session/fake-device";
import { getContactChanges } from "./contact-changes";
import { Field } from "./controls";

export function AddressBookEditor({ device }: { device: FakeDevice }) {
  const { contacts, groups } = useFakeState(device.contacts);
  const [query, setQuery] = useState("Ana Silva");
  const colors = useDevColors();
  const contact = contacts.find(({ name }) =>
    name.toLowerCase().includes(query.toLowerCase())
  );
  const numbers = contact?.phoneNumbers.map(({ number }) => number) ?? [];
  const changes = contact ? getContactChanges(contact, groups) : {};

  return (
    <>
      <Field label="Contact to change">
        <TextInput
          aria-label="Contact name"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          style={[
            styles.input,
            { color: colors.text, borderColor: colors.border }
          ]}
        />
      </Field>
      <Field label={[contact?.name ?? "No match", ...numbers].join(" · ")}>
        {Object.entries(changes).map(([label, createChange]) => (
          <DevButton
            key={label}
            label={label}
            onPress={() => device.changeAddressBook(createChange())}
          />
        ))}
      </Field>
      <Field label="Whole address book">
        <DevButton
          label="Restore with shuffled ids"
          onPress={() => device.changeAddressBook({ type: "restore" })}
        />
        <DevButton
          label="Delete all phone groups"
          onPress={() =>
            device.changeAddressBook({ type: "setGroups", groups: [] })
          }
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: 44,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 10,
    fontSize: 16
  }
});
