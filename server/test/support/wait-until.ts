import { setTimeout as sleep } from "node:timers/promises";

const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 50;

/** Polls `condition` and returns its first truthy result. */
export async function waitUntil<T>(
  condition: () => T | Promise<T>
): Promise<NonNullable<T>> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await condition();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition still false after ${TIMEOUT_MS} ms: ${condition}`);
}
