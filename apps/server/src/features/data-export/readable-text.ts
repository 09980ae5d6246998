import { stringify } from 'yaml';

/** Bookkeeping that tells a reader nothing. */
const OMITTED_KEYS = new Set([
  'id',
  'homeId',
  'statusVersion',
  'resetCount',
  'order',
  'lastRun',
  'nextRun',
]);

const UNIT_SYMBOLS: Record<string, string> = {
  w: 'W',
  wh: 'Wh',
  kwh: 'kWh',
  c: '°C',
  m2: 'm²',
  pct: '%',
};

/** `doorContactId` becomes "Door contact", and `thermostatIds` "Thermostats". */
function toLabel(key: string): string {
  const words = key
    .replace(/Id(s?)$/, '$1')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/\w+/g, (word) => UNIT_SYMBOLS[word] ?? word);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function toReadableValue(value: unknown, namesById: ReadonlyMap<string, string>): unknown {
  if (typeof value === 'string') return namesById.get(value) ?? value;
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((item) => toReadableValue(item, namesById));
  return Object.fromEntries(
    Object.entries(value)
      .filter(([key, item]) => item !== null && !OMITTED_KEYS.has(key))
      .map(([key, item]) => [toLabel(key), toReadableValue(item, namesById)]),
  );
}

/** Writes API data as YAML that a person can read: labels for keys, and names for ids. */
export function formatReadableText(data: object, namedItems: { id: string; name: string }[] = []) {
  const namesById = new Map(namedItems.map(({ id, name }) => [id, name]));
  // `compat` quotes "on" and "07:00", which older parsers take for a boolean and a number.
  return stringify(toReadableValue(data, namesById), { lineWidth: 0, compat: 'yaml-1.1' });
}
