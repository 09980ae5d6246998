import { join } from 'node:path';
import type { WorkerName } from '@home-energy/server/runtime/runtime';
import { build, type BuildOptions } from 'esbuild';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..');

export const WORKER_ENTRY_POINTS: Record<WorkerName, string> = {
  'export-worker': 'apps/server/src/features/data-export/export-worker.ts',
  'parse-worker': 'apps/server/src/features/imports/parse-worker.ts',
  'price-file-worker': 'apps/server/src/features/tariffs/price-file-worker.ts',
};

/** Bundles Node programs with their libraries, which makes them start faster and use less memory. */
export async function bundlePrograms(
  entryPoints: Record<string, string>,
  outputDirectory: string,
  options: BuildOptions = {},
) {
  await build({
    ...options,
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints,
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['@node-rs/argon2'],
    // CommonJS libraries load Node's own modules with `require`, which an ES module lacks.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    sourcemap: 'external',
    sourcesContent: false,
    logLevel: 'warning',
  });
}

/** Returns the path of the server's entry file. */
export async function bundleServer(): Promise<string> {
  const entryPoints = {
    main: 'apps/server/src/main.ts',
    admin: 'apps/server/src/admin/main.ts',
    ...WORKER_ENTRY_POINTS,
  };
  // What is imported on demand goes into files of its own, which are not read at start.
  await bundlePrograms(entryPoints, 'apps/server/dist', { splitting: true });
  return join(ROOT_DIRECTORY, 'apps/server/dist/main.mjs');
}

/** Returns the path of the hub, a single file that needs only Node. */
export async function bundleHub(): Promise<string> {
  // Node keeps a program's source in memory. Names stay as they are, for stack traces.
  await bundlePrograms({ hub: 'apps/hub/src/main.ts' }, 'apps/hub/dist', {
    minifyWhitespace: true,
    minifySyntax: true,
    lineLimit: 200,
  });
  return join(ROOT_DIRECTORY, 'apps/hub/dist/hub.mjs');
}
