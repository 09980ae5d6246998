import type { Locator, Page } from '@playwright/test';

// Role queries skip the screens that stay mounted under the current one. Label queries do not.

export function getField(scope: Page | Locator, label: string): Locator {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('heading', { name, exact: true });
}

/** For text that a hidden tab also holds. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** Fills text fields, then presses the button named `buttonName`. */
export async function submitForm(
  scope: Page | Locator,
  valuesByLabel: Record<string, string>,
  buttonName: string,
) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value);
  }
  await getButton(scope, buttonName).click();
}

/** Opens the select named `label`, and picks one of its options. */
export async function chooseOption(page: Page, label: string, optionName: string | RegExp) {
  await page.getByRole('button', { name: label }).click();
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}
