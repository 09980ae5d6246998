import { getProfile } from '@home-energy/core/api/accounts';
import type { Endpoint, EndpointInput, EndpointResponse } from '@home-energy/core/api/endpoint';
import { hasErrorCode } from './api-error.ts';
import { buildRequestPath, type HttpRequest, type SendRequest } from './http-client.ts';
import type { SessionManager } from './session-manager.ts';

export interface CallOptions {
  timeoutMs?: number;
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(sendRequest: SendRequest, session: SessionManager) {
  /** Repeats the request once, with a new access token, if the server rejects the current one. */
  async function sendAuthorizedRequest(request: HttpRequest): Promise<unknown> {
    const accessToken = await session.getAccessToken();
    try {
      return await sendRequest({ ...request, accessToken });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      session.discardAccessToken(accessToken);
      return sendRequest({ ...request, accessToken: await session.getAccessToken() });
    }
  }

  async function callEndpoint<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    { timeoutMs }: CallOptions = {},
  ): Promise<EndpointResponse<E>> {
    const path = buildRequestPath(endpoint, input);
    const send = endpoint.access === 'public' ? sendRequest : sendAuthorizedRequest;
    const response = await send({ method: endpoint.method, path, body: input.body, timeoutMs });
    return response as EndpointResponse<E>;
  }

  /** Updates the store's `isApiReachable`. A refusal proves it as well as a success does. */
  async function probeServer(): Promise<void> {
    await sendRequest({ method: 'GET', path: buildRequestPath(getProfile, {}) }).catch(() => null);
  }

  return { sendAuthorizedRequest, callEndpoint, probeServer };
}
