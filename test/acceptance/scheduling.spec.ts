import { saveFlexibleLoad } from '@home-energy/core/api/planner';
import { createTariffVersion } from '@home-energy/core/api/tariffs';
import { OFF_PEAK_TARIFF } from '../support/energy-fixtures.ts';
import { buildDefinition } from '../support/load-fixtures.ts';
import { getButton, getField, getHeading, submitForm } from './support/controls.ts';
import { startDemoSystem } from './support/demo-energy.ts';
import { expect, test } from './support/fixtures.ts';

async function openPlan(system, deviceName = 'Water heater', body = buildDefinition()) {
  const params = { ...system.params, deviceId: system.deviceIds[deviceName] };
  await system.owner.call(saveFlexibleLoad, { params, body });
  const page = await system.openApp({ path: '/energy/scheduling' });
  return { system, page, card: page.getByRole('group', { name: deviceName }) };
}

/** Two plugs and an off-peak tariff, at 08:00 on 12 January 2027. */
async function startHome(startSystem) {
  const system = await startSystem({
    startAt: '2027-01-12T08:00:00+01:00',
    devices: [
      { name: 'Water heater', model: 'water-heater' },
      { name: 'Dishwasher', model: 'plug' },
    ],
  });
  const body = { validFrom: '2027-01-01', tariff: OFF_PEAK_TARIFF };
  await system.owner.call(createTariffVersion, { params: system.params, body });
  return system;
}

test('the owner sets up the demo water heater and sees its plan', async ({ startSystem }) => {
  const system = await startDemoSystem(startSystem);
  const page = await system.openApp();
  await page.getByRole('tab', { name: 'Energy' }).click();
  await getButton(page, 'Smart scheduling').click();
  await getButton(page, 'Schedule an appliance').click();
  await page.getByRole('radio', { name: 'Water heater' }).click();
  await getButton(page, 'Water heater').click();
  await expect(page.getByText('Filled in from this device’s last four weeks')).toBeVisible();
  await expect(getField(page, 'Energy a day')).toHaveValue('6.6');

  await page.getByRole('checkbox', { name: 'I have checked this rating' }).click();
  await getButton(page, 'Save').click();

  const card = page.getByRole('group', { name: 'Water heater' });
  await expect(card).toContainText(/Today\s*Lowest price\s*22:00–00:45/);
  await expect(card).toContainText('Off · Waiting for its next run');
});

test('saving scrolls to the rating that is still to be confirmed', async ({ startSystem }) => {
  const system = await startHome(startSystem);
  const page = await system.openApp({ path: `/devices/${system.deviceIds['Water heater']}` });
  await getButton(page, /^Smart scheduling/).click();
  await getButton(page, 'Water heater').click();

  await getButton(page, 'Save').click();

  await expect(page.getByText('then tick this box')).toBeInViewport();
});

test('the timeline gives the price, the sun and the reason of each slot', async ({
  startSystem,
}) => {
  const { page } = await openPlan(await startDemoSystem(startSystem));
  const timeline = page.getByRole('slider', { name: 'Plan for the next 24 hours' });
  await expect(timeline).toHaveAttribute('aria-valuetext', /08:00–08:30.*0\.20.*Cheaper later/);

  for (let count = 0; count < 3; count++) await timeline.press('PageUp');

  await expect(timeline).toHaveAttribute(
    'aria-valuetext',
    /22:30–23:00.*0\.15.*0\sW of sun.*Water heater, On · Lowest price/,
  );
});

test('"Run now" switches the heater on', async ({ startSystem }) => {
  const { system, card } = await openPlan(await startHome(startSystem));

  await getButton(card, 'Run now').click();

  await expect(card).toContainText('On · Run on request, until 10:00');
  await expect(getButton(card, 'Back to the plan')).toBeVisible();
  expect(system.equipment.getDevice('Water heater').getState().on).toBe(true);
});

test('an appliance that does not resume gets a suggested start', async ({ startSystem }) => {
  const window = { start: '19:00', end: '07:00', days: [2] };
  const definition = buildDefinition({ window }, 'dishwasher');
  const { card } = await openPlan(await startHome(startSystem), 'Dishwasher', definition);

  await expect(card).toContainText('Start at 22:00');
  await expect(getButton(card, 'Run now')).toBeHidden();
});

test('the plan stays visible while the hub is cut off', async ({ startSystem }) => {
  const { system, page, card } = await openPlan(await startHome(startSystem));
  await expect(card).toContainText('22:00–00:00');

  system.hub.cutLink();

  await expect(page.getByText('The hub keeps to its last plan')).toBeVisible();
  await expect(getButton(card, 'Run now')).toBeDisabled();
  await expect(card).toContainText('22:00–00:00');
});

test('the supply limit is refused in kVA, and accepted in watts', async ({ startSystem }) => {
  const { page } = await openPlan(await startHome(startSystem));

  await getButton(page, /^Supply limit/).click();
  await submitForm(page, { 'Most power from the grid': '6' }, 'Save');
  await expect(page.getByText(/Enter 1,?000 or more/)).toBeVisible();
  await submitForm(page, { 'Most power from the grid': '6000' }, 'Save');

  await expect(getButton(page, /^Supply limit/)).toContainText('6,000 W');
});

test('the owner stops scheduling a load', async ({ startSystem }) => {
  const { page } = await openPlan(await startHome(startSystem));
  await getButton(page, 'Edit Water heater').click();

  await getButton(page, 'Stop scheduling').click();
  await getButton(page.getByRole('dialog'), 'Stop scheduling').click();

  await expect(getHeading(page, 'Nothing is scheduled yet')).toBeVisible();
});
