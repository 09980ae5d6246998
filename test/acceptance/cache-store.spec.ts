import { expect, test, type Page } from '@playwright/test';
import { build } from 'esbuild';
import type { CacheStore } from '../../apps/mobile/src/platform/services.ts';
import { createSqlCacheStore } from '../../apps/mobile/src/platform/sql-cache-store.ts';
import { openSqliteDatabase } from '../support/sqlite-database.ts';

// IndexedDB needs an origin. Playwright answers this address itself, so nothing is contacted.
const PAGE_URL = 'https://cache.invalid/';

/** Runs the browser's store in Chromium, and forwards each call to it. */
async function openIndexedDbStore(page: Page): Promise<CacheStore> {
  const { outputFiles } = await build({
    entryPoints: ['apps/web/src/indexed-db-cache-store.ts'],
    bundle: true,
    write: false,
    globalName: 'cacheModule',
  });
  await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(PAGE_URL);
  await page.addScriptTag({ content: outputFiles[0].text });
  const handle = await page.evaluateHandle<CacheStore>(
    'cacheModule.createIndexedDbCacheStore("test")',
  );
  return {
    get: (key) => handle.evaluate((store, key) => store.get(key), key),
    set: (...args) => handle.evaluate((store, args) => store.set(...args), args),
    prune: (...args) => handle.evaluate((store, args) => store.prune(...args), args),
  };
}

const STORE_FACTORIES = {
  SQLite: async () => createSqlCacheStore(await openSqliteDatabase()),
  IndexedDB: openIndexedDbStore,
};

/** Stores each key with its time, prunes, and returns the keys that remain. */
async function pruneKeys(
  store: CacheStore,
  savedAtMsByKey: Record<string, number>,
  prefix: string,
  keepCount: number,
) {
  const keys = Object.keys(savedAtMsByKey);
  for (const key of keys) await store.set(key, { json: '{}', savedAtMs: savedAtMsByKey[key] });
  await store.prune(prefix, keepCount);
  const entries = await Promise.all(keys.map((key) => store.get(key)));
  return keys.filter((_key, index) => entries[index]);
}

for (const [name, openStore] of Object.entries(STORE_FACTORIES)) {
  test.describe(`the ${name} cache store`, () => {
    let store: CacheStore;
    test.beforeEach(async ({ page }) => {
      store = await openStore(page);
    });

    test('returns the last entry set for a key', async () => {
      const expected = { json: `{"name":"L'été 🌞"}`, savedAtMs: 1_799_751_600_000 };
      await store.set('key', { json: '{}', savedAtMs: 1 });
      await store.set('key', expected);
      expect(await store.get('key')).toEqual(expected);
    });

    test('prunes the oldest entries under a prefix', async () => {
      const savedAtMsByKey = { 'a/1': 30, 'a/2': 10, 'a/3': 20, 'b/a/1': 0 };
      expect(await pruneKeys(store, savedAtMsByKey, 'a/', 2)).toEqual(['a/1', 'a/3', 'b/a/1']);
    });

    test('matches a prefix literally', async () => {
      expect(await pruneKeys(store, { 'a_%': 0, abc: 0, 'A_%': 0 }, 'a_%', 0)).toEqual([
        'abc',
        'A_%',
      ]);
    });

    test('prunes everything under the empty prefix', async () => {
      expect(await pruneKeys(store, { a: 1, b: 2 }, '', 0)).toEqual([]);
    });
  });
}
