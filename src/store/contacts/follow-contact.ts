import type { Recipient } from "core/database/schema";
import { normalizePhoneNumber, toDialString } from "shared/utils/phone-number";
import { foldText } from "shared/utils/text";
import { getContactNumbers } from "./directory";
import type { ContactNumber, Directory } from "./directory";
import { createRecipient, toRecipient } from "./recipients";

/**
 * Brings `link` up to date with the address book, and returns `link` itself if
 * nothing changed. Merges, re-syncs and restores change and reuse ids, so an id
 * counts only together with the number or the name.
 */
export function followContact<Link extends Recipient>(
  link: Link,
  directory: Directory
): Link {
  if (link.contactId === null) return link;
  const contact = directory.getContact(link.contactId);
  const linkedNumbers = contact ? getContactNumbers(contact) : [];

  const current = findCurrentRecipient(link, linkedNumbers, directory);
  if (current) {
    return isUpToDate(link, current) ? link : { ...link, ...current };
  }

  const isDeleted = directory.isComplete || contact?.name === link.displayName;
  return isDeleted && !link.isUnavailable
    ? { ...link, isUnavailable: true }
    : link;
}

/** Tries the kinds of evidence from the strongest to the weakest. */
function findCurrentRecipient(
  link: Recipient,
  linkedNumbers: readonly ContactNumber[],
  directory: Directory
): Recipient | undefined {
  const hasName = ({ contact }: ContactNumber) =>
    contact.name === link.displayName;
  const hasEntryId = ({ phone }: ContactNumber) =>
    phone.id === link.phoneNumberId;
  const findNumber = (entries: readonly ContactNumber[]) => {
    const entry = findEntryWithNumber(entries, link, directory.region);
    return entry && toRecipient(entry, link.phoneNumber);
  };

  const unchanged = findNumber(linkedNumbers.filter(hasName));
  if (unchanged) return unchanged;

  const candidates = directory.findCandidates(link.phoneNumber);
  const reidentified = findNumber(candidates.filter(hasName));
  if (reidentified) return reidentified;

  // The ids of an unavailable link are free for another contact to take.
  if (!link.isUnavailable) {
    const sameEntries = linkedNumbers.filter(hasEntryId);
    const renamed = findNumber(sameEntries);
    if (renamed) return renamed;

    // The label guards against an entry id that now names another of the
    // contact's numbers.
    const edited = sameEntries.find(
      (entry) => hasName(entry) && entry.phone.label === link.label
    );
    if (edited) return createRecipient(edited, directory.region);
  }

  // A contact that is only hidden has not been merged into a visible one.
  if (!directory.isComplete && linkedNumbers.length === 0) return undefined;

  // The name guards against another person who shares the number.
  const merged = candidates
    .filter(({ contact }) => areNamesCompatible(contact.name, link.displayName))
    .flatMap((entry) => findNumber([entry]) ?? []);
  const names = new Set(merged.map(({ displayName }) => displayName));
  return names.size === 1 ? merged[0] : undefined;
}

/**
 * Compares spellings before it parses, so that a change of `region` alone
 * never alters a stored number.
 */
function findEntryWithNumber(
  entries: readonly ContactNumber[],
  link: Recipient,
  region: string | null
) {
  const identicalEntries = entries.filter(
    ({ phone }) => phone.number === link.rawPhoneNumber
  );
  return (
    identicalEntries.find(({ phone }) => phone.id === link.phoneNumberId) ??
    identicalEntries[0] ??
    entries.find(
      ({ phone }) =>
        toDialString(phone.number) === toDialString(link.rawPhoneNumber) ||
        normalizePhoneNumber(phone.number, region) === link.phoneNumber
    )
  );
}

/** Whether one name has every word of the other, as "Ana Silva" has "Ana". */
function areNamesCompatible(firstName: string, secondName: string) {
  const firstWords = getNameWords(firstName);
  const secondWords = getNameWords(secondName);
  if (firstWords.length === 0 || secondWords.length === 0) return false;
  return (
    firstWords.every((word) => secondWords.includes(word)) ||
    secondWords.every((word) => firstWords.includes(word))
  );
}

function getNameWords(name: string): string[] {
  return foldText(name).match(/[\p{L}\p{N}]+/gu) ?? [];
}

function isUpToDate(link: Recipient, current: Recipient) {
  const fieldNames = Object.keys(current) as (keyof Recipient)[];
  return fieldNames.every((name) => link[name] === current[name]);
}
