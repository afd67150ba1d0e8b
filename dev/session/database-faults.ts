import type { DatabaseConnection } from "core/services/database-connection";
import type { FakeState } from "test/fakes/fake-state";

export const DATABASE_FAULTS = [
  "none",
  "write",
  "read",
  "open",
  "newer schema"
] as const;

export interface DatabaseState {
  fault: (typeof DATABASE_FAULTS)[number];
}

const FAILING_STATEMENTS: Partial<Record<DatabaseState["fault"], RegExp>> = {
  write: /^(insert|update|delete)/i,
  read: /^select/i
};

const FUTURE_SCHEMA_VERSION = 9999;

/** Opens a connection that fails as `state` says, without changing the data. */
export async function openWithFaults(
  openDatabase: () => Promise<DatabaseConnection>,
  state: FakeState<DatabaseState>
): Promise<DatabaseConnection> {
  if (state.getState().fault === "open") {
    throw new Error('openDatabase failed: fault is "open"');
  }
  const connection = await openDatabase();

  return {
    execute: connection.execute,
    async query(statement, parameters) {
      const { fault } = state.getState();
      if (FAILING_STATEMENTS[fault]?.test(statement)) {
        throw new Error(`query failed: fault is "${fault}"`);
      }
      if (fault === "newer schema" && statement === "PRAGMA user_version") {
        return [[FUTURE_SCHEMA_VERSION]];
      }
      return connection.query(statement, parameters);
    }
  };
}
