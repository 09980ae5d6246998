import type { Coordinates } from '@home-energy/core/api/homes';
import type { Language } from '@home-energy/core/model/fields';
import type { Option } from '../../ui/index.ts';
import frenchCityNames from './french-city-names.json';
import timezoneCities from './timezone-cities.json';

// From `zone.tab` in the IANA database. Hermes has no Intl.supportedValuesOf.
const CITY_COORDINATES: Record<string, Coordinates> = timezoneCities;
// From Unicode CLDR, where they differ from the time zone's id.
const CITY_NAMES: Record<Language, Record<string, string>> = { en: {}, fr: frenchCityNames };

/** "Buenos Aires" for `America/Argentina/Buenos_Aires`. */
export function getCityName(timezone: string, language: Language): string {
  const idSuffix = timezone.slice(timezone.lastIndexOf('/') + 1);
  return CITY_NAMES[language][timezone] ?? idSuffix.replaceAll('_', ' ');
}

export function findCityCoordinates(timezone: string): Coordinates | undefined {
  return CITY_COORDINATES[timezone];
}

/** `currentTimezone` comes first. It may be an alias that the table lacks, such as `UTC`. */
export function listTimezoneOptions(currentTimezone: string, language: Language): Option<string>[] {
  const timezones = new Set([currentTimezone, ...Object.keys(CITY_COORDINATES)]);
  return [...timezones].map((timezone) => ({
    value: timezone,
    label: getCityName(timezone, language),
    description: timezone.replaceAll('_', ' '),
  }));
}
