import { updateProfile } from '@home-energy/core/api/accounts';
import { startJob } from '@home-energy/core/api/jobs';
import { expect, type Page, type Request } from '@playwright/test';
import { startDemoSystem } from '../../support/demo-system.ts';
import { seedScreenContent } from '../../support/screen-content.ts';

/** The demo home, with content for every screen. `ids` has a value for each `{name}` of a path. */
export async function startTourSystem(startSystem, language = 'en') {
  const system = await startDemoSystem({}, startSystem);
  const { owner, params } = system;
  const scan = { type: 'network-map', gatewayId: 'simulated-zigbee' };
  await owner.call(startJob, { params, body: scan });
  await owner.call(updateProfile, { body: { language } });
  return { system, ids: { ...system.deviceIds, ...(await seedScreenContent(system, language)) } };
}

/** Returns a function that opens a path without a page load, and waits until it has its data. */
export function createPathOpener(page: Page, ids: Record<string, string> = {}) {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function countPendingLoads() {
    await waitForPaint(page);
    const spinnerCount = await page
      .getByRole('progressbar', { name: /^(Loading|Chargement)/ })
      .count();
    return spinnerCount + pendingRequests.size;
  }

  return async function openPath(template: string) {
    const path = template.replace(/{(.+?)}/g, (_match, name) => ids[name]);
    await page.getByRole('heading').first().waitFor();
    await page.evaluate((url) => {
      history.replaceState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    // The app gives the history entry a state once it has navigated, and ignores an unknown path.
    await expect.poll(() => page.evaluate(() => history.state), { message: path }).not.toBeNull();
    await expect.poll(countPendingLoads, { intervals: [0] }).toBe(0);
    await waitForPaint(page);
    expect(new URL(page.url()).pathname).toBe(path.split('?')[0]);
  };
}

const getModals = (page: Page) => page.locator('[aria-modal]');

/** A modal gets its role, and starts to handle keys, once it has faded in. */
async function waitForTopModal(page: Page) {
  const modals = getModals(page);
  if ((await modals.count()) > 0) await expect(modals.last()).toHaveRole('dialog');
}

/** Taps the topmost button named `buttonName`, and waits for the modal or error that follows. */
export async function openState(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName }).last().click();
  await getModals(page).or(page.getByRole('alert')).first().waitFor();
  await waitForPaint(page);
  await waitForTopModal(page);
}

export async function closeModals(page: Page) {
  const modals = getModals(page);
  for (let modalCount = await modals.count(); modalCount > 0; modalCount--) {
    await waitForTopModal(page);
    await page.keyboard.press('Escape');
    await expect(modals).toHaveCount(modalCount - 1);
  }
}

export function waitForPaint(page: Page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}
