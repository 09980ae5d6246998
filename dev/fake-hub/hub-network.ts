import { EventEmitter, on } from 'node:events';
import { HUB_CLOSE_CODES } from '@home-energy/core/hub-protocol/connection';
import type { HubMessage } from '@home-energy/core/hub-protocol/from-hub';
import type { ServerMessage, ServerMessageOf } from '@home-energy/core/hub-protocol/to-hub';
import {
  openWebSocketConnection,
  type Connection,
  type ConnectionListener,
  type ConnectionRequest,
  type OpenConnection,
} from '@home-energy/hub/link/connection';

interface HubNetworkEvents {
  hubMessage: [HubMessage];
  serverMessage: [ServerMessage];
  close: [];
}

interface Session {
  request: ConnectionRequest;
  listener: ConnectionListener;
  /** Absent while the session waits for a cut link to be restored. */
  socket?: Connection;
  welcome?: ServerMessageOf<'welcome'>;
  /** One entry per unanswered heartbeat: null for the hub's own, or the callback of a ping. */
  heartbeatCallbacks: ((() => void) | null)[];
}

export type HubNetwork = ReturnType<typeof createHubNetwork>;

/** The hub's real websocket, with injectable faults and an event for each message. */
export function createHubNetwork() {
  const events = new EventEmitter<HubNetworkEvents>();
  const faults = { isLinkCut: false, dropsAcks: false };
  let activeSession: Session | undefined;

  function openSocket(session: Session) {
    const { request, listener } = session;
    session.socket = openWebSocketConnection(request, {
      onOpen: listener.onOpen,
      onMessage(text) {
        const message = JSON.parse(text) as ServerMessage;
        const resolvePing = message.type === 'heartbeat' && session.heartbeatCallbacks.shift();
        if (resolvePing) return resolvePing();
        if (message.type === 'welcome') session.welcome = message;
        if (message.type !== 'command' || !faults.dropsAcks) listener.onMessage(text);
        events.emit('serverMessage', message);
      },
      onClose: listener.onClose,
    });
  }

  const openConnection: OpenConnection = (request, listener) => {
    const session: Session = { request, listener, heartbeatCallbacks: [] };
    activeSession = session;
    if (!faults.isLinkCut) openSocket(session);
    return {
      send(text) {
        const message = JSON.parse(text) as HubMessage;
        if (message.type === 'heartbeat') session.heartbeatCallbacks.push(null);
        session.socket?.send(text);
        events.emit('hubMessage', message);
      },
      // The hub also calls this after the server has closed the socket.
      close() {
        activeSession = undefined;
        session.socket?.close();
        for (const resolvePing of session.heartbeatCallbacks) resolvePing?.();
        events.emit('close');
      },
    };
  };

  function setLinkCut(isLinkCut: boolean) {
    if (isLinkCut === faults.isLinkCut) return;
    faults.isLinkCut = isLinkCut;
    if (!activeSession) return;
    // After this close code the hub dials again without a random back-off, so it is already
    // waiting when the link is restored.
    if (isLinkCut) activeSession.listener.onClose({ code: HUB_CLOSE_CODES.epochChanged });
    else openSocket(activeSession);
  }

  /** Sends a message on the hub's connection, without the hub's knowledge. */
  function injectMessage(message: HubMessage) {
    activeSession?.socket?.send(JSON.stringify(message));
  }

  return {
    events,
    faults,
    openConnection,
    setLinkCut,
    /** Undefined while the hub is not connected. */
    getWelcome: () => activeSession?.welcome,
    injectMessage,
    /** Resolves after a round trip to the server, or as soon as the link is down. */
    pingServer: () =>
      new Promise<void>((resolve) => {
        if (!activeSession?.welcome) return resolve();
        activeSession.heartbeatCallbacks.push(resolve);
        injectMessage({ type: 'heartbeat' });
      }),
    async waitForMessage(isExpected: (message: ServerMessage) => boolean): Promise<void> {
      const messages = on(events, 'serverMessage', { close: ['close'] });
      for await (const [message] of messages as AsyncIterable<[ServerMessage]>) {
        if (isExpected(message)) return;
      }
      throw new Error('The hub link closed before the expected server message');
    },
  };
}
