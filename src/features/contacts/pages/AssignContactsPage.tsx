import { useState } from "react";
import { useTranslation } from "core/i18n/use-translation";
import type { PageProps } from "core/routes";
import { SelectionPage } from "features/contacts/components/SelectionPage";
import { useSelectionDraft } from "features/contacts/hooks/use-selection-draft";
import { useAction } from "hooks/use-action";
import { useDiscardGuard } from "hooks/use-discard-guard";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { assignContacts } from "store/groups/member-thunks";
import { selectMembers } from "store/groups/selectors";

export function AssignContactsPage({
  navigation,
  route
}: PageProps<"AssignContacts">) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useSelectionDraft(
    useAppSelector((state) => selectMembers(state, groupId))
  );
  const allowLeaving = useDiscardGuard(draft.hasChanges);
  const [progress, setProgress] = useState(0);

  const [save, isSaving] = useAction(async () => {
    if (draft.hasChanges) {
      await dispatch(assignContacts(groupId, draft.getChange(), setProgress));
    }
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <SelectionPage
      title={t("contacts.assignTitle")}
      draft={draft}
      isSaving={isSaving}
      progress={progress}
      onDone={save}
    />
  );
}
