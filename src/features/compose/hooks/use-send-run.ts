import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useAction } from "hooks/use-action";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { selectDirectory } from "store/contacts/selectors";
import { selectExcessRecipientCount } from "store/premium/selectors";
import { findNextBatch } from "store/sends/batches";
import { selectActiveSend } from "store/sends/selectors";
import { refreshSend, skipBatch } from "store/sends/thunks";
import { useComposer } from "./use-composer";

/** Lets the last composer finish closing, and gives time to tap Stop or Skip. */
const AUTO_ADVANCE_DELAY_MS = 900;

/** Steps through the batches of the send `sendId`. */
export function useSendRun(sendId: string) {
  const dispatch = useAppDispatch();
  const sendNextBatch = useComposer();
  const isFocused = useIsFocused();
  const directory = useAppSelector(selectDirectory);
  const send = useAppSelector((state) => selectActiveSend(state, sendId));
  const isOverLimit = useAppSelector(
    (state) =>
      selectExcessRecipientCount(state, send?.record.recipientCount ?? 0) > 0
  );
  const isDeviceReady = useAppSelector(
    (state) => state.app.canSendText && state.contacts.status !== "loading"
  );
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [loadAttempt, setLoadAttempt] = useState(0);
  const [openBatchIndex, setOpenBatchIndex] = useState<number | null>(null);
  const [isAdvancing, setIsAdvancing] = useState(false);

  // While its composer is open, a batch is stored as unconfirmed but is still
  // the current one.
  const currentBatch =
    send &&
    (openBatchIndex === null
      ? findNextBatch(send.batches)
      : send.batches[openBatchIndex]);
  const canSend = currentBatch !== undefined && isDeviceReady && !isOverLimit;

  useEffect(() => {
    if (!isFocused) return;
    dispatch(refreshSend(sendId)).catch(() => setHasLoadFailed(true));
  }, [dispatch, sendId, directory, isFocused, loadAttempt]);

  const [sendCurrent, isSending] = useAction(async () => {
    if (!canSend) return;
    setIsAdvancing(false);
    setOpenBatchIndex(currentBatch.batchIndex);
    try {
      setIsAdvancing((await sendNextBatch(sendId)) === "sent");
    } finally {
      setOpenBatchIndex(null);
    }
  });

  const [skipCurrent] = useAction(async () => {
    setIsAdvancing(false);
    if (currentBatch)
      await dispatch(skipBatch(sendId, currentBatch.batchIndex));
  });

  // After the summary or a visit to another page, the run waits for a tap.
  if (isAdvancing && !isSending && !(isFocused && canSend))
    setIsAdvancing(false);

  const shouldAdvance = isAdvancing && !isSending;
  useEffect(() => {
    if (!shouldAdvance) return;
    const timer = setTimeout(sendCurrent, AUTO_ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldAdvance, sendCurrent, currentBatch]);

  return {
    send,
    currentBatch,
    canSend,
    isOverLimit,
    isSending,
    hasLoadFailed,
    sendCurrent,
    skipCurrent,
    stopAdvancing: () => setIsAdvancing(false),
    reload() {
      setHasLoadFailed(false);
      setLoadAttempt(loadAttempt + 1);
    }
  };
}
