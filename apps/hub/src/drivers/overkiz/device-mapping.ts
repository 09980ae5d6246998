import { SETPOINT_RANGE } from '@home-energy/core/model/command';
import type { CoverType, DeviceTraits } from '@home-energy/core/model/device';
import type { DriverDevice } from '../driver.ts';
import { omitUnknownFields } from '../shared/device-report.ts';
import {
  isReachable,
  readCoverState,
  readFlag,
  readNumber,
  readPercent,
  readSensorState,
  readSetpointC,
  readTemperatureC,
} from './device-states.ts';
import type { OverkizDevice, Setup } from './messages.ts';

export const ENERGY_COUNTER_STATE = 'core:ElectricEnergyConsumptionState';

/** Gates and garage doors are left out, so that "open all covers" cannot open the house. */
const COVER_TYPES_BY_CLASS = new Map<string, CoverType>([
  ['RollerShutter', 'shutter'],
  ['AdjustableSlatsRollerShutter', 'shutter'],
  ['SwingingShutter', 'shutter'],
  ['Shutter', 'shutter'],
  ['Generic', 'shutter'],
  ['Screen', 'blind'],
  ['ExteriorScreen', 'blind'],
  ['VenetianBlind', 'blind'],
  ['ExteriorVenetianBlind', 'blind'],
  ['Curtain', 'blind'],
  ['Awning', 'awning'],
  ['Pergola', 'awning'],
  ['Window', 'window'],
]);

const SENSOR_CLASSES = new Set([
  'TemperatureSensor',
  'HumiditySensor',
  'ContactSensor',
  'OccupancySensor',
  'SmokeSensor',
  'WaterSensor',
]);

type Description = Pick<DriverDevice, 'kind' | 'state'> & { traits?: DeviceTraits };

export function hasCommand(device: OverkizDevice, ...names: string[]): boolean {
  return names.some((name) => device.definition.commands.has(name));
}

export function isAwning(device: OverkizDevice): boolean {
  return COVER_TYPES_BY_CLASS.get(device.definition.uiClass) === 'awning';
}

export function isRts(device: OverkizDevice): boolean {
  return device.deviceURL.startsWith('rts:');
}

/** The URL of a neighbouring part of the same unit. A thermostat's sensor is its next part. */
export function getSiblingUrl(deviceUrl: string, offset: number): string {
  const [unitUrl, partNumber = 1] = deviceUrl.split('#');
  return `${unitUrl}#${Number(partNumber) + offset}`;
}

function describeCover(device: OverkizDevice, defaultCoverType: CoverType): Description {
  const positionable = hasCommand(device, isAwning(device) ? 'setDeployment' : 'setClosure');
  return {
    kind: 'cover',
    state: isRts(device) ? { position: null } : readCoverState(device, isAwning(device)),
    traits: { defaultCoverType, positionable },
  };
}

function describeThermostat(device: OverkizDevice, setup: Setup): Description {
  const sensor = setup.get(getSiblingUrl(device.deviceURL, 1));
  const minC = Math.max(
    SETPOINT_RANGE.minC,
    readNumber(device, 'core:MinSetpointState') ?? -Infinity,
  );
  const maxC = Math.min(
    SETPOINT_RANGE.maxC,
    readNumber(device, 'core:MaxSetpointState') ?? Infinity,
  );
  const isNarrower = minC > SETPOINT_RANGE.minC || maxC < SETPOINT_RANGE.maxC;
  return {
    kind: 'thermostat',
    state: {
      setpoint: readSetpointC(device),
      tempC: readTemperatureC(device) ?? (sensor && readTemperatureC(sensor)),
    },
    traits: isNarrower ? { setpointRange: { ...SETPOINT_RANGE, minC, maxC } } : {},
  };
}

function describeSwitch(device: OverkizDevice): Description {
  const on = readFlag(device, 'core:OnOffState', 'on');
  return hasCommand(device, 'setIntensity')
    ? { kind: 'dimmer', state: { on, level: readPercent(device, 'core:LightIntensityState') } }
    : { kind: 'switch', state: { on } };
}

function describeDevice(device: OverkizDevice, setup: Setup): Description | undefined {
  const { uiClass } = device.definition;
  const coverType = COVER_TYPES_BY_CLASS.get(uiClass);
  if (coverType && hasCommand(device, 'open', 'up', 'deploy'))
    return describeCover(device, coverType);
  if (uiClass === 'HeatingSystem' && hasCommand(device, 'setDerogation', 'setTargetTemperature')) {
    return describeThermostat(device, setup);
  }
  if (['Light', 'OnOff'].includes(uiClass) && hasCommand(device, 'on'))
    return describeSwitch(device);
  if (SENSOR_CLASSES.has(uiClass)) {
    const traits = uiClass === 'ContactSensor' ? { contact: true } : {};
    return { kind: 'sensor', state: readSensorState(device), traits };
  }
  return device.states.has(ENERGY_COUNTER_STATE) ? { kind: 'meter', state: {} } : undefined;
}

/** Returns nothing for a device that the product has no kind for. */
export function mapDevice(device: OverkizDevice, setup: Setup): DriverDevice | undefined {
  const description = describeDevice(device, setup);
  if (!description) return undefined;
  const [unitAddress, partNumber] = device.deviceURL.split('#');
  return {
    protocol: isRts(device) ? 'rts' : 'io',
    address: device.deviceURL,
    name: device.label,
    kind: description.kind,
    reachable: isReachable(device),
    state: omitUnknownFields({
      ...description.state,
      ...(isRts(device) && { estimated: true }),
      batteryPct: readPercent(device, 'core:BatteryLevelState'),
    }),
    traits: {
      model: device.controllableName,
      ...(partNumber && { unitAddress }),
      ...(device.states.has(ENERGY_COUNTER_STATE) && { metering: true }),
      ...description.traits,
    },
  };
}

export function mapSetup(setup: Setup): DriverDevice[] {
  return [...setup.values()].flatMap((device) => mapDevice(device, setup) ?? []);
}
