import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import type { StackNavigation } from "core/routes";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import type { Action } from "shared/components/Banner";
import { IconButton } from "shared/components/IconButton";
import { HeaderTitle } from "./HeaderTitle";

interface TabHeaderProps {
  title: string;
  createAction: Action;
}

export function TabHeader({ title, createAction }: TabHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton isOutlined icon="plus" {...createAction} />
      </View>
      <HeaderTitle title={title} size="xl" />
      <View style={[styles.side, styles.trailing]}>
        <IconButton
          isOutlined
          icon="history"
          label={t("history.title")}
          onPress={() => navigation.navigate("History")}
        />
        <IconButton
          isOutlined
          icon="settings"
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: PAGE_GUTTER
  },
  side: { flex: 1, flexDirection: "row", gap: spacing.md },
  trailing: { minWidth: 88, justifyContent: "flex-end" }
});
