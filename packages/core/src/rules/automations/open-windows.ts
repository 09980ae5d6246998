import type { Action } from '../../model/action.ts';
import { getTargetSetpointC } from '../devices.ts';
import { observeDevice, type HomeReadings } from './readings.ts';
import type { Step } from './steps.ts';
import type { AutomationClauses } from './trigger-types.ts';

type CalendarAutomation = AutomationClauses & { actions: readonly Action[] };

export interface WindowContext extends HomeReadings {
  /** The enabled automations that follow the calendar. */
  automations: readonly CalendarAutomation[];
}

/** Whether a window is open now, and closing it at any later time would run the automation. */
function awaitsClosing({ trigger, conditions }: CalendarAutomation, readings: HomeReadings) {
  if (trigger.type !== 'device') return false;
  const firesOnClosing = trigger.state.field === 'open' && !trigger.state.equals;
  return (
    firesOnClosing &&
    observeDevice(trigger, readings) === 'clear' &&
    conditions.every(
      (condition) => condition.type === 'device' && observeDevice(condition, readings) === 'match',
    )
  );
}

/** The action that an automation takes on the thermostat once an open window closes. */
export function findActionOnClosing(
  thermostatId: string,
  context: WindowContext,
): Action | undefined {
  const isForThermostat = ({ deviceId }: Action) => deviceId === thermostatId;
  const automation = context.automations.find(
    (candidate) => candidate.actions.some(isForThermostat) && awaitsClosing(candidate, context),
  );
  return automation?.actions.find(isForThermostat);
}

/** Skips a mode that would raise the heating, if an automation sets it once a window closes. */
export function skipIfWindowOpen(step: Step, context: WindowContext): Step {
  const { deviceId, command, value } = step.action;
  const setpointC = getTargetSetpointC(context.devicesById.get(deviceId)?.state ?? {});
  const raisesHeating = command === 'set-setpoint' && setpointC !== undefined && value > setpointC;
  if (!raisesHeating || !findActionOnClosing(deviceId, context)) return step;
  return { ...step, status: 'skipped', reason: 'window-open' };
}
