import { appendToGroup } from '@home-energy/core/append-to-group';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@home-energy/core/durations';
import {
  getLocalDayRange,
  listInstantsMs,
  toInstantMs,
  toLocalDateTime,
  type LocalDate,
} from '@home-energy/core/rules/time';
import type { ClockTime, DatedRow } from './dated-rows.ts';
import type { Layout } from './layout.ts';

export interface TimedRow {
  row: DatedRow;
  instantMs: number;
}

/** The instants that a clock time can mean: two in the repeated autumn hour, otherwise one. */
export function listCandidatesMs(time: ClockTime, timezone: string): number[] {
  if (time.utcOffsetMs !== undefined) return [toWallClockMs(time) - time.utcOffsetMs];
  const instantsMs = listInstantsMs(time.date, time.minuteOfDay, timezone);
  return instantsMs.length > 0 ? instantsMs : [toInstantMs(time.date, time.minuteOfDay, timezone)];
}

function toWallClockMs({ date, minuteOfDay }: ClockTime): number {
  return Date.parse(date) + Math.round(minuteOfDay * MINUTE_MS);
}

function isNewestFirst(rows: DatedRow[]): boolean {
  const [first, last] = [rows[0], rows.at(-1)];
  return !!first && !!last && toWallClockMs(first.timestamp) > toWallClockMs(last.timestamp);
}

/** In time order, a repeated clock time is summer time at first and winter time the next time. */
function resolveClockTimes(rows: DatedRow[], timezone: string): TimedRow[] {
  const seenSummerInstantsMs = new Set<number>();
  return (isNewestFirst(rows) ? rows.toReversed() : rows).map((row) => {
    const [instantMs = NaN, winterInstantMs] = listCandidatesMs(row.timestamp, timezone);
    if (winterInstantMs === undefined) return { row, instantMs };
    if (seenSummerInstantsMs.delete(instantMs)) return { row, instantMs: winterInstantMs };
    seenSummerInstantsMs.add(instantMs);
    return { row, instantMs };
  });
}

/** Gives the start of each labelled hour. */
function resolveHourLabels(rows: DatedRow[], anchor: Layout['anchor'], timezone: string) {
  const rowsByDate = new Map<LocalDate, DatedRow[]>();
  for (const row of rows) appendToGroup(rowsByDate, row.timestamp.date, row);

  return [...rowsByDate].flatMap(([date, dayRows]) => {
    const { startMs, endMs } = getLocalDayRange(date, timezone);
    // Providers label a clock-change day in several ways, which all agree on the order of its rows.
    const isCompleteChangeDay =
      endMs - startMs !== DAY_MS && dayRows.length * HOUR_MS === endMs - startMs;
    const countsElapsedHours =
      anchor === 'hour-number' || dayRows.some((row) => row.timestamp.minuteOfDay > 24 * 60);

    return dayRows
      .toSorted((left, right) => left.timestamp.minuteOfDay - right.timestamp.minuteOfDay)
      .map((row, index): TimedRow => {
        const startMinute = row.timestamp.minuteOfDay - 60;
        if (isCompleteChangeDay) return { row, instantMs: startMs + index * HOUR_MS };
        if (countsElapsedHours) return { row, instantMs: startMs + startMinute * MINUTE_MS };
        return { row, instantMs: toInstantMs(date, startMinute, timezone) };
      });
  });
}

function snapToMidnight({ row, instantMs }: TimedRow, timezone: string): TimedRow {
  const { date } = toLocalDateTime(instantMs + DAY_MS / 2, timezone);
  return { row, instantMs: toInstantMs(date, 0, timezone) };
}

/** Gives each row of one series its instant, and sorts them oldest first. */
export function resolveInstants(
  rows: DatedRow[],
  anchor: Layout['anchor'],
  timezone: string,
): TimedRow[] {
  const timedRows =
    anchor === 'hour-number' || anchor === 'hour-ending'
      ? resolveHourLabels(rows, anchor, timezone)
      : resolveClockTimes(rows, timezone);
  timedRows.sort((left, right) => left.instantMs - right.instantMs);
  return anchor === 'midnight-counter'
    ? timedRows.map((row) => snapToMidnight(row, timezone))
    : timedRows;
}
