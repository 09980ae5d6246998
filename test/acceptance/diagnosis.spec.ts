import { createTariffVersion } from '@home-energy/core/api/tariffs';
import { createHours, OFF_PEAK_TARIFF, TEMPO_TARIFF } from '../support/energy-fixtures.ts';
import { buildDailyFile, importFile } from '../support/meter-files.ts';
import { getButton, getField, getHeading, submitForm } from './support/controls.ts';
import { fillDiagnosisForm, getClassTile } from './support/diagnosis-form.ts';
import { expect, test } from './support/fixtures.ts';

/** A home that used 3,650 kWh in 2026. */
async function openDiagnosisOfFullYear(startSystem) {
  const system = await startSystem();
  await importFile(system, buildDailyFile('2026-01-01', 365, 10));
  return { system, page: await system.openApp({ path: '/energy/diagnosis' }) };
}

test('check 8: three months of readings give a provisional class with recommendations', async ({
  startSystem,
}) => {
  const system = await startSystem({ devices: [{ name: 'Meter', model: 'grid-meter' }] });
  const hours = createHours('2026-10-01', '2027-01-01', 2000, 0);
  await system.hub.uploadHistory(hours.map((hour) => ({ ...hour, deviceName: 'Meter' })));
  const page = await system.openApp();
  await page.getByRole('tab', { name: 'Energy' }).click();
  await getButton(page, 'Diagnosis').click();

  await fillDiagnosisForm(page);
  await getButton(page, 'Run the diagnosis').click();

  // 4,418 kWh in the months that weigh 30.1% of a year.
  await expect(page.getByText('147 kWh/m² a year')).toBeVisible();
  await expect(getClassTile(page, 'C')).toBeVisible();
  await expect(page.getByText('Provisional', { exact: true })).toBeVisible();
  await expect(page.getByText('Estimated from 3 months of readings')).toBeVisible();
  const works = page.getByRole('list', { name: 'Recommended works' }).getByRole('listitem');
  await expect(works).toHaveCount(7);
  await expect(works.first()).toContainText(/heat pump.*25% of your electricity.*High cost/);
});

test('a tariff is not requested once set, even if its prices are unknown', async ({
  startSystem,
}) => {
  const { system, page } = await openDiagnosisOfFullYear(startSystem);
  await fillDiagnosisForm(page);
  await getButton(page, 'Run the diagnosis').click();
  await expect(getButton(page, 'Set your tariff')).toBeVisible();

  const body = { validFrom: '2027-01-01', tariff: TEMPO_TARIFF };
  await system.owner.call(createTariffVersion, { params: system.params, body });

  await expect(getButton(page, 'Set your tariff')).toBeHidden();
});

test('savings are shown in money at the tariff', async ({ startSystem }) => {
  const { system, page } = await openDiagnosisOfFullYear(startSystem);
  const body = { validFrom: '2027-01-01', tariff: { ...OFF_PEAK_TARIFF, offPeakPrice: null } };
  await system.owner.call(createTariffVersion, { params: system.params, body });

  await fillDiagnosisForm(page);
  await getButton(page, 'Run the diagnosis').click();

  await expect(page.getByRole('listitem').first()).toContainText('About €180 a year');
});

test('a home heated by gas gets an all-energy class above its electricity-only class', async ({
  startSystem,
}) => {
  const { page } = await openDiagnosisOfFullYear(startSystem);

  await fillDiagnosisForm(page, 'Gas');
  await submitForm(page, { 'Fuel used in a year (optional)': '16000' }, 'Run the diagnosis');

  await expect(page.getByRole('img', { name: /your home is D$/ })).toBeVisible();
  await expect(getClassTile(page, 'A')).toBeVisible();
  await expect(page.getByText('Electricity only')).toBeVisible();
});

test('the form refuses an area and a year out of range', async ({ startSystem }) => {
  const { page } = await openDiagnosisOfFullYear(startSystem);
  await fillDiagnosisForm(page);

  await submitForm(page, { 'Surface area': '9,5', 'Year built': '2028' }, 'Run the diagnosis');

  await expect(page.getByRole('alert')).toHaveText(['Enter 10 or more.', 'Enter 2027 or less.']);
});

test('an update starts from the last answers and keeps the earlier result', async ({
  startSystem,
}) => {
  const { page } = await openDiagnosisOfFullYear(startSystem);
  await fillDiagnosisForm(page);
  await getButton(page, 'Run the diagnosis').click();

  await getButton(page, 'Update the diagnosis').click();
  await expect(getField(page, 'Year built')).toHaveValue('1970');
  await submitForm(page, { 'Surface area': '40' }, 'Run the diagnosis');

  await expect(getClassTile(page, 'B')).toBeVisible();
  await getButton(page, /37 kWh\/m² a year/).click();
  await expect(getHeading(page, '12 Jan 2027')).toBeVisible();
  await expect(page.getByRole('img', { name: /your home is A$/ })).toBeVisible();
});
