import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { ConnectionOptions } from 'node:tls';
import { SECOND_MS } from '@home-energy/core/durations';
import { parseJson } from '@home-energy/core/parse-json';
import type * as z from 'zod';
import type { ConnectionScope } from './connection-scope.ts';
import { createNetworkError, GatewayError, type Endpoint } from './gateway-error.ts';

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

export interface HttpClientOptions extends Endpoint {
  maxReplyBytes: number;
  /** Selects HTTPS, on a connection that stays open because a handshake is slow. */
  tls?: Pick<ConnectionOptions, 'ca' | 'servername' | 'checkServerIdentity'>;
  /** Returns a more specific error than "the connection failed", where there is one. */
  explainError?(error: NodeJS.ErrnoException): GatewayError | undefined;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  headers?: http.OutgoingHttpHeaders;
  json?: unknown;
  signal?: AbortSignal;
}

interface HttpReply {
  path: string;
  status: number;
  headers: http.IncomingHttpHeaders;
  text: string;
}

export type SendRequest = (request: HttpRequest) => Promise<HttpReply>;

/** Built on `node:http`, because `fetch` takes no TLS options and needs more memory. */
export function createHttpClient(scope: ConnectionScope, options: HttpClientOptions): SendRequest {
  const { host, port, tls, maxReplyBytes } = options;
  const transport = tls ? https : http;
  // Gateways are small devices that serve few connections.
  const agent = new transport.Agent({ maxSockets: 1, keepAlive: Boolean(tls), ...tls });
  const openRequests = new Set<http.ClientRequest>();

  scope.onClose(() => {
    for (const request of openRequests) request.destroy();
    agent.destroy();
  });

  return async ({ method, path, headers, json, signal }) => {
    scope.signal.throwIfAborted();
    signal?.throwIfAborted();
    const request = transport.request({ host, port, agent, method, path, headers, signal });
    const cancelTimeout = scope.clock.setTimer(REQUEST_TIMEOUT_MS, () =>
      request.destroy(new Error(`no reply in ${REQUEST_TIMEOUT_MS} ms`)),
    );
    openRequests.add(request);
    // An error after the headers also fails the response stream, where it is handled.
    request.on('error', () => undefined);
    try {
      if (json !== undefined) request.setHeader('content-type', 'application/json');
      request.end(JSON.stringify(json));
      const [response] = (await once(request, 'response')) as [http.IncomingMessage];
      const text = await readText(response, maxReplyBytes);
      return { path, status: response.statusCode ?? 0, headers: response.headers, text };
    } catch (error) {
      if (error instanceof GatewayError || !(error instanceof Error)) throw error;
      throw options.explainError?.(error) ?? createNetworkError(options, error);
    } finally {
      cancelTimeout();
      openRequests.delete(request);
    }
  };
}

async function readText(body: AsyncIterable<Buffer>, maxBytes: number): Promise<string> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new GatewayError('gateway-error', `The reply exceeds the limit of ${maxBytes} bytes.`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** Throws unless `reply` is a 200 whose JSON matches `schema`. */
export function parseReply<Schema extends z.ZodType>(schema: Schema, reply: HttpReply) {
  const body = parseJson(schema, reply.text);
  if (reply.status === 200 && body.ok) return body.value;
  throw new GatewayError(
    'gateway-error',
    `Unexpected reply to ${reply.path} (HTTP ${reply.status}). ` +
      'Check that "host" and "port" name a gateway of this type.',
  );
}
