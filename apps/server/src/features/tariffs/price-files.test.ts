import {
  deletePriceFiles,
  listTariffVersions,
  uploadPriceFile,
} from '@home-energy/core/api/tariffs';
import { afterAll, expect, test } from 'vitest';
import { createHour, TEMPO_TARIFF } from '../../../../../test/support/energy-fixtures.ts';
import { createMeteredHome } from '../../../../../test/support/metered-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';

const server = await startTestServer();
afterAll(server.stop);

const DAY = '2027-01-11';
const DYNAMIC_TARIFF = { kind: 'dynamic', currency: 'EUR', hasDynamicExport: true };
const PRICE_LINES = ['date,hour,price,export', `${DAY},0,0.3,0.1`, `${DAY},1,0.5,0.2`];

/** A home that bought 1 kWh at midnight, and sold 1 kWh in the next hour. */
async function createHome(tariff = DYNAMIC_TARIFF) {
  const home = await createMeteredHome(server, { Grid: 'grid' });
  const { owner, params } = home;
  await home.addTariff(tariff);
  await home.sendMeasurements({
    Grid: [createHour(DAY, 1000, 0), createHour(`${DAY} 01:00`, 0, 1000)],
  });
  return {
    ...home,
    uploadLines: (...lines) =>
      owner.call(uploadPriceFile, { params, body: Buffer.from(lines.join('\n')) }),
    readBill: async () => (await home.readReport('day', DAY)).bill,
  };
}

test('a file prices import and export', async () => {
  const { uploadLines, readBill } = await createHome();

  await uploadLines(...PRICE_LINES);

  expect(await readBill()).toMatchObject({ cost: 0.3, exportIncome: 0.2, unpricedWh: 0 });
});

test('the tariff lists the local dates that files cover', async () => {
  const { uploadLines, owner, params } = await createHome();

  await uploadLines(...PRICE_LINES);

  const { files } = await owner.call(listTariffVersions, { params });
  expect(files).toEqual({ colours: null, prices: { firstDate: DAY, lastDate: DAY } });
});

test('a later file replaces only the prices that it has', async () => {
  const { uploadLines, readBill } = await createHome();
  await uploadLines(...PRICE_LINES);

  await uploadLines('start,price', `${DAY} 00:00,0.5`, `${DAY} 00:30,1`);

  expect(await readBill()).toMatchObject({ cost: 0.75, exportIncome: 0.2 });
});

test("a colour file prices the night with the previous day's colour", async () => {
  const { uploadLines, readBill } = await createHome(TEMPO_TARIFF);

  await uploadLines('date,colour', '2027-01-10,red', `${DAY},blue`);

  expect((await readBill()).cost).toBe(0.16);
});

test("a home never gets another home's prices", async () => {
  const [home, otherHome] = await Promise.all([createHome(), createHome()]);

  await otherHome.uploadLines(...PRICE_LINES);

  expect(await home.readBill()).toMatchObject({ cost: 0, unpricedWh: 2000 });
});

test('deleting the files makes their prices unknown again', async () => {
  const { uploadLines, readBill, owner, params } = await createHome();
  await uploadLines(...PRICE_LINES);

  await owner.call(deletePriceFiles, { params });

  expect((await readBill()).unpricedWh).toBe(2000);
});

test('prices in cents under a plain header are refused', async () => {
  const { uploadLines } = await createHome();

  const upload = uploadLines('date,hour,price', `${DAY},0,30`, `${DAY},1,50`);

  await expect(upload).rejects.toMatchObject({ code: 'price-file-unit' });
});

test('a refusal names the line and the column', async () => {
  const { uploadLines } = await createHome();

  const upload = uploadLines('date,colour', `${DAY},green`);

  await expect(upload).rejects.toMatchObject({ status: 400, details: { line: 2, column: 2 } });
});
