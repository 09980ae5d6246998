import { createScenario } from '@home-energy/core/api/scenarios';
import { createTariffVersion } from '@home-energy/core/api/tariffs';
import { OFF_PEAK_TARIFF } from '../support/energy-fixtures.ts';
import { getButton, getHeading, submitForm } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

test('the first steps follow the home, and go away with the last one', async ({ startSystem }) => {
  const { owner, params, deviceIds, openApp } = await startSystem({
    roomsByZone: { Upstairs: ['Office'] },
    devices: [{ name: 'Lamp', model: 'dimmer', room: 'Office' }],
  });
  const page = await openApp();
  const doneBadges = page.getByText('Done', { exact: true });
  await expect(doneBadges).toHaveCount(2);

  const actions = [{ deviceId: deviceIds.Lamp, command: 'on' }];
  await owner.call(createScenario, { params, body: { name: 'Evening', actions } });
  const tariffVersion = { validFrom: '2027-01-01', tariff: OFF_PEAK_TARIFF };
  await owner.call(createTariffVersion, { params, body: tariffVersion });
  await expect(doneBadges).toHaveCount(4);

  await getButton(page, 'Invite your household').click();
  await getButton(page, 'Invite a member').click();
  await submitForm(page, { Email: 'sam@example.com' }, 'Send invitation');

  await expect(page.getByText('First steps')).toHaveCount(0);
});

test('hidden first steps stay hidden on the next launch', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp();

  await getButton(page, 'Hide').click();
  await page.reload({ waitUntil: 'networkidle' });

  await expect(getButton(page, /^Today/)).toBeVisible();
  await expect(getHeading(page, 'First steps')).toBeHidden();
});
