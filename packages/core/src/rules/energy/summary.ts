import { computeBill, sumBills, type Bill } from '../tariff/bill.ts';
import type { Pricing } from '../tariff/pricing.ts';
import { listBuckets, type Bucket, type Period } from './periods.ts';
import type { EnergyDay } from './readings.ts';
import { sumReadings, type EnergyTotals } from './totals.ts';

export interface BucketSummary extends Bucket {
  /** Null is a gap. */
  totals: EnergyTotals | null;
  /** Null in a gap or without a tariff. An hour's bill has no standing charge. */
  bill: Bill | null;
}

export interface PeriodSummary {
  totals: EnergyTotals;
  /** Null without a tariff. */
  bill: Bill | null;
  buckets: BucketSummary[];
}

function summarizeHour(bucket: Bucket, days: readonly EnergyDay[], pricing: Pricing | null) {
  const reading = days[0]?.readings.find(
    ({ startMs, isSpan }) => startMs === bucket.startMs && !isSpan,
  );
  if (!reading) return { ...bucket, totals: null, bill: null };
  const hour = [{ date: bucket.date, readings: [reading] }];
  const bill = pricing && computeBill(hour, pricing, { includesStandingCharge: false });
  return { ...bucket, totals: sumReadings(hour), bill };
}

function summarizeDays(bucket: Bucket, days: readonly EnergyDay[], pricing: Pricing | null) {
  const bucketDays = days.filter(({ readings: [first] }) => {
    return first && first.startMs >= bucket.startMs && first.startMs < bucket.endMs;
  });
  if (bucketDays.length === 0) return { ...bucket, totals: null, bill: null };
  const bill = pricing && computeBill(bucketDays, pricing);
  return { ...bucket, totals: sumReadings(bucketDays), bill };
}

/** `days` are those of `period`, oldest first. Spans count in days and months, never in an hour. */
export function summarizePeriod(
  period: Period,
  days: readonly EnergyDay[],
  pricing: Pricing | null,
  timezone: string,
): PeriodSummary {
  const totals = sumReadings(days);
  const ranges = listBuckets(period, timezone);
  if (period.unit === 'day') {
    const buckets = ranges.map((bucket) => summarizeHour(bucket, days, pricing));
    return { totals, bill: pricing && computeBill(days, pricing), buckets };
  }
  const buckets = ranges.map((bucket) => summarizeDays(bucket, days, pricing));
  return { totals, bill: pricing && sumBills(buckets.flatMap(({ bill }) => bill ?? [])), buckets };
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
  const devicesWh = Math.round(devices.reduce((sum, device) => sum + device.consumedWh, 0));
  return { otherWh: Math.max(0, homeWh - devicesWh), excessWh: Math.max(0, devicesWh - homeWh) };
}
