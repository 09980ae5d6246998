import fc from 'fast-check';
import { expect, test } from 'vitest';
import { roundBill } from './round-bill.ts';

function sumLines({ cost, solarSaving, exportIncome, standingCharge }) {
  return cost - solarSaving - exportIncome + standingCharge;
}

function roundLines(lines, currency = 'EUR') {
  return roundBill({ ...lines, total: sumLines(lines) }, currency);
}

const amount = fc.integer({ min: -100_000, max: 1_000_000 }).map((value) => value / 1000);
const anyLines = fc.record({
  cost: amount,
  solarSaving: amount,
  exportIncome: amount,
  standingCharge: amount,
});

test('the line that is nearest to a half cent takes the difference', () => {
  const lines = { cost: 1.003, solarSaving: 0.206, exportIncome: 0, standingCharge: 0.6 };

  expect(roundLines(lines)).toEqual({ ...lines, cost: 1, solarSaving: 0.2, total: 1.4 });
});

test('a currency without cents is rounded to whole units', () => {
  const lines = { cost: 100.4, solarSaving: 0, exportIncome: 0, standingCharge: 30.3 };

  expect(roundLines(lines, 'JPY')).toMatchObject({ cost: 101, standingCharge: 30, total: 131 });
});

test('the lines add up to the total', () => {
  fc.assert(
    fc.property(anyLines, (lines) => {
      const bill = roundLines(lines);
      expect(sumLines(bill)).toBeCloseTo(bill.total, 6);
    }),
  );
});

test('no line moves by a whole cent', () => {
  fc.assert(
    fc.property(anyLines, (lines) => {
      const bill = roundLines(lines);
      const errors = Object.keys(lines).map((field) => Math.abs(bill[field] - lines[field]));
      expect(Math.max(...errors)).toBeLessThan(0.0095);
    }),
  );
});
