import { DAY_MS, HOUR_MS } from '../../durations.ts';
import {
  addDays,
  toInstantMs,
  toLocalDateTime,
  toTimestamp,
  type LocalDate,
  type TimeRange,
} from '../time.ts';

export const PERIOD_UNITS = ['day', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** A calendar day, month or year in the home's time zone. */
export interface Period {
  unit: PeriodUnit;
  startDate: LocalDate;
}

export interface DateRange {
  startDate: LocalDate;
  /** Exclusive. */
  endDate: LocalDate;
}

/** One bar of a chart. `date` is the local day on which it starts. */
export interface Bucket extends TimeRange {
  date: LocalDate;
}

/** The period that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: LocalDate): Period {
  const startDates = {
    day: date,
    month: `${date.slice(0, 7)}-01`,
    year: `${date.slice(0, 4)}-01-01`,
  };
  return { unit, startDate: startDates[unit] };
}

/** A day that the resulting month lacks becomes its last day. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const start = new Date(date);
  const year = start.getUTCFullYear();
  const monthIndex = start.getUTCMonth() + monthCount;
  const sameDayMs = Date.UTC(year, monthIndex, start.getUTCDate());
  const lastDayMs = Date.UTC(year, monthIndex + 1, 0);
  return toTimestamp(Math.min(sameDayMs, lastDayMs)).slice(0, 10);
}

export function addUnits(date: LocalDate, unit: PeriodUnit, count: number): LocalDate {
  if (unit === 'day') return addDays(date, count);
  return addMonths(date, unit === 'month' ? count : count * 12);
}

export function shiftPeriod({ unit, startDate }: Period, count: number): Period {
  return { unit, startDate: addUnits(startDate, unit, count) };
}

export function getPeriodDates(period: Period): DateRange {
  return { startDate: period.startDate, endDate: shiftPeriod(period, 1).startDate };
}

export function toTimeRange({ startDate, endDate }: DateRange, timezone: string): TimeRange {
  return { startMs: toInstantMs(startDate, 0, timezone), endMs: toInstantMs(endDate, 0, timezone) };
}

/** The local days that `range` overlaps. */
export function toDateRange({ startMs, endMs }: TimeRange, timezone: string): DateRange {
  return {
    startDate: toLocalDateTime(startMs, timezone).date,
    endDate: addDays(toLocalDateTime(endMs - 1, timezone).date, 1),
  };
}

export function countDays({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** The hours of a day (23, 24 or 25), the days of a month or the months of a year. */
export function listBuckets(period: Period, timezone: string): Bucket[] {
  const range = toTimeRange(getPeriodDates(period), timezone);
  const buckets: Bucket[] = [];
  let date = period.startDate;
  let startMs = range.startMs;
  while (startMs < range.endMs) {
    const nextDate =
      period.unit === 'day' ? date : addUnits(date, period.unit === 'month' ? 'day' : 'month', 1);
    const endMs =
      period.unit === 'day'
        ? Math.min(range.endMs, startMs + HOUR_MS)
        : toInstantMs(nextDate, 0, timezone);
    buckets.push({ date, startMs, endMs });
    date = nextDate;
    startMs = endMs;
  }
  return buckets;
}
