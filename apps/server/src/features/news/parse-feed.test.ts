import { expect, test } from 'vitest';
import { MAX_ITEMS_PER_FEED, parseFeedItems } from './parse-feed.ts';

const FEED_URL = 'https://example.com/blog/feed.xml';

function parseRss(...items: string[]) {
  const itemsXml = items.map((item) => `<item>${item}</item>`).join('');
  return parseFeedItems(
    `<rss version="2.0"><channel><title>Blog</title>${itemsXml}</channel></rss>`,
    FEED_URL,
  );
}

function listParagraphs({ body }) {
  return body.map(({ spans }) => spans[0].text);
}

test('reduces an RSS item to text and a link', () => {
  const html = `<p>Prices <b>fall</b> &amp; <a href="/x">rise</a>.</p><img src="/pixel.gif" alt="pixel">
    <script>track()</script><h2>Why</h2>`;
  const [item] = parseRss(`<title>Tariffs</title><link>https://example.com/1</link>
    <pubDate>Mon, 04 Jan 2027 10:00:00 +0100</pubDate><description><![CDATA[${html}]]></description>`);

  expect(listParagraphs(item)).toEqual(['Prices fall & rise.', 'Why']);
  expect(item).toMatchObject({
    title: 'Tariffs',
    source: { name: 'Blog', url: 'https://example.com/1' },
    publishedAtMs: Date.parse('2027-01-04T09:00:00Z'),
  });
});

test("follows the types of an Atom entry's texts, and resolves its link", () => {
  const [item] = parseFeedItems(
    `<feed xmlns="http://www.w3.org/2005/Atom"><title>Blog</title><entry><id>1</id>
      <title type="html">&lt;i&gt;Sun&lt;/i&gt; &amp;amp; wind</title><summary>a &lt;b&gt; c</summary>
      <link rel="edit" href="/edit"/><link href="posts/1"/><updated>2027-01-04T09:00:00Z</updated>
    </entry></feed>`,
    FEED_URL,
  );

  expect(listParagraphs(item)).toEqual(['a <b> c']);
  expect(item).toMatchObject({
    title: 'Sun & wind',
    source: { url: 'https://example.com/blog/posts/1' },
  });
});

test.each([
  ['no title', '<link>https://example.com/1</link>'],
  ['no link', '<title>Title</title>'],
  ['a link that is not a web address', '<title>Title</title><link>javascript:void(0)</link>'],
])('leaves out an item with %s', (_fault, item) => {
  expect(parseRss(item)).toEqual([]);
});

test('keeps the newest items of a feed that lists the oldest first', () => {
  const items = Array.from(
    { length: MAX_ITEMS_PER_FEED + 5 },
    (_value, index) =>
      `<title>${index}</title><link>/${index}</link><pubDate>1 Jan ${2000 + index}</pubDate>`,
  );

  const titles = parseRss(...items).map(({ title }) => title);
  expect([titles.at(0), titles.at(-1)]).toEqual([`${MAX_ITEMS_PER_FEED + 4}`, '5']);
});

test('shortens a long title without splitting a character', () => {
  const [{ title }] = parseRss(`<title>${'🌞'.repeat(300)}</title><link>/1</link>`);

  expect(title).toBe(`${'🌞'.repeat(99)}…`);
});
