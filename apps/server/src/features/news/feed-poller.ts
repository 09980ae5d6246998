import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { HOUR_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { createDueWorker } from '../../runtime/due-worker.ts';
import { fetchFeed } from '../../runtime/fetch-feed.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { FeedItem } from './parse-feed.ts';

export const NEWS_POLL_INTERVAL_MS = HOUR_MS;

/** In the Content-Type header or the XML declaration. */
const DECLARED_ENCODING = /(?:charset|encoding)=["']?([\w-]+)/i;

async function fetchFeedText(feedUrl: string): Promise<string> {
  const { bytes, contentType } = await fetchFeed(feedUrl);
  const declarations = `${contentType} ${bytes.toString('latin1', 0, 100)}`;
  return legacyHookDecode(bytes, DECLARED_ENCODING.exec(declarations)?.[1]);
}

/** An item keeps its id and its first date for as long as its feed lists it. */
async function replaceFeedItems(db: Database, feedUrl: string, items: FeedItem[], nowMs: number) {
  for (const { title, body, source, publishedAtMs = nowMs } of items) {
    const content = { title, body: JSON.stringify(body), source: JSON.stringify(source) };
    const publishedAt = toTimestamp(Math.min(publishedAtMs, nowMs));
    await db
      .insertInto('newsItems')
      .values({ ...content, feedUrl, key: source.url, publishedAt })
      .onConflict((conflict) => conflict.columns(['feedUrl', 'key']).doUpdateSet(content))
      .execute();
  }
  const keys = items.map(({ source }) => source.url);
  await db
    .deleteFrom('newsItems')
    .where('feedUrl', '=', feedUrl)
    .where('key', '<>', sql<string>`ALL (${keys})`)
    .execute();
}

/** Copies the operator's feeds, so that readers contact no one but this server. */
export function pollNewsFeeds(runtime: Runtime): void {
  const { db, clock, log } = runtime;
  const { newsFeedUrls = [] } = runtime.settings;

  async function pollFeed(feedUrl: string) {
    try {
      // Imported on demand, since the parsers are large and most servers have no feed.
      const { parseFeedItems } = await import('./parse-feed.ts');
      const items = parseFeedItems(await fetchFeedText(feedUrl), feedUrl);
      await replaceFeedItems(db, feedUrl, items, clock.nowMs());
    } catch (err) {
      log.warn({ err, feedUrl }, 'News feed failed, and keeps its items until the next poll');
    }
  }

  createDueWorker(runtime, {
    name: 'poll news feeds',
    intervalMs: NEWS_POLL_INTERVAL_MS,
    async runPass() {
      await db
        .deleteFrom('newsItems')
        .where('feedUrl', 'is not', null)
        .where('feedUrl', '<>', sql<string>`ALL (${newsFeedUrls})`)
        .execute();
      await Promise.all(newsFeedUrls.map(pollFeed));
    },
  });
}
