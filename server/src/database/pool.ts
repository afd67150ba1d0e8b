import pg from "pg";
import type { Logger } from "pino";

const CONNECTION_TIMEOUT_MS = 5000;

/** Creates a pool that replaces lost connections without ending the process. */
export function createPool(options: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...options
  });

  // An "error" event without a listener throws. Idle clients emit theirs on
  // the pool, and checked-out clients on themselves.
  pool.on("error", (err) => logger.debug({ err }, "Idle client removed"));
  pool.on("connect", (client) => {
    client.on("error", (err) =>
      logger.warn({ err }, "Database connection lost")
    );
  });
  return pool;
}
