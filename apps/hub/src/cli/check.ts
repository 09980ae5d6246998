import { accessSync, constants, mkdirSync } from 'node:fs';
import { SECOND_MS } from '@home-energy/core/durations';
import type { DriverDevice } from '../drivers/driver.ts';
import { getErrorMessage } from '../drivers/shared/gateway-error.ts';
import { openWebSocketConnection } from '../link/connection.ts';
import { toSocketUrl } from '../link/socket-url.ts';
import { readAuthority, type GatewaySettings, type HubSettings } from '../settings.ts';

const GATEWAY_TIMEOUT_MS = 30 * SECOND_MS;

interface CheckResult {
  subject: string;
  isOk: boolean;
  /** What was found, or what to fix. */
  detail: string;
}

function getServerAdvice(cause: string): string {
  if (cause.endsWith('401')) return 'Check "serial" and "secret".';
  if (cause.includes('certificate')) return 'Check "authorityFile" and this computer\'s date.';
  return 'Check "serverUrl" and the internet connection.';
}

/** Sends no `hello`, so a hub that is already running keeps its connection. */
function checkServer(settings: HubSettings): Promise<string> {
  const { serverUrl, serial, secret } = settings;
  const authority = readAuthority(settings);
  const request = { url: toSocketUrl(serverUrl), serial, secret, authority };
  return new Promise((resolve, reject) => {
    const connection = openWebSocketConnection(request, {
      onOpen() {
        resolve(`${serverUrl} accepts hub ${serial}`);
        connection.close();
      },
      onMessage: () => undefined,
      onClose({ code, error }) {
        const cause = error?.message || `close code ${code}`;
        const advice = getServerAdvice(cause);
        reject(new Error(`The connection to ${serverUrl} failed (${cause}). ${advice}`));
      },
    });
  });
}

function checkStateDirectory(stateDirectory: string): string {
  mkdirSync(stateDirectory, { recursive: true, mode: 0o700 });
  accessSync(stateDirectory, constants.W_OK);
  return `${stateDirectory} is writable`;
}

function formatDevice({ name, kind, reachable }: DriverDevice): string {
  return `\n    ${name} (${kind}${reachable ? '' : ', unreachable'})`;
}

async function checkGateway({ gatewayType, settings }: GatewaySettings): Promise<string> {
  const signal = AbortSignal.timeout(GATEWAY_TIMEOUT_MS);
  const devices = await gatewayType.checkConnection(settings, signal);
  const noun = devices.length === 1 ? 'device' : 'devices';
  return `${devices.length} ${noun}${devices.map(formatDevice).join('')}`;
}

async function runCheck(subject: string, check: () => string | Promise<string>) {
  try {
    return { subject, isOk: true, detail: await check() };
  } catch (error) {
    return { subject, isOk: false, detail: getErrorMessage(error) };
  }
}

/** Tries the server, the state directory and every gateway once. */
export function checkSettings(settings: HubSettings): Promise<CheckResult[]> {
  return Promise.all([
    runCheck('server', () => checkServer(settings)),
    runCheck('state directory', () => checkStateDirectory(settings.stateDirectory)),
    ...settings.gateways.map((gateway) => runCheck(gateway.id, () => checkGateway(gateway))),
  ]);
}
