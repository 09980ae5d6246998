import { setMaxListeners } from 'node:events';
import { MINUTE_MS } from '@home-energy/core/durations';
import type { DriverDevice, DriverListener } from '../driver.ts';
import type { ConnectionScope } from '../shared/connection-scope.ts';
import { toDeviceReport } from '../shared/device-report.ts';
import { createBridgeOfflineError, readBridgeState, waitForBridge } from './bridge.ts';
import type { Broker } from './broker.ts';
import { readChannelState } from './channel-state.ts';
import type { Values } from './exposes.ts';
import { createMessageRouter } from './message-router.ts';
import type { Network } from './network.ts';
import { startStateRequests } from './state-requests.ts';
import { createTransitionTracker, type TransitionTracker } from './transitions.ts';
import type { Unit } from './unit.ts';

/** Long, so that the driver is already listening when Zigbee2MQTT comes back. */
const BRIDGE_TIMEOUT_MS = 10 * MINUTE_MS;

interface SessionDependencies {
  broker: Broker;
  network: Network;
  scope: ConnectionScope;
  listener: DriverListener;
}

/** Lasts while both the broker and Zigbee2MQTT are online. */
export interface Session extends Omit<SessionDependencies, 'listener'> {
  transitions: TransitionTracker;
  reportDevice(address: string): void;
}

export async function openSession(dependencies: SessionDependencies): Promise<Session> {
  const { broker, network, scope, listener } = dependencies;
  const transitions = createTransitionTracker(scope, reportDevice);
  // Each command in flight listens.
  setMaxListeners(0, scope.signal);

  function applyOverlay(device: DriverDevice): DriverDevice {
    const overlay = transitions.findTransition(device.address)?.overlay;
    return { ...device, state: { ...device.state, ...overlay } };
  }

  function reportDevice(deviceAddress: string) {
    const target = network.findTarget(deviceAddress);
    if (target)
      listener.onDeviceReport(toDeviceReport(applyOverlay(network.describeDevice(target))));
  }

  function reportValues(unit: Unit, _messageValues: Values, isRetained: boolean) {
    const values = network.getValues(unit);
    for (const { address, features, meter } of unit.channels) {
      const transition = transitions.findTransition(address);
      if (transition?.handleReport(readChannelState(features, values)) === 'ended') {
        transitions.endTransition(address);
      }
      reportDevice(address);
      if (meter && !isRetained) {
        listener.onMeterSample({ protocol: 'zigbee', address, ...meter.readValues(values) });
      }
    }
  }

  network.events.on('values', reportValues);
  network.events.on('listChange', () => {
    listener.onDeviceList(network.listDevices().map(applyOverlay));
  });
  network.events.on('availabilityChange', ({ channels }) => {
    for (const { address } of channels) reportDevice(address);
  });
  broker.messages.subscribe(createMessageRouter(network));

  await waitForBridge(broker, BRIDGE_TIMEOUT_MS);
  broker.messages.subscribe((message) => {
    if (readBridgeState(message) === 'offline') void scope.close(createBridgeOfflineError());
  });
  startStateRequests(broker, network, scope);
  return { broker, network, scope, transitions, reportDevice };
}
