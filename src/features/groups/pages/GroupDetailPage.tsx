import { useEffect, useMemo } from "react";
import { groupItems } from "core/collections";
import type { Group, GroupMember } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import type { PageProps } from "core/routes";
import { GroupSummary } from "features/groups/components/GroupSummary";
import { MemberRow } from "features/groups/components/MemberRow";
import { useGroupNameDrawer } from "features/groups/hooks/use-group-name-drawer";
import { useAction } from "hooks/use-action";
import { useServices } from "hooks/use-services";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { useUndoToast } from "hooks/use-undo-toast";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { IconButton } from "shared/components/IconButton";
import { List } from "shared/components/List";
import { SkeletonList } from "shared/components/SkeletonList";
import { usePrompts } from "shared/components/drawer/use-prompts";
import { Page } from "shared/components/layout/Page";
import { StackHeader } from "shared/components/layout/StackHeader";
import { showToast } from "shared/components/toast/toast";
import { getPersonKey } from "store/contacts/recipients";
import { removeMembers, restoreMembers } from "store/groups/member-thunks";
import {
  selectAreMembersLoaded,
  selectGroup,
  selectSortedMembers
} from "store/groups/selectors";
import { deleteGroup, markGroupOpened } from "store/groups/thunks";

type GroupDetailProps = Pick<PageProps<"GroupDetail">, "navigation"> & {
  group: Group;
};

export function GroupDetailPage({
  navigation,
  route
}: PageProps<"GroupDetail">) {
  const { groupId } = route.params;
  const dispatch = useAppDispatch();
  const group = useAppSelector((state) => selectGroup(state, groupId));
  const [markOpened] = useAction(() => dispatch(markGroupOpened(groupId)));

  useEffect(() => {
    void markOpened();
  }, [markOpened]);

  // After a deletion the page is empty while it leaves the screen.
  return group ? <GroupDetail group={group} navigation={navigation} /> : null;
}

function GroupDetail({ group, navigation }: GroupDetailProps) {
  const { t } = useTranslation();
  const { host } = useServices();
  const dispatch = useAppDispatch();
  const { askConfirmation, showMenu } = usePrompts();
  const showUndoToast = useUndoToast();
  const renameGroup = useGroupNameDrawer(group);
  const areMembersLoaded = useAppSelector(selectAreMembersLoaded);
  const members = useAppSelector((state) =>
    selectSortedMembers(state, group.id)
  );
  const people = useMemo(
    () => [...groupItems(members, getPersonKey).values()],
    [members]
  );

  const [removePerson] = useAction(
    async (removed: GroupMember[], name: string) => {
      await dispatch(removeMembers(group.id, removed));
      showUndoToast(
        t("groupDetail.removed", { name }),
        restoreMembers(group.id, removed)
      );
    }
  );

  const [deleteAndLeave] = useAction(async () => {
    await dispatch(deleteGroup(group.id));
    host.playHaptic("removal");
    showToast({ icon: "delete", message: t("groupDetail.deleted") });
    navigation.goBack();
  });

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      icon: "delete",
      tone: "error",
      title: t("groupDetail.deleteTitle", { name: group.name }),
      description: t("groupDetail.deleteDescription"),
      confirmLabel: t("common.delete")
    });
    if (isConfirmed) await deleteAndLeave();
  }

  async function showOptions() {
    const runOption = await showMenu<() => Promise<unknown>>({
      title: group.name,
      options: [
        { value: renameGroup, icon: "edit", label: t("groupDetail.rename") },
        {
          value: confirmDeletion,
          icon: "delete",
          label: t("groupDetail.delete"),
          isDestructive: true
        }
      ]
    });
    await runOption?.();
  }

  return (
    <Page
      header={
        <StackHeader
          trailing={
            <IconButton
              icon="more"
              iconSize={24}
              label={t("groupDetail.options")}
              onPress={showOptions}
            />
          }
        />
      }
      footer={
        group.contactCount > 0 && (
          <Button
            icon="send"
            label={t("groupDetail.send")}
            onPress={() =>
              navigation.navigate("Compose", { groupId: group.id })
            }
          />
        )
      }
    >
      <List
        data={people}
        ListHeaderComponent={
          <GroupSummary
            group={group}
            members={members}
            onRename={renameGroup}
          />
        }
        ListEmptyComponent={
          areMembersLoaded ? (
            <EmptyState
              image="addContact"
              title={t("groupDetail.emptyTitle")}
              description={t("groupDetail.emptyDescription")}
            />
          ) : (
            <SkeletonList />
          )
        }
        keyExtractor={([member]) => member.id}
        renderItem={({ item }) => (
          <MemberRow members={item} onRemove={removePerson} />
        )}
      />
    </Page>
  );
}
