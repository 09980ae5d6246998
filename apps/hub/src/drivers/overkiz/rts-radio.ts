import type { CancelTimer, Clock } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import { RTS_COMMAND_SPACING_MS } from '@home-energy/core/model/command';
import type { CommandResult } from '../driver.ts';
import { createFailure } from '../shared/command-outcome.ts';

/** A late Stop overshoots, so it overtakes frames that have waited less than this. */
const STOP_PRIORITY_MS = 5 * SECOND_MS;

interface Frame {
  deviceUrl: string;
  isStop: boolean;
  signal: AbortSignal;
  transmit(): Promise<CommandResult>;
}

interface QueuedFrame extends Frame {
  /** The lowest goes first. */
  sortKeyMs: number;
  resolve(result: CommandResult | Promise<CommandResult>): void;
}

/** Spaces the box's RTS frames. The server paces its commands, but knows of no timed Stop. */
export function createRtsRadio(clock: Clock) {
  const framesByDeviceUrl = new Map<string, QueuedFrame>();
  let cancelNextFrame: CancelTimer | undefined;

  function takeNextFrame(): QueuedFrame | undefined {
    const frames = [...framesByDeviceUrl.values()];
    for (const frame of frames.sort((first, second) => first.sortKeyMs - second.sortKeyMs)) {
      framesByDeviceUrl.delete(frame.deviceUrl);
      if (!frame.signal.aborted) return frame;
      frame.resolve(createFailure('expired'));
    }
    return undefined;
  }

  async function transmitNextFrame() {
    const frame = takeNextFrame();
    cancelNextFrame = frame && clock.setTimer(RTS_COMMAND_SPACING_MS, transmitNextFrame);
    if (!frame) return;
    const result = frame.transmit();
    frame.resolve(result);
    await result;
  }

  /** Replaces the frame that waits for the same device, if there is one. */
  function sendFrame(frame: Frame): Promise<CommandResult> {
    const sortKeyMs = clock.monotonicMs() - (frame.isStop ? STOP_PRIORITY_MS : 0);
    return new Promise((resolve) => {
      framesByDeviceUrl.get(frame.deviceUrl)?.resolve(createFailure('superseded'));
      framesByDeviceUrl.set(frame.deviceUrl, { ...frame, sortKeyMs, resolve });
      cancelNextFrame ??= clock.setTimer(0, transmitNextFrame);
    });
  }

  return { sendFrame, stop: () => cancelNextFrame?.() };
}
