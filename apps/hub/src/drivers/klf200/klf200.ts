import { SECOND_MS } from '@home-energy/core/durations';
import type { Driver, DriverContext, DriverListener, GatewayType } from '../driver.ts';
import { createConnectionLoop } from '../shared/connection-loop.ts';
import { runInTemporaryScope, type ConnectionScope } from '../shared/connection-scope.ts';
import { createCommandSender } from './commands.ts';
import { isBusyError, openConnection } from './connection.ts';
import { discoverNodes, giveKey, removeNode, takeKey } from './jobs.ts';
import { mapNodes } from './node-mapping.ts';
import { createNodeTable } from './node-table.ts';
import { readNodes } from './nodes.ts';
import { NOTIFICATIONS, REQUESTS } from './protocol.ts';
import { klf200SettingsSchema, type Klf200Settings } from './settings.ts';

/** Detects a lost gateway, and stays well under the 15 idle minutes after which it disconnects. */
const KEEP_ALIVE_INTERVAL_MS = 30 * SECOND_MS;

async function openSession(
  settings: Klf200Settings,
  scope: ConnectionScope,
  listener: DriverListener,
) {
  const connection = await openConnection(settings, scope);
  const nodeTable = createNodeTable(connection, listener);
  let isTableStale = false;

  async function sendKeepAlive() {
    try {
      await connection.sendRequest({ command: REQUESTS.getState });
      if (isTableStale) await nodeTable.reloadDevices();
      isTableStale = false;
    } catch (error) {
      // The gateway is busy, not lost, during discovery and key sharing.
      if (!isBusyError(error)) throw error;
    }
  }

  connection.frames.subscribe(({ command }) => {
    if (command === NOTIFICATIONS.nodeTableChanged) isTableStale = true;
  });
  await connection.sendRequest({ command: REQUESTS.enableMonitor });
  await nodeTable.reloadDevices();
  scope.startPolling(KEEP_ALIVE_INTERVAL_MS, sendKeepAlive);
  return {
    connection,
    nodeTable,
    sendCommand: createCommandSender(connection, nodeTable, scope.clock),
  };
}

function createDriver(settings: Klf200Settings, driverContext: DriverContext): Driver {
  const loop = createConnectionLoop(driverContext, (scope) =>
    openSession(settings, scope, driverContext.listener),
  );
  return {
    label: 'Velux KLF 200',
    protocols: ['io'],
    start: loop.start,
    stop: loop.stop,
    executeCommand: (device, command, context) =>
      loop.runCommand(context.signal, (session) => session.sendCommand(device, command, context)),
    jobs: {
      discovery: (_request, { signal }) =>
        loop.runJob(signal, (session) => discoverNodes(session, signal)),
      remove: ({ device }, { signal }) =>
        loop.runJob(signal, (session) => removeNode(session, device, signal)),
      'key-sharing': ({ direction }, { signal }) =>
        loop.runJob(signal, (session) =>
          direction === 'give' ? giveKey(session, signal) : takeKey(session, signal),
        ),
    },
  };
}

export const klf200GatewayType: GatewayType<Klf200Settings> = {
  createSettingsSchema: () => klf200SettingsSchema,
  createDriver,
  checkConnection: (settings, signal) =>
    runInTemporaryScope(signal, async (scope) =>
      mapNodes(await readNodes(await openConnection(settings, scope))),
    ),
};
