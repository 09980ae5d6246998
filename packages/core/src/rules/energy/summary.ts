import { computeSum } from '../../numbers.ts';
import { computeBill, sumBills, type Bill } from '../tariff/bill.ts';
import type { MeanPrices, Pricing } from '../tariff/pricing.ts';
import { isInRange } from '../time-ranges.ts';
import { listBuckets, type Bucket, type Period } from './periods.ts';
import type { EnergyDay } from './readings.ts';
import { sumReadings, type EnergyTotals } from './totals.ts';

export interface BucketSummary extends Bucket {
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

/** The reading of the hour, unless only a span covers it. */
function selectHour(days: readonly EnergyDay[], { date, startMs }: Bucket): EnergyDay[] {
  const reading = days[0]?.readings.find((item) => item.startMs === startMs && !item.isSpan);
  return reading ? [{ date, readings: [reading] }] : [];
}

function selectDays(days: readonly EnergyDay[], bucket: Bucket): EnergyDay[] {
  return days.filter(({ readings }) => {
    const first = readings[0];
    return first && isInRange(bucket, first.startMs);
  });
}

/** `days` are those of `period`, oldest first. Spans count in days and months, never in an hour. */
export function summarizePeriod(
  period: Period,
  days: readonly EnergyDay[],
  pricing: Pricing | null,
  timezone: string,
): PeriodSummary {
  const isHourly = period.unit === 'day';
  const buckets = listBuckets(period, timezone).map((bucket): BucketSummary => {
    const selected = isHourly ? selectHour(days, bucket) : selectDays(days, bucket);
    const isGap = selected.length === 0;
    const billOptions = { includesStandingCharge: !isHourly };
    return {
      date: bucket.date,
      startMs: bucket.startMs,
      endMs: bucket.endMs,
      totals: isGap ? null : sumReadings(selected),
      bill: pricing && !isGap ? computeBill(selected, pricing, billOptions) : null,
      prices: pricing && isHourly ? pricing.getMeanPrices(bucket) : null,
    };
  });

  // Hours leave out spans and the standing charge, so a day is not the sum of its buckets.
  const bucketBills = buckets.flatMap((bucket) => bucket.bill ?? []);
  const bill = pricing && (isHourly ? computeBill(days, pricing) : sumBills(bucketBills));
  return { totals: sumReadings(days), bill, buckets };
}

export interface Remainder {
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
