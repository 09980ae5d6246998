import { resetHome } from '@home-energy/core/api/lifecycle';
import { removeMember, updateMember } from '@home-energy/core/api/people';
import { MINUTE_MS } from '@home-energy/core/durations';
import type { Page } from '@playwright/test';
import { createHour } from '../support/energy-fixtures.ts';
import { publishTestArticle } from '../support/news.ts';
import { getButton, getHeading, getVisibleText, submitForm } from './support/controls.ts';
import { getCard, startMeteredSystem } from './support/energy.ts';
import { expect, test } from './support/fixtures.ts';

const LAMP_HOME = { devices: [{ name: 'Lamp', model: 'switch' }] };

const getLamp = (page: Page) => page.getByRole('switch', { name: 'Lamp' });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Every key and response in the browser's cache, as one string. */
function readCache(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const waitFor = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const [{ name } = {}] = await indexedDB.databases();
    if (!name) return '';
    const database = await waitFor(indexedDB.open(name));
    const store = database.transaction('responses').objectStore('responses');
    const [keys, entries] = await Promise.all([store.getAllKeys(), store.getAll()].map(waitFor));
    database.close();
    return [...keys, ...entries.map((entry) => entry.json)].join('\n');
  });
}

async function waitUntilCached(page: Page, ...texts: string[]) {
  for (const text of texts) await expect.poll(() => readCache(page)).toContain(text);
}

async function reloadOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
  await page.reload();
}

test('check 12: without a network, News and Devices show cached items and controls are disabled', async ({
  startSystem,
}) => {
  const system = await startSystem(LAMP_HOME);
  await publishTestArticle(system.server, '# Warm for less\n\nClose the shutters at dusk.');
  const page = await system.openApp({ serviceWorkers: 'allow' });
  await waitUntilCached(page, 'Warm for less', 'Lamp', '/rooms');

  await reloadOffline(page);

  await openTab(page, 'Devices');
  await expect(getLamp(page)).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('Hub unreachable');
  await openTab(page, 'News');
  await getButton(page, /^Warm for less/).click();
  await expect(getHeading(page, 'Warm for less')).toBeVisible();
});

test('a reload without a network shows the last reported state and its age', async ({
  startSystem,
}) => {
  const system = await startSystem(LAMP_HOME);
  const page = await system.openApp({ path: '/devices', serviceWorkers: 'allow' });
  await waitUntilCached(page, '"on":false', '/rooms');
  await system.sendCommand('Lamp', { command: 'on' });
  await waitUntilCached(page, '"on":true');

  await reloadOffline(page);
  await system.clock.advanceBy(5.5 * MINUTE_MS);

  await expect(getLamp(page)).toBeChecked();
  await expect(getVisibleText(page, 'Offline · updated 5 min ago')).toBeVisible();
});

test("a reload without a network shows today's energy", async ({ startSystem }) => {
  const system = await startMeteredSystem(startSystem, {
    House: [createHour('2027-01-12 08:00', 1500)],
  });
  const page = await system.openApp({ serviceWorkers: 'allow' });
  await waitUntilCached(page, '"consumedWh":1500');

  await reloadOffline(page);
  await openTab(page, 'Energy');

  await expect(getCard(page, 'Consumption')).toContainText('1.5 kWh');
});

test('the app catches up by itself when the server is back', async ({ startSystem }) => {
  const system = await startSystem(LAMP_HOME);
  const page = await system.openApp({ path: '/devices' });
  await expect(getLamp(page)).not.toBeChecked();

  await system.restartServer(async () => {
    await expect(getLamp(page)).toBeDisabled();
    system.equipment.getDevice('Lamp').setState({ on: true });
  });

  await expect(getLamp(page)).toBeChecked();
  await expect(getLamp(page)).toBeEnabled();
});

test('a server that does not answer is treated as down until it does', async ({ startSystem }) => {
  const system = await startSystem(LAMP_HOME);
  const page = await system.openApp({ path: '/devices' });
  await waitUntilCached(page, 'Lamp', '/rooms');

  // The live socket stays up, so only the requests' timeout can reveal the outage.
  let isStalled = true;
  await page.route('**/api/**', async (route) => {
    if (!isStalled || route.request().method() !== 'GET') await route.continue();
  });
  await page.reload();
  await expect(getLamp(page)).toBeDisabled();

  isStalled = false;
  await expect(getLamp(page)).toBeEnabled();
});

test('a form cannot be saved offline, and keeps its draft until it can', async ({
  startSystem,
}) => {
  const system = await startSystem();
  const page = await system.openApp({ path: '/settings/home/rooms' });
  await getButton(page, 'Add room').click();
  await page.getByLabel('Name').fill('Attic');

  await page.context().setOffline(true);
  await expect(getButton(page, 'Save')).toBeDisabled();
  await expect(page.getByRole('dialog')).toContainText('You are offline');

  await page.context().setOffline(false);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Attic 0 devices')).toBeVisible();
});

test('settings can be saved while only the hub is down', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp({ path: '/settings/home' });
  system.hub.cutLink();
  await expect(page.getByText('Unreachable', { exact: true })).toBeVisible();

  await getButton(page, 'Rooms and zones').click();
  await getButton(page, 'Add room').click();
  await submitForm(page, { Name: 'Attic' }, 'Save');

  await expect(getButton(page, 'Attic 0 devices')).toBeVisible();
});

test('signing out wipes the cache, even offline', async ({ startSystem }) => {
  const system = await startSystem(LAMP_HOME);
  const page = await system.openApp({ path: '/settings/account' });
  await waitUntilCached(page, 'Lamp');
  await page.context().setOffline(true);

  await getButton(page, 'Sign out').click();

  await expect(getHeading(page, 'Home Energy Control')).toBeVisible();
  await expect.poll(() => readCache(page)).toBe('');
});

test('a removed member returns to the Home Picker with nothing of the home cached', async ({
  startSystem,
}) => {
  const system = await startSystem(LAMP_HOME);
  const user = await system.addMember('member');
  const page = await system.openApp({ user, path: `/devices/${system.deviceIds.Lamp}` });
  await waitUntilCached(page, 'Lamp');

  await system.owner.call(removeMember, { params: { ...system.params, userId: user.id } });

  await expect(getHeading(page, 'Your homes')).toBeVisible();
  await expect.poll(() => readCache(page)).not.toContain(system.homeId);
});

test('losing energy access leaves no energy in the cache', async ({ startSystem }) => {
  const system = await startSystem(LAMP_HOME);
  const user = await system.addMember('member');
  const page = await system.openApp({ user, path: '/energy' });
  await waitUntilCached(page, 'consumedWh');

  const params = { ...system.params, userId: user.id };
  await system.owner.call(updateMember, { params, body: { energyAccess: false } });

  await expect(page.getByRole('tab', { name: 'Energy' })).toBeHidden();
  await waitUntilCached(page, '"energyAccess":false', 'Lamp');
  expect(await readCache(page)).not.toContain('consumedWh');
});

test('a reset that the phone missed wipes its cached history', async ({ startSystem }) => {
  const system = await startMeteredSystem(startSystem, {
    House: [createHour('2027-01-11 08:00', 1500)],
  });
  const page = await system.openApp({ path: '/energy?date=2027-01-11' });
  await waitUntilCached(page, '"consumedWh":1500');
  await page.goto('about:blank');
  await system.owner.call(resetHome, {
    params: system.params,
    body: { homeName: system.home.name },
  });
  await system.waitUntilIdle();

  await page.goto('/devices');

  await waitUntilCached(page, '"resetCount":1');
  expect(await readCache(page)).not.toContain('"consumedWh":1500');
});
