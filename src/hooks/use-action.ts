import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState
} from "react";
import type { TranslationKey } from "core/i18n/translations";
import { useTranslation } from "core/i18n/use-translation";
import { hideToast, showToast } from "shared/components/toast/toast";
import { PremiumRequiredError } from "store/premium/limits";
import { upgradeRequested } from "store/premium/slice";
import { useAppDispatch } from "./use-store";

/**
 * Wraps a user action that can fail. The returned function is stable, never
 * rejects, and resolves to whether `action` completed. A call is ignored while
 * the last one runs. A free limit opens the Upgrade drawer; any other error
 * shows `errorKey` with Retry, which runs the latest `action`.
 */
export function useAction<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => Promise<unknown>,
  errorKey: TranslationKey = "errors.save"
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isRunning, setIsRunning] = useState(false);
  const status = useRef<"idle" | "running" | "failed">("idle");
  const latestAction = useRef(action);
  useLayoutEffect(() => {
    latestAction.current = action;
  });

  // Retry must not act on behalf of a page or drawer that is gone.
  useEffect(
    () => () => {
      if (status.current === "failed") hideToast();
    },
    []
  );

  const run = useCallback(
    async function runAction(...parameters: Arguments): Promise<boolean> {
      if (status.current === "running") return false;
      // The last failure's Retry must not repeat an action that then succeeds.
      if (status.current === "failed") hideToast();
      status.current = "running";
      setIsRunning(true);
      try {
        await latestAction.current(...parameters);
        status.current = "idle";
        return true;
      } catch (error) {
        if (error instanceof PremiumRequiredError) {
          status.current = "idle";
          dispatch(upgradeRequested(error.feature));
        } else {
          status.current = "failed";
          const onPress = () => runAction(...parameters);
          const retry = { label: t("common.retry"), onPress };
          showToast({ icon: "alert", message: t(errorKey), action: retry });
        }
        return false;
      } finally {
        setIsRunning(false);
      }
    },
    [dispatch, errorKey, t]
  );

  return [run, isRunning] as const;
}
