import { deleteDevice } from '@home-energy/core/api/devices';
import { listJobs, startJob } from '@home-energy/core/api/jobs';
import { SECOND_MS } from '@home-energy/core/durations';
import type { BrowserSystem } from './support/browser-system.ts';
import { chooseOption } from './support/controls.ts';
import { getDeviceRow, openAsInstaller, tapButton } from './support/devices.ts';
import { expect, test } from './support/fixtures.ts';

const roomsByZone = { Downstairs: ['Kitchen'] };

async function readLatestJob({ owner, params }: BrowserSystem) {
  return (await owner.call(listJobs, { params }))[0];
}

async function startZigbeePairing(system: BrowserSystem) {
  const page = await openAsInstaller(system, '/add-device');
  await tapButton(page, /^ZigBee/);
  await tapButton(page, 'Start pairing');
  await expect
    .poll(() => readLatestJob(system))
    .toMatchObject({ progress: { endsAtMs: expect.any(Number) } });
  return page;
}

test('an installer pairs a ZigBee meter plug from the empty list', async ({ startSystem }) => {
  const system = await startSystem({
    roomsByZone,
    devices: [{ name: 'Plug', model: 'plug', paired: false }],
  });
  const page = await openAsInstaller(system, '/devices');

  await tapButton(page, 'Add your first device');
  await tapButton(page, /^ZigBee/);
  await tapButton(page, 'Start pairing');
  await tapButton(page, 'Continue');
  await page.getByLabel('Name').fill('Balcony panel');
  await chooseOption(page, 'Room', 'Kitchen');
  await chooseOption(page, 'Meter role', /^Solar/);
  await tapButton(page, 'Save');

  await expect(getDeviceRow(page, 'Balcony panel')).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Kitchen']);
  expect(await system.readDevice('Balcony panel')).toMatchObject({ meterRole: 'solar' });
});

test('ZigBee pairing counts down, then says that nothing was found', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await startZigbeePairing(system);

  await system.clock.advanceBy(31 * SECOND_MS);
  await expect(page.getByRole('timer')).toHaveText(/^8\d s/);
  await system.clock.advanceBy(89 * SECOND_MS);

  await expect(page.getByText('No new device found')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start pairing' })).toBeEnabled();
});

for (const buttonName of ['Cancel', 'Back']) {
  test(`${buttonName} ends ZigBee pairing`, async ({ startSystem }) => {
    const system = await startSystem();
    const page = await startZigbeePairing(system);

    await tapButton(page, buttonName);

    await expect
      .poll(() => readLatestJob(system))
      .toMatchObject({ result: { status: 'cancelled' } });
  });
}

test('pairing that the hub interrupts says so', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await startZigbeePairing(system);

  await system.hub.restart();

  await expect(page.getByRole('alert')).toContainText('The hub lost its connection meanwhile');
});

test('pairing a deleted device again brings back the same device', async ({ startSystem }) => {
  const system = await startSystem({
    devices: [{ name: 'Plug', model: 'plug', settings: { name: 'Kettle' } }],
  });
  const deviceId = system.deviceIds.Plug;
  await system.owner.call(deleteDevice, { params: { ...system.params, deviceId } });
  system.equipment.getDevice('Plug').setPaired(false);

  const page = await startZigbeePairing(system);
  await tapButton(page, 'Continue');

  await expect(page.getByLabel('Name')).toHaveValue('Kettle');
  expect((await system.readDevice('Kettle')).id).toBe(deviceId);
});

test('a job that keeps the gateway busy can be stopped', async ({ startSystem }) => {
  const system = await startSystem();
  system.equipment.jobSettings.stepDurationMs = SECOND_MS;
  await system.owner.call(startJob, {
    params: system.params,
    body: { type: 'network-map', gatewayId: 'simulated-zigbee' },
  });
  const page = await openAsInstaller(system, '/add-device');
  await tapButton(page, /^ZigBee/);
  await expect(page.getByRole('button', { name: 'Start pairing' })).toBeDisabled();

  await tapButton(page, 'Stop that task');

  await expect(page.getByRole('button', { name: 'Start pairing' })).toBeEnabled();
});

test('an installer discovers two IO devices and names each', async ({ startSystem }) => {
  const system = await startSystem({
    roomsByZone,
    devices: [
      { name: 'Node 1', model: 'io-shutter', paired: false },
      { name: 'Node 2', model: 'io-window', paired: false },
    ],
  });
  const page = await openAsInstaller(system, '/add-device');

  await tapButton(page, /^IO/);
  await tapButton(page, 'Find devices');
  await page.getByLabel('Name').fill('Shutter');
  await tapButton(page, 'Save and go to the next');
  await expect(page.getByLabel('Name')).toHaveValue('Node 2');
  await page.getByLabel('Name').fill('Skylight');
  await tapButton(page, 'Save');

  await expect(getDeviceRow(page, 'Shutter')).toContainText('Open');
  await expect(getDeviceRow(page, 'Skylight')).toContainText('Closed');
});

test('an installer pairs an RTS awning that jogs at the second try', async ({ startSystem }) => {
  const system = await startSystem({ roomsByZone });
  const page = await openAsInstaller(system, '/add-device');

  await tapButton(page, /^RTS/);
  await page.getByRole('radio', { name: 'Awning' }).click();
  await tapButton(page, 'Start pairing');
  await tapButton(page, 'I pressed PROG');
  await expect(page.getByRole('heading', { name: 'Did it jog?' })).toBeVisible();
  await tapButton(page, 'No, try again');
  await tapButton(page, 'I pressed PROG');
  await tapButton(page, 'Yes, it jogged');
  await page.getByLabel('Time to open').fill('32');
  await page.getByLabel('Time to close').fill('28');
  await tapButton(page, 'Continue');
  await page.getByLabel('Name').fill('Terrace');
  await tapButton(page, 'Save');

  await expect(getDeviceRow(page, 'Terrace')).toContainText('estimated');
  expect(await system.readDevice('Terrace')).toMatchObject({
    coverType: 'awning',
    traits: { travelTimes: { openSeconds: 32, closeSeconds: 28 } },
  });
});

test('RTS pairing resumes at its question after the app restarts', async ({ startSystem }) => {
  const page = await openAsInstaller(await startSystem(), '/add-device');
  await tapButton(page, /^RTS/);
  await tapButton(page, 'Start pairing');
  await tapButton(page, 'I pressed PROG');
  const question = page.getByRole('heading', { name: 'Did it jog?' });
  await expect(question).toBeVisible();

  await page.reload();

  await expect(question).toBeVisible();
});
