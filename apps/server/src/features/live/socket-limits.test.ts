import { LIVE_CLOSE_CODES, LIVE_SOCKET_PATH } from '@home-energy/core/api/live';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { openTestSocket } from '../../../../../test/support/test-socket.ts';
import { createTestUser } from '../../../../../test/support/test-user.ts';
import { MAX_APP_MESSAGES_PER_MINUTE } from './live-socket.ts';
import { MAX_SOCKETS_PER_CLIENT } from './socket-limit.ts';

const server = await startTestServer();
afterAll(server.stop);

const openAnonymousSocket = () => openTestSocket(server.url + LIVE_SOCKET_PATH);

async function openAllSockets(openSocket) {
  const sockets = [];
  while (sockets.length < MAX_SOCKETS_PER_CLIENT) sockets.push(await openSocket());
  return sockets;
}

test("closes a user's excess socket", async () => {
  const user = await createTestUser(server);
  await openAllSockets(() => user.openLiveSocket(null));

  const live = await openAnonymousSocket();
  live.send({ type: 'subscribe', accessToken: await user.getAccessToken(), homeId: null });

  expect(await live.closeCode).toBe(LIVE_CLOSE_CODES.rateLimited);
});

test('a closed socket frees its slot', async () => {
  const user = await createTestUser(server);
  const [firstSocket] = await openAllSockets(() => user.openLiveSocket(null));

  await firstSocket.close();

  expect((await user.openLiveSocket(null)).subscription).toMatchObject({ type: 'subscribed' });
});

test('closes a socket that sends too many messages', async () => {
  const live = await (await createTestUser(server)).openLiveSocket(null);

  for (let index = 0; index < MAX_APP_MESSAGES_PER_MINUTE; index++) live.send({ type: 'ping' });

  expect(await live.closeCode).toBe(LIVE_CLOSE_CODES.rateLimited);
});

test("closes an address's excess socket that has not subscribed", async () => {
  const sockets = await openAllSockets(openAnonymousSocket);

  const { closeCode } = await openAnonymousSocket();

  expect(await closeCode).toBe(LIVE_CLOSE_CODES.rateLimited);
  await Promise.all(sockets.map((socket) => socket.close()));
});
