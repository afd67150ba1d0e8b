import { View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import { useAppSelector } from "hooks/use-store";
import { Avatar } from "shared/components/Avatar";
import { EmptyState } from "shared/components/EmptyState";
import { List } from "shared/components/List";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { ListDrawerHeader } from "shared/components/drawer/ListDrawerHeader";
import { useRowStyles } from "shared/components/row-styles";
import { selectGroups } from "store/groups/selectors";

export function GroupPickerDrawer({
  onClose
}: {
  onClose(groupId?: string): void;
}) {
  const { t, isolateText } = useTranslation();
  const rowStyles = useRowStyles();
  const groups = useAppSelector(selectGroups);
  return (
    <>
      <ListDrawerHeader title={t("templates.sendToGroup")} onClose={onClose} />
      {groups.length === 0 ? (
        <EmptyState
          image="group"
          title={t("groups.emptyTitle")}
          description={t("groups.emptyDescription")}
        />
      ) : (
        <List
          data={groups}
          keyExtractor={(group) => group.id}
          renderItem={({ item: group }) => (
            <Touchable
              onPress={() => onClose(group.id)}
              style={[rowStyles.row, rowStyles.divider]}
            >
              <Avatar seed={group.id} name={group.name} fallbackIcon="group" />
              <View style={rowStyles.fill}>
                <Text weight="medium" numberOfLines={1}>
                  {isolateText(group.name)}
                </Text>
                <Text size="sm" emphasis="tertiary">
                  {t("counts.contacts", { count: group.contactCount })}
                </Text>
              </View>
            </Touchable>
          )}
        />
      )}
    </>
  );
}
