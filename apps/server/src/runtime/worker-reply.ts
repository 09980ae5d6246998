import type { ErrorBody } from '@home-energy/core/api/errors';
import { ApiError } from '../http/api-error.ts';

export type WorkerReply<Result> = { result: Result } | { refusal: ErrorBody } | { error: Error };

function toFailureReply(error: Error): WorkerReply<never> {
  return error instanceof ApiError ? { refusal: error.body } : { error };
}

/** Answers the server's request. The listener keeps this process alive until the server ends it. */
export function serveWorkerRequest<Request>(handleRequest: (request: Request) => Promise<unknown>) {
  process.on('message', (request: Request) => {
    void handleRequest(request)
      .then((result) => ({ result }), toFailureReply)
      .then((reply) => process.send?.(reply));
  });
}
