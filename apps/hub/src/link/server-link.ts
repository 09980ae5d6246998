import { EventEmitter } from 'node:events';
import { getBackoffDelayMs } from '@home-energy/core/backoff';
import { startInterval, type CancelTimer } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import {
  HEARTBEAT_INTERVAL_MS,
  HEARTBEAT_TIMEOUT_MS,
  HUB_CLOSE_CODES,
  HUB_PROTOCOL_VERSION,
} from '@home-energy/core/hub-protocol/connection';
import type { HubMessage } from '@home-energy/core/hub-protocol/from-hub';
import { serverMessageSchema, type ServerMessage } from '@home-energy/core/hub-protocol/to-hub';
import { parseJson } from '@home-energy/core/parse-json';
import type { Logger } from 'pino';
import type { Connection, ConnectionRequest, OpenConnection } from './connection.ts';
import type { ServerClock } from './server-clock.ts';

/** Leaves every hub time for two attempts in the minute after a server restart. */
const RECONNECT_BACKOFF = { initialDelayMs: SECOND_MS, maxDelayMs: 25 * SECOND_MS };

/** Sends a message now, or drops it when the link is down or the hub is unclaimed. */
export type SendMessage = (message: HubMessage) => void;

interface ServerLinkDependencies {
  request: ConnectionRequest;
  openConnection: OpenConnection;
  clock: ServerClock;
  log: Logger;
}

interface Session {
  connection: Connection;
  isClaimed: boolean;
  silenceMs: number;
  /** When each unanswered `hello` or `heartbeat` was sent, on the monotonic clock. */
  unansweredTimesMs: number[];
  cancelHeartbeat?: CancelTimer;
}

/** Holds one connection to the server open, and keeps `clock` on the server's time. */
export function createServerLink({ request, openConnection, clock, log }: ServerLinkDependencies) {
  const events = new EventEmitter<{ message: [ServerMessage]; disconnect: [] }>();
  const createdAtMs = clock.monotonicMs();
  let activeSession: Session | undefined;
  let failureCount = 0;
  let cancelReconnect: CancelTimer | undefined;

  function openSession() {
    const connection = openConnection(request, {
      onOpen() {
        if (session === activeSession) sendHello(session);
      },
      onMessage(text) {
        if (session === activeSession) receiveMessage(session, text);
      },
      onClose({ code, error }) {
        if (session === activeSession) scheduleReconnect(code, error?.message);
      },
    });
    const session: Session = { connection, isClaimed: false, silenceMs: 0, unansweredTimesMs: [] };
    activeSession = session;
  }

  function sendTimedMessage(session: Session, message: HubMessage) {
    session.unansweredTimesMs.push(clock.monotonicMs());
    session.connection.send(JSON.stringify(message));
  }

  function sendHello(session: Session) {
    const uptimeMs = Math.round(clock.monotonicMs() - createdAtMs);
    sendTimedMessage(session, { type: 'hello', protocolVersion: HUB_PROTOCOL_VERSION, uptimeMs });
    session.cancelHeartbeat = startInterval(clock, HEARTBEAT_INTERVAL_MS, () => {
      session.silenceMs += HEARTBEAT_INTERVAL_MS;
      if (session.silenceMs >= HEARTBEAT_TIMEOUT_MS)
        scheduleReconnect(undefined, 'Heartbeat timeout');
      else sendTimedMessage(session, { type: 'heartbeat' });
    });
  }

  function receiveMessage(session: Session, text: string) {
    session.silenceMs = 0;
    const result = parseJson(serverMessageSchema, text);
    if (!result.ok) {
      // Hubs update late, so a newer server may send types and commands that this one lacks.
      log.debug({ reason: result.error }, 'Ignored an unknown server message');
      return;
    }
    const message = result.value;
    if (message.type === 'welcome' || message.type === 'heartbeat') {
      const requestedAtMs = session.unansweredTimesMs.shift() ?? -Infinity;
      clock.synchronize(message.serverTimeMs, clock.monotonicMs() - requestedAtMs);
    }
    if (message.type === 'welcome') session.isClaimed = message.claimed;
    // A welcome is not enough: a server that closes straight after it must not be hammered.
    if (message.type === 'heartbeat') failureCount = 0;
    try {
      events.emit('message', message);
    } catch (error) {
      log.error({ err: error, type: message.type }, 'Could not handle a server message');
    }
  }

  function closeSession() {
    const session = activeSession;
    if (!session) return;
    activeSession = undefined;
    session.cancelHeartbeat?.();
    session.connection.close();
    events.emit('disconnect');
  }

  function scheduleReconnect(closeCode: number | undefined, reason: string | undefined) {
    closeSession();
    let delayMs = 0;
    if (closeCode === HUB_CLOSE_CODES.epochChanged) {
      log.info('The epoch changed: reconnecting');
    } else {
      failureCount += 1;
      delayMs = getBackoffDelayMs(RECONNECT_BACKOFF, failureCount);
      log.warn({ closeCode, reason, delayMs }, 'No connection to the server');
    }
    cancelReconnect = clock.setTimer(delayMs, openSession);
  }

  const send: SendMessage = (message) => {
    if (activeSession?.isClaimed) activeSession.connection.send(JSON.stringify(message));
  };

  function stop() {
    cancelReconnect?.();
    closeSession();
  }

  return { events, send, start: openSession, stop };
}
