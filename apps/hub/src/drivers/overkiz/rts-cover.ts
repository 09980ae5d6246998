import { waitForDelay, type CancelTimer, type Clock } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import { RTS_COMMAND_SPACING_MS, type DeviceCommand } from '@home-energy/core/model/command';
import { travelTimesSchema, type TravelTimes } from '@home-energy/core/model/device';
import * as z from 'zod';
import type { CommandContext, CommandResult } from '../driver.ts';
import { ACKED, createFailure } from '../shared/command-outcome.ts';
import {
  applyButton,
  createIdleTravel,
  estimateState,
  getStopDelayMs,
  isTravelling,
  planCommand,
  type RtsButton,
  type Travel,
} from './timed-travel.ts';

const PROGRESS_INTERVAL_MS = SECOND_MS;

export const storedCoverSchema = z.object({
  position: z.number().min(0).max(100).nullable(),
  travelTimes: travelTimesSchema.optional(),
});
type StoredCover = z.infer<typeof storedCoverSchema>;

interface Dependencies {
  clock: Clock;
  transmitButton(button: RtsButton, context: CommandContext): Promise<CommandResult>;
  saveCover(cover: StoredCover): void;
  onStateChange(): void;
}

export type RtsCover = ReturnType<typeof createRtsCover>;

/** Applies the timed-travel rule to one cover: keeps its estimate and sends its timed Stop. */
export function createRtsCover(stored: StoredCover, dependencies: Dependencies) {
  const { clock, transmitButton, saveCover, onStateChange } = dependencies;
  let { travelTimes } = stored;
  let travel = createIdleTravel(stored.position);
  let commandCount = 0;
  let cancelProgress: CancelTimer | undefined;
  let cancelStop: CancelTimer | undefined;

  function cancelTimers() {
    cancelProgress?.();
    cancelStop?.();
  }

  function reportProgress() {
    const remainingMs = travel.endMs - clock.monotonicMs();
    onStateChange();
    if (remainingMs <= 0) return;
    cancelProgress = clock.setTimer(Math.min(PROGRESS_INTERVAL_MS, remainingMs), reportProgress);
  }

  function setTravel(nextTravel: Travel) {
    cancelTimers();
    travel = nextTravel;
    saveCover({ position: travel.endPosition, travelTimes });
    reportProgress();
  }

  async function pressButton(button: RtsButton, context: CommandContext) {
    const { signal, favouritePosition } = context;
    cancelStop?.();
    const result = await transmitButton(button, {
      signal,
      reportRefusal(reason) {
        setTravel(createIdleTravel(null));
        context.reportRefusal(reason);
      },
    });
    if (result.status === 'acked') {
      const inputs = { nowMs: clock.monotonicMs(), travelTimes, favouritePosition };
      setTravel(applyButton(travel, button, inputs));
    }
    return result;
  }

  /** Expires when the motor reaches its end, because Stop would then start it again. */
  function sendTimedStop() {
    const remainingMs = travel.endMs - clock.monotonicMs();
    if (remainingMs <= 0) return;
    const expiry = new AbortController();
    const cancelExpiry = clock.setTimer(remainingMs, () => expiry.abort());
    const context = { signal: expiry.signal, reportRefusal: () => undefined };
    void pressButton('stop', context).finally(cancelExpiry);
  }

  async function executeCommand(command: DeviceCommand, context: CommandContext) {
    const nowMs = clock.monotonicMs();
    const plan = planCommand(travel, command, { nowMs, travelTimes });
    if (plan.type === 'refuse') return createFailure(plan.reason);
    const commandNumber = ++commandCount;
    if (plan.type === 'at-target') return ACKED;

    // Favourite and Stop are one button, so a moving motor needs it twice.
    if (plan.button === 'favourite' && isTravelling(travel, nowMs)) {
      const stopResult = await pressButton('stop', context);
      if (stopResult.status === 'failed') return stopResult;
      await waitForDelay(clock, RTS_COMMAND_SPACING_MS);
      if (commandNumber !== commandCount) return createFailure('superseded');
    }

    const result = await pressButton(plan.button, context);
    if (result.status === 'acked' && plan.stopPosition !== undefined) {
      const delayMs = getStopDelayMs(travel, plan.stopPosition);
      if (delayMs !== undefined) cancelStop = clock.setTimer(delayMs, sendTimedStop);
    }
    return result;
  }

  return {
    executeCommand,
    cancelTimers,
    getState: () => estimateState(travel, clock.monotonicMs()),
    getTraits: () => (travelTimes ? { positionable: true, travelTimes } : {}),
    setTravelTimes(nextTravelTimes: TravelTimes) {
      travelTimes = nextTravelTimes;
      saveCover({ position: travel.endPosition, travelTimes });
    },
  };
}
