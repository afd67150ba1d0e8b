import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { DevText } from "../components/DevText";
import { OverlayPage } from "../components/OverlayPage";
import { useDevColors } from "../components/theme";
import { useFakeState } from "../components/use-fake-state";
import type { MenuTab, Session } from "../session/session";
import { ContactsPanel } from "./ContactsPanel";
import { DevicePanel } from "./DevicePanel";
import { LaunchPanel } from "./LaunchPanel";
import { ReportsPanel } from "./ReportsPanel";
import { StorePanel } from "./StorePanel";

const PANELS = {
  Launch: LaunchPanel,
  Contacts: ContactsPanel,
  Device: DevicePanel,
  Store: StorePanel,
  Reports: ReportsPanel
} satisfies Record<MenuTab, unknown>;

const TABS = Object.keys(PANELS) as MenuTab[];

export function DevMenu({ session }: { session: Session }) {
  const { menu, options, closeMenu } = session;
  const { tab: selectedTab } = useFakeState(menu);
  const colors = useDevColors();

  if (selectedTab === null) {
    return options.menu === "hidden" ? null : (
      <Pressable
        role="button"
        aria-label="Open dev menu"
        style={styles.edgeTab}
        onPress={() => menu.setState({ tab: "Launch" })}
      >
        <View
          style={[styles.grip, { backgroundColor: colors.secondaryText }]}
        />
      </Pressable>
    );
  }

  const Panel = PANELS[selectedTab];
  return (
    <OverlayPage title="Dev menu" dismissLabel="Close" onDismiss={closeMenu}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => {
          const isSelected = tab === selectedTab;
          const borderColor = isSelected ? colors.link : colors.border;
          return (
            <Pressable
              key={tab}
              role="tab"
              aria-selected={isSelected}
              style={[styles.tab, { borderColor }]}
              onPress={() => menu.setState({ tab })}
            >
              <DevText color={isSelected ? "link" : "text"}>{tab}</DevText>
            </Pressable>
          );
        })}
      </View>
      <ScrollView
        key={selectedTab}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.panel}
      >
        <Panel session={session} />
      </ScrollView>
    </OverlayPage>
  );
}

const styles = StyleSheet.create({
  // As wide as the pages' gutter, where the app has no control.
  edgeTab: {
    position: "absolute",
    end: 0,
    top: "68%",
    width: 16,
    height: 64,
    alignItems: "flex-end",
    justifyContent: "center"
  },
  grip: {
    width: 6,
    height: 44,
    opacity: 0.45,
    borderTopStartRadius: 6,
    borderBottomStartRadius: 6
  },
  tabs: { flexDirection: "row" },
  tab: {
    flexGrow: 1,
    minHeight: 44,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 2
  },
  panel: { gap: 16, padding: 16 }
});
