import type { NextRun, NoRunReason } from '../../model/schedule.ts';
import { getScheduleType, type Schedule } from '../automations/trigger-types.ts';
import { addDays, getWeekday, toLocalDateTime, toTimestamp, type LocalDate } from '../time.ts';
import type { HomeLocation, Occurrence } from './daily-times.ts';

/** A year and a week, which outlasts any polar night on any weekday. */
const SEARCH_DAY_COUNT = 373;

/** Returns null if `date` is not one of the schedule's weekdays. */
export function getOccurrence(
  schedule: Schedule,
  date: LocalDate,
  location: HomeLocation,
): Occurrence | null {
  if (!schedule.days.includes(getWeekday(date))) return null;
  return getScheduleType(schedule).getOccurrence(schedule, date, location);
}

/** Yields a year of occurrences, in order, starting with the first that is later than `afterMs`. */
export function* iterateOccurrences(
  schedule: Schedule,
  location: HomeLocation,
  afterMs: number,
): Generator<Occurrence> {
  const today = toLocalDateTime(afterMs, location.timezone).date;
  // Yesterday's sunset plus its offset can still be ahead.
  for (let dayOffset = -1; dayOffset < SEARCH_DAY_COUNT; dayOffset++) {
    const occurrence = getOccurrence(schedule, addDays(today, dayOffset), location);
    if (occurrence && occurrence.atMs > afterMs) yield occurrence;
  }
}

/** The first occurrence that runs, with the reason why the first of all does not. */
export function toNextRun(occurrences: Iterable<Occurrence>): NextRun {
  let reason: NoRunReason | null = null;
  for (const { atMs, noRunReason } of occurrences) {
    if (!noRunReason) return { at: toTimestamp(atMs), reason };
    reason ??= noRunReason;
  }
  return { at: null, reason };
}

/** The server schedules the run that this returns, so an editor's preview always matches. */
export function previewSchedule(
  schedule: Schedule,
  location: HomeLocation,
  afterMs: number,
): NextRun {
  return toNextRun(iterateOccurrences(schedule, location, afterMs));
}
