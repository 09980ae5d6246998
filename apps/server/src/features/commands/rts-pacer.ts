import type { CancelTimer } from '@home-energy/core/clock';
import { MINUTE_MS } from '@home-energy/core/durations';
import { RTS_COMMAND_SPACING_MS } from '@home-energy/core/model/command';
import type { Runtime } from '../../runtime/runtime.ts';

/** Room for a full group. A command that has not had its turn by then times out. */
export const MAX_RTS_QUEUE_MS = 3 * MINUTE_MS;

export interface PacedCommand {
  requestId: string;
  deviceId: string;
  transmit(): Promise<void>;
}

/** Spaces out the RTS commands of one home. */
export function createRtsPacer({ clock, supervisor }: Runtime) {
  let queue: PacedCommand[] = [];
  let isRadioBusy = false;
  let isStopped = false;
  let cancelSpacing: CancelTimer | undefined;

  async function transmitNext() {
    const command = queue.shift();
    isRadioBusy = command !== undefined;
    if (!command) return;
    await supervisor.runInBackground('transmit RTS command', command.transmit);
    if (!isStopped) cancelSpacing = clock.setTimer(RTS_COMMAND_SPACING_MS, transmitNext);
  }

  return {
    enqueue(command: PacedCommand, { isUrgent }: { isUrgent: boolean }): void {
      if (queue.some(({ requestId }) => requestId === command.requestId)) return;
      if (isUrgent) queue.unshift(command);
      else queue.push(command);
      if (!isRadioBusy) void transmitNext();
    },

    /** Returns the request ids of the commands that it removed. */
    removeWaiting(shouldRemove: (command: PacedCommand) => boolean): string[] {
      const removed = queue.filter(shouldRemove);
      queue = queue.filter((command) => !shouldRemove(command));
      return removed.map(({ requestId }) => requestId);
    },

    stop(): void {
      isStopped = true;
      cancelSpacing?.();
    },
  };
}

export type RtsPacer = ReturnType<typeof createRtsPacer>;
