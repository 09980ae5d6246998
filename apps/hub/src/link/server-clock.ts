import type { Clock } from '@home-energy/core/clock';
import { clampToRange } from '@home-energy/core/numbers';

export interface ServerClock extends Clock {
  /** `serverTimeMs` was read from the server's clock at most `maxAgeMs` ago. */
  synchronize(serverTimeMs: number, maxAgeMs: number): void;
}

/** The server's time, carried by the monotonic clock: a Raspberry Pi boots with the wrong date. */
export function createServerClock(localClock: Clock): ServerClock {
  let offsetMs = localClock.nowMs() - localClock.monotonicMs();

  return {
    nowMs: () => Math.round(localClock.monotonicMs() + offsetMs),
    monotonicMs: () => localClock.monotonicMs(),
    setTimer: (delayMs, callback) => localClock.setTimer(delayMs, callback),
    synchronize(serverTimeMs, maxAgeMs) {
      // Only a proven error is corrected. Otherwise a delayed message would set the clock back,
      // and the expired commands delayed with it would pass as fresh.
      const minOffsetMs = serverTimeMs - localClock.monotonicMs();
      offsetMs = clampToRange(offsetMs, minOffsetMs, minOffsetMs + maxAgeMs);
    },
  };
}
