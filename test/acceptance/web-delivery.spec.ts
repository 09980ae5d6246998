import { getButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

const MAX_FIRST_LOAD_BYTES = 900 * 1024;

test('the first load transfers at most 900 KiB', async ({ startSystem, page }) => {
  await page.goto((await startSystem()).server.url);
  await expect(getButton(page, 'Sign in')).toBeVisible();

  const transferSizes = await page.evaluate(() =>
    performance.getEntries().map((entry) => entry.transferSize ?? 0),
  );

  const totalBytes = transferSizes.reduce((sum, size) => sum + size);
  expect(totalBytes).toBeGreaterThan(MAX_FIRST_LOAD_BYTES / 10);
  expect(totalBytes).toBeLessThanOrEqual(MAX_FIRST_LOAD_BYTES);
});

test('the content security policy blocks an inline script', async ({ startSystem, page }) => {
  await page.goto((await startSystem()).server.url);

  const insertion = page.addScriptTag({ content: 'document.title = "changed"' });

  await expect(insertion).rejects.toThrow('Content Security Policy');
});
