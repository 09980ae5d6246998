import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { getNewsImage, listNews } from '@home-energy/core/api/news';
import { expect, onTestFinished, test } from 'vitest';
import { publishTestArticle, SAMPLE_IMAGE_URL } from '../../../../../test/support/news.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../../test/support/test-user.ts';

async function startNews() {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const reader = await createTestUser(server);
  const listItems = (language = 'en') => reader.call(listNews, { query: { language } });
  const listTitles = async (language?) => (await listItems(language)).map(({ title }) => title);
  return { server, reader, listItems, listTitles };
}

test("lists the articles in the reader's language and those for everyone, newest first", async () => {
  const { server, listTitles } = await startNews();
  await publishTestArticle(server, '---\ndate: 2027-01-01\n---\n# All', 'all');
  await publishTestArticle(server, '---\nlanguage: en\n---\n# English', 'en');
  await publishTestArticle(server, '---\nlanguage: fr\n---\n# Français', 'fr');

  expect(await listTitles('fr')).toEqual(['Français', 'All']);
});

test('holds back an article until its date', async () => {
  const { server, listTitles } = await startNews();
  await publishTestArticle(server, '---\ndate: 2027-01-13T08:00:00+01:00\n---\n# Later');
  expect(await listTitles()).toEqual([]);

  await server.clock.jumpTo('2027-01-13T07:00:00Z');
  expect(await listTitles()).toEqual(['Later']);
});

test('publishing a name again corrects the article, and keeps its id and date', async () => {
  const { server, listItems } = await startNews();
  await publishTestArticle(server, '# Frist\n\n![](image.png)');
  const [{ id, publishedAt }] = await listItems();

  await server.clock.jumpTo('2027-01-13T07:00:00Z');
  await publishTestArticle(server, '# First');
  expect(await listItems()).toMatchObject([{ id, publishedAt, title: 'First', cover: null }]);
});

test("serves an article's image itself", async () => {
  const { server, reader, listItems } = await startNews();
  await publishTestArticle(server, '# Title\n\n![](image.png)');
  const [{ cover }] = await listItems();

  expect(await reader.call(getNewsImage, { params: { imageId: cover.id } })).toEqual({
    imageUrl: `data:image/png;base64,${readFileSync(SAMPLE_IMAGE_URL, 'base64')}`,
  });
});

test('the admin commands publish and remove an article', async () => {
  const { server, listTitles } = await startNews();
  const env = { ...process.env, DATABASE_URL: server.getApp().runtime.settings.databaseUrl };
  const runNewsCommand = (...args) =>
    promisify(execFile)(
      process.execPath,
      ['--import=tsx', 'apps/server/src/admin/main.ts', 'news', ...args],
      { env },
    );

  await runNewsCommand('publish', 'dev/demo/news/solar.en.md');
  expect(await listTitles()).toEqual(['Use more of your own solar power']);

  await runNewsCommand('remove', 'solar.en');
  expect(await listTitles()).toEqual([]);
});
