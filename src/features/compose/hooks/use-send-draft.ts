import { useNavigation } from "@react-navigation/native";
import type { SendStatus } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import type { StackNavigation } from "core/routes";
import { useAppDispatch } from "hooks/use-store";
import { showToast } from "shared/components/toast/toast";
import type { SendDraft } from "store/sends/draft";
import { createSend } from "store/sends/thunks";
import { useComposer } from "./use-composer";

const RESULT_TOASTS = {
  sent: { icon: "success", key: "compose.resultSent" },
  unknown: { icon: "send", key: "status.unknown" },
  cancelled: { icon: "info", key: "compose.resultCancelled" },
  failed: { icon: "alert", key: "compose.resultFailed" }
} as const;

/**
 * Returns the function that stores a draft as a send, then opens its composer
 * or, for several batches, the progress page.
 */
export function useSendDraft(allowLeaving: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const sendNextBatch = useComposer();

  function showResult(status: SendStatus, draft: SendDraft) {
    const { icon, key } = RESULT_TOASTS[status];
    const { groupId, groupName, body, mode } = draft;
    // `navigate` would give these recipients to a Compose page that is open.
    const reopen = () =>
      navigation.push("Compose", {
        groupId,
        groupName,
        body,
        mode,
        recipients: [...draft.recipients]
      });
    const isUnsent = status === "cancelled" || status === "failed";
    showToast({
      icon,
      message: t(key),
      action: isUnsent
        ? { label: t("compose.reopen"), onPress: reopen }
        : undefined
    });
  }

  // Never rejects after the send is stored: a Retry would store it again.
  return async function sendDraft(draft: SendDraft) {
    const { record } = await dispatch(createSend(draft));
    function showProgress() {
      if (navigation.isFocused())
        navigation.replace("SendProgress", { sendId: record.id });
    }
    allowLeaving();
    if (record.batchCount > 1) return showProgress();
    try {
      const status = await sendNextBatch(record.id);
      if (status) showResult(status, draft);
      if (navigation.isFocused()) navigation.goBack();
    } catch {
      showToast({ icon: "alert", message: t("errors.open") });
      showProgress();
    }
  };
}
