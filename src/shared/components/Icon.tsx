import { StyleSheet, View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import { ICONS, MIRRORED_ICONS } from "core/theme/icons";
import type { IconName } from "core/theme/icons";
import { useColors } from "core/theme/use-theme";

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 20, color, strokeWidth = 2 }: IconProps) {
  const colors = useColors();
  const { isRightToLeft } = useTranslation();
  const Glyph = ICONS[name];
  const isMirrored = isRightToLeft && MIRRORED_ICONS.includes(name);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph
        size={size}
        color={color ?? colors.textPrimary}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] }
});
