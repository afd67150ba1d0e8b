import type { Logger } from "pino";
import type { Config } from "./config";
import { migrateDatabase } from "./database/migrate";
import { createPool } from "./database/pool";
import { createReportWriter } from "./database/report-writer";
import { createApp } from "./http/app";
import { startWorker } from "./jobs/worker";

/** With the connection timeout, this stays below the app's 15 s timeout. */
const QUERY_TIMEOUT_MS = 4000;

export interface Server {
  url: string;
  /** Finishes the requests and jobs in progress, then frees every resource. */
  stop(): Promise<void>;
}

export async function startServer(
  config: Config,
  logger: Logger
): Promise<Server> {
  await migrateDatabase(config.DATABASE_URL, logger);

  const pool = createPool(
    {
      connectionString: config.DATABASE_URL,
      // PostgreSQL enforces the first; the second covers a silent network.
      statement_timeout: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS
    },
    logger
  );
  const app = await createApp(config, logger, createReportWriter(pool));
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  const worker = startWorker(config, logger);

  return {
    url,
    async stop() {
      await Promise.all([app.close(), worker.stop()]);
      await pool.end();
    }
  };
}
