import type { NewsItem } from '@home-energy/core/api/news';
import type { Language } from '@home-energy/core/model/fields';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { requireFound } from '../../http/api-error.ts';

/** Counted apart, so that a busy feed cannot displace the operator's articles. */
const MAX_LISTED_ARTICLES = 30;
const MAX_LISTED_FEED_ITEMS = 50;

export async function listNews(
  db: Database,
  language: Language,
  nowMs: number,
): Promise<NewsItem[]> {
  const query = db
    .selectFrom('newsItems')
    .selectAll()
    .where('publishedAt', '<=', toTimestamp(nowMs))
    .where((eb) => eb('language', 'is', null).or('language', '=', language))
    .orderBy('publishedAt', 'desc')
    .orderBy('key');
  const lists = await Promise.all([
    query.where('feedUrl', 'is', null).limit(MAX_LISTED_ARTICLES).execute(),
    query.where('feedUrl', 'is not', null).limit(MAX_LISTED_FEED_ITEMS).execute(),
  ]);
  return lists.flat().sort((first, second) => second.publishedAt.localeCompare(first.publishedAt));
}

export async function getImageUrl(db: Database, imageId: string): Promise<string> {
  const query = db.selectFrom('newsImages').selectAll().where('id', '=', imageId);
  const { mediaType, bytes } = requireFound(await query.executeTakeFirst(), 'imageId');
  return `data:${mediaType};base64,${bytes.toString('base64')}`;
}
