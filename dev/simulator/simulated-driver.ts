import { startInterval, type CancelTimer } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import type { Protocol } from '@home-energy/core/model/device';
import type { Driver, DriverContext, JobHandlers } from '@home-energy/hub/drivers/driver';
import type { Equipment, EquipmentChange } from './equipment.ts';
import { createIoJobs } from './jobs/io-jobs.ts';
import { createRtsJobs } from './jobs/rts-jobs.ts';
import { createZigbeeJobs } from './jobs/zigbee-jobs.ts';
import { createSimulatedGateway, type SimulatedGateway } from './simulated-gateway.ts';

/** Meters also report at once when any power changes. */
const METER_SAMPLE_INTERVAL_MS = 20 * SECOND_MS;

interface GatewayModel {
  label: string;
  hasMeters?: boolean;
  createJobs?(gateway: SimulatedGateway): JobHandlers;
}

const GATEWAY_MODELS: Record<Protocol, GatewayModel> = {
  zigbee: { label: 'Simulated ZigBee gateway', hasMeters: true, createJobs: createZigbeeJobs },
  io: { label: 'Simulated IO gateway', createJobs: createIoJobs },
  rts: { label: 'Simulated RTS gateway', createJobs: createRtsJobs },
  lan: { label: 'Simulated energy meter', hasMeters: true },
};

export function createSimulatedDriver(
  equipment: Equipment,
  protocol: Protocol,
  { clock, listener }: Pick<DriverContext, 'clock' | 'listener'>,
): Driver {
  const gateway = createSimulatedGateway(clock, equipment, protocol);
  const { label, hasMeters, createJobs } = GATEWAY_MODELS[protocol];
  let stopSampling: CancelTimer | undefined;

  function reportGateway() {
    const isOnline = equipment.isGatewayOnline(protocol);
    if (isOnline) {
      listener.onDeviceList(gateway.listPairedDevices().map((device) => device.getListEntry()));
    }
    listener.onConnectionChange(isOnline);
  }

  function reportMeters() {
    if (!equipment.isGatewayOnline(protocol)) return;
    for (const sample of equipment.readMeterSamples(protocol)) listener.onMeterSample(sample);
  }

  function reportChange(change: EquipmentChange) {
    if (change.type === 'gateway' && change.protocol === protocol) reportGateway();
    if (change.type === 'state' && equipment.isGatewayOnline(protocol)) {
      const device = gateway.findPairedDevice(change.device.address);
      if (device) listener.onDeviceReport(device.getReport());
    }
    reportMeters();
  }

  return {
    label,
    protocols: [protocol],
    jobs: createJobs?.(gateway),
    start() {
      equipment.events.on('change', reportChange);
      if (hasMeters) stopSampling = startInterval(clock, METER_SAMPLE_INTERVAL_MS, reportMeters);
      reportGateway();
      reportMeters();
    },
    stop() {
      equipment.events.off('change', reportChange);
      stopSampling?.();
      return Promise.resolve();
    },
    executeCommand(address, command, context) {
      const result = gateway.findPairedDevice(address)?.executeCommand(command, context);
      return Promise.resolve(result ?? { status: 'failed', reason: 'device-unreachable' });
    },
  };
}
