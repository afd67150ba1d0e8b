import { sql } from "drizzle-orm";
import { createFakeDatabase } from "test/fakes/database";
import { upsertRows } from "./bulk";
import { createDatabase } from "./database";
import { templates } from "./schema";
import { readTemplates, writeTemplate } from "./template-repository";

const TEMPLATE = { id: "1", title: "a", body: "b", createdAt: 1, updatedAt: 2 };

const insertTemplate = (queries) => writeTemplate(queries, TEMPLATE);

test("a failed write does not roll back an overlapping one", async () => {
  const database = createDatabase(createFakeDatabase().open);
  const results = await Promise.allSettled([
    database.write(insertTemplate),
    database.write((queries) => queries.run(sql`invalid`))
  ]);
  expect(results).toMatchObject([
    { status: "fulfilled" },
    { status: "rejected" }
  ]);
  expect(await database.read(readTemplates)).toEqual([TEMPLATE]);
});

test("a failed ROLLBACK hides no error and blocks no later retry", async () => {
  const fakeDatabase = createFakeDatabase();
  const database = createDatabase(fakeDatabase.open);
  fakeDatabase.failStatement(1, /^ROLLBACK/);
  await expect(
    database.write(() => Promise.reject(new Error("disk is full")))
  ).rejects.toThrow("disk is full");
  await expect(database.write(insertTemplate)).rejects.toThrow("transaction");
  await database.write(insertTemplate);
  expect(await database.read(readTemplates)).toEqual([TEMPLATE]);
});

test("upsertRows takes more values than SQLite has variables", async () => {
  const database = createDatabase(createFakeDatabase().open);
  const rows = Array.from({ length: 7000 }, (_, index) => ({
    ...TEMPLATE,
    id: String(index)
  }));
  await database.write((queries) =>
    upsertRows(queries, templates, [templates.id], rows)
  );
  expect(await database.read(readTemplates)).toHaveLength(rows.length);
});
