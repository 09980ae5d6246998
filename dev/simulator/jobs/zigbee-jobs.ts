import { SECOND_MS } from '@home-energy/core/durations';
import type { DeviceAddress } from '@home-energy/core/model/device';
import {
  ZIGBEE_PAIRING_SECONDS,
  type JobResult,
  type NetworkNode,
} from '@home-energy/core/model/gateway';
import type { JobContext, JobHandlers } from '@home-energy/hub/drivers/driver';
import type { SimulatedDevice } from '../simulated-device.ts';
import type { SimulatedGateway } from '../simulated-gateway.ts';

const ROUTERS_PER_PARENT = 4;

const COORDINATOR: NetworkNode = {
  unitAddress: '0x0000000000000000',
  name: 'Coordinator',
  role: 'coordinator',
  parentAddress: null,
  linkQuality: null,
  responded: true,
};

function isBatteryPowered(device: SimulatedDevice): boolean {
  return device.getState().batteryPct !== undefined;
}

function toNetworkNode(device: SimulatedDevice, parent: SimulatedDevice | undefined): NetworkNode {
  return {
    unitAddress: device.address.address,
    name: device.spec.name,
    role: isBatteryPowered(device) ? 'end-device' : 'router',
    parentAddress: parent?.address.address ?? COORDINATOR.unitAddress,
    linkQuality: device.getReport().linkQuality ?? null,
    responded: isBatteryPowered(device) || !device.faults.isUnplugged,
  };
}

/** Mains devices form a tree of routers under the coordinator, and share the battery devices. */
function buildNetworkMap(devices: SimulatedDevice[]): NetworkNode[] {
  const routers = devices.filter((device) => !isBatteryPowered(device));
  const routerNodes = routers.map((router, index) =>
    toNetworkNode(router, routers[Math.floor(index / ROUTERS_PER_PARENT) - 1]),
  );
  const endNodes = devices
    .filter(isBatteryPowered)
    .map((device, index) => toNetworkNode(device, routers[index % routers.length]));
  return [COORDINATOR, ...routerNodes, ...endNodes];
}

async function pairDevices(
  gateway: SimulatedGateway,
  { signal, reportProgress }: JobContext,
): Promise<JobResult> {
  const endsAtMs = gateway.clock.nowMs() + ZIGBEE_PAIRING_SECONDS * SECOND_MS;
  let found: DeviceAddress[] = [];
  reportProgress({ endsAtMs, found, interviewCount: 0 });

  for (const device of gateway.listDiscoverableDevices()) {
    await gateway.waitForStep(signal);
    reportProgress({ endsAtMs, found, interviewCount: 1 });
    await gateway.waitForStep(signal);
    device.setPaired(true);
    found = [...found, device.address];
    reportProgress({ endsAtMs, found, interviewCount: 0 });
  }

  await gateway.waitUntil(endsAtMs, signal);
  return { status: 'succeeded', found };
}

export function createZigbeeJobs(gateway: SimulatedGateway): JobHandlers {
  return {
    'zigbee-pairing': (_request, context) =>
      gateway.runJob(context.signal, () => pairDevices(gateway, context)),
    'network-map': (_request, { signal }) =>
      gateway.runJob(signal, () => ({
        status: 'succeeded',
        network: buildNetworkMap(gateway.listPairedDevices()),
      })),
    interview: (request, { signal }) => gateway.runDeviceJob(request, signal),
    remove: (request, { signal }) =>
      gateway.runDeviceJob(request, signal, (device) => device.setPaired(false)),
  };
}
