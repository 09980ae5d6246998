import { randomUUID } from 'node:crypto';
import { getHubStatus } from '@home-energy/core/api/homes';
import * as api from '@home-energy/core/api/scenarios';
import { afterAll, expect, test } from 'vitest';
import { createConnectedHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';

const server = await startTestServer();
afterAll(server.stop);

async function createHome() {
  const home = await createConnectedHome(server, [
    { name: 'Lamp' },
    {
      name: 'Valve',
      kind: 'thermostat',
      traits: { setpointRange: { minC: 10, maxC: 28, stepC: 0.5 } },
    },
  ]);
  const { owner, homeId, deviceIds } = home;
  const lampOn = { deviceId: deviceIds.Lamp, command: 'on', delaySec: 0 };
  const addScenario = (fields) =>
    owner.call(api.createScenario, {
      params: home.params,
      body: { name: 'Other', actions: [lampOn], ...fields },
    });
  const scenario = await addScenario({ name: 'Soirée' });
  return { ...home, lampOn, addScenario, scenario, params: { homeId, scenarioId: scenario.id } };
}

test('lists a scenario with its star and its latest run', async () => {
  const { owner, params, lampOn } = await createHome();
  await owner.call(api.starScenario, { params, body: { favourite: true } });
  const run = await owner.call(api.launchScenario, { params });

  expect(await owner.call(api.listScenarios, { params })).toEqual([
    {
      id: params.scenarioId,
      name: 'Soirée',
      icon: 'play',
      actions: [lampOn],
      favourite: true,
      lastRun: run,
    },
  ]);
});

test.each([
  ['name', 'name-taken', () => ({ name: ' SOIRÉE ' })],
  ['actions', 'no-actions', () => ({ actions: [] })],
  ['actions', 'too-many-actions', ({ lampOn }) => ({ actions: Array(31).fill(lampOn) })],
  [
    'actions.1.delaySec',
    'delay-too-long',
    ({ lampOn }) => ({ actions: [lampOn, { ...lampOn, delaySec: 3601 }] }),
  ],
  [
    'actions.0.deviceId',
    'unknown-device',
    ({ lampOn }) => ({ actions: [{ ...lampOn, deviceId: randomUUID() }] }),
  ],
  [
    'actions.0.command',
    'unsupported-command',
    ({ lampOn }) => ({ actions: [{ ...lampOn, command: 'close' }] }),
  ],
  [
    'actions.0.value',
    'out-of-range',
    ({ deviceIds }) => ({
      actions: [{ deviceId: deviceIds.Valve, command: 'set-setpoint', value: 7 }],
    }),
  ],
])('reports at %s the error %s', async (path, code, buildFields) => {
  const home = await createHome();

  await expect(home.addScenario(buildFields(home))).rejects.toMatchObject({
    fields: [{ path, code }],
  });
});

test('accepts 30 actions with the longest delay', async () => {
  const { addScenario, lampOn } = await createHome();

  const scenario = await addScenario({ actions: Array(30).fill({ ...lampOn, delaySec: 3600 }) });

  expect(scenario.actions).toHaveLength(30);
});

test("refuses another home's device at its field", async () => {
  const [home, otherHome] = await Promise.all([createHome(), createHome()]);

  await expect(
    home.addScenario({ actions: [home.lampOn, otherHome.lampOn] }),
  ).rejects.toMatchObject({
    fields: [{ path: 'actions.1.deviceId', code: 'unknown-device' }],
  });
});

test.each([
  'updateScenario',
  'starScenario',
  'deleteScenario',
  'launchScenario',
  'getRun',
  'cancelRun',
])("%s does not find another home's", async (endpointName) => {
  const [home, otherHome] = await Promise.all([createHome(), createHome()]);
  const run = await otherHome.owner.call(api.launchScenario, { params: otherHome.params });
  const params = { ...otherHome.params, runId: run.id, homeId: home.homeId };
  const body = api[endpointName].body && { ...home.scenario, name: 'Renamed' };

  await expect(home.owner.call(api[endpointName], { params, body })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('answers concurrent launches with one run', async () => {
  const { owner, params, hub } = await createHome();

  const runs = await Promise.all([1, 2, 3].map(() => owner.call(api.launchScenario, { params })));
  await hub.flush();

  expect(new Set(runs.map(({ id }) => id)).size).toBe(1);
  expect(hub.listCommands()).toHaveLength(1);
});

test('refuses a launch while the hub is offline', async () => {
  const { owner, params, hub } = await createHome();
  await hub.close();
  await expect
    .poll(() => owner.call(getHubStatus, { params }))
    .toMatchObject({ offlineSince: expect.any(String) });

  await expect(owner.call(api.launchScenario, { params })).rejects.toMatchObject({
    code: 'hub-unreachable',
  });
});
