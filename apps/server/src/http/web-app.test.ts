import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/test-server.ts';

const SCRIPT_NAME = 'index-0123456789abcdef0123456789abcdef.js';
const FILES = {
  'index.html': '<title>App</title>',
  'service-worker.js': '',
  '.input-hash': '',
  [SCRIPT_NAME]: 'start()',
  [`${SCRIPT_NAME}.br`]: brotliCompressSync('start()'),
};

const webDirectory = mkdtempSync(join(tmpdir(), 'home-energy-web-'));
for (const [name, content] of Object.entries(FILES)) {
  writeFileSync(join(webDirectory, name), content);
}
const server = await startTestServer({ settings: { webDirectory } });
afterAll(() => server.stop().then(() => rmSync(webDirectory, { recursive: true })));

function fetchPath(path: string, headers = {}) {
  return fetch(server.url + path, { headers });
}

test('serves a script precompressed', async () => {
  const response = await fetchPath(`/${SCRIPT_NAME}`, { 'accept-encoding': 'br' });

  expect(response.headers.get('content-encoding')).toBe('br');
  expect(response.headers.get('vary')).toBe('accept-encoding');
  expect(await response.text()).toBe('start()');
});

test.each([
  [`/${SCRIPT_NAME}`, 'max-age=31536000, immutable'],
  ['/', 'no-cache'],
  ['/service-worker.js', 'no-cache'],
  ['/api/homes', 'no-store'],
])('serves %s as %s', async (path, expectedHeader) => {
  expect((await fetchPath(path)).headers.get('cache-control')).toBe(expectedHeader);
});

test.each(['/', '/invitations'])('serves the app at %s under its policy', async (path) => {
  const response = await fetchPath(path, { accept: 'text/html' });

  expect(await response.text()).toBe(FILES['index.html']);
  expect(response.headers.get('content-security-policy')).toContain(
    "default-src 'none';script-src 'self';",
  );
});

test.each([
  ['/api/unknown', 'text/html'],
  ['/missing.js', '*/*'],
  ['/.input-hash', '*/*'],
  ['/metrics', '*/*'],
])('does not find %s', async (path, accept) => {
  expect(await (await fetchPath(path, { accept })).json()).toMatchObject({ code: 'not-found' });
});
