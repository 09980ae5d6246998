import { HUB_CLOSE_CODES } from '@home-energy/core/hub-protocol/connection';
import type { WebSocket } from 'ws';
import type { Database } from '../../db/database.ts';
import { runAfterCommit } from '../../db/transaction.ts';
import { CLOSE_GOING_AWAY } from '../../http/json-socket.ts';
import { runOnMessageLoss } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createTokenBuckets } from '../../runtime/token-bucket.ts';
import type { Live } from '../live/live.ts';
import { createConnectionRegistry } from './connection-registry.ts';
import { createSurgeThrottle } from './connection-surge.ts';
import { HubSession, publishHubFence } from './hub-session.ts';
import { createPresence } from './presence.ts';

/** Twice what a correct hub can send. The count is by serial, so reconnecting does not reset it. */
export const MAX_HUB_MESSAGES_PER_MINUTE = 15_000;
export const MAX_HUB_CONNECTIONS_PER_MINUTE = 30;

export function createHubs(runtime: Runtime, { live }: { live: Live }) {
  const presence = createPresence(runtime, live);
  const registry = createConnectionRegistry(runtime);
  const sessions = new Set<HubSession>();
  const getMessageLimit = createTokenBuckets(runtime.clock, MAX_HUB_MESSAGES_PER_MINUTE);
  const getConnectionLimit = createTokenBuckets(runtime.clock, MAX_HUB_CONNECTIONS_PER_MINUTE);
  const { recordConnection, waitForSurgeTick } = createSurgeThrottle(runtime.clock);
  const sessionDependencies = { presence, registry, getMessageLimit, onClosed: removeSession };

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

  /** A handshake can commit although its reply is lost, which leaves a hub online with no socket. */
  async function markOrphanedHubsOffline() {
    const ownHubs = await presence.listOwnHubs();
    const connectedSerials = new Set(Array.from(sessions, (session) => session.serial));
    for (const hub of ownHubs) {
      if (!connectedSerials.has(hub.serial)) await presence.markOffline(hub, runtime.clock.nowMs());
    }
  }

  runOnMessageLoss(runtime, 'close outdated hub sessions', closeOutdatedSessions);
  runOnMessageLoss(runtime, 'mark orphaned hubs offline', markOrphanedHubsOffline);
  registry.link.onConnected(({ homeId }) => live.publishChange(homeId, ['hub']));

  return {
    link: registry.link,
    waitForSurgeTick,
    /** This process, as `hubs.instance_id` names it. */
    instanceId: runtime.instanceLock.instanceId,

    acceptSocket(serial: string, socket: WebSocket): void {
      if (!getConnectionLimit(serial).tryConsume())
        return socket.close(HUB_CLOSE_CODES.rateLimited);
      recordConnection();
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
