import type { Logger } from 'pino';

type Work = () => unknown;

/** Starts and stops the features, and tracks the work that no request is waiting for. */
export function createSupervisor(log: Logger) {
  const startCallbacks: Work[] = [];
  const stopCallbacks: Work[] = [];
  const runningWork = new Set<Promise<void>>();

  async function runAndLogFailure(name: string, work: Work) {
    try {
      await work();
    } catch (err) {
      log.error({ err }, `Background work "${name}" failed`);
    }
  }

  /** Starts `work` at once. The promise never rejects, so it may be ignored. */
  function runInBackground(name: string, work: Work): Promise<void> {
    const promise = runAndLogFailure(name, work).finally(() => runningWork.delete(promise));
    runningWork.add(promise);
    return promise;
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
      for (const callback of stopCallbacks) await runAndLogFailure('stop', callback);
      await waitUntilIdle();
    },
  };
}

export type Supervisor = ReturnType<typeof createSupervisor>;
