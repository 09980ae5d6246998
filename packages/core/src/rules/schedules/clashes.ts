import type { RoutineDraft } from '../../api/calendar.ts';
import type { Scenario } from '../../api/scenarios.ts';
import type { Action } from '../../model/action.ts';
import type { ModeSetpoints } from '../../model/schedule.ts';
import { toMinuteOfDay } from '../time.ts';

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Another routine that sends these devices a different command in the same minute. */
interface RoutineClash {
  routineId: string;
  deviceIds: string[];
}

interface ClashContext {
  /** The home's routines, without the one that is being saved. */
  otherRoutines: readonly (RoutineDraft & { id: string })[];
  scenarios: readonly Pick<Scenario, 'id' | 'actions'>[];
  modeSetpoints: ModeSetpoints;
}

function listActions(routine: RoutineDraft, { scenarios, modeSetpoints }: ClashContext): Action[] {
  const { mode, scenarioId, thermostatIds } = routine;
  if (!mode) return scenarios.find(({ id }) => id === scenarioId)?.actions ?? [];
  const command = { command: 'set-setpoint', value: modeSetpoints[mode], delaySec: 0 } as const;
  return thermostatIds.map((deviceId) => ({ deviceId, ...command }));
}

/** The last action that each device receives in each minute of the week, delays included. */
function indexActionsBySlot(routine: RoutineDraft, context: ClashContext): Map<string, Action> {
  const actionsBySlot = new Map<string, Action>();
  if (!routine.enabled) return actionsBySlot;

  let elapsedSec = 0;
  for (const action of listActions(routine, context)) {
    elapsedSec += action.delaySec;
    const minuteOfDay = toMinuteOfDay(routine.time) + Math.floor(elapsedSec / 60);
    for (const day of routine.days) {
      const minuteOfWeek = (day * MINUTES_PER_DAY + minuteOfDay) % MINUTES_PER_WEEK;
      actionsBySlot.set(`${action.deviceId}:${minuteOfWeek}`, action);
    }
  }
  return actionsBySlot;
}

function isSameCommand(first: Action, second: Action): boolean {
  return first.command === second.command && (first.value ?? null) === (second.value ?? null);
}

/** Finds the routines that send a device a different command in the same minute as `draft`. */
export function findRoutineClashes(draft: RoutineDraft, context: ClashContext): RoutineClash[] {
  const draftActionsBySlot = indexActionsBySlot(draft, context);
  return context.otherRoutines.flatMap((routine) => {
    const deviceIds = new Set<string>();
    for (const [slot, action] of indexActionsBySlot(routine, context)) {
      const draftAction = draftActionsBySlot.get(slot);
      if (draftAction && !isSameCommand(draftAction, action)) deviceIds.add(action.deviceId);
    }
    return deviceIds.size > 0 ? [{ routineId: routine.id, deviceIds: [...deviceIds] }] : [];
  });
}
