import { listDevices } from '@home-energy/core/api/devices';
import { claimHome, getHubStatus } from '@home-energy/core/api/homes';
import { HEARTBEAT_TIMEOUT_MS, HUB_CLOSE_CODES } from '@home-energy/core/hub-protocol/connection';
import { toTimestamp } from '@home-energy/core/rules/time';
import { afterAll, expect, test } from 'vitest';
import { connectScriptedHub, openHubSocket } from '../../../../../test/support/scripted-hub.ts';
import {
  createConnectedHome,
  createTestHome,
  registerTestHub,
} from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../../test/support/test-user.ts';

const server = await startTestServer();
afterAll(server.stop);

async function claimHub({ serial: hubSerial, claimCode }) {
  const owner = await createTestUser(server);
  const home = await owner.call(claimHome, {
    body: { hubSerial, claimCode, name: 'Home', timezone: 'UTC' },
  });
  return { owner, params: { homeId: home.id } };
}

test('refuses a wrong secret', async () => {
  const { serial } = await registerTestHub(server);
  await expect(openHubSocket(server.url, { serial, secret: 'wrong' })).rejects.toThrow('401');
});

test.each([
  [
    'an unknown protocol version',
    '{"type":"hello","protocolVersion":99,"uptimeMs":0}',
    HUB_CLOSE_CODES.unsupportedVersion,
  ],
  ['a message before the handshake', '{"type":"heartbeat"}', HUB_CLOSE_CODES.invalidMessage],
  ['text that is not JSON', '{', HUB_CLOSE_CODES.invalidMessage],
])('closes the socket on %s', async (_title, text, expectedCode) => {
  const hub = await openHubSocket(server.url, await registerTestHub(server));
  hub.socket.send(text);
  expect(await hub.closeCode).toBe(expectedCode);
});

test('records nothing from an unclaimed hub', async () => {
  const login = await registerTestHub(server);
  await (await connectScriptedHub(server, login)).sendDevices([{ name: 'Plug' }]);

  const { owner, params } = await claimHub(login);

  expect(await owner.call(listDevices, { params })).toEqual([]);
});

test('a claim makes the hub reconnect into a new epoch', async () => {
  const login = await registerTestHub(server);
  const unclaimedHub = await connectScriptedHub(server, login);

  await claimHub(login);

  expect(await unclaimedHub.closeCode).toBe(HUB_CLOSE_CODES.epochChanged);
  expect((await connectScriptedHub(server, login)).welcome).toMatchObject({
    claimed: true,
    epoch: unclaimedHub.welcome.epoch + 1,
  });
});

test('a connection to another instance replaces the first without an outage', async () => {
  const { hub, hubLogin, owner, params } = await createConnectedHome(server, []);

  await connectScriptedHub(await server.addInstance(), hubLogin);

  expect(await hub.closeCode).toBe(HUB_CLOSE_CODES.replaced);
  await server.waitUntilIdle();
  expect(await owner.call(getHubStatus, { params })).toMatchObject({ offlineSince: null });
});

test('ignores the reports of a connection whose replacement the bus lost', async () => {
  const { hub, hubLogin, owner, params } = await createConnectedHome(server, [
    { name: 'Plug', state: { on: false } },
  ]);
  await server
    .getDb()
    .updateTable('hubs')
    .set('connectionNumber', 99)
    .where('serial', '=', hubLogin.serial)
    .execute();

  await hub.sendAndFlush({
    type: 'state',
    protocol: 'zigbee',
    address: 'Plug',
    reachable: true,
    state: { on: true },
  });

  expect(await owner.call(listDevices, { params })).toMatchObject([{ state: { on: false } }]);
});

test('a silent hub is offline since its last message', async () => {
  const { hub, owner, params } = await createConnectedHome(server, []);
  const offlineSince = toTimestamp(server.clock.nowMs());
  hub.stopHeartbeats();

  await server.clock.advanceBy(HEARTBEAT_TIMEOUT_MS);
  await server.waitUntilIdle();

  expect(await owner.call(getHubStatus, { params })).toMatchObject({ offlineSince });
});

test("a starting instance marks a dead instance's hubs offline", async () => {
  const { hubLogin, owner, params } = await createTestHome(server);
  await server
    .getDb()
    .updateTable('hubs')
    .set({ instanceId: 7, offlineSince: null })
    .where('serial', '=', hubLogin.serial)
    .execute();

  await (await server.addInstance()).waitUntilIdle();

  expect(await owner.call(getHubStatus, { params })).toMatchObject({
    offlineSince: toTimestamp(server.clock.nowMs()),
  });
});
