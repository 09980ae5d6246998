import type { WebSocket } from 'ws';
import type { Database } from '../../db/database.ts';
import { runAfterCommit } from '../../db/transaction.ts';
import { CLOSE_GOING_AWAY } from '../../http/json-socket.ts';
import { runOnBusReconnect } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Live } from '../live/live.ts';
import { createConnectionRegistry } from './connection-registry.ts';
import { HubSession, publishHubFence } from './hub-session.ts';
import { createPresence } from './presence.ts';

export function createHubs(runtime: Runtime, { live }: { live: Live }) {
  const presence = createPresence(runtime, live);
  const registry = createConnectionRegistry(runtime);
  const sessions = new Set<HubSession>();
  const sessionDependencies = { presence, registry, onClosed: removeSession };

  async function removeSession(session: HubSession, offlineSinceMs: number) {
    const wasListed = sessions.delete(session);
    if (wasListed && session.hub) await presence.markOffline(session.hub, offlineSinceMs);
  }

  /** Applies the fences that the bus may have lost. */
  async function closeOutdatedSessions() {
    const onlineSessions = [...sessions].filter((session) => session.hub);
    const fencesBySerial = new Map((await presence.listOwnHubs()).map((hub) => [hub.serial, hub]));
    for (const session of onlineSessions) {
      const fence = session.hub && fencesBySerial.get(session.hub.serial);
      if (fence) session.closeIfOutdated(fence);
      else session.socket.close(CLOSE_GOING_AWAY);
    }
  }
  runOnBusReconnect(runtime, 'check hub sessions', closeOutdatedSessions);
  presence.onLockRegained(closeOutdatedSessions);
  registry.link.onConnected(({ homeId }) => live.publishChange(homeId, ['hub']));

  return {
    link: registry.link,
    /** This process, as `hubs.instance_id` names it. */
    instanceId: presence.instanceId,

    acceptSocket(serial: string, socket: WebSocket): void {
      sessions.add(new HubSession(runtime, sessionDependencies, serial, socket));
    },

    /** For shutdown, where one statement marks all of this process's hubs offline. */
    closeAllSockets(): void {
      for (const session of sessions) session.socket.close(CLOSE_GOING_AWAY);
      sessions.clear();
    },

    /** For a claim, a reset or a release: the hub reconnects and drops what it had recorded. */
    async advanceEpoch(transaction: Database, serial: string): Promise<void> {
      const fence = await transaction
        .updateTable('hubs')
        .set((eb) => ({ epoch: eb('epoch', '+', 1), outageAlert: null }))
        .where('serial', '=', serial)
        .returning(['epoch', 'connectionNumber'])
        .executeTakeFirstOrThrow();
      runAfterCommit(transaction, () => publishHubFence(runtime.bus, serial, fence));
    },
  };
}

export type Hubs = ReturnType<typeof createHubs>;
