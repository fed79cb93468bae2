import { setTimeout as sleep } from 'node:timers/promises';

/** Covers a chain of triggers that queue behind those of other test files. */
const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

/** Calls `assertion` until it stops throwing and returns its value. Rethrows at the timeout. */
export async function waitUntil<Value>(assertion: () => Value | Promise<Value>): Promise<Value> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (true) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
