import { HUB_SOCKET_PATH } from '@home-energy/core/hub-protocol/connection';
import { isLoopbackHostname } from '@home-energy/core/loopback';

/** Whether the hub's secret can be sent to `serverUrl` without crossing a network in clear text. */
export function isSecureServerUrl(serverUrl: string): boolean {
  const { protocol, hostname } = new URL(serverUrl);
  return protocol === 'https:' || isLoopbackHostname(hostname);
}

export function toSocketUrl(serverUrl: string): string {
  const url = new URL(serverUrl);
  if (!isSecureServerUrl(serverUrl)) {
    throw new Error(`serverUrl ${url.origin} must use https: clear text is for loopback only`);
  }
  url.protocol = url.protocol.replace('http', 'ws');
  url.pathname = url.pathname.replace(/\/$/, '') + HUB_SOCKET_PATH;
  return url.href;
}
