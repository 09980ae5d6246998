import { buildPath, type Endpoint } from '@home-energy/core/api/endpoint';
import { errorBodySchema } from '@home-energy/core/api/errors';
import { SECOND_MS } from '@home-energy/core/durations';
import ky from 'ky';
import { ApiError } from './api-error.ts';

/** A server that takes longer than this is treated as unreachable. */
export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

export interface RequestInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  /** Sent as JSON, unless it is a `Uint8Array`. */
  body?: unknown;
}

export interface HttpRequest {
  method: Endpoint['method'];
  path: string;
  body?: unknown;
  accessToken?: string;
  timeoutMs?: number;
}

/** Resolves to the parsed response body, and rejects with an `ApiError`. */
export type SendRequest = (request: HttpRequest) => Promise<unknown>;

interface HttpClientOptions {
  getServerUrl(): string;
  onReachabilityChange(isReachable: boolean): void;
}

export function buildRequestPath(endpoint: Endpoint, { params, query = {} }: RequestInput): string {
  const searchParams = new URLSearchParams();
  for (const name of Object.keys(query).sort()) {
    if (query[name] !== undefined) searchParams.append(name, String(query[name]));
  }
  const search = searchParams.toString();
  return buildPath(endpoint, params) + (search && `?${search}`);
}

async function fetchResponse(serverUrl: string, request: HttpRequest, signal: AbortSignal) {
  const { method, path, body, accessToken } = request;
  const isBinary = body instanceof Uint8Array;
  const response = await ky(serverUrl + path, {
    method,
    ...(isBinary ? { body: body as Uint8Array<ArrayBuffer> } : { json: body }),
    headers: {
      authorization: accessToken && `Bearer ${accessToken}`,
      'content-type': isBinary ? 'application/octet-stream' : undefined,
    },
    credentials: 'include',
    // ky's own timeout ends with the headers. The signal also covers a body that stalls.
    timeout: false,
    signal,
    retry: { limit: 1, methods: ['get'] },
    throwHttpErrors: false,
  });

  if (!response.ok) return { failure: errorBodySchema.parse(await response.json()) };
  return { data: response.status === 204 ? undefined : await response.json() };
}

export function createHttpClient(options: HttpClientOptions): SendRequest {
  return async function sendRequest(request) {
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), request.timeoutMs ?? REQUEST_TIMEOUT_MS);
    const result = await fetchResponse(options.getServerUrl(), request, controller.signal)
      .catch((error: unknown) => {
        options.onReachabilityChange(false);
        const message = `${request.method} ${request.path} failed: ${String(error)}`;
        throw new ApiError({ code: 'unreachable', message });
      })
      .finally(() => clearTimeout(timeout));

    options.onReachabilityChange(result.failure?.code !== 'unavailable');
    if (result.failure) throw new ApiError(result.failure);
    return result.data;
  };
}
