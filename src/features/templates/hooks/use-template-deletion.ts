import type { Template } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { useAction } from "hooks/use-action";
import { useAppDispatch } from "hooks/use-store";
import { useUndoToast } from "hooks/use-undo-toast";
import { commitTemplate, deleteTemplate } from "store/templates/thunks";

/** Returns the action that deletes a template and offers Undo. */
export function useTemplateDeletion(onDeleted?: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const [deleteWithUndo] = useAction(async (template: Template) => {
    await dispatch(deleteTemplate(template.id));
    showUndoToast(t("templates.deleted"), commitTemplate(template));
    onDeleted?.();
  });
  return deleteWithUndo;
}
