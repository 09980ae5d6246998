import { MINUTE_MS } from '@home-energy/core/durations';

/** Options for a request that reads or erases years of readings. */
export const WHOLE_HISTORY_REQUEST = { timeoutMs: 2 * MINUTE_MS };
