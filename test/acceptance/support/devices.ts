import { listCommands } from '@home-energy/core/api/commands';
import type { Page } from '@playwright/test';
import type { BrowserSystem, OpenAppOptions } from './browser-system.ts';
import { getButton } from './controls.ts';

/** The slider holds its extreme values over this distance at each end. */
const SLIDER_END_MARGIN = 16;

/** The part of a device's row that opens its details. Its text is the name, then the state. */
export function getDeviceRow(page: Page, name: string) {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

export function tapButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function openDevice(system: BrowserSystem, name: string, options?: OpenAppOptions) {
  return system.openApp({ path: `/devices/${system.deviceIds[name]}`, ...options });
}

export async function openAsInstaller(system: BrowserSystem, path: string) {
  return system.openApp({ user: await system.addMember('installer'), path });
}

/** Drags the vertical slider from its middle to `percent`, and keeps the button down. */
export async function holdSliderAt(page: Page, percent: number) {
  const slider = page.getByRole('slider');
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await slider.boundingBox();
  const offsetY = SLIDER_END_MARGIN + (height - 2 * SLIDER_END_MARGIN) * (1 - percent / 100);
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + offsetY, { steps: 4 });
}

export async function dragSliderTo(page: Page, percent: number) {
  await holdSliderAt(page, percent);
  await page.mouse.up();
}

/** Newest first. */
export function readCommandLog({ owner, params }: BrowserSystem) {
  return owner.call(listCommands, { params, query: {} });
}

export async function readLatestCommand(system: BrowserSystem) {
  return (await readCommandLog(system))[0];
}
