import { fileURLToPath } from 'node:url';
import { DAY_MS } from '@home-energy/core/durations';
import { LANGUAGES } from '@home-energy/core/model/fields';
import { readArticleFile } from '@home-energy/server/features/news/article-file';
import { publishArticle } from '@home-energy/server/features/news/articles';
import type { DevHome } from '../../dev-home.ts';

const AGE_DAYS_BY_ARTICLE = { 'off-peak': 1, solar: 6, shutters: 15 };

export async function seedNews({ app }: DevHome): Promise<void> {
  const { db, clock } = app.runtime;
  for (const [name, ageDays] of Object.entries(AGE_DAYS_BY_ARTICLE)) {
    for (const language of LANGUAGES) {
      const path = fileURLToPath(new URL(`../news/${name}.${language}.md`, import.meta.url));
      await publishArticle(db, readArticleFile(path), clock.nowMs() - ageDays * DAY_MS);
    }
  }
}
