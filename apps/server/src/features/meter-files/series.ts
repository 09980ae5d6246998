import { DAY_MS, HOUR_MS, MINUTE_MS } from '@home-energy/core/durations';
import {
  QUANTITIES,
  RESOLUTIONS,
  type Quantity,
  type Resolution,
} from '@home-energy/core/model/meter-file';
import { computeSum } from '@home-energy/core/numbers';
import { getLocalHourStartMs, type TimeRange } from '@home-energy/core/rules/time';
import { MeterFileError } from './meter-file-error.ts';

export interface Interval extends TimeRange {
  energyWh: number;
}

/** Per quantity, oldest first: the covered part of each local hour, and spans whose hours are unknown. */
export type Series = Partial<Record<Quantity, Interval[]>>;

/** A logger that is not aligned with the clock still has measured hours. */
const MAX_OVERHANG_MS = 5 * MINUTE_MS;

export const MAX_DURATION_MS_BY_RESOLUTION: Record<Resolution, number> = {
  hour: HOUR_MS,
  day: DAY_MS + HOUR_MS,
  longer: Infinity,
};

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

/** The resolution of the shortest interval. */
export function getResolution(series: Series): Resolution {
  const intervals = Object.values(series).flat();
  const hasIntervalWithin = (resolution: Resolution) =>
    intervals.some((each) => getDurationMs(each) <= MAX_DURATION_MS_BY_RESOLUTION[resolution]);
  return RESOLUTIONS.find(hasIntervalWithin) ?? 'longer';
}

export function sumWh(intervals: Interval[]): number {
  return computeSum(intervals.map((interval) => interval.energyWh));
}

export function compareRanges(left: TimeRange, right: TimeRange): number {
  return left.startMs - right.startMs || left.endMs - right.endMs;
}

/** The start of the local hour that contains `interval`, if one does. */
function findHourStartMs({ startMs, endMs }: Interval, timezone: string): number | undefined {
  const hourStartMs = getLocalHourStartMs((startMs + endMs) / 2, timezone);
  const overhangMs = Math.max(hourStartMs - startMs, endMs - hourStartMs - HOUR_MS);
  return overhangMs <= MAX_OVERHANG_MS ? hourStartMs : undefined;
}

/** Adds up the intervals within each local hour, and longer ones that have the same range. */
export function sumByHour(intervals: Interval[], timezone: string): Interval[] {
  const sumsByKey = new Map<number | string, Interval>();
  for (const interval of intervals) {
    const hourStartMs = findHourStartMs(interval, timezone);
    const startMs = Math.max(interval.startMs, hourStartMs ?? -Infinity);
    const endMs = Math.min(interval.endMs, (hourStartMs ?? Infinity) + HOUR_MS);
    // Small integers are much faster map keys than strings or milliseconds.
    const key = hourStartMs === undefined ? `${startMs} ${endMs}` : hourStartMs / MINUTE_MS;
    const sum = sumsByKey.get(key) ?? { startMs, endMs, energyWh: 0 };
    sum.startMs = Math.min(sum.startMs, startMs);
    sum.endMs = Math.max(sum.endMs, endMs);
    sum.energyWh += interval.energyWh;
    sumsByKey.set(key, sum);
  }
  return [...sumsByKey.values()].sort(compareRanges);
}

/** Rounds in two steps, so that a sum of 207.49999999999997 for 207.5 gives 208. */
export function roundToWh({ startMs, endMs, energyWh }: Interval): Interval {
  return { startMs, endMs, energyWh: Math.max(0, Math.round(Math.round(energyWh * 1e4) / 1e4)) };
}

/** Adds to `preferred` the intervals of `fallback` that overlap none of its own. */
export function fillGaps(preferred: Interval[], fallback: Interval[]): Interval[] {
  let index = 0;
  let sameRangeCount = 0;
  let conflictCount = 0;
  const additions = fallback.filter((interval) => {
    while ((preferred[index]?.endMs ?? Infinity) <= interval.startMs) index += 1;
    const next = preferred[index];
    if (next && compareRanges(next, interval) === 0) {
      sameRangeCount += 1;
      if (Math.abs(next.energyWh - interval.energyWh) >= 1) conflictCount += 1;
    }
    return !next || next.startMs >= interval.endMs;
  });
  // Two downloads of one meter differ at most in the partial hours at their ends.
  if (conflictCount > Math.max(1, sameRangeCount / 2))
    throw new MeterFileError('file-several-meters');
  return preferred.concat(additions).sort(compareRanges);
}

/** The current day or month ends with the current hour. Some reports pad the rest with zeros. */
export function trimToPresent(series: Series, nowMs: number, timezone: string): Series {
  const limitMs = getLocalHourStartMs(nowMs, timezone) + HOUR_MS;
  const trimmedSeries: Series = {};
  for (const quantity of QUANTITIES) {
    const intervals = series[quantity];
    if (!intervals) continue;
    if (intervals.some(({ startMs, energyWh }) => startMs >= limitMs && energyWh > 0)) {
      throw new MeterFileError('file-future-readings');
    }
    trimmedSeries[quantity] = intervals
      .filter(({ startMs }) => startMs < limitMs)
      .map((interval) => ({ ...interval, endMs: Math.min(interval.endMs, limitMs) }));
  }
  return trimmedSeries;
}
