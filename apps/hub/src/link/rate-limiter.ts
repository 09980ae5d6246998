import type { Clock } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';

/** Keeps a talkative gateway from exhausting the message rate that the server allows a hub. */
export function createRateLimiter(clock: Clock, maxPerSecond: number) {
  let windowStartMs = -Infinity;
  let count = 0;

  return {
    tryAcquire(): boolean {
      if (clock.monotonicMs() - windowStartMs >= SECOND_MS) {
        windowStartMs = clock.monotonicMs();
        count = 0;
      }
      count += 1;
      return count <= maxPerSecond;
    },
  };
}
