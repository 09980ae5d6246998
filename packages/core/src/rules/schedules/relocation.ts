import { DAY_MS } from '../../durations.ts';
import type { Schedule } from '../automations/trigger-types.ts';
import { toTimestamp } from '../time.ts';
import type { HomeLocation } from './daily-times.ts';
import { getOccurrence, iterateOccurrences } from './occurrences.ts';

/** More than the offset between any two time zones. */
const LOOKBACK_MS = 2 * DAY_MS;

export interface LocationChange {
  previous: HomeLocation;
  current: HomeLocation;
}

interface ScheduleProgress {
  schedule: Schedule;
  dueAt: string | null;
  lastRunAt: string | null;
}

/**
 * The due time after a change of time zone or coordinates, so that each date has one run. It is in
 * the past if the change jumped over a run, which then counts as late.
 */
export function findRelocatedDueAt(
  { schedule, dueAt, lastRunAt }: ScheduleProgress,
  { previous, current }: LocationChange,
  nowMs: number,
): string | null {
  for (const occurrence of iterateOccurrences(schedule, current, nowMs - LOOKBACK_MS)) {
    const { date, atMs, noRunReason } = occurrence;
    const previousAtMs = getOccurrence(schedule, date, previous)?.atMs ?? atMs;
    const wasPending = dueAt !== null && previousAtMs >= Date.parse(dueAt);
    const hasRun = lastRunAt !== null && previousAtMs <= Date.parse(lastRunAt);
    if (!noRunReason && (wasPending || (atMs > nowMs && !hasRun))) return toTimestamp(atMs);
  }
  return null;
}
