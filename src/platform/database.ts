import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type {
  DatabaseConnection,
  SqlValue
} from "core/services/database-connection";

export async function openSqliteDatabase(
  fileName: string
): Promise<DatabaseConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    execute: (script) => database.execAsync(script),
    query: (statement, parameters) => runQuery(database, statement, parameters)
  };
}

async function runQuery(
  database: SQLiteDatabase,
  source: string,
  parameters: SqlValue[]
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(source);
  let rows: SqlValue[][];
  try {
    // A raw result keeps both columns when a join repeats a column name.
    const result =
      await statement.executeForRawResultAsync<Record<string, SqlValue>>(
        parameters
      );
    rows = await result.getAllAsync();
  } catch (error) {
    // After a failure, finalizeAsync rejects too, with a less specific error.
    await statement.finalizeAsync().catch(() => undefined);
    throw error;
  }
  await statement.finalizeAsync();
  return rows;
}
