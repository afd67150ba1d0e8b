import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DevButton } from "./DevButton";
import { DevText } from "./DevText";
import { Overlay } from "./Overlay";
import { useDevColors } from "./theme";

interface OverlayPageProps {
  title: string;
  dismissLabel: string;
  onDismiss(): void;
  children: ReactNode;
}

export function OverlayPage({
  title,
  dismissLabel,
  onDismiss,
  children
}: OverlayPageProps) {
  const colors = useDevColors();
  const insets = useSafeAreaInsets();
  const pageStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    backgroundColor: colors.background
  };

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <View style={[styles.page, pageStyle]}>
        <View style={[styles.header, { borderColor: colors.border }]}>
          <DevText variant="title" role="heading">
            {title}
          </DevText>
          <DevButton label={dismissLabel} onPress={onDismiss} />
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth
  }
});
