import type { DriverContext } from '@home-energy/hub/drivers/driver';
import { zigbee2mqttGatewayType } from '@home-energy/hub/drivers/zigbee2mqtt/zigbee2mqtt';
import { startMqttBroker, type ClientMessage } from './mqtt-broker.ts';
import { toListEntry, type StandInUnit } from './zigbee2mqtt-units.ts';

const COORDINATOR = {
  ieee_address: '0x00124b0000000000',
  friendly_name: 'Coordinator',
  type: 'Coordinator',
};
const RETAINED = { retain: true };

type Body = ClientMessage['body'];

/** Every unit is a child of the coordinator. */
function createNetworkMap(units: StandInUnit[]) {
  const nodes = [COORDINATOR, ...units.map(toListEntry)].map((entry) => ({
    ieeeAddr: entry.ieee_address,
    friendlyName: entry.friendly_name,
    type: entry.type,
  }));
  const links = units.map(({ ieeeAddress }) => ({
    source: { ieeeAddr: ieeeAddress },
    target: { ieeeAddr: COORDINATOR.ieee_address },
    relationship: 1,
    lqi: 150,
  }));
  return { type: 'raw', routes: false, value: { nodes, links } };
}

/** Plays Zigbee2MQTT 2.x on a real broker. The caller stops it. */
export async function startZigbee2mqttStandIn(initialUnits: StandInUnit[]) {
  const broker = await startMqttBroker(handleMessage);
  let units = initialUnits;
  let isJoiningPermitted = false;

  const findUnit = (id: unknown) => units.find(({ ieeeAddress }) => ieeeAddress === id);

  function publishUnits() {
    broker.publish('bridge/devices', [COORDINATOR, ...units.map(toListEntry)], RETAINED);
  }

  function publishEvent(type: string, unit: StandInUnit, details = {}) {
    const data = { ieee_address: unit.ieeeAddress, friendly_name: unit.name, ...details };
    broker.publish('bridge/event', { type, data });
  }

  function setBridgeState(state: 'online' | 'offline') {
    broker.publish('bridge/state', { state }, RETAINED);
  }

  /** Every state message holds the whole cache, not only what changed. */
  function reportValues(unit: StandInUnit, values: Body = {}) {
    broker.publish(unit.name, { ...Object.assign(unit.values, values), linkquality: 150 });
  }

  function logWriteFailure(unit: StandInUnit, key: string | undefined) {
    const message = `z2m: Publish 'set' '${key}' to '${unit.name}' failed: 'Error: Timeout'`;
    broker.publish('bridge/logging', { level: 'error', message });
  }

  function handleSet(unit: StandInUnit, body: Body) {
    if (unit.radio === 'dead') logWriteFailure(unit, Object.keys(body)[0]);
    if (unit.radio || ['OPEN', 'CLOSE', 'STOP'].includes(String(body.state))) return;
    const impliedState = 'brightness' in body && { state: body.brightness === 0 ? 'OFF' : 'ON' };
    reportValues(unit, { ...body, ...impliedState });
  }

  /** Returns the response's data, or undefined for an error. */
  function handleRequest(name: string, body: Body): object | undefined {
    if (name === 'networkmap') return createNetworkMap(units);
    if (name === 'permit_join') {
      if (typeof body.time !== 'number' || body.time > 254) return undefined;
      isJoiningPermitted = body.time > 0;
      return { time: body.time };
    }
    const unit = findUnit(body.id);
    if (!unit || (unit.radio && !body.force)) return undefined;
    if (name === 'device/remove') {
      units = units.filter((other) => other !== unit);
      broker.publish(unit.name, '', RETAINED);
      publishUnits();
    }
    return { id: body.id };
  }

  function handleMessage({ topic, body }: ClientMessage) {
    const [target, action, ...requestPath] = topic.split('/');
    const unit = findUnit(target);
    if (unit && action === 'set') handleSet(unit, body);
    if (unit && action === 'get' && !unit.radio) reportValues(unit);
    if (target === 'bridge' && action === 'request') {
      const name = requestPath.join('/');
      const data = handleRequest(name, body);
      const result = data ? { status: 'ok', data } : { status: 'error', data: {}, error: 'Failed' };
      broker.publish(`bridge/response/${name}`, { ...result, transaction: body.transaction });
    }
  }

  /** Starts a unit's interview, and returns the function that ends it. */
  function joinUnit(unit: StandInUnit) {
    if (!isJoiningPermitted) throw new Error('joinUnit() needs a permit_join request first');
    publishEvent('device_joined', unit);
    publishEvent('device_interview', unit, { status: 'started' });
    return function endInterview(status: 'successful' | 'failed' = 'successful') {
      if (status === 'failed') return publishEvent('device_interview', unit, { status });
      units = [...units, unit];
      publishEvent('device_interview', unit, { status, definition: toListEntry(unit).definition });
      publishUnits();
    };
  }

  setBridgeState('online');
  publishUnits();

  return {
    ...broker,
    /** The real driver, set up for this stand-in, for a hub's list of gateways. */
    gateway: {
      id: 'zigbee2mqtt',
      createDriver: (context: DriverContext) =>
        zigbee2mqttGatewayType.createDriver({ ...broker.settings, tls: false }, context),
    },
    publishUnits,
    publishEvent,
    setBridgeState,
    reportValues,
    logWriteFailure,
    joinUnit,
    isJoiningPermitted: () => isJoiningPermitted,
    listWrites: () => broker.received.filter(({ topic }) => topic.endsWith('/set')),
    setAvailability(unit: StandInUnit, state: 'online' | 'offline') {
      broker.publish(`${unit.name}/availability`, { state }, RETAINED);
    },
  };
}
