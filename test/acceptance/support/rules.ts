import type { Locator, Page } from '@playwright/test';
import { addRuleShorthands } from '../../support/rule-shorthands.ts';
import type { TestSystemOptions } from '../../support/test-system.ts';
import { getButton } from './controls.ts';
import { test as baseTest } from './fixtures.ts';

export const test = baseTest.extend({
  /** `startSystem` with the shorthands for scenarios, automations and routines. */
  async startRuleSystem({ startSystem }, use) {
    await use(async (options?: TestSystemOptions) => addRuleShorthands(await startSystem(options)));
  },
});

export function getRadio(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('radio', { name, exact: true });
}

export function getCheckbox(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('checkbox', { name, exact: true });
}

/** Adds an action in the scenario or automation editor, and leaves it expanded. */
export async function addAction(page: Page, deviceName: string, commandLabel: string) {
  await getButton(page, 'Add an action').click();
  await getRadio(page.getByRole('dialog'), deviceName).click();
  await getRadio(page.getByRole('radiogroup', { name: 'Action' }), commandLabel).click();
}
