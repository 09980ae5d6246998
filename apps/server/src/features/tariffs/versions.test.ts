import {
  deleteTariffVersion,
  listTariffVersions,
  updateTariffVersion,
} from '@home-energy/core/api/tariffs';
import { afterAll, expect, test } from 'vitest';
import { createHour } from '../../../../../test/support/energy-fixtures.ts';
import { createMeteredHome } from '../../../../../test/support/metered-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';

const server = await startTestServer();
afterAll(server.stop);

const CHANGE_DATE = '2026-02-01';
const createFlatTariff = (pricePerKwh) => ({ kind: 'simple', currency: 'EUR', pricePerKwh });

/** A home at 0.20 that used 10 kWh on each side of `CHANGE_DATE`. */
async function createHome() {
  const home = await createMeteredHome(server, { House: 'load' });
  await home.sendMeasurements({
    House: [createHour('2026-01-31 23:00', 10_000), createHour(CHANGE_DATE, 10_000)],
  });
  return {
    ...home,
    firstVersion: await home.addTariff(createFlatTariff(0.2), '2026-01-10'),
    readCost: async () => (await home.readReport('year', CHANGE_DATE)).bill.cost,
  };
}

test('correcting a mistyped price changes its own period only', async () => {
  const { addTariff, readCost, owner, params } = await createHome();
  const { id: tariffId } = await addTariff(createFlatTariff(22), CHANGE_DATE);

  await owner.call(updateTariffVersion, {
    params: { ...params, tariffId },
    body: { validFrom: CHANGE_DATE, tariff: createFlatTariff(0.22) },
  });

  expect(await readCost()).toBeCloseTo(4.2, 9);
});

test('deleting a version extends the one before it', async () => {
  const { addTariff, readCost, owner, params } = await createHome();
  const { id: tariffId } = await addTariff(createFlatTariff(0.22), CHANGE_DATE);

  await owner.call(deleteTariffVersion, { params: { ...params, tariffId } });

  expect(await readCost()).toBeCloseTo(4, 9);
});

test('two versions cannot start on one date', async () => {
  const { addTariff, firstVersion } = await createHome();

  await expect(addTariff(createFlatTariff(0.3), firstVersion.validFrom)).rejects.toMatchObject({
    fields: [{ path: 'validFrom', code: 'tariff-date-taken' }],
  });
});

test('a new currency applies to every version', async () => {
  const { addTariff, owner, params } = await createHome();

  await addTariff({ ...createFlatTariff(0.3), currency: 'GBP' });

  const { versions } = await owner.call(listTariffVersions, { params });
  expect(versions.map(({ tariff }) => tariff.currency)).toEqual(['GBP', 'GBP']);
});

test("another home's version cannot be changed", async () => {
  const [{ owner, params }, { firstVersion }] = await Promise.all([createHome(), createHome()]);

  const update = owner.call(updateTariffVersion, {
    params: { ...params, tariffId: firstVersion.id },
    body: firstVersion,
  });

  await expect(update).rejects.toMatchObject({ status: 404 });
});
