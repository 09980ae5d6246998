import { getEnergyReport } from '@home-energy/core/api/energy';
import { resetHome } from '@home-energy/core/api/lifecycle';
import { acceptTransfer } from '@home-energy/core/api/ownership';
import { createRoom } from '@home-energy/core/api/rooms';
import { launchScenario, listScenarios } from '@home-energy/core/api/scenarios';
import { MINUTE_MS } from '@home-energy/core/durations';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createHour } from '../../../../../test/support/energy-fixtures.ts';
import {
  createHousehold,
  findHomeOf,
  listMailsTo,
  listRoles,
  RACE_ROUND_COUNT,
  raceRequests,
} from '../../../../../test/support/household.ts';
import { createMeteredHome } from '../../../../../test/support/metered-home.ts';
import { createPopulatedHome, HEATER_WH } from '../../../../../test/support/populated-home.ts';
import { startRuleSystem } from '../../../../../test/support/rule-system.ts';
import { createTestHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { RESET_LEASE_MS } from './resets.ts';

const server = await startTestServer();
afterAll(server.stop);

async function readConsumedWh(user, params) {
  const query = { unit: 'day', date: '2027-01-12' };
  return (await user.call(getEnergyReport, { params, query })).totals.consumedWh;
}

/** Leases each reset's task as it is stored, as if a process had claimed it and then crashed. */
async function startServerThatCrashesDuringResets() {
  const crashingServer = await startTestServer();
  onTestFinished(crashingServer.stop);
  await sql
    .raw(
      `CREATE FUNCTION lease_task() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN NEW.due_at := NEW.due_at + interval '${RESET_LEASE_MS} ms'; RETURN NEW; END $$;
      CREATE TRIGGER lease_reset BEFORE INSERT ON tasks
        FOR EACH ROW WHEN (NEW.kind = 'finish-reset') EXECUTE FUNCTION lease_task()`,
    )
    .execute(crashingServer.getDb());
  return crashingServer;
}

describe('the confirmation', () => {
  test("refuses anything but the home's name", async () => {
    const { homeId, params, owner, member } = await createHousehold(server);

    await expect(
      owner.call(resetHome, { params, body: { homeName: 'Rose' } }),
    ).rejects.toMatchObject({
      fields: [{ path: 'homeName', code: 'wrong-home-name' }],
    });
    expect(await listRoles(homeId, [member])).toEqual(['member']);
  });

  test('ignores letter case, outer spaces and the style of apostrophe', async () => {
    const { homeId, params, owner } = await createTestHome(server, { name: "L'Étable" });

    await owner.call(resetHome, { params, body: { homeName: ' l’étable '.normalize('NFD') } });
    await server.waitUntilIdle();
    expect(await findHomeOf(owner, homeId)).toMatchObject({ status: 'active', resetCount: 1 });
  });
});

test('a reset is mailed to the owner and to those that it removes', async () => {
  const { params, owner, member, confirmation } = await createHousehold(server);
  await owner.call(resetHome, { params, body: confirmation });

  expect(await listMailsTo(server, owner)).toMatchObject([
    { text: expect.stringContaining('As you asked') },
  ]);
  expect(await listMailsTo(server, member)).toMatchObject([
    { text: expect.stringContaining('ended your access') },
  ]);
});

test("a reset ends the members' live subscriptions", async () => {
  const { homeId, params, owner, member, confirmation } = await createHousehold(server);
  const socket = await member.openLiveSocket(homeId);
  await owner.call(resetHome, { params, body: confirmation });

  expect(await socket.receive('subscribed')).toMatchObject({ homeId: null });
});

describe('a reset that a crash interrupts', () => {
  async function startInterruptedReset() {
    const crashingServer = await startServerThatCrashesDuringResets();
    const home = await createPopulatedHome(crashingServer);
    await home.owner.call(resetHome, { params: home.params, body: home.confirmation });
    await crashingServer.restart();
    return { ...home, clock: crashingServer.clock };
  }

  test('refuses writes meanwhile', async () => {
    const { params, owner } = await startInterruptedReset();

    const request = owner.call(createRoom, { params, body: { name: 'Hall' } });
    await expect(request).rejects.toMatchObject({ code: 'home-resetting' });
  });

  test('resumes, and ends in the status active', async () => {
    const { clock, homeId, params, owner } = await startInterruptedReset();
    expect(await readConsumedWh(owner, params)).toBe(HEATER_WH);

    await clock.advanceBy(RESET_LEASE_MS);
    expect(await readConsumedWh(owner, params)).toBe(0);
    expect(await findHomeOf(owner, homeId)).toMatchObject({ status: 'active' });
  });

  test("shows a buyer nothing of the seller's history", async () => {
    const { homeId, params, buyer, moveOut } = await createPopulatedHome(
      await startServerThatCrashesDuringResets(),
    );
    await buyer.call(acceptTransfer, { params: { transferId: moveOut.id } });

    expect(await findHomeOf(buyer, homeId)).toMatchObject({ status: 'resetting' });
    expect(await readConsumedWh(buyer, params)).toBe(0);
    expect(await buyer.call(listScenarios, { params })).toEqual([]);
  });
});

test('readings that arrive during a reset do not outlive it', async () => {
  for (let round = 0; round < RACE_ROUND_COUNT; round++) {
    const { params, owner, hub, sendMeasurements } = await createMeteredHome(server, {
      Grid: 'grid',
    });
    async function sendUntilDisconnected() {
      for (let inWh = 1; hub.socket.readyState === hub.socket.OPEN; inWh++) {
        await sendMeasurements({ Grid: [createHour(`2027-01-12 0${inWh % 10}:00`, inWh)] });
      }
    }

    await Promise.all([
      sendUntilDisconnected(),
      owner.call(resetHome, { params, body: { homeName: 'Home' } }),
    ]);

    await server.waitUntilIdle();
    expect(await readConsumedWh(owner, params)).toBe(0);
  }
});

describe('with the hub program', () => {
  async function startHeaterSystem(model = 'switch') {
    const system = await startRuleSystem({ devices: [{ name: 'Heater', model }] });
    const { buildAction, owner, params, hub } = system;
    return {
      ...system,
      addBoost: () =>
        system.addScenario([
          buildAction('Heater', 'on'),
          buildAction('Heater', 'off', { delaySec: 3600 }),
        ]),
      async resetAndReconnect() {
        const welcome = new Promise((resolve) =>
          hub.events.on('serverMessage', ({ type }) => type === 'welcome' && resolve(type)),
        );
        await owner.call(resetHome, { params, body: { homeName: 'Home' } });
        await welcome;
        await system.waitUntilIdle();
      },
    };
  }

  test('a reset switches off at once what a running scenario had switched on', async () => {
    const system = await startHeaterSystem();
    await system.launchScenario(await system.addBoost());
    expect((await system.readDevice('Heater')).state.on).toBe(true);

    await system.resetAndReconnect();
    expect((await system.readDevice('Heater')).state.on).toBe(false);
  });

  test('a reset concurrent with a launch leaves no run, and the device off', async () => {
    const system = await startHeaterSystem();
    for (let round = 0; round < RACE_ROUND_COUNT; round++) {
      const params = { ...system.params, scenarioId: (await system.addBoost()).id };

      const outcomes = await raceRequests(round, [
        () => system.owner.call(launchScenario, { params }),
        system.resetAndReconnect,
      ]);
      await system.clock.advanceBy(MINUTE_MS);

      expect(outcomes).toEqual([expect.toBeOneOf(['ok', 'home-resetting', 'not-found']), 'ok']);
      expect(await system.listRuns()).toEqual([]);
      expect((await system.readDevice('Heater')).state.on).toBe(false);
    }
  });

  test('readings that the hub had buffered do not come back, and new ones are stored', async () => {
    const system = await startHeaterSystem('water-heater');
    const { owner, params, clock } = system;
    await system.setDeviceState('Heater', { on: true });

    await system.interruptHubLink(async () => {
      await clock.advanceBy(45 * MINUTE_MS);
      await owner.call(resetHome, { params, body: { homeName: 'Home' } });
    });
    await clock.advanceBy(17 * MINUTE_MS);

    const quarterHourWh = 2400 / 4;
    const consumedWh = await readConsumedWh(owner, params);
    expect(consumedWh).toBeGreaterThan(0);
    expect(consumedWh).toBeLessThanOrEqual(quarterHourWh);
  });
});
