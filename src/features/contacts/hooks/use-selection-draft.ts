import { useCallback, useMemo, useState } from "react";
import type { Recipient } from "core/database/schema";
import { rebaseSelection } from "features/contacts/utils/rebase-selection";
import { useAppSelector } from "hooks/use-store";
import { countPeople, isAvailable } from "store/contacts/recipients";
import {
  countSelectedNumbers,
  createSelection,
  findRecipients,
  subtractSelection
} from "store/contacts/selection";
import type { Selection } from "store/contacts/selection";
import { selectDirectory } from "store/contacts/selectors";

export type UpdateSelection = (
  getNext: (current: Selection) => Selection
) => void;

/**
 * The ticks of a selection page, starting from `recipients`. The user's changes
 * survive a new read of the address book. Recipients that the address book does
 * not list cannot be unticked, so they are kept and counted.
 */
export function useSelectionDraft<Link extends Recipient>(
  recipients: readonly Link[]
) {
  const directory = useAppSelector(selectDirectory);
  const base = useMemo(
    () => createSelection(recipients, directory),
    [recipients, directory]
  );
  const unlisted = useMemo(() => {
    const listed = new Set(
      findRecipients(recipients, [...base.values()].flat())
    );
    return recipients.filter((recipient) => !listed.has(recipient));
  }, [recipients, base]);

  const [draft, setDraft] = useState({ base, selection: base });
  if (draft.base !== base) {
    setDraft({
      base,
      selection: rebaseSelection(draft, base, directory)
    });
  }
  const { selection } = draft;
  const updateSelection = useCallback<UpdateSelection>(
    (getNext) =>
      setDraft((current) => ({
        ...current,
        selection: getNext(current.selection)
      })),
    []
  );

  const otherPeople = unlisted.filter(
    ({ contactId }) => !selection.has(contactId ?? "")
  );
  return {
    selection,
    updateSelection,
    hasChanges: selection !== base,
    contactCount: selection.size + countPeople(otherPeople),
    numberCount:
      countSelectedNumbers(selection) + unlisted.filter(isAvailable).length,
    getChange: () => ({
      added: subtractSelection(selection, base),
      removed: findRecipients(recipients, subtractSelection(base, selection))
    })
  };
}

export type SelectionDraft = ReturnType<typeof useSelectionDraft<Recipient>>;
