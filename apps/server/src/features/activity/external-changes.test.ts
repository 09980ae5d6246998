import { randomUUID } from 'node:crypto';
import { listActivity } from '@home-energy/core/api/activity';
import { sendCommand as sendCommandEndpoint } from '@home-energy/core/api/commands';
import { startJob } from '@home-energy/core/api/jobs';
import { resetHome } from '@home-energy/core/api/lifecycle';
import { runLoadNow, saveFlexibleLoad } from '@home-energy/core/api/planner';
import { cancelRun } from '@home-energy/core/api/scenarios';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildDefinition } from '../../../../../test/support/load-fixtures.ts';
import { startRuleSystem } from '../../../../../test/support/rule-system.ts';
import { buildHubDevice, TEST_GATEWAY } from '../../../../../test/support/scripted-hub.ts';
import { createConnectedHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { waitUntil } from '../../../../../test/support/wait-until.ts';
import { SETTLE_DELAY_MS } from './change-tracker.ts';
import { MAX_LOGGED_CHANGES_PER_HOUR } from './external-changes.ts';

async function startHomeWith(model) {
  const system = await startRuleSystem({ devices: [{ name: 'Device', model }] });
  return {
    ...system,
    changeByHand: (changes) => system.setDeviceState('Device', changes),
    /** The log once the last change has settled, oldest first: `external set-level 40`. */
    async listEntries(user = system.owner) {
      await system.clock.advanceBy(SETTLE_DELAY_MS);
      const { entries } = await user.call(listActivity, { params: system.params });
      return entries
        .flatMap(({ command }) => command ?? [])
        .map(({ cause, command, value }) => `${cause.type} ${command} ${value ?? ''}`.trim())
        .reverse();
    },
  };
}

/** An open shutter on a scripted hub, which reports only what the test says. */
async function startScriptedShutter() {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const shutter = { name: 'Shutter', protocol: 'rts', kind: 'cover', state: { position: 100 } };
  const { owner, params, hub, deviceIds } = await createConnectedHome(server, [shutter]);
  const gateways = [{ ...TEST_GATEWAY, jobTypes: ['store-favourite'] }];
  await hub.sendAndFlush({ type: 'devices', gateways, devices: [buildHubDevice(shutter)] });
  const deviceId = deviceIds.Shutter;

  return {
    async closeShutter(ackState) {
      const requestId = randomUUID();
      const body = { deviceId, command: 'close', requestId };
      await owner.call(sendCommandEndpoint, { params, body });
      await hub.receive('command');
      await hub.sendAndFlush({ type: 'ack', requestId, status: 'acked', state: ackState });
    },
    storeFavourite: (position: number) =>
      owner.call(startJob, { params, body: { type: 'store-favourite', deviceId, position } }),
    async reportPositionAfter(delayMs: number, position: number) {
      await server.clock.advanceBy(delayMs);
      const report = { protocol: 'rts', address: 'Shutter', reachable: true };
      await hub.sendAndFlush({ ...report, type: 'state', state: { position } });
    },
    async listCauses() {
      await server.clock.advanceBy(SETTLE_DELAY_MS);
      const { entries } = await owner.call(listActivity, { params });
      return entries.map(({ command }) => command.cause.type);
    },
  };
}

async function isInsertBlocked(db): Promise<boolean> {
  const { rows } = await sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database()
      AND wait_event_type = 'Lock' AND query LIKE '%INSERT INTO commands%'`.execute(db);
  return rows.length > 0;
}

describe('a change made at the device', () => {
  test('is logged for each press of a switch', async () => {
    const { changeByHand, listEntries } = await startHomeWith('switch');

    await changeByHand({ on: true });
    await changeByHand({ on: false });

    expect(await listEntries()).toEqual(['external on', 'external off']);
  });

  test("is logged once for a cover's whole travel", async () => {
    const { changeByHand, clock, listEntries } = await startHomeWith('io-shutter');

    for (const position of [80, 60, 40]) {
      await changeByHand({ position });
      await clock.advanceBy(4 * SECOND_MS);
    }

    expect(await listEntries()).toEqual(['external set-position 40']);
  });

  test("is logged with a setpoint outside the app's range", async () => {
    const { changeByHand, listEntries } = await startHomeWith('thermostat');

    await changeByHand({ setpoint: 4.7 });

    expect(await listEntries()).toEqual(['external set-setpoint 4.7']);
  });

  test('is logged right after the opposite command', async () => {
    const { sendCommand, changeByHand, listEntries } = await startHomeWith('switch');
    await sendCommand('Device', { command: 'on' });

    await changeByHand({ on: false });

    expect(await listEntries()).toEqual(['user on', 'external off']);
  });

  test('is logged a limited number of times an hour', async () => {
    const { equipment, listEntries } = await startHomeWith('switch');

    for (let count = 0; count <= MAX_LOGGED_CHANGES_PER_HOUR; count++) {
      equipment.getDevice('Device').setState({ on: count % 2 === 0 });
    }

    expect(await listEntries()).toHaveLength(MAX_LOGGED_CHANGES_PER_HOUR);
  });

  test("is hidden from a member, like other people's actions", async () => {
    const { changeByHand, addMember, listEntries } = await startHomeWith('switch');

    await changeByHand({ on: true });

    expect(await listEntries(await addMember('member'))).toEqual([]);
  });

  test('just before a reset is not logged after it', async () => {
    const { changeByHand, call, listEntries } = await startHomeWith('switch');
    await changeByHand({ on: true });

    await call(resetHome, { body: { homeName: 'Home' } });

    expect(await listEntries()).toEqual([]);
  });

  test('is logged although another home of the same pass is being deleted', async () => {
    const server = await startTestServer();
    onTestFinished(server.stop);
    const lamp = { name: 'Lamp', state: { on: false } };
    const keptHome = await createConnectedHome(server, [lamp]);
    const deletedHome = await createConnectedHome(server, [lamp]);
    for (const { hub } of [keptHome, deletedHome]) {
      const report = { protocol: 'zigbee', address: 'Lamp', reachable: true };
      await hub.sendAndFlush({ ...report, type: 'state', state: { on: true } });
    }
    const deletion = await server.getDb().startTransaction().execute();
    await deletion.deleteFrom('homes').where('id', '=', deletedHome.homeId).execute();

    const pass = server.clock.advanceBy(SETTLE_DELAY_MS);
    await waitUntil(() => isInsertBlocked(server.getDb()));
    await deletion.commit().execute();
    await pass;

    const { entries } = await keptHome.owner.call(listActivity, { params: keptHome.params });
    expect(entries).toMatchObject([{ command: { cause: { type: 'external' } } }]);
  });

  test('does not replace an owed "off"', async () => {
    const system = await startHomeWith('switch');
    const { buildAction, call, clock } = system;
    const actions = [buildAction('Device', 'on'), buildAction('Device', 'off', { delaySec: 600 })];
    const run = await system.launchScenario(await system.addScenario(actions));
    await system.changeByHand({ on: false });
    await clock.advanceBy(MINUTE_MS);
    await system.changeByHand({ on: true });

    await call(cancelRun, { params: { runId: run.id } });

    expect(system.listReceived('Device')).toEqual(['12:00 on', '12:01 off']);
  });
});

describe('no external change is logged', () => {
  test('for a commanded travel, even across a restart of the server', async () => {
    const { sendCommand, restartServer, clock, listEntries } = await startHomeWith('io-shutter');

    await sendCommand('Device', { command: 'close' });
    await restartServer(() => clock.advanceBy(15 * SECOND_MS));
    await clock.advanceBy(10 * SECOND_MS);

    expect(await listEntries()).toEqual(['user close']);
  });

  test('for a commanded travel that ends short and reports its position only then', async () => {
    const { closeShutter, reportPositionAfter, listCauses } = await startScriptedShutter();
    await closeShutter({ position: 100, motion: 'closing' });

    await reportPositionAfter(15 * SECOND_MS, 30);

    expect(await listCauses()).toEqual(['user']);
  });

  test('for a commanded travel that reports sparse positions and no motion', async () => {
    const { closeShutter, reportPositionAfter, listCauses } = await startScriptedShutter();
    await closeShutter({ position: 100 });

    for (const position of [70, 40, 0]) await reportPositionAfter(8 * SECOND_MS, position);

    expect(await listCauses()).toEqual(['user']);
  });

  test('for the travel that stores a favourite position', async () => {
    const { storeFavourite, reportPositionAfter, listCauses } = await startScriptedShutter();
    await storeFavourite(70);

    await reportPositionAfter(6 * SECOND_MS, 70);

    expect(await listCauses()).toEqual([]);
  });

  test('for a load that the hub switches', async () => {
    const { call, deviceIds, listEntries } = await startHomeWith('water-heater');
    const params = { deviceId: deviceIds.Device };
    await call(saveFlexibleLoad, { params, body: buildDefinition() });

    await call(runLoadNow, { params });

    expect(await listEntries()).toEqual(['planner on']);
  });

  test('for a change during an outage, whose time is unknown', async () => {
    const { interruptHubLink, changeByHand, listEntries } = await startHomeWith('switch');

    await interruptHubLink(() => changeByHand({ on: true }));

    expect(await listEntries()).toEqual([]);
  });
});
