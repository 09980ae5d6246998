import { EventEmitter } from 'node:events';
import {
  deviceReportSchema,
  hubDeviceSchema,
  powerSampleSchema,
  type DeviceReport,
  type HubDevice,
} from '@home-energy/core/hub-protocol/from-hub';
import {
  deviceAddressSchema,
  toAddressKey,
  type DeviceAddress,
} from '@home-energy/core/model/device';
import { MAX_DEVICES_PER_HOME } from '@home-energy/core/model/gateway';
import type { Logger } from 'pino';
import * as z from 'zod';
import type { DriverDevice, DriverListener, MeterSample } from '../drivers/driver.ts';

/** Leaves room in the home for the other gateways' devices. */
const MAX_DEVICES_PER_GATEWAY = MAX_DEVICES_PER_HOME / 2;

const meterSampleSchema = deviceAddressSchema.extend({
  powerW: powerSampleSchema.shape.powerW.optional(),
  inCounterWh: z.number().min(0).optional(),
  outCounterWh: z.number().min(0).optional(),
});

interface DeviceEvents {
  /** A gateway listed its devices, or went online or offline. */
  listChange: [];
  report: [device: HubDevice];
  meterSample: [sample: MeterSample, device: HubDevice];
  /** A device that has given samples became unreachable, or left its gateway's list. */
  meterLoss: [address: DeviceAddress];
}

export type DeviceRegistry = ReturnType<typeof createDeviceRegistry>;

/**
 * The last known state of every device. It validates what drivers say, because one invalid value
 * would make the server close the link that all gateways share.
 */
export function createDeviceRegistry(log: Logger) {
  const events = new EventEmitter<DeviceEvents>();
  const devicesByKey = new Map<string, HubDevice>();
  const onlineGatewayIds = new Set<string>();
  const activeMetersByKey = new Map<string, DeviceAddress>();

  function validateValue<Value>(gatewayId: string, schema: z.ZodType<Value>, value: unknown) {
    const { data, error } = schema.safeParse(value);
    if (error) log.warn({ gatewayId, reason: z.prettifyError(error) }, 'Ignored an invalid value');
    return data;
  }

  function applyGatewayStatus(device: HubDevice): HubDevice {
    return onlineGatewayIds.has(device.gatewayId) ? device : { ...device, reachable: false };
  }

  function findDevice(address: DeviceAddress): HubDevice | undefined {
    const device = devicesByKey.get(toAddressKey(address));
    return device && applyGatewayStatus(device);
  }

  function detectMeterLoss(address: DeviceAddress) {
    if (findDevice(address)?.reachable) return;
    if (activeMetersByKey.delete(toAddressKey(address))) events.emit('meterLoss', address);
  }

  function emitListChange() {
    events.emit('listChange');
    for (const address of activeMetersByKey.values()) detectMeterLoss(address);
  }

  function setGatewayStatus(gatewayId: string, isOnline: boolean) {
    if (isOnline === onlineGatewayIds.has(gatewayId)) return;
    if (isOnline) onlineGatewayIds.add(gatewayId);
    else onlineGatewayIds.delete(gatewayId);
    log.info({ gatewayId }, isOnline ? 'Gateway online' : 'Gateway offline');
    emitListChange();
  }

  function replaceDevices(gatewayId: string, entries: DriverDevice[]) {
    for (const [key, device] of devicesByKey) {
      if (device.gatewayId === gatewayId) devicesByKey.delete(key);
    }
    const limit = Math.min(MAX_DEVICES_PER_GATEWAY, MAX_DEVICES_PER_HOME - devicesByKey.size);
    if (entries.length > limit) log.warn({ gatewayId, limit }, 'Ignored devices over the limit');
    for (const entry of entries.slice(0, limit)) {
      const device = validateValue(gatewayId, hubDeviceSchema, { ...entry, gatewayId });
      if (!device) continue;
      const key = toAddressKey(device);
      if (devicesByKey.has(key)) log.warn({ gatewayId, key }, 'Ignored a duplicate address');
      else devicesByKey.set(key, device);
    }
    emitListChange();
  }

  function applyReport(gatewayId: string, uncheckedReport: DeviceReport) {
    const report = validateValue(gatewayId, deviceReportSchema, uncheckedReport);
    if (!report) return;
    const key = toAddressKey(report);
    const previous = devicesByKey.get(key);
    if (previous?.gatewayId !== gatewayId) return;
    const device = { ...previous, ...report };
    devicesByKey.set(key, device);
    events.emit('report', applyGatewayStatus(device));
    detectMeterLoss(device);
  }

  function forwardSample(gatewayId: string, uncheckedSample: MeterSample) {
    const sample = validateValue(gatewayId, meterSampleSchema, uncheckedSample);
    if (!sample) return;
    // The gateway's status is left out: a driver reads its meters just before it goes online.
    const device = devicesByKey.get(toAddressKey(sample));
    if (device?.gatewayId !== gatewayId || !device.reachable) return;
    activeMetersByKey.set(toAddressKey(sample), sample);
    events.emit('meterSample', sample, device);
  }

  return {
    events,
    findDevice,
    listDevices: () => Array.from(devicesByKey.values(), applyGatewayStatus),
    isGatewayOnline: (gatewayId: string) => onlineGatewayIds.has(gatewayId),
    createListener: (gatewayId: string): DriverListener => ({
      onConnectionChange: (isOnline) => setGatewayStatus(gatewayId, isOnline),
      onDeviceList: (devices) => replaceDevices(gatewayId, devices),
      onDeviceReport: (report) => applyReport(gatewayId, report),
      onMeterSample: (sample) => forwardSample(gatewayId, sample),
    }),
  };
}
