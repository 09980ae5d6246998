import { HUB_OFFLINE_GRACE_MS } from '@home-energy/core/api/homes';

export function isPastGracePeriod(offlineSince: string, nowMs: number): boolean {
  return nowMs - Date.parse(offlineSince) > HUB_OFFLINE_GRACE_MS;
}
