import initSqlJs, { type Database } from "sql.js";
import type {
  DatabaseConnection,
  SqlValue
} from "core/services/database-connection";

export interface FakeDatabase {
  /** Every statement or script that a connection received, in order. */
  readonly statements: string[];
  /** Opens a connection to the stored data, after closing the previous one. */
  open(): Promise<DatabaseConnection>;
  /**
   * Closes the connection as a kill does: an open transaction rolls back, and
   * the connection's later calls never settle.
   */
  disconnect(): void;
  /**
   * Makes one statement reject: the `ordinal`th from now (1 is the next one)
   * among those that match `pattern`.
   */
  failStatement(ordinal: number, pattern?: RegExp): void;
  /** Cancels `failStatement`. Returns whether the failure was still pending. */
  cancelFailure(): boolean;
  /** While true, `open` rejects. */
  setOpenFailing(isOpenFailing: boolean): void;
  /** Runs a statement that is neither logged nor failed. */
  inspect(statement: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
}

export function createFakeDatabase(): FakeDatabase {
  const statements: string[] = [];
  let engine: Database | undefined;
  let activeConnection: DatabaseConnection | undefined;
  let failure: { remainingCount: number; pattern: RegExp } | undefined;
  let isOpenFailing = false;

  async function getEngine(): Promise<Database> {
    const sqlJs = await initSqlJs();
    engine ??= new sqlJs.Database();
    return engine;
  }

  function disconnect() {
    activeConnection = undefined;
    // SAVEPOINT starts a transaction if none is open, so ROLLBACK cannot fail.
    engine?.exec("SAVEPOINT disconnect; ROLLBACK; PRAGMA foreign_keys = OFF");
  }

  function recordStatement(statement: string) {
    statements.push(statement);
    if (!failure?.pattern.test(statement)) return;
    failure.remainingCount -= 1;
    if (failure.remainingCount === 0) {
      failure = undefined;
      throw new Error(`failStatement rejected: ${statement}`);
    }
  }

  function createConnection(database: Database): DatabaseConnection {
    async function run<Result>(statement: string, task: () => Result) {
      if (connection !== activeConnection) return new Promise<never>(() => {});
      recordStatement(statement);
      return task();
    }

    const connection: DatabaseConnection = {
      execute: (script) => run(script, () => void database.exec(script)),
      query: (statement, parameters) =>
        run(statement, () => readRows(database, statement, parameters))
    };
    return connection;
  }

  return {
    statements,
    disconnect,
    async open() {
      if (isOpenFailing) throw new Error("open failed: isOpenFailing is true");
      const database = await getEngine();
      disconnect();
      activeConnection = createConnection(database);
      return activeConnection;
    },
    failStatement(ordinal, pattern = /^/) {
      failure = { remainingCount: ordinal, pattern };
    },
    cancelFailure() {
      const wasPending = failure !== undefined;
      failure = undefined;
      return wasPending;
    },
    setOpenFailing(value) {
      isOpenFailing = value;
    },
    inspect: async (statement, parameters = []) =>
      readRows(await getEngine(), statement, parameters)
  };
}

function readRows(
  database: Database,
  statement: string,
  parameters: SqlValue[]
): SqlValue[][] {
  const [result] = database.exec(statement, parameters);
  // The schema has no BLOB column.
  return (result?.values ?? []) as SqlValue[][];
}
