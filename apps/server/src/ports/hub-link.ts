import type { HubMessage, HubMessageOf } from '@home-energy/core/hub-protocol/from-hub';
import type { ServerMessage } from '@home-energy/core/hub-protocol/to-hub';
import type { Listener } from '../runtime/event.ts';

/** The socket of a claimed hub. The process that holds it owns the home. */
export interface HubConnection {
  readonly homeId: string;
  readonly serial: string;
  readonly epoch: number;
  /** Compare it with `hubs.connection_number` to fence off the writes of a replaced socket. */
  readonly connectionNumber: number;
  send(message: ServerMessage): void;
}

/**
 * Handlers start in the order of their messages. An `exclusive` one also waits for the earlier
 * handlers of its connection to finish, and holds back the later ones.
 */
export type MessageOrdering = 'concurrent' | 'exclusive';

export interface HubLink {
  /** One handler a type. If it rejects, the socket closes and the hub sends everything again. */
  handleMessage<Type extends HubMessage['type']>(
    type: Type,
    ordering: MessageOrdering,
    handler: (connection: HubConnection, message: HubMessageOf<Type>) => unknown,
  ): void;
  /**
   * Returns a function that sends a JSON payload from any process to the home's owner, which runs
   * `handler`. The payload is dropped if the hub is offline.
   */
  defineOwnerChannel<Payload = void>(
    name: string,
    handler: (connection: HubConnection, payload: Payload) => unknown,
  ): (homeId: string, payload: Payload) => void;
  /** Only finds a home that this process owns. */
  findConnection(homeId: string): HubConnection | undefined;
  listConnections(): HubConnection[];
  onConnected(listener: Listener<HubConnection>): void;
  onDisconnected(listener: Listener<HubConnection>): void;
}
