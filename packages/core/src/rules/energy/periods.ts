import { DAY_MS } from '../../durations.ts';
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

/** The months of a year, or the days of a month. */
export function listSubperiods(period: Period): Period[] {
  const unit = period.unit === 'year' ? 'month' : 'day';
  const { startDate, endDate } = getPeriodDates(period);
  const subperiods: Period[] = [];
  for (let date = startDate; date < endDate; date = addUnits(date, unit, 1)) {
    subperiods.push({ unit, startDate: date });
  }
  return subperiods;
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

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dates = [];
  for (let date = startDate; date < endDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** If the ranges share no day, the result ends before it starts. */
export function intersectDates(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}

/** Consecutive ranges of at most `maxDayCount` days. */
export function splitDates(dates: DateRange, maxDayCount: number): DateRange[] {
  const parts = [];
  for (let date = dates.startDate; date < dates.endDate; date = addDays(date, maxDayCount)) {
    parts.push(intersectDates(dates, { startDate: date, endDate: addDays(date, maxDayCount) }));
  }
  return parts;
}

export function selectDays<Day extends { date: LocalDate }>(
  days: readonly Day[],
  { startDate, endDate }: DateRange,
): Day[] {
  return days.filter(({ date }) => date >= startDate && date < endDate);
}
