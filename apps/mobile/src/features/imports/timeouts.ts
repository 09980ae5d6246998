import { MINUTE_MS } from '@home-energy/core/durations';

/** Enough to send the largest file over a slow connection, or to process decades of readings. */
export const SLOW_REQUEST = { timeoutMs: 10 * MINUTE_MS };
