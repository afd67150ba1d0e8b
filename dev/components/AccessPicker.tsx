import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import type { Session } from "../session/session";
import { DevButton } from "./DevButton";
import { OverlayPage } from "./OverlayPage";

/** The iOS picker that adds contacts to limited access. */
export function AccessPicker({ session }: { session: Session }) {
  const { closePicker, getState } = session.device.contacts;
  const { contacts, sharedContactIds } = getState();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function toggleContact(contactId: string) {
    setSelectedIds((ids) =>
      ids.includes(contactId)
        ? ids.filter((id) => id !== contactId)
        : [...ids, contactId]
    );
  }

  return (
    <OverlayPage
      title="Share more contacts"
      dismissLabel="Done"
      onDismiss={() => closePicker(selectedIds)}
    >
      <FlatList
        data={contacts.filter(({ id }) => !sharedContactIds.includes(id))}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <DevButton
            role="checkbox"
            label={item.name}
            aria-checked={selectedIds.includes(item.id)}
            isHighlighted={selectedIds.includes(item.id)}
            onPress={() => toggleContact(item.id)}
          />
        )}
      />
    </OverlayPage>
  );
}

const styles = StyleSheet.create({ list: { gap: 8, padding: 16 } });
