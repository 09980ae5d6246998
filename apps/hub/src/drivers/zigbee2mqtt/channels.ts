import type { DeviceKind } from '@home-energy/core/model/device';
import type { ChannelFeatures } from './channel-state.ts';
import {
  findFeature,
  hasAccess,
  type Exposes,
  type Feature,
  type FeatureGroup,
} from './exposes.ts';
import { findMeterSources, type MeterSource } from './meters.ts';

/** A part of a unit that the product shows as one device. */
export interface Channel {
  kind: DeviceKind;
  endpoint?: string;
  features: ChannelFeatures;
  meter?: MeterSource;
}

/** What a remote control publishes beside its button presses. */
const REMOTE_FEATURE_NAME = /^(action|battery|voltage|linkquality|device_temperature|power_outage)/;

function toActuator({ type, endpoint, features }: FeatureGroup): Channel | undefined {
  const state = findFeature(features, 'state');
  const brightness = findFeature(features, 'brightness');
  const setpoint = findFeature(features, 'occupied_heating_setpoint', 'current_heating_setpoint');

  if (type === 'climate') {
    const temperature = findFeature(features, 'local_temperature');
    return { kind: 'thermostat', endpoint, features: { setpoint, temperature } };
  }
  if (type === 'cover') {
    const position = findFeature(features, 'position');
    return { kind: 'cover', endpoint, features: { movement: state, position } };
  }
  if (type === 'light' && brightness) {
    return { kind: 'dimmer', endpoint, features: { onOff: state, brightness } };
  }
  // Settings such as `window_detection` are exposed as switches too.
  if ((type === 'light' || type === 'switch') && state?.property.startsWith('state')) {
    return { kind: 'switch', endpoint, features: { onOff: state } };
  }
  return undefined;
}

function findActuators({ groups, features }: Exposes): Channel[] {
  const bareSwitches = features
    .filter((feature) => feature.type === 'binary' && hasAccess(feature, 'settable'))
    .map((feature) => ({ type: 'switch', endpoint: feature.endpoint, features: [feature] }));
  return [...groups, ...bareSwitches].flatMap((group) => toActuator(group) ?? []);
}

function findReadings(allFeatures: Feature[], endpoint: string | undefined): ChannelFeatures {
  const features = allFeatures.filter((feature) => feature.endpoint === endpoint);
  const binaries = features.filter(({ type }) => type === 'binary');
  return {
    temperature: findFeature(features, 'temperature', 'local_temperature'),
    humidity: findFeature(features, 'humidity'),
    contact: findFeature(binaries, 'contact'),
    occupancy: findFeature(binaries, 'occupancy', 'presence'),
    alarm: findFeature(binaries, 'smoke', 'gas', 'carbon_monoxide', 'water_leak'),
  };
}

/** Locks, fans and remote controls publish values too, but fit none of the product's kinds. */
function isSensor({ groups, features }: Exposes): boolean {
  if (groups.some(({ type }) => type === 'lock' || type === 'fan')) return false;
  const published = features.filter((feature) => hasAccess(feature, 'published'));
  if (!findFeature(published, 'action'))
    return published.some(({ name }) => name !== 'linkquality');
  return published.some(
    (feature) => !hasAccess(feature, 'settable') && !REMOTE_FEATURE_NAME.test(feature.name),
  );
}

function findSensors(exposes: Exposes): Channel[] {
  if (!isSensor(exposes)) return [];
  const { features } = exposes;
  const endpoints = [...new Set(features.map(({ endpoint }) => endpoint))].filter((endpoint) =>
    Object.values(findReadings(features, endpoint)).some(Boolean),
  );
  if (endpoints.length === 0) return [{ kind: 'sensor', features: {} }];
  return endpoints.map((endpoint) => ({ kind: 'sensor', endpoint, features: {} }));
}

/** A metering plug stays a switch. A meter that several channels share goes to the first. */
function addMeters(actuators: Channel[], meters: MeterSource[]): Channel[] {
  const channels = [...actuators];
  for (const meter of meters) {
    const { endpoint } = meter;
    const owner =
      actuators.find((actuator) => actuator.endpoint === endpoint) ??
      (meters.length === 1 ? actuators[0] : undefined);
    if (owner) owner.meter = meter;
    else channels.push({ kind: 'meter', endpoint, features: {}, meter });
  }
  return channels;
}

export function findChannels(exposes: Exposes): Channel[] {
  const { features } = exposes;
  const mainChannels = addMeters(findActuators(exposes), findMeterSources(features));
  const channels = mainChannels.length > 0 ? mainChannels : findSensors(exposes);

  return channels.map((channel) => {
    const battery = features.find(
      ({ name, endpoint }) => name === 'battery' && (!endpoint || endpoint === channel.endpoint),
    );
    const readings = findReadings(features, channel.endpoint);
    return { ...channel, features: { ...readings, battery, ...channel.features } };
  });
}
