import { StyleSheet, View } from "react-native";
import type { IconName } from "core/theme/icons";
import { useColors } from "core/theme/use-theme";
import { getInitials, hashToIndex } from "shared/utils/avatar";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface AvatarProps {
  /** Selects the color. */
  seed: string;
  name: string;
  size?: number;
  /** Shown if `name` has no letter. */
  fallbackIcon?: IconName;
}

export function Avatar({
  seed,
  name,
  size = 40,
  fallbackIcon = "contact"
}: AvatarProps) {
  const { avatars } = useColors();
  const colors = avatars[hashToIndex(seed, avatars.length)];
  const initials = getInitials(name);
  const fontSize = Math.max(10, Math.round(size * 0.37));
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: Math.max(5, size * 0.2),
          backgroundColor: colors?.fill
        }
      ]}
    >
      {initials ? (
        <Text
          weight="semibold"
          color={colors?.text}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.4) }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name={fallbackIcon} size={size / 2} color={colors?.text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" }
});
