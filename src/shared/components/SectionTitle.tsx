import { StyleSheet } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { Text } from "./Text";

export function SectionTitle({ title }: { title: string }) {
  const { language } = useTranslation();
  return (
    <Text
      role="heading"
      size="xs"
      weight="semibold"
      emphasis="subtle"
      style={styles.title}
    >
      {title.toLocaleUpperCase(language)}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: PAGE_GUTTER,
    paddingTop: spacing["2xl"],
    paddingBottom: spacing.md
  }
});
