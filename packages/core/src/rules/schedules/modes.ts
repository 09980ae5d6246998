import type { RoutineDraft } from '../../api/calendar.ts';
import type { Device } from '../../api/devices.ts';
import { DAY_MS } from '../../durations.ts';
import type { Action } from '../../model/action.ts';
import { SETPOINT_RANGE } from '../../model/command.ts';
import type { ThermostatMode } from '../../model/schedule.ts';
import { createStep, type Step } from '../automations/steps.ts';
import { getAwayInstants, isCalendarPaused, type CalendarContext } from './away.ts';
import { iterateRoutineOccurrences } from './routines.ts';

/** A week, and a day to spare for a change of the clocks. */
const LOOKBACK_MS = 8 * DAY_MS;
/** For a thermostat with no further slot. */
const MAX_SLOT_MS = 366 * DAY_MS;

interface ModeCalendar extends CalendarContext {
  routines: readonly RoutineDraft[];
}

function listThermostatRoutines(thermostatId: string, { routines }: ModeCalendar): RoutineDraft[] {
  return routines.filter((routine) => routine.thermostatIds.includes(thermostatId));
}

/** The mode of the last slot that starts later than `afterMs`, and no later than `instantMs`. */
function findLatestMode(
  thermostatId: string,
  calendar: ModeCalendar,
  afterMs: number,
  instantMs: number,
): ThermostatMode | null {
  let latestMs = Math.max(afterMs, instantMs - LOOKBACK_MS);
  let latestMode: ThermostatMode | null = null;
  for (const routine of listThermostatRoutines(thermostatId, calendar)) {
    for (const { atMs, noRunReason } of iterateRoutineOccurrences(routine, calendar, latestMs)) {
      if (atMs > instantMs) break;
      if (noRunReason) continue;
      latestMs = atMs;
      latestMode = routine.mode;
    }
  }
  return latestMode;
}

/** The mode that should hold at `instantMs`. Null if neither a routine nor Away sets one. */
export function findCurrentMode(
  thermostatId: string,
  calendar: ModeCalendar,
  instantMs: number,
): ThermostatMode | null {
  if (!calendar.away || !isCalendarPaused(calendar, instantMs)) {
    // A slot that Away skipped counts again once the calendar resumes.
    return findLatestMode(thermostatId, { ...calendar, away: null }, -Infinity, instantMs);
  }
  const { startMs } = getAwayInstants(calendar.away, calendar.timezone);
  return findLatestMode(thermostatId, calendar, startMs - 1, instantMs) ?? 'frost';
}

/**
 * When a mode set at `startMs` gives way to another slot, or to the start of Away. The end of Away
 * does not count, since it can still be postponed. It cancels the waiting modes itself.
 */
export function findSlotEndMs(
  thermostatId: string,
  calendar: ModeCalendar,
  startMs: number,
): number {
  const away = calendar.away && getAwayInstants(calendar.away, calendar.timezone);
  const isPaused = isCalendarPaused(calendar, startMs);
  let endMs = away && away.startMs > startMs ? away.startMs : startMs + MAX_SLOT_MS;
  for (const routine of listThermostatRoutines(thermostatId, calendar)) {
    if (isPaused && !routine.runsWhenAway) continue;
    for (const { atMs, noRunReason } of iterateRoutineOccurrences(routine, calendar, startMs)) {
      if (atMs >= endMs) break;
      if (!noRunReason) endMs = atMs;
    }
  }
  return endMs;
}

/** Sets the nearest temperature that the thermostat accepts, since a mode serves the whole home. */
export function createSetpointAction(
  thermostat: Pick<Device, 'id' | 'traits'>,
  setpointC: number,
): Action {
  const range = thermostat.traits.setpointRange ?? SETPOINT_RANGE;
  const stepC = Math.max(range.stepC, SETPOINT_RANGE.stepC);
  const value = Math.min(range.maxC, Math.max(range.minC, Math.round(setpointC / stepC) * stepC));
  return { deviceId: thermostat.id, command: 'set-setpoint', value, delaySec: 0 };
}

export function createModeStep(
  thermostat: Pick<Device, 'id' | 'traits'>,
  setpointC: number,
  calendar: ModeCalendar,
  startMs: number,
): Step {
  const slotEndMs = findSlotEndMs(thermostat.id, calendar, startMs);
  return { ...createStep(createSetpointAction(thermostat, setpointC)), slotEndMs };
}
