import type {
  DeviceKind,
  DeviceState,
  DeviceTraits,
  Protocol,
  TravelTimes,
} from '@home-energy/core/model/device';

export const COVER_TRAVEL_TIMES: TravelTimes = { openSeconds: 25, closeSeconds: 20 };

export interface DeviceModel {
  protocol: Protocol;
  kind: DeviceKind;
  state: DeviceState;
  traits?: DeviceTraits;
  /** The draw of whatever the device switches, while it is on. */
  loadW?: number;
  /** What a meter is clamped on. A metering plug measures its own load. */
  circuit?: 'grid' | 'solar' | 'load';
  /** Takes commands only when it wakes. */
  sleeps?: boolean;
}

const PLUG = {
  protocol: 'zigbee',
  kind: 'switch',
  state: { on: false },
  traits: { metering: true, defaultMeterRole: 'appliance', maxPowerW: 3680 },
} as const;
const COVER = { kind: 'cover', state: { position: 100 } } as const;
const METER = { protocol: 'lan', kind: 'meter', state: {} } as const;

export const DEVICE_MODELS = {
  switch: { protocol: 'zigbee', kind: 'switch', state: { on: false } },
  plug: { ...PLUG, loadW: 100 },
  freezer: { ...PLUG, state: { on: true }, loadW: 40 },
  'water-heater': { ...PLUG, loadW: 2400 },
  dimmer: { protocol: 'zigbee', kind: 'dimmer', state: { on: false, level: 100 } },
  'zigbee-blind': {
    ...COVER,
    protocol: 'zigbee',
    traits: { defaultCoverType: 'blind', positionable: true },
  },
  'io-shutter': {
    ...COVER,
    protocol: 'io',
    traits: { defaultCoverType: 'shutter', positionable: true },
  },
  'io-window': {
    ...COVER,
    protocol: 'io',
    state: { position: 0 },
    traits: { defaultCoverType: 'window', positionable: true },
  },
  'rts-shutter': {
    ...COVER,
    protocol: 'rts',
    traits: { defaultCoverType: 'shutter', positionable: true, travelTimes: COVER_TRAVEL_TIMES },
  },
  thermostat: { protocol: 'zigbee', kind: 'thermostat', state: { setpoint: 19, tempC: 19.5 } },
  'sleeping-valve': {
    protocol: 'zigbee',
    kind: 'thermostat',
    state: { setpoint: 17, tempC: 17.5, batteryPct: 80 },
    sleeps: true,
  },
  'door-contact': {
    protocol: 'zigbee',
    kind: 'sensor',
    state: { open: false, batteryPct: 90 },
    traits: { contact: true },
  },
  thermometer: {
    protocol: 'zigbee',
    kind: 'sensor',
    state: { tempC: 20.5, humidityPct: 48, batteryPct: 75 },
  },
  'grid-meter': { ...METER, circuit: 'grid', traits: { metering: true, defaultMeterRole: 'grid' } },
  'solar-meter': {
    ...METER,
    circuit: 'solar',
    traits: { metering: true, defaultMeterRole: 'solar' },
  },
  /** Measures the whole load, and has no role until the owner sets one. */
  'clamp-meter': { ...METER, circuit: 'load', traits: { metering: true } },
} as const satisfies Record<string, DeviceModel>;

export type ModelName = keyof typeof DEVICE_MODELS;

/** One device. Its optional fields override those of its model. */
export interface DeviceSpec {
  name: string;
  model: ModelName;
  state?: DeviceState;
  traits?: DeviceTraits;
  loadW?: number;
  /** Programmed into an RTS motor. */
  favouritePosition?: number;
  /** When false, the gateway lists the device only after a pairing or discovery job. */
  paired?: boolean;
}
