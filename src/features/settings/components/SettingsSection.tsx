import { Children } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PAGE_GUTTER, radius } from "core/theme/metrics";
import { createThemedStyles, useColors } from "core/theme/use-theme";
import { Icon } from "shared/components/Icon";
import { SectionTitle } from "shared/components/SectionTitle";
import { Text } from "shared/components/Text";

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps) {
  const styles = useStyles();
  return (
    <>
      <SectionTitle title={title} />
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </View>
    </>
  );
}

/** The end of a row that leads on: its current value, and a chevron. */
export function Disclosure({ value }: { value?: string }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <>
      {value !== undefined && (
        <Text
          size="sm"
          emphasis="tertiary"
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      <Icon name="forward" size={18} color={colors.textTertiary} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginHorizontal: PAGE_GUTTER,
    borderWidth: 1,
    borderRadius: radius.xl,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceRaised
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  value: { maxWidth: "35%" }
}));
