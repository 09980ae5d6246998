import type { Clock } from '@home-energy/core/clock';

/** Counts the events of each key over the last `windowMs`, and forgets keys that fall silent. */
export function createSlidingWindow(clock: Clock, windowMs: number) {
  /** In the order of each key's latest event. */
  const eventTimesByKey = new Map<string, number[]>();
  const isRecent = (eventMs: number) => clock.monotonicMs() - eventMs < windowMs;

  return {
    /** Returns how many events the window now holds for `key`. */
    addEvent(key: string): number {
      for (const [oldestKey, eventTimesMs] of eventTimesByKey) {
        if (eventTimesMs.some(isRecent)) break;
        eventTimesByKey.delete(oldestKey);
      }
      const eventTimesMs = eventTimesByKey.get(key)?.filter(isRecent) ?? [];
      eventTimesByKey.delete(key);
      eventTimesByKey.set(key, eventTimesMs);
      return eventTimesMs.push(clock.monotonicMs());
    },

    removeLatestEvent(key: string): void {
      eventTimesByKey.get(key)?.pop();
    },
  };
}
