import { readEnvironment } from '@home-energy/server/environment';
import which from 'which';
import * as z from 'zod';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Playwright's options for `CHROMIUM_PATH`, else Chromium on the `PATH`, else Google Chrome. */
export function findChromium() {
  const { CHROMIUM_PATH } = readEnvironment(z.object({ CHROMIUM_PATH: z.string().optional() }));
  const executablePath =
    CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return executablePath ? { launchOptions: { executablePath } } : { channel: 'chrome' };
}
