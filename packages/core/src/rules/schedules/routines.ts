import type { DayCopy, RoutineDraft } from '../../api/calendar.ts';
import { ALL_WEEKDAYS, type NextRun } from '../../model/schedule.ts';
import type { LocalDate } from '../time.ts';
import { isCalendarPaused, type CalendarContext } from './away.ts';
import type { Occurrence } from './daily-times.ts';
import { getOccurrence, iterateOccurrences, toNextRun } from './occurrences.ts';

export type RoutineTiming = Pick<
  RoutineDraft,
  'days' | 'time' | 'exceptions' | 'runsWhenAway' | 'enabled'
>;

export interface RoutineOccurrence extends Occurrence {
  noRunReason: 'disabled' | 'exception' | 'away' | null;
}

function getNoRunReason(
  routine: RoutineTiming,
  { date, atMs }: Occurrence,
  context: CalendarContext,
): RoutineOccurrence['noRunReason'] {
  if (!routine.enabled) return 'disabled';
  if (routine.exceptions.some(({ from, to }) => from <= date && date <= to)) return 'exception';
  if (!routine.runsWhenAway && isCalendarPaused(context, atMs)) return 'away';
  return null;
}

/** What a week view shows for one date. Null if that is not one of the routine's weekdays. */
export function getRoutineOccurrence(
  routine: RoutineTiming,
  date: LocalDate,
  context: CalendarContext,
): RoutineOccurrence | null {
  const location = { timezone: context.timezone, coordinates: null };
  const occurrence = getOccurrence({ ...routine, type: 'time' }, date, location);
  return occurrence && { ...occurrence, noRunReason: getNoRunReason(routine, occurrence, context) };
}

/** Yields the occurrences later than `afterMs` in order, including those that are skipped. */
export function* iterateRoutineOccurrences(
  routine: RoutineTiming,
  context: CalendarContext,
  afterMs: number,
): Generator<RoutineOccurrence> {
  const location = { timezone: context.timezone, coordinates: null };
  for (const occurrence of iterateOccurrences({ ...routine, type: 'time' }, location, afterMs)) {
    yield { ...occurrence, noRunReason: getNoRunReason(routine, occurrence, context) };
  }
}

export function previewRoutine(
  routine: RoutineTiming,
  context: CalendarContext,
  afterMs: number,
): NextRun {
  if (!routine.enabled) return { at: null, reason: 'disabled' };
  return toNextRun(iterateRoutineOccurrences(routine, context, afterMs));
}

/** The weekdays of a routine once `toDays` are copies of `fromDay`. With none, it is deleted. */
export function applyDayCopy(days: readonly number[], { fromDay, toDays }: DayCopy): number[] {
  return ALL_WEEKDAYS.filter((day) => days.includes(toDays.includes(day) ? fromDay : day));
}
