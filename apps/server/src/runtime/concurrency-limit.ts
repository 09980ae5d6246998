/** Safe to call more than once. */
export type ReleaseSlot = () => void;

/** Limits how many sockets or requests each key has open in this process. */
export function createConcurrencyLimit(maxSlotsPerKey: number) {
  const slotsByKey = new Map<string, Set<ReleaseSlot>>();

  return {
    /** Returns undefined if `key` has no free slot. */
    tryAcquire(key: string): ReleaseSlot | undefined {
      const slots = slotsByKey.get(key) ?? new Set();
      if (slots.size >= maxSlotsPerKey) return undefined;

      function releaseSlot() {
        if (slots.delete(releaseSlot) && slots.size === 0) slotsByKey.delete(key);
      }
      slotsByKey.set(key, slots.add(releaseSlot));
      return releaseSlot;
    },
  };
}

export type ConcurrencyLimit = ReturnType<typeof createConcurrencyLimit>;
