export type CancelTimer = () => void;

/** The only source of time and timers, so that tests can drive both. */
export interface Clock {
  /** Wall-clock time in epoch milliseconds. */
  nowMs(): number;
  /** Milliseconds from an arbitrary origin, unaffected by changes to the wall clock. */
  monotonicMs(): number;
  /** Calls `callback` once. Return its promise, so that a test clock can await the work. */
  setTimer(delayMs: number, callback: () => unknown): CancelTimer;
}

/** `onError` receives whatever a timer callback throws or rejects with. */
export function createSystemClock(onError: (error: unknown) => void): Clock {
  async function runCallback(callback: () => unknown) {
    try {
      await callback();
    } catch (error) {
      onError(error);
    }
  }

  return {
    nowMs: () => Date.now(),
    monotonicMs: () => performance.now(),
    setTimer(delayMs, callback) {
      const timeout = setTimeout(() => void runCallback(callback), Math.max(0, delayMs));
      return () => clearTimeout(timeout);
    },
  };
}

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.setTimer(delayMs, resolve));
}

/** Calls `callback` `intervalMs` after each previous call has settled, so calls never overlap. */
export function startInterval(
  clock: Clock,
  intervalMs: number,
  callback: () => unknown,
): CancelTimer {
  let isCancelled = false;
  let cancelTimer = clock.setTimer(intervalMs, runCallback);

  async function runCallback() {
    try {
      await callback();
    } finally {
      if (!isCancelled) cancelTimer = clock.setTimer(intervalMs, runCallback);
    }
  }

  return () => {
    isCancelled = true;
    cancelTimer();
  };
}
