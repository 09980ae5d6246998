import type { Home } from '@home-energy/core/api/homes';
import { toLocalDateTime } from '@home-energy/core/rules/time';
import records from './data/carbon-intensity.json';
import zones from './data/zones.json';

export type CarbonLevel = 'low' | 'medium' | 'high';

// Mostly nuclear or renewable grids stay under the first, and gas alone exceeds the second.
const MAX_LOW_INTENSITY = 150;
const MAX_MEDIUM_INTENSITY = 400;

/** In gCO₂eq/kWh, for the home's local hour. Undefined if the table lacks its zone. */
export function findCarbonIntensity(
  { gridZone, timezone }: Pick<Home, 'gridZone' | 'timezone'>,
  instantMs: number,
): number | undefined {
  const hour = Math.floor(toLocalDateTime(instantMs, timezone).minuteOfDay / 60);
  return records.find((record) => record.zone === gridZone && record.hour === hour)
    ?.carbonIntensity;
}

export function getCarbonLevel(intensity: number): CarbonLevel {
  if (intensity <= MAX_LOW_INTENSITY) return 'low';
  return intensity <= MAX_MEDIUM_INTENSITY ? 'medium' : 'high';
}

/** The table's licence requires offering it to everyone who receives the app. */
export function serializeCarbonTable(credit: string): string {
  return JSON.stringify({ credit, zones, records });
}
