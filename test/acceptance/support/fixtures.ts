import { test as baseTest, expect } from '@playwright/test';
import type { TestSystemOptions } from '../../support/test-system.ts';
import { startBrowserSystem, type BrowserSystem } from './browser-system.ts';

interface Fixtures {
  /** The system stops after the test, which fails if any of its pages threw or logged an error. */
  startSystem(options?: TestSystemOptions): Promise<BrowserSystem>;
}

export const test = baseTest.extend<Fixtures>({
  async startSystem({ browser }, use) {
    const systems: BrowserSystem[] = [];
    await use(async (options) => {
      const system = await startBrowserSystem(browser, options);
      systems.push(system);
      return system;
    });

    await Promise.all(systems.map((system) => system.stop()));
    const pageErrors = systems.flatMap((system) => system.pageErrors);
    expect(pageErrors, 'page errors').toEqual([]);
  },
});

export { expect };
