import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

const MIN_TARGET_SIZE = 48;
const TARGET_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab', 'textbox'] as const;

/** Runs every rule, unless `ruleIds` names some. */
export async function listAxeViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // Injected once for each page load, because that costs more than a run.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axeCore.source);
  const violations = await page.evaluate(
    async (runOnly) => (await window.axe.run({ resultTypes: ['violations'], runOnly })).violations,
    ruleIds,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

export async function listSmallTargets(page: Page): Promise<string[]> {
  const targets = await TARGET_ROLES.map((role) => page.getByRole(role))
    .reduce((union, locator) => union.or(locator))
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `${name}: ${width}×${height}`);
}

/** The elements that cross a side of the viewport, other than those in a horizontal scroller. */
export function listOverflowingElements(page: Page): Promise<string[]> {
  return page.locator('body *:visible:not(svg *)').evaluateAll((elements) => {
    const scrollers = elements.filter((element) => getComputedStyle(element).overflowX === 'auto');
    return elements
      .filter((element) => !scrollers.some((scroller) => scroller.contains(element.parentElement)))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return Math.round(left) < 0 || Math.round(right) > innerWidth;
      })
      .map((element) => element.textContent || element.outerHTML);
  });
}
