import { createSystemClock, startInterval, type Clock } from '@home-energy/core/clock';

/** Owns the sockets and timers of one connection to a gateway, so that they all end with it. */
export interface ConnectionScope {
  clock: Clock;
  /** Aborted, with the cause, when the scope closes. */
  signal: AbortSignal;
  /** Runs `release` when the scope closes, or at once if it has closed. */
  onClose(release: () => unknown): void;
  /** Repeats `task` until the scope closes. A failed task closes the scope. */
  startPolling(intervalMs: number, task: () => unknown): void;
  /** Wraps a socket's event listener, so that a throw closes the scope instead of the process. */
  guardListener<Args extends unknown[]>(listener: (...args: Args) => void): (...args: Args) => void;
  /** Resolves once every resource is released. Later calls only wait. */
  close(cause?: unknown): Promise<void>;
}

export function createConnectionScope(clock: Clock): ConnectionScope {
  const controller = new AbortController();
  const releaseCallbacks: (() => unknown)[] = [];
  const releases: unknown[] = [];

  function onClose(release: () => unknown) {
    if (controller.signal.aborted) releases.push(release());
    else releaseCallbacks.push(release);
  }

  async function close(cause?: unknown) {
    controller.abort(cause);
    for (const release of releaseCallbacks.splice(0)) releases.push(release());
    await Promise.allSettled(releases);
  }

  return {
    clock,
    signal: controller.signal,
    onClose,
    startPolling(intervalMs, task) {
      onClose(startInterval(clock, intervalMs, () => Promise.resolve().then(task).catch(close)));
    },
    guardListener(listener) {
      return (...args) => {
        try {
          listener(...args);
        } catch (error) {
          void close(error);
        }
      };
    },
    close,
  };
}

/** Runs `task` in a scope that closes when the task ends or `signal` aborts. */
export async function runInTemporaryScope<Result>(
  signal: AbortSignal,
  task: (scope: ConnectionScope) => Promise<Result>,
): Promise<Result> {
  signal.throwIfAborted();
  const scope = createConnectionScope(createSystemClock((error) => void scope.close(error)));
  signal.addEventListener('abort', () => void scope.close(signal.reason), { signal: scope.signal });
  try {
    return await task(scope);
  } finally {
    await scope.close();
  }
}
