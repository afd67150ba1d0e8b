import { StyleSheet, View } from "react-native";
import type { Tone } from "core/theme/colors";
import type { IconName } from "core/theme/icons";
import { radius } from "core/theme/metrics";
import { useColors } from "core/theme/use-theme";
import { Icon } from "./Icon";

interface IconTileProps {
  icon: IconName;
  size: number;
  /** `brand` is a rounded square. The other tones are discs. */
  tone?: Tone | "brand";
}

export function IconTile({ icon, size, tone = "neutral" }: IconTileProps) {
  const colors = useColors();
  const { fill, text } = {
    ...colors.tones,
    neutral: { fill: colors.surfaceTertiary, text: colors.textTertiary },
    brand: { fill: colors.brand, text: colors.onFill }
  }[tone];
  const borderRadius = tone === "brand" ? size / 4 : radius.full;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: fill }
      ]}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" }
});
