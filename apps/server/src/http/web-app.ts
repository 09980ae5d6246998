import helmet from '@fastify/helmet';
import staticFiles, { type SetHeadersResponse } from '@fastify/static';
import { API_PREFIX } from '@home-energy/core/api/endpoint';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { handleUnknownRoute } from './error-handler.ts';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  workerSrc: ["'self'"],
  connectSrc: ["'self'"],
  // React Native Web writes its style sheets at run time.
  styleSrc: ["'unsafe-inline'"],
  // News articles embed their images.
  imgSrc: ["'self'", 'data:'],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Expo names each script and asset after the MD5 of its content. */
const CONTENT_HASHED_PATH = /[0-9a-f]{32}[^/\\]*$/;

function setCacheHeaders(response: SetHeadersResponse, path: string) {
  const isImmutable = CONTENT_HASHED_PATH.test(path);
  response.setHeader('cache-control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
}

function isPageRequest({ method, url, headers }: FastifyRequest): boolean {
  const acceptsHtml = headers.accept?.includes('text/html') ?? false;
  return method === 'GET' && acceptsHtml && !url.startsWith(`${API_PREFIX}/`);
}

/** A Fastify plugin, so that helmet's work on each request stays off the API's routes. */
export async function serveWebApp(scope: FastifyInstance, { directory }: { directory: string }) {
  await scope.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    frameguard: { action: 'deny' },
    // `requireEncryption` sends it, on the API too.
    strictTransportSecurity: false,
  });
  scope.addHook('onRequest', (_request, reply, done) => {
    reply.removeHeader('cache-control').header('vary', 'accept-encoding');
    done();
  });
  await scope.register(staticFiles, {
    root: directory,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders: setCacheHeaders,
  });
  // The app routes in the browser, so a mailed link or a reload can name any path.
  scope.setNotFoundHandler((request, reply) =>
    isPageRequest(request) ? reply.sendFile('index.html') : handleUnknownRoute(),
  );
}
