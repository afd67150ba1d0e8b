import type pg from "pg";

/**
 * Unlocks the jobs of workers that have held a lock for `minAgeSeconds`.
 * graphile-worker alone leaves a killed worker's jobs locked for 4 hours.
 * Unlocking a live worker's job is safe: `forwardReport` locks the report row.
 */
export async function releaseJobLocks(
  pool: pg.Pool,
  minAgeSeconds: number
): Promise<void> {
  await pool.query(
    `select graphile_worker.force_unlock_workers(array(
       select distinct locked_by from graphile_worker.jobs
       where locked_at <= now() - make_interval(secs => $1)
     ))`,
    [minAgeSeconds]
  );
}
