import { stringify } from 'yaml';
import type { ArchiveLocale } from './locales/archive-locale.ts';

/** Bookkeeping that tells a reader nothing. */
export const OMITTED_KEYS = new Set([
  'id',
  'homeId',
  'statusVersion',
  'resetCount',
  'order',
  'lastRun',
  'nextRun',
]);

/** Their values come from users or devices, so a lamp that is named "sun" is not translated. */
const FREE_TEXT_KEY = /names?$|address$|^(model|gatewayId)$/i;

/** Writes API data as YAML that a person can read: labels for keys, and names for ids. */
export function formatReadableText(
  data: object,
  { translateKey, translateValue }: ArchiveLocale,
  namedItems: { id: string; name: string }[] = [],
): string {
  const namesById = new Map(namedItems.map(({ id, name }) => [id, name]));

  function toReadableValue(value: unknown, key = ''): unknown {
    if (typeof value === 'boolean') return translateValue(value);
    if (typeof value === 'string' && !FREE_TEXT_KEY.test(key)) {
      return namesById.get(value) ?? translateValue(value);
    }
    if (typeof value !== 'object' || value === null) return value;
    if (Array.isArray(value)) return value.map((item) => toReadableValue(item, key));
    return Object.fromEntries(
      Object.entries(value)
        .filter(([itemKey, item]) => item !== null && !OMITTED_KEYS.has(itemKey))
        .map(([itemKey, item]) => [translateKey(itemKey), toReadableValue(item, itemKey)]),
    );
  }

  // `compat` quotes "on" and "07:00", which older parsers take for a boolean and a number.
  return stringify(toReadableValue(data), { lineWidth: 0, compat: 'yaml-1.1' });
}
