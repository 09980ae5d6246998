import { parentPort } from 'node:worker_threads';
import type { ErrorBody } from '@home-energy/core/api/errors';
import { ApiError } from '../../http/api-error.ts';
import { MeterFileError } from './meter-file-error.ts';

export type WorkerReply<Result> = { result: Result } | { refusal: ErrorBody };

function toRefusal(error: unknown): WorkerReply<never> {
  if (error instanceof ApiError) return { refusal: error.body };
  if (!(error instanceof MeterFileError)) throw error;
  const { code, message, position } = error;
  return { refusal: { code, message, details: position } };
}

/** Sends the outcome of a worker's one job to the main thread. */
export async function postWorkerReply(parsing: Promise<unknown>): Promise<void> {
  parentPort?.postMessage(await parsing.then((result) => ({ result }), toRefusal));
}
