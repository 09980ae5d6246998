import {
  confirmImport,
  exportReadings,
  listImports,
  undoImport,
} from '@home-energy/core/api/imports';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client.ts';
import { createHour, createHours } from '../../../../../test/support/energy-fixtures.ts';
import {
  buildDailyFile,
  getExpectedReport,
  importFile,
  readSample,
  uploadFile,
  waitForImport,
} from '../../../../../test/support/meter-files.ts';
import { createMeteredHome } from '../../../../../test/support/metered-home.ts';
import { startTestServer, type TestServer } from '../../../../../test/support/test-server.ts';

const GRID_FILE = ['Fecha;Hora;AE_kWh;AS_kWh', '11/01/2027;13;0,2;1,5', '11/01/2027;14;1;0'];
const SOLAR_FILE = [
  'Date/Time,Energy Produced (Wh)',
  '01/11/2027 12:00,2000',
  '01/11/2027 13:00,500',
];

let server: TestServer;
beforeAll(async () => {
  // Two tests cause a database error on purpose.
  server = await startTestServer({ log: pino({ level: 'silent' }) });
});
afterAll(() => server.stop());

const createHome = (rolesByName = {}) => createMeteredHome(server, rolesByName);

async function readTotals(home, unit = 'day', date = '2027-01-11') {
  return (await home.readReport(unit, date)).totals;
}

describe('a confirmed import', () => {
  it('fills each of the 25 hours of the autumn change', async () => {
    const home = await createHome();

    const meterImport = await importFile(home, readSample('fluvius-en-autumn.csv'));

    const { buckets } = await home.readReport('day', '2025-10-26');
    expect(meterImport).toMatchObject({ status: 'stored', progressPct: 100 });
    expect(buckets.map((bucket) => bucket.totals)).toMatchObject(
      Object.values(getExpectedReport('fluvius-en-autumn.csv').series),
    );
  });

  it.each([
    { order: 'grid then solar', files: [GRID_FILE, SOLAR_FILE] },
    { order: 'solar then grid', files: [SOLAR_FILE, GRID_FILE] },
  ])('combines $order into consumption', async ({ files }) => {
    const home = await createHome();

    for (const file of files) await importFile(home, file);

    expect(await readTotals(home)).toMatchObject({
      importedWh: 1200,
      exportedWh: 1500,
      producedWh: 2500,
      consumedWh: 2200,
      selfConsumptionPct: 40,
    });
  });

  it('changes nothing when the same file is imported again', async () => {
    const home = await createHome();
    await importFile(home, GRID_FILE);

    await importFile(home, GRID_FILE);

    expect((await readTotals(home)).importedWh).toBe(1200);
  });

  it('keeps what the hub measured', async () => {
    const home = await createHome({ Grid: 'grid' });
    await home.sendMeasurements({ Grid: [createHour('2027-01-11 13:00', 700, 0)] });

    await importFile(home, GRID_FILE);

    expect((await readTotals(home)).importedWh).toBe(200 + 700);
  });

  it('counts daily totals in the month but in no hour', async () => {
    const home = await createHome();

    await importFile(home, buildDailyFile('2026-12-01', 31, 10));

    const { buckets } = await home.readReport('day', '2026-12-15');
    expect((await readTotals(home, 'month', '2026-12-01')).consumedWh).toBe(310_000);
    expect(buckets.map((bucket) => bucket.totals)).toEqual(Array(24).fill(null));
  });

  it('reports progress before any of its readings is visible', async () => {
    const home = await createHome();
    await importFile(home, buildDailyFile('2026-12-31', 1, 10));
    const { preview } = await uploadFile(home, buildDailyFile('2024-01-01', 1096, 10));
    const readProgressPct = async () =>
      (await home.owner.call(listImports, { params: home.params }))[0].progressPct;

    await server
      .getDb()
      .transaction()
      .execute(async (transaction) => {
        // The import blocks when it reaches this day.
        await sql`SELECT FROM home_reading_days WHERE home_id = ${home.homeId} FOR UPDATE`.execute(
          transaction,
        );
        await home.owner.call(confirmImport, { params: { ...home.params, importId: preview.id } });

        await expect.poll(readProgressPct).toBeGreaterThan(50);
        expect((await readTotals(home, 'year', '2024-01-01')).hourCount).toBe(0);
      });

    expect((await waitForImport(home)).status).toBe('stored');
  });

  it('can be confirmed through another server than the one that previewed it', async () => {
    const home = await createHome();
    const otherServer = await server.addInstance();
    const { preview } = await uploadFile(home, GRID_FILE);

    const callOtherServer = createApiClient(otherServer.url, home.owner.getAccessToken);
    await callOtherServer(confirmImport, { params: { ...home.params, importId: preview.id } });
    await waitForImport(home);
    await otherServer.stop();

    expect((await readTotals(home)).importedWh).toBe(1200);
  });
});

describe('an import that fails midway', () => {
  async function importWithDatabaseError(home) {
    const db = server.getDb();
    await sql`ALTER TABLE home_reading_days ADD CONSTRAINT fault CHECK (date <> '2020-12-01')`.execute(
      db,
    );
    const meterImport = await importFile(home, buildDailyFile('2020-01-01', 366, 10));
    await sql`ALTER TABLE home_reading_days DROP CONSTRAINT fault`.execute(db);
    return meterImport;
  }

  it('stores nothing', async () => {
    const home = await createHome();

    expect((await importWithDatabaseError(home)).status).toBe('failed');
    expect((await home.readReport('year', '2020-01-01')).history).toBeNull();
  });

  it('can be confirmed again without the file', async () => {
    const home = await createHome();
    const { id: importId } = await importWithDatabaseError(home);

    await home.owner.call(confirmImport, { params: { ...home.params, importId } });
    await waitForImport(home);

    expect((await readTotals(home, 'year', '2020-01-01')).consumedWh).toBe(3_660_000);
  });
});

describe('undoing an import', () => {
  it('restores the import that it had replaced', async () => {
    const home = await createHome();
    await importFile(home, buildDailyFile('2026-12-13', 2, 10));
    const { id: importId } = await importFile(home, buildDailyFile('2026-12-14', 2, 30));
    expect((await readTotals(home, 'month', '2026-12-01')).consumedWh).toBe(70_000);

    await home.owner.call(undoImport, { params: { ...home.params, importId } });

    expect((await readTotals(home, 'month', '2026-12-01')).consumedWh).toBe(20_000);
    expect(await home.owner.call(listImports, { params: home.params })).toHaveLength(1);
  });

  it("does not find another home's import", async () => {
    const { id: importId } = await importFile(await createHome(), GRID_FILE);
    const { owner, params } = await createHome();

    await expect(owner.call(undoImport, { params: { ...params, importId } })).rejects.toMatchObject(
      { code: 'not-found' },
    );
  });
});

describe('the export', () => {
  const exportPeriod = ({ owner, params }, firstDate: string, lastDate: string) =>
    owner.call(exportReadings, { params, query: { firstDate, lastDate } });

  it('holds only the days asked for, both included', async () => {
    const home = await createHome();
    await importFile(home, buildDailyFile('2026-01-01', 365, 10));

    expect((await exportPeriod(home, '2026-02-01', '2026-06-30')).rowCount).toBe(150);
  });

  it('imports into another home unchanged', async () => {
    const home = await createHome({ House: 'load', Roof: 'solar' });
    await home.sendMeasurements({
      House: createHours('2027-01-11', '2027-01-12', 450),
      Roof: createHours('2027-01-11 10:00', '2027-01-11 15:00', 1300),
    });
    await importFile(home, buildDailyFile('2027-01-01', 5, 10));
    const { csv } = await exportPeriod(home, '2027-01-01', '2027-01-31');
    const otherHome = await createHome();

    await importFile(otherHome, [csv]);

    expect((await exportPeriod(otherHome, '2027-01-01', '2027-01-31')).csv).toBe(csv);
    expect(await readTotals(otherHome, 'month')).toEqual(await readTotals(home, 'month'));
  });
});
