import { expect, test } from 'vitest';
import { guessGridZone, listGridZoneOptions } from './grid-zones.ts';

test.each([
  ['the only grid of a time zone', 'Europe/Paris', 'FR'],
  ['the only regional grid', 'Australia/Sydney', 'AU-NSW'],
  ['the whole country over its regions', 'Europe/Rome', 'IT'],
  ['nothing among several regional grids', 'America/New_York', null],
  ['nothing outside the table', 'America/Martinique', null],
])('guessGridZone selects %s', (_description, timezone, expected) => {
  expect(guessGridZone(timezone)).toBe(expected);
});

test.each([
  ['IT-SAR', 'en', 'Italy · Sardinia'],
  ['IT-SAR', 'fr', 'Italie · Sardaigne'],
  ['US-CAL-CISO', 'fr', 'États-Unis · CAISO'],
] as const)('listGridZoneOptions labels %s in %s as "%s"', (value, language, label) => {
  expect(listGridZoneOptions(language)).toContainEqual({ value, label });
});
