import { parseJson } from '@home-energy/core/parse-json';
import * as z from 'zod';
import type { ConnectionScope } from '../shared/connection-scope.ts';
import { GatewayError } from '../shared/gateway-error.ts';
import { createHttpClient, parseReply } from '../shared/http-client.ts';
import { createFilteredArraySchema, labelSchema } from '../shared/schemas.ts';
import { shadeSchema, type Shade } from './messages.ts';
import type { EspsomfySettings } from './settings.ts';

const MAX_REPLY_BYTES = 256 * 1024;

const shadeListSchema = createFilteredArraySchema(shadeSchema);
const freeRemoteSchema = z.object({ remoteAddress: z.int(), bitLength: z.int(), proto: z.int() });
const errorSchema = z.object({ desc: labelSchema });

/** A fixed list, because the firmware guesses other words: "open" becomes My, "position" PROG. */
export type ShadeOrder =
  { command: 'up' | 'down' | 'my' | 'favorite' | 'prog'; repeat?: number } | { target: number };

/** The body of each call that acts on one shade, without its `shadeId`. */
interface ShadeCalls {
  shadeCommand: ShadeOrder;
  saveShade: Partial<Pick<Shade, 'name' | 'upTime' | 'downTime'>>;
  setPaired: { paired: boolean };
  linkRemote: { remoteAddress: number };
  setMyPosition: { pos: number };
  deleteShade: Record<string, never>;
}

export function createEspsomfyApi({ host, port }: EspsomfySettings, scope: ConnectionScope) {
  const sendRequest = createHttpClient(scope, { host, port, maxReplyBytes: MAX_REPLY_BYTES });

  async function putJson(path: string, json: object, signal?: AbortSignal) {
    const reply = await sendRequest({ method: 'PUT', path, json, signal });
    if (reply.status === 200) return reply;
    const error = parseJson(errorSchema, reply.text);
    const description = error.ok ? error.value.desc : `HTTP ${reply.status}`;
    throw new GatewayError('gateway-error', `${host} refused ${path}: ${description}`);
  }

  return {
    listShades: async () =>
      parseReply(shadeListSchema, await sendRequest({ method: 'GET', path: '/shades' })),

    readFreeRemote: async () =>
      parseReply(freeRemoteSchema, await sendRequest({ method: 'GET', path: '/getNextShade' })),

    async addShade(fields: z.infer<typeof freeRemoteSchema> & Pick<Shade, 'name' | 'shadeType'>) {
      const reply = await putJson('/addShade', fields);
      return parseReply(shadeSchema.pick({ shadeId: true, remoteAddress: true }), reply);
    },

    async callShade<Name extends keyof ShadeCalls>(
      name: Name,
      shadeId: number,
      body: ShadeCalls[Name],
      signal?: AbortSignal,
    ) {
      await putJson(`/${name}`, { shadeId, ...body }, signal);
    },
  };
}
