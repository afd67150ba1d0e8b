import { useCallback, useEffect, useMemo } from "react";
import { groupItems } from "core/collections";
import type { SendRecord } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import type { PageProps } from "core/routes";
import { HistoryRow } from "features/history/components/HistoryRow";
import { useHistoryDates } from "features/history/hooks/use-history-dates";
import { useAction } from "hooks/use-action";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { useUndoToast } from "hooks/use-undo-toast";
import { EmptyState, LoadErrorState } from "shared/components/EmptyState";
import { List } from "shared/components/List";
import { SectionTitle } from "shared/components/SectionTitle";
import { SkeletonList } from "shared/components/SkeletonList";
import { Page } from "shared/components/layout/Page";
import { StackHeader } from "shared/components/layout/StackHeader";
import {
  deleteSend,
  fetchSend,
  loadHistoryPage,
  restoreSend
} from "store/sends/history-thunks";
import { selectHistory } from "store/sends/selectors";

export function HistoryPage(props: PageProps<"History">) {
  const { t } = useTranslation();
  return (
    <Page header={<StackHeader title={t("history.title")} />}>
      <HistoryList {...props} />
    </Page>
  );
}

function HistoryList({ navigation }: PageProps<"History">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { formatDay, formatTime } = useHistoryDates();
  const records = useAppSelector(selectHistory);
  const status = useAppSelector((state) => state.sends.historyStatus);
  const hasMore = useAppSelector((state) => state.sends.hasMoreHistory);
  const loadPage = useCallback(() => dispatch(loadHistoryPage()), [dispatch]);
  const isEmpty = records.length === 0;

  /** Each day's title, followed by its records. */
  const items = useMemo(
    () =>
      [...groupItems(records, (record) => formatDay(record.createdAt))].flat(2),
    [records, formatDay]
  );

  useEffect(() => {
    if (isEmpty) void loadPage();
  }, [isEmpty, loadPage]);

  const showDetails = useCallback(
    (sendId: string) => navigation.navigate("SendProgress", { sendId }),
    [navigation]
  );

  const [openRecord] = useAction(async (record: SendRecord) => {
    // Reopening an unfinished send in Compose would text its first people twice.
    if (record.pendingCount > 0) return showDetails(record.id);
    const { batches } = await dispatch(fetchSend(record.id));
    const recipients = batches.flatMap((batch) => batch.recipients);
    const { groupId, groupName, body, mode } = record;
    navigation.navigate("Compose", {
      groupId,
      groupName,
      body,
      mode,
      recipients
    });
  }, "errors.open");

  const [deleteRecord] = useAction(async (sendId: string) => {
    const send = await dispatch(deleteSend(sendId));
    showUndoToast(t("history.deleted"), restoreSend(send));
  });

  const errorState =
    status === "failed" ? <LoadErrorState onRetry={loadPage} /> : null;
  if (isEmpty && hasMore) return errorState ?? <SkeletonList />;
  if (isEmpty) {
    return (
      <EmptyState
        image="history"
        title={t("history.emptyTitle")}
        description={t("history.emptyDescription")}
        action={{
          label: t("history.emptyAction"),
          onPress: () => navigation.popTo("Tabs", { screen: "Groups" })
        }}
      />
    );
  }
  return (
    <List
      data={items}
      getItemType={(item) => typeof item}
      keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
      onEndReached={loadPage}
      ListFooterComponent={errorState}
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <SectionTitle title={item} />
        ) : (
          <HistoryRow
            record={item}
            formatTime={formatTime}
            onOpen={openRecord}
            onShowDetails={showDetails}
            onDelete={deleteRecord}
          />
        )
      }
    />
  );
}
