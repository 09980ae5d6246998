import type { Device } from '../../api/devices.ts';
import type { LivePower } from '../../api/live.ts';
import type { Action } from '../../model/action.ts';
import {
  BOOLEAN_STATE_FIELDS,
  NUMERIC_STATE_FIELDS,
  type Comparison,
  type DeviceCondition,
  type PowerCondition,
  type StateField,
} from '../../model/automation.ts';
import type { DeviceKind, DeviceState } from '../../model/device.ts';
import { getTargetSetpointC } from '../devices.ts';

/** What the hub last reported. A missing device or a null `power` is unknown. */
export interface HomeReadings {
  devicesById: ReadonlyMap<string, Pick<Device, 'state' | 'reachable' | 'traits'>>;
  power: LivePower | null;
}

/** `margin` does not match, but is too near the threshold to re-arm a trigger. */
export type Observation = 'match' | 'margin' | 'clear' | 'unknown';

/** Sensors waver around a threshold, and a percentage of a temperature means nothing. */
const MARGINS_BY_FIELD: Partial<Record<StateField, number>> = {
  tempC: 0.5,
  humidityPct: 3,
  batteryPct: 5,
};

const FIELDS_BY_KIND: Record<DeviceKind, readonly StateField[]> = {
  switch: ['on'],
  dimmer: ['on', 'level'],
  cover: ['position'],
  thermostat: ['tempC', 'setpoint'],
  meter: [],
  sensor: [],
};

/** The fields that an editor offers for a trigger or condition on this device. */
export function listStateFields(device: Pick<Device, 'kind' | 'state' | 'traits'>): StateField[] {
  return [...BOOLEAN_STATE_FIELDS, ...NUMERIC_STATE_FIELDS].filter(
    (field) =>
      FIELDS_BY_KIND[device.kind].includes(field) ||
      field in device.state ||
      (field === 'open' && device.traits.contact),
  );
}

function compareToThreshold(
  value: number,
  comparison: Comparison,
  threshold: number,
  margin: number,
): Observation {
  const excess = comparison === 'above' ? value - threshold : threshold - value;
  if (excess > 0) return 'match';
  return margin === 0 || excess < -margin ? 'clear' : 'margin';
}

function readField(state: DeviceState, field: StateField) {
  return field === 'setpoint' ? getTargetSetpointC(state) : state[field];
}

export function observeDevice(
  { deviceId, state }: DeviceCondition,
  readings: HomeReadings,
): Observation {
  const device = readings.devicesById.get(deviceId);
  const value = device?.reachable ? readField(device.state, state.field) : null;
  if (value === undefined || value === null) return 'unknown';
  if ('equals' in state) return value === state.equals ? 'match' : 'clear';
  const margin = MARGINS_BY_FIELD[state.field] ?? 0;
  return compareToThreshold(Number(value), state.comparison, state.threshold, margin);
}

/** The draw of the devices that `actions` control. Null if a meter that is needed is silent. */
function getControlledDrawW(
  unmeteredLoadW: number,
  actions: readonly Action[],
  { devicesById, power }: HomeReadings,
): number | null {
  let meteredW = 0;
  let unmeteredW = 0;
  for (const deviceId of new Set(actions.map((action) => action.deviceId))) {
    const device = devicesById.get(deviceId);
    const drawW = power?.powerWByDeviceId[deviceId];
    if (drawW !== undefined) meteredW += drawW;
    else if (device?.state.on && device.traits.metering) return null;
    else if (device?.state.on) unmeteredW = unmeteredLoadW;
  }
  return meteredW + unmeteredW;
}

/** Negative on export. */
function getNetImportW({ gridW, loadW, productionW }: LivePower): number | null {
  return gridW ?? (loadW === null || productionW === null ? null : loadW - productionW);
}

function readPowerW(
  condition: PowerCondition,
  actions: readonly Action[],
  readings: HomeReadings,
): number | null {
  const { power } = readings;
  if (!power) return null;
  const netImportW = getNetImportW(power);
  switch (condition.quantity) {
    case 'load':
      return power.loadW;
    case 'production':
      return power.productionW;
    case 'device':
      return condition.deviceId ? (power.powerWByDeviceId[condition.deviceId] ?? null) : null;
    case 'grid-import':
      return netImportW === null ? null : Math.max(0, netImportW);
    case 'surplus': {
      // Without its own loads added back, a rule would use up the surplus that started it.
      const drawW = getControlledDrawW(condition.unmeteredLoadW, actions, readings);
      return netImportW === null || drawW === null ? null : drawW - netImportW;
    }
  }
}

export function observePower(
  clause: PowerCondition & { marginPct?: number },
  readings: HomeReadings,
  actions: readonly Action[],
): Observation {
  const powerW = readPowerW(clause, actions, readings);
  if (powerW === null) return 'unknown';
  const marginW = (clause.thresholdW * (clause.marginPct ?? 0)) / 100;
  return compareToThreshold(powerW, clause.comparison, clause.thresholdW, marginW);
}
