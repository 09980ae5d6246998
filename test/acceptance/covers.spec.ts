import { SECOND_MS } from '@home-energy/core/durations';
import { RTS_COMMAND_SPACING_MS } from '@home-energy/core/model/command';
import { chooseOption, getButton } from './support/controls.ts';
import {
  dragSliderTo,
  getDeviceRow,
  holdSliderAt,
  openDevice,
  readCommandLog,
  readLatestCommand,
  tapButton,
} from './support/devices.ts';
import { expect, test } from './support/fixtures.ts';

const IO_SHUTTER = { name: 'Shutter', model: 'io-shutter' };
const RTS_SHUTTER = { name: 'Shutter', model: 'rts-shutter' };
const FULL_TRAVEL_MS = 30 * SECOND_MS;

function createRtsCover(name: string, favouritePosition: number) {
  return { name, model: 'rts-shutter', favouritePosition, settings: { favouritePosition } };
}

test('check 5: Group Favourite succeeds for three RTS covers, at estimated positions', async ({
  startSystem,
}) => {
  const devices = [
    createRtsCover('Bedroom', 20),
    createRtsCover('Kitchen', 40),
    createRtsCover('Office', 60),
  ];
  const system = await startSystem({ devices });
  const page = await system.openApp({ path: '/devices' });
  await tapButton(page, /^Group Favourite/);

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await tapButton(page, 'Send Favourite to 3 devices');
  await expect(page.getByText('Success', { exact: true })).toHaveCount(1);
  await expect.poll(() => readCommandLog(system)).toHaveLength(3);
  await system.clock.advanceBy(FULL_TRAVEL_MS);

  await expect(page.getByRole('listitem')).toHaveText([
    /Bedroom.*20% open · estimated.*Success/,
    /Kitchen.*40% open · estimated.*Success/,
    /Office.*60% open · estimated.*Success/,
  ]);
  const motorPositions = devices.map(
    ({ name }) => system.equipment.getDevice(name).getState().position,
  );
  expect(motorPositions).toEqual([20, 40, 60]);
});

test('Group Favourite on a home with a window and an unreachable cover', async ({
  startSystem,
}) => {
  const skylight = { name: 'Skylight', model: 'rts-shutter', settings: { coverType: 'window' } };
  const system = await startSystem({
    devices: [createRtsCover('Bedroom', 20), createRtsCover('Kitchen', 40), skylight],
  });
  system.equipment.getDevice('Kitchen').setPaired(false);
  const page = await system.openApp({ path: '/group-favourite' });

  await test.step('selecting all leaves the window out', async () => {
    await page.getByRole('checkbox', { name: 'Select all but the windows' }).click();

    await expect(page.getByRole('checkbox', { checked: false })).toHaveText([/Skylight/]);
  });

  await test.step('each cover has its own result', async () => {
    await tapButton(page, 'Send Favourite to 2 devices');
    await expect.poll(() => readCommandLog(system)).toHaveLength(2);
    await system.clock.advanceBy(FULL_TRAVEL_MS);

    await expect(page.getByRole('listitem')).toHaveText([
      /Bedroom.*Success/,
      /Kitchen.*cannot be reached.*Failed/,
    ]);
  });

  await test.step('the failed cover is offered again', async () => {
    await tapButton(page, 'Choose again');

    await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Kitchen/]);
  });
});

test('the position slider', async ({ startSystem }) => {
  const system = await startSystem({ devices: [IO_SHUTTER] });
  const page = await openDevice(system, 'Shutter', { hasTouch: true });
  const slider = page.getByRole('slider', { name: 'Position' });

  await test.step('drops a touch that the system cancels', async () => {
    const { x, y, width, height } = await slider.boundingBox();
    const session = await page.context().newCDPSession(page);
    const dispatchTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await dispatchTouch('touchStart', [{ x: x + width / 2, y: y + height / 4 }]);
    await dispatchTouch('touchMove', [{ x: x + width / 2, y: y + height / 3 }]);
    await dispatchTouch('touchMove', [{ x: x + width / 2, y: y + height / 2 }]);
    await expect(page.getByText('50%')).toBeVisible();

    await dispatchTouch('touchCancel', []);

    await expect(page.getByText('50%')).toBeHidden();
  });

  await test.step('shows its value during a drag, and sends only the released one', async () => {
    await holdSliderAt(page, 25);
    await expect(slider.getByText('25%')).toBeVisible();

    await page.mouse.up();

    await expect
      .poll(() => readCommandLog(system))
      .toMatchObject([{ command: 'set-position', value: 25 }]);
  });

  await test.step('moves in steps from the keyboard', async () => {
    await slider.press('ArrowDown');
    await slider.press('ArrowDown');

    await expect(slider).toHaveAttribute('aria-valuetext', '15% open');
    await expect.poll(() => readLatestCommand(system)).toMatchObject({ value: 15 });
  });
});

test('a travelling cover', async ({ startSystem }) => {
  const system = await startSystem({ devices: [IO_SHUTTER] });
  const page = await openDevice(system, 'Shutter');
  const status = page.getByRole('status');

  await test.step('can be opened while it is said to be open, which may be stale', async () => {
    await expect(status).toHaveText('Open');
    await expect(getButton(page, 'Open')).toBeEnabled();
  });

  await test.step('shows its direction and position', async () => {
    await tapButton(page, 'Close');
    await expect.poll(() => readCommandLog(system)).toHaveLength(1);
    await system.clock.advanceBy(8 * SECOND_MS);

    await expect(status).toHaveText(/Closing.*60% open/);
  });

  await test.step('stops where it is', async () => {
    await tapButton(page, 'Stop');
    await expect.poll(() => readCommandLog(system)).toHaveLength(2);
    await system.clock.advanceBy(FULL_TRAVEL_MS);

    await expect(status).toHaveText('60% open');
  });

  await test.step('does not stay on "Closing" when the hub disconnects', async () => {
    await system.sendCommand('Shutter', { command: 'close' });
    await system.clock.advanceBy(8 * SECOND_MS);
    await expect(status).toContainText('Closing');

    system.hub.cutLink();
    await expect(status).toHaveText('20% open');
    await system.clock.advanceBy(FULL_TRAVEL_MS);
    await system.hub.restoreLink();

    await expect(status).toHaveText('Closed');
  });
});

test('cover commands that do not succeed', async ({ startSystem }) => {
  const system = await startSystem({
    devices: [IO_SHUTTER, { name: 'Velux', model: 'io-window' }],
  });
  const page = await system.openApp({ path: '/devices' });

  await test.step('an obstacle met after the ack is reported with the real position', async () => {
    system.equipment.getDevice('Shutter').setRefusal('obstacle');
    await tapButton(page, 'Close Shutter');
    await expect.poll(() => readCommandLog(system)).toMatchObject([{ status: 'acked' }]);

    await system.clock.advanceBy(10 * SECOND_MS);

    await expect(
      page.getByText('It met an obstacle and stopped. Position: 50% open.'),
    ).toBeVisible();
  });

  await test.step('a window that never confirms returns from opening to closed', async () => {
    system.hub.setDropsAcks(true);
    await tapButton(page, 'Open Velux');
    await expect(getDeviceRow(page, 'Velux')).toContainText('Opening');
    await expect.poll(() => readCommandLog(system)).toHaveLength(2);

    await system.clock.advanceBy(10 * SECOND_MS);

    await expect(page.getByText('Velux did not respond')).toBeVisible();
    await expect(getDeviceRow(page, 'Velux')).toHaveText(/^VeluxClosed$/);
  });
});

test('an installer sets up an RTS cover', async ({ startSystem }) => {
  const traits = { positionable: false, travelTimes: undefined };
  const system = await startSystem({
    devices: [{ ...RTS_SHUTTER, traits, favouritePosition: 45 }],
  });
  const page = await openDevice(system, 'Shutter', { user: await system.addMember('installer') });

  await test.step('Open is sent although it is estimated open', async () => {
    await expect(page.getByRole('status')).toHaveText(/^Open.*estimated/);

    await tapButton(page, 'Open');

    await expect
      .poll(() => readLatestCommand(system))
      .toMatchObject({ command: 'open', status: 'acked' });
  });

  await test.step('the slider works once the travel times are set', async () => {
    await expect(page.getByRole('slider')).toBeDisabled();

    await tapButton(page, /^Travel times/);
    await page.getByLabel('Time to open').fill('25,5');
    await page.getByLabel('Time to close').fill('20');
    await tapButton(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByText('25.5 s / 20 s')).toBeVisible();
    await system.clock.advanceBy(RTS_COMMAND_SPACING_MS);
    await dragSliderTo(page, 30);

    await expect
      .poll(() => readLatestCommand(system))
      .toMatchObject({ value: 30, status: 'acked' });
  });

  for (const { buttonName, expectedEstimate, expectedMotorPosition } of [
    { buttonName: 'Only record it', expectedEstimate: 50, expectedMotorPosition: 45 },
    { buttonName: 'Store in the motor', expectedEstimate: 55, expectedMotorPosition: 55 },
  ]) {
    await test.step(`"${buttonName}" sets the favourite position of the estimate`, async () => {
      await system.clock.advanceBy(FULL_TRAVEL_MS);
      await system.sendCommand('Shutter', { command: 'open' });
      await system.clock.advanceBy(FULL_TRAVEL_MS);
      await expect(page.getByRole('status')).toHaveText(/^Open.*estimated/);

      await tapButton(page, /^Favourite position/);
      await page.getByRole('dialog').getByRole('slider').press('ArrowUp');
      await tapButton(page, buttonName);
      await tapButton(page, 'Favourite');
      await expect.poll(() => readLatestCommand(system)).toMatchObject({ command: 'favourite' });
      await system.clock.advanceBy(FULL_TRAVEL_MS);

      await expect(page.getByRole('status')).toContainText(`${expectedEstimate}% open`);
      expect(system.equipment.getDevice('Shutter').getState().position).toBe(expectedMotorPosition);
    });
  }
});

test('a cover takes a type, a door contact and a reversed motor', async ({ startSystem }) => {
  const system = await startSystem({
    devices: [
      { ...IO_SHUTTER, state: { position: 30 } },
      { name: 'Patio door', model: 'door-contact' },
    ],
  });
  const page = await openDevice(system, 'Shutter');

  await tapButton(page, 'Edit device');
  await chooseOption(page, 'Type', 'Blind');
  await chooseOption(page, 'Door sensor', 'Patio door');
  await page.getByRole('switch', { name: 'Reversed' }).click();
  await tapButton(page, 'Save');

  await expect(page.getByRole('status')).toHaveText('70% open');
  await expect(page.getByText('Patio door · Closed')).toBeVisible();
  expect(await system.readDevice('Shutter')).toMatchObject({ coverType: 'blind' });
});
