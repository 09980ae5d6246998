import { DAY_MS } from '../../durations.ts';
import { getOverlapMs } from '../time-ranges.ts';
import {
  addDays,
  getWeekday,
  toInstantMs,
  toLocalDateTime,
  toMinuteOfDay,
  type TimeRange,
  type TimeWindow,
} from '../time.ts';

/** The occurrences of a daily window that overlap the next 24 hours: one `LoadNeed` each. */
export function listUpcomingWindows(
  window: TimeWindow,
  nowMs: number,
  timezone: string,
): TimeRange[] {
  const today = toLocalDateTime(nowMs, timezone).date;
  const startMinute = toMinuteOfDay(window.start);
  const endMinute = toMinuteOfDay(window.end);
  return [addDays(today, -1), today, addDays(today, 1)]
    .filter((date) => window.days?.includes(getWeekday(date)) ?? true)
    .map((date) => ({
      startMs: toInstantMs(date, startMinute, timezone),
      endMs: toInstantMs(endMinute <= startMinute ? addDays(date, 1) : date, endMinute, timezone),
    }))
    .filter((range) => getOverlapMs(range, { startMs: nowMs, endMs: nowMs + DAY_MS }) > 0);
}
