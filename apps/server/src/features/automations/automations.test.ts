import * as api from '@home-energy/core/api/automations';
import { createScenario } from '@home-energy/core/api/scenarios';
import { afterAll, expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client.ts';
import { createConnectedHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';

const server = await startTestServer();
afterAll(server.stop);

async function createHome() {
  const home = await createConnectedHome(server, [{ name: 'Lamp', state: { on: false } }]);
  const { owner, params } = home;
  const deviceId = home.deviceIds.Lamp;
  const lampIsOn = { type: 'device', deviceId, state: { field: 'on', equals: true } };
  const draft = {
    name: 'Night',
    trigger: { type: 'time', time: '23:00' },
    actions: [{ deviceId, command: 'off' }],
  };
  const automation = await owner.call(api.createAutomation, { params, body: draft });
  const scenario = await owner.call(createScenario, { params, body: draft });
  return { ...home, lampIsOn, automation, scenario, draft: { ...draft, name: 'Other' } };
}

function buildLampReport(on) {
  return { type: 'state', protocol: 'zigbee', address: 'Lamp', reachable: true, state: { on } };
}

const [home, otherHome] = await Promise.all([createHome(), createHome()]);
const lampPower = { type: 'power', quantity: 'device', comparison: 'above', thresholdW: 5 };

test.each([
  ['name', 'name-taken', { name: 'night' }],
  ['actions', 'no-actions', { actions: [] }],
  ['actions.0.deviceId', 'unknown-device', { actions: otherHome.draft.actions }],
  ['scenarioId', 'unknown-scenario', { actions: [], scenarioId: otherHome.scenario.id }],
  ['trigger.deviceId', 'unknown-device', { trigger: otherHome.lampIsOn }],
  ['trigger.deviceId', 'required', { trigger: lampPower }],
  [
    'trigger.deviceId',
    'unsuitable-device',
    { trigger: { ...lampPower, deviceId: home.deviceIds.Lamp } },
  ],
  ['trigger.type', 'coordinates-required', { trigger: { type: 'sun', event: 'sunset' } }],
  [
    'trigger.offsetMin',
    'out-of-range',
    { trigger: { type: 'sun', event: 'sunset', offsetMin: 181 } },
  ],
  ['conditions.1.deviceId', 'unknown-device', { conditions: [home.lampIsOn, otherHome.lampIsOn] }],
])('reports at %s the error %s', async (path, code, fields) => {
  const request = home.owner.call(api.createAutomation, {
    params: home.params,
    body: { ...home.draft, ...fields },
  });

  await expect(request).rejects.toMatchObject({ fields: [{ path, code }] });
});

test.each(['updateAutomation', 'enableAutomation', 'deleteAutomation'])(
  "%s does not find another home's",
  async (endpointName) => {
    const params = { homeId: home.homeId, automationId: otherHome.automation.id };
    const body = api[endpointName].body && { ...home.draft, enabled: false };

    await expect(home.owner.call(api[endpointName], { params, body })).rejects.toMatchObject({
      code: 'not-found',
    });
  },
);

test('an automation saved on another server fires on the one that has the hub', async () => {
  const { hub, owner, params, draft, lampIsOn } = await createHome();
  const otherServer = await server.addInstance();
  const callOtherServer = createApiClient(otherServer.url, owner.getAccessToken);
  await callOtherServer(api.createAutomation, { params, body: { ...draft, trigger: lampIsOn } });

  await hub.sendAndFlush(buildLampReport(true));

  expect(hub.listCommands()).toMatchObject([{ command: 'off' }]);
});

test('a report on a connection that was replaced starts nothing', async () => {
  const { hub, hubLogin, owner, params, draft, lampIsOn } = await createHome();
  await owner.call(api.createAutomation, { params, body: { ...draft, trigger: lampIsOn } });
  const hubUpdate = server.getDb().updateTable('hubs').where('serial', '=', hubLogin.serial);
  await hubUpdate.set({ connectionNumber: 100 }).execute();

  await hub.sendAndFlush(buildLampReport(true));

  expect(hub.listCommands()).toEqual([]);
});

test('a burst of reports fires once for each change', async () => {
  const { hub, owner, params, draft, lampIsOn } = await createHome();
  await owner.call(api.createAutomation, { params, body: { ...draft, trigger: lampIsOn } });

  for (const isOn of [true, false, true, true, false]) hub.send(buildLampReport(isOn));
  await hub.flush();

  expect(hub.listCommands()).toHaveLength(2);
});
