import type { Language } from '@home-energy/core/model/fields';
import type { Option } from '../../ui/index.ts';
import countryNames from './country-names.json';
import zones from './data/zones.json';
import frenchRegionNames from './french-region-names.json';

// From Unicode CLDR. Hermes has no Intl.DisplayNames.
const COUNTRY_NAMES: Record<string, Record<Language, string>> = countryNames;
// Only the names that differ from those of `zones`. A utility keeps its own in every language.
const REGION_NAMES: Record<Language, Record<string, string>> = { en: {}, fr: frenchRegionNames };

/** A zone's code is its country's, followed by `-REGION` if it covers only a part. */
function isWholeCountry(zone: string): boolean {
  return !zone.includes('-');
}

/** Null where the time zone does not single out one grid. */
export function guessGridZone(timezone: string): string | null {
  const candidates = zones.filter((zone) => zone.timezone === timezone).map(({ zone }) => zone);
  return (candidates.length === 1 ? candidates[0] : candidates.find(isWholeCountry)) ?? null;
}

export function listGridZoneOptions(language: Language): Option<string>[] {
  const collator = new Intl.Collator(language);
  return zones
    .map(({ zone, name }) => {
      const country = COUNTRY_NAMES[zone.slice(0, 2)]?.[language] ?? zone;
      const region = REGION_NAMES[language][zone] ?? name;
      return { value: zone, label: isWholeCountry(zone) ? country : `${country} · ${region}` };
    })
    .sort((first, second) => collator.compare(first.label, second.label));
}
