import type { Clock } from '@home-energy/core/clock';
import type { Gateway } from '@home-energy/core/model/gateway';
import type { Logger } from 'pino';
import type { Driver } from '../drivers/driver.ts';
import type { DeviceRegistry } from './device-registry.ts';
import { createGatewayHost, type GatewayDefinition } from './gateway-host.ts';

interface GatewayRegistryDependencies {
  definitions: readonly GatewayDefinition[];
  devices: DeviceRegistry;
  stateDirectory: string;
  clock: Clock;
  log: Logger;
}

export type GatewayRegistry = ReturnType<typeof createGatewayRegistry>;

/** The hub's gateways, each with its driver reporting to `devices`. */
export function createGatewayRegistry(dependencies: GatewayRegistryDependencies) {
  const { definitions, devices, ...hostDependencies } = dependencies;
  const hosts = definitions.map((definition) => {
    const listener = devices.createListener(definition.id);
    return createGatewayHost({ ...hostDependencies, definition, listener });
  });

  return {
    start() {
      for (const host of hosts) host.start();
    },
    async stop() {
      await Promise.all(hosts.map((host) => host.stop()));
    },
    listGateways(): Gateway[] {
      return hosts
        .map((host) => host.getDescription())
        .map((gateway) => ({ ...gateway, online: devices.isGatewayOnline(gateway.id) }));
    },
    findOnlineDriver(gatewayId: string): Driver | undefined {
      if (!devices.isGatewayOnline(gatewayId)) return undefined;
      return hosts.find((host) => host.getDescription().id === gatewayId)?.getDriver();
    },
  };
}
