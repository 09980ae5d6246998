import { saveFlexibleLoad } from '@home-energy/core/api/planner';
import { buildDefinition } from '../support/load-fixtures.ts';
import { getButton, getField, getHeading, submitForm } from './support/controls.ts';
import { startDemoSystem } from './support/demo-energy.ts';
import { expect, test } from './support/fixtures.ts';

async function openPlan(startSystem, deviceName = 'Water heater', body = buildDefinition()) {
  const system = await startDemoSystem(startSystem);
  const params = { ...system.params, deviceId: system.deviceIds[deviceName] };
  await system.owner.call(saveFlexibleLoad, { params, body });
  const page = await system.openApp({ path: '/energy/scheduling' });
  return { system, page, card: page.getByRole('group', { name: deviceName }) };
}

async function openHeaterForm(startSystem) {
  const system = await startDemoSystem(startSystem);
  const page = await system.openApp();
  await page.getByRole('tab', { name: 'Energy' }).click();
  await getButton(page, 'Smart scheduling').click();
  await getButton(page, 'Schedule an appliance').click();
  await page.getByRole('radio', { name: 'Water heater' }).click();
  await getButton(page, 'Water heater').click();
  return page;
}

test('the owner sets up the demo water heater and sees its plan', async ({ startSystem }) => {
  const page = await openHeaterForm(startSystem);
  await expect(page.getByText('Filled in from this device’s last four weeks')).toBeVisible();
  await expect(getField(page, 'Energy a day')).toHaveValue('6.6');

  await page.getByRole('checkbox', { name: 'I have checked this rating' }).click();
  await getButton(page, 'Save').click();

  const card = page.getByRole('group', { name: 'Water heater' });
  await expect(card).toContainText(/Today\s*Lowest price\s*22:00–00:45/);
  await expect(card).toContainText('Off · Waiting for its next run');
});

test('the form requires a confirmed rating, and a power within it', async ({ startSystem }) => {
  const page = await openHeaterForm(startSystem);

  await submitForm(page, { Power: '4000' }, 'Save');

  await expect(page.getByText('more than the plug, relay or contactor is rated for')).toBeVisible();
  await expect(page.getByText('then tick this box')).toBeVisible();
});

test('the timeline gives the price, the sun and the reason of each slot', async ({
  startSystem,
}) => {
  const { page } = await openPlan(startSystem);
  const timeline = page.getByRole('slider', { name: 'Plan for the next 24 hours' });
  await expect(timeline).toHaveAttribute('aria-valuetext', /08:00–08:30.*0\.20.*Cheaper later/);

  for (let count = 0; count < 3; count++) await timeline.press('PageUp');

  await expect(timeline).toHaveAttribute(
    'aria-valuetext',
    /22:30–23:00.*0\.15.*0\sW of sun.*Water heater, On · Lowest price/,
  );
});

test('"Run now" switches the heater on', async ({ startSystem }) => {
  const { system, card } = await openPlan(startSystem);

  await getButton(card, 'Run now').click();

  await expect(card).toContainText('On · Run on request, until 10:00');
  await expect(getButton(card, 'Back to the plan')).toBeVisible();
  expect(system.equipment.getDevice('Water heater').getState().on).toBe(true);
});

test('an appliance that does not resume gets a suggested start', async ({ startSystem }) => {
  const window = { start: '19:00', end: '07:00', days: [2] };
  const definition = buildDefinition({ window }, 'dishwasher');
  const { card } = await openPlan(startSystem, 'Dishwasher', definition);

  await expect(card).toContainText('Start at 22:00');
  await expect(getButton(card, 'Run now')).toBeHidden();
});

test('the plan stays visible while the hub is cut off', async ({ startSystem }) => {
  const { system, page, card } = await openPlan(startSystem);
  await expect(card).toContainText('22:00–00:00');

  system.hub.cutLink();

  await expect(page.getByText('The hub keeps to its last plan')).toBeVisible();
  await expect(getButton(card, 'Run now')).toBeDisabled();
  await expect(card).toContainText('22:00–00:00');
});

test('the owner sets the supply limit', async ({ startSystem }) => {
  const { page } = await openPlan(startSystem);

  await getButton(page, /^Supply limit/).click();
  await submitForm(page, { 'Most power from the grid': '6000' }, 'Save');

  await expect(getButton(page, /^Supply limit/)).toContainText('6,000 W');
});

test('the owner stops scheduling a load', async ({ startSystem }) => {
  const { page } = await openPlan(startSystem);
  await getButton(page, 'Edit Water heater').click();

  await getButton(page, 'Stop scheduling').click();
  await getButton(page.getByRole('dialog'), 'Stop scheduling').click();

  await expect(getHeading(page, 'Nothing is scheduled yet')).toBeVisible();
});

test('Device Detail leads to the set-up', async ({ startSystem }) => {
  const system = await startSystem({ devices: [{ name: 'Pump', model: 'plug' }] });
  const page = await system.openApp({ path: `/devices/${system.deviceIds.Pump}` });

  await getButton(page, /^Smart scheduling/).click();

  await expect(getHeading(page, 'What does it power?')).toBeVisible();
});
