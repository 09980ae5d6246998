import { enableAutomation, listAutomations } from '@home-energy/core/api/automations';
import { setAway } from '@home-energy/core/api/calendar';
import { updateScenario } from '@home-energy/core/api/scenarios';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { getRunOutcome, startRuleSystem } from '../../../../../test/support/rule-system.ts';

const DEVICES = [
  { name: 'Door', model: 'door-contact' },
  { name: 'Lamp', model: 'switch' },
  { name: 'Plug', model: 'switch' },
  { name: 'Shutter', model: 'io-shutter' },
];

/** When the door opens, the lamp goes on, unless `buildFields` says otherwise. It is 12:00. */
async function startDoorAutomation(buildFields = () => ({})) {
  const system = await startRuleSystem({ devices: DEVICES });
  const automation = await system.addAutomation({
    trigger: system.buildStateRule('Door', 'open', true),
    actions: [system.buildAction('Lamp', 'on')],
    ...(await buildFields(system)),
  });
  const openDoor = () => system.setDeviceState('Door', { open: true });
  return {
    ...system,
    automation,
    openDoor,
    reopenDoor: () => system.setDeviceState('Door', { open: false }).then(openDoor),
  };
}

describe('a device trigger', () => {
  test('fires on each change, and not on a report of something else', async () => {
    const { openDoor, reopenDoor, setDeviceState, listReceived } = await startDoorAutomation();

    await openDoor();
    await setDeviceState('Door', { batteryPct: 50 });
    await reopenDoor();

    expect(listReceived('Lamp')).toEqual(['12:00 on', '12:00 on']);
  });

  test('fires once the state has lasted its hold time without a break', async () => {
    const { clock, openDoor, reopenDoor, listReceived } = await startDoorAutomation(
      ({ buildStateRule }) => ({
        trigger: { ...buildStateRule('Door', 'open', true), holdSec: 120 },
      }),
    );

    await openDoor();
    await clock.advanceBy(MINUTE_MS);
    await reopenDoor();
    await clock.advanceBy(5 * MINUTE_MS);

    expect(listReceived('Lamp')).toEqual(['12:03 on']);
  });

  test('ignores a change made while the automation was disabled', async () => {
    const { call, automation, openDoor, listRuns } = await startDoorAutomation();
    const params = { automationId: automation.id };

    await call(enableAutomation, { params, body: { enabled: false } });
    await openDoor();
    await call(enableAutomation, { params, body: { enabled: true } });

    expect(await listRuns()).toEqual([]);
  });

  test('runs the current actions of its scenario', async () => {
    const { call, automation, buildAction, openDoor, listReceived } = await startDoorAutomation(
      async (system) => {
        const scenario = await system.addScenario([system.buildAction('Lamp', 'on')]);
        return { actions: [], scenarioId: scenario.id };
      },
    );
    const body = { name: 'Edited', actions: [buildAction('Lamp', 'off')] };
    await call(updateScenario, { params: { scenarioId: automation.scenarioId }, body });

    await openDoor();

    expect(listReceived('Lamp')).toEqual(['12:00 off']);
  });

  test('is skipped while its earlier run still waits', async () => {
    const { openDoor, reopenDoor, listRuns } = await startDoorAutomation(({ buildAction }) => ({
      actions: [buildAction('Lamp', 'on', { delaySec: 60 })],
    }));

    await openDoor();
    await reopenDoor();

    expect((await listRuns()).map(getRunOutcome)).toEqual(['running', 'already-running']);
  });

  test('runs only once its conditions hold, and logs the one that did not', async () => {
    const whileAway = { type: 'away', isAway: true };
    const { call, openDoor, reopenDoor, listRuns } = await startDoorAutomation(
      ({ buildStateRule }) => ({
        conditions: [buildStateRule('Plug', 'on', false), whileAway],
      }),
    );

    await openDoor();
    await call(setAway, {
      body: {
        startDate: '2027-01-12',
        startTime: '08:00',
        returnDate: '2027-01-20',
        returnTime: '08:00',
      },
    });
    await reopenDoor();

    expect(await listRuns()).toMatchObject([
      { skipReason: 'condition-not-met', unmetCondition: whileAway },
      { status: 'ok' },
    ]);
  });
});

describe.each([
  ['a server restart', ({ restartServer }, change) => restartServer(change)],
  ['a hub reconnection', ({ interruptHubLink }, change) => interruptHubLink(change)],
  [
    'a returning device',
    async ({ setUnplugged }, change) => {
      await setUnplugged('Door', true);
      await change();
      await setUnplugged('Door', false);
    },
  ],
])('%s', (_label, interruptReports) => {
  const buildFields = ({ buildAction }) => ({
    actions: [buildAction('Lamp', 'on'), buildAction('Plug', 'off')],
  });

  test('is no change', async () => {
    const system = await startDoorAutomation(buildFields);
    await system.openDoor();

    await interruptReports(system, async () => {});

    expect(await system.listRuns()).toHaveLength(1);
  });

  test('runs only the switch-offs if the state changed meanwhile', async () => {
    const system = await startDoorAutomation(buildFields);

    await interruptReports(system, system.openDoor);

    expect(system.listReceived('Lamp')).toEqual([]);
    expect(system.listReceived('Plug')).toEqual(['12:00 off']);
  });

  test('leaves the trigger armed for the next change', async () => {
    const system = await startDoorAutomation(buildFields);
    await interruptReports(system, async () => {});

    await system.openDoor();

    expect(system.listReceived('Lamp')).toEqual(['12:00 on']);
  });
});

describe('a chain of automations', () => {
  async function startPlugAutomations(commandsByName) {
    const system = await startRuleSystem({ devices: DEVICES });
    for (const [name, command] of Object.entries(commandsByName)) {
      const trigger = system.buildStateRule('Plug', 'on', command === 'off');
      await system.addAutomation({ name, trigger, actions: [system.buildAction('Plug', command)] });
    }
    return system;
  }

  test('runs each of them once', async () => {
    const { setDeviceState, listReceived, listRuns } = await startPlugAutomations({
      A: 'off',
      B: 'on',
    });

    await setDeviceState('Plug', { on: true });

    expect(listReceived('Plug')).toEqual(['12:00 off', '12:00 on']);
    expect((await listRuns()).map(getRunOutcome)).toEqual(['ok', 'ok', 'loop']);
  });

  test('raises one notice that names them, however often it is blocked', async () => {
    const { sendCommand, listRuleNotices } = await startPlugAutomations({ A: 'off', B: 'on' });

    await sendCommand('Plug', { command: 'on' });
    await sendCommand('Plug', { command: 'off' });

    expect(await listRuleNotices()).toEqual([
      { type: 'automation-loop', automationNames: ['A', 'B'] },
    ]);
  });

  test('starts afresh when a person acts right after it', async () => {
    const { setDeviceState, listReceived } = await startPlugAutomations({ A: 'off' });

    await setDeviceState('Plug', { on: true });
    await setDeviceState('Plug', { on: true });

    expect(listReceived('Plug')).toEqual(['12:00 off', '12:00 off']);
  });

  test("follows a command onto the end of a cover's travel", async () => {
    const { addAutomation, buildAction, deviceIds, sendCommand, clock, listRuns } =
      await startRuleSystem({ devices: DEVICES });
    const state = { field: 'position', comparison: 'below', threshold: 1 };
    await addAutomation({
      trigger: { type: 'device', deviceId: deviceIds.Shutter, state },
      actions: [buildAction('Shutter', 'open'), buildAction('Shutter', 'close', { delaySec: 60 })],
    });

    await sendCommand('Shutter', { command: 'close' });
    await clock.advanceBy(10 * MINUTE_MS);

    expect((await listRuns()).map(getRunOutcome)).toEqual(['ok', 'own-change']);
  });
});

test('an automation that runs more than 30 times a minute is paused, with a notice', async () => {
  const { call, clock, reopenDoor, listReceived, listRuleNotices } = await startDoorAutomation();

  for (let count = 0; count < 33; count++) {
    await reopenDoor();
    await clock.advanceBy(SECOND_MS);
  }

  expect(listReceived('Lamp')).toHaveLength(30);
  expect(await call(listAutomations)).toMatchObject([
    { enabled: false, disabledReason: 'too-frequent' },
  ]);
  expect(await listRuleNotices()).toMatchObject([{ type: 'automation-paused' }]);
});

test('an automation is not paused for triggers that its waiting run absorbed', async () => {
  const { call, reopenDoor } = await startDoorAutomation(({ buildAction }) => ({
    actions: [buildAction('Lamp', 'on', { delaySec: 60 })],
  }));

  for (let count = 0; count < 33; count++) await reopenDoor();

  expect(await call(listAutomations)).toMatchObject([{ enabled: true }]);
});

describe('an automation whose device is dead', () => {
  test('shows the failure as its last result', async () => {
    const { call, setUnplugged, openDoor } = await startDoorAutomation();
    await setUnplugged('Lamp', true);

    await openDoor();

    expect(await call(listAutomations)).toMatchObject([
      { lastResult: 'failed', lastRunAt: '2027-01-12T11:00:00.000Z' },
    ]);
  });

  test('raises one alert, and one notice when it works again', async () => {
    const { setUnplugged, reopenDoor, listRuleNotices } = await startDoorAutomation();

    for (const isUnplugged of [true, true, false, false]) {
      await setUnplugged('Lamp', isUnplugged);
      await reopenDoor();
    }

    expect(await listRuleNotices()).toMatchObject([
      { type: 'run-failed', result: 'failed', source: { name: 'Automation' } },
      { type: 'run-recovered' },
    ]);
  });
});

describe('an automation whose shutter meets an obstacle after its ack', () => {
  /** Runs the automation once for each refusal, and returns the types of the notices. */
  async function runWithRefusals(refusals) {
    const { clock, equipment, reopenDoor, listRuleNotices } = await startDoorAutomation(
      ({ buildAction }) => ({ actions: [buildAction('Shutter', 'close')] }),
    );
    for (const refusal of refusals) {
      equipment.getDevice('Shutter').setRefusal(refusal);
      await reopenDoor();
      await clock.advanceBy(5 * MINUTE_MS);
    }
    return (await listRuleNotices()).map(({ type }) => type);
  }

  test('raises one alert for as long as the obstacle stays', async () => {
    expect(await runWithRefusals(['obstacle', 'obstacle'])).toEqual(['run-failed']);
  });

  test('raises one notice once the obstacle is gone', async () => {
    expect(await runWithRefusals(['obstacle', null, null])).toEqual([
      'run-failed',
      'run-recovered',
    ]);
  });
});

test('a crash right after a firing does not repeat its switch-off', async () => {
  const { server, openDoor, restartServer, listReceived } = await startDoorAutomation(
    ({ buildAction }) => ({ actions: [buildAction('Lamp', 'off')] }),
  );
  // An orderly stop would store the trigger's phase, which a crash does not.
  await sql`CREATE RULE discard_updates AS ON UPDATE TO automations DO INSTEAD NOTHING`.execute(
    server.getDb(),
  );
  await openDoor();

  await restartServer();

  expect(listReceived('Lamp')).toEqual(['12:00 off']);
});

test('a catch-up that waits for its switch-off does not block the next change', async () => {
  const { interruptHubLink, openDoor, reopenDoor, listReceived } = await startDoorAutomation(
    ({ buildAction }) => ({
      actions: [buildAction('Lamp', 'on'), buildAction('Lamp', 'off', { delaySec: 180 })],
    }),
  );
  await interruptHubLink(openDoor);

  await reopenDoor();

  expect(listReceived('Lamp')).toEqual(['12:00 on']);
});
