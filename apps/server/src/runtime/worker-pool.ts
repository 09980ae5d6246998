import { fork, type Serializable } from 'node:child_process';
import { totalmem } from 'node:os';
import { MINUTE_MS } from '@home-energy/core/durations';
import pLimit from 'p-limit';
import { ApiError } from '../http/api-error.ts';
import type { Runtime, WorkerName } from './runtime.ts';
import type { WorkerReply } from './worker-reply.ts';

/** A waiting upload holds its bytes in memory, also after its client has gone. */
const MAX_WAITING_REQUESTS = 8;
const MAX_WORKER_HEAP_MIB = 1536;
/** Real time, not the injected clock's, because it bounds computation. */
const WORKER_TIMEOUT_MS = 2 * MINUTE_MS;
/** Node's exit code for an uncaught exception. Running out of memory aborts instead. */
const UNCAUGHT_EXCEPTION_CODE = 1;

// Shared by every kind of worker.
const limitWorkers = pLimit(2);

/** A fifth of the machine's or the container's memory, so that two workers leave room for us. */
function getWorkerHeapMiB(): number {
  const memoryBytes = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  return Math.min(MAX_WORKER_HEAP_MIB, Math.floor(memoryBytes / 2 ** 20 / 5));
}

function startWorker(entryPath: string, heapMiB: number) {
  return fork(entryPath, {
    execArgv: [`--max-old-space-size=${heapMiB}`],
    // A parser needs none of the server's secrets.
    env: {},
    serialization: 'advanced',
    // A crash report can quote the file.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    timeout: WORKER_TIMEOUT_MS,
  });
}

function runWorker<Result>(entryPath: string, heapMiB: number, request: Serializable) {
  const worker = startWorker(entryPath, heapMiB);
  const reply = new Promise<WorkerReply<Result>>((resolve, reject) => {
    worker.on('message', resolve).on('error', reject);
    worker.on('exit', (code) =>
      reject(
        code === UNCAUGHT_EXCEPTION_CODE
          ? new Error(`Worker ${entryPath} exited with code ${code}`)
          : new ApiError('file-too-large', 'The worker exceeded its memory or time limit'),
      ),
    );
  });
  worker.send(request);
  return reply.finally(() => worker.kill());
}

/**
 * Serves each request in a process of its own. Unlike a thread, it cannot end the server by running
 * out of memory.
 */
export function createWorkerRunner<Request extends object, Result>(
  { resolveWorkerPath }: Pick<Runtime, 'resolveWorkerPath'>,
  name: WorkerName,
  heapMiB = getWorkerHeapMiB(),
) {
  return async function runInWorker(request: Request): Promise<Result> {
    const entryPath = await resolveWorkerPath(name);
    if (limitWorkers.pendingCount >= MAX_WAITING_REQUESTS) {
      throw new ApiError('rate-limited', `${MAX_WAITING_REQUESTS} requests await a worker`);
    }
    const reply = await limitWorkers(() => runWorker<Result>(entryPath, heapMiB, request));
    if ('result' in reply) return reply.result;
    if ('error' in reply) throw reply.error;
    const { code, message, details } = reply.refusal;
    throw new ApiError(code, message, { details });
  };
}
