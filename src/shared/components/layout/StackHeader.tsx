import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import { MIN_TOUCH_SIZE, spacing } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";
import { IconButton } from "shared/components/IconButton";
import { HeaderTitle } from "./HeaderTitle";

interface StackHeaderProps {
  title?: string;
  leading?: "back" | "close";
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  leading = "back",
  trailing
}: StackHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={leading}
          iconSize={24}
          label={t(`common.${leading}`)}
          onPress={navigation.goBack}
        />
      </View>
      {title !== undefined && <HeaderTitle title={title} size="lg" />}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    height: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider
  },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: "row" },
  trailing: { justifyContent: "flex-end" }
}));
