import { readFile } from 'node:fs/promises';
import { checkServerIdentity } from 'node:tls';
import { parseJson } from '@home-energy/core/parse-json';
import * as z from 'zod';
import type { ConnectionScope } from '../shared/connection-scope.ts';
import { GatewayError, isCertificateError } from '../shared/gateway-error.ts';
import { createHttpClient, parseReply, type HttpRequest } from '../shared/http-client.ts';
import { createFilteredArraySchema } from '../shared/schemas.ts';
import { eventsSchema, setupSchema, type OverkizCommand } from './messages.ts';
import type { OverkizSettings } from './settings.ts';

const BASE_PATH = '/enduser-mobile-web/1/enduserAPI';
/** A device takes up to 10 KiB of `/setup`. */
const MAX_REPLY_BYTES = 8 * 1024 * 1024;
const AUTHORITY_ADVICE =
  'Set "authorityFile" to a copy of https://ca.overkiz.com/overkiz-root-ca-2048.crt.';

const idSchema = z.object({ id: z.string() });
const executionListSchema = createFilteredArraySchema(idSchema);
const acceptanceSchema = z.object({ execId: z.string() });
const refusalSchema = z.object({ errorCode: z.string(), error: z.string().nullish() });

export interface Refusal {
  errorCode: string;
  /** The device that the error text names, if any. */
  deviceUrl?: string;
}

export type OverkizApi = Awaited<ReturnType<typeof createOverkizApi>>;

function explainCertificateError({ host, pin }: OverkizSettings, error: NodeJS.ErrnoException) {
  if (!isCertificateError(error)) return undefined;
  const { code = '' } = error;
  if (code === 'ERR_TLS_CERT_ALTNAME_INVALID') {
    return new GatewayError(
      'gateway-error',
      `The certificate of ${host} is not that of box ${pin}. Check "pin" and "host".`,
    );
  }
  const advice = /EXPIRED|NOT_YET_VALID/.test(code)
    ? "Check this computer's date."
    : AUTHORITY_ADVICE;
  return new GatewayError(
    'gateway-error',
    `The certificate of ${host} is not trusted (${code}). ${advice}`,
  );
}

async function createHttpsClient(settings: OverkizSettings, scope: ConnectionScope) {
  const { host, port, pin, authorityFile } = settings;
  const authority = await readFile(authorityFile).catch(() => {
    throw new GatewayError('gateway-error', `Cannot read ${authorityFile}. ${AUTHORITY_ADVICE}`);
  });
  return createHttpClient(scope, {
    host,
    port,
    maxReplyBytes: MAX_REPLY_BYTES,
    tls: {
      ca: authority,
      servername: `gateway-${pin}.local`,
      // Some boxes' certificates leave out "gateway-". Each check returns an error or nothing.
      checkServerIdentity: (servername, certificate) =>
        checkServerIdentity(servername, certificate) &&
        checkServerIdentity(`${pin}.local`, certificate),
    },
    explainError: (error) => explainCertificateError(settings, error),
  });
}

export async function createOverkizApi(settings: OverkizSettings, scope: ConnectionScope) {
  const sendHttpsRequest = await createHttpsClient(settings, scope);
  const headers = { authorization: `Bearer ${settings.token}` };

  async function sendRequest(request: HttpRequest) {
    const reply = await sendHttpsRequest({ ...request, path: BASE_PATH + request.path, headers });
    if (reply.status !== 401) return reply;
    throw new GatewayError(
      'gateway-error',
      `${settings.host} refused "token". Create a new local API token in the maker's app.`,
    );
  }

  return {
    readSetup: async () =>
      parseReply(setupSchema, await sendRequest({ method: 'GET', path: '/setup' })),

    registerListener: async () =>
      parseReply(idSchema, await sendRequest({ method: 'POST', path: '/events/register' })).id,

    /** Returns nothing if the box has lost the listener, for which it has no specific error code. */
    async fetchEvents(listenerId: string) {
      const path = `/events/${encodeURIComponent(listenerId)}/fetch`;
      const reply = await sendRequest({ method: 'POST', path });
      return reply.status === 400 ? undefined : parseReply(eventsSchema, reply);
    },

    /** Returns nothing if the box does not give the list. */
    async listExecutionIds() {
      const reply = await sendRequest({ method: 'GET', path: '/exec/current' });
      const executions = parseJson(executionListSchema, reply.text);
      return executions.ok ? executions.value.map(({ id }) => id) : undefined;
    },

    async applyActions(
      actions: { deviceUrl: string; command: OverkizCommand }[],
      signal: AbortSignal,
    ): Promise<{ execId: string } | Refusal> {
      const json = {
        label: 'Home Energy Control',
        actions: actions.map((action) => ({
          deviceURL: action.deviceUrl,
          commands: [action.command],
        })),
      };
      const reply = await sendRequest({ method: 'POST', path: '/exec/apply', json, signal });
      const refusal = reply.status === 200 ? undefined : parseJson(refusalSchema, reply.text);
      if (!refusal?.ok) return parseReply(acceptanceSchema, reply);
      const { errorCode, error } = refusal.value;
      return { errorCode, deviceUrl: error?.match(/\b(io|rts):\/\/[^\s"]+/)?.[0] };
    },
  };
}
