import { listJobs } from '@home-energy/core/api/jobs';
import { getDeviceRow, openAsInstaller, tapButton } from './support/devices.ts';
import { expect, test } from './support/fixtures.ts';

const devices = [
  { name: 'Plug', model: 'plug', settings: { name: 'Kettle' } },
  { name: 'Gate', model: 'door-contact' },
  { name: 'Skylight', model: 'io-window', paired: false },
];

async function openTools(startSystem, options = {}) {
  const system = await startSystem({ devices, ...options });
  return { system, page: await openAsInstaller(system, '/device-tools') };
}

test('the ZigBee tools', async ({ startSystem }) => {
  const { system, page } = await openTools(startSystem, { protocols: ['zigbee'] });

  await test.step('the map gives the parent and link quality of each device', async () => {
    const { linkQuality } = await system.readDevice('Gate');

    await tapButton(page, /^Network map/);
    await tapButton(page, 'Scan the network');

    await expect(page.getByRole('img', { name: 'The ZigBee network' })).toBeVisible();
    await expect(getDeviceRow(page, 'Kettle')).toContainText('Via Gateway');
    await expect(getDeviceRow(page, 'Gate')).toContainText(`Via Kettle${linkQuality}`);
  });

  await test.step('the map stays after a scan that fails', async () => {
    system.equipment.jobSettings.failureReason = 'gateway-error';

    await tapButton(page, 'Scan again');

    await expect(page.getByRole('alert')).toBeVisible();
    await expect(getDeviceRow(page, 'Kettle')).toContainText('Via Gateway');
    system.equipment.jobSettings.failureReason = undefined;
  });

  await test.step('a device is re-interviewed', async () => {
    await tapButton(page, 'Back');
    await tapButton(page, /^Re-interview a device/);
    await getDeviceRow(page, 'Kettle').click();
    await tapButton(page, 'Start the interview');

    await expect(page.getByText('Kettle was interviewed')).toBeVisible();
  });

  await test.step('removing a device unpairs and deletes it', async () => {
    await tapButton(page, 'Back');
    await tapButton(page, /^Remove a device/);
    await getDeviceRow(page, 'Gate').click();
    await tapButton(page, 'Unpair and delete');

    await expect(page.getByText('Gate was deleted')).toBeVisible();
    await expect(getDeviceRow(page, 'Gate')).toBeHidden();
    expect(system.equipment.getDevice('Gate').isPaired()).toBe(false);
  });

  await test.step('a silent device is removed by force only after a warning', async () => {
    system.equipment.getDevice('Plug').setUnplugged(true);
    await getDeviceRow(page, 'Kettle').click();

    await tapButton(page, 'Unpair and delete');
    await expect(page.getByRole('dialog')).toContainText('keeps your network’s key');
    await tapButton(page, 'Remove anyway');

    await expect(page.getByText('Kettle was deleted')).toBeVisible();
  });
});

test('the map of 100 devices singles out a router that did not answer', async ({ startSystem }) => {
  const plugs = Array.from({ length: 100 }, (_, index) => ({
    name: `Plug ${index}`,
    model: 'switch',
  }));
  const { system, page } = await openTools(startSystem, { devices: plugs });
  system.equipment.getDevice('Plug 0').setUnplugged(true);
  await tapButton(page, /^Network map/);
  await tapButton(page, 'Scan the network');
  await expect(page.getByRole('radio', { name: 'All (100)' })).toBeChecked();

  await page.getByRole('radio', { name: 'To check' }).click();

  await expect(getDeviceRow(page, 'Plug 0')).toContainText('Did not answer');
  const healthyRows = page
    .getByRole('button', { name: /^Plug/ })
    .filter({ hasNotText: /Weak|Did not answer/ });
  await expect(healthyRows).toHaveCount(0);
});

test('the IO tools', async ({ startSystem }) => {
  const { system, page } = await openTools(startSystem);
  const readJobs = () => system.owner.call(listJobs, { params: system.params });
  const dialog = page.getByRole('dialog');

  for (const [direction, toolName, confirmLabel, expectedText] of [
    ['give', /^Share the IO key/, 'Share the key', 'The key was shared'],
    ['take', /^Receive an IO key/, 'Replace the key', 'The key was received'],
  ]) {
    await test.step(`key sharing asks before it starts to ${direction} a key`, async () => {
      const earlierJobs = await readJobs();

      await tapButton(page, toolName);
      await expect(dialog).toContainText('this home’s key?');
      expect(await readJobs()).toEqual(earlierJobs);
      await tapButton(page, confirmLabel);

      await expect(dialog).toContainText(expectedText);
      expect(await readJobs()).toMatchObject([{ draft: { type: 'key-sharing', direction } }]);
      await page.keyboard.press('Escape');
    });
  }

  await test.step('a failed job gives its reason', async () => {
    system.equipment.jobSettings.failureReason = 'no-controller-found';

    await tapButton(page, /^Receive an IO key/);
    await tapButton(page, 'Replace the key');

    await expect(dialog).toContainText('No other controller answered');
    await page.keyboard.press('Escape');
    system.equipment.jobSettings.failureReason = undefined;
  });

  await test.step('discovery finds a new device', async () => {
    await tapButton(page, /^Discover IO devices/);
    await tapButton(page, 'Find devices');

    await expect(page.getByLabel('Name')).toHaveValue('Skylight');
  });
});

test('tools that a gateway does not declare give way to directions', async ({ startSystem }) => {
  const createDriver = ({ listener }) => ({
    label: 'Closed box',
    protocols: ['io'],
    jobs: { rescan: async () => ({ status: 'succeeded', found: [] }) },
    start: () => listener.onConnectionChange(true),
    stop: async () => {},
  });
  const { page } = await openTools(startSystem, {
    devices: [],
    protocols: [],
    extraGateways: [{ id: 'box', createDriver }],
  });

  await expect(page.getByText('For key sharing and unpairing, use the app')).toBeVisible();
  await expect(page.getByRole('button', { name: /IO key|Remove/ })).toHaveCount(0);
  await tapButton(page, /^Discover IO devices/);
  await expect(
    page.getByRole('heading', { name: 'Add it in the maker’s app first' }),
  ).toBeVisible();
});
