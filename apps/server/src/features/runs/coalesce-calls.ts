/** Runs `work` for one key at a time. Calls that arrive meanwhile share one further execution. */
export function coalesceCalls(work: (key: string) => Promise<void>) {
  const executionsByKey = new Map<string, Promise<void>>();
  const requestedKeys = new Set<string>();

  async function drainRequests(key: string) {
    try {
      while (requestedKeys.delete(key)) await work(key);
    } finally {
      executionsByKey.delete(key);
    }
  }

  return (key: string): Promise<void> => {
    requestedKeys.add(key);
    const execution = executionsByKey.get(key) ?? drainRequests(key);
    executionsByKey.set(key, execution);
    return execution;
  };
}
