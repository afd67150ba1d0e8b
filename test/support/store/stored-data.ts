import { groupItems } from "core/collections";
import { createDatabase } from "core/database/database";
import { readGroups, readMembers } from "core/database/group-repository";
import { readReports } from "core/database/report-repository";
import { readHistoryPage, readSend } from "core/database/send-repository";
import { readTemplates } from "core/database/template-repository";
import { selectMembers } from "store/groups/selectors";
import type { FakeDatabase } from "test/fakes/database";
import type { TestApp } from "./test-app";

const NO_LIMIT = Number.MAX_SAFE_INTEGER;

/** Every table's rows, in insertion order. */
export async function dumpTables(database: FakeDatabase) {
  const tableRows = await database.inspect(
    "select name from sqlite_master where type = 'table' order by name"
  );
  const tables: Record<string, unknown[][]> = {};
  for (const [name] of tableRows) {
    tables[String(name)] = await database.inspect(
      `select * from "${name}" order by rowid`
    );
  }
  return tables;
}

/** Reads through the repositories, beside the app's own connection. */
export function readStoredData({ services }: TestApp) {
  const database = createDatabase(async () => ({
    execute: async () => undefined,
    query: services.database.inspect
  }));
  return database.read(async (queries) => {
    const records = await readHistoryPage(queries, undefined, NO_LIMIT);
    return {
      groups: await readGroups(queries),
      members: await readMembers(queries),
      reports: await readReports(queries),
      sends: await Promise.all(records.map(({ id }) => readSend(queries, id))),
      templates: await readTemplates(queries)
    };
  });
}

/** History and templates load on demand, so only the loaded ones count. */
export async function expectStoreToEqualDatabase(app: TestApp) {
  const stored = await readStoredData(app);
  const state = app.getState();
  const { activeSend, recordsById } = state.sends;
  const membersByGroupId = groupItems(stored.members, ({ groupId }) => groupId);

  expect(state.groups.groupsById).toEqual(indexById(stored.groups));
  for (const { id } of stored.groups) {
    expect(selectMembers(state, id)).toEqual(membersByGroupId.get(id) ?? []);
  }
  expect(state.reports.reportsById).toEqual(indexById(stored.reports));
  expect(indexById(stored.templates)).toMatchObject(
    state.templates.templatesById
  );
  expect(indexById(stored.sends.map(({ record }) => record))).toMatchObject(
    recordsById
  );
  if (activeSend) expect(stored.sends).toContainEqual(activeSend);
}

function indexById(rows: { id: string }[]) {
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}
