import { expect, test } from 'vitest';
import { isPastGracePeriod } from './hub-outage.ts';

test.each([
  ['10:02:00', false],
  ['10:02:01', true],
])('at %s, an outage since 10:00 is past its grace period: %s', (time, expected) => {
  const nowMs = Date.parse(`2027-08-10T${time}Z`);
  expect(isPastGracePeriod('2027-08-10T10:00:00Z', nowMs)).toBe(expected);
});
