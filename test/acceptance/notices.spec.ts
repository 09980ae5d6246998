import { claimHome } from '@home-energy/core/api/homes';
import { MINUTE_MS } from '@home-energy/core/durations';
import type { Page } from '@playwright/test';
import { getButton, getHeading } from './support/controls.ts';
import { expect } from './support/fixtures.ts';
import { test } from './support/rules.ts';

const SETTINGS_PATH = '/settings/account/notifications';
const devices = [
  { name: 'Freezer', model: 'freezer', settings: { keepOn: true } },
  { name: 'Lamp', model: 'dimmer' },
  { name: 'Door', model: 'door-contact' },
];

/** The server checks keep-on devices shortly after their reports. */
async function setFreezerState(system, state: { on: boolean }) {
  await system.setDeviceState('Freezer', state);
  await system.clock.advanceBy(MINUTE_MS);
}

/** Headless Chromium has neither a permission prompt nor a notification tray. */
function installNotificationStandIn(answer: NotificationPermission) {
  window.Notification = class {
    static permission = 'default';
    static shownTitles = [];

    static async requestPermission() {
      this.permission = answer;
      return answer;
    }

    constructor(title: string) {
      Notification.shownTitles.push(title);
    }
  };
}

function listShownTitles(page: Page): Promise<string[]> {
  return page.evaluate(() => Notification.shownTitles);
}

/** Opens `path` and waits until the live socket has subscribed. */
async function gotoSubscribed(page: Page, path: string) {
  const subscription = new Promise((resolve) =>
    page.on('websocket', (socket) => socket.on('framereceived', resolve)),
  );
  await page.goto(path);
  await subscription;
}

/** Turns the switch on, and answers the system's prompt with `answer`. */
async function enableAlerts(system, answer: NotificationPermission): Promise<Page> {
  const page = await system.openApp({ path: '/healthz' });
  await page.addInitScript(installNotificationStandIn, answer);
  await gotoSubscribed(page, SETTINGS_PATH);
  await expect(page.getByRole('switch')).not.toBeChecked();
  expect(await page.evaluate(() => Notification.permission)).toBe('default');
  await page.getByRole('switch').click();
  return page;
}

test('an alert over the websocket raises a system notification once allowed', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  const page = await enableAlerts(system, 'granted');
  await expect(page.getByRole('switch')).toBeChecked();

  await setFreezerState(system, { on: false });

  await expect.poll(() => listShownTitles(page)).toEqual(['Freezer went off']);
});

test('an alert is only a notice when permission is refused', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  const page = await enableAlerts(system, 'denied');
  await expect(page.getByText('Notifications are blocked')).toBeVisible();
  await getButton(page, /^Notices/).click();

  await setFreezerState(system, { on: false });

  await expect(getButton(page, /^Freezer went off/)).toBeVisible();
  expect(await listShownTitles(page)).toEqual([]);
});

test('an alert is only a notice once alerts are switched off again', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  const page = await enableAlerts(system, 'granted');
  await expect(page.getByRole('switch')).toBeChecked();
  await page.getByRole('switch').click();
  await getButton(page, /^Notices/).click();

  await setFreezerState(system, { on: false });

  await expect(getButton(page, /^Freezer went off/)).toBeVisible();
  expect(await listShownTitles(page)).toEqual([]);
});

test('an alert arrives as a notice while the socket is down', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  const page = await system.openApp({ path: '/healthz' });
  await page.routeWebSocket('**/api/live', (socket) => socket.close());
  await page.goto('/notices');
  await expect(getHeading(page, 'Nothing to report')).toBeVisible();

  await setFreezerState(system, { on: false });

  await expect(getButton(page, /^Freezer went off/)).toBeVisible();
});

test('opening a notice shows its device and lowers the unread count', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  await setFreezerState(system, { on: false });
  await setFreezerState(system, { on: true });
  const page = await system.openApp();

  await getButton(page, 'Notices, 2 unread').click();
  await getButton(page, /^Freezer went off/).click();

  await expect(getHeading(page, 'Freezer')).toBeVisible();
  await expect(page.getByLabel('Notices, 1 unread')).toBeAttached();
});

test('marking all notices as read clears the count', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await setFreezerState(system, { on: false });
  const page = await system.openApp();

  await getButton(page, 'Notices, 1 unread').click();
  await getButton(page, 'Mark all as read').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Notices')).toBeVisible();
});

test("a failed automation's notice opens its run with the reason", async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await system.addAutomation({
    name: 'Welcome',
    trigger: system.buildStateRule('Door', 'open', true),
    actions: [system.buildAction('Lamp', 'on')],
  });
  await system.setUnplugged('Lamp', true);
  await system.setDeviceState('Door', { open: true });
  const page = await system.openApp({ path: '/notices' });

  await getButton(page, /^“Welcome” failed/).click();

  await expect(page.getByRole('listitem')).toHaveText([/Lamp.*Failed.*cannot be reached/]);
});

test('a notice from another home opens its screen in that home', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  const { serial: hubSerial, claimCode } = await system.addSpareHub();
  const body = { name: 'Cottage', timezone: 'Europe/Paris', gridZone: 'FR', hubSerial, claimCode };
  const otherHome = await system.owner.call(claimHome, { body });
  await setFreezerState(system, { on: false });
  const page = await system.openApp({ homeId: otherHome.id, path: '/notices' });

  await getButton(page, /^Freezer went off/).click();

  await expect(getHeading(page, 'Freezer')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, system.home.name)).toBeVisible();
});
