import { createAutomation } from '@home-energy/core/api/automations';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { createSurplusDrafts } from '@home-energy/core/rules/automations/templates';
import { sql } from 'kysely';
import pg from 'pg';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startRuleSystem } from '../../../../../test/support/rule-system.ts';
import { createConnectedHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';

const DEVICES = [
  { name: 'Grid', model: 'grid-meter' },
  { name: 'Solar', model: 'solar-meter' },
  { name: 'Heater', model: 'water-heater' },
];
const HIGH_LOAD = { type: 'power', comparison: 'above', thresholdW: 2000, holdSec: 120 };

test('fires on a crossing that holds, and again only after re-arming', async () => {
  const system = await startRuleSystem({ devices: DEVICES });
  await system.addAutomation({
    trigger: HIGH_LOAD,
    actions: [system.buildAction('Heater', 'off')],
  });
  const loadsW = [
    1700, 2050, 1950, 2100, 2150, 2200, 1990, 2100, 2100, 2100, 1700, 2100, 2100, 2100,
  ];

  for (const baseLoadW of loadsW) {
    system.equipment.setAmbientPower({ baseLoadW });
    await system.clock.advanceBy(MINUTE_MS);
  }

  expect(system.listReceived('Heater')).toEqual(['12:05 off', '12:13 off']);
});

test.each([
  ['a server restart', ({ restartServer }) => restartServer()],
  [
    'a meter that was silent',
    ({ setUnplugged }) => setUnplugged('Grid', true).then(() => setUnplugged('Grid', false)),
  ],
])('is not re-armed by %s', async (_label, interruptReports) => {
  const system = await startRuleSystem({ devices: DEVICES });
  await system.addAutomation({
    trigger: HIGH_LOAD,
    actions: [system.buildAction('Heater', 'off')],
  });
  system.equipment.setAmbientPower({ baseLoadW: 3000 });
  await system.clock.advanceBy(3 * MINUTE_MS);

  await interruptReports(system);
  await system.clock.advanceBy(3 * MINUTE_MS);

  expect(system.listReceived('Heater')).toEqual(['12:02 off']);
});

test('catches up with a switch-off that the database failed to store', async () => {
  const system = await startRuleSystem({
    devices: DEVICES,
    server: { log: pino({ enabled: false }) },
  });
  await system.addAutomation({
    trigger: HIGH_LOAD,
    actions: [system.buildAction('Heater', 'off')],
  });
  const runsTable = system.server.getDb().schema.alterTable('runs');
  await runsTable.addCheckConstraint('refuse_all', sql`false`).execute();
  system.equipment.setAmbientPower({ baseLoadW: 3000 });
  await system.clock.advanceBy(3 * MINUTE_MS);

  await runsTable.dropConstraint('refuse_all').execute();
  await system.clock.advanceBy(5 * MINUTE_MS);

  expect(system.listReceived('Heater')).toEqual([expect.stringContaining('off')]);
});

test('keeps a load on although it uses up the surplus that started it', async () => {
  const system = await startRuleSystem({ devices: DEVICES, ambientPower: { baseLoadW: 300 } });
  for (const [command, comparison, thresholdW] of [
    ['on', 'above', 2400],
    ['off', 'below', 2000],
  ]) {
    const trigger = { type: 'power', quantity: 'surplus', comparison, thresholdW };
    await system.addAutomation({
      name: command,
      trigger,
      actions: [system.buildAction('Heater', command)],
    });
  }

  system.equipment.setAmbientPower({ solarW: 2800 });
  await system.clock.advanceBy(10 * MINUTE_MS);

  expect(system.listReceived('Heater')).toEqual(['12:00 on']);
});

describe("rules on a device's own power", () => {
  /** Each rule is `[comparison, command]`, at 1,000 W. A person then switches the heater on. */
  async function switchOnWithRules(rules) {
    const system = await startRuleSystem({ devices: DEVICES });
    const trigger = { type: 'power', quantity: 'device', deviceId: system.deviceIds.Heater };
    for (const [comparison, command] of rules) {
      await system.addAutomation({
        name: command,
        trigger: { ...trigger, comparison, thresholdW: 1000 },
        actions: [system.buildAction('Heater', command)],
      });
    }
    await system.clock.advanceBy(MINUTE_MS);
    await system.setDeviceState('Heater', { on: true });
    return system;
  }

  test('run once each when they set each other off', async () => {
    const { clock, listReceived } = await switchOnWithRules([
      ['above', 'off'],
      ['below', 'on'],
    ]);

    await clock.advanceBy(MINUTE_MS);

    expect(listReceived('Heater')).toEqual(['12:01 off', '12:01 on']);
  });

  test('run again when a person switches it back on at once', async () => {
    const { clock, setDeviceState, listReceived } = await switchOnWithRules([['above', 'off']]);
    await clock.advanceBy(4 * SECOND_MS);

    await setDeviceState('Heater', { on: true });
    await clock.advanceBy(4 * SECOND_MS);

    expect(listReceived('Heater')).toEqual(['12:01 off', '12:01 off']);
  });
});

test('the surplus template heats while the sun lasts', async () => {
  const system = await startRuleSystem({ devices: DEVICES, ambientPower: { baseLoadW: 300 } });
  const heater = { id: system.deviceIds.Heater, powerW: 2400 };
  for (const draft of createSurplusDrafts({ start: 'Start', stop: 'Stop' }, heater))
    await system.addAutomation(draft);

  for (const solarW of [2800, 1000]) {
    system.equipment.setAmbientPower({ solarW });
    await system.clock.advanceBy(10 * MINUTE_MS);
  }

  expect(system.listReceived('Heater')).toEqual(['12:02 on', '12:12 off']);
});

test('queries the database only for a power report that fires', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const meter = { name: 'Grid', kind: 'meter', traits: { defaultMeterRole: 'grid' } };
  const { hub, owner, params, deviceIds } = await createConnectedHome(server, [
    meter,
    { name: 'Heater' },
  ]);
  const actions = [{ deviceId: deviceIds.Heater, command: 'off' }];
  await owner.call(createAutomation, {
    params,
    body: { name: 'Shed', trigger: { ...HIGH_LOAD, holdSec: 0 }, actions },
  });
  const reportPower = (powerW) =>
    hub.sendAndFlush({ type: 'power', samples: [{ protocol: 'zigbee', address: 'Grid', powerW }] });
  await reportPower(2500);
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  for (const powerW of [2600, 1900, 500, 1999]) await reportPower(powerW);
  expect(querySpy).not.toHaveBeenCalled();
  await reportPower(2001);
  expect(querySpy).toHaveBeenCalled();
});
