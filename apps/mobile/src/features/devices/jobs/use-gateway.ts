import { getHubStatus } from '@home-energy/core/api/homes';
import type { Gateway } from '@home-energy/core/model/gateway';
import { useHomeQuery } from '../../../data/index.ts';

/** Undefined while loading, and for a gateway that has left the hub's settings. */
export function useGateway(gatewayId: string): Gateway | undefined {
  return useHomeQuery(getHubStatus).data?.gateways.find(({ id }) => id === gatewayId);
}

/** Adds the name from the hub's settings where two gateways are the same product. */
export function getGatewayName({ id, label }: Gateway, gateways: Gateway[]): string {
  const hasDuplicateLabel = gateways.some((other) => other.label === label && other.id !== id);
  return hasDuplicateLabel ? `${label} (${id})` : label;
}
