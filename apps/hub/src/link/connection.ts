import { SECOND_MS } from '@home-energy/core/durations';
import { MAX_HUB_MESSAGE_BYTES } from '@home-energy/core/hub-protocol/connection';
import { WebSocket } from 'ws';

const UPGRADE_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_SEND_BUFFER_BYTES = 8 * MAX_HUB_MESSAGE_BYTES;

export interface ConnectionRequest {
  url: string;
  serial: string;
  secret: string;
  /** PEM certificates to trust in place of the public authorities. */
  authority?: string;
}

export interface ConnectionListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(details: { code?: number; error?: Error }): void;
}

export interface Connection {
  send(text: string): void;
  /** Drops the connection without waiting for the peer. `onClose` follows. */
  close(): void;
}

/** The transport to the server. It never calls `listener` before it has returned. */
export type OpenConnection = (
  request: ConnectionRequest,
  listener: ConnectionListener,
) => Connection;

export const openWebSocketConnection: OpenConnection = (request, listener) => {
  const socket = new WebSocket(request.url, {
    auth: `${request.serial}:${request.secret}`,
    ca: request.authority,
    handshakeTimeout: UPGRADE_TIMEOUT_MS,
    maxPayload: MAX_HUB_MESSAGE_BYTES,
    perMessageDeflate: false,
  });
  let firstError: Error | undefined;

  socket.on('open', () => listener.onOpen());
  socket.on('message', (data: Buffer) => listener.onMessage(data.toString()));
  socket.on('error', (error) => (firstError ??= error));
  socket.on('close', (code) => listener.onClose({ code, error: firstError }));

  return {
    send(text) {
      if (socket.bufferedAmount > MAX_SEND_BUFFER_BYTES) socket.terminate();
      else socket.send(text);
    },
    close: () => socket.terminate(),
  };
};
