import type { FastifyInstance, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { ApiError } from './api-error.ts';

/** A year. Other services may run on subdomains, so they are left out. */
const STRICT_TRANSPORT_SECURITY = 'max-age=31536000';

const CLEAR_TEXT_MESSAGE =
  'Use HTTPS. A proxy must be listed in TRUSTED_PROXIES and send X-Forwarded-Proto: https';

/** A proxy on this machine also connects over loopback, but for a client elsewhere. */
function isLocalRequest({ socket: { remoteAddress }, headers }: FastifyRequest): boolean {
  const isForwarded = 'x-forwarded-for' in headers || 'x-forwarded-proto' in headers;
  if (isForwarded || !remoteAddress) return false;
  return ipaddr.process(remoteAddress).range() === 'loopback';
}

/** Refuses a request that crossed a network in clear text. Health probes hold no data, and pass. */
export function requireEncryption(http: FastifyInstance): void {
  http.addHook('onRequest', (request, reply, done) => {
    // `protocol` follows X-Forwarded-Proto only if the peer is a trusted proxy.
    if (request.protocol === 'https') {
      reply.header('strict-transport-security', STRICT_TRANSPORT_SECURITY);
      return done();
    }
    const isAllowed = isLocalRequest(request) || request.routeOptions.config.access === 'probe';
    done(isAllowed ? undefined : new ApiError('forbidden', CLEAR_TEXT_MESSAGE));
  });
}
