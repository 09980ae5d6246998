import { updateHome } from '@home-energy/core/api/homes';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createHour } from '../../../../../test/support/energy-fixtures.ts';
import { createMeteredHome } from '../../../../../test/support/metered-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { runTransaction } from '../../db/transaction.ts';

const server = await startTestServer();
afterAll(server.stop);

/** 01:00 in Paris is on the day before in Martinique. */
async function createHome() {
  const home = await createMeteredHome(server, { House: 'load', Plug: 'appliance' });
  const hours = [createHour('2026-01-11 01:00', 500), createHour('2027-01-11 01:00', 500)];
  await home.sendMeasurements({ House: hours, Plug: hours });
  const body = { timezone: 'America/Martinique' };
  return {
    ...home,
    changeTimezone: () => home.owner.call(updateHome, { params: home.params, body }),
  };
}

test.each(['2026', '2027'])('a new time zone moves an hour of %s to its new day', async (year) => {
  const { changeTimezone, readReport } = await createHome();

  await changeTimezone();
  await server.waitUntilIdle();

  expect(await readReport('day', `${year}-01-10`)).toMatchObject({
    totals: { consumedWh: 500 },
    breakdown: { devices: [{ consumedWh: 500 }] },
  });
  expect(await readReport('day', `${year}-01-11`)).toMatchObject({
    totals: { consumedWh: 0 },
    breakdown: { devices: [] },
  });
});

test('the request moves the latest days, and does not wait for older ones', async () => {
  const { changeTimezone, readReport, homeId } = await createHome();
  const lockOldDay = sql`
    SELECT FROM home_reading_days WHERE home_id = ${homeId} AND date = '2026-01-11' FOR UPDATE`;

  const { history } = await runTransaction(server.getDb(), async (transaction) => {
    await lockOldDay.execute(transaction);
    await changeTimezone();
    return readReport('day', '2027-01-10');
  });

  expect(history).toEqual({ firstDate: '2026-01-11', lastDate: '2027-01-10' });
});
