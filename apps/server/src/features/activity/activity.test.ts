import { randomUUID } from 'node:crypto';
import { listActivity } from '@home-energy/core/api/activity';
import { sendCommand } from '@home-energy/core/api/commands';
import { expect, test } from 'vitest';
import { startRuleSystem } from '../../../../../test/support/rule-system.ts';

/** In one millisecond: the owner's tap, the owner's scenario, then a skipped automation. */
async function startSystemWithActivity() {
  const system = await startRuleSystem({
    devices: [
      { name: 'Door', model: 'door-contact' },
      { name: 'Lamp', model: 'switch' },
      { name: 'Plug', model: 'switch' },
    ],
  });
  const automation = await system.addAutomation({
    trigger: system.buildStateRule('Door', 'open', true),
    conditions: [{ type: 'away', isAway: true }],
    actions: [system.buildAction('Lamp', 'off')],
  });
  await system.sendCommand('Lamp', { command: 'on' });
  await system.launchScenario(await system.addScenario([system.buildAction('Plug', 'on')]));
  await system.setDeviceState('Door', { open: true });
  return { ...system, automation };
}

function listCauses({ entries }) {
  return entries.map(({ run, command, userName }) => [
    (run?.source ?? command.cause).type,
    userName,
  ]);
}

const TAP = ['user', 'Alex'];
const SCENARIO = ['scenario', 'Alex'];
const AUTOMATION = ['automation', null];

test('lists who or what caused each entry, newest first', async () => {
  const { call } = await startSystemWithActivity();

  expect(listCauses(await call(listActivity))).toEqual([AUTOMATION, SCENARIO, TAP]);
});

test("shows a device's own part, with the runs that skipped it", async () => {
  const { call, deviceIds } = await startSystemWithActivity();

  expect(listCauses(await call(listActivity, { query: { deviceId: deviceIds.Lamp } }))).toEqual([
    AUTOMATION,
    TAP,
  ]);
});

test("shows one automation's runs", async () => {
  const { call, automation } = await startSystemWithActivity();

  expect(listCauses(await call(listActivity, { query: { sourceId: automation.id } }))).toEqual([
    AUTOMATION,
  ]);
});

test("shows a scenario's runs, also those that an automation started", async () => {
  const system = await startSystemWithActivity();
  const { id } = await system.addScenario([system.buildAction('Lamp', 'off')], 'Leaving');
  const trigger = system.buildStateRule('Door', 'open', false);
  await system.addAutomation({ name: 'Door closes', trigger, scenarioId: id });
  await system.setDeviceState('Door', { open: false });

  const page = await system.call(listActivity, { query: { sourceId: id } });

  expect(listCauses(page)).toEqual([AUTOMATION]);
});

test('pages through entries of the same millisecond', async () => {
  const { call } = await startSystemWithActivity();

  const firstPage = await call(listActivity, { query: { limit: 2 } });
  const lastPage = await call(listActivity, { query: { limit: 2, cursor: firstPage.nextCursor } });

  expect([firstPage, lastPage].map(listCauses)).toEqual([[AUTOMATION, SCENARIO], [TAP]]);
  expect(lastPage.nextCursor).toBeNull();
});

test.each([
  ['member', [['user', 'Sam'], AUTOMATION]],
  ['installer', [['user', 'Sam']]],
])("hides other people's actions from the role %s", async (role, expected) => {
  const { addMember, params, deviceIds } = await startSystemWithActivity();
  const user = await addMember(role, { displayName: 'Sam' });
  const body = { deviceId: deviceIds.Lamp, command: 'off', requestId: randomUUID() };
  await user.call(sendCommand, { params, body });

  expect(listCauses(await user.call(listActivity, { params }))).toEqual(expected);
});

test.each([
  ['2027-04-12T10:00Z', 2],
  ['2027-04-12T12:00Z', 0],
])('keeps runs for 90 days: on %s, %i are left', async (timestamp, expectedCount) => {
  const { server, clock, restartServer } = await startSystemWithActivity();

  await restartServer(() => clock.jumpTo(timestamp));

  expect(await server.getDb().selectFrom('runs').select('id').execute()).toHaveLength(
    expectedCount,
  );
});
