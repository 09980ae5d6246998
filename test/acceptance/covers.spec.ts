import { SECOND_MS } from '@home-energy/core/durations';
import { chooseOption } from './support/controls.ts';
import {
  dragSliderTo,
  holdSliderAt,
  openDevice,
  readCommandLog,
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
  await tapButton(page, 'Group Favourite');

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

test('Group Favourite reports a failure per device, and offers it again', async ({
  startSystem,
}) => {
  const system = await startSystem({
    devices: [createRtsCover('Bedroom', 20), createRtsCover('Kitchen', 40)],
  });
  system.equipment.getDevice('Kitchen').setPaired(false);
  const page = await system.openApp({ path: '/group-favourite' });

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await tapButton(page, 'Send Favourite to 2 devices');
  await expect.poll(() => readCommandLog(system)).toHaveLength(2);
  await system.clock.advanceBy(FULL_TRAVEL_MS);

  await expect(page.getByRole('listitem')).toHaveText([
    /Bedroom.*Success/,
    /Kitchen.*cannot be reached.*Failed/,
  ]);
  await tapButton(page, 'Choose again');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Kitchen/]);
});

test('selecting all covers leaves the windows out', async ({ startSystem }) => {
  const skylight = { name: 'Skylight', model: 'rts-shutter', settings: { coverType: 'window' } };
  const system = await startSystem({
    devices: [createRtsCover('Bedroom', 20), createRtsCover('Kitchen', 40), skylight],
  });
  const page = await system.openApp({ path: '/group-favourite' });

  await page.getByRole('checkbox', { name: 'Select all but the windows' }).click();

  await expect(page.getByRole('checkbox', { checked: false })).toHaveText([/Skylight/]);
});

test('the slider shows its value during a drag, and sends it only on release', async ({
  startSystem,
}) => {
  const system = await startSystem({ devices: [IO_SHUTTER] });
  const page = await openDevice(system, 'Shutter');

  await holdSliderAt(page, 25);
  await expect(page.getByRole('slider').getByText('25%')).toBeVisible();
  await page.mouse.up();

  await expect
    .poll(() => readCommandLog(system))
    .toMatchObject([{ command: 'set-position', value: 25 }]);
});

test('a touch that the system cancels sends nothing', async ({ startSystem }) => {
  const system = await startSystem({ devices: [IO_SHUTTER] });
  const page = await openDevice(system, 'Shutter', { hasTouch: true });
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [{ x: x + width / 2, y: y + height / 4 }]);
  await dispatchTouch('touchMove', [{ x: x + width / 2, y: y + height / 3 }]);
  await dispatchTouch('touchMove', [{ x: x + width / 2, y: y + height / 2 }]);
  await expect(page.getByText('50%')).toBeVisible();

  await dispatchTouch('touchCancel', []);
  await expect(page.getByText('50%')).toBeHidden();
  await tapButton(page, 'Close');

  await expect.poll(() => readCommandLog(system)).toMatchObject([{ command: 'close' }]);
});

test('the slider moves in steps from the keyboard', async ({ startSystem }) => {
  const system = await startSystem({ devices: [IO_SHUTTER] });
  const page = await openDevice(system, 'Shutter');
  const slider = page.getByRole('slider', { name: 'Position' });

  await slider.press('ArrowDown');
  await slider.press('ArrowDown');

  await expect(slider).toHaveAttribute('aria-valuetext', '90% open');
  await expect.poll(async () => (await readCommandLog(system))[0]).toMatchObject({ value: 90 });
});

test('a cover shows its travel, and stops where it is', async ({ startSystem }) => {
  const system = await startSystem({ devices: [IO_SHUTTER] });
  const page = await openDevice(system, 'Shutter');

  await tapButton(page, 'Close');
  await expect.poll(() => readCommandLog(system)).toHaveLength(1);
  await system.clock.advanceBy(8 * SECOND_MS);
  await expect(page.getByRole('status')).toHaveText(/Closing.*60% open/);
  await tapButton(page, 'Stop');
  await expect.poll(() => readCommandLog(system)).toHaveLength(2);
  await system.clock.advanceBy(FULL_TRAVEL_MS);

  await expect(page.getByRole('status')).toHaveText('60% open');
});

test('a cover does not stay on "Closing" when the hub goes during its travel', async ({
  startSystem,
}) => {
  const system = await startSystem({ devices: [IO_SHUTTER] });
  const page = await openDevice(system, 'Shutter');
  await system.sendCommand('Shutter', { command: 'close' });
  await system.clock.advanceBy(8 * SECOND_MS);
  await expect(page.getByRole('status')).toContainText('Closing');

  system.hub.cutLink();
  await expect(page.getByRole('status')).toHaveText('60% open');
  await system.clock.advanceBy(FULL_TRAVEL_MS);
  await system.hub.restoreLink();

  await expect(page.getByRole('status')).toHaveText('Closed');
});

test('a window that never confirms returns from opening to closed', async ({ startSystem }) => {
  const system = await startSystem({ devices: [{ name: 'Velux', model: 'io-window' }] });
  system.hub.setDropsAcks(true);
  const page = await openDevice(system, 'Velux');
  await tapButton(page, 'Open');
  await expect(page.getByText('Opening', { exact: true })).toBeVisible();
  await expect.poll(() => readCommandLog(system)).toHaveLength(1);

  await system.clock.advanceBy(10 * SECOND_MS);

  await expect(page.getByText('Velux did not respond')).toBeVisible();
  await expect(page.getByText('Closed', { exact: true })).toBeVisible();
});

test('an obstacle met after the ack is reported with the real position', async ({
  startSystem,
}) => {
  const system = await startSystem({ devices: [IO_SHUTTER] });
  system.equipment.getDevice('Shutter').setRefusal('obstacle');
  const page = await system.openApp({ path: '/devices' });
  await tapButton(page, 'Close Shutter');
  await expect.poll(() => readCommandLog(system)).toMatchObject([{ status: 'acked' }]);

  await system.clock.advanceBy(10 * SECOND_MS);

  await expect(page.getByText('It met an obstacle and stopped. Position: 50% open.')).toBeVisible();
});

test('an RTS cover that is estimated open can still be told to open', async ({ startSystem }) => {
  const system = await startSystem({ devices: [RTS_SHUTTER] });
  const page = await openDevice(system, 'Shutter');
  await expect(page.getByRole('status')).toHaveText(/^Open.*estimated/);

  await tapButton(page, 'Open');

  await expect
    .poll(() => readCommandLog(system))
    .toMatchObject([{ command: 'open', status: 'acked' }]);
});

test('the slider of an RTS cover works once its travel times are set', async ({ startSystem }) => {
  const traits = { positionable: false, travelTimes: undefined };
  const system = await startSystem({ devices: [{ ...RTS_SHUTTER, traits }] });
  const page = await openDevice(system, 'Shutter', { user: await system.addMember('installer') });
  await expect(page.getByRole('slider')).toBeDisabled();

  await tapButton(page, /^Travel times/);
  await page.getByLabel('Time to open').fill('25,5');
  await page.getByLabel('Time to close').fill('20');
  await tapButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('25.5 s / 20 s')).toBeVisible();
  await dragSliderTo(page, 30);

  await expect.poll(() => readCommandLog(system)).toMatchObject([{ value: 30, status: 'acked' }]);
});

for (const { buttonName, expectedMotorPosition } of [
  { buttonName: 'Store in the motor', expectedMotorPosition: 50 },
  { buttonName: 'Only record it', expectedMotorPosition: 45 },
]) {
  test(`"${buttonName}" sets the favourite position of the estimate`, async ({ startSystem }) => {
    const system = await startSystem({ devices: [{ ...RTS_SHUTTER, favouritePosition: 45 }] });
    const page = await openDevice(system, 'Shutter', { user: await system.addMember('installer') });

    await tapButton(page, /^Favourite position/);
    await page.getByRole('dialog').getByRole('slider').press('ArrowUp');
    await tapButton(page, buttonName);
    await tapButton(page, 'Favourite');
    await expect.poll(() => readCommandLog(system)).toHaveLength(1);
    await system.clock.advanceBy(FULL_TRAVEL_MS);

    await expect(page.getByRole('status')).toHaveText(/^50% open.*estimated/);
    expect(system.equipment.getDevice('Shutter').getState().position).toBe(expectedMotorPosition);
  });
}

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
