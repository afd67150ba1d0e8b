import type { SendStatus } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { useAppDispatch } from "hooks/use-store";
import { showToast } from "shared/components/toast/toast";
import { openNextComposer, recordBatchResult } from "store/sends/thunks";
import type { BatchResult } from "store/sends/thunks";

/**
 * Returns the function that opens a send's next composer and records its result.
 * That function rejects only if no composer was opened. A result that cannot be
 * stored resolves to undefined and gets its own Retry, which opens no composer
 * and outlives the page.
 */
export function useComposer() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function recordResult(
    sendId: string,
    result: BatchResult
  ): Promise<SendStatus | undefined> {
    try {
      await dispatch(recordBatchResult(sendId, result));
      return result.status;
    } catch {
      const onPress = () => recordResult(sendId, result);
      showToast({
        icon: "alert",
        message: t("errors.result"),
        action: { label: t("common.retry"), onPress }
      });
      return undefined;
    }
  }

  return async function sendNextBatch(sendId: string) {
    const result = await dispatch(openNextComposer(sendId));
    return result && recordResult(sendId, result);
  };
}
