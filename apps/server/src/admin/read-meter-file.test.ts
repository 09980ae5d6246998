import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { getExpectedReport, getSamplePath } from '../../../../test/support/meter-files.ts';

async function runCommand(...args: string[]) {
  const command = ['--import', 'tsx', join(import.meta.dirname, 'main.ts'), 'read-meter-file'];
  const env = { ...process.env, DATABASE_URL: '' };
  const { stdout } = await promisify(execFile)(process.execPath, [...command, ...args], { env });
  return JSON.parse(stdout);
}

async function writeTemporaryFile(content: string): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'read-meter-file-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'file');
  await writeFile(path, content);
  return path;
}

it('prints the totals and the series of a file', async () => {
  const report = await runCommand(getSamplePath('datadis.csv'), '--timezone', 'Europe/Madrid');

  expect(report).toEqual(getExpectedReport('datadis.csv'));
});

it('prints the unrounded cost, splitting an hour that a band edge cuts', async () => {
  const filePath = await writeTemporaryFile('Fecha;Hora;AE_kWh\n13/01/2027;23;2\n14/01/2027;7;1');
  const tariffPath = await writeTemporaryFile(
    JSON.stringify({
      pricePerKwh: 0.2,
      offPeakPrice: 0.15,
      offPeakStart: '22:30',
      offPeakEnd: '06:30',
      currency: 'EUR',
    }),
  );

  const report = await runCommand(filePath, '--timezone', 'Europe/Madrid', '--tariff', tariffPath);

  expect(report.cost).toBeCloseTo(0.525, 9);
});

it('exits with the cause of a refusal on standard error', async () => {
  await expect(runCommand(await writeTemporaryFile(''), '--timezone', 'UTC')).rejects.toMatchObject(
    {
      code: 1,
      stdout: '',
      stderr: expect.stringContaining('no electricity readings'),
    },
  );
});
