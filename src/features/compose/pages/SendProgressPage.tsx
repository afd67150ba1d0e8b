import { useMemo } from "react";
import { StyleSheet } from "react-native";
import type { SendBatch } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import type { PageProps } from "core/routes";
import { spacing } from "core/theme/metrics";
import {
  RunFooter,
  SummaryFooter
} from "features/compose/components/ProgressFooter";
import { ProgressHeader } from "features/compose/components/ProgressHeader";
import { ProgressRow } from "features/compose/components/ProgressRow";
import { useSendRun } from "features/compose/hooks/use-send-run";
import { useAction } from "hooks/use-action";
import { useRecipientFormat } from "hooks/use-recipient-format";
import { useAppDispatch } from "hooks/use-store";
import { Button } from "shared/components/Button";
import { LoadErrorState } from "shared/components/EmptyState";
import { List } from "shared/components/List";
import { SkeletonList } from "shared/components/SkeletonList";
import { usePrompts } from "shared/components/drawer/use-prompts";
import { Page } from "shared/components/layout/Page";
import { StackHeader } from "shared/components/layout/StackHeader";
import { showToast } from "shared/components/toast/toast";
import { UNSENT_STATUSES } from "store/sends/batches";
import { requeueBatch } from "store/sends/thunks";

export function SendProgressPage({
  navigation,
  route
}: PageProps<"SendProgress">) {
  const { sendId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { askConfirmation } = usePrompts();
  const { formatName } = useRecipientFormat();
  const run = useSendRun(sendId);
  const { send, currentBatch } = run;
  const rows = useMemo(
    () =>
      send?.batches.flatMap((batch) =>
        batch.recipients.map((recipient) => ({ batch, recipient }))
      ),
    [send]
  );

  const [requeue] = useAction(async (batch: SendBatch) => {
    run.stopAdvancing();
    const [recipient, ...otherRecipients] = batch.recipients;
    const name =
      recipient && otherRecipients.length === 0
        ? formatName(recipient)
        : t("counts.recipients", { count: batch.recipients.length });
    const isConfirmed =
      UNSENT_STATUSES.includes(batch.status) ||
      (await askConfirmation({
        icon: "warning",
        tone: "warning",
        title: t("progress.sendAgainTitle", { name }),
        description: t("progress.sendAgainDescription"),
        confirmLabel: t("progress.sendAgain")
      }));
    if (isConfirmed) await dispatch(requeueBatch(sendId, batch.batchIndex));
  });

  function stopRun() {
    showToast({ icon: "pause", message: t("progress.stopped") });
    navigation.goBack();
  }

  if (!send) {
    return (
      <Page header={<StackHeader leading="close" />}>
        {run.hasLoadFailed ? (
          <LoadErrorState onRetry={run.reload} />
        ) : (
          <SkeletonList />
        )}
      </Page>
    );
  }

  const stopButton = currentBatch && (
    <Button
      variant="text"
      size="medium"
      label={t("progress.stop")}
      onPress={stopRun}
      style={styles.stop}
    />
  );
  return (
    <Page
      header={
        <StackHeader
          title={send.record.groupName}
          leading="close"
          trailing={stopButton}
        />
      }
      footer={
        currentBatch ? (
          <RunFooter
            batch={currentBatch}
            canSend={run.canSend}
            isOverLimit={run.isOverLimit}
            isSending={run.isSending}
            onSend={run.sendCurrent}
            onSkip={run.skipCurrent}
          />
        ) : (
          <SummaryFooter {...send} />
        )
      }
    >
      <List
        data={rows}
        scrollResetKey={String(currentBatch?.batchIndex)}
        ListHeaderComponent={
          <ProgressHeader send={send} currentBatch={currentBatch} />
        }
        keyExtractor={({ recipient }) => recipient.phoneNumber}
        renderItem={({ item }) => (
          <ProgressRow
            {...item}
            isNext={item.batch === currentBatch}
            onRequeue={requeue}
          />
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ stop: { paddingHorizontal: spacing.lg } });
