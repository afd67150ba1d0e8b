import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "core/i18n/use-translation";
import type { StackNavigation } from "core/routes";
import { GroupRow } from "features/groups/components/GroupRow";
import { GroupsBanners } from "features/groups/components/GroupsBanners";
import { useGroupNameDrawer } from "features/groups/hooks/use-group-name-drawer";
import { useGroupImport } from "hooks/use-group-import";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { EmptyState, NoMatchState } from "shared/components/EmptyState";
import { List } from "shared/components/List";
import { SearchField } from "shared/components/SearchField";
import { SkeletonList } from "shared/components/SkeletonList";
import { TabPage } from "shared/components/layout/Page";
import { TabHeader } from "shared/components/layout/TabHeader";
import { selectHasContactsAccess } from "store/contacts/selectors";
import { isGroupNew } from "store/groups/rules";
import { selectGroupMatches, selectGroups } from "store/groups/selectors";
import { selectRemainingGroupCount } from "store/premium/selectors";
import { upgradeRequested } from "store/premium/slice";
import type { RootState } from "store/root-reducer";

export function GroupsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const showGroupNameDrawer = useGroupNameDrawer();
  const [query, setQuery] = useState("");
  const hasGroups = useAppSelector((state) => selectGroups(state).length > 0);
  const canCreate = useAppSelector(
    (state) => selectRemainingGroupCount(state) > 0
  );

  async function createGroup() {
    if (!canCreate) {
      dispatch(upgradeRequested("groups"));
      return;
    }
    const groupId = await showGroupNameDrawer();
    if (!groupId) return;
    setQuery("");
    navigation.navigate("AssignContacts", { groupId });
  }

  const createAction = { label: t("groups.newTitle"), onPress: createGroup };
  return (
    <TabPage
      header={
        <TabHeader title={t("groups.title")} createAction={createAction} />
      }
    >
      {hasGroups ? (
        <GroupList query={query} onChangeQuery={setQuery} />
      ) : (
        <NoGroups onCreate={createGroup} />
      )}
    </TabPage>
  );
}

interface GroupListProps {
  query: string;
  onChangeQuery(query: string): void;
}

function GroupList({ query, onChangeQuery }: GroupListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const matches = useAppSelector((state) => selectGroupMatches(state, query));
  const now = useAppSelector((state) => state.app.activatedAt);
  const openGroup = useCallback(
    (groupId: string) => navigation.navigate("GroupDetail", { groupId }),
    [navigation]
  );
  const openCompose = useCallback(
    (groupId: string) => navigation.navigate("Compose", { groupId }),
    [navigation]
  );

  return (
    <>
      <SearchField
        placeholder={t("groups.search")}
        value={query}
        onChange={onChangeQuery}
      />
      {matches.length === 0 ? (
        <NoMatchState query={query} />
      ) : (
        <List
          data={matches}
          // The first group changes when one is created.
          scrollResetKey={query + matches[0]?.group.id}
          ListHeaderComponent={query ? null : GroupsBanners}
          keyExtractor={({ group }) => group.id}
          renderItem={({ item }) => (
            <GroupRow
              {...item}
              isNew={isGroupNew(item.group, now)}
              onOpen={openGroup}
              onSend={openCompose}
            />
          )}
        />
      )}
    </>
  );
}

function NoGroups({ onCreate }: { onCreate(): unknown }) {
  const { t } = useTranslation();
  const hasAccess = useAppSelector(selectHasContactsAccess);
  const isFirstImportRunning = useAppSelector(selectIsFirstImportRunning);
  const [importGroups, isImporting] = useGroupImport();
  if (isFirstImportRunning) return <SkeletonList />;
  const importAction = {
    label: t("import.action"),
    isBusy: isImporting,
    onPress: importGroups
  };
  return (
    <>
      <GroupsBanners />
      <EmptyState
        image="group"
        title={t("groups.emptyTitle")}
        description={t("groups.emptyDescription")}
        action={{ label: t("groups.create"), icon: "plus", onPress: onCreate }}
        secondaryAction={hasAccess ? importAction : undefined}
      />
    </>
  );
}

function selectIsFirstImportRunning(state: RootState) {
  const { contacts, groups } = state;
  const hasFailed = contacts.status === "failed" || groups.hasSyncFailed;
  return selectHasContactsAccess(state) && !groups.importDone && !hasFailed;
}
