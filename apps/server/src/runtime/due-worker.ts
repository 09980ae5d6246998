import type { CancelTimer } from '@home-energy/core/clock';
import type { Runtime } from './runtime.ts';

export interface DueWorkerDefinition {
  name: string;
  /** The longest time between two passes. Defaults to the `pollIntervalMs` setting. */
  intervalMs?: number;
  /** Does the work that is due, and returns the timestamp of the next, if there is any. */
  runPass(): Promise<string | null | void>;
}

/** Runs passes one at a time: at start, at each interval, and exactly when work falls due. */
export function createDueWorker(runtime: Runtime, definition: DueWorkerDefinition) {
  const { clock, supervisor, settings } = runtime;
  const intervalMs = definition.intervalMs ?? settings.pollIntervalMs;
  let status: 'stopped' | 'waiting' | 'running' = 'stopped';
  let nextPassAtMs = Infinity;
  let cancelTimer: CancelTimer | undefined;

  function armTimer() {
    status = 'waiting';
    cancelTimer?.();
    cancelTimer = clock.setTimer(nextPassAtMs - clock.nowMs(), () =>
      supervisor.runInBackground(definition.name, runPass),
    );
  }

  async function runPass() {
    status = 'running';
    nextPassAtMs = clock.nowMs() + intervalMs;
    try {
      const nextDueAt = await definition.runPass();
      if (nextDueAt) wakeAt(Date.parse(nextDueAt));
    } finally {
      if (status === 'running') armTimer();
    }
  }

  function wakeAt(dueAtMs: number) {
    if (dueAtMs >= nextPassAtMs) return;
    nextPassAtMs = dueAtMs;
    if (status === 'waiting') armTimer();
  }

  supervisor.onStart(() => {
    nextPassAtMs = clock.nowMs();
    armTimer();
  });
  supervisor.onStop(() => {
    status = 'stopped';
    cancelTimer?.();
  });

  return { wakeAt };
}
