import { StyleSheet } from "react-native";
import { MAX_COMPACT_FONT_SCALE } from "core/theme/typography";
import type { TextSize } from "core/theme/typography";
import { Text } from "shared/components/Text";

interface HeaderTitleProps {
  title: string;
  size: TextSize;
}

export function HeaderTitle({ title, size }: HeaderTitleProps) {
  return (
    <Text
      role="heading"
      size={size}
      weight="semibold"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
