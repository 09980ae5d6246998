// Regenerates the README's pictures from the simulated home, on a summer afternoon.
import { createSystemClock } from '@home-energy/core/clock';
import { createLiveAlertSender } from '@home-energy/server/adapters/live-alert-sender';
import { chromium, type Page } from '@playwright/test';
import { pino } from 'pino';
import { exportWeb } from '../scripts/export-web.ts';
import { findChromium } from '../test/acceptance/support/chromium.ts';
import { getButton, submitForm } from '../test/acceptance/support/controls.ts';
import { LOOPBACK_HOST, startDevSystem } from './dev-system.ts';
import { DEMO_PASSWORD, DEMO_USERS } from './dev-users.ts';
import { dropDatabase, ensureDatabase } from './postgres.ts';

const DATABASE_NAME = 'home_energy_dev_screenshots';
const CLOCK_OFFSET_MS = Date.parse('2030-06-18T14:20:00Z') - Date.now();

async function saveScreenshot(page: Page, name: string, readyText: string | RegExp) {
  await page.getByText(readyText).filter({ visible: true }).first().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await page.screenshot({ path: `docs/images/${name}.png`, animations: 'disabled' });
}

async function saveScreenshots(page: Page) {
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  await page.goto('/');
  await submitForm(page, { Email: DEMO_USERS.owner.email, Password: DEMO_PASSWORD }, 'Sign in');
  await getButton(page, /^Simulated home/).click();

  await openTab('Energy');
  await saveScreenshot(page, 'energy', 'Estimated bill');
  await openTab('Dashboard');
  await saveScreenshot(page, 'dashboard', 'Starred devices');

  await page.emulateMedia({ colorScheme: 'dark' });
  await openTab('Automate');
  await page.getByText('Calendar', { exact: true }).click();
  await saveScreenshot(page, 'calendar', 'Comfort');
  await openTab('Devices');
  await getButton(page, /^Office blind/).click();
  await saveScreenshot(page, 'shutter', 'Connection');
}

const log = pino({ level: 'warn' });
const systemClock = createSystemClock((err) => log.error({ err }, 'Timer callback failed'));
const webDirectory = await exportWeb();
await dropDatabase(DATABASE_NAME);
const system = await startDevSystem({
  databaseUrl: await ensureDatabase(DATABASE_NAME),
  appUrl: `http://${LOOPBACK_HOST}`,
  webDirectory,
  serverAddress: { host: LOOPBACK_HOST, port: 0 },
  controlPort: 0,
  log,
  clock: { ...systemClock, nowMs: () => Date.now() + CLOCK_OFFSET_MS },
  createAlertSender: createLiveAlertSender,
});
const { launchOptions, channel } = findChromium();
const browser = await chromium.launch({ ...launchOptions, channel });
try {
  await saveScreenshots(
    await browser.newPage({
      baseURL: system.serverUrl,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      locale: 'en-GB',
      reducedMotion: 'reduce',
    }),
  );
} finally {
  await browser.close();
  await system.stop();
  await dropDatabase(DATABASE_NAME);
}
