import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { runExpoExport } from './expo-export.ts';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/web');
export const WEB_OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const INPUT_HASH_FILE = path.join(WEB_OUTPUT_DIRECTORY, '.input-hash');

const INPUT_PATHS = [
  'apps/mobile/assets',
  'apps/mobile/src',
  'apps/web/app.json',
  'apps/web/index.ts',
  'apps/web/public',
  'apps/web/src',
  'packages/core/src',
  'package-lock.json',
  'scripts/export-web.ts',
];

async function listFiles(inputPath: string): Promise<string[]> {
  if ((await stat(inputPath)).isFile()) return [inputPath];
  const entries = await readdir(inputPath, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && !entry.name.includes('.test.'))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

async function hashInputs(): Promise<string> {
  const hash = createHash('sha256');
  for (const inputPath of INPUT_PATHS) {
    for (const file of await listFiles(path.join(ROOT_DIRECTORY, inputPath))) {
      hash.update(path.relative(ROOT_DIRECTORY, file)).update(await readFile(file));
    }
  }
  return hash.digest('hex');
}

/** Precaches the app, so that a browser can reload it without a network. */
async function writeServiceWorker(): Promise<void> {
  // Imported on demand: it takes over a second to load, and most calls skip the export.
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: WEB_OUTPUT_DIRECTORY,
    // Scripts that load on demand are left out, so only what needs the server may do so.
    globPatterns: ['index.html', '_expo/**/{index,__}*.js'],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    // Otherwise the worker bypasses the HTTP cache, and a first visit downloads the app twice.
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    swDest: path.join(WEB_OUTPUT_DIRECTORY, 'service-worker.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|healthz|readyz|metrics)\b/],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  });
}

/** Writes a `.br` and a `.gz` beside each script and icon, which the server sends as they are. */
async function compressFiles(): Promise<void> {
  const files = await listFiles(WEB_OUTPUT_DIRECTORY);
  for (const file of files.filter((name) => /\.(js|ico)$/.test(name))) {
    const content = await readFile(file);
    await writeFile(`${file}.br`, brotliCompressSync(content));
    await writeFile(`${file}.gz`, gzipSync(content));
  }
}

/** Exports the web app unless its inputs are unchanged. Returns the output directory. */
export async function exportWeb(): Promise<string> {
  const inputHash = await hashInputs();
  const isUpToDate =
    existsSync(INPUT_HASH_FILE) && (await readFile(INPUT_HASH_FILE, 'utf8')) === inputHash;
  if (!isUpToDate) {
    await runExpoExport(PROJECT_DIRECTORY, ['--platform', 'web']);
    await writeServiceWorker();
    await compressFiles();
    await writeFile(INPUT_HASH_FILE, inputHash);
  }
  return WEB_OUTPUT_DIRECTORY;
}
