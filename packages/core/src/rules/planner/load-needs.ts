import type { FlexibleLoad, ReportedStatus } from '../../api/planner.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../durations.ts';
import {
  getRequiredRunMs,
  getRequiredWh,
  getRunPowerW,
  type LoadDefinition,
} from '../../model/flexible-load.ts';
import { clampToRange } from '../../numbers.ts';
import { getAwayInstants, type CalendarContext } from '../schedules/away.ts';
import { getOverlapMs, sortByStart } from '../time-ranges.ts';
import type { TimeRange } from '../time.ts';
import type { Override } from './overrides.ts';
import { hasCycleStarted, toEnergyWh } from './quantities.ts';
import { getCountedRunMs } from './task-progress.ts';
import type { LoadNeed } from './types.ts';
import { listUpcomingWindows } from './upcoming-windows.ts';

/** Spare time in the window that reheats a tank before the return from Away. */
const REHEAT_MARGIN_MS = HOUR_MS;
/** A deadline up to this long after the start of Away moves forward to the departure. */
const EARLY_DEPARTURE_MS = 5 * HOUR_MS;

/** The part of Away in which the load's daily windows do not apply. */
export function findAwayPause(
  definition: LoadDefinition,
  { away, timezone }: CalendarContext,
): TimeRange | null {
  if (!away || definition.runsWhileAway) return null;
  const { startMs, resumeMs, returnMs } = getAwayInstants(away, timezone);
  return { startMs, endMs: definition.applianceType === 'water-heater' ? returnMs : resumeMs };
}

/** Undefined for a window whose need falls away with `pause`. */
function applyPause(window: TimeRange, pause: TimeRange): TimeRange | undefined {
  const { startMs, endMs } = window;
  const opensBeforePause = startMs < pause.startMs;
  if (endMs > pause.endMs) {
    return opensBeforePause ? window : { startMs: Math.max(startMs, pause.endMs), endMs };
  }
  const isNeededBeforeLeaving = opensBeforePause && endMs <= pause.startMs + EARLY_DEPARTURE_MS;
  return isNeededBeforeLeaving ? { startMs, endMs: Math.min(endMs, pause.startMs) } : undefined;
}

function listWindows(definition: LoadDefinition, calendar: CalendarContext, nowMs: number) {
  const dailyWindows = listUpcomingWindows(definition.window, nowMs, calendar.timezone);
  const pause = findAwayPause(definition, calendar);
  if (!pause) return dailyWindows;

  const windows = dailyWindows
    .flatMap((window) => applyPause(window, pause) ?? [])
    .filter(({ endMs }) => endMs > nowMs);
  const reheatMs = getRequiredRunMs(definition) + REHEAT_MARGIN_MS;
  const reheat = { startMs: Math.max(pause.startMs, pause.endMs - reheatMs), endMs: pause.endMs };
  const needsReheat =
    definition.applianceType === 'water-heater' &&
    getOverlapMs(reheat, { startMs: nowMs, endMs: nowMs + DAY_MS }) > 0 &&
    windows.every((window) => getOverlapMs(window, reheat) === 0);
  return needsReheat ? sortByStart([...windows, reheat]) : windows;
}

/** The run time in `window`: what the hub last reported, and the time since then. */
function getRunMs(status: ReportedStatus | null, window: TimeRange, nowMs: number): number {
  if (!status) return 0;
  const reportedMs = getCountedRunMs(status.progress, window.endMs);
  const sinceReport = { startMs: status.reportedAtMs, endMs: nowMs };
  return reportedMs + (status.isOn && !status.isIdle ? getOverlapMs(sinceReport, window) : 0);
}

/** One need for each of the load's windows in the next 24 hours, in order. */
export function listLoadNeeds(
  { deviceId, definition, status }: Pick<FlexibleLoad, 'deviceId' | 'definition' | 'status'>,
  calendar: CalendarContext,
  nowMs: number,
): LoadNeed[] {
  const powerW = getRunPowerW(definition);
  const interruptible = definition.mode === 'interruptible';
  return listWindows(definition, calendar, nowMs).map((window) => ({
    loadId: deviceId,
    powerW,
    peakPowerW: definition.powerW,
    interruptible,
    window,
    requiredWh: getRequiredWh(definition),
    deliveredWh: toEnergyWh(powerW, getRunMs(status, window, nowMs)),
    minOnMs: definition.minOnMinutes * MINUTE_MS,
  }));
}

/** What is left to plan of `need` once `override` has run its course. */
export function deductOverride(need: LoadNeed, override: Override | null, nowMs: number): LoadNeed {
  if (!override || hasCycleStarted(need)) return need;
  const { startMs, endMs } = need.window;
  const overrideMs = getOverlapMs({ startMs: nowMs, endMs: override.endMs }, need.window);
  return {
    ...need,
    window: { startMs: clampToRange(override.endMs, startMs, endMs), endMs },
    deliveredWh: need.deliveredWh + (override.isOn ? toEnergyWh(need.powerW, overrideMs) : 0),
  };
}
