import type { Calendar, Routine } from '@home-energy/core/api/calendar';
import { ALL_WEEKDAYS, type ThermostatMode } from '@home-energy/core/model/schedule';
import { getAwayInstants } from '@home-energy/core/rules/schedules/away';
import { findCurrentMode } from '@home-energy/core/rules/schedules/modes';
import {
  getRoutineOccurrence,
  type RoutineOccurrence,
} from '@home-energy/core/rules/schedules/routines';
import {
  addDays,
  getLocalDayRange,
  getWeekday,
  toLocalDateTime,
  type LocalDate,
  type TimeRange,
} from '@home-energy/core/rules/time';

export const MINUTES_PER_DAY = 24 * 60;

type HomeCalendar = Calendar & { timezone: string };

/** A part of one day, in wall-clock minutes. */
export interface DaySpan {
  startMinute: number;
  endMinute: number;
}

interface ModeSpan extends DaySpan {
  mode: ThermostatMode;
}

export interface Slot extends RoutineOccurrence {
  routine: Routine;
}

export interface CalendarDay {
  date: LocalDate;
  /** In order of time, including those that are skipped. */
  slots: Slot[];
  modeSpans: ModeSpan[];
  awaySpan: DaySpan | null;
}

interface ModeChange {
  atMs: number;
  mode: ThermostatMode | null;
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - getWeekday(date));
}

function listWeekDates(date: LocalDate): LocalDate[] {
  return ALL_WEEKDAYS.map((weekday) => addDays(getWeekStart(date), weekday - 1));
}

function listSlots(calendar: HomeCalendar, date: LocalDate): Slot[] {
  return calendar.routines.flatMap((routine) => {
    const occurrence = getRoutineOccurrence(routine, date, calendar);
    return occurrence ? [{ ...occurrence, routine }] : [];
  });
}

function clipToDay(range: TimeRange, date: LocalDate, timezone: string): DaySpan | null {
  const day = getLocalDayRange(date, timezone);
  const startMs = Math.max(range.startMs, day.startMs);
  const endMs = Math.min(range.endMs, day.endMs);
  if (startMs >= endMs) return null;
  return {
    startMinute: toLocalDateTime(startMs, timezone).minuteOfDay,
    endMinute: endMs === day.endMs ? MINUTES_PER_DAY : toLocalDateTime(endMs, timezone).minuteOfDay,
  };
}

function listModeChanges(
  calendar: HomeCalendar,
  thermostatId: string,
  dates: LocalDate[],
): ModeChange[] {
  const routines = calendar.routines.filter(({ thermostatIds }) =>
    thermostatIds.includes(thermostatId),
  );
  const changes = dates
    .flatMap((date) => listSlots({ ...calendar, routines }, date))
    .filter(({ noRunReason }) => !noRunReason)
    .map(({ atMs, routine }) => ({ atMs, mode: routine.mode }));

  if (calendar.away) {
    const { startMs, resumeMs } = getAwayInstants(calendar.away, calendar.timezone);
    changes.push(
      { atMs: startMs, mode: 'frost' },
      { atMs: resumeMs, mode: findCurrentMode(thermostatId, calendar, resumeMs) },
    );
  }
  changes.sort((first, second) => first.atMs - second.atMs);
  return changes.filter(({ mode }, index) => mode !== changes[index - 1]?.mode);
}

function listModeSpans(changes: ModeChange[], date: LocalDate, timezone: string): ModeSpan[] {
  return changes.flatMap(({ atMs, mode }, index) => {
    const range = { startMs: atMs, endMs: changes[index + 1]?.atMs ?? Infinity };
    const span = clipToDay(range, date, timezone);
    return span && mode ? [{ ...span, mode }] : [];
  });
}

/** Monday to Sunday of the week that contains `date`, with the modes of one thermostat. */
export function buildWeek(
  calendar: HomeCalendar,
  date: LocalDate,
  thermostatId: string | undefined,
): CalendarDay[] {
  const { timezone } = calendar;
  const weekDates = listWeekDates(date);
  // Monday starts in the mode that the week before left.
  const modeDates = [...listWeekDates(addDays(date, -7)), ...weekDates];
  const modeChanges = thermostatId ? listModeChanges(calendar, thermostatId, modeDates) : [];
  const away = calendar.away && getAwayInstants(calendar.away, timezone);

  return weekDates.map((weekDate) => ({
    date: weekDate,
    slots: listSlots(calendar, weekDate),
    modeSpans: listModeSpans(modeChanges, weekDate, timezone),
    awaySpan:
      away && clipToDay({ startMs: away.startMs, endMs: away.returnMs }, weekDate, timezone),
  }));
}
