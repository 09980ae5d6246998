import * as z from 'zod';
import type { ConnectionScope } from '../shared/connection-scope.ts';
import { GatewayError } from '../shared/gateway-error.ts';
import { createHttpClient, parseReply } from '../shared/http-client.ts';
import { hostSchema, labelSchema, portSchema } from '../shared/schemas.ts';
import { parseChannels } from './channels.ts';
import { createDigestSigner, type SignRequest } from './digest-auth.ts';

const MAX_REPLY_BYTES = 256 * 1024;
const STATUS_PATH = '/rpc/Shelly.GetStatus';

export const shellySettingsSchema = z.strictObject({
  host: hostSchema,
  port: portSchema.default(80),
  password: z.string().min(1).optional(),
});
export type ShellySettings = z.infer<typeof shellySettingsSchema>;

const meterInfoSchema = z.object({
  mac: labelSchema,
  /** Absent in the first generation. */
  gen: z.int().default(1),
  model: labelSchema.optional(),
  name: labelSchema.nullish(),
});
export type MeterInfo = z.infer<typeof meterInfoSchema>;

export function createShellyApi({ host, port, password }: ShellySettings, scope: ConnectionScope) {
  const sendRequest = createHttpClient(scope, { host, port, maxReplyBytes: MAX_REPLY_BYTES });
  let signRequest: SignRequest | undefined;

  function requestStatus() {
    const headers = signRequest && { authorization: signRequest(STATUS_PATH) };
    return sendRequest({ method: 'GET', path: STATUS_PATH, headers });
  }

  return {
    async readInfo(): Promise<MeterInfo> {
      const reply = await sendRequest({ method: 'GET', path: '/shelly' });
      const info = parseReply(meterInfoSchema, reply);
      if (info.gen >= 2) return info;
      throw new GatewayError(
        'unsupported',
        `${host} is a first-generation Shelly. Use an EM of the second generation or later.`,
      );
    },

    async readChannels() {
      let reply = await requestStatus();
      // The first request, and any whose nonce has expired, is answered with a challenge.
      if (reply.status === 401 && password) {
        signRequest = createDigestSigner(reply.headers['www-authenticate'] ?? '', password);
        reply = await requestStatus();
      }
      if (reply.status === 401) {
        throw new GatewayError(
          'gateway-error',
          `${host} refused access. Set "password" to the password of the Shelly's web page.`,
        );
      }
      const channels = parseChannels(parseReply(z.record(z.string(), z.unknown()), reply));
      if (channels.length > 0) return channels;
      throw new GatewayError(
        'unsupported',
        `${host} has no energy meter channel. Check that "host" names a Shelly EM or 3EM.`,
      );
    },
  };
}
