export type SqlValue = string | number | null;

/** One SQLite connection. The caller serializes statements. */
export interface DatabaseConnection {
  /** Runs one or more statements that have no parameters and no result. */
  execute(script: string): Promise<void>;
  /** Runs one statement. Each result row lists its values in column order. */
  query(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
