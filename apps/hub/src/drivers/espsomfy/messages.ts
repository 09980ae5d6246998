import { parseJson } from '@home-energy/core/parse-json';
import * as z from 'zod';
import { labelSchema } from '../shared/schemas.ts';

/** Positions count from 0 (up) to 100 (down), unless `flipPosition` is set. */
const shadeStateSchema = z.object({
  shadeId: z.int(),
  position: z.number(),
  /** Negative while going up, positive while going down. */
  direction: z.number(),
  /** The favourite position, or -1 if none is stored. */
  myPos: z.number(),
  flipPosition: z.boolean().optional(),
});
export type ShadeState = z.infer<typeof shadeStateSchema>;

export const shadeSchema = shadeStateSchema.extend({
  remoteAddress: z.int(),
  name: labelSchema,
  shadeType: z.int(),
  upTime: z.number(),
  downTime: z.number(),
});
export type Shade = z.infer<typeof shadeSchema>;

const socketEventSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('shadeState'), payload: shadeStateSchema }),
  z.object({
    name: z.literal('remoteFrame'),
    payload: z.object({ address: z.int(), command: z.string() }),
  }),
]);
export type SocketEvent = z.infer<typeof socketEventSchema>;

const SOCKET_MESSAGE = /^42\[(\w+),(.*)\]$/s;

/**
 * Parses `42[shadeState,{…}]`, which is neither JSON nor Socket.IO because the name is unquoted.
 * Returns nothing for a damaged message or an event that the driver does not use.
 */
export function parseSocketMessage(text: string): SocketEvent | undefined {
  const [, name, payloadText = ''] = SOCKET_MESSAGE.exec(text) ?? [];
  const payload = parseJson(z.unknown(), payloadText);
  return payload.ok
    ? socketEventSchema.safeParse({ name, payload: payload.value }).data
    : undefined;
}
