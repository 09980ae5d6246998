import { SECOND_MS } from '@home-energy/core/durations';
import type { Driver, DriverContext, GatewayType } from '../driver.ts';
import { createConnectionLoop } from '../shared/connection-loop.ts';
import { runInTemporaryScope } from '../shared/connection-scope.ts';
import { waitForBridge } from './bridge.ts';
import { connectToBroker } from './broker.ts';
import { executeCommand } from './commands.ts';
import type { Values } from './exposes.ts';
import { interviewUnit, mapNetwork, removeUnit } from './jobs.ts';
import { createMessageRouter } from './message-router.ts';
import { createNetwork } from './network.ts';
import { pairUnits } from './pairing.ts';
import { unitListSchema } from './payloads.ts';
import { openSession } from './session.ts';
import { createSettingsSchema, type Zigbee2mqttSettings } from './settings.ts';
import { createUnit } from './unit.ts';

const CHECK_TIMEOUT_MS = 5 * SECOND_MS;

function createDriver(settings: Zigbee2mqttSettings, context: DriverContext): Driver {
  const valuesByIeeeAddress = new Map<string, Values>();
  const loop = createConnectionLoop(context, async (scope) => {
    const broker = await connectToBroker(settings, scope);
    context.log.info('Connected to the MQTT broker, waiting for Zigbee2MQTT');
    const network = createNetwork(valuesByIeeeAddress);
    return openSession({ broker, network, scope, listener: context.listener });
  });

  return {
    label: 'Zigbee2MQTT',
    protocols: ['zigbee'],
    start: loop.start,
    stop: loop.stop,
    executeCommand: ({ address }, command, commandContext) =>
      loop.runCommand(commandContext.signal, (session) =>
        executeCommand(session, address, command, commandContext),
      ),
    jobs: {
      'zigbee-pairing': (_request, jobContext) =>
        loop.runJob(jobContext.signal, (session) => pairUnits(session, jobContext)),
      'network-map': (_request, { signal }) =>
        loop.runJob(signal, (session) => mapNetwork(session, signal)),
      interview: ({ device }, { signal }) =>
        loop.runJob(signal, (session) => interviewUnit(session, device, signal)),
      remove: (request, { signal }) =>
        loop.runJob(signal, (session) => removeUnit(session, request, signal)),
    },
  };
}

export const zigbee2mqttGatewayType: GatewayType<Zigbee2mqttSettings> = {
  createSettingsSchema,
  createDriver,
  checkConnection: (settings, signal) =>
    runInTemporaryScope(signal, async (scope) => {
      const broker = await connectToBroker(settings, scope);
      const network = createNetwork();
      broker.messages.subscribe(createMessageRouter(network));
      await waitForBridge(broker, CHECK_TIMEOUT_MS);
      return network.listDevices();
    }),
  inspectDeviceList(json) {
    const network = createNetwork();
    network.setUnits(unitListSchema.parse(json).map(createUnit));
    return network.listDevices();
  },
};
