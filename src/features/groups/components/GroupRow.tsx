import { memo } from "react";
import { View } from "react-native";
import type { Group } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";
import { Avatar } from "shared/components/Avatar";
import { Badge } from "shared/components/Badge";
import { IconButton } from "shared/components/IconButton";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useRowStyles } from "shared/components/row-styles";

interface GroupRowProps {
  group: Group;
  isNew: boolean;
  /** The member that matched the search. It replaces the preview. */
  memberName: string;
  onOpen(groupId: string): void;
  onSend(groupId: string): void;
}

export const GroupRow = memo(function GroupRow({
  group,
  isNew,
  memberName,
  onOpen,
  onSend
}: GroupRowProps) {
  const { t, formatNumber, isolateText } = useTranslation();
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const separator = t("common.listSeparator");
  const preview = (memberName ? [memberName] : group.previewNames)
    .map(isolateText)
    .join(separator);
  const label = [
    group.name,
    isNew && t("groups.new"),
    t("counts.contacts", { count: group.contactCount })
  ]
    .filter(Boolean)
    .join(separator);

  return (
    <View
      style={[
        rowStyles.split,
        rowStyles.divider,
        styles.container,
        isNew && styles.highlighted
      ]}
    >
      <Touchable
        aria-label={label}
        onPress={() => onOpen(group.id)}
        style={[rowStyles.row, styles.main]}
      >
        <Avatar
          seed={group.id}
          name={group.name}
          size={44}
          fallbackIcon="group"
        />
        <View style={rowStyles.fill}>
          <View style={rowStyles.titleLine}>
            <Text weight="medium" numberOfLines={1} style={styles.name}>
              {isolateText(group.name)}
            </Text>
            {isNew && <Badge tone="accent" label={t("groups.new")} />}
          </View>
          <Text size="sm" emphasis="tertiary" numberOfLines={1}>
            {preview || t("groups.noContacts")}
          </Text>
        </View>
        <Badge icon="group" label={formatNumber(group.contactCount)} />
      </Touchable>
      <IconButton
        isOutlined
        icon="send"
        iconSize={18}
        label={t("groups.sendTo", { name: group.name })}
        onPress={() => onSend(group.id)}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: { paddingEnd: PAGE_GUTTER },
  highlighted: { backgroundColor: colors.tones.accent.fill },
  main: {
    flex: 1,
    paddingEnd: spacing.lg,
    paddingVertical: spacing.lg + spacing.xxs
  },
  name: { maxWidth: "100%" }
}));
