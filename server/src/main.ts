import type { Logger } from "pino";
import { parseConfig } from "./config";
import { createLogger } from "./logger";
import { type Server, startServer } from "./server";

const SHUTDOWN_TIMEOUT_MS = 25_000;

function handleShutdownSignals(server: Server, logger: Logger) {
  let isStopping = false;

  async function stopServer(signal: NodeJS.Signals) {
    // A terminal and npm can both deliver the same signal.
    if (isStopping) return;
    isStopping = true;

    logger.info({ signal }, "Server stopping");
    setTimeout(() => {
      logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await server.stop();
    logger.info("Server stopped");
    process.exit(0);
  }

  process.on("SIGTERM", stopServer);
  process.on("SIGINT", stopServer);
}

try {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  // graphile-worker does not await the query that records a job's result, so a
  // lost connection rejects here. releaseJobLocks recovers that job.
  process.on("unhandledRejection", (err) => {
    logger.error({ err }, "Unhandled rejection");
  });

  const server = await startServer(config, logger);
  handleShutdownSignals(server, logger);
  logger.info({ url: server.url }, "Server started");
} catch (error) {
  console.error(`The report server cannot start. ${(error as Error).message}`);
  process.exit(1);
}
