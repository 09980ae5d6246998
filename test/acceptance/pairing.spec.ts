import { deleteDevice } from '@home-energy/core/api/devices';
import { listJobs, startJob } from '@home-energy/core/api/jobs';
import { SECOND_MS } from '@home-energy/core/durations';
import type { BrowserSystem } from './support/browser-system.ts';
import { chooseOption, getButton, submitForm } from './support/controls.ts';
import { getDeviceRow, openAsInstaller, tapButton } from './support/devices.ts';
import { expect, test } from './support/fixtures.ts';

const roomsByZone = { Downstairs: ['Kitchen'] };

async function readPairingJob({ owner, params }: BrowserSystem) {
  return (await owner.call(listJobs, { params })).find(
    ({ draft }) => draft.type === 'zigbee-pairing',
  );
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
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await chooseOption(page, 'Meter role', /^Solar/);
  await tapButton(page, 'Save');

  await expect(getDeviceRow(page, 'Balcony panel')).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Kitchen']);
  expect(await system.readDevice('Balcony panel')).toMatchObject({ meterRole: 'solar' });
});

test('ZigBee pairing that adds nothing', async ({ startSystem }) => {
  const system = await startSystem();
  system.equipment.jobSettings.stepDurationMs = SECOND_MS;
  await system.owner.call(startJob, {
    params: system.params,
    body: { type: 'network-map', gatewayId: 'simulated-zigbee' },
  });
  const page = await openAsInstaller(system, '/add-device');
  await tapButton(page, /^ZigBee/);
  const readJob = () => readPairingJob(system);

  async function startPairing() {
    await tapButton(page, 'Start pairing');
    await expect
      .poll(readJob)
      .toMatchObject({ progress: { endsAtMs: expect.any(Number) }, result: null });
  }

  await test.step('waits for another job, which can be stopped', async () => {
    await expect(getButton(page, 'Start pairing')).toBeDisabled();

    await tapButton(page, 'Stop that task');

    await expect(getButton(page, 'Start pairing')).toBeEnabled();
    system.equipment.jobSettings.stepDurationMs = 0;
  });

  await test.step('counts down, then says that nothing was found', async () => {
    await startPairing();

    await system.clock.advanceBy(31 * SECOND_MS);
    await expect(page.getByRole('timer')).toHaveText(/^8\d s/);
    await system.clock.advanceBy(89 * SECOND_MS);

    await expect(page.getByText('No new device found')).toBeVisible();
  });

  await test.step('says that the hub interrupted it', async () => {
    await startPairing();

    await system.hub.restart();

    await expect(page.getByRole('alert')).toContainText('The hub lost its connection meanwhile');
  });

  for (const buttonName of ['Cancel', 'Back']) {
    await test.step(`ends on ${buttonName}`, async () => {
      await startPairing();

      await tapButton(page, buttonName);

      await expect.poll(readJob).toMatchObject({ result: { status: 'cancelled' } });
    });
  }
});

test('moves the shutter that is being named', async ({ startSystem }) => {
  const system = await startSystem({
    devices: [
      { name: 'Node 1', model: 'io-shutter', paired: false },
      { name: 'Node 2', model: 'io-shutter', paired: false },
    ],
  });
  const page = await openAsInstaller(system, '/add-device');
  await tapButton(page, /^IO/);
  await tapButton(page, 'Find devices');

  await tapButton(page, 'Close');

  await expect
    .poll(() => system.equipment.getDevice('Node 1').receivedCommands)
    .toMatchObject([{ command: 'close' }]);
});

test('the owner gives a shutter a new room and a free name without typing', async ({
  startSystem,
}) => {
  const system = await startSystem({
    devices: [
      { name: 'Kitchen shutter', model: 'rts-shutter' },
      { name: 'Node 1', model: 'io-shutter', paired: false },
    ],
  });
  const page = await system.openApp({ path: '/add-device' });
  await tapButton(page, /^IO/);
  await tapButton(page, 'Find devices');

  await tapButton(page, 'Kitchen');
  await tapButton(page, 'Use “Kitchen shutter 2”');
  await tapButton(page, 'Save');

  await expect(getDeviceRow(page, 'Kitchen shutter 2')).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Kitchen', 'No room']);
});

test('IO discovery', async ({ startSystem }) => {
  const system = await startSystem({
    roomsByZone,
    devices: [
      { name: 'Existing shutter', model: 'io-shutter', room: 'Kitchen' },
      { name: 'Deleted shutter', model: 'io-shutter' },
      { name: 'Node 1', model: 'io-shutter', paired: false },
      { name: 'Node 2', model: 'io-window', paired: false },
    ],
  });
  const deviceId = system.deviceIds['Deleted shutter'];
  await system.owner.call(deleteDevice, { params: { ...system.params, deviceId } });
  const page = await openAsInstaller(system, '/add-device');

  await test.step('asks for the name of each new device, and of no other', async () => {
    await tapButton(page, /^IO/);
    await tapButton(page, 'Find devices');
    await expect(page.getByText('Device 1 of 2')).toBeVisible();
    await submitForm(page, { Name: 'Shutter' }, 'Save and go to the next');
    await expect(page.getByLabel('Name')).toHaveValue('Node 2');
    await submitForm(page, { Name: 'Skylight' }, 'Save');

    await expect(getDeviceRow(page, 'Shutter')).toContainText('Open');
    await expect(getDeviceRow(page, 'Skylight')).toContainText('Closed');
  });

  await test.step('brings back a deleted device on request', async () => {
    await tapButton(page, 'Add device');
    await tapButton(page, /^IO/);
    await page.getByRole('switch', { name: 'Also bring back deleted devices' }).click();
    await tapButton(page, 'Find devices');

    await expect(page.getByLabel('Name')).toHaveValue('Deleted shutter');
    expect((await system.readDevice('Deleted shutter')).id).toBe(deviceId);
  });
});

test('RTS pairing', async ({ startSystem }) => {
  const system = await startSystem({ roomsByZone });
  const page = await openAsInstaller(system, '/add-device');
  const question = page.getByRole('heading', { name: 'Did it jog?' });
  const pairAnother = page.getByRole('checkbox', { name: 'Then pair another motor' });

  await test.step('asks whether the motor jogged', async () => {
    await tapButton(page, /^RTS/);
    await page.getByRole('radio', { name: 'Awning' }).click();
    await tapButton(page, 'Start pairing');
    await tapButton(page, 'I pressed PROG');

    await expect(question).toBeVisible();
  });

  await test.step('resumes at its question after the app restarts', async () => {
    await page.reload();

    await expect(question).toBeVisible();
  });

  await test.step('adds an awning that jogs at the second try', async () => {
    await tapButton(page, 'No, try again');
    await tapButton(page, 'I pressed PROG');
    await tapButton(page, 'Yes, it jogged');
    await page.getByLabel('Time to open').fill('32');
    await page.getByLabel('Time to close').fill('28');
    await tapButton(page, 'Continue');
    await pairAnother.check();
    await submitForm(page, { Name: 'Terrace' }, 'Save');

    await expect(getButton(page, 'Start pairing')).toBeVisible();
    expect(await system.readDevice('Terrace')).toMatchObject({
      coverType: 'awning',
      traits: { travelTimes: { openSeconds: 32, closeSeconds: 28 } },
    });
  });

  await test.step('copies its travel times to the next motor', async () => {
    await tapButton(page, 'Start pairing');
    await tapButton(page, 'I pressed PROG');
    await tapButton(page, 'Yes, it jogged');
    await chooseOption(page, 'Copy from one of the same size', /^Terrace/);
    await tapButton(page, 'Continue');
    await pairAnother.uncheck();
    await submitForm(page, { Name: 'Balcony' }, 'Save');

    await expect(getDeviceRow(page, 'Balcony')).toContainText('estimated');
    const { traits } = await system.readDevice('Balcony');
    expect(traits.travelTimes).toEqual({ openSeconds: 32, closeSeconds: 28 });
  });
});
