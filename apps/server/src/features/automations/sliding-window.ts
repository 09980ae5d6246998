import type { Clock } from '@home-energy/core/clock';

/** Counts the events of each key over the last `windowMs`, and forgets keys that fall silent. */
export function createSlidingWindow(clock: Clock, windowMs: number) {
  /** In the order of each key's latest event. */
  const eventTimesByKey = new Map<string, number[]>();

  return {
    /** Adds an event, and returns how many the window now holds for `key`. */
    countEvent(key: string): number {
      const nowMs = clock.monotonicMs();
      const isRecent = (eventMs: number) => nowMs - eventMs < windowMs;
      for (const [oldestKey, eventTimesMs] of eventTimesByKey) {
        if (eventTimesMs.some(isRecent)) break;
        eventTimesByKey.delete(oldestKey);
      }
      const eventTimesMs = [...(eventTimesByKey.get(key) ?? []).filter(isRecent), nowMs];
      eventTimesByKey.delete(key);
      eventTimesByKey.set(key, eventTimesMs);
      return eventTimesMs.length;
    },
  };
}
