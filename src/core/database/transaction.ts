import type { DatabaseConnection } from "core/services/database-connection";

export async function runTransaction<Result>(
  connection: DatabaseConnection,
  task: () => Promise<Result>
): Promise<Result> {
  try {
    // If an earlier ROLLBACK failed, BEGIN fails and the ROLLBACK is repeated.
    await connection.execute("BEGIN");
    const result = await task();
    await connection.execute("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails.
    await connection.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
