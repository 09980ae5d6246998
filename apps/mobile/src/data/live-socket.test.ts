import { once } from 'node:events';
import { LIVE_CLOSE_CODES } from '@home-energy/core/api/live';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { createTestClock } from '../../../../test/support/test-clock.ts';
import { REQUEST_TIMEOUT_MS } from './http-client.ts';
import { createLiveSocket, PING_INTERVAL_MS, RECONNECT_POLICY } from './live-socket.ts';

// Node 20 has no WebSocket global.
vi.stubGlobal('WebSocket', WebSocket);

const SUBSCRIBED = { type: 'subscribed', homeId: null, serverTimeMs: 0 };

/** Subscribes to a server that accepts every subscription and answers no ping. */
async function subscribeToServer() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (peer) =>
    peer.once('message', () => peer.send(JSON.stringify(SUBSCRIBED))),
  );
  await once(server, 'listening');

  const options = {
    url: `ws://127.0.0.1:${server.address().port}`,
    homeId: null,
    clock: createTestClock(),
    session: { getAccessToken: async () => 'token', discardAccessToken: vi.fn() },
    onMessage: vi.fn(),
    onReachabilityChange: vi.fn(),
  };
  const socket = createLiveSocket(options);
  onTestFinished(() => {
    socket.disconnect();
    server.close();
  });
  await socket.connect();
  await expect.poll(() => options.onMessage).toHaveBeenCalledOnce();
  const [peer] = server.clients;
  return { ...options, peer };
}

test('an unanswered ping is an outage, which a new subscription ends', async () => {
  const { clock, onReachabilityChange } = await subscribeToServer();

  await clock.advanceBy(PING_INTERVAL_MS + REQUEST_TIMEOUT_MS);
  expect(onReachabilityChange).toHaveBeenLastCalledWith(false);

  await clock.advanceBy(RECONNECT_POLICY.initialDelayMs);
  await expect.poll(() => onReachabilityChange).toHaveBeenLastCalledWith(true);
});

test('a rejected token is replaced without reporting an outage', async () => {
  const { clock, peer, session, onMessage, onReachabilityChange } = await subscribeToServer();

  peer.close(LIVE_CLOSE_CODES.unauthenticated);
  await expect.poll(() => session.discardAccessToken).toHaveBeenCalledWith('token');
  await clock.advanceBy(RECONNECT_POLICY.initialDelayMs);

  await expect.poll(() => onMessage).toHaveBeenCalledTimes(2);
  expect(onReachabilityChange).not.toHaveBeenCalledWith(false);
});

test('a message of an unknown type is skipped', async () => {
  const { peer, onMessage } = await subscribeToServer();
  const knownMessage = { type: 'changed', topics: ['rooms'] };

  peer.send(JSON.stringify({ type: 'from-a-newer-server' }));
  peer.send(JSON.stringify(knownMessage));

  await expect.poll(() => onMessage.mock.calls).toEqual([[SUBSCRIBED], [knownMessage]]);
});
