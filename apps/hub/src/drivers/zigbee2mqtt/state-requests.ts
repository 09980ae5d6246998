import type { CancelTimer } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import type { ConnectionScope } from '../shared/connection-scope.ts';
import type { Broker } from './broker.ts';
import { hasAccess, type Feature } from './exposes.ts';
import type { Network } from './network.ts';
import type { Unit } from './unit.ts';

/** Asking a large network all at once would crowd out commands. */
const BATCH = { maxUnitCount: 10, intervalMs: 3 * SECOND_MS };

/** Asks for those of `features` that can be fetched, and returns whether there were any. */
export function requestValues(broker: Broker, unit: Unit, features: Feature[]): boolean {
  const gettableFeatures = features.filter((feature) => hasAccess(feature, 'gettable'));
  if (gettableFeatures.length === 0) return false;
  const body = Object.fromEntries(gettableFeatures.map(({ property }) => [property, '']));
  broker.publish(`${unit.ieeeAddress}/get`, body);
  return true;
}

function isSleepingSensor({ isBatteryPowered, channels }: Unit): boolean {
  return isBatteryPowered && channels.every(({ kind }) => kind === 'sensor');
}

/**
 * Asks each unit for its state now, and again when it returns or is paired. Zigbee2MQTT tells a
 * new client nothing, and a plug can come back from a power cut switched off without saying so.
 */
export function startStateRequests(broker: Broker, network: Network, scope: ConnectionScope) {
  const queuedUnits = new Set<Unit>();
  let remainingCount = BATCH.maxUnitCount;
  let cancelNextBatch: CancelTimer | undefined;

  function sendQueuedRequests() {
    for (const unit of [...queuedUnits].slice(0, remainingCount)) {
      queuedUnits.delete(unit);
      remainingCount -= 1;
      requestValues(broker, unit, unit.features);
      cancelNextBatch ??= scope.clock.setTimer(BATCH.intervalMs, startNextBatch);
    }
  }

  function startNextBatch() {
    cancelNextBatch = undefined;
    remainingCount = BATCH.maxUnitCount;
    sendQueuedRequests();
  }

  function queueRequest(unit: Unit | undefined) {
    if (!unit || !network.isReachable(unit) || isSleepingSensor(unit)) return;
    queuedUnits.add(unit);
    sendQueuedRequests();
  }

  network.listUnits().forEach(queueRequest);
  network.events.on('availabilityChange', queueRequest);
  network.events.on('bridgeEvent', ({ type, data }) => {
    if (type !== 'device_announce' && data.status !== 'successful') return;
    queueRequest(network.findUnit(data.ieee_address));
  });
  scope.onClose(() => cancelNextBatch?.());
}
