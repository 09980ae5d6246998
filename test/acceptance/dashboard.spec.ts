import { updateHome } from '@home-energy/core/api/homes';
import { SECOND_MS } from '@home-energy/core/durations';
import type { Page } from '@playwright/test';
import { getButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

const SOLAR_HOME = {
  devices: [
    { name: 'Mains', model: 'grid-meter' },
    { name: 'Roof', model: 'solar-meter' },
  ],
  ambientPower: { solarW: 3200, baseLoadW: 1200 },
};

const getPowerCard = (page: Page) => page.getByRole('group', { name: 'Live power' });
const getCarbonCard = (page: Page) => page.getByRole('group', { name: 'Grid carbon' });

test('the power bar follows the meters', async ({ startSystem }) => {
  const system = await startSystem(SOLAR_HOME);
  const powerBar = getPowerCard(await system.openApp()).getByRole('img');
  await expect(powerBar).toHaveAccessibleName(
    '0 W from the grid, 1,200 W of solar used, 2,000 W to the grid',
  );

  system.equipment.setAmbientPower({ solarW: 500 });
  await system.clock.advanceBy(10 * SECOND_MS);

  await expect(powerBar).toHaveAccessibleName(
    '700 W from the grid, 500 W of solar used, 0 W to the grid',
  );
});

test('the power card says how much of the load the sun covers', async ({ startSystem }) => {
  const system = await startSystem(SOLAR_HOME);
  const powerCard = getPowerCard(await system.openApp());
  await expect(powerCard).toContainText('All from solar, with 2,000 W to spare');

  system.equipment.setAmbientPower({ solarW: 300 });
  await system.clock.advanceBy(10 * SECOND_MS);

  await expect(powerCard).toContainText('25% from solar');
});

test('the power details stay open on the next launch', async ({ startSystem }) => {
  const system = await startSystem(SOLAR_HOME);
  const page = await system.openApp();
  await getButton(page, /^Live power/).click();

  await page.reload();

  await expect(getPowerCard(page)).toContainText(/Solar produced\s*3,200\sW/);
});

test('live power shows its age after a minute without a report', async ({ startSystem }) => {
  const system = await startSystem(SOLAR_HOME);
  const powerCard = getPowerCard(await system.openApp());
  await expect(powerCard).toContainText('1,200 W');
  await expect(powerCard).not.toContainText('Measured');

  system.hub.cutLink();
  await system.clock.advanceBy(65 * SECOND_MS);

  await expect(powerCard).toContainText('Measured 1 min ago');
});

test('the offline banner shows from two minutes into an outage until it ends', async ({
  startSystem,
}) => {
  const system = await startSystem({ ...SOLAR_HOME, startAt: '2027-08-10T08:00:00Z' });
  const page = await system.openApp();
  await expect(getPowerCard(page)).toContainText('1,200 W');
  system.hub.cutLink();

  await system.clock.advanceTo('2027-08-10T08:01:30Z');
  await expect(getPowerCard(page)).toContainText('Measured 1 min ago');
  await expect(page.getByRole('alert')).toBeHidden();

  await system.clock.advanceTo('2027-08-10T08:02:01Z');
  await expect(page.getByRole('alert')).toContainText(/Hub unreachable.*10 Aug, 10:00/);

  await system.hub.restoreLink();
  await expect(page.getByRole('alert')).toBeHidden();
});

test("the carbon badge uses the home's hour on a phone in another time zone", async ({
  startSystem,
}) => {
  // It is 19:30 in Martinique and 01:30 in Paris. France has 35 at hour 19 and 28 at hour 1.
  const system = await startSystem({ startAt: '2027-08-09T23:30:00Z' });
  const page = await system.openApp({ timezoneId: 'America/Martinique' });

  await expect(getCarbonCard(page)).toContainText(/typical.*28 gCO₂eq\/kWh/);
});

test('the carbon badge is hidden for a zone that the table lacks', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp();
  await expect(getCarbonCard(page)).toBeVisible();

  await system.owner.call(updateHome, { params: system.params, body: { gridZone: 'MQ' } });

  await expect(getCarbonCard(page)).toBeHidden();
});

test('an installer starts pairing from the dashboard', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp({ user: await system.addMember('installer') });

  await getButton(page, 'Add device').click();

  await expect(page).toHaveURL('/add-device');
});

test('an installer without energy access sees no live power', async ({ startSystem }) => {
  const system = await startSystem(SOLAR_HOME);
  const page = await system.openApp({ user: await system.addMember('installer') });

  await expect(getCarbonCard(page)).toBeVisible();
  await expect(getPowerCard(page)).toBeHidden();
});
