import { randomUUID } from 'node:crypto';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { WorkerName } from '@home-energy/server/runtime/runtime';
import { bundlePrograms, ROOT_DIRECTORY, WORKER_ENTRY_POINTS } from '../scripts/bundle.ts';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, '.cache/workers');

const pathsByName: Partial<Record<WorkerName, Promise<string>>> = {};

async function bundleWorker(name: WorkerName): Promise<string> {
  const temporaryDirectory = join(OUTPUT_DIRECTORY, randomUUID());
  const path = join(OUTPUT_DIRECTORY, `${name}.mjs`);
  await bundlePrograms({ [name]: WORKER_ENTRY_POINTS[name] }, temporaryDirectory);
  // An atomic rename, because another test process may be starting the same file.
  await rename(join(temporaryDirectory, `${name}.mjs`), path);
  await rm(temporaryDirectory, { recursive: true });
  return path;
}

/** For a server that runs from source. A bundle starts five times as fast as TypeScript files. */
export function bundleWorkerOnce(name: WorkerName): Promise<string> {
  return (pathsByName[name] ??= bundleWorker(name));
}
