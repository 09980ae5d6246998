import { once } from 'node:events';
import { request } from 'node:http';
import { buildPath } from '@home-energy/core/api/endpoint';
import { confirmImport, listImports, previewImport } from '@home-energy/core/api/imports';
import { HOUR_MS } from '@home-energy/core/durations';
import { MAX_METER_FILE_BYTES } from '@home-energy/core/model/meter-file';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createHours } from '../../../../../test/support/energy-fixtures.ts';
import {
  buildDailyFile,
  importFile,
  readSample,
  uploadFile,
} from '../../../../../test/support/meter-files.ts';
import { createMeteredHome } from '../../../../../test/support/metered-home.ts';
import { createTestHome } from '../../../../../test/support/test-home.ts';
import { startTestServer, type TestServer } from '../../../../../test/support/test-server.ts';
import { addTestMember } from '../../../../../test/support/test-user.ts';
import { PREVIEW_LIFETIME_MS } from './previews.ts';

const logLines: string[] = [];
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    log: pino({ level: 'trace' }, { write: (line) => logLines.push(line) }),
  });
});
afterAll(() => server.stop());

it('describes a workbook without adding any reading', async () => {
  const home = await createMeteredHome(server, {});

  const { preview } = await uploadFile(home, readSample('enedis-daily.xlsx'));

  expect(preview).toMatchObject({
    provider: 'Enedis',
    resolution: 'day',
    firstDate: '2025-03-29',
    lastDate: '2025-03-30',
    totalsWh: { imported: 38_210, exported: 9562 },
    gapCount: 0,
  });
  expect((await home.readReport('year', '2025-01-01')).history).toBeNull();
  expect(await home.owner.call(listImports, { params: home.params })).toEqual([]);
});

it('reports gaps', async () => {
  const lines = buildDailyFile('2026-12-13', 10, 12).toSpliced(3, 2);

  const { preview } = await uploadFile(await createTestHome(server), lines);

  expect(preview).toMatchObject({
    gapCount: 1,
    missingHourCount: 48,
    longestGaps: [{ startsAt: '2026-12-18T23:00:00.000Z', hourCount: 48 }],
  });
});

it('reports the overlap with the hub and with earlier imports', async () => {
  const home = await createMeteredHome(server, { Grid: 'grid' });
  await home.sendMeasurements({ Grid: createHours('2027-01-11 08:00', '2027-01-11 11:00', 500) });
  await importFile(home, buildDailyFile('2026-12-30', 2, 12));

  const { preview } = await uploadFile(home, buildDailyFile('2026-12-31', 12, 12));

  expect(preview).toMatchObject({ hubHourCount: 3, importHourCount: 24 });
});

it('asks for the columns of a plain table, then reads it with them', async () => {
  const home = await createTestHome(server);
  const lines = ['When,Solar Wh', '2026-06-15 12:00,900', '2026-06-15 13:00,1100'];

  const { table } = await uploadFile(home, lines);
  const mapping = JSON.stringify(table.suggestedMapping);
  const { preview } = await uploadFile(home, lines, { mapping, quantity: 'produced' });

  expect(preview).toMatchObject({ provider: null, totalsWh: { produced: 2000 } });
});

it('gives the code and the position of an invalid cell', async () => {
  const lines = [...buildDailyFile('2026-12-14', 2, 12), '13/12/2026;twelve'];

  await expect(uploadFile(await createTestHome(server), lines)).rejects.toMatchObject({
    status: 400,
    code: 'file-invalid-number',
    details: { line: 4, column: 2 },
  });
});

it('refuses readings in the future', async () => {
  const upload = uploadFile(await createTestHome(server), buildDailyFile('2027-01-10', 20, 12));

  await expect(upload).rejects.toMatchObject({ code: 'file-future-readings' });
});

it('refuses a file above the size limit before its first byte', async () => {
  const { owner, params } = await createTestHome(server);
  const upload = request(server.url + buildPath(previewImport, params), {
    method: 'POST',
    headers: {
      authorization: `Bearer ${await owner.getAccessToken()}`,
      'content-type': 'application/octet-stream',
      'content-length': MAX_METER_FILE_BYTES + 1,
    },
  });

  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();

  expect(response.statusCode).toBe(413);
});

it('refuses a member', async () => {
  const { params } = await createTestHome(server);
  const member = await addTestMember(server, params.homeId, 'member');

  await expect(
    uploadFile({ owner: member, params }, readSample('datadis.csv')),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

it('neither stores nor logs the name, address and account number in a file', async () => {
  const home = await createTestHome(server);
  const file = readSample('pge-usage-15min.csv');
  await importFile(home, file);
  await uploadFile(home, file);
  await expect(
    uploadFile(home, [file.toString().replace('0.07', 'SAMPLE CUSTOMER')]),
  ).rejects.toThrow();

  const { rows } = await sql`SELECT schema_to_xml('public', true, false, '') AS dump`.execute(
    server.getDb(),
  );

  expect(rows[0].dump).toContain('14310');
  expect(rows[0].dump + logLines.join()).not.toMatch(/SAMPLE CUSTOMER|EXAMPLE ST|0000000042/);
});

it('deletes a preview that nobody confirms', async () => {
  const home = await createTestHome(server);
  const { preview } = await uploadFile(home, readSample('datadis.csv'));

  await server.clock.advanceBy(PREVIEW_LIFETIME_MS + HOUR_MS);

  const confirmation = home.owner.call(confirmImport, {
    params: { ...home.params, importId: preview.id },
  });
  await expect(confirmation).rejects.toMatchObject({ code: 'not-found' });
});
