import { finished } from 'node:stream';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { AccessControl } from '../features/access/access-control.ts';
import { createConcurrencyLimit } from '../runtime/concurrency-limit.ts';
import type { Runtime } from '../runtime/runtime.ts';
import { createTokenBuckets } from '../runtime/token-bucket.ts';
import { ApiError } from './api-error.ts';
import { getClientNetwork } from './client-address.ts';

const DEFAULT_MAX_REQUESTS_PER_MINUTE = 30_000;
const MAX_UPLOADS_PER_PROCESS = 8;
export const MAX_UPLOADS_PER_USER = 2;

/** Counts each request against its user, or against its address if it has no valid access token. */
export function limitRequestRate(http: FastifyInstance, runtime: Runtime, access: AccessControl) {
  const { maxRequestsPerMinute = DEFAULT_MAX_REQUESTS_PER_MINUTE } = runtime.settings;
  const getBucket = createTokenBuckets(runtime.clock, maxRequestsPerMinute);

  http.addHook('onRequest', async (request, reply) => {
    const caller = await access.findCaller(request);
    if (getBucket(caller?.userId ?? getClientNetwork(request)).tryConsume()) return;
    reply.header('retry-after', Math.ceil(60 / maxRequestsPerMinute));
    throw new ApiError('rate-limited', `The limit is ${maxRequestsPerMinute} requests a minute`);
  });
}

/** An upload is held in memory, so it takes a slot before its body is read. */
export function createUploadLimit() {
  const userLimit = createConcurrencyLimit(MAX_UPLOADS_PER_USER);
  let uploadCount = 0;

  return function admitUpload(userId: string, reply: FastifyReply): void {
    const releaseSlot = uploadCount < MAX_UPLOADS_PER_PROCESS && userLimit.tryAcquire(userId);
    if (!releaseSlot) throw new ApiError('rate-limited', 'Too many uploads are in progress');
    uploadCount += 1;
    finished(reply.raw, () => {
      uploadCount -= 1;
      releaseSlot();
    });
  };
}
