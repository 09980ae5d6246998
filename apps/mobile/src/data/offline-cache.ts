import { listHomes, type Home } from '@home-energy/core/api/homes';
import type { CacheStore } from '../platform/services.ts';
import type { ReadRequest, Snapshot } from './read-request.ts';

/** Per route, so that paging through energy history never evicts the device list. */
export const MAX_ENTRIES_PER_ROUTE = 50;
export const MAX_ENTRY_LENGTH = 1_000_000;

function getHomePrefix(userId: string, homeId: string | undefined): string {
  return `${userId} ${homeId ?? 'account'} `;
}

function getRoutePrefix(userId: string, request: ReadRequest): string {
  return `${getHomePrefix(userId, request.homeId)}${request.route} `;
}

/** Changes whenever the cached responses of a home may no longer be shown. */
export function getAccessKey(home: Home): string {
  return [home.id, home.role, home.energyAccess, home.resetCount, home.status].join();
}

export type OfflineCache = ReturnType<typeof createOfflineCache>;

/**
 * Persists GET responses per user and home. A storage failure goes to `onError` and counts as a
 * miss, so that a full disk never breaks the app while it is online.
 */
export function createOfflineCache(store: CacheStore, onError: (error: unknown) => void) {
  let wipeCount = 0;
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Operations run in order, so that no write overtakes a wipe.
  function enqueueOperation<Result>(operation: () => Promise<Result>) {
    const result = lastOperation.then(operation).catch((error: unknown) => void onError(error));
    lastOperation = result;
    return result;
  }

  async function readSnapshot(userId: string, request: ReadRequest): Promise<Snapshot | undefined> {
    const entry = await store.get(getRoutePrefix(userId, request) + request.path);
    return entry && { data: JSON.parse(entry.json), savedAtMs: entry.savedAtMs };
  }

  async function writeSnapshot(userId: string, request: ReadRequest, snapshot: Snapshot) {
    const json = JSON.stringify(snapshot.data);
    if (json.length > MAX_ENTRY_LENGTH) return;
    const routePrefix = getRoutePrefix(userId, request);
    await store.set(routePrefix + request.path, { json, savedAtMs: snapshot.savedAtMs });
    await store.prune(routePrefix, MAX_ENTRIES_PER_ROUTE);
  }

  async function wipePrefix(prefix: string) {
    wipeCount++;
    await store.prune(prefix, 0);
  }

  async function wipeChangedHomes(userId: string, request: ReadRequest, homes: Home[]) {
    const accessKeys = new Set(homes.map(getAccessKey));
    const cachedHomes = ((await readSnapshot(userId, request))?.data ?? []) as Home[];
    for (const home of cachedHomes) {
      if (!accessKeys.has(getAccessKey(home))) await wipePrefix(getHomePrefix(userId, home.id));
    }
  }

  return {
    read: (userId: string, request: ReadRequest) =>
      enqueueOperation(() => readSnapshot(userId, request)),

    /**
     * Call it before sending `request`. The returned function stores the response, unless a wipe
     * happened meanwhile. Storing the list of homes wipes each home whose access has changed.
     */
    beginWrite(userId: string, request: ReadRequest) {
      const initialWipeCount = wipeCount;
      return (snapshot: Snapshot) =>
        enqueueOperation(async () => {
          if (wipeCount !== initialWipeCount) return;
          if (request.route === listHomes.path) {
            await wipeChangedHomes(userId, request, snapshot.data as Home[]);
          }
          await writeSnapshot(userId, request, snapshot);
        });
    },

    wipe: () => enqueueOperation(() => wipePrefix('')),
  };
}
