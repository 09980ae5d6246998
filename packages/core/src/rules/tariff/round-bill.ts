import { computeSum, roundDecimal } from '../../numbers.ts';
import type { Bill } from './bill.ts';

const LINES = [
  { field: 'cost', sign: 1 },
  { field: 'solarSaving', sign: -1 },
  { field: 'exportIncome', sign: -1 },
  { field: 'standingCharge', sign: 1 },
] as const;

/** 100 for the euro, and 1 for the yen. */
function getMinorUnitScale(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return 10 ** (format.resolvedOptions().maximumFractionDigits ?? 2);
}

/**
 * Rounds a bill for display, by the largest remainder method: the total is the nearest amount, and
 * the lines add up to it.
 */
export function roundBill(bill: Bill, currency: string): Bill {
  const scale = getMinorUnitScale(currency);
  const totalUnits = roundDecimal(bill.total * scale, 0);
  const lines = LINES.map(({ field, sign }) => {
    const units = roundDecimal(bill[field] * scale, 0);
    return { field, sign, units, remainder: sign * (bill[field] * scale - units) };
  });
  const missingUnits = totalUnits - computeSum(lines.map(({ sign, units }) => sign * units));
  const direction = Math.sign(missingUnits);
  lines.sort((first, second) => direction * (second.remainder - first.remainder));

  const roundedBill = { ...bill, total: totalUnits / scale };
  for (const [index, { field, sign, units }] of lines.entries()) {
    const adjustment = index < Math.abs(missingUnits) ? sign * direction : 0;
    roundedBill[field] = (units + adjustment) / scale;
  }
  return roundedBill;
}
