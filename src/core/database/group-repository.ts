import { eq, inArray, sql } from "drizzle-orm";
import { getChangedItems } from "core/collections";
import { selectIds, upsertRows } from "./bulk";
import type { Queries } from "./database";
import { groupMembers, groups, settings } from "./schema";
import type { Group, GroupMember } from "./schema";

const MEMBER_PAGE_SIZE = 1000;

export function readGroups(queries: Queries): Promise<Group[]> {
  return queries.select().from(groups);
}

/** Reads in pages, so that mapping the rows never blocks the screen for long. */
export async function readMembers(queries: Queries): Promise<GroupMember[]> {
  const members: GroupMember[] = [];
  let page: GroupMember[];
  do {
    page = await queries
      .select()
      .from(groupMembers)
      .orderBy(sql`rowid`)
      .limit(MEMBER_PAGE_SIZE)
      .offset(members.length);
    members.push(...page);
  } while (page.length === MEMBER_PAGE_SIZE);
  return members;
}

export async function readImportDone(queries: Queries): Promise<boolean> {
  const [row] = await queries.select().from(settings);
  return row?.importDone ?? false;
}

export async function writeImportDone(queries: Queries): Promise<void> {
  await upsertRows(
    queries,
    settings,
    [settings.id],
    [{ id: 1, importDone: true }]
  );
}

export async function writeGroups(queries: Queries, rows: readonly Group[]) {
  await upsertRows(queries, groups, [groups.id], rows);
}

/** Writes only the rows that differ between `previous` and `next`. */
export async function writeMembers(
  queries: Queries,
  previous: readonly GroupMember[],
  next: readonly GroupMember[]
) {
  const nextIds = new Set(next.map((member) => member.id));
  const removedIds = previous
    .map((member) => member.id)
    .filter((id) => !nextIds.has(id));
  if (removedIds.length > 0) {
    await queries
      .delete(groupMembers)
      .where(inArray(groupMembers.id, selectIds(removedIds)));
  }
  await upsertRows(
    queries,
    groupMembers,
    [groupMembers.id],
    getChangedItems(previous, next)
  );
}

/** Foreign keys delete the members and detach the send records. */
export async function deleteGroupRow(queries: Queries, groupId: string) {
  await queries.delete(groups).where(eq(groups.id, groupId));
}
