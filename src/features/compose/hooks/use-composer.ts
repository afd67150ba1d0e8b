import type { SendStatus } from "core/database/schema";
import { useAction } from "hooks/use-action";
import { useAppDispatch } from "hooks/use-store";
import { openNextComposer, recordBatchResult } from "store/sends/thunks";
import type { BatchResult } from "store/sends/thunks";

/**
 * Returns the function that opens a send's next composer and records its result.
 * That function rejects only if no composer was opened. A result that cannot be
 * stored gets its own Retry, which opens no composer, and resolves to undefined.
 */
export function useComposer() {
  const dispatch = useAppDispatch();
  const [recordResult] = useAction(
    (sendId: string, result: BatchResult) =>
      dispatch(recordBatchResult(sendId, result)),
    "errors.result"
  );

  return async function sendNextBatch(
    sendId: string
  ): Promise<SendStatus | undefined> {
    const result = await dispatch(openNextComposer(sendId));
    return result && (await recordResult(sendId, result))
      ? result.status
      : undefined;
  };
}
