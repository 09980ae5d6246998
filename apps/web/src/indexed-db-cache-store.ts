import type { CacheEntry, CacheStore } from '@home-energy/mobile/services';
import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';

export function createIndexedDbCacheStore(databaseName: string): CacheStore {
  const store = createStore(databaseName, 'responses');

  return {
    get: (key) => get<CacheEntry>(key, store),
    set: (key, entry) => set(key, entry, store),
    async prune(prefix, keepCount) {
      const matchingKeys = (await keys<string>(store)).filter((key) => key.startsWith(prefix));
      if (matchingKeys.length <= keepCount) return;

      const entries = await getMany<CacheEntry | undefined>(matchingKeys, store);
      const keysNewestFirst = matchingKeys
        .map((key, index) => ({ key, savedAtMs: entries[index]?.savedAtMs ?? 0 }))
        .sort((first, second) => second.savedAtMs - first.savedAtMs)
        .map(({ key }) => key);
      await delMany(keysNewestFirst.slice(keepCount), store);
    },
  };
}
