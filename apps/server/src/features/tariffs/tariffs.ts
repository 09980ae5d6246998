import { createEvent } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Live } from '../live/live.ts';
import { createFeedPoller } from './feed-poller.ts';

export function createTariffs(runtime: Runtime, { live }: { live: Live }) {
  const pricesChanged = createEvent<{ homeId: string }>(runtime, 'prices changed');
  const feedPoller = createFeedPoller(runtime, (homeId) => {
    live.publishChange(homeId, ['tariffs']);
    pricesChanged.emit({ homeId });
  });

  return {
    /** Waits for an edit to commit, then tells the listeners and polls any newly chosen feed. */
    async announceEdit<Result>(homeId: string, edit: Promise<Result>): Promise<Result> {
      const result = await edit;
      feedPoller.pollDueFeeds();
      pricesChanged.emit({ homeId });
      return result;
    },
    /** Fires in the process that stored a version, a file or a feed's new prices. */
    onPricesChanged: pricesChanged.subscribe,
  };
}

export type Tariffs = ReturnType<typeof createTariffs>;
