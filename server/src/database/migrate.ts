import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";
import { fileURLToPath } from "node:url";
import type { Logger } from "pino";
import { createWorkerLogger } from "../jobs/worker-logger";
import { createPool } from "./pool";

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL("../../migrations", import.meta.url)
);

/** Migrates the job queue's schema and the server's own. */
export async function migrateDatabase(
  connectionString: string,
  logger: Logger
): Promise<void> {
  const pool = createPool({ connectionString }, logger);
  try {
    const client = await pool.connect();
    try {
      // Concurrent instances wait here; node-pg-migrate's own lock would fail
      // instead. The lock ends with the session.
      await client.query("select pg_advisory_lock(hashtext('tutti:migrate'))");
      await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
      await runner({
        dbClient: client,
        dir: MIGRATIONS_DIRECTORY,
        direction: "up",
        migrationsTable: "migrations",
        singleTransaction: true,
        noLock: true,
        log: (message) => logger.debug(message)
      });
    } finally {
      client.release();
    }
  } catch (cause) {
    // A connection error for a host with several addresses has only a code.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot migrate the PostgreSQL database at DATABASE_URL: ${message || code}`,
      { cause }
    );
  } finally {
    await pool.end();
  }
}
