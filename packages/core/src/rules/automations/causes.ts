import { MINUTE_MS } from '../../durations.ts';
import type { StateField } from '../../model/automation.ts';
import { COMMAND_TIMEOUT_MS, type DeviceCommand } from '../../model/command.ts';
import type { DeviceState } from '../../model/device.ts';
import { isCoverCommand } from '../devices.ts';

export const MAX_COVER_TRAVEL_MS = 3 * MINUTE_MS;
export const MAX_VALVE_SLEEP_MS = 15 * MINUTE_MS;

/** A change of any other field, such as a temperature, is never put down to a command. */
export const COMMANDED_FIELDS: readonly StateField[] = ['on', 'level', 'position', 'setpoint'];

/** How long after a command the reports of its device can still be its effect. */
export function getMaxEffectDurationMs(command: DeviceCommand): number {
  if (command.command === 'set-setpoint') return MAX_VALVE_SLEEP_MS;
  return isCoverCommand(command) ? MAX_COVER_TRAVEL_MS : COMMAND_TIMEOUT_MS;
}

/** Whether the report that led to `current` is the last that `command` can have caused. */
export function isEffectComplete(
  { command, value }: DeviceCommand,
  previous: DeviceState,
  current: DeviceState,
): boolean {
  const hasStoppedAt = (targetPosition?: number) =>
    !current.motion && (previous.motion !== undefined || current.position === targetPosition);

  switch (command) {
    case 'on':
    case 'off':
      return current.on === (command === 'on');
    case 'set-level':
      return value === 0 ? current.on === false : current.on === true && current.level === value;
    case 'set-setpoint':
      return current.setpoint === value;
    case 'open':
      return hasStoppedAt(100);
    case 'close':
      return hasStoppedAt(0);
    case 'set-position':
      return hasStoppedAt(value);
    case 'favourite':
      return hasStoppedAt();
    case 'stop':
      return !current.motion;
  }
}

/** The automations that would form a loop if `automationId` ran again in `chain`. */
export function listLoopMembers(chain: readonly string[], automationId: string): string[] {
  const index = chain.indexOf(automationId);
  return index === -1 ? [] : chain.slice(index);
}
