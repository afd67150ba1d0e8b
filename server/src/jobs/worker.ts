import { run, type RunnerOptions } from "graphile-worker";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import type { Config } from "../config";
import { createPool } from "../database/pool";
import { createMailer } from "../mail/mailer";
import { releaseJobLocks } from "./job-locks";
import { createTaskList, CRONTAB } from "./tasks";
import { createWorkerLogger } from "./worker-logger";

const POLL_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 1000;

/** Ends a transaction, and its row lock, whose instance has disappeared. */
const IDLE_TRANSACTION_TIMEOUT_MS = 5 * 60_000;

export interface Worker {
  /** Resolves after the running jobs have finished. */
  stop(): Promise<void>;
}

/** Runs jobs until stopped, and restarts the runner after a database error. */
export function startWorker(config: Config, logger: Logger): Worker {
  const stopController = new AbortController();
  const { signal } = stopController;
  const mailer = createMailer(config);
  // A pool of its own, so that a slow relay cannot exhaust the route's.
  const pool = createPool(
    {
      connectionString: config.DATABASE_URL,
      // One connection for each job, one for LISTEN and one for the scheduler.
      max: config.MAIL_CONCURRENCY + 2,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS
    },
    logger
  );

  async function superviseRunner() {
    while (!signal.aborted) {
      try {
        await releaseJobLocks(pool, 0);
        // graphile-worker caches a failed first query for each options object,
        // so recovery requires a new runner with new options.
        await runUntilAborted(signal, {
          pgPool: pool,
          taskList: createTaskList(pool, mailer, config.RETENTION_DAYS),
          crontab: CRONTAB,
          concurrency: config.MAIL_CONCURRENCY,
          pollInterval: POLL_INTERVAL_MS,
          logger: createWorkerLogger(logger),
          noHandleSignals: true
        });
      } catch (err) {
        logger.error({ err }, "Job runner failed; restarting");
      }
      if (!signal.aborted) await sleep(RESTART_DELAY_MS);
    }
  }

  const supervision = superviseRunner();
  return {
    async stop() {
      stopController.abort();
      await supervision;
      mailer.close();
      await pool.end();
    }
  };
}

/** Rejects, after stopping the runner, if it cannot fetch jobs. */
async function runUntilAborted(signal: AbortSignal, options: RunnerOptions) {
  const runner = await run(options);
  const jobFetchFailure = once(runner.events, "worker:getJob:error", {
    signal
  });

  try {
    await Promise.race([
      runner.promise,
      jobFetchFailure.then(([{ error }]) => Promise.reject(error))
    ]);
  } catch (error) {
    await runner.stop();
    if (!signal.aborted) throw error;
  }
}
