import type { DeviceStatus } from '@home-energy/core/api/devices';
import type { DeviceReport } from '@home-energy/core/hub-protocol/from-hub';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { HubConnection, HubLink } from '../../ports/hub-link.ts';
import { createEvent } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Live } from '../live/live.ts';
import { storeDeviceList } from './device-list.ts';
import { defineListStatements } from './list-statements.ts';
import { toDeviceStatus } from './queries.ts';

/** What the hub said about a device, which may or may not differ from before. */
export interface StatusReport {
  homeId: string;
  previous: DeviceStatus;
  current: DeviceStatus;
  /** `list` restates everything, as after a reconnection, so its changes may be old. */
  source: 'ack' | 'state' | 'list';
  /** Of an ack. */
  requestId?: string;
}

interface Dependencies {
  hubLink: HubLink;
  live: Live;
  announceListChange(homeId: string): void;
}

export function createDeviceStatus(runtime: Runtime, dependencies: Dependencies) {
  const { db, clock } = runtime;
  const { hubLink, live, announceListChange } = dependencies;
  const statements = defineListStatements(runtime);
  const statusReported = createEvent<StatusReport>(runtime, 'device status reported');
  const statePreviewed = createEvent<{ homeId: string; report: DeviceReport }>(
    runtime,
    'device state previewed',
  );
  const hubSynchronized = createEvent<HubConnection>(runtime, 'hub synchronized');
  const synchronizedConnections = new WeakSet<HubConnection>();

  hubLink.handleMessage('devices', 'exclusive', async (connection, message) => {
    const { homeId } = connection;
    const now = toTimestamp(clock.nowMs());
    const changes = await storeDeviceList(db, statements, connection, message, now);
    live.publishChange(homeId, changes.length > 0 ? ['hub', 'devices'] : ['hub']);
    if (changes.length > 0) announceListChange(homeId);

    for (const { previous, current } of changes) {
      if (!previous || current.deletedAt) continue;
      statusReported.emit({
        homeId,
        previous: toDeviceStatus({ ...current, ...previous }),
        current: toDeviceStatus(current),
        source: 'list',
      });
    }
    if (!synchronizedConnections.has(connection) && hubLink.findConnection(homeId) === connection) {
      synchronizedConnections.add(connection);
      hubSynchronized.emit(connection);
    }
  });

  return {
    /** Fires in the process that owns the home. */
    onStatusReported: statusReported.subscribe,
    emitStatusReport: statusReported.emit,
    /**
     * Fires for a state report before it is stored, unless that would overtake an earlier report.
     * `onStatusReported` follows in either case.
     */
    onStatePreviewed: statePreviewed.subscribe,
    emitStatePreview: statePreviewed.emit,
    /** Fires in the process that owns the home, once a connection's first device list is stored. */
    onHubSynchronized: hubSynchronized.subscribe,
  };
}
