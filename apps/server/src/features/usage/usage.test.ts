import { enableAutomation, listAutomations } from '@home-energy/core/api/automations';
import { getCalendar } from '@home-energy/core/api/calendar';
import { deleteDevice } from '@home-energy/core/api/devices';
import { getEnergyReport } from '@home-energy/core/api/energy';
import { deleteScenario, updateScenario } from '@home-energy/core/api/scenarios';
import { getDeviceUsage, getScenarioUsage, listDeletedDevices } from '@home-energy/core/api/usage';
import { HOUR_MS } from '@home-energy/core/durations';
import { describe, expect, test } from 'vitest';
import { startRuleSystem } from '../../../../../test/support/rule-system.ts';

const DEVICES = [
  { name: 'Plug', model: 'plug' },
  { name: 'Lamp', model: 'switch' },
  { name: 'Radiator', model: 'thermostat' },
  { name: 'Towel rail', model: 'thermostat' },
];
const AT_NIGHT = { type: 'time', time: '23:00' };

describe('a plug that is an action, a trigger and a condition', () => {
  async function startPlugSystem() {
    const system = await startRuleSystem({ devices: DEVICES });
    const actions = [system.buildAction('Lamp', 'on')];
    const plugIsOn = system.buildStateRule('Plug', 'on', true);
    const params = { deviceId: system.deviceIds.Plug };
    await system.addAutomation({ name: 'B', trigger: AT_NIGHT, conditions: [plugIsOn], actions });
    return {
      ...system,
      params,
      scenario: await system.addScenario([system.buildAction('Plug', 'on'), ...actions]),
      automation: await system.addAutomation({ name: 'A', trigger: plugIsOn, actions }),
      deletePlug: () => system.call(deleteDevice, { params }),
    };
  }

  test('is listed with all three uses', async () => {
    const { call, params } = await startPlugSystem();

    expect(await call(getDeviceUsage, { params })).toMatchObject({
      scenarios: [{ name: 'Scenario' }],
      automations: [
        { name: 'A', willBeDisabled: true },
        { name: 'B', willBeDisabled: true },
      ],
    });
  });

  test('when deleted disables both automations with the reason', async () => {
    const { call, deletePlug } = await startPlugSystem();

    await deletePlug();

    const disabled = { enabled: false, disabledReason: 'device-deleted' };
    expect(await call(listAutomations)).toMatchObject([disabled, disabled]);
  });

  test('when deleted keeps its automation from being enabled again', async () => {
    const { call, deletePlug, automation } = await startPlugSystem();
    await deletePlug();

    const request = call(enableAutomation, {
      params: { automationId: automation.id },
      body: { enabled: true },
    });

    await expect(request).rejects.toMatchObject({
      fields: [{ path: 'trigger.deviceId', code: 'unknown-device' }],
    });
  });

  test('when deleted stays in the scenario, with its name', async () => {
    const { call, deletePlug, scenario } = await startPlugSystem();
    await deletePlug();

    const saved = await call(updateScenario, {
      params: { scenarioId: scenario.id },
      body: scenario,
    });

    expect(await call(listDeletedDevices)).toMatchObject([
      { id: saved.actions[0].deviceId, name: 'Plug' },
    ]);
  });

  test('when deleted lets the scenario run as partial', async () => {
    const { deletePlug, scenario, launchScenario, readRun } = await startPlugSystem();
    await deletePlug();

    const run = await launchScenario(scenario);

    expect(await readRun(run)).toMatchObject({
      status: 'partial',
      steps: [{ reason: 'device-deleted' }, { status: 'ok' }],
    });
  });

  test('when deleted keeps its energy history', async () => {
    const { call, hub, deletePlug } = await startPlugSystem();
    const hourStartsMs = Array.from(
      { length: 15 },
      (_, hour) => Date.parse('2027-01-11') + hour * HOUR_MS,
    );
    await hub.uploadHistory(
      hourStartsMs.map((startMs) => ({
        deviceName: 'Plug',
        startMs,
        endMs: startMs + HOUR_MS,
        inWh: 3000,
      })),
    );

    await deletePlug();

    const report = await call(getEnergyReport, { query: { unit: 'day', date: '2027-01-11' } });
    expect(report.totals.consumedWh).toBe(45_000);
  });
});

test('a mode routine is disabled only when its last thermostat is deleted', async () => {
  const { call, addRoutine, deviceIds } = await startRuleSystem({ devices: DEVICES });
  const thermostatIds = [deviceIds.Radiator, deviceIds['Towel rail']];
  await addRoutine({ time: '06:30', mode: 'comfort', thermostatIds });

  const disabledReasons = [];
  for (const deviceId of thermostatIds) {
    await call(deleteDevice, { params: { deviceId } });
    disabledReasons.push((await call(getCalendar)).routines[0].disabledReason);
  }

  expect(disabledReasons).toEqual([null, 'device-deleted']);
});

describe('a scenario that an automation and a routine run', () => {
  async function startScenarioSystem() {
    const system = await startRuleSystem({ devices: DEVICES });
    const { id: scenarioId } = await system.addScenario([system.buildAction('Lamp', 'on')]);
    await system.addAutomation({ trigger: AT_NIGHT, scenarioId });
    await system.addRoutine({ time: '06:30', scenarioId });
    return { ...system, params: { scenarioId } };
  }

  test('is listed with both uses', async () => {
    const { call, params } = await startScenarioSystem();

    expect(await call(getScenarioUsage, { params })).toMatchObject({
      automations: [{ name: 'Automation', willBeDisabled: true }],
      routines: [{ time: '06:30', willBeDisabled: true }],
    });
  });

  test('when deleted disables both with the reason', async () => {
    const { call, params } = await startScenarioSystem();

    await call(deleteScenario, { params });

    const disabled = { enabled: false, disabledReason: 'scenario-deleted', nextRun: { at: null } };
    expect(await call(listAutomations)).toMatchObject([disabled]);
    expect((await call(getCalendar)).routines).toMatchObject([disabled]);
  });
});
