import { SECOND_MS } from '../durations.ts';
import type { DeviceCommand } from '../model/command.ts';
import type { DeviceState } from '../model/device.ts';
import { getMaxEffectDurationMs } from './automations/causes.ts';
import { getTargetPosition, isSwitchOff, isSwitchOn } from './devices.ts';

/** The hub dates its own commands, and its clock can be slightly ahead of the server's. */
const CLOCK_TOLERANCE_MS = SECOND_MS;
const POSITION_TOLERANCE_PCT = 5;

export interface SentCommand {
  command: DeviceCommand;
  sentAtMs: number;
  expiresAtMs: number;
}

function hasChanged<Value>(
  previous: Value | null | undefined,
  current: Value | null | undefined,
): current is Value {
  const isKnown = (value: unknown) => value !== null && value !== undefined;
  return isKnown(previous) && isKnown(current) && previous !== current;
}

/** The command that leads from `previous` to `current`. A first known value is no change. */
export function findEquivalentCommand(
  previous: DeviceState,
  { on, level, position, setpoint }: DeviceState,
): DeviceCommand | null {
  if (hasChanged(previous.on, on)) return { command: on ? 'on' : 'off' };
  if (on && hasChanged(previous.level, level)) return { command: 'set-level', value: level };
  if (hasChanged(previous.position, position)) {
    if (position === 0) return { command: 'close' };
    return position === 100 ? { command: 'open' } : { command: 'set-position', value: position };
  }
  // A valve that takes its pending setpoint only confirms an earlier command.
  if (hasChanged(previous.setpoint, setpoint) && setpoint !== previous.pendingSetpoint) {
    return { command: 'set-setpoint', value: setpoint };
  }
  return null;
}

function hasSameTarget(first: DeviceCommand, second: DeviceCommand): boolean {
  if (first.command === 'set-setpoint') return first.value === second.value;
  const [firstPosition, secondPosition] = [first, second].map(getTargetPosition);
  if (firstPosition === undefined || secondPosition === undefined) return false;
  return Math.abs(firstPosition - secondPosition) <= POSITION_TOLERANCE_PCT;
}

/** Whether a command can have caused `change`, whose first report arrived at `startMs`. */
export function canExplainChange(
  { command, sentAtMs, expiresAtMs }: SentCommand,
  change: DeviceCommand,
  startMs: number,
): boolean {
  const effectEndMs = expiresAtMs + getMaxEffectDurationMs(command);
  if (startMs < sentAtMs - CLOCK_TOLERANCE_MS || startMs > effectEndMs) return false;
  if (isSwitchOn(command)) return isSwitchOn(change);
  if (isSwitchOff(command)) return change.command !== 'on';
  // A prompt reaction can miss its target: a cover meets an obstacle, or a thermostat rounds.
  return startMs <= expiresAtMs || hasSameTarget(command, change);
}
