import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeAxis } from './axis.ts';

test.each([
  [2300, 0, { stepValue: 500, sectionsAbove: 5, sectionsBelow: 0 }],
  [900, -2600, { stepValue: 1000, sectionsAbove: 1, sectionsBelow: 3 }],
  [0, 0, { stepValue: 100, sectionsAbove: 1, sectionsBelow: 0 }],
])('values from %d down to %d get %j', (highest, lowest, expected) => {
  expect(computeAxis(highest, lowest, 100)).toEqual(expected);
});

test('any values fit in at most six sections', () => {
  const property = fc.property(fc.nat(1e8), fc.nat(1e8), (highest, depth) => {
    const { stepValue, sectionsAbove, sectionsBelow } = computeAxis(highest, -depth, 100);
    expect(sectionsAbove * stepValue).toBeGreaterThanOrEqual(highest);
    expect(sectionsBelow * stepValue).toBeGreaterThanOrEqual(depth);
    expect(sectionsAbove + sectionsBelow).toBeLessThanOrEqual(6);
  });
  fc.assert(property);
});
