import { toTimestamp } from '@home-energy/core/rules/time';
import { listLiveInstanceIds } from '../../db/instance-lock.ts';
import { createDueWorker } from '../../runtime/due-worker.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Live } from '../live/live.ts';
import {
  buildOfflineUpdate,
  defineOnlineUpdate,
  listHubsOfInstance,
  markHubsOfDeadInstancesOffline,
  type OnlineHub,
} from './queries.ts';

type ConnectionKey = Pick<OnlineHub, 'serial' | 'connectionNumber'>;

/** Keeps `hubs.offline_since` true, also when a server process or the database goes away. */
export function createPresence(runtime: Runtime, live: Live) {
  const { db, bus, clock, supervisor, instanceLock: lock } = runtime;
  const updateToOnline = defineOnlineUpdate(runtime);
  /** Disconnections that the database has not taken yet, with the time of each. */
  const unsavedDisconnections = new Map<ConnectionKey, number>();
  let knownInstanceIds: number[] = [];

  function announceHubs(hubs: { homeId: string | null }[]) {
    for (const { homeId } of hubs) if (homeId) live.publishChange(homeId, ['hub']);
  }

  async function markOnline(serial: string, uptimeMs: number): Promise<OnlineHub> {
    const startedAt = toTimestamp(clock.nowMs() - uptimeMs);
    const hub = await updateToOnline(db, { serial, instanceId: lock.instanceId, startedAt });
    if (!hub) throw new Error(`No hub has the serial ${serial}`);
    return hub;
  }

  async function markOffline(hub: ConnectionKey, offlineSinceMs: number) {
    unsavedDisconnections.set(hub, offlineSinceMs);
    const update = buildOfflineUpdate(db, offlineSinceMs)
      .where('serial', '=', hub.serial)
      .where('connectionNumber', '=', hub.connectionNumber);
    announceHubs(await update.execute());
    unsavedDisconnections.delete(hub);
  }

  supervisor.onStop(async () => {
    const update = buildOfflineUpdate(db, clock.nowMs()).where('instanceId', '=', lock.instanceId);
    announceHubs(await update.execute());
  });

  createDueWorker(runtime, {
    name: 'hub presence',
    async runPass() {
      if (!lock.isHeld()) {
        await lock.acquire();
        // A commit whose reply was lost published nothing, and our hubs may be marked offline.
        bus.reportMessageLoss();
      }
      for (const [hub, sinceMs] of [...unsavedDisconnections]) await markOffline(hub, sinceMs);
      announceHubs(await markHubsOfDeadInstancesOffline(db, clock.nowMs()));

      const liveInstanceIds = await listLiveInstanceIds(db);
      // A process can die between a commit and the messages that should follow it.
      if (knownInstanceIds.some((id) => !liveInstanceIds.includes(id))) bus.reportMessageLoss();
      knownInstanceIds = liveInstanceIds;
    },
  });

  return { markOnline, markOffline, listOwnHubs: () => listHubsOfInstance(db, lock.instanceId) };
}

export type Presence = ReturnType<typeof createPresence>;
