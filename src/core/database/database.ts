import { Mutex } from "async-mutex";
import { drizzle } from "drizzle-orm/sqlite-proxy";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { DatabaseConnection } from "core/services/database-connection";
import { applyMigrations } from "./migrate";
import { runTransaction } from "./transaction";

export type Queries = Pick<
  SqliteRemoteDatabase,
  "select" | "insert" | "update" | "delete" | "run"
>;

export interface Database {
  read<Result>(task: (queries: Queries) => Promise<Result>): Promise<Result>;
  /** Runs `task` in one transaction. */
  write<Result>(task: (queries: Queries) => Promise<Result>): Promise<Result>;
}

interface Client {
  connection: DatabaseConnection;
  queries: Queries;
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
  let client: Client | undefined;

  function runExclusive<Result>(task: (client: Client) => Promise<Result>) {
    return mutex.runExclusive(async () => {
      client ??= await createClient(await openConnection());
      return task(client);
    });
  }

  return {
    read: (task) => runExclusive(({ queries }) => task(queries)),
    write: (task) =>
      runExclusive(({ connection, queries }) =>
        runTransaction(connection, () => task(queries))
      )
  };
}

async function createClient(connection: DatabaseConnection): Promise<Client> {
  await applyMigrations(connection);
  await connection.execute("PRAGMA foreign_keys = ON");
  const queries = drizzle(
    async (statement, parameters, method) => {
      const rows = await connection.query(statement, parameters);
      return { rows: method === "get" ? (rows[0] ?? []) : rows };
    },
    // The driver reads `casing` only from its third argument.
    undefined,
    { casing: "snake_case" }
  );
  return { connection, queries };
}
