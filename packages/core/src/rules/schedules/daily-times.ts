import type { Home } from '../../api/homes.ts';
import { MINUTE_MS } from '../../durations.ts';
import type { NoRunReason, SunSchedule, TimeSchedule } from '../../model/schedule.ts';
import { toInstantMs, toMinuteOfDay, type LocalDate, type LocalTime } from '../time.ts';
import { getSolarDay } from './sun.ts';

export type HomeLocation = Pick<Home, 'timezone' | 'coordinates'>;

/** One chosen day of a schedule. */
export interface Occurrence {
  date: LocalDate;
  /** For a day without its sun event, the last minute of the day. */
  atMs: number;
  noRunReason: NoRunReason | null;
}

export function getTimeOccurrence(
  { time }: TimeSchedule,
  date: LocalDate,
  { timezone }: HomeLocation,
): Occurrence {
  return { date, atMs: toInstantMs(date, toMinuteOfDay(time), timezone), noRunReason: null };
}

export function getSunOccurrence(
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
