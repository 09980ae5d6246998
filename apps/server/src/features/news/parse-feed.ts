import type { NewsItem } from '@home-energy/core/api/news';
import { parseFeed } from 'feedsmith';
import { compile } from 'html-to-text';

export const MAX_ITEMS_PER_FEED = 20;
const MAX_NAME_LENGTH = 80;
const MAX_TITLE_LENGTH = 200;
const MAX_SUMMARY_LENGTH = 1000;
const MAX_PARAGRAPHS = 10;
const MAX_LINK_LENGTH = 1000;
/** Bounds the work on an item that holds a whole page. */
const MAX_HTML_LENGTH = 50_000;

export interface FeedItem extends Pick<NewsItem, 'title' | 'body'> {
  source: NonNullable<NewsItem['source']>;
  /** Undefined if the feed gives no readable date. */
  publishedAtMs: number | undefined;
}

/** As in Atom, text is plain unless `type` says `html` or `xhtml`. */
interface FeedText {
  value?: string;
  type?: string;
}

interface RawEntry {
  title?: FeedText;
  summary?: FeedText;
  link?: string;
  date?: string;
}

const convertHtmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'hr', format: 'skip' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

function toPlainText({ value = '', type = 'text' }: FeedText = {}, maxLength: number): string {
  const text = type.includes('html') ? convertHtmlToText(value.slice(0, MAX_HTML_LENGTH)) : value;
  const shortenedText = text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text;
  // PostgreSQL refuses NUL and lone surrogates.
  return shortenedText.replace(/[\0\p{Cs}]/gu, '').trim();
}

function readEntries(xml: string): { name?: FeedText; entries: RawEntry[] } {
  const { format, feed } = parseFeed(xml);
  if (format === 'json') throw new Error('Only RSS and Atom feeds are supported');
  if (format === 'atom') {
    const entries = (feed.entries ?? []).map((entry) => ({
      title: entry.title,
      summary: entry.summary ?? entry.content,
      link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
      date: entry.published ?? entry.updated,
    }));
    return { name: feed.title, entries };
  }
  const entries = (feed.items ?? []).map((item) => ({
    title: { value: item.title },
    summary: { value: item.description ?? item.content?.encoded, type: 'html' },
    link: item.link,
    date: 'pubDate' in item ? item.pubDate : item.dc?.dates?.[0],
  }));
  return { name: { value: feed.title }, entries };
}

function resolveWebLink(link: string | undefined, feedUrl: string): string | undefined {
  const url = link ? URL.parse(link, feedUrl) : null;
  const isUsable = url && /^https?:$/.test(url.protocol) && url.href.length <= MAX_LINK_LENGTH;
  return isUsable ? url.href : undefined;
}

/** The newest items of a feed, as text and a link. An item without a title or a link is left out. */
export function parseFeedItems(xml: string, feedUrl: string): FeedItem[] {
  const feed = readEntries(xml);
  const name = toPlainText(feed.name, MAX_NAME_LENGTH) || new URL(feedUrl).hostname;
  const newestEntries = feed.entries
    .map((entry) => ({ ...entry, publishedAtMs: Date.parse(entry.date ?? '') || undefined }))
    .sort((first, second) => (second.publishedAtMs ?? 0) - (first.publishedAtMs ?? 0))
    .slice(0, MAX_ITEMS_PER_FEED);

  return newestEntries.flatMap(({ publishedAtMs, ...entry }) => {
    const title = toPlainText(entry.title, MAX_TITLE_LENGTH).replace(/\s+/g, ' ');
    const url = resolveWebLink(entry.link, feedUrl);
    if (!title || !url) return [];

    const lines = toPlainText(entry.summary, MAX_SUMMARY_LENGTH).match(/\S.*/g) ?? [];
    const body = lines
      .slice(0, MAX_PARAGRAPHS)
      .map((text) => ({ type: 'paragraph' as const, spans: [{ text }] }));
    return [{ title, body, source: { name, url }, publishedAtMs }];
  });
}
