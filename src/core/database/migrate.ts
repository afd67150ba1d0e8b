import type { DatabaseConnection } from "core/services/database-connection";
import migrationScripts from "./migrations/scripts.json";
import { runTransaction } from "./transaction";

export class DatabaseTooNewError extends Error {}

/** Applies each script that `PRAGMA user_version` does not count yet. */
export async function applyMigrations(
  connection: DatabaseConnection,
  scripts: readonly string[] = migrationScripts
): Promise<void> {
  const [versionRow] = await connection.query("PRAGMA user_version", []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > scripts.length) {
    throw new DatabaseTooNewError(
      `user_version ${storedVersion} exceeds the supported ${scripts.length}`
    );
  }
  if (storedVersion === scripts.length) return;

  // With foreign keys on, a script that rebuilds a table deletes its children.
  await connection.execute("PRAGMA foreign_keys = OFF");
  await runTransaction(connection, async () => {
    for (const script of scripts.slice(storedVersion)) {
      await connection.execute(script);
    }
    await connection.execute(`PRAGMA user_version = ${scripts.length}`);
  });
}
