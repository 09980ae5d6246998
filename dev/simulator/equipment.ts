import { EventEmitter } from 'node:events';
import type { Clock } from '@home-energy/core/clock';
import type { Protocol } from '@home-energy/core/model/device';
import type { JobFailureReason } from '@home-energy/core/model/gateway';
import type { MeterSample } from '@home-energy/hub/drivers/driver';
import { createRtsRadio } from './actuators/rts-cover.ts';
import { createMeters, type AmbientPower } from './meters.ts';
import type { DeviceSpec } from './models.ts';
import { createSimulatedDevice, type SimulatedDevice } from './simulated-device.ts';

export type EquipmentChange =
  | { type: 'state'; device: SimulatedDevice }
  | { type: 'gateway'; protocol: Protocol }
  | { type: 'power' };

export interface JobSettings {
  /** How long each step of a job takes. At 0, only the ZigBee countdown waits for the clock. */
  stepDurationMs: number;
  /** While set, every job fails with this reason. */
  failureReason: JobFailureReason | null;
}

/** The devices of one home and a gateway per protocol. They keep running while the hub is down. */
export interface Equipment {
  events: EventEmitter<{ change: [EquipmentChange] }>;
  jobSettings: JobSettings;
  addDevice(spec: DeviceSpec): SimulatedDevice;
  getDevice(name: string): SimulatedDevice;
  listDevices(protocol?: Protocol): SimulatedDevice[];
  getAmbientPower(): AmbientPower;
  setAmbientPower(changes: Partial<AmbientPower>): void;
  isGatewayOnline(protocol: Protocol): boolean;
  setGatewayOnline(protocol: Protocol, isOnline: boolean): void;
  readMeterSamples(protocol: Protocol): MeterSample[];
}

export function createEquipment(clock: Clock, specs: readonly DeviceSpec[]): Equipment {
  const events: Equipment['events'] = new EventEmitter();
  const devicesByName = new Map<string, SimulatedDevice>();
  const offlineProtocols = new Set<Protocol>();
  const rtsRadio = createRtsRadio(clock);
  const meters = createMeters(clock);
  let ambientPower: AmbientPower = { solarW: 0, baseLoadW: 0 };

  function listDevices(protocol?: Protocol): SimulatedDevice[] {
    const devices = [...devicesByName.values()];
    return protocol ? devices.filter(({ model }) => model.protocol === protocol) : devices;
  }

  function emitChange(change: EquipmentChange) {
    meters.updateRegisters(listDevices(), ambientPower);
    events.emit('change', change);
  }

  function addDevice(spec: DeviceSpec): SimulatedDevice {
    if (devicesByName.has(spec.name)) throw new Error(`Device name "${spec.name}" is not unique`);
    const onListEntryChange = () => emitChange({ type: 'gateway', protocol });
    const onStateChange = () => emitChange({ type: 'state', device });
    const device: SimulatedDevice = createSimulatedDevice(spec, {
      clock,
      rtsRadio,
      onStateChange,
      onListEntryChange,
    });
    const { protocol } = device.model;
    devicesByName.set(spec.name, device);
    onListEntryChange();
    return device;
  }

  specs.forEach(addDevice);

  return {
    events,
    jobSettings: { stepDurationMs: 0, failureReason: null },
    addDevice,
    listDevices,
    getDevice(name) {
      const device = devicesByName.get(name);
      if (!device) throw new Error(`No simulated device has the name "${name}"`);
      return device;
    },
    getAmbientPower: () => ambientPower,
    setAmbientPower(changes) {
      ambientPower = { ...ambientPower, ...changes };
      emitChange({ type: 'power' });
    },
    isGatewayOnline: (protocol) => !offlineProtocols.has(protocol),
    setGatewayOnline(protocol, isOnline) {
      if (isOnline) offlineProtocols.delete(protocol);
      else offlineProtocols.add(protocol);
      emitChange({ type: 'gateway', protocol });
    },
    readMeterSamples(protocol) {
      meters.updateRegisters(listDevices(), ambientPower);
      return listDevices(protocol)
        .filter((device) => device.isPaired() && !device.faults.isUnplugged)
        .flatMap((device) => meters.readSample(device) ?? []);
    },
  };
}
