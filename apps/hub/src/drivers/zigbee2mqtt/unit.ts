import type { DeviceTraits } from '@home-energy/core/model/device';
import { sanitizeLabel } from '../shared/schemas.ts';
import { findChannels, type Channel } from './channels.ts';
import type { Feature } from './exposes.ts';
import type { Definition, UnitEntry } from './payloads.ts';
import { getChannelTraits } from './traits.ts';

export interface UnitChannel extends Channel {
  /** `<ieee>`, then `/<endpoint>` if it has one, then `/<kind>` if that is still ambiguous. */
  address: string;
  name: string;
  traits: DeviceTraits;
}

/** One physical ZigBee device, whose channels share a topic. */
export interface Unit {
  ieeeAddress: string;
  friendlyName: string;
  isDisabled: boolean;
  isBatteryPowered: boolean;
  channels: UnitChannel[];
  /** Everything that its channels read or write. */
  features: Feature[];
}

function listChannels(entry: UnitEntry, definition: Definition): UnitChannel[] {
  const { ieee_address: unitAddress, friendly_name: friendlyName } = entry;
  // Zigbee2MQTT names a new unit by its address, which tells a household nothing.
  const unitName = (friendlyName === unitAddress && definition.description) || friendlyName;
  const channelsByAddress = new Map<string, UnitChannel>();

  for (const channel of findChannels(definition.exposes)) {
    const suffixes = channel.endpoint ? [channel.endpoint] : [];
    if (channelsByAddress.has([unitAddress, ...suffixes].join('/'))) suffixes.push(channel.kind);
    const address = [unitAddress, ...suffixes].join('/');
    const name = sanitizeLabel([unitName, ...suffixes].join(' '));
    const traits = { ...getChannelTraits(channel, definition), unitAddress };
    channelsByAddress.set(address, { ...channel, address, name, traits });
  }
  return [...channelsByAddress.values()];
}

function listFeatures({ features, meter }: Channel): Feature[] {
  const stateFeatures = Object.values({ ...features }).filter((feature) => feature !== undefined);
  return [...stateFeatures, ...(meter?.features ?? [])];
}

export function createUnit(entry: UnitEntry): Unit {
  const channels = entry.definition ? listChannels(entry, entry.definition) : [];
  return {
    ieeeAddress: entry.ieee_address,
    friendlyName: entry.friendly_name,
    isDisabled: entry.disabled ?? false,
    isBatteryPowered:
      entry.power_source === 'Battery' || channels.some(({ features }) => features.battery),
    channels,
    features: channels.flatMap(listFeatures),
  };
}
