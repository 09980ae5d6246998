/** Returns a function that runs the work of each key one at a time, in order. */
export function createKeyedQueue() {
  const lastWorkByKey = new Map<string, Promise<unknown>>();

  return async function enqueueWork<Result>(key: string, work: () => Promise<Result>) {
    const result = lastWorkByKey.get(key)?.then(work, work) ?? work();
    lastWorkByKey.set(key, result);
    try {
      return await result;
    } finally {
      if (lastWorkByKey.get(key) === result) lastWorkByKey.delete(key);
    }
  };
}
