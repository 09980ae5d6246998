import { expect, test } from 'vitest';
import { toDialFraction, toDialPoint } from './dial-geometry.ts';

test.each([0, 0.2, 0.5, 1])('toDialFraction inverts toDialPoint at %f', (fraction) => {
  expect(toDialFraction(toDialPoint(fraction, 60), fraction)).toBeCloseTo(fraction);
});

test('a drag through the gap below the minimum does not reach the maximum', () => {
  expect(toDialFraction(toDialPoint(1, 100), 0)).toBe(0);
});
