import { defineConfig } from '@playwright/test';
import { findChromium } from './test/acceptance/support/chromium.ts';

export default defineConfig({
  testDir: 'test/acceptance',
  testMatch: '*.spec.ts',
  globalSetup: './test/acceptance/support/global-setup.ts',
  // Each test has a server and a database of its own.
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  reporter: 'list',
  // These only end a hung test. No test depends on how long something takes.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...findChromium(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    contextOptions: { reducedMotion: 'reduce' },
    // Precaching the app would slow every test. One that reloads offline allows it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
