import type { Logger } from 'pino';

type Work = () => unknown;

/** Starts and stops the features, and tracks the work that no request is waiting for. */
export function createSupervisor(log: Logger) {
  const startCallbacks: Work[] = [];
  const stopCallbacks: Work[] = [];
  const runningWork = new Set<Promise<void>>();

  function logFailure(name: string, err: unknown) {
    log.error({ err }, `Background work "${name}" failed`);
  }

  function trackWork(name: string, work: Promise<unknown>): Promise<void> {
    const promise: Promise<void> = work
      .catch((err: unknown) => logFailure(name, err))
      .then(() => void runningWork.delete(promise));
    runningWork.add(promise);
    return promise;
  }

  /** Starts `work` at once. The promise never rejects, so it may be ignored. */
  function runInBackground(name: string, work: Work): Promise<void> {
    try {
      const result = work();
      // Most listeners return at once, and tracking them would cost more than they do.
      if (result instanceof Promise) return trackWork(name, result);
    } catch (err) {
      logFailure(name, err);
    }
    return Promise.resolve();
  }

  async function waitUntilIdle() {
    while (runningWork.size > 0) await Promise.all(runningWork);
  }

  return {
    runInBackground,
    waitUntilIdle,
    onStart: (callback: Work) => void startCallbacks.push(callback),
    /** Stop callbacks run in reverse order, so a feature stops before those that it depends on. */
    onStop: (callback: Work) => void stopCallbacks.unshift(callback),
    async start() {
      for (const callback of startCallbacks) await callback();
    },
    async stop() {
      for (const callback of stopCallbacks) await runInBackground('stop', callback);
      await waitUntilIdle();
    },
  };
}

export type Supervisor = ReturnType<typeof createSupervisor>;
