import { readEnvironment } from '@home-energy/server/environment';
import which from 'which';
import * as z from 'zod';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

// The address bar's popups and a spare renderer cost CPU for each context. Chromium keeps only the
// last --disable-features, so this also repeats the part of Playwright's list that matters here.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SpareRendererForSitePerProcess',
];

/** Playwright's options for `CHROMIUM_PATH`, else Chromium on the `PATH`, else Google Chrome. */
export function findChromium() {
  const { CHROMIUM_PATH } = readEnvironment(z.object({ CHROMIUM_PATH: z.string().optional() }));
  const executablePath =
    CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
      (path) => path !== null,
    );
  const launchOptions = {
    executablePath,
    args: [`--disable-features=${DISABLED_FEATURES.join()}`],
  };
  return { launchOptions, channel: executablePath ? undefined : 'chrome' };
}
