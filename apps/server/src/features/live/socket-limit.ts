import { LIVE_CLOSE_CODES } from '@home-energy/core/api/live';
import type { WebSocket } from 'ws';
import { createConcurrencyLimit, type ReleaseSlot } from '../../runtime/concurrency-limit.ts';

export const MAX_SOCKETS_PER_CLIENT = 100;

/**
 * Counts a socket against `clientKey` instead of its previous one: its address until it subscribes,
 * and then its user. Closes it and returns false if that client has too many.
 */
export type AdmitSocket = (socket: WebSocket, clientKey: string) => boolean;

export function createSocketLimit(): AdmitSocket {
  const limit = createConcurrencyLimit(MAX_SOCKETS_PER_CLIENT);
  const slotsBySocket = new WeakMap<WebSocket, ReleaseSlot>();
  const releaseSlotOf = (socket: WebSocket) => slotsBySocket.get(socket)?.();

  return (socket, clientKey) => {
    if (socket.readyState !== socket.OPEN) return false;
    if (slotsBySocket.has(socket)) releaseSlotOf(socket);
    else socket.once('close', () => releaseSlotOf(socket));

    const releaseSlot = limit.tryAcquire(clientKey);
    if (releaseSlot) slotsBySocket.set(socket, releaseSlot);
    else socket.close(LIVE_CLOSE_CODES.rateLimited);
    return releaseSlot !== undefined;
  };
}
