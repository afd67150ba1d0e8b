import { StyleSheet, View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { IconButton } from "shared/components/IconButton";
import { Text } from "shared/components/Text";

interface ListDrawerHeaderProps {
  title: string;
  onClose(): void;
}

export function ListDrawerHeader({ title, onClose }: ListDrawerHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        size="xl"
        weight="bold"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton icon="close" label={t("common.close")} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: PAGE_GUTTER,
    paddingEnd: spacing.xs,
    paddingBottom: spacing.xs
  },
  title: { flex: 1 }
});
