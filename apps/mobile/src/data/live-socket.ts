import {
  LIVE_CLOSE_CODES,
  liveMessageSchema,
  type LiveMessage,
  type LiveRequest,
} from '@home-energy/core/api/live';
import { getBackoffDelayMs } from '@home-energy/core/backoff';
import type { CancelTimer, Clock } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import { parseJson } from '@home-energy/core/parse-json';
import { REQUEST_TIMEOUT_MS } from './http-client.ts';
import type { SessionManager } from './session-manager.ts';

export const PING_INTERVAL_MS = 5 * SECOND_MS;
export const RECONNECT_POLICY = { initialDelayMs: 250, maxDelayMs: 10 * SECOND_MS };

interface LiveSocketOptions {
  url: string;
  homeId: string | null;
  clock: Clock;
  session: Pick<SessionManager, 'getAccessToken' | 'discardAccessToken'>;
  onMessage(message: LiveMessage): void;
  onReachabilityChange(isReachable: boolean): void;
}

/** Keeps one subscription to the server alive, from `connect` until `disconnect`. */
export function createLiveSocket(options: LiveSocketOptions) {
  const { url, homeId, clock, session, onMessage, onReachabilityChange } = options;
  let socket: WebSocket | undefined;
  let cancelTimer: CancelTimer | undefined;
  let attemptId = 0;
  let failureCount = 0;

  // One timer suffices: the socket awaits a reply, the next ping or the next attempt.
  function replaceTimer(delayMs: number, callback: () => unknown) {
    cancelTimer?.();
    cancelTimer = clock.setTimer(delayMs, callback);
  }

  function disconnect(): void {
    attemptId++;
    cancelTimer?.();
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleReconnect() {
    disconnect();
    replaceTimer(getBackoffDelayMs(RECONNECT_POLICY, ++failureCount), connect);
  }

  function handleFailure() {
    onReachabilityChange(false);
    scheduleReconnect();
  }

  function sendRequest(request: LiveRequest) {
    socket?.send(JSON.stringify(request));
    replaceTimer(REQUEST_TIMEOUT_MS, handleFailure);
  }

  function handleMessage(text: string) {
    const parsed = parseJson(liveMessageSchema, text);
    // A newer server may send message types that this version does not know.
    if (!parsed.ok) return;
    if (parsed.value.type === 'subscribed' || parsed.value.type === 'pong') {
      failureCount = 0;
      onReachabilityChange(true);
      replaceTimer(PING_INTERVAL_MS, () => sendRequest({ type: 'ping' }));
    }
    onMessage(parsed.value);
  }

  function openSocket(accessToken: string) {
    socket = new WebSocket(url);
    socket.onopen = () => sendRequest({ type: 'subscribe', accessToken, homeId });
    socket.onmessage = (event) => handleMessage(String(event.data));
    socket.onclose = ({ code }) => {
      if (code === LIVE_CLOSE_CODES.unauthenticated) session.discardAccessToken(accessToken);
      // One closure is routine, as when a token expires. A second in a row is an outage.
      if (failureCount === 0) scheduleReconnect();
      else handleFailure();
    };
    replaceTimer(REQUEST_TIMEOUT_MS, handleFailure);
  }

  /** Replaces the current connection, if there is one. */
  async function connect(): Promise<void> {
    disconnect();
    const ownAttemptId = attemptId;
    const accessToken = await session.getAccessToken().catch(() => undefined);
    if (attemptId !== ownAttemptId) return;
    if (accessToken) openSocket(accessToken);
    else handleFailure();
  }

  return { connect, disconnect };
}
