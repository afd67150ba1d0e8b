import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { GroupMember } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { spacing } from "core/theme/metrics";
import { useRecipientFormat } from "hooks/use-recipient-format";
import { Avatar } from "shared/components/Avatar";
import { Badge } from "shared/components/Badge";
import { LabeledNumber } from "shared/components/LabeledNumber";
import { SwipeableRow } from "shared/components/SwipeableRow";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { usePrompts } from "shared/components/drawer/use-prompts";
import { useRowStyles } from "shared/components/row-styles";

interface MemberRowProps {
  /** One person's members, one for each chosen number. */
  members: [GroupMember, ...GroupMember[]];
  onRemove(members: GroupMember[], name: string): Promise<boolean>;
}

export const MemberRow = memo(function MemberRow({
  members,
  onRemove
}: MemberRowProps) {
  const { t } = useTranslation();
  const rowStyles = useRowStyles();
  const { showMenu } = usePrompts();
  const { formatLabel, formatName, formatNumber } = useRecipientFormat();
  const [person] = members;
  const name = formatName(person);
  const removePerson = () => onRemove(members, name);

  async function showOptions() {
    const numberOptions = members.map((member) => {
      const number = formatNumber(member.phoneNumber);
      return {
        value: () => onRemove([member], number),
        icon: "minus" as const,
        label: t("groupDetail.removeNumber", { number }),
        description: formatLabel(member)
      };
    });
    const remove = await showMenu({
      title: name,
      options: [
        ...(members.length > 1 ? numberOptions : []),
        {
          value: removePerson,
          icon: "delete",
          label: t("groupDetail.removeContact"),
          isDestructive: true
        }
      ]
    });
    await remove?.();
  }

  return (
    <SwipeableRow
      key={person.id}
      actionLabel={t("common.remove")}
      onRemove={removePerson}
    >
      {(controlProps) => (
        <Touchable
          {...controlProps}
          onPress={showOptions}
          style={[rowStyles.row, rowStyles.divider]}
        >
          <Avatar seed={person.contactId} name={person.displayName} />
          <View style={rowStyles.fill}>
            <Text weight="medium" numberOfLines={1}>
              {name}
            </Text>
            {members.map((member) => (
              <View key={member.id} style={styles.numberLine}>
                <LabeledNumber
                  label={formatLabel(member)}
                  number={formatNumber(member.phoneNumber)}
                />
                {member.isUnavailable && (
                  <Badge tone="warning" label={t("status.unavailable")} />
                )}
              </View>
            ))}
          </View>
        </Touchable>
      )}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  numberLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md
  }
});
