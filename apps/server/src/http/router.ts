import {
  API_PREFIX,
  type Endpoint,
  type EndpointParams,
  type EndpointResponse,
} from '@home-energy/core/api/endpoint';
import { errorBodySchema } from '@home-energy/core/api/errors';
import type { Home } from '@home-energy/core/api/homes';
import { fileBytesSchema, idSchema } from '@home-energy/core/model/fields';
import type { Permission } from '@home-energy/core/rules/permissions';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import type { AccessControl, Authorization } from '../features/access/access-control.ts';
import type { Caller } from '../features/accounts/access-tokens.ts';
import type { Live } from '../features/live/live.ts';
import { createUploadLimit } from './request-limits.ts';

export type RouteContext<E extends Endpoint> = {
  params: EndpointParams<E>;
  query: z.output<E['query']>;
  body: z.output<E['body']>;
  request: FastifyRequest;
  reply: FastifyReply;
} & (E['access'] extends 'public' ? unknown : { caller: Caller }) &
  (E['access'] extends Permission ? { home: Home } : unknown);

type RouteResult<E extends Endpoint> = E extends { response: z.ZodType }
  ? EndpointResponse<E>
  : void;

type Handler<E extends Endpoint, Context> = (
  context: Context,
) => RouteResult<E> | Promise<RouteResult<E>>;

interface RouteOptions {
  bodyLimit?: number;
}

function buildSchema(endpoint: Endpoint): FastifySchema {
  const paramNames = endpoint.path.match(/(?<=:)\w+/g) ?? [];
  const success = endpoint.response ? { 200: endpoint.response } : { 204: z.undefined() };
  return {
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}`,
    security: endpoint.access === 'public' ? [] : [{ accessToken: [] }],
    params: z.object(Object.fromEntries(paramNames.map((name) => [name, idSchema]))),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    ...(endpoint.body === fileBytesSchema && { consumes: ['application/octet-stream'] }),
    response: { ...success, default: errorBodySchema },
  };
}

/** Serves core's endpoints: checks access, validates, and announces the topics that changed. */
export function createRouter(http: FastifyInstance, { access, live }: RouterDependencies) {
  const endpoints: Endpoint[] = [];
  const admitUpload = createUploadLimit();
  http.decorateRequest('authorization');

  function announceChanges({ method, topics }: Endpoint, { caller, home }: Authorization) {
    if (method === 'GET' || !topics) return;
    if (home) live.publishChange(home.id, topics);
    else if (caller) live.publishToUser(caller.userId, { type: 'changed', topics: [...topics] });
  }

  function addRoute<E extends Endpoint, Context>(
    endpoint: E,
    handler: Handler<E, Context>,
    authorize: (request: FastifyRequest) => Promise<Authorization>,
    options: RouteOptions = {},
  ) {
    endpoints.push(endpoint);
    http.route({
      ...options,
      method: endpoint.method,
      url: API_PREFIX + endpoint.path,
      config: { access: endpoint.access },
      schema: buildSchema(endpoint),
      // Only reads: other responses can hold a token, which their compressed size would leak.
      compress: endpoint.method === 'GET' && { encodings: ['gzip'] },
      // Before the body is read, so that no unauthorized request has its body parsed.
      async onRequest(request, reply) {
        const authorization = await authorize(request);
        request.setDecorator('authorization', authorization);
        if (endpoint.body === fileBytesSchema) {
          admitUpload(authorization.caller?.userId ?? request.ip, reply);
        }
      },
      async handler(request, reply) {
        const authorization = request.getDecorator<Authorization>('authorization');
        const { params, query, body } = request;
        const context = { params, query, body, request, reply, ...authorization };
        const result = await handler(context as Context);
        announceChanges(endpoint, authorization);
        return endpoint.response ? result : reply.code(204).send();
      },
    });
  }

  return {
    endpoints,

    handle<E extends Endpoint>(
      endpoint: E,
      handler: Handler<E, RouteContext<E>>,
      options?: RouteOptions,
    ): void {
      addRoute(endpoint, handler, (request) => access.authorizeRequest(request, endpoint), options);
    },

    /**
     * Verifies only the token's signature. The handler must check the session and the membership
     * in its own statement, which saves a round trip on the command path.
     */
    handleWithOwnAccessCheck<E extends Endpoint>(
      endpoint: E,
      handler: Handler<E, Omit<RouteContext<E>, 'home'>>,
    ): void {
      addRoute(endpoint, handler, async (request) => ({
        caller: await access.identifyCaller(request),
      }));
    },
  };
}

interface RouterDependencies {
  access: AccessControl;
  live: Live;
}

export type Router = ReturnType<typeof createRouter>;
