import type { HubMessageOf } from '@home-energy/core/hub-protocol/from-hub';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { HubConnection, HubLink } from '../../ports/hub-link.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Commands } from '../commands/commands.ts';
import type { Devices } from '../devices/devices.ts';
import { toDeviceStatus } from '../devices/queries.ts';
import type { Live } from '../live/live.ts';
import { defineReportStatement, type StoredReport } from './report-statement.ts';

interface Dependencies {
  hubLink: HubLink;
  live: Live;
  devices: Devices;
  commands: Commands;
}

function toStatusChange(stored: StoredReport) {
  const previous = { ...stored, state: stored.previousState, reachable: stored.wasReachable };
  return { previous: toDeviceStatus(previous), current: toDeviceStatus(stored) };
}

/** Stores the hubs' acks and state reports, then tells the apps and the features above. */
export function handleReports(
  runtime: Runtime,
  { hubLink, live, devices, commands }: Dependencies,
) {
  const { batchedStatements, clock } = runtime;
  const executeStatement = defineReportStatement(batchedStatements);
  const unstoredCounts = new WeakMap<HubConnection, number>();
  const countUnstored = (connection: HubConnection) => unstoredCounts.get(connection) ?? 0;

  async function storeReport(connection: HubConnection, message: HubMessageOf<'ack' | 'state'>) {
    const { homeId, serial, connectionNumber } = connection;
    const ts = toTimestamp(clock.nowMs());
    unstoredCounts.set(connection, countUnstored(connection) + 1);
    const stored = await executeStatement({ ts, ...message, homeId, serial, connectionNumber });
    unstoredCounts.set(connection, countUnstored(connection) - 1);
    return stored;
  }

  hubLink.handleMessage('state', 'concurrent', async (connection, message) => {
    const { homeId } = connection;
    if (countUnstored(connection) === 0) devices.emitStatePreview({ homeId, report: message });
    const stored = await storeReport(connection, message);
    if (!stored || stored.isDeleted) return;
    const change = toStatusChange(stored);
    live.publishToHome(homeId, { type: 'device', device: change.current });
    devices.emitStatusReport({ homeId, source: 'state', ...change });
  });

  hubLink.handleMessage('ack', 'concurrent', async (connection, message) => {
    const { homeId } = connection;
    const { requestId, reason = null } = message;
    const stored = await storeReport(connection, message);
    if (!stored) return;
    const change = message.state && !stored.isDeleted ? toStatusChange(stored) : undefined;

    const { id: deviceId, commandStatus: status, cause } = stored;
    if (status) {
      const command = { homeId, deviceId, requestId, status, reason, cause };
      commands.announceOutcome(command, change?.current);
    } else if (change) {
      live.publishToHome(homeId, { type: 'device', device: change.current });
    }
    if (change) devices.emitStatusReport({ homeId, requestId, source: 'ack', ...change });
  });
}
