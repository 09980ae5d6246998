import { HUB_SOCKET_PATH } from '@home-energy/core/hub-protocol/connection';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../../http/api-error.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Hubs } from './hubs.ts';
import { defineSecretCheck } from './queries.ts';

function readCredentials(request: FastifyRequest) {
  const encoded = request.headers.authorization?.replace(/^Basic /i, '') ?? '';
  const decoded = Buffer.from(encoded, 'base64').toString();
  const [, serial = '', secret = ''] = /^([\w-]+):(.+)$/.exec(decoded) ?? [];
  return { serial, secret };
}

export function registerHubSocket(http: FastifyInstance, runtime: Runtime, hubs: Hubs) {
  const isSecretValid = defineSecretCheck(runtime.batchedStatements);

  async function authenticateHub(request: FastifyRequest) {
    // Node accepts one socket per turn of the event loop. In groups, hubs share batched statements.
    await hubs.waitForSurgeTick();
    const { serial, secret } = readCredentials(request);
    if (!(await isSecretValid(serial, secret))) {
      throw new ApiError('unauthenticated', 'The serial or the secret is wrong');
    }
  }

  http.get(
    HUB_SOCKET_PATH,
    { websocket: true, config: { access: 'hub-secret' }, onRequest: authenticateHub },
    (socket, request) => hubs.acceptSocket(readCredentials(request).serial, socket),
  );
}
