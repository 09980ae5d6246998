import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { getExpectedReport, getSamplePath } from '../../../../test/support/meter-files.ts';
import { writeTemporaryFile } from '../../../../test/support/temporary-files.ts';

function runCommand(...args: string[]) {
  const command = ['--import', 'tsx', join(import.meta.dirname, 'main.ts'), 'read-meter-file'];
  const env = { ...process.env, DATABASE_URL: '' };
  return promisify(execFile)(process.execPath, [...command, ...args], { env });
}

it('prints the totals and the series of a file', async () => {
  const { stdout } = await runCommand(getSamplePath('datadis.csv'), '--timezone', 'Europe/Madrid');

  expect(JSON.parse(stdout)).toEqual(getExpectedReport('datadis.csv'));
});

it('prints the unrounded cost, splitting an hour that a band edge cuts', async () => {
  const filePath = writeTemporaryFile('Fecha;Hora;AE_kWh\n13/01/2027;23;2\n14/01/2027;7;1');
  const tariffPath = writeTemporaryFile(
    JSON.stringify({
      pricePerKwh: 0.2,
      offPeakPrice: 0.15,
      offPeakStart: '22:30',
      offPeakEnd: '06:30',
      currency: 'EUR',
    }),
  );

  const { stdout } = await runCommand(
    filePath,
    '--timezone',
    'Europe/Madrid',
    '--tariff',
    tariffPath,
  );

  expect(JSON.parse(stdout).cost).toBeCloseTo(0.525, 9);
});

it('warns on standard error when it assumed the date order', async () => {
  const { stderr } = await runCommand(getSamplePath('enphase-metered.csv'), '--timezone', 'UTC');

  expect(stderr).toContain('read as month-first');
});

it('exits with the cause of a refusal on standard error', async () => {
  await expect(runCommand(writeTemporaryFile(''), '--timezone', 'UTC')).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('no electricity readings'),
  });
});
