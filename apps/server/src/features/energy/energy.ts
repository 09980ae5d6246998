import type { HubMessageOf } from '@home-energy/core/hub-protocol/from-hub';
import pLimit from 'p-limit';
import type { HubConnection, HubLink } from '../../ports/hub-link.ts';
import { createEvent } from '../../runtime/event.ts';
import { createKeyedQueue } from '../../runtime/keyed-queue.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createTokenBuckets } from '../../runtime/token-bucket.ts';
import type { Devices } from '../devices/devices.ts';
import type { Homes } from '../homes/homes.ts';
import { lockHome } from '../homes/queries.ts';
import type { Live } from '../live/live.ts';
import { applyRoleChange, applyTimezoneChange } from './derivation.ts';
import { countSpanDays, storeHubBatch } from './hub-measurements.ts';

const MAX_SPAN_DAYS_PER_MINUTE = 1000;
/** Every hub uploads in the same minute. Batches can wait, unlike requests and reconnections. */
const MAX_CONCURRENT_BATCHES = 2;

interface EnergyDependencies {
  hubLink: HubLink;
  live: Live;
  homes: Homes;
  devices: Devices;
}

/** Stores what hubs measure, and keeps the readings in step with roles and time zones. */
export function createEnergy(
  runtime: Runtime,
  { hubLink, live, homes, devices }: EnergyDependencies,
) {
  const measured = createEvent<{ homeId: string }>(runtime, 'measurements stored');
  const getSpanLimit = createTokenBuckets(runtime.clock, MAX_SPAN_DAYS_PER_MINUTE);
  const enqueueForHome = createKeyedQueue();
  const limitConcurrency = pLimit(MAX_CONCURRENT_BATCHES);
  let isStopping = false;
  runtime.supervisor.onStop(() => (isStopping = true));

  /** A batch that is skipped stays unconfirmed, so the hub sends it again. */
  async function handleBatch(connection: HubConnection, message: HubMessageOf<'measurements'>) {
    if (isStopping || hubLink.findConnection(connection.homeId) !== connection) return;
    const spanDayCount = countSpanDays(message.measurements, runtime.clock.nowMs());
    if (spanDayCount > 0 && !getSpanLimit(connection.serial).tryOverdraw(spanDayCount)) return;
    if (!(await storeHubBatch(runtime, connection, message))) return;
    connection.send({ type: 'measurements-stored', batchId: message.batchId });
    live.publishChange(connection.homeId, ['energy']);
    measured.emit({ homeId: connection.homeId });
  }

  // Queued here, or each batch would hold a database connection while it waits for the home's lock.
  hubLink.handleMessage('measurements', 'concurrent', (connection, message) =>
    enqueueForHome(connection.homeId, () => limitConcurrency(handleBatch, connection, message)),
  );

  devices.onUpdate(async (transaction, { previous, current }) => {
    if (previous.meterRole === current.meterRole) return;
    await applyRoleChange(transaction, await lockHome(transaction, current.homeId), current.id);
  });

  homes.onUpdate(async (transaction, { previous, current }) => {
    if (previous.timezone !== current.timezone) await applyTimezoneChange(transaction, current);
  });

  return {
    /** Fires in the process that owns the home, after each batch from its hub. */
    onMeasured: measured.subscribe,
  };
}

export type Energy = ReturnType<typeof createEnergy>;
