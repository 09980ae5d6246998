import { HUB_CLOSE_CODES } from '@home-energy/core/hub-protocol/connection';
import type { HubMessage, HubMessageOf } from '@home-energy/core/hub-protocol/from-hub';
import type { WebSocket } from 'ws';
import type { Bus, Unsubscribe } from '../../ports/bus.ts';
import type { HubConnection } from '../../ports/hub-link.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { TokenBucket } from '../../runtime/token-bucket.ts';
import type { ConnectionRegistry } from './connection-registry.ts';
import { HubSocket, type HubSocketListener } from './hub-socket.ts';
import type { Presence } from './presence.ts';
import type { OnlineHub } from './queries.ts';

/** The lowest epoch and connection number that are still current for a hub. */
interface HubFence {
  epoch: number;
  connectionNumber: number;
}

/** Closes the hub's older sockets, in whichever process they are. */
export function publishHubFence(bus: Bus, serial: string, { epoch, connectionNumber }: HubFence) {
  bus.publish(`hub.${serial}`, { epoch, connectionNumber });
}

interface HubSessionDependencies {
  presence: Presence;
  registry: ConnectionRegistry;
  getMessageLimit(serial: string): TokenBucket;
  onClosed(session: HubSession, offlineSinceMs: number): Promise<void>;
}

/** One hub's time online: the handshake, the ownership of its home, and its replacement. */
export class HubSession implements HubSocketListener {
  /** Set once the handshake is stored. */
  hub: OnlineHub | undefined;
  readonly socket: HubSocket;
  private connection: HubConnection | undefined;
  private readonly unsubscribeFromFences: Unsubscribe;

  constructor(
    private readonly runtime: Runtime,
    private readonly dependencies: HubSessionDependencies,
    readonly serial: string,
    webSocket: WebSocket,
  ) {
    this.socket = new HubSocket(runtime, webSocket, dependencies.getMessageLimit(serial), this);
    // Subscribed before the handshake and applied after it, so that a claim in between is seen.
    this.unsubscribeFromFences = runtime.bus.subscribe<HubFence>(
      `hub.${serial}`,
      (fence) => void this.socket.enqueueHandler('concurrent', () => this.closeIfOutdated(fence)),
    );
  }

  closeIfOutdated(fence: HubFence): void {
    if (!this.hub) return;
    if (this.hub.connectionNumber < fence.connectionNumber) {
      this.socket.close(HUB_CLOSE_CODES.replaced);
    } else if (this.hub.epoch < fence.epoch) {
      this.socket.close(HUB_CLOSE_CODES.epochChanged);
    }
  }

  async onHello({ uptimeMs }: HubMessageOf<'hello'>): Promise<void> {
    const { bus, clock } = this.runtime;
    const hub = await this.dependencies.presence.markOnline(this.serial, uptimeMs);
    const { homeId, epoch } = hub;
    this.hub = hub;
    publishHubFence(bus, this.serial, hub);

    const claimed = homeId !== null;
    this.socket.send({ type: 'welcome', epoch, claimed, serverTimeMs: clock.nowMs() });
    if (!claimed) return;
    this.connection = { ...hub, homeId, send: (message) => this.socket.send(message) };
    this.dependencies.registry.addConnection(this.connection);
  }

  async onMessage(message: HubMessage): Promise<void> {
    const route = this.dependencies.registry.findMessageRoute(message.type);
    if (!route) return;
    await this.socket.enqueueHandler(route.ordering, () => {
      // An unclaimed hub has no connection, so nothing that it says is recorded.
      return this.connection && route.handler(this.connection, message);
    });
  }

  async onClose(offlineSinceMs: number): Promise<void> {
    this.unsubscribeFromFences();
    if (this.connection) this.dependencies.registry.removeConnection(this.connection);
    await this.dependencies.onClosed(this, offlineSinceMs);
  }
}
