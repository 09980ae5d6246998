import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Clock } from '@home-energy/core/clock';

interface Timer {
  dueAtMs: number;
  callback: () => unknown;
}

export interface TestClock extends Clock {
  /** Runs and awaits each timer that falls due, at its own time and in order. */
  advanceBy(durationMs: number): Promise<void>;
  advanceTo(timestamp: string): Promise<void>;
  /** Sets the time first, then runs what is overdue, like a process that was suspended. */
  jumpTo(timestamp: string): Promise<void>;
}

// Enough turns for a loopback message and its reply, so that heartbeats keep up with the clock.
const EVENT_LOOP_TURNS_PER_TIMER = 3;

export function createTestClock(startTimestamp = '2027-01-12T11:00:00Z'): TestClock {
  const startMs = Date.parse(startTimestamp);
  const timers = new Set<Timer>();
  let nowMs = startMs;

  function findEarliestTimer(untilMs: number): Timer | undefined {
    let earliest: Timer | undefined;
    for (const timer of timers) {
      const isEarlier = !earliest || timer.dueAtMs < earliest.dueAtMs;
      if (timer.dueAtMs <= untilMs && isEarlier) earliest = timer;
    }
    return earliest;
  }

  async function runTimersUntil(targetMs: number) {
    if (!(targetMs >= nowMs)) throw new RangeError(`targetMs ${targetMs} is before ${nowMs}`);
    for (let timer = findEarliestTimer(targetMs); timer; timer = findEarliestTimer(targetMs)) {
      timers.delete(timer);
      nowMs = Math.max(nowMs, timer.dueAtMs);
      await timer.callback();
      for (let turn = 0; turn < EVENT_LOOP_TURNS_PER_TIMER; turn++) await yieldToEventLoop();
    }
    nowMs = targetMs;
  }

  // A timer that is already due needs no advance. It stays listed, so that an advance awaits it.
  function startDueTimer(timer: Timer) {
    if (!timers.has(timer)) return;
    const work = Promise.resolve(timer.callback()).finally(() => timers.delete(timer));
    timer.callback = () => work;
  }

  return {
    nowMs: () => nowMs,
    monotonicMs: () => nowMs - startMs,
    setTimer(delayMs, callback) {
      const timer = { dueAtMs: nowMs + Math.ceil(delayMs), callback };
      timers.add(timer);
      if (delayMs <= 0) setImmediate(startDueTimer, timer);
      return () => void timers.delete(timer);
    },
    advanceBy: (durationMs) => runTimersUntil(nowMs + durationMs),
    advanceTo: (timestamp) => runTimersUntil(Date.parse(timestamp)),
    async jumpTo(timestamp) {
      await runTimersUntil(nowMs);
      nowMs = Date.parse(timestamp);
      await runTimersUntil(nowMs);
    },
  };
}
