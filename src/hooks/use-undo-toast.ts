import { useTranslation } from "core/i18n/use-translation";
import { showToast } from "shared/components/toast/toast";
import type { AppThunk } from "store/types";
import { useAction } from "./use-action";
import { useServices } from "./use-services";
import { useAppDispatch } from "./use-store";

/** Returns the function that confirms a removal and offers `undoThunk`. */
export function useUndoToast() {
  const { t } = useTranslation();
  const { host } = useServices();
  const dispatch = useAppDispatch();
  const [undo] = useAction((undoThunk: AppThunk) => dispatch(undoThunk));

  return function showUndoToast(message: string, undoThunk: AppThunk) {
    host.playHaptic("removal");
    const action = { label: t("common.undo"), onPress: () => undo(undoThunk) };
    showToast({ icon: "delete", message, action });
  };
}
