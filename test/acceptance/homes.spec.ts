import { claimHome, listHomes } from '@home-energy/core/api/homes';
import { createTestUser } from '../support/test-user.ts';
import { getButton, getField, getHeading, submitForm } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

test('check 1: a new account sees an empty Home Picker that offers Add home', async ({
  startSystem,
}) => {
  const system = await startSystem();
  const page = await system.openApp({ user: null });
  await getButton(page, 'Sign up').click();
  await submitForm(
    page,
    { 'Your name': 'Sam', Email: 'sam@example.com', Password: 'a long password' },
    'Create account',
  );
  await expect(getHeading(page, 'Your homes')).toBeVisible();

  await page.goto('/');

  await expect(getHeading(page, 'No home yet. Add your hub.')).toBeVisible();
  await expect(getButton(page, 'Add home')).toBeEnabled();
});

test('check 2: a serial and a claim code add an owned home with zero values', async ({
  startSystem,
}) => {
  const system = await startSystem();
  const { serial, claimCode } = await system.addSpareHub();
  const page = await system.openApp({ user: await createTestUser(system.server), homeId: null });

  await getButton(page, 'Add home').click();
  await submitForm(
    page,
    { 'Hub serial': serial, 'Claim code': claimCode.toLowerCase() },
    'Add home',
  );

  await expect(getHeading(page, 'Alex’s home')).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Live power' }).getByText('0 W', { exact: true }),
  ).toBeVisible();
  await expect(getButton(page, /^Today/).getByText('0 kWh', { exact: true })).toHaveCount(2);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Your homes/).click();
  await expect(getButton(page, /^Alex’s home/)).toContainText('Owner');
});

test("a new home takes the phone's time zone and its grid", async ({ startSystem }) => {
  const system = await startSystem();
  const { serial, claimCode } = await system.addSpareHub();
  const page = await system.openApp({ path: '/homes/add', timezoneId: 'Europe/Berlin' });

  await submitForm(page, { 'Hub serial': serial, 'Claim code': claimCode }, 'Add home');

  await expect(getHeading(page, 'Alex’s home')).toBeVisible();
  expect(await system.owner.call(listHomes, {})).toContainEqual(
    expect.objectContaining({ name: 'Alex’s home', timezone: 'Europe/Berlin', gridZone: 'DE' }),
  );
});

test('a wrong claim code is reported and the draft is kept', async ({ startSystem }) => {
  const system = await startSystem();
  const { serial } = await system.addSpareHub();
  const page = await system.openApp({ path: '/homes/add' });

  await submitForm(page, { 'Hub serial': serial, 'Claim code': 'WRONG' }, 'Add home');

  await expect(page.getByRole('alert')).toContainText('do not match an available hub');
  await expect(getField(page, 'Hub serial')).toHaveValue(serial);
});

test('the home chosen in the Home Picker reopens on the next launch', async ({ startSystem }) => {
  const system = await startSystem();
  const { serial: hubSerial, claimCode } = await system.addSpareHub();
  await system.owner.call(claimHome, {
    body: { hubSerial, claimCode, name: 'Cabin', timezone: 'Europe/Oslo' },
  });
  const page = await system.openApp();
  await getButton(page, 'Switch home').click();
  await getButton(page, /^Cabin/).click();
  await expect(getHeading(page, 'Cabin')).toBeVisible();

  await page.goto('/');

  await expect(getHeading(page, 'Cabin')).toBeVisible();
});

test('the owner renames the home and picks its time zone', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp();
  await getButton(page, 'Settings').click();
  await getButton(page, /^Home/).click();
  await getButton(page, /^Home details/).click();

  await getButton(page, /^Time zone/).click();
  await page.getByLabel('Search').fill('réunion');
  await page.getByRole('radio', { name: 'Reunion' }).click();
  await submitForm(page, { 'Home name': 'Villa' }, 'Save');

  await expect(getButton(page, /^Home details/)).toContainText('Villa');
  expect(await system.owner.call(listHomes, {})).toMatchObject([{ timezone: 'Indian/Reunion' }]);
});

test("the phone's position sets the location, rounded", async ({ startSystem }) => {
  const system = await startSystem();
  const geolocation = { latitude: 48.3904, longitude: -4.4861 };
  const page = await system.openApp({
    path: '/settings/home',
    geolocation,
    permissions: ['geolocation'],
  });

  await getButton(page, /^Location/).click();
  await getButton(page, 'Use where I am now').click();
  await expect(getField(page, 'Latitude')).toHaveValue('48.39');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Location/)).toContainText('48.39° · -4.49°');
});

test('without permission, the location is typed with a decimal comma or point', async ({
  startSystem,
}) => {
  const system = await startSystem();
  const page = await system.openApp({ path: '/settings/home', permissions: [] });

  await getButton(page, /^Location/).click();
  await getButton(page, 'Use where I am now').click();
  await expect(page.getByText('Your location is not available')).toBeVisible();
  await submitForm(page, { Latitude: '47,218', Longitude: '-1.553' }, 'Save');

  await expect(getButton(page, /^Location/)).toContainText('47.22° · -1.55°');
});

test('leaving an edited form asks before discarding it', async ({ startSystem }) => {
  const system = await startSystem({ home: { name: 'Flat' } });
  const page = await system.openApp({ path: '/settings/home/details' });
  await getField(page, 'Home name').fill('Villa');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Home name')).toHaveValue('Villa');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getHeading(page, 'Flat')).toBeVisible();
});

test("a link to an owner's screen opens the dashboard for a member", async ({ startSystem }) => {
  const system = await startSystem({ home: { name: 'Flat' } });
  const page = await system.openApp({
    user: await system.addMember('member'),
    path: '/settings/home/details',
  });

  await expect(getHeading(page, 'Flat')).toBeVisible();
});
