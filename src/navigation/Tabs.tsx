import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import type { TabParams } from "core/routes";
import { spacing } from "core/theme/metrics";
import { MAX_COMPACT_FONT_SCALE } from "core/theme/typography";
import { createThemedStyles, useColors } from "core/theme/use-theme";
import { GroupsPage } from "features/groups/pages/GroupsPage";
import { TemplatesPage } from "features/templates/pages/TemplatesPage";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";

const Tab = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: "Groups", page: GroupsPage, icon: "group", titleKey: "groups.title" },
  {
    name: "Templates",
    page: TemplatesPage,
    icon: "template",
    titleKey: "templates.title"
  }
] as const;

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, page }) => (
        <Tab.Screen key={name} name={name} component={page} />
      ))}
    </Tab.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, titleKey }, index) => {
        const isSelected = state.index === index;
        const color = isSelected ? colors.textPrimary : colors.textPlaceholder;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} />
            <Text
              size="xs"
              weight={isSelected ? "semibold" : "regular"}
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t(titleKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page
  },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xxs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs
  }
}));
