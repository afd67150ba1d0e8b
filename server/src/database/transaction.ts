import type pg from "pg";

/** Commits if `callback` resolves, and rolls back if it rejects. */
export async function runInTransaction(
  pool: pg.Pool,
  callback: (client: pg.PoolClient) => Promise<void>
): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("begin");
    await callback(client);
    await client.query("commit");
    client.release();
  } catch (error) {
    // Destroying the connection rolls back, whatever state it is in.
    client.release(true);
    throw error;
  }
}
