import { expect, test } from 'vitest';
import { getCityName } from './timezones.ts';

test.each([
  ['Europe/Brussels', 'en', 'Brussels'],
  ['Europe/Brussels', 'fr', 'Bruxelles'],
  ['America/Argentina/Buenos_Aires', 'fr', 'Buenos Aires'],
])('the city of %s in %s is %s', (timezone, language, expected) => {
  expect(getCityName(timezone, language)).toBe(expected);
});
