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

/** One movement, merged from a device's reports. */
export interface ReportedChange {
  /** What would have led to the same state. */
  command: DeviceCommand;
  /** The state before the first report. */
  startState: DeviceState;
  /** When the first report arrived. */
  startMs: number;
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

/** Whether `change` ends at the target of `command` or, for a cover, on the way there. */
function approachesTarget(command: DeviceCommand, change: ReportedChange): boolean {
  if (command.command === 'set-setpoint') return command.value === change.command.value;
  const targetPosition = getTargetPosition(command);
  const endPosition = getTargetPosition(change.command);
  if (targetPosition === undefined || endPosition === undefined) return false;

  const startPosition = change.startState.position ?? endPosition;
  const remainingPct = targetPosition - endPosition;
  const isOnTheWay = Math.sign(endPosition - startPosition) === Math.sign(remainingPct);
  return isOnTheWay || Math.abs(remainingPct) <= POSITION_TOLERANCE_PCT;
}

export function canExplainChange(
  { command, sentAtMs, expiresAtMs }: SentCommand,
  change: ReportedChange,
): boolean {
  const { startMs } = change;
  const effectEndMs = expiresAtMs + getMaxEffectDurationMs(command);
  if (startMs < sentAtMs - CLOCK_TOLERANCE_MS || startMs > effectEndMs) return false;
  if (isSwitchOn(command)) return isSwitchOn(change.command);
  if (isSwitchOff(command)) return change.command.command !== 'on';
  // A prompt reaction can miss its target: a cover meets an obstacle, or a thermostat rounds.
  return startMs <= expiresAtMs || approachesTarget(command, change);
}
