import { getButton, getHeading } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

test('the keyboard does not enter a hidden tab', async ({ startSystem }) => {
  const system = await startSystem({ devices: [{ name: 'Lamp', model: 'switch' }] });
  const page = await system.openApp({ path: '/energy' });
  await expect(getHeading(page, 'Energy')).toBeVisible();
  await page.getByRole('tab', { name: 'Devices' }).click();
  const lastControl = getButton(page, /^Lamp/);
  await expect(lastControl).toBeVisible();

  await page.getByRole('tab').first().press('Shift+Tab');

  await expect(lastControl).toBeFocused();
});
