import { createTariffVersion } from '@home-energy/core/api/tariffs';
import { createHour, createHours, OFF_PEAK_TARIFF } from '../support/energy-fixtures.ts';
import { getCard, startMeteredSystem } from './support/energy.ts';
import { expect, test } from './support/fixtures.ts';

// The clock starts at noon on 12 January 2027, in Paris.
const YESTERDAY_PATH = '/energy?date=2027-01-11';
const STEADY_YESTERDAY = { House: createHours('2027-01-11', '2027-01-12', 1000) };

const getChart = (page) => page.getByRole('slider', { name: 'Consumption chart' });

async function tapHour(page, hour: number) {
  const { width } = await getChart(page).boundingBox();
  await getChart(page).click({ position: { x: (width * (hour + 0.5)) / 24, y: 50 } });
}

test('check 7: the day chart totals its 24 readings and prices them by the tariff', async ({
  startSystem,
}) => {
  // 100 Wh at midnight, rising by 100 each hour: 6.8 kWh off-peak and 23.2 kWh at peak.
  const House = STEADY_YESTERDAY.House.map((hour, index) => ({ ...hour, inWh: 100 * (index + 1) }));
  const system = await startMeteredSystem(startSystem, { House });
  const body = { validFrom: '2027-01-01', tariff: OFF_PEAK_TARIFF };
  await system.owner.call(createTariffVersion, { params: system.params, body });
  const page = await system.openApp();

  await page.getByRole('tab', { name: 'Energy' }).click();
  await page.getByRole('button', { name: 'Previous day' }).click();

  await expect(getCard(page, 'Consumption')).toContainText('Consumed30 kWh€5.66');
  await expect(getChart(page)).toHaveAttribute('aria-valuemax', '24');
  await expect(getCard(page, 'Cost')).toContainText('Total€5.66');
});

test('a new home shows zeros while it waits for its first reading', async ({ startSystem }) => {
  const page = await (await startSystem()).openApp();

  await expect(page.getByRole('button', { name: /^Today/ })).toContainText(
    'Consumed0 kWhProduced0 kWhWaiting for the first reading',
  );
});

test("today is the home's day, wherever the phone is", async ({ startSystem }) => {
  const House = [createHour('2027-08-09 23:00', 5000), createHour('2027-08-10 00:00', 700)];
  const system = await startMeteredSystem(
    startSystem,
    { House },
    { startAt: '2027-08-09T23:30:00Z' },
  );

  const page = await system.openApp({ timezoneId: 'America/Martinique' });

  await expect(page.getByRole('button', { name: /^Today/ })).toContainText('Consumed0.7 kWh');
});

test('the keyboard steps through the bars, and a gap is named as one', async ({ startSystem }) => {
  const system = await startMeteredSystem(startSystem, { House: [createHour('2027-01-11', 400)] });
  const page = await system.openApp({ path: YESTERDAY_PATH });

  await getChart(page).press('ArrowRight');
  await expect(getChart(page)).toHaveAttribute('aria-valuetext', /^00:00 – 01:00: 0\.4\skWh/);
  await getChart(page).press('ArrowRight');
  await expect(getChart(page)).toHaveAttribute('aria-valuetext', '01:00 – 02:00: No reading');
});

test('the period sheet reaches a 25-hour day ten years back', async ({ startSystem }) => {
  const House = createHours('2016-10-30', '2016-10-31', 1000);
  const page = await (
    await startMeteredSystem(startSystem, { House })
  ).openApp({ path: '/energy' });

  await page.getByRole('button', { name: 'Choose a day' }).click();
  for (const name of ['2016', 'Oct', '30'])
    await page.getByRole('radio', { name, exact: true }).click();

  await expect(getChart(page)).toHaveAttribute('aria-valuemax', '25');
  await expect(getCard(page, 'Consumption')).toContainText('Consumed25 kWh');
});

test('the owner corrects a wrong hour', async ({ startSystem }) => {
  const system = await startMeteredSystem(startSystem, STEADY_YESTERDAY);
  const page = await system.openApp({ path: YESTERDAY_PATH });

  await tapHour(page, 10);
  await page.getByRole('button', { name: 'Correct this hour' }).click();
  await page.getByRole('textbox', { name: 'Consumed' }).fill('0,25');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getCard(page, 'Consumption')).toContainText('10:00 – 11:000.25 kWh');
  await expect(getCard(page, 'Exact figures')).toContainText('Consumed23.25 kWh');
});

test('a member can neither correct an hour nor set the tariff', async ({ startSystem }) => {
  const system = await startMeteredSystem(startSystem, STEADY_YESTERDAY);
  const page = await system.openApp({
    user: await system.addMember('member'),
    path: YESTERDAY_PATH,
  });

  await tapHour(page, 10);

  await expect(page.getByRole('button', { name: 'Show the whole period' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Correct this hour|tariff yet|your tariff/ }),
  ).toHaveCount(0);
});

test('the breakdown lists what no device accounts for', async ({ startSystem }) => {
  const Heater = [createHour('2027-01-11 02:00', 6000)];
  const system = await startMeteredSystem(startSystem, { ...STEADY_YESTERDAY, Heater });

  const page = await system.openApp({ path: YESTERDAY_PATH });

  await expect(getCard(page, 'By device')).toHaveText('Heater6 kWh25%Other18 kWh75%');
});

test('a meter without a role counts once the owner gives it one', async ({ startSystem }) => {
  const Clamp = [createHour('2027-01-12 08:00', 1500)];
  const devices = [{ name: 'Clamp', model: 'clamp-meter' }];
  const page = await (await startMeteredSystem(startSystem, { Clamp }, { devices })).openApp();

  await page.getByRole('button', { name: 'Choose its role' }).click();
  await expect(page.getByRole('radio', { name: 'Not counted' })).toBeVisible();
  await page.getByRole('radio', { name: 'Whole home' }).click();

  await expect(page.getByRole('button', { name: /^Today/ })).toContainText('Consumed1.5 kWh');
});
