import type { BrowserContext } from '@playwright/test';
import type { TestClock } from '../../support/test-clock.ts';

/**
 * Moves each browser's date whenever the test clock moves. In between, a browser's date and timers
 * run in real time, because animations never end on a frozen date.
 */
export function linkBrowserClocks(testClock: TestClock) {
  const linkedAtMsByContext = new Map<BrowserContext, number>();

  async function setBrowserTimes() {
    for (const [context, linkedAtMs] of linkedAtMsByContext) {
      await context.clock.setSystemTime(testClock.nowMs() + (Date.now() - linkedAtMs));
    }
  }

  return {
    async addContext(context: BrowserContext) {
      linkedAtMsByContext.set(context, Date.now());
      context.on('close', () => linkedAtMsByContext.delete(context));
      await context.clock.setSystemTime(testClock.nowMs());
    },
    clock: {
      ...testClock,
      advanceBy: (durationMs) => testClock.advanceBy(durationMs).then(setBrowserTimes),
      advanceTo: (timestamp) => testClock.advanceTo(timestamp).then(setBrowserTimes),
      jumpTo: (timestamp) => testClock.jumpTo(timestamp).then(setBrowserTimes),
    } satisfies TestClock,
  };
}
