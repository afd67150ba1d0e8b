import { Logger as WorkerLogger } from "graphile-worker";
import type { Logger } from "pino";

/** Omits graphile-worker's metadata, which holds unfiltered error objects. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    logger[level === "warning" ? "warn" : level](message);
  });
}
