import type { HubMessage } from '@home-energy/core/hub-protocol/from-hub';
import type { Unsubscribe } from '../../ports/bus.ts';
import type { HubConnection, HubLink, MessageOrdering } from '../../ports/hub-link.ts';
import { createEvent } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';

type Handler<Payload> = (connection: HubConnection, payload: Payload) => unknown;

interface MessageRoute {
  ordering: MessageOrdering;
  handler: Handler<HubMessage>;
}

interface OwnerMessage {
  channel: string;
  payload: unknown;
}

/** The homes that this process owns, and the routes from their hubs and the bus to the features. */
export function createConnectionRegistry(runtime: Runtime) {
  const { bus, supervisor } = runtime;
  const ownedHomes = new Map<string, { connection: HubConnection; unsubscribe: Unsubscribe }>();
  const messageRoutes = new Map<HubMessage['type'], MessageRoute>();
  const channelHandlers = new Map<string, Handler<unknown>>();
  const connected = createEvent<HubConnection>(runtime, 'hub connected');
  const disconnected = createEvent<HubConnection>(runtime, 'hub disconnected');

  const link: HubLink = {
    handleMessage(type, ordering, handler) {
      if (messageRoutes.has(type)) throw new Error(`Hub message "${type}" already has a handler`);
      messageRoutes.set(type, { ordering, handler: handler as Handler<HubMessage> });
    },
    defineOwnerChannel(channel, handler) {
      if (channelHandlers.has(channel)) throw new Error(`Channel "${channel}" is already defined`);
      channelHandlers.set(channel, handler as Handler<unknown>);
      return (homeId, payload) => bus.publish(`owner.${homeId}`, { channel, payload });
    },
    findConnection: (homeId) => ownedHomes.get(homeId)?.connection,
    listConnections: () => Array.from(ownedHomes.values(), ({ connection }) => connection),
    onConnected: connected.subscribe,
    onDisconnected: disconnected.subscribe,
  };

  function addConnection(connection: HubConnection) {
    const { homeId } = connection;
    const previousConnection = link.findConnection(homeId);
    if (previousConnection) removeConnection(previousConnection);

    const unsubscribe = bus.subscribe<OwnerMessage>(`owner.${homeId}`, ({ channel, payload }) => {
      const handler = channelHandlers.get(channel);
      void supervisor.runInBackground(channel, () => handler?.(connection, payload));
    });
    ownedHomes.set(homeId, { connection, unsubscribe });
    connected.emit(connection);
  }

  function removeConnection(connection: HubConnection) {
    const ownedHome = ownedHomes.get(connection.homeId);
    if (ownedHome?.connection !== connection) return;
    ownedHome.unsubscribe();
    ownedHomes.delete(connection.homeId);
    disconnected.emit(connection);
  }

  return {
    link,
    addConnection,
    removeConnection,
    findMessageRoute: (type: HubMessage['type']) => messageRoutes.get(type),
  };
}

export type ConnectionRegistry = ReturnType<typeof createConnectionRegistry>;
