import { listDevices } from '@home-energy/core/api/devices';
import { createScenario, getRun, launchScenario } from '@home-energy/core/api/scenarios';
import { createSystemClock } from '@home-energy/core/clock';
import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createBenchHome, startProductionServer } from '../../bench/support/production-server.ts';
import { createFakeHub } from '../../dev/fake-hub/fake-hub.ts';
import { createEquipment } from '../../dev/simulator/equipment.ts';
import { waitUntil } from '../support/wait-until.ts';

const LEVELS = [10, 20, 30, 40];
const DELAYS_SEC = [0, 2, 0, 1];

const cleanups = [];
const server = await startProductionServer({ addCleanup: (cleanup) => cleanups.unshift(cleanup) });
afterAll(async () => {
  for (const cleanup of cleanups) await cleanup();
});

/** The server is a real process here, so the hub and its lamp run on the real clock. */
async function startHome() {
  const log = pino({ level: 'error' });
  const clock = createSystemClock((err) => log.error({ err }));
  const { call, params, hubLogin } = await createBenchHome(server);
  const equipment = createEquipment(clock, [{ name: 'Lamp', model: 'dimmer' }]);
  const hub = createFakeHub({ ...hubLogin, serverUrl: server.url, clock, log, equipment });
  onTestFinished(hub.dispose);
  await hub.start();

  const lamp = await waitUntil(async () => (await call(listDevices, { params }))[0]);
  const actions = LEVELS.map((value, index) => ({
    deviceId: lamp.id,
    command: 'set-level',
    value,
    delaySec: DELAYS_SEC[index],
  }));
  const scenario = await call(createScenario, { params, body: { name: 'Dawn', actions } });
  const run = await call(launchScenario, { params: { ...params, scenarioId: scenario.id } });

  return {
    hub,
    equipment,
    readRun: () => call(getRun, { params: { ...params, runId: run.id } }),
    listReceivedLevels: () =>
      equipment.getDevice('Lamp').receivedCommands.map(({ value }) => value),
    async killServer() {
      const restart = server.restart('SIGKILL');
      // Only spares the test the hub's back-off.
      hub.cutLink();
      await restart;
    },
  };
}

/** Kills the server inside the listener, before the hub can do anything else. */
function killOnEvent({ killServer }, emitter, eventName) {
  return new Promise((resolve) => emitter.once(eventName, () => resolve(killServer())));
}

test.each([
  ['during a delay', (home) => home.killServer()],
  [
    'after a step reached the device, before its ack',
    (home) => killOnEvent(home, home.equipment.events, 'change'),
  ],
  [
    'after a step was logged, before it reached the hub',
    async (home) => {
      home.hub.setDropsAcks(true);
      await killOnEvent(home, home.hub.events, 'serverMessage');
      home.hub.setDropsAcks(false);
    },
  ],
])(
  'each step reaches the device exactly once when the server is killed %s',
  async (_label, killServer) => {
    const home = await startHome();
    await expect.poll(async () => (await home.readRun()).steps[0].status).toBe('ok');

    await killServer(home);
    await home.hub.restoreLink();

    await expect.poll(home.readRun).toMatchObject({ status: 'ok' });
    expect(home.listReceivedLevels()).toEqual(LEVELS);
  },
);
