import type { Home } from '../../api/homes.ts';
import { MINUTE_MS } from '../../durations.ts';
import { TRIGGER_INPUTS, type Trigger } from '../../model/automation.ts';
import type { NextRun, NoRunReason, Schedule, SunSchedule } from '../../model/schedule.ts';
import {
  addDays,
  getWeekday,
  toInstantMs,
  toLocalDateTime,
  toMinuteOfDay,
  toTimestamp,
  type LocalDate,
  type LocalTime,
} from '../time.ts';
import { getSolarDay } from './sun.ts';

/** A year and a week, which outlasts any polar night on any weekday. */
const SEARCH_DAY_COUNT = 373;

export type HomeLocation = Pick<Home, 'timezone' | 'coordinates'>;

/** One chosen day of a schedule. */
export interface Occurrence {
  date: LocalDate;
  /** For a day without its sun event, the last minute of the day. */
  atMs: number;
  noRunReason: NoRunReason | null;
}

export function isSchedule(trigger: Trigger): trigger is Schedule {
  return TRIGGER_INPUTS[trigger.type] === 'clock';
}

function getSunOccurrence(
  schedule: SunSchedule,
  date: LocalDate,
  { timezone, coordinates }: HomeLocation,
): Occurrence {
  const resolveTimeMs = (time: LocalTime) => toInstantMs(date, toMinuteOfDay(time), timezone);
  if (!coordinates) return { date, atMs: resolveTimeMs('23:59'), noRunReason: 'no-coordinates' };

  const solarDay = getSolarDay(resolveTimeMs('12:00'), coordinates);
  const eventMs = solarDay.eventsMs[schedule.event];
  if (eventMs === null) {
    const noRunReason = solarDay.isPolarNight ? 'polar-night' : 'polar-day';
    return { date, atMs: resolveTimeMs('23:59'), noRunReason };
  }

  let atMs = eventMs + schedule.offsetMin * MINUTE_MS;
  if (schedule.notBefore) atMs = Math.max(atMs, resolveTimeMs(schedule.notBefore));
  if (schedule.notAfter) atMs = Math.min(atMs, resolveTimeMs(schedule.notAfter));
  return { date, atMs, noRunReason: null };
}

/** Returns null if `date` is not one of the schedule's weekdays. */
export function getOccurrence(
  schedule: Schedule,
  date: LocalDate,
  location: HomeLocation,
): Occurrence | null {
  if (!schedule.days.includes(getWeekday(date))) return null;
  if (schedule.type === 'sun') return getSunOccurrence(schedule, date, location);
  const atMs = toInstantMs(date, toMinuteOfDay(schedule.time), location.timezone);
  return { date, atMs, noRunReason: null };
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
