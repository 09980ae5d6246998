import { LIVE_SOCKET_PATH } from '@home-energy/core/api/live';
import { MINUTE_MS } from '@home-energy/core/durations';
import type { FastifyInstance } from 'fastify';
import { getClientNetwork } from '../../http/client-address.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { serveLiveSocket, type LiveSocketDependencies } from './live-socket.ts';
import { createSocketLimit } from './socket-limit.ts';

export function registerLiveSocket(
  http: FastifyInstance,
  runtime: Runtime,
  dependencies: Omit<LiveSocketDependencies, 'admitSocket'>,
) {
  const admitSocket = createSocketLimit();
  const options = { websocket: true, config: { access: 'subscription' } } as const;
  http.get(LIVE_SOCKET_PATH, options, (socket, request) => {
    if (!admitSocket(socket, getClientNetwork(request))) return;
    // A phone that leaves its network sends no close frame.
    request.socket.setKeepAlive(true, MINUTE_MS);
    serveLiveSocket(runtime, { ...dependencies, admitSocket }, socket);
  });
}
