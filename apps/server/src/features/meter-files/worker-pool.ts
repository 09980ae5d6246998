import { once } from 'node:events';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import { MINUTE_MS } from '@home-energy/core/durations';
import pLimit from 'p-limit';
import { ApiError } from '../../http/api-error.ts';
import type { WorkerReply } from './worker-reply.ts';

const MAX_WORKERS = 2;
/** Each waiting upload holds its bytes in memory. */
const MAX_WAITING_UPLOADS = 8;
const MAX_WORKER_HEAP_MB = 1536;
/** Real time, not the injected clock's, because it bounds computation. */
const WORKER_TIMEOUT_MS = 2 * MINUTE_MS;
const RESOURCE_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

function startWorker(entryUrl: URL, options: WorkerOptions): Worker {
  const isBundled = !import.meta.url.endsWith('.ts');
  if (isBundled) return new Worker(new URL(`${entryUrl.href}.mjs`), options);

  // On Node 20, a worker does not inherit the loader that lets its parent run TypeScript.
  const sourceUrl = JSON.stringify(`${entryUrl.href}.ts`);
  const script = `import('tsx/esm/api').then((tsx) => tsx.register()).then(() => import(${sourceUrl}))`;
  return new Worker(script, { ...options, eval: true });
}

async function runWorker<Result>(entryUrl: URL, upload: unknown): Promise<WorkerReply<Result>> {
  const worker = startWorker(entryUrl, {
    workerData: upload,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MB },
  });
  try {
    const signal = AbortSignal.timeout(WORKER_TIMEOUT_MS);
    const [reply] = (await once(worker, 'message', { signal })) as [WorkerReply<Result>];
    return reply;
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    if (!RESOURCE_ERROR_CODES.includes(code)) throw error;
    throw new ApiError('file-too-large', 'Parsing the file exceeded its memory or time limit');
  } finally {
    await worker.terminate();
  }
}

/**
 * Parses each upload in a worker thread of its own, so that commands are not held up.
 * `entryUrl` is the worker's entry file, without its extension.
 */
export function createUploadParser<Upload, Result>(entryUrl: URL) {
  const limit = pLimit(MAX_WORKERS);

  return async function parseInWorker(upload: Upload): Promise<Result> {
    if (limit.pendingCount >= MAX_WAITING_UPLOADS) {
      throw new ApiError('rate-limited', `${MAX_WAITING_UPLOADS} uploads are already waiting`);
    }
    const reply = await limit(() => runWorker<Result>(entryUrl, upload));
    if ('result' in reply) return reply.result;
    const { code, message, details } = reply.refusal;
    throw new ApiError(code, message, { details });
  };
}
