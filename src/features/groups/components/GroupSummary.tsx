import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import type { Group, GroupMember } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import type { StackNavigation } from "core/routes";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { useAction } from "hooks/use-action";
import { useContactsNotice } from "hooks/use-contacts-notice";
import { useFaqAction } from "hooks/use-faq-action";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { useUndoToast } from "hooks/use-undo-toast";
import { Avatar } from "shared/components/Avatar";
import { Banner } from "shared/components/Banner";
import { Button } from "shared/components/Button";
import { Text } from "shared/components/Text";
import { joinDetails } from "shared/utils/join-details";
import { getSendableRecipients } from "store/contacts/recipients";
import { selectIsAddressBookComplete } from "store/contacts/selectors";
import {
  removeUnavailableMembers,
  restoreMembers
} from "store/groups/member-thunks";
import { selectAreMembersLoaded } from "store/groups/selectors";

interface GroupSummaryProps {
  group: Group;
  members: readonly GroupMember[];
  onRename(): unknown;
}

export function GroupSummary({ group, members, onRename }: GroupSummaryProps) {
  const { t, isolateText } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const contactsNotice = useContactsNotice();
  const areMembersLoaded = useAppSelector(selectAreMembersLoaded);
  const numberCount = useMemo(
    () => getSendableRecipients(members).length,
    [members]
  );
  const unavailableCount = members.filter(
    (member) => member.isUnavailable
  ).length;

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Avatar
          seed={group.id}
          name={group.name}
          size={64}
          fallbackIcon="group"
        />
        <Text
          role="heading"
          size="2xl"
          weight="bold"
          isCentered
          style={styles.name}
        >
          {isolateText(group.name)}
        </Text>
        <Text size="sm" emphasis="tertiary" isCentered>
          {joinDetails(
            t("counts.contacts", { count: group.contactCount }),
            areMembersLoaded ? t("counts.numbers", { count: numberCount }) : ""
          )}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          variant={group.contactCount > 0 ? "outline" : "primary"}
          size="medium"
          icon="addContact"
          label={t("contacts.assignTitle")}
          onPress={() =>
            navigation.navigate("AssignContacts", { groupId: group.id })
          }
          style={styles.action}
        />
        <Button
          variant="outline"
          size="medium"
          icon="edit"
          label={t("groupDetail.rename")}
          onPress={onRename}
          style={styles.action}
        />
      </View>
      {contactsNotice && <Banner {...contactsNotice} />}
      {unavailableCount > 0 && (
        <UnavailableBanner groupId={group.id} count={unavailableCount} />
      )}
    </View>
  );
}

function UnavailableBanner({
  groupId,
  count
}: {
  groupId: string;
  count: number;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const getFaqAction = useFaqAction();
  const canCleanUp = useAppSelector(selectIsAddressBookComplete);
  const [cleanUp] = useAction(async () => {
    const removed = await dispatch(removeUnavailableMembers(groupId));
    showUndoToast(t("groupDetail.cleanedUp"), restoreMembers(groupId, removed));
  });
  return (
    <Banner
      tone="warning"
      icon="warning"
      message={t("groupDetail.unavailableCount", { count })}
      action={
        canCleanUp
          ? { label: t("groupDetail.cleanUp"), onPress: cleanUp }
          : getFaqAction("unavailable")
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.xl,
    paddingHorizontal: PAGE_GUTTER,
    paddingTop: spacing["2xl"],
    paddingBottom: spacing.md
  },
  identity: { alignItems: "center" },
  name: { maxWidth: "100%", marginTop: spacing.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  action: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" }
});
