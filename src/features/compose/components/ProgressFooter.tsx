import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import type { Send, SendBatch } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { spacing } from "core/theme/metrics";
import { useAction } from "hooks/use-action";
import { useRecipientFormat } from "hooks/use-recipient-format";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { Banner } from "shared/components/Banner";
import { Button } from "shared/components/Button";
import { FREE_RECIPIENT_LIMIT } from "store/premium/limits";
import { upgradeRequested } from "store/premium/slice";
import { countRecipients, UNSENT_STATUSES } from "store/sends/batches";
import { requeueUnsentBatches } from "store/sends/thunks";

interface RunFooterProps {
  batch: SendBatch;
  canSend: boolean;
  isOverLimit: boolean;
  isSending: boolean;
  onSend(): unknown;
  onSkip(): unknown;
}

export function RunFooter({
  batch,
  canSend,
  isOverLimit,
  isSending,
  onSend,
  onSkip
}: RunFooterProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatName } = useRecipientFormat();
  const canSendText = useAppSelector((state) => state.app.canSendText);
  const soleRecipient =
    batch.recipients.length === 1 ? batch.recipients[0] : undefined;
  const sendLabel = soleRecipient
    ? t("progress.sendTo", {
        name: soleRecipient.firstName || formatName(soleRecipient)
      })
    : t("progress.sendBatch", { index: batch.batchIndex + 1 });
  return (
    <>
      {!canSendText && (
        <Banner tone="error" icon="alert" message={t("compose.cannotSend")} />
      )}
      {isOverLimit && (
        <Banner
          tone="accent"
          icon="lock"
          message={t("progress.overFreeLimit", { max: FREE_RECIPIENT_LIMIT })}
          action={{
            label: t("common.upgrade"),
            onPress: () => dispatch(upgradeRequested("recipients"))
          }}
        />
      )}
      <View style={styles.buttons}>
        <Button
          variant="outline"
          label={t("progress.skip")}
          isDisabled={isSending}
          onPress={onSkip}
          style={styles.secondary}
        />
        <Button
          icon="send"
          label={sendLabel}
          isDisabled={!canSend}
          isBusy={isSending}
          onPress={onSend}
          style={styles.primary}
        />
      </View>
    </>
  );
}

export function SummaryFooter({ record, batches }: Send) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [requeueRest] = useAction(() =>
    dispatch(requeueUnsentBatches(record.id))
  );
  if (countRecipients(batches, UNSENT_STATUSES) === 0) {
    return <Button label={t("common.done")} onPress={navigation.goBack} />;
  }
  return (
    <View style={styles.buttons}>
      <Button
        variant="outline"
        label={t("common.done")}
        onPress={navigation.goBack}
        style={styles.secondary}
      />
      <Button
        icon="send"
        label={t("progress.sendRest")}
        onPress={requeueRest}
        style={styles.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.md },
  secondary: { minWidth: 96, maxWidth: "45%", paddingHorizontal: spacing.md },
  primary: { flex: 1, paddingHorizontal: spacing.md }
});
