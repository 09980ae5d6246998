import { SECOND_MS } from '@home-energy/core/durations';
import {
  RTS_COMMAND_SPACING_MS,
  type DeviceCommand,
  type FailureReason,
} from '@home-energy/core/model/command';
import type { DeviceState, TravelTimes } from '@home-energy/core/model/device';

export type RtsButton = 'open' | 'close' | 'stop' | 'favourite';

/** What an RTS motor is assumed to do if it receives nothing more. A null position is unknown. */
export interface Travel {
  startMs: number;
  endMs: number;
  startPosition: number | null;
  endPosition: number | null;
}

interface TravelInputs {
  nowMs: number;
  travelTimes?: TravelTimes;
  favouritePosition?: number;
}

type TravelPlan =
  | { type: 'press'; button: RtsButton; stopPosition?: number }
  | { type: 'at-target' }
  | { type: 'refuse'; reason: FailureReason };

export function createIdleTravel(position: number | null): Travel {
  return { startMs: -Infinity, endMs: -Infinity, startPosition: position, endPosition: position };
}

export function isTravelling(travel: Travel, nowMs: number): boolean {
  return nowMs < travel.endMs;
}

function estimatePosition(travel: Travel, nowMs: number): number | null {
  const { startMs, endMs, startPosition, endPosition } = travel;
  if (!isTravelling(travel, nowMs)) return endPosition;
  if (startPosition === null || endPosition === null) return null;
  return startPosition + ((endPosition - startPosition) * (nowMs - startMs)) / (endMs - startMs);
}

export function estimateState(travel: Travel, nowMs: number): DeviceState {
  const position = estimatePosition(travel, nowMs);
  const state = { position: position === null ? null : Math.round(position), estimated: true };
  if (!isTravelling(travel, nowMs)) return state;
  const isOpening = (travel.endPosition ?? 0) > (travel.startPosition ?? 0);
  return { ...state, motion: isOpening ? 'opening' : 'closing' };
}

export function planCommand(
  travel: Travel,
  { command, value }: DeviceCommand,
  { nowMs, travelTimes }: TravelInputs,
): TravelPlan {
  if (command === 'open' || command === 'close' || command === 'stop' || command === 'favourite') {
    return { type: 'press', button: command };
  }
  if (command !== 'set-position') return { type: 'refuse', reason: 'unsupported' };
  // The motor stops by itself at either end, which also corrects a wrong estimate.
  if (value === 0 || value === 100)
    return { type: 'press', button: value === 0 ? 'close' : 'open' };
  if (!travelTimes) return { type: 'refuse', reason: 'unsupported' };

  const position = estimatePosition(travel, nowMs);
  if (position === null) return { type: 'refuse', reason: 'position-unknown' };
  if (Math.round(position) === value) {
    return isTravelling(travel, nowMs) ? { type: 'press', button: 'stop' } : { type: 'at-target' };
  }
  return { type: 'press', button: value > position ? 'open' : 'close', stopPosition: value };
}

/** The travel that follows the transmission of `button`. */
export function applyButton(travel: Travel, button: RtsButton, inputs: TravelInputs): Travel {
  const { nowMs, travelTimes, favouritePosition = null } = inputs;
  const startPosition = estimatePosition(travel, nowMs);
  // Stop on a cover assumed idle either ended a remote's movement or sent it to its favourite.
  if (button === 'stop')
    return createIdleTravel(isTravelling(travel, nowMs) ? startPosition : null);

  const endPosition = { open: 100, close: 0, favourite: favouritePosition }[button];
  const farthestStartPosition = { open: 0, close: 100, favourite: null }[button];
  const assumedStartPosition = startPosition ?? farthestStartPosition;
  if (!travelTimes || endPosition === null || assumedStartPosition === null) {
    return createIdleTravel(endPosition);
  }
  const distance = endPosition - assumedStartPosition;
  const fullTravelSeconds = distance > 0 ? travelTimes.openSeconds : travelTimes.closeSeconds;
  const durationMs = (Math.abs(distance) * fullTravelSeconds * SECOND_MS) / 100;
  return { startMs: nowMs, endMs: nowMs + durationMs, startPosition, endPosition };
}

/** The time from the start of `travel` to its Stop, or nothing if the motor is idle by then. */
export function getStopDelayMs(travel: Travel, stopPosition: number): number | undefined {
  const { startMs, endMs, startPosition, endPosition } = travel;
  if (startPosition === null || endPosition === null) return undefined;
  const durationMs = endMs - startMs;
  const arrivalDelayMs =
    (durationMs * (stopPosition - startPosition)) / (endPosition - startPosition);
  const delayMs = Math.max(arrivalDelayMs, RTS_COMMAND_SPACING_MS);
  return delayMs < durationMs ? delayMs : undefined;
}
