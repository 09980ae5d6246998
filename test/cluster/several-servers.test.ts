import { randomUUID } from 'node:crypto';
import { requestMagicLink, signIn, signOut } from '@home-energy/core/api/accounts';
import { createAutomation } from '@home-energy/core/api/automations';
import { createRoutine } from '@home-energy/core/api/calendar';
import { sendCommand } from '@home-energy/core/api/commands';
import { claimHome, getHubStatus } from '@home-energy/core/api/homes';
import { LIVE_CLOSE_CODES } from '@home-energy/core/api/live';
import { saveFlexibleLoad } from '@home-energy/core/api/planner';
import { createScenario } from '@home-energy/core/api/scenarios';
import { SECOND_MS } from '@home-energy/core/durations';
import { HUB_CLOSE_CODES } from '@home-energy/core/hub-protocol/connection';
import { ALL_WEEKDAYS } from '@home-energy/core/model/schedule';
import { toTimestamp } from '@home-energy/core/rules/time';
import { DEFAULT_POLL_INTERVAL_MS } from '@home-energy/server/runtime/runtime';
import { expect, test } from 'vitest';
import { connectAckingHub } from '../../bench/support/acking-hub.ts';
import { buildDefinition } from '../support/load-fixtures.ts';
import { buildHubDevice } from '../support/scripted-hub.ts';
import { createCluster } from './support/cluster.ts';

const DEVICES = [
  { name: 'Heater', state: { on: false } },
  { name: 'Door', kind: 'sensor', traits: { contact: true }, state: { open: false } },
  { name: 'Grid', kind: 'meter', traits: { metering: true, defaultMeterRole: 'grid' } },
].map(buildHubDevice);

/** A home whose hub is on one process and whose phone is on another. */
async function startSplitHome() {
  const cluster = await createCluster();
  const [hubServer, phoneServer] = await Promise.all([
    cluster.startServer(),
    cluster.startServer(),
  ]);
  const home = await cluster.createHome(phoneServer);
  const live = await home.openLiveSocket(phoneServer);
  const connectHub = ({ url }) =>
    connectAckingHub({ ...home.hubLogin, serverUrl: url, devices: DEVICES });
  const hub = await connectHub(hubServer);
  const hubMessages = [];
  hub.socket.on('message', (data) => hubMessages.push(JSON.parse(data)));
  const hubCloseCode = new Promise((resolve) => hub.socket.on('close', resolve));
  const devices = await home.waitForDevices(phoneServer);
  const deviceIds = Object.fromEntries(devices.map(({ name, id }) => [name, id]));

  return {
    ...{ cluster, hubServer, phoneServer, home, live, hub, hubMessages, hubCloseCode },
    deviceIds,
    connectHub,
    switchOn: { deviceId: deviceIds.Heater, command: 'on' },
    call: (endpoint, input?) => home.call(phoneServer, endpoint, input),
    /** Stopping finishes all work in progress, so nothing can follow what this returns. */
    async stopAndListHubMessages(type: string) {
      await phoneServer.stop();
      await Promise.all([hubServer.stop(), hubCloseCode]);
      return hubMessages.filter((message) => message.type === type);
    },
  };
}

/** Due after the next poll of every process, so that all of them wake for it at the same instant. */
async function setDueSoon({ db }, table: 'routines' | 'automations') {
  const dueAt = toTimestamp(Date.now() + DEFAULT_POLL_INTERVAL_MS + SECOND_MS);
  await db.updateTable(table).set({ dueAt }).execute();
}

async function expectOneRun(system) {
  await system.live.receive('run', ({ run }) => run.status === 'ok');
  expect(await system.stopAndListHubMessages('command')).toHaveLength(1);
  expect(await system.cluster.db.selectFrom('runs').select('id').execute()).toHaveLength(1);
}

test('a command and its ack cross processes', async () => {
  const { call, live, switchOn } = await startSplitHome();

  await call(sendCommand, { body: { ...switchOn, requestId: randomUUID() } });

  expect(await live.receive('command')).toMatchObject({
    outcome: { status: 'acked' },
    device: { state: { on: true } },
  });
});

test('live power crosses processes', async () => {
  const { hub, live } = await startSplitHome();

  hub.send({ type: 'power', samples: [{ protocol: 'zigbee', address: 'Grid', powerW: 812 }] });

  const { power } = await live.receive('power', (message) => message.power.gridW !== null);
  expect(power.gridW).toBe(812);
});

test('a hub that moves to another process loses its first socket', async () => {
  const { connectHub, phoneServer, hubCloseCode } = await startSplitHome();

  await connectHub(phoneServer);

  expect(await hubCloseCode).toBe(HUB_CLOSE_CODES.replaced);
});

test("a killed process's hub is marked offline by another", async () => {
  const { call, hubServer } = await startSplitHome();

  await hubServer.stop('SIGKILL');

  await expect.poll(() => call(getHubStatus)).toMatchObject({ offlineSince: expect.any(String) });
});

test('a sign-out during a NATS outage closes the socket on another process afterwards', async () => {
  const { home, hubServer, live } = await startSplitHome();
  hubServer.links.nats.disconnect();
  await home.call(hubServer, signOut, { body: {} });

  hubServer.links.nats.restore();

  expect(await live.closeCode).toBe(LIVE_CLOSE_CODES.unauthenticated);
});

test('a routine runs once', async () => {
  const system = await startSplitHome();
  const scenario = { name: 'Morning', actions: [system.switchOn] };
  const { id: scenarioId } = await system.call(createScenario, { body: scenario });
  await system.call(createRoutine, { body: { days: ALL_WEEKDAYS, time: '07:00', scenarioId } });

  await setDueSoon(system.cluster, 'routines');

  await expectOneRun(system);
});

test('a time trigger runs once', async () => {
  const system = await startSplitHome();
  const trigger = { type: 'time', time: '07:00' };
  await system.call(createAutomation, {
    body: { name: 'Wake', trigger, actions: [system.switchOn] },
  });

  await setDueSoon(system.cluster, 'automations');

  await expectOneRun(system);
});

test('a device trigger that another process saved runs once', async () => {
  const system = await startSplitHome();
  const { call, deviceIds, hub, switchOn } = system;
  const hubServerLive = await system.home.openLiveSocket(system.hubServer);
  const trigger = {
    type: 'device',
    deviceId: deviceIds.Door,
    state: { field: 'open', equals: true },
  };
  await call(createAutomation, { body: { name: 'Door', trigger, actions: [switchOn] } });
  await hubServerLive.receive('changed', ({ topics }) => topics.includes('automations'));

  hub.send({ ...DEVICES[1], type: 'state', state: { open: true } });

  await expectOneRun(system);
});

test('a flexible load that another process saved is planned once', async () => {
  const { call, deviceIds, hubMessages, stopAndListHubMessages } = await startSplitHome();

  await call(saveFlexibleLoad, { params: { deviceId: deviceIds.Heater }, body: buildDefinition() });

  await expect.poll(() => hubMessages.map(({ type }) => type)).toContain('plan');
  expect(await stopAndListHubMessages('plan')).toHaveLength(1);
});

test.each([
  ['sign-in', 10, signIn, { email: 'sam@example.com', password: 'wrong password' }],
  ['magic-link', 5, requestMagicLink, { email: 'sam@example.com' }],
  // The home's own claim was the first of ten.
  [
    'claim',
    9,
    claimHome,
    { hubSerial: 'HUB-1', claimCode: 'WRONG', name: 'Home', timezone: 'UTC' },
  ],
])('the %s limit holds across processes', async (_name, allowedCount, endpoint, body) => {
  const { home, hubServer, phoneServer } = await startSplitHome();
  const errorCodes = [];

  for (let index = 0; index <= allowedCount; index++) {
    const server = index % 2 === 0 ? hubServer : phoneServer;
    errorCodes.push(await home.call(server, endpoint, { body }).catch(({ code }) => code));
  }

  expect(errorCodes.indexOf('rate-limited')).toBe(allowedCount);
});
