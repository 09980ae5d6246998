import { parseJson } from '@home-energy/core/parse-json';
import type { WebSocket } from 'ws';
import type * as z from 'zod';

/** A peer that is this far behind is dropped. It resynchronises when it reconnects. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

export const CLOSE_GOING_AWAY = 1001;
export const CLOSE_INTERNAL_ERROR = 1011;

export function sendJson(socket: WebSocket, message: unknown): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

export function receiveJson<Schema extends z.ZodType>(
  socket: WebSocket,
  schema: Schema,
  handlers: { onMessage(message: z.output<Schema>): void; onInvalidMessage(error: string): void },
): void {
  socket.on('message', (data: Buffer) => {
    if (socket.readyState !== socket.OPEN) return;
    const result = parseJson(schema, data.toString());
    if (result.ok) handlers.onMessage(result.value);
    else handlers.onInvalidMessage(result.error);
  });
}
