import type { Group } from "core/database/schema";
import {
  collapseWhitespace,
  createTextSchema,
  getTextError
} from "shared/utils/text-schema";
import type { TextError } from "shared/utils/text-schema";

export const MAX_GROUP_NAME_LENGTH = 50;

const groupNameSchema = createTextSchema(MAX_GROUP_NAME_LENGTH);

export type GroupNameError = TextError | "duplicate";

export function cleanGroupName(name: string) {
  return collapseWhitespace(name.normalize("NFC"));
}

/** Equal for names that differ only in case, spacing or invisible characters. */
export function getNameKey(name: string) {
  const visibleName = name.normalize("NFKC").replace(/\p{Cf}/gu, "");
  // Upper-casing first also folds ß and the final sigma. Lower-casing İ leaves
  // a combining dot.
  return collapseWhitespace(visibleName)
    .toUpperCase()
    .toLowerCase()
    .replaceAll("i\u0307", "i");
}

/** `groupId` names the group that is being renamed, if any. */
export function getGroupNameError(
  name: string,
  groups: readonly Group[],
  groupId?: string
): GroupNameError | undefined {
  const textError = getTextError(groupNameSchema, cleanGroupName(name));
  if (textError) return textError;
  const nameKey = getNameKey(name);
  const isDuplicate = groups.some(
    (group) => group.nameKey === nameKey && group.id !== groupId
  );
  return isDuplicate ? "duplicate" : undefined;
}

/** Shortens `title` to the limit, and numbers it until its key is unused. */
export function createUniqueName(title: string, usedKeys: ReadonlySet<string>) {
  const characters = [...cleanGroupName(title)];
  for (let ordinal = 1; ; ordinal++) {
    const suffix = ordinal === 1 ? "" : ` ${ordinal}`;
    const stem = characters.slice(0, MAX_GROUP_NAME_LENGTH - suffix.length);
    const name = stem.join("").trimEnd() + suffix;
    if (!usedKeys.has(getNameKey(name))) return name;
  }
}
