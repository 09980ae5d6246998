import type { CancelTimer, Clock } from '@home-energy/core/clock';
import { RTS_COMMAND_SPACING_MS } from '@home-energy/core/model/command';
import { getTargetPosition } from '@home-energy/core/rules/devices';
import type { Actuator, ActuatorContext } from './actuator.ts';
import { createCoverMotor } from './cover-motor.ts';

// On a real clock, commands that the server spaced correctly arrive with some jitter.
const SPACING_TOLERANCE_MS = 50;

/** `my` stops a moving motor, and sends an idle one to its favourite position. */
type RtsFrame = 'up' | 'down' | 'my' | 'favourite';

export interface RtsRadio {
  /** Returns false when the frame is lost, because it follows the previous one too closely. */
  transmitFrame(): boolean;
}

export function createRtsRadio(clock: Clock): RtsRadio {
  let lastFrameAtMs = -Infinity;
  return {
    transmitFrame() {
      const gapMs = clock.nowMs() - lastFrameAtMs;
      lastFrameAtMs = clock.nowMs();
      return gapMs >= RTS_COMMAND_SPACING_MS - SPACING_TOLERANCE_MS;
    },
  };
}

/** A one-way motor, and the gateway's estimate of it. A lost frame makes the two diverge. */
export function createRtsCover(
  { clock, initialState, faults, onChange }: ActuatorContext,
  radio: RtsRadio,
  initialFavouritePosition?: number,
): Actuator {
  const motor = createCoverMotor(clock, initialState.position ?? 100, () => {});
  const estimate = createCoverMotor(clock, initialState.position ?? 100, onChange);
  let isEstimateKnown = initialState.position !== null;
  let storedFavouritePosition = initialFavouritePosition;
  let cancelTimedStop: CancelTimer | undefined;

  function sendFrame(frame: RtsFrame) {
    const isDelivered = radio.transmitFrame();
    if (!isDelivered || faults.isUnplugged || faults.refusal) return;
    if (frame === 'up') motor.moveTo(100);
    else if (frame === 'down') motor.moveTo(0);
    else if (frame === 'my' && motor.isMoving()) motor.stop();
    else if (storedFavouritePosition !== undefined) motor.moveTo(storedFavouritePosition);
  }

  function startTimedMove(targetPosition: number) {
    const isEndStop = targetPosition === 0 || targetPosition === 100;
    isEstimateKnown = true;
    const durationMs = estimate.moveTo(targetPosition);
    if (!isEndStop && durationMs === 0) return;

    const isOpening = targetPosition === 100 || estimate.getState().motion === 'opening';
    sendFrame(isOpening ? 'up' : 'down');
    if (!isEndStop) cancelTimedStop = clock.setTimer(durationMs, () => motor.stop());
  }

  function estimateFavourite(position: number | undefined) {
    isEstimateKnown = position !== undefined;
    if (position === undefined) estimate.stop();
    else estimate.moveTo(position);
  }

  return {
    getState: motor.getState,
    getEstimatedState: () => ({
      ...(isEstimateKnown ? estimate.getState() : { position: null }),
      estimated: true,
    }),
    setState: ({ position }) => motor.stop(position ?? undefined),
    executeCommand(command, { favouritePosition = storedFavouritePosition }) {
      cancelTimedStop?.();
      const targetPosition = getTargetPosition(command);
      if (targetPosition !== undefined) return startTimedMove(targetPosition);

      const isStop = command.command === 'stop';
      sendFrame(isStop ? 'my' : 'favourite');
      if (isStop && estimate.isMoving()) estimate.stop();
      else estimateFavourite(favouritePosition);
    },
    storeFavourite(position) {
      storedFavouritePosition = position;
    },
  };
}
