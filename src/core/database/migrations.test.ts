import {
  generateSQLiteDrizzleJson,
  generateSQLiteMigration
} from "drizzle-kit/api";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { createFakeDatabase } from "test/fakes/database";
import { applyMigrations } from "./migrate";
import scripts from "./migrations/scripts.json";
import * as schema from "./schema";

function readMigrationFiles(directory, suffix) {
  const directoryPath = path.join(__dirname, "migrations", directory);
  return readdirSync(directoryPath)
    .filter((fileName) => fileName.endsWith(suffix))
    .sort()
    .map((fileName) =>
      readFileSync(path.join(directoryPath, fileName), "utf8")
    );
}

/** The columns, indices and foreign keys that `migrationScripts` create. */
async function describeSchema(migrationScripts) {
  const database = createFakeDatabase();
  await applyMigrations(await database.open(), migrationScripts);
  return database.inspect(`
    select t.name, c.name, c.type || c."notnull" || c.pk
      from sqlite_master t, pragma_table_info(t.name) c
    union all select t.name, k."from", k."table" || k."to" || k.on_delete
      from sqlite_master t, pragma_foreign_key_list(t.name) k
    union all select tbl_name, name, sql
      from sqlite_master where type = 'index' and sql is not null
    order by 1, 2, 3`);
}

describe("scripts.json", () => {
  test("equals the .sql files", () => {
    expect(scripts).toEqual(readMigrationFiles(".", ".sql"));
  });

  test("creates what schema.ts declares", async () => {
    const expectedScripts = await generateSQLiteMigration(
      await generateSQLiteDrizzleJson({}),
      await generateSQLiteDrizzleJson(schema, undefined, "snake_case")
    );
    expect(await describeSchema(scripts)).toEqual(
      await describeSchema(expectedScripts)
    );
  });
});

describe("applyMigrations", () => {
  const FIRST_SCRIPT = `
    create table parents (id integer primary key);
    create table children (parent_id references parents on delete cascade);
    insert into parents values (1);
    insert into children values (1);`;

  async function openFirstVersion() {
    const connection = await createFakeDatabase().open();
    await applyMigrations(connection, [FIRST_SCRIPT]);
    await connection.execute("PRAGMA foreign_keys = ON");
    return connection;
  }

  test("keeps the children of a table that a script rebuilds", async () => {
    const connection = await openFirstVersion();
    await applyMigrations(connection, [
      FIRST_SCRIPT,
      `create table rebuilt (id integer primary key);
       insert into rebuilt select * from parents;
       drop table parents;
       alter table rebuilt rename to parents;`
    ]);
    expect(await connection.query("select * from children", [])).toEqual([[1]]);
  });

  test("undoes every new script when one fails", async () => {
    const connection = await openFirstVersion();
    const failingScripts = [FIRST_SCRIPT, "delete from children", "invalid"];
    await expect(applyMigrations(connection, failingScripts)).rejects.toThrow();
    expect(await connection.query("select * from children", [])).toEqual([[1]]);
    expect(await connection.query("PRAGMA user_version", [])).toEqual([[1]]);
  });
});
