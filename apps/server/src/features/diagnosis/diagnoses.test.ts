import {
  getDiagnoses,
  MAX_DIAGNOSES_PER_HOME,
  runDiagnosis,
} from '@home-energy/core/api/diagnosis';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  createHour,
  createHours,
  OFF_PEAK_TARIFF,
} from '../../../../../test/support/energy-fixtures.ts';
import { buildDailyFile, importFile } from '../../../../../test/support/meter-files.ts';
import { createMeteredHome } from '../../../../../test/support/metered-home.ts';
import { DIAGNOSIS_ANSWERS } from '../../../../../test/support/populated-home.ts';
import { startTestServer, type TestServer } from '../../../../../test/support/test-server.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createHome(file?: string[]) {
  const home = await createMeteredHome(server, { Grid: 'grid' });
  if (file) await importFile(home, file);
  const { owner, params } = home;
  return {
    ...home,
    runDiagnosis: (answers = {}) =>
      owner.call(runDiagnosis, { params, body: { ...DIAGNOSIS_ANSWERS, ...answers } }),
    readOverview: () => owner.call(getDiagnoses, { params }),
  };
}

it('extrapolates three months by their weights and marks the result provisional', async () => {
  const home = await createHome(buildDailyFile('2026-10-01', 92, 40));

  expect(await home.runDiagnosis()).toMatchObject({
    kwhPerM2Year: expect.closeTo((92 * 40) / 0.301 / 100),
    energyClass: 'C',
    isProvisional: true,
    monthsCovered: 3,
  });
});

it('rates only the latest twelve months of a longer history', async () => {
  const [, ...earlierRows] = buildDailyFile('2025-01-01', 365, 90);
  const home = await createHome([...buildDailyFile('2026-01-01', 365, 20), ...earlierRows]);

  expect(await home.runDiagnosis()).toMatchObject({
    kwhPerM2Year: 73,
    energyClass: 'B',
    isProvisional: false,
    firstDate: '2026-01-01',
  });
});

it('uses an old import while the hub has measured less than a day', async () => {
  const home = await createHome(buildDailyFile('2024-01-01', 366, 20));
  await home.sendMeasurements({ Grid: [createHour('2027-01-12 09:00', 500)] });

  expect(await home.runDiagnosis()).toMatchObject({ lastDate: '2024-12-31', monthsCovered: 12 });
});

it('gives no class with less than a day of readings', async () => {
  const home = await createHome();
  await home.sendMeasurements({ Grid: createHours('2027-01-11 01:00', '2027-01-12', 500) });

  await expect(home.runDiagnosis()).rejects.toMatchObject({ code: 'not-enough-readings' });
  expect((await home.readOverview()).coverage).toBeNull();
});

it('refuses a year of construction in the future', async () => {
  const home = await createHome();

  await expect(home.runDiagnosis({ yearBuilt: 2028 })).rejects.toMatchObject({
    fields: [{ path: 'yearBuilt', code: 'out-of-range' }],
  });
});

it("values savings at today's tariff, weighted by when the home consumes", async () => {
  const home = await createHome();
  await home.sendMeasurements({
    Grid: [
      ...createHours('2027-01-10 06:00', '2027-01-10 22:00', 500),
      ...createHours('2027-01-10 22:00', '2027-01-11 06:00', 3000),
    ],
  });
  await home.addTariff({ ...OFF_PEAK_TARIFF, pricePerKwh: 0.5 }, '2027-01-01');
  await home.addTariff(OFF_PEAK_TARIFF, '2027-01-12');

  expect((await home.readOverview()).meanPrice).toEqual({
    pricePerKwh: expect.closeTo((8 * 0.2 + 24 * 0.15) / 32, 6),
    currency: 'EUR',
  });
});

it('keeps earlier results, newest first, up to the limit', async () => {
  const home = await createHome(buildDailyFile('2026-12-13', 2, 20));

  for (let index = 0; index <= MAX_DIAGNOSES_PER_HOME; index++) {
    await home.runDiagnosis({ areaM2: 100 + index });
  }

  const { diagnoses } = await home.readOverview();
  expect(diagnoses).toHaveLength(MAX_DIAGNOSES_PER_HOME);
  expect(diagnoses.at(-1).answers.areaM2).toBe(101);
});
