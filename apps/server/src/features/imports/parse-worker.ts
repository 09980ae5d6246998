// The entry of the worker thread, which parses one upload and exits.
import { parentPort, workerData } from 'node:worker_threads';
import type { ErrorBody } from '@home-energy/core/api/errors';
import { MeterFileError } from '../meter-files/meter-file-error.ts';
import { parseUpload, type ParsedUpload, type Upload } from './parse-upload.ts';

export type WorkerReply = ParsedUpload | { kind: 'refusal'; error: ErrorBody };

function toRefusal(error: unknown): WorkerReply {
  if (!(error instanceof MeterFileError)) throw error;
  const { code, message, position } = error;
  return { kind: 'refusal', error: { code, message, details: position } };
}

parentPort?.postMessage(await parseUpload(workerData as Upload).catch(toRefusal));
