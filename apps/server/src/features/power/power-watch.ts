import { startInterval } from '@home-energy/core/clock';
import { MINUTE_MS } from '@home-energy/core/durations';
import type { Unsubscribe } from '../../ports/bus.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Live } from '../live/live.ts';

const WATCH_RENEWAL_INTERVAL_MS = MINUTE_MS;
/** Outlasts one lost renewal. */
export const WATCH_LEASE_MS = 2.5 * WATCH_RENEWAL_INTERVAL_MS;

/** A watch is a lease at the home's owner, so it ends by itself if the watcher's process dies. */
export function createPowerWatch(
  { clock }: Runtime,
  live: Live,
  renewWatch: (homeId: string) => void,
) {
  return function watchPower(homeId: string): Unsubscribe {
    renewWatch(homeId);
    const cancelRenewal = startInterval(clock, WATCH_RENEWAL_INTERVAL_MS, () => renewWatch(homeId));
    // A hub that has reconnected has a new owner, which knows of no watch.
    const unsubscribe = live.subscribeToHome(homeId, (message) => {
      if (message.type === 'changed' && message.topics.includes('hub')) renewWatch(homeId);
    });
    return () => {
      cancelRenewal();
      unsubscribe();
    };
  };
}
