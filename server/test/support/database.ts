import { randomUUID } from "node:crypto";
import pg from "pg";

const ADMIN_URL =
  process.env.DATABASE_URL ||
  "postgres://postgres:postgres@127.0.0.1:5432/postgres";

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

async function runQuery(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000
  });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database beside the one that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `tutti_test_${randomUUID().replaceAll("-", "")}`;
  const url = new URL(ADMIN_URL);
  url.pathname = name;

  try {
    await runQuery(ADMIN_URL, `create database ${name}`);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL is required at ${url.host}, with a role that can create ` +
        `databases. Start it or set DATABASE_URL. (${message || code})`
    );
  }

  const query = (text: string, values?: unknown[]) =>
    runQuery(url.href, text, values);

  async function countRows(source: string): Promise<number> {
    const [row] = await query(`select count(*)::int as count from ${source}`);
    return row.count;
  }

  async function terminateConnections() {
    await runQuery(
      ADMIN_URL,
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1",
      [name]
    );
  }

  return {
    url: url.href,
    query,
    terminateConnections,
    countReports: () => countRows("reports"),
    countMailJobs: () =>
      countRows(
        "graphile_worker.jobs where task_identifier = 'forward_report'"
      ),
    countLockWaiters: () =>
      countRows(
        `pg_stat_activity where datname = '${name}' and wait_event_type = 'Lock'`
      ),

    /** Blocks inserts into reports until the returned function is called. */
    async lockReportsTable() {
      const client = new pg.Client(url.href);
      await client.connect();
      await client.query("begin; lock table reports");
      return () => client.end();
    },

    async startOutage() {
      await runQuery(
        ADMIN_URL,
        `alter database ${name} allow_connections false`
      );
      await terminateConnections();
    },

    async endOutage() {
      await runQuery(
        ADMIN_URL,
        `alter database ${name} allow_connections true`
      );
    },

    async drop() {
      await runQuery(ADMIN_URL, `drop database ${name} with (force)`);
    }
  };
}
