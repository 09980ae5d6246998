import { listAutomations } from '@home-energy/core/api/automations';
import { deleteDevice } from '@home-energy/core/api/devices';
import { MINUTE_MS } from '@home-energy/core/durations';
import type { Page } from '@playwright/test';
import { chooseOption, getButton, getField, submitForm } from './support/controls.ts';
import { expect } from './support/fixtures.ts';
import { addAction, getCheckbox, getRadio, test } from './support/rules.ts';

const path = '/automate?section=automations';
const LYON = { latitude: 45.76, longitude: 4.84 };
const devices = [
  { name: 'Lamp', model: 'dimmer' },
  { name: 'Boiler', model: 'water-heater' },
  { name: 'Shutter', model: 'io-shutter' },
  { name: 'Radiator', model: 'thermostat' },
  { name: 'Door', model: 'door-contact' },
  { name: 'Grid meter', model: 'grid-meter' },
  { name: 'Solar meter', model: 'solar-meter' },
];

async function openEditor(system, triggerLabel: string): Promise<Page> {
  const page = await system.openApp({ path });
  await getButton(page, 'Add automation').click();
  await getRadio(page, triggerLabel).click();
  return page;
}

async function saveLampAutomation(page: Page) {
  await addAction(page, 'Lamp', 'Turn on');
  await submitForm(page, { Name: 'Light' }, 'Save');
  await expect(page.getByRole('switch', { name: 'Light' })).toBeChecked();
}

/** In the order of the automations' names. */
async function listAutomationActions(system) {
  return (await system.call(listAutomations)).flatMap(({ actions }) => actions);
}

test('a time automation built in the editor runs when it said', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  const page = await openEditor(system, 'Time');

  await getField(page, 'Time').fill('12:30');
  await expect(page.getByText('Next run: Tue 12 Jan, 12:30')).toBeVisible();
  await saveLampAutomation(page);
  await system.clock.advanceBy(30 * MINUTE_MS);

  expect(system.listReceived('Lamp')).toEqual(['12:30 on']);
  await expect(getButton(page, /^Light/)).toContainText(/Done.*Next run: Wed 13 Jan, 12:30/);
});

test('the first sun automation asks for the location, and keeps its limit', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices, startAt: '2027-06-21T03:45:00Z' });
  const page = await openEditor(system, 'Sunrise or sunset');

  await submitForm(page.getByRole('dialog'), { Latitude: '45.76', Longitude: '4.84' }, 'Save');
  await getRadio(page, 'Sunrise').click();
  await expect(page.getByText(/Next run: Mon 21 Jun, 05:5\d/)).toBeVisible();
  await getCheckbox(page, 'Set an earliest time').click();
  await getField(page, 'Not before').fill('06:15');
  await saveLampAutomation(page);
  await system.clock.advanceBy(30 * MINUTE_MS);

  expect(system.listReceived('Lamp')).toEqual(['06:15 on']);
});

test('a device automation built in the editor follows its device', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  const page = await openEditor(system, 'Device');

  await chooseOption(page, 'Device, Choose', 'Door');
  await expect(page.getByText('When Door opens,')).toBeVisible();
  await saveLampAutomation(page);
  await system.setDeviceState('Door', { open: true });

  expect(system.listReceived('Lamp')).toEqual(['12:00 on']);
});

for (const [triggerLabel, ambientPower] of [
  ['Power', { baseLoadW: 1500 }],
  ['Solar', { solarW: 1500 }],
]) {
  test(`a ${triggerLabel} automation built in the editor runs once its threshold holds`, async ({
    startRuleSystem,
  }) => {
    const system = await startRuleSystem({ devices });
    const page = await openEditor(system, triggerLabel);

    await getField(page, 'Threshold').fill('1200');
    await getRadio(page, '5 min').click();
    await saveLampAutomation(page);
    await system.clock.advanceBy(MINUTE_MS);
    system.equipment.setAmbientPower(ambientPower);
    await system.clock.advanceBy(10 * MINUTE_MS);

    expect(system.listReceived('Lamp')).toEqual(['12:06 on']);
  });
}

test('the editor saves every type of condition', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices, home: { coordinates: LYON } });
  const page = await openEditor(system, 'Time');

  for (const label of [
    'Time of day',
    'Day of the week',
    'Daylight',
    'Device state',
    'Power or solar',
    'Peak or off-peak',
    'Home or away',
  ]) {
    await chooseOption(page, 'Add a condition', label);
  }
  await chooseOption(page, 'Device, Choose', 'Radiator');
  await saveLampAutomation(page);
  await getButton(page, /^Light/).click();

  await expect(page.getByText(/^if .+/)).toHaveText(
    'if it is between 08:00 and 22:00, that happens on weekdays, the sun is down, ' +
      'the temperature at Radiator is above 25 °C, the home’s power use is above 2,000 W, ' +
      'the off-peak price applies and you are not away,',
  );
});

test('the editor says why a sun rule does not run in a polar night', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({
    startAt: '2027-12-21T11:00:00Z',
    home: { coordinates: { latitude: 69.65, longitude: 18.96 } },
  });

  const page = await openEditor(system, 'Sunrise or sunset');

  await expect(page.getByText(/The sun stays down all day.*Next run: .* Jan/)).toBeVisible();
});

test('an automation that is switched off does not run', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await system.addAutomation({
    name: 'Light',
    trigger: system.buildStateRule('Door', 'open', true),
    actions: [system.buildAction('Lamp', 'on')],
  });
  const page = await system.openApp({ path });

  await page.getByRole('switch', { name: 'Light' }).click();
  await expect(getButton(page, /^Light/)).toContainText('Turned off');
  await system.setDeviceState('Door', { open: true });

  expect(system.listReceived('Lamp')).toEqual([]);
});

test('choosing another device repairs an automation that lost its trigger', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  await system.addAutomation({
    name: 'Light',
    trigger: system.buildStateRule('Boiler', 'on', true),
    actions: [system.buildAction('Lamp', 'on')],
  });
  await system.call(deleteDevice, { params: { deviceId: system.deviceIds.Boiler } });
  const page = await system.openApp({ path });
  await expect(getButton(page, /^Light/)).toContainText(/Boiler turns on.*was deleted/);

  await page.getByRole('switch', { name: 'Light' }).click();
  await chooseOption(page, 'Device, Choose', 'Door');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('switch', { name: 'Light' })).toBeChecked();
});

test('the owner deletes an automation', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await system.addAutomation({
    name: 'Light',
    trigger: { type: 'time', time: '20:00' },
    actions: [system.buildAction('Lamp', 'on')],
  });
  const page = await system.openApp({ path });

  await getButton(page, /^Light/).click();
  await getButton(page, 'Delete automation').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No automations yet')).toBeVisible();
});

test('the sunset template closes the shutters', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({
    devices,
    startAt: '2027-07-10T19:15:00Z',
    home: { coordinates: LYON },
  });
  const page = await system.openApp({ path });

  await getButton(page, /^Shutters at sunset/).click();
  await getButton(page, 'Create').click();
  await expect(page.getByRole('switch')).toHaveCount(1);
  await system.clock.advanceBy(30 * MINUTE_MS);

  expect(system.listReceived('Shutter')).toEqual([expect.stringMatching(/^21:3\d close$/)]);
});

test('the surplus template creates a rule that starts the heater and one that stops it', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  const page = await system.openApp({ path });

  await getButton(page, /^Water heater on solar surplus/).click();
  await chooseOption(page, 'Water heater, Choose', 'Boiler');
  await submitForm(page, { 'Its power': '2400' }, 'Create');
  await expect(page.getByRole('switch')).toHaveCount(2);

  const deviceId = system.deviceIds.Boiler;
  expect(await listAutomationActions(system)).toMatchObject([
    { deviceId, command: 'on' },
    { deviceId, command: 'off' },
  ]);
});

test('the surplus template warns a home that has no meter for it', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices: [{ name: 'Boiler', model: 'water-heater' }] });
  const page = await system.openApp({ path });

  await getButton(page, /^Water heater on solar surplus/).click();

  await expect(page.getByRole('alert')).toContainText('No meter in this home measures that');
});

test('the open-window template creates a rule that lowers the heating and one that restores it', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  const page = await system.openApp({ path });

  await getButton(page, /^Heating down while a window is open/).click();
  await chooseOption(page, 'Window sensor', 'Door');
  await getButton(page, /^Thermostats/).click();
  await getCheckbox(page, 'Radiator').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Create').click();
  await expect(page.getByRole('switch')).toHaveCount(2);

  const deviceId = system.deviceIds.Radiator;
  expect(await listAutomationActions(system)).toMatchObject([
    { deviceId, value: 20 },
    { deviceId, value: 7 },
  ]);
});

test('a French member reads an automation without controls to edit it', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  await system.addAutomation({
    name: 'Light',
    trigger: system.buildStateRule('Door', 'open', true),
    actions: [system.buildAction('Lamp', 'on')],
  });
  const user = await system.addMember('member', { language: 'fr' });
  const page = await system.openApp({ user, path });
  const editControls = page
    .getByRole('switch')
    .or(getButton(page, /^(Ajouter|Modifier|Supprimer)/));
  await expect(getButton(page, /^Light/)).toBeVisible();
  await expect(editControls).toHaveCount(0);

  await getButton(page, /^Light/).click();

  await expect(page.getByText('Quand « Door » s’ouvre, alors allumer « Lamp ».')).toBeVisible();
  await expect(editControls).toHaveCount(0);
});
