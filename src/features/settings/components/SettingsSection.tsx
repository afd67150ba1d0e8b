import { Children } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PAGE_GUTTER, radius } from "core/theme/metrics";
import { createThemedStyles, useColors } from "core/theme/use-theme";
import { Icon } from "shared/components/Icon";
import { OptionRow } from "shared/components/OptionRow";
import type { OptionRowProps } from "shared/components/OptionRow";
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

interface SettingsLinkProps extends Pick<
  OptionRowProps,
  "icon" | "label" | "onPress" | "accessory"
> {
  value?: string;
}

/** A row that leads to another page or to a choice. */
export function SettingsLink({
  value,
  accessory,
  ...props
}: SettingsLinkProps) {
  const colors = useColors();
  const valueText = value !== undefined && (
    <Text size="sm" emphasis="tertiary">
      {value}
    </Text>
  );
  return (
    <OptionRow
      {...props}
      accessory={accessory ?? valueText}
      trailing={<Icon name="forward" size={18} color={colors.textTertiary} />}
    />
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
  divider: { borderTopWidth: 1, borderTopColor: colors.divider }
}));
