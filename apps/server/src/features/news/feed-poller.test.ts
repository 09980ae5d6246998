import { once } from 'node:events';
import { createServer } from 'node:http';
import { listNews } from '@home-energy/core/api/news';
import { expect, onTestFinished, test } from 'vitest';
import { publishTestArticle } from '../../../../../test/support/news.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../../test/support/test-user.ts';
import { MAX_FEED_BYTES } from '../../runtime/fetch-feed.ts';
import { NEWS_POLL_INTERVAL_MS } from './feed-poller.ts';

function buildRss(...titles: string[]) {
  const items = titles.map((title) => `<item><title>${title}</title><link>/${title}</link></item>`);
  return `<rss version="2.0"><channel><title>Blog</title>${items.join('')}</channel></rss>`;
}

/** A server that has polled one feed on loopback. Tests change the feed's `reply`. */
async function startWithFeed(body: string | Buffer) {
  const reply = { status: 200, body };
  const feedServer = createServer((_request, response) =>
    response.writeHead(reply.status).end(reply.body),
  );
  await once(feedServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => feedServer.close().closeAllConnections());

  const newsFeedUrls = [`http://127.0.0.1:${feedServer.address().port}/feed.xml`];
  const server = await startTestServer({ settings: { newsFeedUrls } });
  onTestFinished(server.stop);
  const reader = await createTestUser(server);

  async function listItems() {
    await server.waitUntilIdle();
    return reader.call(listNews);
  }
  return { server, reply, newsFeedUrls, listItems, initialItems: await listItems() };
}

test('each poll adds new items, drops withdrawn ones and leaves the others unchanged', async () => {
  const { server, reply, listItems, initialItems } = await startWithFeed(buildRss('Kept', 'Old'));

  reply.body = buildRss('New', 'Kept');
  await server.clock.advanceBy(NEWS_POLL_INTERVAL_MS);

  expect(await listItems()).toEqual([expect.objectContaining({ title: 'New' }), initialItems[0]]);
});

test.each([
  ['an error', { status: 503 }],
  ['a web page', { body: '<html><body>Moved</body></html>' }],
  ['too much', { body: buildRss('New') + ' '.repeat(MAX_FEED_BYTES) }],
])('a feed that answers with %s keeps its items', async (_fault, faultyReply) => {
  const { server, reply, listItems } = await startWithFeed(buildRss('Kept'));

  Object.assign(reply, faultyReply);
  await server.clock.advanceBy(NEWS_POLL_INTERVAL_MS);

  expect(await listItems()).toMatchObject([{ title: 'Kept' }]);
});

test('reads a feed in the encoding that it declares', async () => {
  const xml = `<?xml version="1.0" encoding="ISO-8859-1"?>${buildRss('Été')}`;
  const { initialItems } = await startWithFeed(Buffer.from(xml, 'latin1'));

  expect(initialItems).toMatchObject([{ title: 'Été' }]);
});

test("removing a feed from the settings removes its items, and not the operator's", async () => {
  const { server, newsFeedUrls, listItems } = await startWithFeed(buildRss('Old'));
  await publishTestArticle(server, '# Own');

  newsFeedUrls.length = 0;
  await server.restart();

  expect(await listItems()).toMatchObject([{ title: 'Own' }]);
});
