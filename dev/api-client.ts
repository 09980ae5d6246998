import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@home-energy/core/api/endpoint';
import type { ErrorBody } from '@home-energy/core/api/errors';

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** Calls endpoints over HTTP. A refusal rejects with its `status` and the fields of its body. */
export function createApiClient(
  serverUrl: string,
  getAccessToken?: () => Promise<string> | string,
) {
  return async function callEndpoint<E extends Endpoint>(
    endpoint: E,
    input?: EndpointInput<E>,
  ): Promise<EndpointResponse<E>> {
    const { params, query, body } = (input ?? {}) as RequestParts;
    const url = new URL(buildPath(endpoint, params), serverUrl);
    url.search = new URLSearchParams(query).toString();
    const headers = new Headers();
    if (getAccessToken) headers.set('authorization', `Bearer ${await getAccessToken()}`);
    const isFile = body instanceof Uint8Array;
    const contentType = isFile ? 'application/octet-stream' : 'application/json';
    if (body !== undefined) headers.set('content-type', contentType);

    const { method } = endpoint;
    const response = await fetch(url, {
      method,
      headers,
      body: isFile ? body : JSON.stringify(body),
    });
    const { status } = response;
    const result = status === 204 ? undefined : await response.json();
    if (response.ok) return result as EndpointResponse<E>;

    const { message, ...details } = result as ErrorBody;
    const error = new Error(`${method} ${endpoint.path} answered ${status}: ${message}`);
    throw Object.assign(error, { status }, details);
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
