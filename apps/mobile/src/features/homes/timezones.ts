import type { Coordinates } from '@home-energy/core/api/homes';
import type { Option } from '../../ui/index.ts';
import timezoneCities from './timezone-cities.json';

// From `zone.tab` in the IANA database. Hermes has no Intl.supportedValuesOf.
const CITY_COORDINATES: Record<string, Coordinates> = timezoneCities;

/** "Buenos Aires" for `America/Argentina/Buenos_Aires`. */
export function getCityName(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function findCityCoordinates(timezone: string): Coordinates | undefined {
  return CITY_COORDINATES[timezone];
}

/** `currentTimezone` comes first. It may be an alias that the table lacks, such as `UTC`. */
export function listTimezoneOptions(currentTimezone: string): Option<string>[] {
  const timezones = new Set([currentTimezone, ...Object.keys(CITY_COORDINATES)]);
  return [...timezones].map((timezone) => ({
    value: timezone,
    label: getCityName(timezone),
    description: timezone.replaceAll('_', ' '),
  }));
}
