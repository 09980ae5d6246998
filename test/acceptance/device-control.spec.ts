import { LIVE_SOCKET_PATH } from '@home-energy/core/api/live';
import { MINUTE_MS } from '@home-energy/core/durations';
import { COMMAND_TIMEOUT_MS } from '@home-energy/core/model/command';
import type { Page, WebSocketRoute } from '@playwright/test';
import {
  dragSliderTo,
  getDeviceRow,
  openDevice,
  readCommandLog,
  readLatestCommand,
  tapButton,
} from './support/devices.ts';
import { expect, test } from './support/fixtures.ts';

const LAMP = { name: 'Lamp', model: 'switch' };
const DIMMER = { name: 'Dimmer', model: 'dimmer' };

/** Reloads the page with its live socket behind a proxy that can lose the server's messages. */
async function interceptLiveSocket(page: Page) {
  let currentSocket: WebSocketRoute;
  let mutedSocket: WebSocketRoute;
  await page.routeWebSocket(`**${LIVE_SOCKET_PATH}`, (socket) => {
    socket.connectToServer().onMessage((message) => {
      currentSocket = socket;
      if (socket !== mutedSocket) socket.send(message);
    });
  });
  await page.reload();
  await expect.poll(() => currentSocket).toBeDefined();
  return {
    dropMessages: () => void (mutedSocket = currentSocket),
    closeSocket: () => mutedSocket.close(),
  };
}

test('check 3: a dimmer set to 40 shows 40, and its command is acked', async ({ startSystem }) => {
  const system = await startSystem({ devices: [DIMMER] });
  const page = await system.openApp();
  await page.getByRole('tab', { name: 'Devices' }).click();
  await getDeviceRow(page, 'Dimmer').click();

  await dragSliderTo(page, 40);

  await expect
    .poll(() => readCommandLog(system))
    .toMatchObject([{ command: 'set-level', value: 40, status: 'acked' }]);
  expect(system.equipment.getDevice('Dimmer').getState()).toEqual({ on: true, level: 40 });
  await expect(page.getByRole('slider', { name: 'Brightness' })).toHaveAttribute(
    'aria-valuenow',
    '40',
  );
  await expect(page.getByRole('status')).toHaveText('On · 40%');
});

test('check 4: without an ack, a switch reverts after 10 s with an error toast', async ({
  startSystem,
}) => {
  const system = await startSystem({ devices: [LAMP] });
  system.hub.setDropsAcks(true);
  const page = await system.openApp({ path: '/devices' });
  const toggle = page.getByRole('switch', { name: 'Lamp' });

  await toggle.click();
  await expect.poll(() => readCommandLog(system)).toHaveLength(1);
  await system.clock.advanceBy(COMMAND_TIMEOUT_MS - 1);
  await expect(toggle).toBeChecked();
  await system.clock.advanceBy(1);

  await expect(page.getByText('Lamp did not respond')).toBeVisible();
  await expect(toggle).not.toBeChecked();
  expect(await readCommandLog(system)).toMatchObject([{ status: 'timeout' }]);
});

test('a sleeping valve shows that it is awaited until it wakes', async ({ startSystem }) => {
  const system = await startSystem({ devices: [{ name: 'Valve', model: 'sleeping-valve' }] });
  const page = await openDevice(system, 'Valve');
  const waitingNotice = page.getByText('Waiting for the device', { exact: true });

  for (let tapCount = 0; tapCount < 7; tapCount++) await tapButton(page, 'Warmer');
  await expect
    .poll(() => readLatestCommand(system))
    .toMatchObject({ value: 20.5, status: 'acked' });
  await system.clock.advanceBy(4 * MINUTE_MS - 1);
  await expect(waitingNotice).toBeVisible();
  await system.clock.advanceBy(1);

  await expect(waitingNotice).toBeHidden();
  await expect(page.getByRole('status')).toContainText('20.5 °C');
  expect(await page.getByText('did not respond').count()).toBe(0);
});

test('dragging the knob of a thermostat sends one setpoint, on release', async ({
  startSystem,
}) => {
  const system = await startSystem({ devices: [{ name: 'Heating', model: 'thermostat' }] });
  const page = await openDevice(system, 'Heating');
  const knob = page.getByRole('slider', { name: 'Target' });
  await knob.hover();
  const { x, y, width, height } = await knob.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 100, y + height / 2 + 108, { steps: 40 });
  await expect(page.getByRole('status')).toContainText('26 °C');
  await page.mouse.up();

  await expect.poll(() => readCommandLog(system)).toMatchObject([{ value: 26 }]);
});

test('a hub outage', async ({ startSystem }) => {
  const system = await startSystem({ devices: [{ ...DIMMER, state: { on: true, level: 60 } }] });
  const page = await system.openApp({ path: '/devices' });
  const toggle = page.getByRole('switch', { name: 'Dimmer' });
  await expect(toggle).toBeEnabled();

  await test.step('disables the controls and keeps the last state', async () => {
    system.hub.cutLink();

    await expect(toggle).toBeDisabled();
    await getDeviceRow(page, 'Dimmer').click();
    await expect(page.getByRole('slider')).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Turn off' })).toBeDisabled();
    await expect(page.getByRole('alert')).toHaveText(/Hub unreachable.*The hub is not connected/);
    await expect(page.getByRole('status')).toHaveText('On · 60%');
  });

  await test.step('ends with the change that was made by hand meanwhile', async () => {
    system.equipment.getDevice('Dimmer').setState({ on: false });

    await system.hub.restoreLink();

    await expect(page.getByRole('status')).toHaveText('Off');
    await expect(page.getByRole('slider')).toBeEnabled();
  });
});

test('after a socket break, the app recovers', async ({ startSystem }) => {
  const system = await startSystem({ devices: [LAMP, DIMMER] });
  system.equipment.getDevice('Lamp').setRefusal('locked');
  const page = await system.openApp({ path: '/devices' });
  const { dropMessages, closeSocket } = await interceptLiveSocket(page);
  dropMessages();
  await page.getByRole('switch', { name: 'Lamp' }).click();
  await expect.poll(() => readCommandLog(system)).toMatchObject([{ status: 'failed' }]);
  system.equipment.getDevice('Dimmer').setState({ on: true });
  await system.waitUntilIdle();

  await closeSocket();

  await test.step('a missed refusal', async () => {
    await expect(page.getByText('It is locked')).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Lamp' })).not.toBeChecked();
  });

  await test.step('a missed report', async () => {
    await expect(page.getByRole('switch', { name: 'Dimmer' })).toBeChecked();
  });
});

test('switching off a keep-on device asks first', async ({ startSystem }) => {
  const system = await startSystem({
    devices: [{ name: 'Freezer', model: 'freezer', settings: { keepOn: true } }],
  });
  const page = await system.openApp({ path: '/devices' });
  const toggle = page.getByRole('switch', { name: 'Freezer' });

  await toggle.click();
  await tapButton(page, 'Cancel');
  await expect(toggle).toBeChecked();
  await toggle.click();
  await tapButton(page, 'Turn off');

  await expect
    .poll(() => readCommandLog(system))
    .toMatchObject([{ command: 'off', status: 'acked' }]);
});
