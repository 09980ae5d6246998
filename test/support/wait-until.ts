import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
/** Only ends a hung test. */
const TIMEOUT_MS = 30_000;

/** Polls until `read` returns something truthy, and returns that. */
export async function waitUntil<Value>(
  read: () => Value | Promise<Value>,
): Promise<NonNullable<Value>> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const value = await read();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for: ${read.toString()}`);
}
