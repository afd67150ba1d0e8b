import { StyleSheet, View } from "react-native";
import type { IconName } from "core/theme/icons";
import { spacing } from "core/theme/metrics";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface BenefitRowProps {
  icon: IconName;
  title: string;
  description: string;
}

export function BenefitRow({ icon, title, description }: BenefitRowProps) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} size={42} tone="accent" />
      <View style={styles.text}>
        <Text weight="semibold">{title}</Text>
        <Text size="sm" emphasis="tertiary">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xl },
  text: { flex: 1 }
});
