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

test('the device list', async ({ startSystem }) => {
  const page = await (await startSystem(HOME)).openApp({ path: '/devices' });

  await test.step('is grouped by room, with the unassigned devices last', async () => {
    const expectedTexts = ['Kitchen', 'Lamp', 'Bedroom', 'Blind', 'No room', 'Gate'];
    const headingsAndNames = page.getByText(/^(Kitchen|Bedroom|No room|Lamp|Blind|Gate)$/);

    await expect(headingsAndNames).toHaveText(expectedTexts);
  });

  await test.step('shows only the rooms of the chosen zone', async () => {
    await page.getByRole('radio', { name: 'Upstairs' }).click();

    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Bedroom']);
    await expect(getDeviceRow(page, 'Lamp')).toBeHidden();
  });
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

test('a member', async ({ startSystem }) => {
  const system = await startSystem(HOME);
  const page = await system.openApp({ user: await system.addMember('member'), path: '/devices' });

  await test.step('is offered no way to manage devices', async () => {
    const managementButtons = page.getByRole('button', {
      name: /(Add|Edit|Delete) device|Device tools/,
    });
    await expect(getDeviceRow(page, 'Lamp')).toBeVisible();
    await expect(managementButtons).toHaveCount(0);

    await getDeviceRow(page, 'Lamp').click();

    await expect(page.getByRole('status')).toHaveText('Off');
    await expect(managementButtons).toHaveCount(0);
  });

  await test.step('stars a device, and switches it from the dashboard', async () => {
    await page.getByRole('checkbox', { name: 'Star on the dashboard' }).click();
    await tapButton(page, 'Back');
    await page.getByRole('tab', { name: 'Dashboard' }).click();
    await expect(page.getByRole('heading', { name: 'Starred devices' })).toBeVisible();

    await page.getByRole('switch', { name: 'Lamp' }).click();

    await expect.poll(() => system.equipment.getDevice('Lamp').getState()).toEqual({ on: true });
  });
});

test('the details of a sensor', async ({ startSystem }) => {
  const system = await startSystem({
    devices: [LAMP, { name: 'Gate', model: 'door-contact', state: { tempC: 4.5 } }],
  });
  const page = await openDevice(system, 'Gate');

  await test.step('follow its readings and its battery', async () => {
    const readings = page.getByText(/^(Open|Closed|.*°C|\d+%)$/);
    await expect(readings).toHaveText(['Closed', '4.5 °C', '90%']);

    system.equipment.getDevice('Gate').setState({ open: true });

    await expect(readings).toHaveText(['Open', '4.5 °C', '90%']);
  });

  await test.step('name an offline gateway, whose controls are disabled', async () => {
    system.equipment.setGatewayOnline('zigbee', false);

    await expect(page.getByRole('alert')).toHaveText(
      /Device unreachable.*Simulated ZigBee gateway/,
    );
    await tapButton(page, 'Back');
    await page.getByRole('tab', { name: 'Devices' }).click();
    await expect(page.getByRole('switch', { name: 'Lamp' })).toBeDisabled();
  });
});

test('the role of a meter', async ({ startSystem }) => {
  const system = await startSystem({ devices: [{ name: 'Clamp', model: 'clamp-meter' }] });
  const page = await system.openApp();
  const rolePrompt = page.getByText('What does “Clamp” measure?');
  await expect(rolePrompt.filter({ visible: true })).toHaveCount(1);
  await page.getByRole('tab', { name: 'Devices' }).click();
  await getDeviceRow(page, 'Clamp').click();

  await test.step('is no longer asked for once it is "Not counted"', async () => {
    await chooseOption(page, 'Meter role', /^Not counted/);

    await expect(rolePrompt).toHaveCount(0);
  });

  await test.step('is set in its details', async () => {
    await chooseOption(page, 'Meter role', /^Whole home/);

    await expect(page.getByRole('button', { name: 'Meter role Whole home' })).toBeVisible();
    expect(await system.readDevice('Clamp')).toMatchObject({ meterRole: 'load' });
  });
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

test('deleting a device', async ({ startSystem }) => {
  const shutter = { name: 'Patio shutter', model: 'io-shutter', doorContact: 'Gate' };
  const system = await startSystem({ devices: [...HOME.devices, shutter] });
  const actions = [{ deviceId: system.deviceIds.Lamp, command: 'off' }];
  await system.owner.call(createScenario, {
    params: system.params,
    body: { name: 'Good night', icon: 'moon', actions },
  });
  const page = await system.openApp({ path: '/devices' });

  await test.step('first lists the scenario that uses it', async () => {
    await getDeviceRow(page, 'Lamp').click();
    await tapButton(page, 'Delete device');

    await expect(page.getByRole('dialog')).toContainText(/Good night.*will run without it/);
  });

  await test.step('removes it from the list', async () => {
    await tapButton(page, 'Delete without unpairing');

    await expect(getDeviceRow(page, 'Blind')).toBeVisible();
    await expect(getDeviceRow(page, 'Lamp')).toBeHidden();
  });

  await test.step('names the cover that depends on a door sensor', async () => {
    await getDeviceRow(page, 'Gate').click();
    await tapButton(page, 'Delete device');

    await expect(page.getByRole('dialog')).toContainText('It is the door sensor of Patio shutter');
  });
});
