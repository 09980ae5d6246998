import { DAY_MS, MINUTE_MS } from '../../durations.ts';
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
import type { LivePower, Plan } from './types.ts';

const MIN_REPLAN_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_FORECAST_ERROR_W = 500;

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

/** True once the plan's first slot is over, or when the live meter disagrees with its forecast. */
export function isPlanStale(plan: Pick<Plan, 'slots'>, nowMs: number, live?: LivePower): boolean {
  const [slot] = plan.slots;
  if (!slot || nowMs >= slot.endMs) return true;
  if (!live || nowMs - slot.startMs < MIN_REPLAN_INTERVAL_MS) return false;
  const errorW = live.baseW - live.producedW - (slot.expectedBaseW - slot.expectedProducedW);
  return Math.abs(errorW) > MAX_FORECAST_ERROR_W;
}
