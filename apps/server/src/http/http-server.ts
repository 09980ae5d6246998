import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { API_PREFIX, type Access } from '@home-energy/core/api/endpoint';
import { toFieldErrors } from '@home-energy/core/api/errors';
import { MAX_HUB_MESSAGE_BYTES } from '@home-energy/core/hub-protocol/connection';
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type RouteOptions,
} from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Runtime } from '../runtime/runtime.ts';
import { ApiError } from './api-error.ts';
import { handleError } from './error-handler.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Sockets authenticate a hub by its secret, and an app by its first message. */
    access?: Access | 'hub-secret' | 'subscription';
  }
}

const MAX_BODY_BYTES = 256 * 1024;
const CORS_MAX_AGE_SECONDS = 7200;

function validateInput(schema: z.ZodType, input: unknown) {
  const result = schema.safeParse(input);
  if (result.success) return { value: result.data };
  const fields = toFieldErrors(result.error);
  return { error: new ApiError('invalid-input', z.prettifyError(result.error), { fields }) };
}

function requireDeclaredAccess(route: RouteOptions) {
  if (!route.config?.access) {
    throw new Error(`Route ${String(route.method)} ${route.url} declares no config.access`);
  }
}

/** Fastify with the plugins and conventions that all routes share. */
export async function createHttpServer({ settings, log }: Runtime): Promise<FastifyInstance> {
  const http = fastify({
    loggerInstance: log as FastifyBaseLogger,
    // Request lines hold IP addresses and the secrets of mailed links.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
  });
  http.setValidatorCompiler<z.ZodType>(({ schema }) => validateInput.bind(null, schema));
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(handleError);
  http.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  await http.register(cors, {
    origin: new URL(settings.publicUrl).origin,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: CORS_MAX_AGE_SECONDS,
  });
  await http.register(cookie);
  await http.register(websocket, { options: { maxPayload: MAX_HUB_MESSAGE_BYTES } });
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Home Energy Control', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  if (settings.webDirectory) {
    await http.register(staticFiles, { root: settings.webDirectory, preCompressed: true });
  }

  http.addHook('onRoute', requireDeclaredAccess);
  http.setNotFoundHandler((request, reply) => {
    const isAppPage = request.headers.accept?.includes('text/html') && request.method === 'GET';
    if (settings.webDirectory && isAppPage) return reply.sendFile('index.html');
    throw new ApiError('not-found', 'No such route');
  });

  const publicRoute = { config: { access: 'public' }, schema: { hide: true } } as const;
  http.get('/healthz', publicRoute, () => ({ status: 'ok' }));
  http.get(`${API_PREFIX}/openapi.json`, publicRoute, () => http.swagger());
  return http;
}
