import type { Clock } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import { TokenBucket } from '../../runtime/token-bucket.ts';

export const MAX_NORMAL_CONNECTIONS_PER_MINUTE = 300;
export const SURGE_COOLDOWN_MS = SECOND_MS;

/** Detects that many hubs are connecting at once, as after a restart. */
export function createSurgeDetector(clock: Clock) {
  const normalRate = new TokenBucket(clock, MAX_NORMAL_CONNECTIONS_PER_MINUTE);
  let surgeEndMs = -Infinity;

  return {
    recordConnection(): void {
      if (!normalRate.tryConsume()) surgeEndMs = clock.monotonicMs() + SURGE_COOLDOWN_MS;
    },
    isSurging: () => clock.monotonicMs() < surgeEndMs,
  };
}
