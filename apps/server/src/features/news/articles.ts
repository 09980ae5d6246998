import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { Article } from './article-file.ts';

/** Publishing a name again corrects that article, which keeps its date unless it declares one. */
export function publishArticle(db: Database, article: Article, nowMs: number): Promise<void> {
  const { name, title, language, publishedAt, body, cover, images } = article;
  const content = {
    title,
    language,
    body: JSON.stringify(body),
    cover: cover && JSON.stringify(cover),
  };

  return runTransaction(db, async (transaction) => {
    const { id: itemId } = await transaction
      .insertInto('newsItems')
      .values({ ...content, key: name, publishedAt: publishedAt ?? toTimestamp(nowMs) })
      .onConflict((conflict) =>
        conflict.columns(['feedUrl', 'key']).doUpdateSet({ ...content, publishedAt }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();

    await transaction.deleteFrom('newsImages').where('itemId', '=', itemId).execute();
    for (const { id, mediaType, bytes } of images) {
      await transaction.insertInto('newsImages').values({ id, itemId, mediaType, bytes }).execute();
    }
  });
}

export function listArticles(db: Database) {
  return db
    .selectFrom('newsItems')
    .select(['key as name', 'language', 'publishedAt', 'title'])
    .where('feedUrl', 'is', null)
    .orderBy('publishedAt', 'desc')
    .execute();
}

/** Returns whether the article existed. */
export async function deleteArticle(db: Database, name: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('newsItems')
    .where('feedUrl', 'is', null)
    .where('key', '=', name)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}
