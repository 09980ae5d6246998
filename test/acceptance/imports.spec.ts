import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { buildDailyFile, importFile, readSample, toBytes } from '../support/meter-files.ts';
import { chooseOption, getButton } from './support/controls.ts';
import { fillDiagnosisForm, getClassTile } from './support/diagnosis-form.ts';
import { expect, test } from './support/fixtures.ts';

async function pickFile(page: Page, content: Uint8Array | string[], buttonName = 'Choose a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const buffer = Buffer.from(toBytes(content));
  await (await fileChooser).setFiles({ name: 'download', mimeType: 'text/csv', buffer });
}

async function openImports(startSystem): Promise<Page> {
  return (await startSystem()).openApp({ path: '/energy/import' });
}

test('an empty home goes through an import to charts and a diagnosis', async ({ startSystem }) => {
  const page = await (await startSystem()).openApp();
  await page.getByRole('tab', { name: 'Energy' }).click();
  await getButton(page, 'Import history').first().click();

  await pickFile(page, readSample('enedis-curve.xlsx'));
  await expect(page.getByText('Enedis · Hour by hour')).toBeVisible();
  await expect(page.getByText('14.6 kWh')).toBeVisible();
  await getButton(page, 'Import').click();

  await getButton(page, 'See the charts').click();
  await expect(page.getByRole('slider', { name: 'Consumption chart' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Exact figures' })).toContainText(/24.*14\.565 kWh/);

  await getButton(page, 'Diagnosis').click();
  await fillDiagnosisForm(page);
  await getButton(page, 'Run the diagnosis').click();
  await expect(getClassTile(page, 'A')).toBeVisible();
  await expect(page.getByText('from less than a month of readings')).toBeVisible();
});

test('a plain table is read with the unit and the date order that the user confirms', async ({
  startSystem,
}) => {
  const page = await openImports(startSystem);
  await pickFile(page, ['When;Panels', '01/06/2026 12:00;900', '01/06/2026 13:00;1600']);

  await chooseOption(page, 'Unit', /^Wh/);
  await getButton(page, 'Continue').click();
  await getButton(page, /^Day first/).click();
  await chooseOption(page, 'What does it measure?', /^Solar production/);
  await getButton(page, 'Import').click();

  await expect(page.getByText('1 Jun 2026 Solar production · 2.5 kWh')).toBeVisible();
});

test('the phases of a three-phase meter add up in one preview', async ({ startSystem }) => {
  const buildPhaseFile = (phase: string) => [
    `Date/time UTC,Active energy Wh (${phase}),Returned energy Wh (${phase})`,
    '2026-05-06 00:00,100,0',
    '2026-05-06 00:10,300,0',
  ];
  const page = await openImports(startSystem);

  await pickFile(page, buildPhaseFile('A'));
  await pickFile(page, buildPhaseFile('B'), 'Add a phase');
  await expect(page.getByText('phases A and B only')).toBeVisible();
  await pickFile(page, buildPhaseFile('C'), 'Add a phase');

  await expect(page.getByText('1.2 kWh')).toBeVisible();
});

test('an invalid file is refused with its cause and line', async ({ startSystem }) => {
  const page = await openImports(startSystem);

  await pickFile(page, [...buildDailyFile('2026-12-14', 2, 12), '13/12/2026;twelve']);

  await expect(page.getByRole('alert')).toContainText(/not a number.*line 4, column 2/);
});

test('an import can be undone', async ({ startSystem }) => {
  const system = await startSystem();
  await importFile(system, buildDailyFile('2026-12-14', 2, 12));
  const page = await system.openApp({ path: '/energy/import' });

  await getButton(page, /^Undo EDF/).click();
  await getButton(page, 'Undo import').click();

  await expect(page.getByText('Start with years of history')).toBeVisible();
});

test('a period is exported as a CSV file', async ({ startSystem }) => {
  const system = await startSystem();
  await importFile(system, buildDailyFile('2026-12-14', 3, 12));
  const page = await system.openApp({ path: '/energy/export' });
  await page.getByLabel('First day').fill('2026-12-16');

  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Export as CSV').click();

  const csv = await readFile(await (await pendingDownload).path(), 'utf8');
  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    '2026-12-16T00:00:00+01:00,2026-12-17T00:00:00+01:00,12000,0,0,12000,imported',
  ]);
});
