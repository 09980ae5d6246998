export type Hemisphere = 'north' | 'south';

/** Prefixes of the zones south of the equator that have a cold season. */
const SOUTHERN_TIMEZONES = [
  'Africa/Gaborone',
  'Africa/Harare',
  'Africa/Johannesburg',
  'Africa/Maputo',
  'Africa/Maseru',
  'Africa/Mbabane',
  'Africa/Windhoek',
  'America/Argentina/',
  'America/Asuncion',
  'America/Buenos_Aires',
  'America/La_Paz',
  'America/Lima',
  'America/Montevideo',
  'America/Punta_Arenas',
  'America/Santiago',
  'America/Sao_Paulo',
  'Antarctica/',
  'Atlantic/Stanley',
  'Australia/',
  'Indian/Antananarivo',
  'Indian/Mauritius',
  'Indian/Reunion',
  'Pacific/Auckland',
  'Pacific/Chatham',
  'Pacific/Noumea',
];

/** A home has no latitude until its first sun rule, so the time zone stands in. */
export function getHemisphere(timezone: string, latitude: number | undefined): Hemisphere {
  const isSouthern =
    latitude === undefined
      ? SOUTHERN_TIMEZONES.some((prefix) => timezone.startsWith(prefix))
      : latitude < 0;
  return isSouthern ? 'south' : 'north';
}
