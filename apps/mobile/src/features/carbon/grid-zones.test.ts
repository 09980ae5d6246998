import { expect, test } from 'vitest';
import { guessGridZone } from './grid-zones.ts';

test.each([
  ['the only grid of a time zone', 'Europe/Paris', 'FR'],
  ['the only regional grid', 'Australia/Sydney', 'AU-NSW'],
  ['the whole country over its regions', 'Europe/Rome', 'IT'],
  ['nothing among several regional grids', 'America/New_York', null],
  ['nothing outside the table', 'America/Martinique', null],
])('guessGridZone selects %s', (_description, timezone, expected) => {
  expect(guessGridZone(timezone)).toBe(expected);
});
