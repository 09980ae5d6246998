import { getEnergyReport } from '@home-energy/core/api/energy';
import { resetHome } from '@home-energy/core/api/lifecycle';
import { createScenario, listScenarios } from '@home-energy/core/api/scenarios';
import { createHour } from '../support/energy-fixtures.ts';
import { listRoles } from '../support/household.ts';
import { createTestUser } from '../support/test-user.ts';
import { getButton, getHeading, submitForm } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

const HOME = { name: 'Rose Cottage' };
const SETTINGS_PATH = '/settings/home';

test('check 10: an accepted transfer swaps the roles, and the old owner cannot reset', async ({
  startSystem,
}) => {
  const system = await startSystem({ home: HOME });
  const { owner, homeId, params } = system;
  const member = await system.addMember('member', { displayName: 'Sam' });
  const memberPage = await system.openApp({ user: member });
  const ownerPage = await system.openApp({ path: SETTINGS_PATH });

  await getButton(ownerPage, /^Transfer ownership/).click();
  await ownerPage.getByRole('radio', { name: /^Sam/ }).click();
  await getButton(ownerPage, 'Send request').click();
  await expect(getHeading(ownerPage, 'Waiting for an answer')).toBeVisible();
  expect(await listRoles(homeId, [owner, member])).toEqual(['owner', 'member']);

  await getButton(memberPage, 'Accept').click();

  await expect(memberPage.getByText('You are now the owner of “Rose Cottage”')).toBeVisible();
  expect(await listRoles(homeId, [owner, member])).toEqual(['member', 'owner']);
  await expect(getButton(ownerPage, 'Leave this home')).toBeVisible();
  await expect(getButton(ownerPage, 'Reset data')).toBeHidden();
  const reset = owner.call(resetHome, { params, body: { homeName: HOME.name } });
  await expect(reset).rejects.toMatchObject({ code: 'forbidden' });
});

test('check 11: a reset confirmed by name erases scenarios and readings, and keeps devices', async ({
  startSystem,
}) => {
  const devices = [
    { name: 'Lamp', model: 'dimmer' },
    { name: 'Meter', model: 'grid-meter' },
  ];
  const system = await startSystem({ home: HOME, devices });
  const { owner, params } = system;
  const actions = [{ deviceId: system.deviceIds.Lamp, command: 'on' }];
  await owner.call(createScenario, { params, body: { name: 'Evening', actions } });
  await system.hub.uploadHistory([
    { deviceName: 'Meter', ...createHour('2027-01-12 08:00', 4250) },
  ]);
  const page = await system.openApp();
  await expect(page.getByRole('button', { name: '4.25 kWh' })).toBeVisible();

  await getButton(page, 'Settings').click();
  await getButton(page, /^Home/).click();
  await getButton(page, 'Reset data').click();
  await submitForm(page, { 'Home name': 'Rose' }, 'Reset this home');
  await expect(page.getByText('This is not the name of the home.')).toBeVisible();
  await submitForm(page, { 'Home name': HOME.name }, 'Reset this home');
  await expect(getButton(page, 'Reset data')).toBeVisible();

  await expect(page.getByText('4.25 kWh')).toHaveCount(0);
  const report = await owner.call(getEnergyReport, {
    params,
    query: { unit: 'year', date: '2027-01-12' },
  });
  expect(report.totals.consumedWh).toBe(0);
  expect(await owner.call(listScenarios, { params })).toEqual([]);
  await page.goto('/devices');
  await expect(getButton(page, /^Lamp/)).toBeVisible();
  await expect(getButton(page, /^Meter/)).toBeVisible();
});

test('moving out hands the home to the buyer, and closes it for the seller', async ({
  startSystem,
}) => {
  const system = await startSystem({ home: HOME });
  const buyer = await createTestUser(system.server);
  const buyerPage = await system.openApp({ user: buyer, homeId: null });
  const sellerPage = await system.openApp({ path: SETTINGS_PATH });

  await getButton(sellerPage, /^Move out/).click();
  await submitForm(
    sellerPage,
    { 'Next occupant’s email': buyer.email, 'Home name': HOME.name },
    'Send request',
  );
  await getButton(buyerPage, 'Accept').click();

  await expect(buyerPage.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  await expect(getHeading(sellerPage, 'No home yet. Add your hub.')).toBeVisible();
});

test('a spare hub replaces a dead one', async ({ startSystem }) => {
  const system = await startSystem();
  const { serial, claimCode } = await system.addSpareHub();
  await system.hub.stop();
  const page = await system.openApp({ path: SETTINGS_PATH });
  await expect(page.getByText('Unreachable', { exact: true })).toBeVisible();

  await getButton(page, 'Replace the hub').click();
  await submitForm(page, { 'Hub serial': serial, 'Claim code': claimCode }, 'Use this hub');

  await expect(page.getByText(serial, { exact: true })).toBeVisible();
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
});

test('deleting a home returns to the Home Picker', async ({ startSystem }) => {
  const system = await startSystem({ home: HOME });
  const page = await system.openApp({ path: SETTINGS_PATH });

  await getButton(page, 'Delete home').click();
  await submitForm(page, { 'Home name': HOME.name }, 'Delete this home');

  await expect(getHeading(page, 'No home yet. Add your hub.')).toBeVisible();
});
