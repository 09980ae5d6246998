import type * as z from 'zod';
import type { Permission } from '../rules/permissions.ts';
import type { Topic } from './topics.ts';

export const API_PREFIX = '/api';

/** A permission is checked against the home in the path's `:homeId`. */
export type Access = 'public' | 'signed-in' | Permission;

/** One HTTP operation. Routing, validation, the OpenAPI document and the app's client read it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `API_PREFIX`. Every `:parameter` is a UUID. */
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without it, the reply is 204. */
  response?: z.ZodType;
  /** The topics that a GET reads, or that any other method changes. */
  topics?: readonly Topic[];
}

export function defineEndpoint<const Definition extends Endpoint>(endpoint: Definition) {
  return endpoint;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type EndpointParams<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

/** What a client passes: only the parts that the endpoint declares. */
export type EndpointInput<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? { params?: undefined }
  : { params: EndpointParams<E> }) &
  (E extends { query: z.ZodType } ? { query: z.input<E['query']> } : { query?: undefined }) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : { body?: undefined });

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : undefined;

export function buildPath(endpoint: Endpoint, params: Record<string, string> = {}): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`params.${name} is missing for ${endpoint.path}`);
    return encodeURIComponent(value);
  });
  return API_PREFIX + path;
}
