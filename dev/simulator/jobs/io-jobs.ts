import type { JobResult } from '@home-energy/core/model/gateway';
import type { JobHandlers } from '@home-energy/hub/drivers/driver';
import type { SimulatedGateway } from '../simulated-gateway.ts';

export function createIoJobs(gateway: SimulatedGateway): JobHandlers {
  function hasUnpluggedDevice(): boolean {
    return gateway.listPairedDevices().some(({ faults }) => faults.isUnplugged);
  }

  function discoverDevices(): JobResult {
    for (const device of gateway.listDiscoverableDevices()) device.setPaired(true);
    const found = gateway.listPairedDevices().map(({ address }) => address);
    return { status: 'succeeded', found, partial: hasUnpluggedDevice() };
  }

  return {
    discovery: (_request, { signal }) => gateway.runJob(signal, discoverDevices),
    rescan: (_request, { signal }) => gateway.runJob(signal, discoverDevices),
    'key-sharing': (_request, { signal }) =>
      gateway.runJob(signal, () => ({ status: 'succeeded', partial: hasUnpluggedDevice() })),
    // An IO gateway forgets a device without contacting it.
    remove: ({ device: address }, { signal }) =>
      gateway.runDeviceJob({ device: address, force: true }, signal, (device) =>
        device.setPaired(false),
      ),
  };
}
