import { MINUTE_MS } from '../../durations.ts';
import type { AwayPeriod } from '../../model/schedule.ts';
import { toInstantMs, toMinuteOfDay } from '../time.ts';

export interface CalendarContext {
  timezone: string;
  away: AwayPeriod | null;
}

export interface AwayInstants {
  startMs: number;
  /** When routines and thermostat modes resume. Never before `startMs`. */
  resumeMs: number;
  returnMs: number;
}

export function getAwayInstants(away: AwayPeriod, timezone: string): AwayInstants {
  const startMs = toInstantMs(away.startDate, toMinuteOfDay(away.startTime), timezone);
  const returnMs = toInstantMs(away.returnDate, toMinuteOfDay(away.returnTime), timezone);
  const resumeMs = Math.max(startMs, returnMs - away.resumeBeforeMin * MINUTE_MS);
  return { startMs, resumeMs, returnMs };
}

/** True from the start of Away until the return. */
export function isAway({ away, timezone }: CalendarContext, instantMs: number): boolean {
  if (!away) return false;
  const { startMs, returnMs } = getAwayInstants(away, timezone);
  return instantMs >= startMs && instantMs < returnMs;
}

/** True from the start of Away until the calendar resumes, which can be before the return. */
export function isCalendarPaused({ away, timezone }: CalendarContext, instantMs: number): boolean {
  if (!away) return false;
  const { startMs, resumeMs } = getAwayInstants(away, timezone);
  return instantMs >= startMs && instantMs < resumeMs;
}
