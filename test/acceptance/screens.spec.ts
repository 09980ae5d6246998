import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import {
  listAxeViolations,
  listOverflowingElements,
  listSmallTargets,
} from './support/screen-audits.ts';
import {
  listDeclaredScreens,
  SIGNED_IN_PATHS_BY_GROUP,
  SIGNED_OUT_PATHS,
} from './support/screen-paths.ts';
import { createPathOpener, startTourSystem, waitForPaint } from './support/screen-tour.ts';

// The narrowest phone, in the language with the longest words.
const SMALL_FRENCH_PHONE = { viewport: { width: 320, height: 1600 }, locale: 'fr-FR' };
// The dark theme changes only colours.
const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];

async function auditScreens(page: Page, pathsByScreen: Record<string, string[]>, ids = {}) {
  const openPath = createPathOpener(page, ids);
  for (const path of Object.values(pathsByScreen).flat()) {
    await openPath(path);
    await expect(page.getByText('Chargement impossible'), path).toHaveCount(0);
    expect.soft(await listOverflowingElements(page), `${path}: overflow`).toEqual([]);
    expect.soft(await listSmallTargets(page), `${path}: small targets`).toEqual([]);
    expect.soft(await listAxeViolations(page), `${path}: axe in light`).toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    await waitForPaint(page);
    expect.soft(await listAxeViolations(page, COLOR_RULE_IDS), `${path}: axe in dark`).toEqual([]);
    await page.emulateMedia({ colorScheme: 'light' });
  }
}

test('every declared screen has a path to audit', () => {
  const groups = [SIGNED_OUT_PATHS, ...Object.values(SIGNED_IN_PATHS_BY_GROUP)];

  expect(groups.flatMap(Object.keys).sort()).toEqual(listDeclaredScreens().sort());
});

test('the signed-out screens are accessible and fit a small phone', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp({ ...SMALL_FRENCH_PHONE, user: null });

  await auditScreens(page, SIGNED_OUT_PATHS);
});

for (const [group, pathsByScreen] of Object.entries(SIGNED_IN_PATHS_BY_GROUP)) {
  test(`the ${group} screens are accessible and fit a small phone`, async ({ startSystem }) => {
    test.slow();
    const { system, ids } = await startTourSystem(startSystem, 'fr');
    const page = await system.openApp(SMALL_FRENCH_PHONE);

    await auditScreens(page, pathsByScreen, ids);
  });
}
