import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDecimal } from './parse-decimal.ts';

test('a decimal comma and a decimal point give the same number', () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom('.', ','), (tenThousandths, separator) => {
      const expected = tenThousandths / 10_000;
      expect(parseDecimal(expected.toFixed(4).replace('.', separator))).toBe(expected);
    }),
  );
});

test.each([
  [' 2 400 ', 2400],
  [',5', 0.5],
  ['12,', 12],
  ['−3', -3],
])('reads "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test('blank text is null, not zero', () => {
  expect(parseDecimal(' ')).toBeNull();
});

test.each(['1,234.5', '1e3', '0x10', '-', '12 kWh', 'Infinity'])('"%s" is not a number', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});
