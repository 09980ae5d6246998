import type { BrokerMessage } from './broker.ts';
import type { Network } from './network.ts';
import {
  availabilitySchema,
  bridgeEventSchema,
  logLineSchema,
  parsePayload,
  unitListSchema,
  valuesSchema,
  type BridgeEvent,
} from './payloads.ts';
import { createUnit } from './unit.ts';

const AVAILABILITY_SUFFIX = '/availability';

/** An event can arrive before the device list that reflects it. */
function applyBridgeEvent(network: Network, event: BridgeEvent) {
  const { ieee_address: ieeeAddress, status } = event.data;
  if (event.type === 'device_leave') network.removeUnit(ieeeAddress);
  if (status === 'successful' && !network.findUnit(ieeeAddress)?.channels.length) {
    network.setUnits([...network.listUnits(), createUnit(event.data)]);
  }
  network.events.emit('bridgeEvent', event);
}

/** Applies Zigbee2MQTT's messages to `network`, and ignores those that it cannot read. */
export function createMessageRouter(network: Network) {
  // Retained messages come in any order, so a unit's state can precede the list that names it.
  const earlyMessages: BrokerMessage[] = [];
  let hasDeviceList = false;

  return function routeMessage(message: BrokerMessage): void {
    const { topic, isRetained } = message;
    // Names can hold "/", so whole topics are compared.
    const unit = network.findUnitByName(topic);
    if (unit) {
      const values = parsePayload(valuesSchema, message);
      if (values) network.mergeValues(unit, values, isRetained);
    } else if (topic.endsWith(AVAILABILITY_SUFFIX)) {
      const isOffline = parsePayload(availabilitySchema, message)?.state === 'offline';
      network.setAvailability(topic.slice(0, -AVAILABILITY_SUFFIX.length), isOffline);
    } else if (topic === 'bridge/devices') {
      const entries = parsePayload(unitListSchema, message);
      if (entries) network.setUnits(entries.map(createUnit));
      hasDeviceList = true;
      earlyMessages.splice(0).forEach(routeMessage);
    } else if (topic === 'bridge/event') {
      const event = parsePayload(bridgeEventSchema, message);
      if (event) applyBridgeEvent(network, event);
    } else if (topic === 'bridge/logging') {
      const line = parsePayload(logLineSchema, message);
      if (line?.level === 'error') network.events.emit('errorLog', line.message);
    } else if (isRetained && !hasDeviceList) {
      earlyMessages.push(message);
    }
  };
}
