import { HOUR_MS } from '../../durations.ts';
import { computeSum } from '../../numbers.ts';
import { computeBill, sumBills, type Bill } from '../tariff/bill.ts';
import type { MeanPrices, Pricing } from '../tariff/pricing.ts';
import { getLocalDayRange } from '../time.ts';
import {
  getPeriodDates,
  intersectDates,
  listDates,
  listSubperiods,
  selectDays,
  toTimeRange,
  type Bucket,
  type DateRange,
  type Period,
} from './periods.ts';
import type { EnergyDay } from './readings.ts';
import { sumReadings, type EnergyTotals } from './totals.ts';

export interface SummaryContext {
  /** Null without a tariff. */
  pricing: Pricing | null;
  timezone: string;
  /** The days that have a standing charge, with or without readings. */
  billedDates: DateRange;
}

/** An hour of a day, a day of a month, or a month of a year. */
interface BucketSummary extends Bucket {
  /** Null is a gap. */
  totals: EnergyTotals | null;
  /** Null in a gap or without a tariff. An hour's bill has no standing charge. */
  bill: Bill | null;
  /** Given for the hours of a day, when there is a tariff. */
  prices: MeanPrices | null;
}

export interface PeriodSummary {
  totals: EnergyTotals;
  /** Null without a tariff. */
  bill: Bill | null;
  buckets: BucketSummary[];
}

export function computePeriodBill(
  dates: DateRange,
  days: readonly EnergyDay[],
  { pricing, billedDates }: SummaryContext,
): Bill | null {
  return pricing && computeBill(days, pricing, listDates(intersectDates(dates, billedDates)));
}

/** Hours leave out spans and the standing charge, so a day is not the sum of its buckets. */
function summarizeDay(period: Period, days: readonly EnergyDay[], context: SummaryContext) {
  const { pricing, timezone } = context;
  const date = period.startDate;
  const dayRange = getLocalDayRange(date, timezone);
  const buckets: BucketSummary[] = [];
  for (let startMs = dayRange.startMs; startMs < dayRange.endMs; startMs += HOUR_MS) {
    const endMs = Math.min(dayRange.endMs, startMs + HOUR_MS);
    const reading = days[0]?.readings.find((item) => item.startMs === startMs && !item.isSpan);
    const hour = reading ? { date, readings: [reading] } : null;
    buckets.push({
      date,
      startMs,
      endMs,
      totals: hour && sumReadings([hour]),
      bill: hour && pricing && computeBill([hour], pricing, []),
      prices: pricing && pricing.getMeanPrices({ startMs, endMs }),
    });
  }
  return { buckets, bill: computePeriodBill(getPeriodDates(period), days, context) };
}

function summarizeMonthOrYear(period: Period, days: readonly EnergyDay[], context: SummaryContext) {
  const buckets: BucketSummary[] = [];
  const bills: Bill[] = [];
  for (const dates of listSubperiods(period).map(getPeriodDates)) {
    const bucketDays = selectDays(days, dates);
    const isGap = bucketDays.length === 0;
    const bill = computePeriodBill(dates, bucketDays, context);
    if (bill) bills.push(bill);
    buckets.push({
      date: dates.startDate,
      ...toTimeRange(dates, context.timezone),
      totals: isGap ? null : sumReadings(bucketDays),
      bill: isGap ? null : bill,
      prices: null,
    });
  }
  return { buckets, bill: context.pricing && sumBills(bills) };
}

/** `days` are those of `period`, oldest first. */
export function summarizePeriod(
  period: Period,
  days: readonly EnergyDay[],
  context: SummaryContext,
): PeriodSummary {
  const summarize = period.unit === 'day' ? summarizeDay : summarizeMonthOrYear;
  return { totals: sumReadings(days), ...summarize(period, days, context) };
}

interface Remainder {
  /** What the home used beyond its metered devices. Never negative. */
  otherWh: number;
  /** What the devices report beyond the home, which means that a meter or its role is wrong. */
  excessWh: number;
}

export function computeRemainder(
  homeWh: number,
  devices: readonly { consumedWh: number }[],
): Remainder {
  const devicesWh = Math.round(computeSum(devices.map((device) => device.consumedWh)));
  return { otherWh: Math.max(0, homeWh - devicesWh), excessWh: Math.max(0, devicesWh - homeWh) };
}
