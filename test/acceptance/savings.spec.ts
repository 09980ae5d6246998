import { saveFlexibleLoad } from '@home-energy/core/api/planner';
import { createTariffVersion } from '@home-energy/core/api/tariffs';
import { OFF_PEAK_TARIFF } from '../support/energy-fixtures.ts';
import {
  buildDefinition,
  createDailyHours,
  createHeaterProfile,
} from '../support/load-fixtures.ts';
import { chooseOption, getButton, submitForm } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

function listHistory(startDate: string, dayCount: number, heaterStartHour: number) {
  return createDailyHours(startDate, dayCount, createHeaterProfile(heaterStartHour)).flatMap(
    (hour) => [
      { ...hour, deviceName: 'Heater' },
      { ...hour, deviceName: 'Meter', inWh: hour.inWh + 100 },
    ],
  );
}

/** A 100 W base load, and a heater that has had two scheduled days of 4.8 kWh. */
async function startHome(startSystem, { earlierHour = 18, scheduledHour = 22 } = {}) {
  const system = await startSystem({
    devices: [
      { name: 'Meter', model: 'grid-meter' },
      { name: 'Heater', model: 'water-heater' },
    ],
  });
  const { owner, params, hub } = system;
  const version = { validFrom: '2027-01-01', tariff: OFF_PEAK_TARIFF };
  await owner.call(createTariffVersion, { params, body: version });
  await hub.uploadHistory(listHistory('2027-01-05', 7, earlierHour));
  const loadParams = { ...params, deviceId: system.deviceIds.Heater };
  await owner.call(saveFlexibleLoad, { params: loadParams, body: buildDefinition() });

  await hub.stop();
  await system.clock.jumpTo('2027-01-15T12:00:00+01:00');
  await hub.start();
  await hub.uploadHistory(listHistory('2027-01-13', 2, scheduledHour));
  return system;
}

async function openSavings(startSystem, hours?: Parameters<typeof startHome>[1]) {
  return (await startHome(startSystem, hours)).openApp({ path: '/energy/savings' });
}

test('a saving is shown in money and as a share, with its baseline', async ({ startSystem }) => {
  const page = await openSavings(startSystem);

  const card = page.getByRole('group', { name: 'Smart scheduling' });
  await expect(card).toContainText(/Scheduling saved you\s*€0\.48\s*17\.1% off your bill/);
  await expect(card).toContainText('from 5 Jan to 11 Jan 2027, when it usually started at 18:00');
});

test('a loss is shown as a loss', async ({ startSystem }) => {
  const page = await openSavings(startSystem, { earlierHour: 1, scheduledHour: 18 });

  const card = page.getByRole('group', { name: 'Smart scheduling' });
  await expect(card).toContainText(/Scheduling cost you an extra\s*€0\.48/);
});

test('a forecast above the budget is flagged', async ({ startSystem }) => {
  const page = await openSavings(startSystem);

  await getButton(page, /^Budget alert/).click();
  await submitForm(page, { 'Monthly budget': '40' }, 'Save');

  const card = page.getByRole('group', { name: 'This month’s bill' });
  await expect(card).toContainText(/€41\.75.*€1\.75 over your budget/);
});

test('an entered tariff is ranked without and with scheduling', async ({ startSystem }) => {
  const page = await openSavings(startSystem);

  await getButton(page, 'Add a tariff to compare').click();
  await submitForm(page, { Name: 'Flat', 'Price per kWh': '0,18' }, 'Save');

  await expect(page.getByText('Cheapest with your habits: Flat')).toBeVisible();
  await expect(page.getByText('Cheapest with scheduling: Your tariff')).toBeVisible();
});

test('a compared tariff with hourly prices asks for their file', async ({ startSystem }) => {
  const page = await (await startSystem()).openApp({ path: '/energy/savings/tariff' });

  await chooseOption(page, 'Type of tariff', /^Hourly prices from a file/);

  await expect(getButton(page, 'Add a file')).toBeVisible();
});

test('a member sees the figures without the controls', async ({ startSystem }) => {
  const system = await startHome(startSystem);

  const user = await system.addMember('member');
  const page = await system.openApp({ user, path: '/energy/savings' });

  await expect(page.getByText('Scheduling saved you')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Always on' })).toContainText(/100\sW.*€161/);
  await expect(getButton(page, 'Add a tariff to compare')).toBeHidden();
  await expect(getButton(page, /^Budget alert/)).toBeHidden();
});
