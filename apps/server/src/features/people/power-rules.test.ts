import { listActivity } from '@home-energy/core/api/activity';
import { listAutomations } from '@home-energy/core/api/automations';
import { listCommands } from '@home-energy/core/api/commands';
import { listNotices } from '@home-energy/core/api/notices';
import { updateMember } from '@home-energy/core/api/people';
import { cancelRun, getRun, launchScenario, listScenarios } from '@home-energy/core/api/scenarios';
import { MINUTE_MS } from '@home-energy/core/durations';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startRuleSystem } from '../../../../../test/support/rule-system.ts';

const DEVICES = [
  { name: 'Grid', model: 'grid-meter' },
  { name: 'Lamp', model: 'dimmer' },
  { name: 'Fan', model: 'plug' },
];
const RULE_NAME = 'Someone is home';
const HIGH_LOAD = { type: 'power', comparison: 'above', thresholdW: 2000 };
const EVERY_DAY_AT_12_02 = { type: 'time', time: '12:02', days: [1, 2, 3, 4, 5, 6, 7] };

const READ_ENDPOINTS = { listAutomations, listScenarios, listActivity, listCommands, listNotices };
const ALL_CHANNELS = [...Object.keys(READ_ENDPOINTS), 'liveMessages'];

/** The rule runs a scenario whose second action fails, which raises a notice. */
async function fireRule({ clauses = { trigger: HIGH_LOAD }, energyAccess = false, delaySec = 0 }) {
  const system = await startRuleSystem({ devices: DEVICES });
  const member = await system.addMember('member');
  await system.call(updateMember, { params: { userId: member.id }, body: { energyAccess } });
  const { id: scenarioId } = await system.addScenario([
    system.buildAction('Lamp', 'on'),
    system.buildAction('Fan', 'on', { delaySec }),
  ]);
  await system.addAutomation({ name: RULE_NAME, scenarioId, ...clauses });
  await system.setUnplugged('Fan', true);
  await system.clock.advanceBy(MINUTE_MS);

  const socket = await member.openLiveSocket(system.homeId);
  system.equipment.setAmbientPower({ baseLoadW: 3000 });
  await system.clock.advanceBy(2 * MINUTE_MS);
  await socket.flush();
  const [run] = await system.listRuns();
  return { system, member, socket, params: { ...system.params, scenarioId, runId: run.id } };
}

async function listChannelsNamingRule({ member, socket, params }) {
  const dataByChannel = {};
  for (const [name, endpoint] of Object.entries(READ_ENDPOINTS)) {
    dataByChannel[name] = await member.call(endpoint, { params, query: {} });
  }
  return Object.entries({ ...dataByChannel, liveMessages: socket.messages })
    .filter(([, data]) => JSON.stringify(data).includes(RULE_NAME))
    .map(([name]) => name);
}

test('with energy access, a member sees a power rule on every channel', async () => {
  const firing = await fireRule({ energyAccess: true });

  expect(await listChannelsNamingRule(firing)).toEqual(ALL_CHANNELS);
});

test('without it, a member still sees a rule that reads no power', async () => {
  const firing = await fireRule({ clauses: { trigger: EVERY_DAY_AT_12_02 } });

  expect(await listChannelsNamingRule(firing)).toEqual(ALL_CHANNELS);
});

test.each([
  ['trigger', { trigger: HIGH_LOAD }],
  ['condition', { trigger: EVERY_DAY_AT_12_02, conditions: [HIGH_LOAD] }],
])('without it, no channel names a rule with a power %s', async (_label, clauses) => {
  const firing = await fireRule({ clauses });

  expect(await listChannelsNamingRule(firing)).toEqual([]);
});

test('a hidden run announces no changed topic', async () => {
  const { socket } = await fireRule({});

  expect(socket.messages.filter(({ type }) => type === 'changed')).toEqual([]);
});

test('a hidden run in progress cannot be read, cancelled or joined', async () => {
  const { member, params } = await fireRule({ delaySec: 3600 });

  const results = await Promise.allSettled(
    [getRun, cancelRun, launchScenario].map((endpoint) => member.call(endpoint, { params })),
  );

  const errorCodes = results.map(({ reason }) => reason?.code);
  expect(errorCodes).toEqual(['not-found', 'not-found', 'scenario-running']);
});

test("the planner's commands are hidden too", async () => {
  const { system, member, params } = await fireRule({});
  await sql`UPDATE commands SET cause = '{"type": "planner"}'`.execute(system.server.getDb());

  expect(await system.call(listCommands, { query: {} })).not.toEqual([]);
  expect(await member.call(listCommands, { params, query: {} })).toEqual([]);
});
