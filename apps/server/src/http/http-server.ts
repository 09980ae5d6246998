import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { API_PREFIX, type Access } from '@home-energy/core/api/endpoint';
import { toFieldErrors } from '@home-energy/core/api/errors';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { MAX_HUB_MESSAGE_BYTES } from '@home-energy/core/hub-protocol/connection';
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyServerOptions,
  type RouteOptions,
} from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Runtime } from '../runtime/runtime.ts';
import { StartupError } from '../runtime/startup-error.ts';
import { ApiError } from './api-error.ts';
import { registerAppLinkRoutes } from './app-links.ts';
import { handleError, handleUnknownRoute } from './error-handler.ts';
import { registerHealthRoutes } from './health.ts';
import { requireEncryption } from './transport-security.ts';
import { serveWebApp } from './web-app.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Sockets authenticate a hub by its secret, and an app by its first message. */
    access?: Access | 'hub-secret' | 'subscription' | 'probe';
  }
}

const MAX_BODY_BYTES = 256 * 1024;
/** Enough to upload the largest file at 1 Mbit/s. */
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;
/** After a restart every hub connects at once, and one that finds the queue full backs off. */
const LISTEN_BACKLOG = 4096;
const DRAIN_TIMEOUT_MS = 5 * SECOND_MS;
const CORS_MAX_AGE_SECONDS = 7200;
const SOCKET_OPTIONS = { maxPayload: MAX_HUB_MESSAGE_BYTES, closeTimeout: 2 * SECOND_MS };
const DEFAULT_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

function compileValidator({ schema }: { schema: z.ZodType }) {
  return function validateInput(input: unknown) {
    const result = schema.safeParse(input);
    if (result.success) return { value: result.data };
    const fields = toFieldErrors(result.error);
    return { error: new ApiError('invalid-input', z.prettifyError(result.error), { fields }) };
  };
}

/** As factories, so that Fastify does not load Ajv and its own serializer, which its types assume. */
const ZOD_COMPILERS = {
  buildValidator: () => compileValidator,
  buildSerializer: () => serializerCompiler,
} as unknown as NonNullable<FastifyServerOptions['schemaController']>['compilersFactory'];

function requireDeclaredAccess(route: RouteOptions) {
  if (!route.config?.access) {
    throw new Error(`Route ${String(route.method)} ${route.url} declares no config.access`);
  }
}

function createFastify({ settings, log }: Runtime): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = log;
  const http = fastify({
    https: settings.certificate ?? null,
    trustProxy: settings.trustedProxies,
    loggerInstance,
    // Request lines hold IP addresses and the secrets of mailed links.
    logController: new LogController({ disableRequestLogging: true }),
    // A logger for each request would stay in memory for as long as its websocket.
    childLoggerFactory: (logger) => logger,
    schemaController: { compilersFactory: ZOD_COMPILERS },
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: (error, request, reply) => void handleError(error, request, reply),
  });
  http.setErrorHandler(handleError);
  http.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
  return http;
}

/** Fastify with the plugins and conventions that all routes share. */
export async function createHttpServer(runtime: Runtime): Promise<FastifyInstance> {
  const { settings } = runtime;
  const http = createFastify(runtime);
  // Before any hook that can refuse a request, or the socket of a refused upgrade would stay open.
  await http.register(websocket, {
    options: SOCKET_OPTIONS,
    errorHandler(err, socket) {
      runtime.log.warn({ err }, 'Websocket failed');
      socket.terminate();
    },
  });
  if (settings.publicUrl.startsWith('https:')) requireEncryption(http);
  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });

  await http.register(cors, {
    origin: new URL(settings.publicUrl).origin,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: CORS_MAX_AGE_SECONDS,
  });
  await http.register(cookie);
  await http.register(compress, { global: false });
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Home Energy Control', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  if (settings.webDirectory) await http.register(serveWebApp, { directory: settings.webDirectory });
  else http.setNotFoundHandler(handleUnknownRoute);

  http.addHook('onRoute', requireDeclaredAccess);
  registerHealthRoutes(http, runtime);
  registerAppLinkRoutes(http, settings);
  const documentOptions = { config: { access: 'public' }, schema: { hide: true } } as const;
  http.get(`${API_PREFIX}/openapi.json`, documentOptions, () => http.swagger());
  return http;
}

/** Resolves to the server's URL. */
export function listenOn(http: FastifyInstance, address: { host: string; port: number }) {
  return http.listen({ ...address, backlog: LISTEN_BACKLOG }).catch((error: unknown) => {
    if (!(error instanceof Error && 'syscall' in error)) throw error;
    throw StartupError.fromCause(`Cannot listen on ${address.host}:${address.port}`, error);
  });
}

/** Stops listening, and gives the requests in progress a limited time to finish. */
export async function closeHttpServer(http: FastifyInstance): Promise<void> {
  // Real time, not the injected clock's, because it bounds a wait for the network.
  const timeout = setTimeout(() => http.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await http.close().finally(() => clearTimeout(timeout));
}
