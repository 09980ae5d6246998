export interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

/**
 * Exponential back-off after `failureCount` consecutive failures (1 for the first). The upper half
 * of the delay is random, so that clients that failed together do not retry together.
 */
export function getBackoffDelayMs(
  policy: BackoffPolicy,
  failureCount: number,
  random: () => number = Math.random,
): number {
  const ceilingMs = Math.min(policy.maxDelayMs, policy.initialDelayMs * 2 ** (failureCount - 1));
  return Math.round(ceilingMs / 2 + (random() * ceilingMs) / 2);
}
