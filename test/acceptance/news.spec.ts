import { publishTestArticle } from '../support/news.ts';
import { getButton, getHeading } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

test('the News tab says when there is nothing to read', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp();

  await page.getByRole('tab', { name: 'News' }).click();

  await expect(getHeading(page, 'No news yet')).toBeVisible();
});

test('reading an article and its image contacts no other server', async ({ startSystem }) => {
  const system = await startSystem();
  const markdown = '# Solar tips\n\n![A sunny day](image.png)\n\nRead [more](https://example.com).';
  await publishTestArticle(system.server, markdown);
  const page = await system.openApp({ user: await system.addMember('installer') });
  const requestedOrigins = new Set();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));

  await page.getByRole('tab', { name: 'News' }).click();
  await getButton(page, /^Solar tips/).click();

  await expect(getHeading(page, 'Solar tips')).toBeVisible();
  await expect(page.getByRole('link', { name: 'more' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'A sunny day' })).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
  expect([...requestedOrigins]).toEqual([system.server.url]);
});
