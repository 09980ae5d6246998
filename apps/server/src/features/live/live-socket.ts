import type { Home } from '@home-energy/core/api/homes';
import {
  filterHomeMessage,
  LIVE_CLOSE_CODES,
  liveRequestSchema,
  type LiveMessage,
} from '@home-energy/core/api/live';
import { SECOND_MS } from '@home-energy/core/durations';
import { hasPermission } from '@home-energy/core/rules/permissions';
import pLimit from 'p-limit';
import type { WebSocket } from 'ws';
import { ApiError } from '../../http/api-error.ts';
import { CLOSE_INTERNAL_ERROR, receiveJson, sendJson } from '../../http/json-socket.ts';
import type { Unsubscribe } from '../../ports/bus.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { TokenBucket } from '../../runtime/token-bucket.ts';
import type { AccessControl } from '../access/access-control.ts';
import type { Caller } from '../accounts/access-tokens.ts';
import type { Live } from './live.ts';
import type { AdmitSocket } from './socket-limit.ts';

const SUBSCRIBE_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_QUEUED_OPERATIONS = 20;
export const MAX_APP_MESSAGES_PER_MINUTE = 300;

export interface LiveSocketDependencies {
  access: AccessControl;
  live: Live;
  admitSocket: AdmitSocket;
  /** Has the home's live power published until the returned function is called. */
  watchPower(homeId: string): Unsubscribe;
}

/** Serves one app's socket, passing on only what its user may see at that moment. */
export function serveLiveSocket(
  { bus, clock, supervisor }: Runtime,
  { access, live, admitSocket, watchPower }: LiveSocketDependencies,
  socket: WebSocket,
): void {
  const userSubscriptions: Unsubscribe[] = [];
  const homeSubscriptions: Unsubscribe[] = [];
  const operationQueue = pLimit(1);
  const cancelSubscribeTimeout = clock.setTimer(SUBSCRIBE_TIMEOUT_MS, () => socket.terminate());
  const sendMessage = (message: LiveMessage) => sendJson(socket, message);

  /** Subscription changes run one at a time, and a failed one closes the socket. */
  function queueOperation(operation: () => unknown) {
    if (operationQueue.pendingCount > MAX_QUEUED_OPERATIONS) socket.terminate();
    void supervisor.runInBackground('live subscription', async () => {
      try {
        await operationQueue(operation);
      } catch (error) {
        const isRefusal = error instanceof ApiError;
        socket.close(isRefusal ? LIVE_CLOSE_CODES.unauthenticated : CLOSE_INTERNAL_ERROR);
        if (!isRefusal) throw error;
      }
    });
  }

  function subscribeToHome(home: Home) {
    homeSubscriptions.push(
      live.subscribeToHome(home.id, (message) => {
        const permittedMessage = filterHomeMessage(message, home);
        if (permittedMessage) sendMessage(permittedMessage);
      }),
    );
    if (hasPermission(home, 'energy.view')) homeSubscriptions.push(watchPower(home.id));
  }

  async function applyCurrentAccess(caller: Caller, homeId: string | null) {
    unsubscribeAll(homeSubscriptions);
    const home = await access.findHomeOfCaller(caller, homeId);
    sendMessage({ type: 'subscribed', homeId: home?.id ?? null, serverTimeMs: clock.nowMs() });
    if (home) subscribeToHome(home);
  }

  async function subscribeCaller(accessToken: string, homeId: string | null) {
    const caller = await access.verifyToken(accessToken);
    if (!caller) throw new ApiError('unauthenticated', 'accessToken is invalid');
    cancelSubscribeTimeout();
    if (!admitSocket(socket, caller.userId)) return;

    const recheckAccess = () => {
      // Stop now rather than after the query, so that nothing more reaches a removed member.
      unsubscribeAll(homeSubscriptions);
      queueOperation(() => applyCurrentAccess(caller, homeId));
    };
    unsubscribeAll(userSubscriptions);
    userSubscriptions.push(
      bus.onMessageLoss(recheckAccess),
      live.subscribeToUser(caller.userId, (message) =>
        message.type === 'recheck-access' ? recheckAccess() : sendMessage(message),
      ),
    );
    await applyCurrentAccess(caller, homeId);
  }

  receiveJson(socket, {
    schema: liveRequestSchema,
    rateLimit: new TokenBucket(clock, MAX_APP_MESSAGES_PER_MINUTE),
    onMessage(request) {
      if (request.type === 'ping') sendMessage({ type: 'pong', serverTimeMs: clock.nowMs() });
      else queueOperation(() => subscribeCaller(request.accessToken, request.homeId));
    },
    onInvalidMessage: () => socket.close(LIVE_CLOSE_CODES.invalidMessage),
    onRateLimited: () => socket.close(LIVE_CLOSE_CODES.rateLimited),
  });

  socket.on('close', () => {
    cancelSubscribeTimeout();
    unsubscribeAll(userSubscriptions);
    // Queued, because an operation in progress may still add subscriptions.
    queueOperation(() => [userSubscriptions, homeSubscriptions].forEach(unsubscribeAll));
  });
}

function unsubscribeAll(subscriptions: Unsubscribe[]) {
  for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
}
