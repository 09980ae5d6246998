import { startInterval, type CancelTimer } from '@home-energy/core/clock';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import type { DeviceState } from '@home-energy/core/model/device';
import type { ConnectionScope } from '../shared/connection-scope.ts';

/** Twice the time after which the server tells the household that a valve is silent. */
const PENDING_SETPOINT_TIMEOUT_MS = 30 * MINUTE_MS;
const TRAVEL_POLL_INTERVAL_MS = 3 * SECOND_MS;
/** A cover whose position has not changed over this many polls has stopped. */
const MAX_STALLED_POLL_COUNT = 3;

/** A change that was ordered and is still under way, which Zigbee2MQTT does not track. */
export interface Transition {
  /** Shown over the device's reported state. */
  overlay: DeviceState;
  tickIntervalMs: number;
  handleTick(): 'ongoing' | 'ended';
  handleReport(state: DeviceState): 'ongoing' | 'ended';
}

/** Ends when the valve confirms the setpoint, or is turned to another by hand. */
export function createSetpointTransition(
  previousC: number | undefined,
  targetC: number,
): Transition {
  let lastReportedC = previousC;
  return {
    overlay: { pendingSetpoint: targetC },
    tickIntervalMs: PENDING_SETPOINT_TIMEOUT_MS,
    handleTick: () => 'ended',
    handleReport({ setpoint }) {
      lastReportedC ??= setpoint;
      return setpoint === targetC || setpoint !== lastReportedC ? 'ended' : 'ongoing';
    },
  };
}

interface Travel {
  startPosition: number | null;
  targetPosition: number;
  /** Zigbee2MQTT publishes a requested position at once, before the cover has moved. */
  isEchoExpected: boolean;
  requestPosition(): void;
}

export function createTravelTransition(travel: Travel): Transition {
  const { startPosition, targetPosition } = travel;
  const motion = targetPosition > (startPosition ?? 50) ? 'opening' : 'closing';
  const overlay: DeviceState = { motion, position: startPosition };
  let { isEchoExpected } = travel;
  let stalledPollCount = 0;

  return {
    overlay,
    tickIntervalMs: TRAVEL_POLL_INTERVAL_MS,
    handleTick() {
      travel.requestPosition();
      stalledPollCount += 1;
      return stalledPollCount > MAX_STALLED_POLL_COUNT ? 'ended' : 'ongoing';
    },
    handleReport({ position }) {
      if (position === targetPosition) {
        if (!isEchoExpected) return 'ended';
        isEchoExpected = false;
      } else if (position !== overlay.position) {
        overlay.position = position;
        stalledPollCount = 0;
      }
      return 'ongoing';
    },
  };
}

export type TransitionTracker = ReturnType<typeof createTransitionTracker>;

/** At most one transition for each device address. */
export function createTransitionTracker(
  scope: ConnectionScope,
  onTimeout: (address: string) => void,
) {
  const entriesByAddress = new Map<string, { transition: Transition; cancelTicks: CancelTimer }>();

  function endTransition(address: string) {
    entriesByAddress.get(address)?.cancelTicks();
    entriesByAddress.delete(address);
  }

  function startTransition(address: string, transition: Transition) {
    endTransition(address);
    const cancelTicks = startInterval(scope.clock, transition.tickIntervalMs, () => {
      if (transition.handleTick() === 'ongoing') return;
      endTransition(address);
      onTimeout(address);
    });
    entriesByAddress.set(address, { transition, cancelTicks });
  }

  scope.onClose(() => [...entriesByAddress.keys()].forEach(endTransition));

  const findTransition = (address: string) => entriesByAddress.get(address)?.transition;

  return { startTransition, endTransition, findTransition };
}
