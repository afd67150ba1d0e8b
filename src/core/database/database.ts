import { Mutex } from "async-mutex";
import { drizzle } from "drizzle-orm/sqlite-proxy";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { DatabaseConnection } from "core/services/database-connection";
import { applyMigrations } from "./migrate";

export type Queries = Pick<
  SqliteRemoteDatabase,
  "select" | "insert" | "update" | "delete" | "run"
>;

export interface Database {
  read<Result>(task: (queries: Queries) => Promise<Result>): Promise<Result>;
  /** Runs `task` in one transaction. */
  write<Result>(task: (queries: Queries) => Promise<Result>): Promise<Result>;
}

/**
 * Opens and migrates the database on first use, and again after a failed
 * attempt. Tasks run one at a time, because overlapping transactions on one
 * connection roll each other back.
 */
export function createDatabase(
  openConnection: () => Promise<DatabaseConnection>
): Database {
  const mutex = new Mutex();
  let client: SqliteRemoteDatabase | undefined;

  async function getClient() {
    client ??= await createClient(await openConnection());
    return client;
  }

  return {
    read: (task) => mutex.runExclusive(async () => task(await getClient())),
    write: (task) =>
      mutex.runExclusive(async () => (await getClient()).transaction(task))
  };
}

async function createClient(connection: DatabaseConnection) {
  await applyMigrations(connection);
  await connection.execute("PRAGMA foreign_keys = ON");
  return drizzle(
    async (statement, parameters, method) => {
      const rows = await connection.query(statement, parameters);
      return { rows: method === "get" ? (rows[0] ?? []) : rows };
    },
    { casing: "snake_case" }
  );
}
