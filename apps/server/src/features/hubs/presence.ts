import { createDueWorker } from '../../runtime/due-worker.ts';
import { createEvent } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Live } from '../live/live.ts';
import { createInstanceLock, liveInstanceIds } from './instance-lock.ts';
import {
  buildOfflineUpdate,
  listHubsOfInstance,
  markHubOnline,
  type OnlineHub,
} from './queries.ts';

/** Keeps `hubs.offline_since` true, also when a server process or the database goes away. */
export function createPresence(runtime: Runtime, live: Live) {
  const { db, clock, settings, supervisor } = runtime;
  const lock = createInstanceLock(settings.databaseUrl);
  const lockRegained = createEvent<void>(runtime, 'instance lock regained');
  /** Disconnections that the database has not taken yet, with the time of each. */
  const unsavedDisconnections = new Map<OnlineHub, number>();

  function announceHubs(hubs: { homeId: string | null }[]) {
    for (const { homeId } of hubs) if (homeId) live.publishChange(homeId, ['hub']);
  }

  function markOnline(serial: string, uptimeMs: number): Promise<OnlineHub> {
    const startedAtMs = clock.nowMs() - uptimeMs;
    return markHubOnline(db, serial, { instanceId: lock.instanceId, startedAtMs });
  }

  async function markOffline(hub: OnlineHub, offlineSinceMs: number) {
    unsavedDisconnections.set(hub, offlineSinceMs);
    const update = buildOfflineUpdate(db, offlineSinceMs)
      .where('serial', '=', hub.serial)
      .where('connectionNumber', '=', hub.connectionNumber);
    announceHubs(await update.execute());
    unsavedDisconnections.delete(hub);
  }

  supervisor.onStart(lock.acquire);
  supervisor.onStop(lock.release);
  supervisor.onStop(async () => {
    const update = buildOfflineUpdate(db, clock.nowMs()).where('instanceId', '=', lock.instanceId);
    announceHubs(await update.execute());
  });

  createDueWorker(runtime, {
    name: 'hub presence',
    async runPass() {
      if (!lock.isHeld()) {
        await lock.acquire();
        lockRegained.emit();
      }
      for (const [hub, sinceMs] of [...unsavedDisconnections]) await markOffline(hub, sinceMs);
      const update = buildOfflineUpdate(db, clock.nowMs());
      announceHubs(await update.where('instanceId', 'not in', liveInstanceIds).execute());
    },
  });

  return {
    instanceId: lock.instanceId,
    markOnline,
    markOffline,
    listOwnHubs: () => listHubsOfInstance(db, lock.instanceId),
    /** Meanwhile, another process may have taken this one for dead and marked its hubs offline. */
    onLockRegained: lockRegained.subscribe,
  };
}

export type Presence = ReturnType<typeof createPresence>;
