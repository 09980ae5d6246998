import { waitForDelay, type Clock } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import { TokenBucket } from '../../runtime/token-bucket.ts';

export const MAX_NORMAL_CONNECTIONS_PER_MINUTE = 300;
export const SURGE_COOLDOWN_MS = SECOND_MS;
export const SURGE_TICK_MS = 100;

/** Paces work while many hubs are connecting at once, as after a restart. */
export function createSurgeThrottle(clock: Clock) {
  const normalRate = new TokenBucket(clock, MAX_NORMAL_CONNECTIONS_PER_MINUTE);
  let surgeEndMs = -Infinity;
  let nextTick: Promise<void> | undefined;

  return {
    recordConnection(): void {
      if (!normalRate.tryConsume()) surgeEndMs = clock.monotonicMs() + SURGE_COOLDOWN_MS;
    },
    /** Resolves at once, except in a surge, where all callers resume together at the next tick. */
    async waitForSurgeTick(): Promise<void> {
      if (clock.monotonicMs() >= surgeEndMs) return;
      nextTick ??= waitForDelay(clock, SURGE_TICK_MS).finally(() => (nextTick = undefined));
      await nextTick;
    },
  };
}
