import { createTariffVersion } from '@home-energy/core/api/tariffs';
import { createHours, OFF_PEAK_TARIFF, TEMPO_TARIFF } from '../support/energy-fixtures.ts';
import { getButton, getField, submitForm } from './support/controls.ts';
import { getCard, startMeteredSystem } from './support/energy.ts';
import { expect, test } from './support/fixtures.ts';

/** The month view of a home that used 1 kWh in each hour of Sunday 10 and Monday 11 January. */
async function openMonth(startSystem, tariff?) {
  const system = await startMeteredSystem(startSystem, {
    House: createHours('2027-01-10', '2027-01-12', 1000),
  });
  if (tariff) {
    const body = { validFrom: '2020-01-01', tariff };
    await system.owner.call(createTariffVersion, { params: system.params, body });
  }
  return system.openApp({ path: '/energy?unit=month' });
}

async function openTariffAsMember(startSystem, tariff) {
  const system = await startMeteredSystem(startSystem, {});
  const body = { validFrom: '2020-01-01', tariff };
  await system.owner.call(createTariffVersion, { params: system.params, body });
  return system.openApp({ path: '/energy/tariff', user: await system.addMember('member') });
}

async function addFile(page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a file').click();
  const file = { name: 'tempo.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

test('the simple form prices the past, and takes a decimal comma', async ({ startSystem }) => {
  const page = await openMonth(startSystem);

  await page.getByRole('button', { name: 'Set your tariff' }).click();
  await submitForm(page, { 'Price per kWh': '0,20', 'Off-peak price': '0.15' }, 'Save');

  await expect(getCard(page, 'Cost')).toContainText('Total€8.80');
});

test("the header's menu leads to the price in force", async ({ startSystem }) => {
  const page = await openMonth(startSystem, OFF_PEAK_TARIFF);

  await getButton(page, 'More').click();
  await getButton(page.getByRole('dialog'), 'Tariff').click();

  await expect(getCard(page, 'Price now')).toContainText('€0.20');
});

test('a standing charge turns the cost into an itemised bill', async ({ startSystem }) => {
  const page = await openMonth(startSystem, { ...OFF_PEAK_TARIFF, standingChargePerDay: 0.6 });

  await expect(getCard(page, 'Estimated bill')).toContainText(
    '€8.80Standing charge3 days€1.80Total€10.60',
  );
});

test('a monthly standing charge is spread over its days', async ({ startSystem }) => {
  const page = await (await startSystem()).openApp({ path: '/energy/tariff/edit' });

  await getField(page, 'Or per month').fill('15,65');

  await expect(getField(page, 'Standing charge per day')).toHaveValue('0.5145');
  await expect(getField(page, 'Or per month')).toHaveValue('15,65');
});

test('a price typed in cents is questioned before it is saved', async ({ startSystem }) => {
  const page = await openMonth(startSystem);
  await page.getByRole('button', { name: 'Set your tariff' }).click();

  await submitForm(page, { 'Price per kWh': '22' }, 'Save');
  await expect(page.getByText('Did you mean €22.00?')).toBeVisible();
  await getButton(page, 'Keep editing').click();
  await submitForm(page, { 'Price per kWh': '0.22' }, 'Save');

  await expect(getCard(page, 'Cost')).toContainText('Total€10.56');
});

test('new prices leave earlier days alone', async ({ startSystem }) => {
  const page = await openMonth(startSystem, OFF_PEAK_TARIFF);
  await getButton(page, 'Tariff').click();

  await getButton(page, 'Add new prices from a date').click();
  await submitForm(page, { 'First day': '2027-01-11', 'Price per kWh': '0.30' }, 'Save');
  await expect(page.getByRole('button', { name: 'Until 10 Jan 2027' })).toBeVisible();
  await page.goBack();

  await expect(getCard(page, 'Cost')).toContainText('Total€10.40');
});

test('a preset gives the periods, and the owner their prices', async ({ startSystem }) => {
  const page = await openMonth(startSystem);
  await page.getByRole('button', { name: 'Set your tariff' }).click();

  await page.getByRole('button', { name: 'Type of tariff' }).click();
  await page.getByRole('radio', { name: 'Nights and weekends' }).click();
  await getCard(page, 'Period 1').getByLabel('Price per kWh').fill('0.10');
  await getCard(page, 'Period 2').getByLabel('Price per kWh').fill('0.15');
  await submitForm(page, { 'Price at all other times': '0.20' }, 'Save');

  await expect(getCard(page, 'Cost')).toContainText('Total€6.80');
});

test('Tempo days are flagged as unknown until a file gives their colours', async ({
  startSystem,
}) => {
  const page = await openMonth(startSystem, TEMPO_TARIFF);
  await expect(getCard(page, 'Cost')).toContainText('48 kWh is left out');

  await getButton(page, 'Tariff').click();
  await addFile(page, 'date;couleur\n2027-01-09;bleu\n2027-01-10;bleu\n2027-01-11;rouge');
  await expect(page.getByText('9 Jan 2027 – 11 Jan 2027')).toBeVisible();
  await page.goBack();

  await expect(getCard(page, 'Cost')).toHaveText(/Total€15\.90$/);
});

test('a total that leaves energy out is labelled incomplete', async ({ startSystem }) => {
  const page = await openMonth(startSystem, { ...TEMPO_TARIFF, standingChargePerDay: 0.6 });

  await expect(getCard(page, 'Estimated bill')).toContainText('Incomplete total€1.80');
});

test("a member sees Tempo's six prices", async ({ startSystem }) => {
  const page = await openTariffAsMember(startSystem, TEMPO_TARIFF);

  await expect(getCard(page, 'Price per kWh').getByRole('group')).toHaveText([
    'Blue day06:00 – 22:00€0.1622:00 – 06:00€0.13',
    'White day06:00 – 22:00€0.1922:00 – 06:00€0.15',
    'Red day06:00 – 22:00€0.7022:00 – 06:00€0.16',
  ]);
});

test('a member sees the price of each time period', async ({ startSystem }) => {
  const page = await openTariffAsMember(startSystem, {
    kind: 'windows',
    currency: 'EUR',
    pricePerKwh: 0.2,
    windows: [{ start: '00:00', end: '00:00', days: [6, 7], months: [1, 2], pricePerKwh: 0.1 }],
  });

  await expect(getCard(page, 'Price per kWh')).toHaveText(
    'All daySat, Sun · Jan, Feb€0.10Price at all other times€0.20',
  );
});

test('a refused file shows the line at fault', async ({ startSystem }) => {
  const page = await openMonth(startSystem, TEMPO_TARIFF);
  await getButton(page, 'Tariff').click();

  await addFile(page, 'date,colour\n2027-01-09,green');

  await expect(page.getByRole('alert')).toContainText(/not blue, white or red.*line 2/i);
});
