import { correctHour, deleteCorrection } from '@home-energy/core/api/energy';
import { afterAll, expect, test } from 'vitest';
import { createHour } from '../../../../../test/support/energy-fixtures.ts';
import { createMeteredHome } from '../../../../../test/support/metered-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';

const server = await startTestServer();
afterAll(server.stop);

const SPIKE = { Grid: [createHour('2027-01-11 10:00', 90_000)] };
const SPIKE_TS = '2027-01-11T09:00:00.000Z';

async function createHome() {
  const home = await createMeteredHome(server, { Grid: 'grid' });
  const { owner, params } = home;
  await home.sendMeasurements(SPIKE);
  return {
    ...home,
    correct: (ts) =>
      owner.call(correctHour, { params, body: { ts, consumedWh: 900, producedWh: 0 } }),
    readTotals: async () => (await home.readReport('day', '2027-01-11')).totals,
  };
}

test('a correction replaces its hour, even when the hub sends it again', async () => {
  const { correct, sendMeasurements, readTotals } = await createHome();

  await correct(SPIKE_TS);
  await sendMeasurements(SPIKE);

  expect(await readTotals()).toMatchObject({ consumedWh: 900, bases: ['correction'] });
});

test('deleting a correction brings back what was measured', async () => {
  const { correct, owner, params, readTotals } = await createHome();
  await correct(SPIKE_TS);

  await owner.call(deleteCorrection, { params, query: { ts: SPIKE_TS } });

  expect(await readTotals()).toMatchObject({ consumedWh: 90_000, bases: ['meter'] });
});

test.each([
  ['an hour that has not ended', '2027-01-12T11:00:00.000Z', 'out-of-range'],
  ['a time that starts no hour', '2027-01-11T09:30:00.000Z', 'invalid-input'],
])('refuses %s', async (_name, ts, code) => {
  const { correct } = await createHome();

  await expect(correct(ts)).rejects.toMatchObject({ fields: [{ path: 'ts', code }] });
});
