import { inspect } from 'node:util';
import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';
import { WEB_OUTPUT_DIRECTORY } from '../../../scripts/export-web.ts';
import { startTestSystem, type TestSystemOptions } from '../../support/test-system.ts';
import type { TestUser } from '../../support/test-user.ts';
import { linkBrowserClocks } from './browser-clocks.ts';
import { storeSession } from './browser-session.ts';

export interface OpenAppOptions extends BrowserContextOptions {
  /** The signed-in user: the owner by default, and nobody when null. */
  user?: TestUser | null;
  /** The selected home: the system's by default. With null, the app opens on the Home Picker. */
  homeId?: string | null;
  /** A path, or a mailed link. */
  path?: string;
}

function collectPageErrors(context: BrowserContext, pageErrors: string[]) {
  context.on('weberror', (webError) => pageErrors.push(inspect(webError.error())));
  // Playwright's clock catches and logs what a timer throws. Chromium's own log of a failed request
  // has no arguments.
  context.on('console', (message) => {
    if (message.type() === 'error' && message.args().length > 0) pageErrors.push(message.text());
  });
}

/** A test system whose server also serves the web app, with browsers that follow its clock. */
export async function startBrowserSystem(browser: Browser, options: TestSystemOptions = {}) {
  const settings = { webDirectory: WEB_OUTPUT_DIRECTORY, ...options.server?.settings };
  const system = await startTestSystem({ ...options, server: { ...options.server, settings } });
  const { clock, addContext } = linkBrowserClocks(system.clock);
  const contexts: BrowserContext[] = [];
  const pageErrors: string[] = [];

  /** Each call opens a browser of its own, with its own cookies and storage. */
  async function openApp(appOptions: OpenAppOptions = {}) {
    const {
      user = system.owner,
      homeId = system.homeId,
      path = '/',
      ...contextOptions
    } = appOptions;
    const context = await browser.newContext({ baseURL: system.server.url, ...contextOptions });
    contexts.push(context);
    collectPageErrors(context, pageErrors);
    await addContext(context);
    if (user) await storeSession(context, system.server, { userId: user.id, homeId });

    const page = await context.newPage();
    // A mailed link lacks the server's ephemeral port.
    const { pathname, search } = new URL(path, system.server.url);
    await page.goto(pathname + search);
    return page;
  }

  async function stop() {
    await Promise.all(contexts.map((context) => context.close()));
    await system.stop();
  }

  return { ...system, clock, openApp, pageErrors, stop };
}

export type BrowserSystem = Awaited<ReturnType<typeof startBrowserSystem>>;
