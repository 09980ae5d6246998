import { createScenario } from '@home-energy/core/api/scenarios';
import { SECOND_MS } from '@home-energy/core/durations';
import { chooseOption } from './support/controls.ts';
import { getDeviceRow, openAsInstaller, openDevice, tapButton } from './support/devices.ts';
import { expect, test } from './support/fixtures.ts';

const LAMP = { name: 'Lamp', model: 'switch', room: 'Kitchen' };
const HOME = {
  devices: [
    LAMP,
    { name: 'Blind', model: 'zigbee-blind', room: 'Bedroom' },
    { name: 'Gate', model: 'door-contact' },
  ],
  roomsByZone: { Upstairs: ['Bedroom'] },
};

test('devices are grouped by room, with the unassigned ones last', async ({ startSystem }) => {
  const page = await (await startSystem(HOME)).openApp({ path: '/devices' });

  const headingsAndNames = page.getByText(/^(Kitchen|Bedroom|No room|Lamp|Blind|Gate)$/);

  await expect(headingsAndNames).toHaveText([
    'Kitchen',
    'Lamp',
    'Bedroom',
    'Blind',
    'No room',
    'Gate',
  ]);
});

test('a zone shows only its own rooms', async ({ startSystem }) => {
  const page = await (await startSystem(HOME)).openApp({ path: '/devices' });

  await page.getByRole('radio', { name: 'Upstairs' }).click();

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Bedroom']);
  await expect(getDeviceRow(page, 'Lamp')).toBeHidden();
});

test('a search finds one device among 200', async ({ startSystem }) => {
  const lamps = Array.from({ length: 199 }, (_, index) => ({
    name: `Lamp ${index}`,
    model: 'switch',
  }));
  const system = await startSystem({ devices: [...lamps, { name: 'Véranda', model: 'switch' }] });
  const page = await system.openApp({ path: '/devices' });

  await page.getByLabel('Search').fill('veranda');

  await expect(page.getByRole('switch')).toHaveCount(1);
  await expect(getDeviceRow(page, 'Véranda')).toBeVisible();
});

test('watts are shown only with energy access', async ({ startSystem }) => {
  const system = await startSystem({ devices: [{ name: 'Freezer', model: 'freezer' }] });
  const installerPage = await openAsInstaller(system, '/devices');
  const ownerPage = await system.openApp({ path: '/devices' });

  await system.clock.advanceBy(20 * SECOND_MS);

  await expect(getDeviceRow(ownerPage, 'Freezer')).toContainText('On · 40 W');
  await expect(getDeviceRow(installerPage, 'Freezer')).toHaveText(/On$/);
});

test('a member is offered no way to manage devices', async ({ startSystem }) => {
  const system = await startSystem(HOME);
  const page = await system.openApp({ user: await system.addMember('member'), path: '/devices' });
  const managementButtons = page.getByRole('button', {
    name: /(Add|Edit|Delete) device|Device tools/,
  });

  await expect(getDeviceRow(page, 'Lamp')).toBeVisible();
  await expect(managementButtons).toHaveCount(0);
  await getDeviceRow(page, 'Lamp').click();

  await expect(page.getByRole('status')).toHaveText('Off');
  await expect(managementButtons).toHaveCount(0);
});

test('a starred device can be switched from the dashboard', async ({ startSystem }) => {
  const system = await startSystem(HOME);
  const page = await openDevice(system, 'Lamp', { user: await system.addMember('member') });

  await page.getByRole('checkbox', { name: 'Star on the dashboard' }).click();
  await tapButton(page, 'Back');
  await page.getByRole('switch', { name: 'Lamp' }).click();

  await expect(page.getByRole('heading', { name: 'Starred devices' })).toBeVisible();
  await expect.poll(() => system.equipment.getDevice('Lamp').getState()).toEqual({ on: true });
});

test('a sensor shows its readings and its battery', async ({ startSystem }) => {
  const system = await startSystem({
    devices: [{ name: 'Gate', model: 'door-contact', state: { tempC: 4.5 } }],
  });
  const page = await openDevice(system, 'Gate');
  const readings = page.getByText(/^(Open|Closed|.*°C|\d+%)$/);
  await expect(readings).toHaveText(['Closed', '4.5 °C', '90%']);

  system.equipment.getDevice('Gate').setState({ open: true });

  await expect(readings).toHaveText(['Open', '4.5 °C', '90%']);
});

test('a device behind an offline gateway names the gateway', async ({ startSystem }) => {
  const system = await startSystem(HOME);
  const page = await openDevice(system, 'Lamp');

  system.equipment.setGatewayOnline('zigbee', false);

  await expect(page.getByRole('alert')).toHaveText(/Device unreachable.*Simulated ZigBee gateway/);
  await expect(page.getByRole('switch')).toBeDisabled();
});

test('the details of a meter set its role', async ({ startSystem }) => {
  const system = await startSystem({ devices: [{ name: 'Clamp', model: 'clamp-meter' }] });
  const page = await openDevice(system, 'Clamp');

  await chooseOption(page, 'Meter role', /^Whole home/);

  await expect(page.getByRole('button', { name: 'Meter role Whole home' })).toBeVisible();
  expect(await system.readDevice('Clamp')).toMatchObject({ meterRole: 'load' });
});

test('editing refuses a name that is taken, and keeps the draft', async ({ startSystem }) => {
  const system = await startSystem(HOME);
  const page = await openDevice(system, 'Lamp');
  await tapButton(page, 'Edit device');
  await page.getByRole('switch', { name: 'Keep on' }).click();

  await page.getByLabel('Name').fill('blind');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('already');
  await page.getByLabel('Name').fill('Aquarium');
  await tapButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Aquarium' })).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Marked to keep on');
});

test('deleting a device first lists the scenario that uses it', async ({ startSystem }) => {
  const system = await startSystem(HOME);
  const actions = [{ deviceId: system.deviceIds.Lamp, command: 'off' }];
  await system.owner.call(createScenario, {
    params: system.params,
    body: { name: 'Good night', icon: 'moon', actions },
  });
  const page = await system.openApp({ path: '/devices' });
  await getDeviceRow(page, 'Lamp').click();

  await tapButton(page, 'Delete device');
  await expect(page.getByRole('dialog')).toContainText(/Good night.*will run without it/);
  await tapButton(page, 'Delete without unpairing');

  await expect(getDeviceRow(page, 'Blind')).toBeVisible();
  await expect(getDeviceRow(page, 'Lamp')).toBeHidden();
});

test('deleting a door contact names the cover that depends on it', async ({ startSystem }) => {
  const shutter = { name: 'Patio shutter', model: 'io-shutter', doorContact: 'Gate' };
  const system = await startSystem({ devices: [...HOME.devices, shutter] });
  const page = await openDevice(system, 'Gate');

  await tapButton(page, 'Delete device');

  await expect(page.getByRole('dialog')).toContainText('It is the door contact of Patio shutter');
});
