import type { BillForecast } from '../../api/savings.ts';
import { computeMean, computeSum } from '../../numbers.ts';
import {
  countDays,
  getPeriod,
  getPeriodDates,
  intersectDates,
  listDates,
  selectDays,
} from '../energy/periods.ts';
import type { EnergyDay } from '../energy/readings.ts';
import { sumReadings } from '../energy/totals.ts';
import { computeBill, getBilledDates } from '../tariff/bill.ts';
import type { Pricing } from '../tariff/pricing.ts';
import { addDays, type LocalDate } from '../time.ts';

/** Two of each weekday. */
const RECENT_DAYS = 14;
const MIN_DAY_COUNT = 3;
const MIN_HOURS_PER_DAY = 23;

/**
 * The month's complete days as billed, and every other day at the mean of the recent ones. `days`
 * must cover the month and the last two weeks. Null with too few recent days.
 */
export function forecastBill(
  days: readonly EnergyDay[],
  today: LocalDate,
  pricing: Pricing,
  firstReadingDate = days[0]?.date,
): BillForecast | null {
  const month = getPeriodDates(getPeriod('month', today));
  const recentDate = addDays(today, -RECENT_DAYS);
  const pricedDays = days
    .filter(({ date }) => date >= month.startDate || date >= recentDate)
    .map((day) => {
      const { total, exportIncome, unpricedWh } = computeBill([day], pricing);
      const isMeasured = day.date < today && sumReadings([day]).hourCount >= MIN_HOURS_PER_DAY;
      return { date: day.date, total, exportIncome, isComplete: isMeasured && unpricedWh === 0 };
    });

  const recentDays = pricedDays.filter(({ date, isComplete }) => isComplete && date >= recentDate);
  if (recentDays.length < MIN_DAY_COUNT) return null;
  const monthDays = pricedDays.filter(({ date }) => date >= month.startDate);
  const meanTotal = computeMean(recentDays.map(({ total }) => total));
  const meanExportIncome = computeMean(recentDays.map(({ exportIncome }) => exportIncome));
  // Only export can lower what an incomplete day has already cost.
  const expectedTotals = monthDays.map(({ total, isComplete }) =>
    isComplete ? total : Math.max(meanTotal, total - meanExportIncome),
  );
  const billedDates = intersectDates(month, getBilledDates(firstReadingDate, today));
  return {
    monthStartDate: month.startDate,
    totalSoFar: computeBill(selectDays(days, month), pricing, listDates(billedDates)).total,
    total: computeSum(expectedTotals) + (countDays(month) - monthDays.length) * meanTotal,
  };
}
