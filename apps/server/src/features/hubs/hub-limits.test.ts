import { randomUUID } from 'node:crypto';
import { listDevices } from '@home-energy/core/api/devices';
import { MINUTE_MS } from '@home-energy/core/durations';
import { HUB_CLOSE_CODES } from '@home-energy/core/hub-protocol/connection';
import { MAX_UNCONFIRMED_SWITCHINGS } from '@home-energy/core/rules/planner/load-status';
import { afterAll, expect, test } from 'vitest';
import { connectScriptedHub, openHubSocket } from '../../../../../test/support/scripted-hub.ts';
import { createConnectedHome, registerTestHub } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { MAX_HUB_CONNECTIONS_PER_MINUTE, MAX_HUB_MESSAGES_PER_MINUTE } from './hubs.ts';

const server = await startTestServer();
afterAll(server.stop);

async function exhaustConnections() {
  const login = await registerTestHub(server);
  for (let index = 0; index < MAX_HUB_CONNECTIONS_PER_MINUTE; index++) {
    await (await openHubSocket(server.url, login)).close();
  }
  return login;
}

test('disconnects a hub that sends too many messages', async () => {
  const { hub } = await createConnectedHome(server, []);

  for (let index = 0; index < MAX_HUB_MESSAGES_PER_MINUTE; index++) {
    hub.send({ type: 'power', samples: [] });
  }

  expect(await hub.closeCode).toBe(HUB_CLOSE_CODES.rateLimited);
});

test('disconnects a hub that sends too many bytes', async () => {
  const { hub } = await createConnectedHome(server, []);

  for (let index = 0; index < 70; index++) {
    hub.send({ type: 'heartbeat', padding: ' '.repeat(1_000_000) });
  }

  expect(await hub.closeCode).toBe(HUB_CLOSE_CODES.rateLimited);
});

test('stores a minute of reports that a stalled network delivers at once', async () => {
  const { hub, owner, params } = await createConnectedHome(server, [{ name: 'Plug' }]);
  const report = { type: 'state', protocol: 'zigbee', address: 'Plug', reachable: true };

  for (let index = 0; index < 6000; index++) hub.send({ ...report, state: { on: false } });
  await hub.sendAndFlush({ ...report, state: { on: true } });

  expect(await owner.call(listDevices, { params })).toMatchObject([{ state: { on: true } }]);
});

test('logs one full batch of switchings a minute', async () => {
  const { hub, deviceIds } = await createConnectedHome(server, [{ name: 'Plug' }]);
  const atMs = server.clock.nowMs();
  const switching = { loadId: deviceIds.Plug, command: 'on', status: 'acked', atMs };
  const buildBatch = () =>
    Array.from({ length: MAX_UNCONFIRMED_SWITCHINGS }, () => ({
      ...switching,
      requestId: randomUUID(),
    }));

  await hub.sendAndFlush({ type: 'switchings', switchings: buildBatch() });
  await hub.sendAndFlush({ type: 'switchings', switchings: buildBatch() });

  const commands = await server.getDb().selectFrom('commands').select('requestId').execute();
  expect(commands).toHaveLength(MAX_UNCONFIRMED_SWITCHINGS);
});

test('refuses a hub that reconnects too often', async () => {
  const login = await exhaustConnections();

  const hub = await openHubSocket(server.url, login);

  expect(await hub.closeCode).toBe(HUB_CLOSE_CODES.rateLimited);
});

test('welcomes a refused hub again later', async () => {
  const login = await exhaustConnections();

  await server.clock.advanceBy(MINUTE_MS);

  expect((await connectScriptedHub(server, login)).welcome).toMatchObject({ type: 'welcome' });
});
