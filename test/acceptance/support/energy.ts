import type { Page } from '@playwright/test';
import type { createHour } from '../../support/energy-fixtures.ts';
import type { TestSystemOptions } from '../../support/test-system.ts';
import type { BrowserSystem } from './browser-system.ts';

const METERS: TestSystemOptions['devices'] = [
  { name: 'House', model: 'clamp-meter', traits: { defaultMeterRole: 'load' } },
  { name: 'Roof', model: 'solar-meter' },
  { name: 'Heater', model: 'water-heater' },
];

/** A home whose hub has sent these measurements, keyed by the names in `METERS`. */
export async function startMeteredSystem(
  startSystem: (options: TestSystemOptions) => Promise<BrowserSystem>,
  measurementsByName: Record<string, ReturnType<typeof createHour>[]>,
  options: TestSystemOptions = {},
) {
  const system = await startSystem({ devices: METERS, ...options });
  await system.hub.uploadHistory(
    Object.entries(measurementsByName).flatMap(([deviceName, measurements]) =>
      measurements.map((measurement) => ({ ...measurement, deviceName })),
    ),
  );
  return system;
}

export function getCard(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}
