import { EventEmitter } from 'node:events';
import { linkQualitySchema } from '@home-energy/core/model/device';
import type { DriverDevice } from '../driver.ts';
import { readChannelState } from './channel-state.ts';
import type { Values } from './exposes.ts';
import type { BridgeEvent } from './payloads.ts';
import type { Unit, UnitChannel } from './unit.ts';

const optionalLinkQualitySchema = linkQualitySchema.optional().catch(undefined);

interface NetworkEvents {
  listChange: [];
  availabilityChange: [unit: Unit];
  /** `values` are those of one message. A retained message can be of any age. */
  values: [unit: Unit, values: Values, isRetained: boolean];
  bridgeEvent: [event: BridgeEvent];
  errorLog: [text: string];
}

export interface ChannelTarget {
  unit: Unit;
  channel: UnitChannel;
}

export type Network = ReturnType<typeof createNetwork>;

/**
 * A mirror of Zigbee2MQTT's units. The caller owns `valuesByIeeeAddress`, so that the last values
 * of sleeping sensors outlive a connection.
 */
export function createNetwork(valuesByIeeeAddress = new Map<string, Values>()) {
  // Each command in flight listens.
  const events = new EventEmitter<NetworkEvents>().setMaxListeners(0);
  const offlineNames = new Set<string>();
  let unitsByName = new Map<string, Unit>();
  let targetsByAddress = new Map<string, ChannelTarget>();

  const listUnits = () => [...unitsByName.values()];
  const findUnit = (ieeeAddress: string) =>
    listUnits().find((unit) => unit.ieeeAddress === ieeeAddress);
  const getValues = (unit: Unit) => valuesByIeeeAddress.get(unit.ieeeAddress) ?? {};
  // Availability is off by default, so silence means reachable.
  const isReachable = (unit: Unit) => !unit.isDisabled && !offlineNames.has(unit.friendlyName);

  function setUnits(units: Unit[]) {
    const targets = units.flatMap((unit) => unit.channels.map((channel) => ({ unit, channel })));
    unitsByName = new Map(units.map((unit) => [unit.friendlyName, unit]));
    targetsByAddress = new Map(targets.map((target) => [target.channel.address, target]));
    events.emit('listChange');
  }

  function removeUnit(ieeeAddress: string) {
    valuesByIeeeAddress.delete(ieeeAddress);
    setUnits(listUnits().filter((unit) => unit.ieeeAddress !== ieeeAddress));
  }

  function describeDevice({ unit, channel }: ChannelTarget): DriverDevice {
    const { address, kind, name, traits, features } = channel;
    const values = getValues(unit);
    return {
      protocol: 'zigbee',
      address,
      kind,
      name,
      traits,
      state: readChannelState(features, values),
      reachable: isReachable(unit),
      linkQuality: optionalLinkQualitySchema.parse(values.linkquality),
    };
  }

  function setAvailability(name: string, isOffline: boolean) {
    if (isOffline === offlineNames.has(name)) return;
    if (isOffline) offlineNames.add(name);
    else offlineNames.delete(name);
    const unit = unitsByName.get(name);
    if (unit) events.emit('availabilityChange', unit);
  }

  function mergeValues(unit: Unit, values: Values, isRetained: boolean) {
    const knownValues = getValues(unit);
    for (const property of ['linkquality', ...unit.features.map((feature) => feature.property)]) {
      if (property in values) knownValues[property] = values[property];
    }
    valuesByIeeeAddress.set(unit.ieeeAddress, knownValues);
    events.emit('values', unit, values, isRetained);
  }

  return {
    events,
    setUnits,
    setAvailability,
    mergeValues,
    removeUnit,
    listUnits,
    findUnit,
    getValues,
    isReachable,
    describeDevice,
    findUnitByName: (name: string) => unitsByName.get(name),
    findTarget: (address: string) => targetsByAddress.get(address),
    listDevices: () => Array.from(targetsByAddress.values(), describeDevice),
  };
}
