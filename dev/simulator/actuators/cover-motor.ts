import type { CancelTimer, Clock } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import type { DeviceState } from '@home-energy/core/model/device';
import { COVER_TRAVEL_TIMES } from '../models.ts';

const REPORT_INTERVAL_MS = SECOND_MS;

interface Travel {
  targetPosition: number;
  startMs: number;
  endMs: number;
}

export interface CoverMotor {
  getState(): DeviceState;
  isMoving(): boolean;
  /** Returns the travel time in milliseconds. */
  moveTo(targetPosition: number): number;
  /** Without `position`, the motor stops where it is. */
  stop(position?: number): void;
}

export function createCoverMotor(
  clock: Clock,
  initialPosition: number,
  onChange: () => void,
): CoverMotor {
  let startPosition = initialPosition;
  let travel: Travel | undefined;
  let cancelReport: CancelTimer | undefined;

  function getPosition(): number {
    if (!travel) return startPosition;
    const progress = (clock.nowMs() - travel.startMs) / (travel.endMs - travel.startMs);
    return startPosition + (travel.targetPosition - startPosition) * Math.min(1, progress);
  }

  function endTravel(position: number) {
    cancelReport?.();
    startPosition = position;
    travel = undefined;
  }

  function reportTravel(currentTravel: Travel) {
    const remainingMs = currentTravel.endMs - clock.nowMs();
    if (remainingMs > 0) {
      const delayMs = Math.min(REPORT_INTERVAL_MS, remainingMs);
      cancelReport = clock.setTimer(delayMs, () => reportTravel(currentTravel));
    } else {
      endTravel(currentTravel.targetPosition);
    }
    onChange();
  }

  return {
    getState() {
      const position = Math.round(getPosition());
      if (!travel) return { position };
      return { position, motion: travel.targetPosition > startPosition ? 'opening' : 'closing' };
    },
    isMoving: () => travel !== undefined,
    moveTo(targetPosition) {
      endTravel(getPosition());
      const distancePct = targetPosition - startPosition;
      const { openSeconds, closeSeconds } = COVER_TRAVEL_TIMES;
      const fullTravelMs = (distancePct > 0 ? openSeconds : closeSeconds) * SECOND_MS;
      const durationMs = Math.round((Math.abs(distancePct) / 100) * fullTravelMs);
      const startMs = clock.nowMs();
      travel = { targetPosition, startMs, endMs: startMs + durationMs };
      reportTravel(travel);
      return durationMs;
    },
    stop(position = getPosition()) {
      endTravel(position);
      onChange();
    },
  };
}
