import { useEffect, type ReactNode } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface OverlayProps {
  label: string;
  /** Runs on Android's back button and on the Escape key. */
  onDismiss(): void;
  children: ReactNode;
}

/** A dialog above the whole app. */
export function Overlay({ label, onDismiss, children }: OverlayProps) {
  useEffect(() => Keyboard.dismiss(), []);
  const content = <View style={styles.content}>{children}</View>;

  // iOS cannot present a Modal while the app presents a modal screen.
  return Platform.OS === "ios" ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
