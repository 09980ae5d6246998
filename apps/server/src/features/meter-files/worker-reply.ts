import type { ErrorBody } from '@home-energy/core/api/errors';
import { ApiError } from '../../http/api-error.ts';
import { MeterFileError } from './meter-file-error.ts';

export type WorkerReply<Result> = { result: Result } | { refusal: ErrorBody } | { error: Error };

function toFailureReply(error: Error): WorkerReply<never> {
  if (error instanceof ApiError) return { refusal: error.body };
  if (!(error instanceof MeterFileError)) return { error };
  const { code, message, position } = error;
  return { refusal: { code, message, details: position } };
}

/** Answers the server's upload. The listener keeps this process alive until the server ends it. */
export function serveUpload<Upload>(parseUpload: (upload: Upload) => Promise<unknown>): void {
  process.on('message', (upload: Upload) => {
    void parseUpload(upload)
      .then((result) => ({ result }), toFailureReply)
      .then((reply) => process.send?.(reply));
  });
}
