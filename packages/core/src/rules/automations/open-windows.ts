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

/** Whether a window is open now, and closing it would run the automation. */
function awaitsClosing({ trigger, conditions }: CalendarAutomation, readings: HomeReadings) {
  if (trigger.type !== 'device') return false;
  const firesOnClosing = trigger.state.field === 'open' && !trigger.state.equals;
  return (
    firesOnClosing &&
    observeDevice(trigger, readings) === 'clear' &&
    conditions
      .filter((condition) => condition.type === 'device')
      .every((condition) => observeDevice(condition, readings) === 'match')
  );
}

/** Skips a mode that would raise the heating, if an automation sets it once a window closes. */
export function skipIfWindowOpen(step: Step, context: WindowContext): Step {
  const { deviceId, command, value } = step.action;
  const setpointC = getTargetSetpointC(context.devicesById.get(deviceId)?.state ?? {});
  if (command !== 'set-setpoint' || setpointC === undefined || value <= setpointC) return step;

  const isWindowOpen = context.automations
    .filter(({ actions }) => actions.some((action) => action.deviceId === deviceId))
    .some((automation) => awaitsClosing(automation, context));
  return isWindowOpen ? { ...step, status: 'skipped', reason: 'window-open' } : step;
}
