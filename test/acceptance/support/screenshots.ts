import type { Page } from '@playwright/test';

/** Saves the screen as `PREFIX-dark.png` and `PREFIX-light.png`, and leaves the page light. */
export async function saveScreenshots(page: Page, pathPrefix: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The app receives the change in one frame, and has drawn it by the next.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png`, animations: 'disabled' });
  }
}
