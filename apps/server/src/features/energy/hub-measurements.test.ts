import { deleteDevice, updateDevice } from '@home-energy/core/api/devices';
import { listHomes } from '@home-energy/core/api/homes';
import { MINUTE_MS } from '@home-energy/core/durations';
import { afterAll, expect, test } from 'vitest';
import { createHour, createSpan } from '../../../../../test/support/energy-fixtures.ts';
import { createMeteredHome } from '../../../../../test/support/metered-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { lockHome } from '../homes/queries.ts';

const server = await startTestServer();
afterAll(server.stop);

const DAY = '2027-01-11';
const HOUR = `${DAY} 10:00`;

async function createHome() {
  const home = await createMeteredHome(server, {
    House: 'load',
    Heater: 'appliance',
    Plug: 'appliance',
    Clamp: undefined,
  });
  return {
    ...home,
    readTotals: async (date = DAY) => (await home.readReport('day', date)).totals,
    setRole: (name, meterRole) =>
      home.owner.call(updateDevice, {
        params: { ...home.params, deviceId: home.deviceIds[name] },
        body: { meterRole },
      }),
  };
}

test('confirms a batch once it is stored', async () => {
  const { sendMeasurements, hub } = await createHome();

  await sendMeasurements({ House: [createHour(HOUR, 3000)] });

  expect(hub.messages).toContainEqual({ type: 'measurements-stored', batchId: 1 });
});

test('nested meters and a repeated batch count once', async () => {
  const { sendMeasurements, readReport } = await createHome();
  const batch = {
    House: [createHour(HOUR, 3000)],
    Heater: [createHour(HOUR, 2000)],
    Plug: [createHour(HOUR, 400), createHour(HOUR, 400)],
  };

  await Promise.all([sendMeasurements(batch), sendMeasurements(batch)]);

  expect(await readReport('day', DAY)).toMatchObject({
    totals: { consumedWh: 3000 },
    breakdown: {
      devices: [
        { name: 'Heater', consumedWh: 2000 },
        { name: 'Plug', consumedWh: 400 },
      ],
      otherWh: 600,
    },
  });
});

test('quarter-hours from separate batches add up to their hour', async () => {
  const { sendMeasurements, readTotals } = await createHome();

  await sendMeasurements({ House: [createSpan(HOUR, `${DAY} 10:15`, 100)] });
  await sendMeasurements({ House: [createSpan(`${DAY} 10:15`, `${DAY} 10:30`, 150)] });

  expect(await readTotals()).toMatchObject({ hourCount: 1, consumedWh: 250 });
});

test('without a home meter, appliances from separate batches are summed', async () => {
  const { sendMeasurements, readTotals } = await createHome();

  await sendMeasurements({ Heater: [createHour(HOUR, 2000)] });
  await sendMeasurements({ Plug: [createHour(HOUR, 400)] });

  expect(await readTotals()).toMatchObject({ consumedWh: 2400, bases: ['devices'] });
});

test('appliances count for the days before a home meter, but not for a day that it missed', async () => {
  const { sendMeasurements, readTotals } = await createHome();
  await sendMeasurements({ House: [createHour('2027-01-10 10:00', 3000)] });

  await sendMeasurements({ Plug: [createHour('2027-01-09 10:00', 400), createHour(HOUR, 400)] });

  expect(await readTotals('2027-01-09')).toMatchObject({ hourCount: 1, consumedWh: 400 });
  expect(await readTotals(DAY)).toMatchObject({ hourCount: 0, consumedWh: 0 });
});

test('a day that a home meter missed within its first batch is a gap', async () => {
  const { sendMeasurements, readTotals } = await createHome();

  await sendMeasurements({
    House: [createHour('2027-01-09 10:00', 3000)],
    Plug: [createHour(HOUR, 400)],
  });

  expect((await readTotals()).consumedWh).toBe(0);
});

test('a rise across a long outage still counts after a later batch', async () => {
  const { sendMeasurements, readReport } = await createHome();

  await sendMeasurements({ House: [createSpan('2027-01-05 07:00', HOUR, 50_000)] });
  await sendMeasurements({ House: [createHour(HOUR, 300)] });

  const { totals } = await readReport('month', DAY);
  expect(totals).toMatchObject({ consumedWh: 50_300, spanConsumedWh: 50_000 });
});

test('a batch from an earlier epoch is neither stored nor confirmed', async () => {
  const { sendMeasurements, readReport, hub } = await createHome();

  await sendMeasurements({ House: [createHour(HOUR, 3000)] }, hub.welcome.epoch - 1);

  expect((await readReport('day', DAY)).history).toBeNull();
  expect(hub.messages.map(({ type }) => type)).not.toContain('measurements-stored');
});

test.each([
  ['an unknown device', { Stranger: [createHour(HOUR, 5)] }],
  ['a time in the future', { Heater: [createHour('2027-01-20 10:00', 5)] }],
  ['a time off the quarter-hour', { Heater: [createHour(`${DAY} 10:07`, 5)] }],
  ['a span of years', { Heater: [createSpan('2020-01-01', HOUR, 5000)] }],
])('%s is ignored, and the rest of its batch stored', async (_name, invalid) => {
  const { sendMeasurements, readReport } = await createHome();

  await sendMeasurements({ ...invalid, Plug: [createHour(HOUR, 400)] });

  expect((await readReport('month', DAY)).totals.consumedWh).toBe(400);
});

test('a meter counts nowhere until it has a role, and then with its history', async () => {
  const { sendMeasurements, readTotals, setRole } = await createHome();
  await sendMeasurements({ Clamp: [createHour(HOUR, 700)] });
  expect(await readTotals()).toMatchObject({ consumedWh: 0, producedWh: 0 });

  await setRole('Clamp', 'solar');

  expect(await readTotals()).toMatchObject({ consumedWh: 0, producedWh: 700 });
});

test('removing a role removes the readings that came from it', async () => {
  const { sendMeasurements, readReport, setRole } = await createHome();
  await sendMeasurements({ Plug: [createHour(HOUR, 400)] });

  await setRole('Plug', null);

  expect(await readReport('day', DAY)).toMatchObject({ history: null, breakdown: { devices: [] } });
});

test('a deleted device keeps its history', async () => {
  const { sendMeasurements, readReport, owner, params, deviceIds } = await createHome();
  await sendMeasurements({ Plug: [createHour(HOUR, 400)] });

  await owner.call(deleteDevice, { params: { ...params, deviceId: deviceIds.Plug } });

  expect((await readReport('year', DAY)).breakdown.devices).toMatchObject([
    { name: 'Plug', isDeleted: true, consumedWh: 400 },
  ]);
});

test("a hub's waiting batches leave database connections for other requests", async () => {
  const { hub, homeId, owner } = await createHome();
  const batch = { type: 'measurements', epoch: hub.welcome.epoch, measurements: [] };

  const homes = await server
    .getDb()
    .transaction()
    .execute(async (transaction) => {
      await lockHome(transaction, homeId);
      for (let batchId = 1; batchId <= 20; batchId++) hub.send({ ...batch, batchId });
      hub.send({ type: 'heartbeat' });
      await hub.receive('heartbeat');
      return owner.call(listHomes);
    });

  expect(homes).toHaveLength(1);
});

test('after a batch of very long spans, the next span is confirmed only later', async () => {
  const { sendMeasurements, hub } = await createHome();
  const year = [createSpan('2026-01-01 00:00', '2027-01-01 00:00', 1_000_000)];
  await sendMeasurements({ House: year, Heater: year, Plug: year });

  await sendMeasurements({ Clamp: year });
  await server.clock.advanceBy(MINUTE_MS);
  await sendMeasurements({ Clamp: year });

  expect(hub.messages.flatMap(({ batchId }) => batchId ?? [])).toEqual([1, 3]);
});
