import { waitForDelay } from '@home-energy/core/clock';
import type { HubMessageOf } from '@home-energy/core/hub-protocol/from-hub';
import pLimit from 'p-limit';
import type { HubConnection, HubLink } from '../../ports/hub-link.ts';
import { createKeyedQueue } from '../../runtime/keyed-queue.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createTokenBuckets } from '../../runtime/token-bucket.ts';
import { createSurgeDetector } from '../hubs/connection-surge.ts';
import { countSpanDays, storeHubBatch } from './hub-measurements.ts';

const MAX_SPAN_DAYS_PER_MINUTE = 1000;
const MAX_CONCURRENT_BATCHES = 2;
/** Still lets through more than the 11 batches a second that 10,000 hubs send on average. */
const SURGE_BATCH_DELAY_MS = 100;

/**
 * Paces the storing of the hubs' measurements. Every hub uploads in the same minute, and batches
 * can wait, unlike requests and reconnections.
 */
export function handleHubBatches(
  runtime: Runtime,
  hubLink: HubLink,
  onStored: (homeId: string) => void,
): void {
  const { clock, supervisor } = runtime;
  const getSpanLimit = createTokenBuckets(clock, MAX_SPAN_DAYS_PER_MINUTE);
  const enqueueForHome = createKeyedQueue();
  const limitConcurrency = pLimit(MAX_CONCURRENT_BATCHES);
  const connections = createSurgeDetector(clock);
  let isStopping = false;
  supervisor.onStop(() => (isStopping = true));
  hubLink.onConnected(connections.recordConnection);

  /** A batch that is skipped stays unconfirmed, so the hub sends it again. */
  async function handleBatch(connection: HubConnection, message: HubMessageOf<'measurements'>) {
    if (connections.isSurging()) await waitForDelay(clock, SURGE_BATCH_DELAY_MS);
    if (isStopping || hubLink.findConnection(connection.homeId) !== connection) return;
    const spanDayCount = countSpanDays(message.measurements, clock.nowMs());
    if (spanDayCount > 0 && !getSpanLimit(connection.serial).tryOverdraw(spanDayCount)) return;
    if (!(await storeHubBatch(runtime, connection, message))) return;
    connection.send({ type: 'measurements-stored', batchId: message.batchId });
    onStored(connection.homeId);
  }

  // Queued here, or each batch would hold a database connection while it waits for the home's lock.
  hubLink.handleMessage('measurements', 'concurrent', (connection, message) =>
    enqueueForHome(connection.homeId, () => limitConcurrency(handleBatch, connection, message)),
  );
}
