/** A ZigBee device as the Zigbee2MQTT stand-in plays it. */
export interface StandInUnit {
  ieeeAddress: string;
  name: string;
  description: string;
  exposes: object[];
  /** Zigbee2MQTT's cache, by property. */
  values: Record<string, unknown>;
  isBatteryPowered?: boolean;
  /** A `silent` unit lets every request hang. A `dead` one makes it fail. */
  radio?: 'silent' | 'dead';
}

/** Bits of `access`: 1 published, 2 settable, 4 gettable. */
export function exposeNumber(name: string, unit?: string, overrides = {}) {
  return { type: 'numeric', name, property: name, access: 1, unit, ...overrides };
}

export function exposeBinary(name: string, overrides = {}) {
  const values = { value_on: true, value_off: false };
  return { type: 'binary', name, property: name, access: 1, ...values, ...overrides };
}

export function exposeOnOff(overrides = {}) {
  return exposeBinary('state', { access: 7, value_on: 'ON', value_off: 'OFF', ...overrides });
}

export function exposeSwitch(endpoint?: string) {
  const property = endpoint ? `state_${endpoint}` : 'state';
  return { type: 'switch', endpoint, features: [exposeOnOff({ endpoint, property })] };
}

export function exposeCover(positionAccess?: number) {
  const movement = { type: 'enum', name: 'state', property: 'state', access: 3 };
  const position = exposeNumber('position', '%', { access: positionAccess });
  return { type: 'cover', features: positionAccess ? [movement, position] : [movement] };
}

export function exposeClimate(range = { value_min: 5, value_max: 35, value_step: 0.5 }) {
  const setpoint = exposeNumber('occupied_heating_setpoint', '°C', { access: 7, ...range });
  return { type: 'climate', features: [setpoint, exposeNumber('local_temperature', '°C')] };
}

const BRIGHTNESS = exposeNumber('brightness', undefined, { access: 7 });
const BATTERY = exposeNumber('battery', '%');

const MODELS = {
  bulb: {
    description: 'Dimmable bulb',
    exposes: [{ type: 'light', features: [exposeOnOff(), BRIGHTNESS] }],
    values: { state: 'OFF', brightness: 254 },
  },
  plug: {
    description: 'Smart plug',
    exposes: [exposeSwitch(), exposeNumber('power', 'W'), exposeNumber('energy', 'kWh')],
    values: { state: 'OFF', power: 0, energy: 55 },
  },
  'double-relay': {
    description: 'Two-channel relay',
    exposes: [exposeSwitch('l1'), exposeSwitch('l2')],
    values: { state_l1: 'OFF', state_l2: 'OFF' },
  },
  shutter: {
    description: 'Shutter module',
    exposes: [exposeCover(7)],
    values: { state: 'OPEN', position: 100 },
  },
  valve: {
    description: 'Radiator valve',
    exposes: [exposeClimate(), BATTERY],
    values: { occupied_heating_setpoint: 17, local_temperature: 16.5, battery: 80 },
    isBatteryPowered: true,
  },
  contact: {
    description: 'Door contact',
    exposes: [exposeBinary('contact', { value_on: false, value_off: true }), BATTERY],
    values: { contact: true, battery: 90 },
    isBatteryPowered: true,
  },
  linky: {
    description: 'Linky interface',
    exposes: [
      exposeNumber('EAST', 'kWh', { property: 'current_summ_delivered' }),
      exposeNumber('EASF01', 'kWh', { property: 'current_tier1_summ_delivered' }),
      exposeNumber('EASF02', 'kWh', { property: 'current_tier2_summ_delivered' }),
      exposeNumber('EAIT', 'kWh', { property: 'current_summ_received' }),
      exposeNumber('CCASN', 'W', { property: 'active_power' }),
      exposeNumber('SINSTS', 'VA', { property: 'apparent_power' }),
      exposeNumber('SINSTS', 'VA', { property: 'total_apparent_power' }),
      exposeNumber('SINSTI', 'VA', { property: 'injected_v_a' }),
    ],
    values: {},
  },
};

let unitCount = 0;

export function createUnit(
  model: keyof typeof MODELS,
  overrides?: Partial<StandInUnit>,
): StandInUnit {
  unitCount += 1;
  const ieeeAddress = `0x${unitCount.toString(16).padStart(16, '0')}`;
  return { ieeeAddress, name: ieeeAddress, ...structuredClone(MODELS[model]), ...overrides };
}

/** The unit's entry in `bridge/devices`. */
export function toListEntry(unit: StandInUnit) {
  const { description, exposes, isBatteryPowered } = unit;
  return {
    ieee_address: unit.ieeeAddress,
    friendly_name: unit.name,
    type: isBatteryPowered ? 'EndDevice' : 'Router',
    power_source: isBatteryPowered ? 'Battery' : 'Mains (single phase)',
    interview_state: 'SUCCESSFUL',
    definition: { vendor: 'Example', model: 'EX-1', description, exposes },
  };
}

export function toDeviceAddress({ ieeeAddress }: StandInUnit, endpoint?: string) {
  return {
    protocol: 'zigbee',
    address: endpoint ? `${ieeeAddress}/${endpoint}` : ieeeAddress,
  } as const;
}
