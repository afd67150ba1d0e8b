import { groupItems } from "core/collections";
import { toDialString } from "shared/utils/phone-number";
import type { ContactNumber, Directory } from "store/contacts/directory";
import { followContact } from "store/contacts/follow-contact";
import { toRecipient } from "store/contacts/recipients";
import { createSelection, subtractSelection } from "store/contacts/selection";
import type { Selection } from "store/contacts/selection";

/**
 * Applies to `nextBase` the changes that turned `base` into `selection`. Each
 * change follows its person, whose id in `directory` can be a new one.
 */
export function rebaseSelection(
  { base, selection }: { base: Selection; selection: Selection },
  nextBase: Selection,
  directory: Directory
): Selection {
  if (selection === base) return nextBase;
  const added = followEntries(subtractSelection(selection, base), directory);
  const removed = followEntries(subtractSelection(base, selection), directory);
  return groupItems(
    [
      ...subtractSelection(nextBase, removed),
      ...subtractSelection(added, nextBase)
    ],
    ({ contact }) => contact.id
  );
}

function followEntries(entries: ContactNumber[], directory: Directory) {
  const recipients = entries.map((entry) => {
    // The dial string identifies the number well enough, and needs no parse.
    const recipient = toRecipient(entry, toDialString(entry.phone.number));
    return followContact(recipient, directory);
  });
  return createSelection(recipients, directory);
}
