import { updateProfile } from '@home-energy/core/api/accounts';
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
import {
  EMPTY_HOME_PATHS,
  FAILURE_PATHS,
  TAP_SEQUENCES_BY_GROUP,
} from './support/screen-states.ts';
import {
  closeModals,
  createPathOpener,
  openState,
  startTourSystem,
  waitForPaint,
} from './support/screen-tour.ts';

// The narrowest phone, in the language with the longest words.
const SMALL_FRENCH_PHONE = { viewport: { width: 320, height: 1600 }, locale: 'fr-FR' };
// The dark theme changes only colours.
const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];

async function auditPage(page: Page, label: string) {
  expect.soft(await listOverflowingElements(page), `${label}: overflow`).toEqual([]);
  expect.soft(await listSmallTargets(page), `${label}: small targets`).toEqual([]);
  expect.soft(await listAxeViolations(page), `${label}: axe in light`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForPaint(page);
  expect.soft(await listAxeViolations(page, COLOR_RULE_IDS), `${label}: axe in dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
}

async function auditScreens(page: Page, paths: string[], ids = {}) {
  const openPath = createPathOpener(page, ids);
  for (const path of paths) {
    await openPath(path);
    await expect(page.getByText('Chargement impossible', { exact: true }), path).toHaveCount(0);
    await auditPage(page, path);
  }
}

async function auditTapSequences(page: Page, sequences: string[][], ids: Record<string, string>) {
  const openPath = createPathOpener(page, ids);
  for (const [path, ...buttonNames] of sequences) {
    await openPath(path);
    for (const name of buttonNames) await openState(page, name);
    await auditPage(page, [path, ...buttonNames].join(' > '));
    await closeModals(page);
  }
}

async function startEmptySystem(startSystem) {
  const system = await startSystem();
  await system.owner.call(updateProfile, { body: { language: 'fr' } });
  return system;
}

test('every declared screen has a path to audit', () => {
  const groups = [SIGNED_OUT_PATHS, ...Object.values(SIGNED_IN_PATHS_BY_GROUP)];

  expect(groups.flatMap(Object.keys).sort()).toEqual(listDeclaredScreens().sort());
});

test('the signed-out screens are accessible and fit a small phone', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp({ ...SMALL_FRENCH_PHONE, user: null });

  await auditScreens(page, Object.values(SIGNED_OUT_PATHS).flat());
});

for (const [group, pathsByScreen] of Object.entries(SIGNED_IN_PATHS_BY_GROUP)) {
  test(`the ${group} screens and sheets are accessible and fit a small phone`, async ({
    startSystem,
  }) => {
    test.slow();
    const { system, ids } = await startTourSystem(startSystem, 'fr');
    const page = await system.openApp(SMALL_FRENCH_PHONE);

    await auditScreens(page, Object.values(pathsByScreen).flat(), ids);
    await auditTapSequences(page, TAP_SEQUENCES_BY_GROUP[group], ids);
  });
}

test('the empty and offline states are accessible and fit a small phone', async ({
  startSystem,
}) => {
  const system = await startEmptySystem(startSystem);
  const page = await system.openApp(SMALL_FRENCH_PHONE);

  await test.step('empty', () => auditScreens(page, EMPTY_HOME_PATHS));

  await page.context().setOffline(true);
  await expect(page.getByText('Vous êtes hors ligne').filter({ visible: true })).toBeVisible();

  await test.step('offline', () => auditScreens(page, FAILURE_PATHS));
});

test('the error states are accessible and fit a small phone', async ({ startSystem }) => {
  const system = await startEmptySystem(startSystem);
  // Not the app yet, which would cache its responses and show those.
  const page = await system.openApp({ ...SMALL_FRENCH_PHONE, path: '/healthz' });
  await page.route(`**/homes/${system.homeId}/**`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Simulated failure' } }),
  );
  await page.goto('/');
  const openPath = createPathOpener(page);

  for (const path of FAILURE_PATHS) {
    await openPath(path);
    await expect(page.getByRole('button', { name: 'Réessayer' }).first(), path).toBeVisible();
    await auditPage(page, path);
  }
});
