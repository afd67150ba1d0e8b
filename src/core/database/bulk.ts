// Rows travel as one JSON parameter, which avoids SQLite's limit of 32,766
// variables and the cost of binding each value.
import { getTableColumns, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import { chunkItems } from "core/collections";
import type { Queries } from "./database";

const ROWS_PER_STATEMENT = 1000;

/** Inserts `rows`, and overwrites in place those whose `primaryKey` exists. */
export async function upsertRows<Table extends SQLiteTable>(
  queries: Queries,
  table: Table,
  primaryKey: SQLiteColumn[],
  rows: readonly Table["$inferSelect"][]
): Promise<void> {
  const fieldNames = Object.keys(getTableColumns(table));
  const values = sql.raw(
    fieldNames.map((name) => `value ->> '${name}'`).join(", ")
  );
  const set = Object.fromEntries(
    fieldNames.map((name) => [name, getExcludedValue(name)])
  );
  for (const chunk of chunkItems(rows, ROWS_PER_STATEMENT)) {
    // `where true` resolves SQLite's ambiguity between a join and `on conflict`.
    await queries
      .insert<SQLiteTable>(table)
      .select(
        sql`select ${values} from json_each(${JSON.stringify(chunk)}) where true`
      )
      .onConflictDoUpdate({ target: primaryKey, set });
  }
}

/** A subquery for `inArray` that takes any number of `ids`. */
export function selectIds(ids: readonly string[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(ids)}))`;
}

function getExcludedValue(fieldName: string): SQL {
  return sql`excluded.${sql.identifier(toSnakeCase(fieldName))}`;
}
