import type { DeviceState } from '@home-energy/core/model/device';
import type { OverkizDevice } from './messages.ts';

/** Closures that are codes, and the state that then holds the real value. */
const FALLBACK_STATES_BY_CLOSURE = new Map([
  [108, 'core:Memorized1PositionState'], // At the favourite position.
  [124, 'core:TargetClosureState'], // Unknown.
]);

const PROGRAM_MODES = ['auto', 'prog', 'internal', 'external'];

/** Some firmware sends numbers as text. */
export function readNumber(device: OverkizDevice, stateName: string): number | undefined {
  const number = Number.parseFloat(String(device.states.get(stateName)));
  return Number.isFinite(number) ? number : undefined;
}

export function readPercent(device: OverkizDevice, stateName: string): number | undefined {
  const number = readNumber(device, stateName);
  return number !== undefined && number >= 0 && number <= 100 ? Math.round(number) : undefined;
}

export function readFlag(device: OverkizDevice, stateName: string, trueValue: string) {
  const value = device.states.get(stateName) ?? undefined;
  return value === undefined ? undefined : String(value) === trueValue;
}

export function readTemperatureC(device: OverkizDevice): number | undefined {
  const tempC = readNumber(device, 'core:TemperatureState');
  return tempC === undefined ? undefined : Math.round(tempC * 10) / 10;
}

/** The local API can leave `available` false on a device that works. */
export function isReachable(device: OverkizDevice): boolean {
  return device.available || readFlag(device, 'core:StatusState', 'available') === true;
}

export function isFollowingProgram(device: OverkizDevice): boolean {
  return PROGRAM_MODES.includes(String(device.states.get('core:OperatingModeState')));
}

/** While a heater follows a program, its target state stays at the comfort temperature. */
export function readSetpointC(device: OverkizDevice): number | undefined {
  const targetC = readNumber(device, 'core:TargetTemperatureState');
  if (!isFollowingProgram(device)) return targetC;
  return readNumber(device, 'io:EffectiveTemperatureSetpointState') ?? targetC;
}

/** Ignores `core:OpenClosedState`, which can say "open" for a closed shutter. */
export function readCoverState(device: OverkizDevice, isAwning: boolean): DeviceState {
  function readPosition(stateName: string) {
    const percent = readPercent(device, stateName);
    if (percent === undefined) return null;
    // An awning is open when it is rolled out.
    return isAwning ? percent : 100 - percent;
  }

  const stateName = isAwning ? 'core:DeploymentState' : 'core:ClosureState';
  const fallbackStateName = FALLBACK_STATES_BY_CLOSURE.get(readNumber(device, stateName) ?? NaN);
  const position = readPosition(fallbackStateName ?? stateName);
  const target = readPosition('core:TargetClosureState');
  const isMoving = readFlag(device, 'core:MovingState', 'true');
  if (!isMoving || position === null || target === null || target === position) return { position };
  return { position, motion: target > position ? 'opening' : 'closing' };
}

export function readSensorState(device: OverkizDevice): DeviceState {
  return {
    tempC: readTemperatureC(device),
    humidityPct: readPercent(device, 'core:RelativeHumidityState'),
    open: readFlag(device, 'core:ContactState', 'open'),
    occupied: readFlag(device, 'core:OccupancyState', 'personInside'),
    alarm:
      readFlag(device, 'core:SmokeState', 'detected') ??
      readFlag(device, 'core:WaterDetectionState', 'detected'),
  };
}
