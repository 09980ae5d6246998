import { DAY_MS, MINUTE_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import { createDueWorker } from '../../runtime/due-worker.ts';
import type { PriceFeedSettings, Runtime } from '../../runtime/runtime.ts';
import { FEEDS, type Feed } from './feeds.ts';

/** Both feeds publish tomorrow at no fixed time, and sometimes hours late. */
export const FEED_POLL_INTERVAL_MS = 30 * MINUTE_MS;
/** The whole history is fetched this often, which fills any day that was missing. */
export const HISTORY_FETCH_INTERVAL_MS = 7 * DAY_MS;
const HISTORY_MS = 3 * 366 * DAY_MS;
const LOOKAHEAD_MS = 2 * DAY_MS;

/** Polls each feed that some home's tariff uses, once for all homes and server processes. */
export function createFeedPoller(runtime: Runtime, onPricesChanged: (homeId: string) => void) {
  const { db, clock, log, settings } = runtime;

  function listSubscriptions() {
    const columns = ['homeId', sql<string>`unnest(feed_ids)`.as('feedId')] as const;
    return db
      .selectFrom('tariffVersions')
      .select(columns)
      .union(db.selectFrom('comparedTariffs').select(columns))
      .execute();
  }

  /** Returns nothing if the poll is not due, or if another process has claimed it. */
  function claimPoll(feedId: string, nowMs: number) {
    const dueAt = toTimestamp(nowMs + FEED_POLL_INTERVAL_MS);
    return db
      .insertInto('feedPolls')
      .values({ feedId, dueAt })
      .onConflict((conflict) =>
        conflict
          .column('feedId')
          .doUpdateSet({ dueAt })
          .where('feedPolls.dueAt', '<=', toTimestamp(nowMs)),
      )
      .returning('historyFetchedAt')
      .executeTakeFirst();
  }

  /** Returns whether anything changed. */
  async function pollFeed(feed: Feed, feedSettings: PriceFeedSettings, nowMs: number) {
    const poll = await claimPoll(feed.id, nowMs);
    if (!poll) return false;
    const recentStartMs = nowMs - HISTORY_FETCH_INTERVAL_MS;
    const needsHistory =
      poll.historyFetchedAt === null || Date.parse(poll.historyFetchedAt) <= recentStartMs;

    const hasChanges = await feed.update(db, feedSettings, {
      startMs: needsHistory ? nowMs - HISTORY_MS : recentStartMs,
      endMs: nowMs + LOOKAHEAD_MS,
    });
    if (needsHistory) {
      await db
        .updateTable('feedPolls')
        .set('historyFetchedAt', toTimestamp(nowMs))
        .where('feedId', '=', feed.id)
        .execute();
    }
    return hasChanges;
  }

  const worker = createDueWorker(runtime, {
    name: 'poll price feeds',
    intervalMs: FEED_POLL_INTERVAL_MS / 6,
    async runPass() {
      if (!settings.priceFeeds) return;
      const subscriptions = await listSubscriptions();
      for (const feed of FEEDS) {
        const subscribers = subscriptions.filter(({ feedId }) => feedId === feed.id);
        if (subscribers.length === 0) continue;
        try {
          const hasChanges = await pollFeed(feed, settings.priceFeeds, clock.nowMs());
          if (hasChanges) subscribers.forEach(({ homeId }) => onPricesChanged(homeId));
        } catch (err) {
          log.warn({ err, feedId: feed.id }, 'Price feed failed, and is retried at the next poll');
        }
      }
    },
  });

  return { pollDueFeeds: () => worker.wakeAt(clock.nowMs()) };
}
