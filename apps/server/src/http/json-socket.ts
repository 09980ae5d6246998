import { parseJson } from '@home-energy/core/parse-json';
import type { WebSocket } from 'ws';
import type * as z from 'zod';
import type { TokenBucket } from '../runtime/token-bucket.ts';

/** A peer that is this far behind is dropped. It resynchronises when it reconnects. */
const MAX_BUFFERED_BYTES = 1024 * 1024;
/** A longer message counts as several, so that one limit bounds both messages and bytes. */
const BYTES_PER_COUNTED_MESSAGE = 4096;

export const CLOSE_GOING_AWAY = 1001;
export const CLOSE_INTERNAL_ERROR = 1011;

interface JsonReceiver<Schema extends z.ZodType> {
  schema: Schema;
  rateLimit: TokenBucket;
  /** `cost` is the number of messages that this one counts as. */
  onMessage(message: z.output<Schema>, cost: number): void;
  onInvalidMessage(error: string): void;
  onRateLimited(): void;
}

export function sendJson(socket: WebSocket, message: unknown): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

export function receiveJson<Schema extends z.ZodType>(
  socket: WebSocket,
  receiver: JsonReceiver<Schema>,
): void {
  socket.on('ping', () => {
    if (!receiver.rateLimit.tryConsume()) receiver.onRateLimited();
  });
  socket.on('message', (data: Buffer) => {
    if (socket.readyState !== socket.OPEN) return;
    const cost = Math.ceil(data.length / BYTES_PER_COUNTED_MESSAGE);
    if (!receiver.rateLimit.tryConsume(cost)) return receiver.onRateLimited();

    const result = parseJson(receiver.schema, data.toString());
    if (result.ok) receiver.onMessage(result.value, cost);
    else receiver.onInvalidMessage(result.error);
  });
}
