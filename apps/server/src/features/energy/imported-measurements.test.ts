import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createHour, createHours } from '../../../../../test/support/energy-fixtures.ts';
import { createMeteredHome } from '../../../../../test/support/metered-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { runTransaction } from '../../db/transaction.ts';
import { countOverlap } from '../imports/overlap.ts';
import { removeImport, storeImport } from './imported-measurements.ts';

const server = await startTestServer();
afterAll(server.stop);

const DAY = '2026-06-15';
const NOON = `${DAY} 12:00`;

async function createHome() {
  const home = await createMeteredHome(server, { Grid: 'grid', Plug: 'appliance' });
  const db = server.getDb();
  return {
    ...home,
    async addImport(role, measurements) {
      const importId = randomUUID();
      await runTransaction(db, (transaction) =>
        storeImport(transaction, home.homeId, importId, [{ role, measurements }]),
      );
      return importId;
    },
    undoImport: (importId) =>
      runTransaction(db, (transaction) => removeImport(transaction, home.homeId, importId)),
    readConsumedWh: async () => (await home.readReport('year', DAY)).totals.consumedWh,
  };
}

test('an import fills a year around what the hub measured', async () => {
  const { sendMeasurements, addImport, readConsumedWh } = await createHome();
  await sendMeasurements({ Grid: [createHour(NOON, 5000)] });

  await addImport('grid', createHours('2026-01-01', '2027-01-01', 100));

  expect(await readConsumedWh()).toBe(8759 * 100 + 5000);
});

test('the newest import takes precedence until it is undone', async () => {
  const { addImport, undoImport, readConsumedWh } = await createHome();
  await addImport('grid', [createHour(NOON, 100)]);
  const newerId = await addImport('grid', [createHour(NOON, 200)]);
  expect(await readConsumedWh()).toBe(200);

  await undoImport(newerId);

  expect(await readConsumedWh()).toBe(100);
});

test('undoing the only import returns to the sum of the appliances', async () => {
  const { sendMeasurements, addImport, undoImport, readConsumedWh } = await createHome();
  await sendMeasurements({ Plug: [createHour(NOON, 40)] });

  await undoImport(await addImport('grid', createHours('2026-06-01', '2026-07-01', 100)));

  expect(await readConsumedWh()).toBe(40);
});

test.each([
  ['grid', { hubHourCount: 1, importHourCount: 3 }],
  ['solar', { hubHourCount: 0, importHourCount: 0 }],
])('a %s file overlaps %j', async (role, expected) => {
  const { sendMeasurements, addImport, homeId } = await createHome();
  await sendMeasurements({ Grid: [createHour(NOON, 100), createHour('2026-06-20 12:00', 100)] });
  await addImport('grid', createHours('2026-06-14', `${DAY} 03:00`, 100));

  const series = [{ role, measurements: createHours(DAY, '2026-06-16', 100) }];

  expect(await countOverlap(server.getDb(), homeId, [JSON.stringify(series)])).toEqual(expected);
});
