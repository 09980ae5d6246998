import type { NewsItem } from '@home-energy/core/api/news';
import type { Language } from '@home-energy/core/model/fields';
import type { Generated } from 'kysely';
import type { JsonColumn, OptionalJsonColumn } from '../../db/columns.ts';

export interface NewsTables {
  newsItems: {
    id: Generated<string>;
    /** Null for the operator's articles. */
    feedUrl: string | null;
    /** An article's name, or the link of a feed item. */
    key: string;
    /** Null shows the item to everyone. */
    language: Language | null;
    title: string;
    body: JsonColumn<NewsItem['body']>;
    cover: OptionalJsonColumn<NewsItem['cover']>;
    source: OptionalJsonColumn<NewsItem['source']>;
    publishedAt: string;
  };
  newsImages: { id: string; itemId: string; mediaType: string; bytes: Buffer };
}
