import type { HubMessageOf } from '@home-energy/core/hub-protocol/from-hub';
import pLimit from 'p-limit';
import type { HubConnection } from '../../ports/hub-link.ts';
import { createKeyedQueue } from '../../runtime/keyed-queue.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createTokenBuckets } from '../../runtime/token-bucket.ts';
import type { Hubs } from '../hubs/hubs.ts';
import { countSpanDays, storeHubBatch } from './hub-measurements.ts';

const MAX_SPAN_DAYS_PER_MINUTE = 1000;
/** In a surge of connections that is 20 a second, and 10,000 hubs send 11 on average. */
const MAX_CONCURRENT_BATCHES = 2;

/**
 * Paces the storing of the hubs' measurements. Every hub uploads in the same minute, and batches
 * can wait, unlike requests and reconnections.
 */
export function handleHubBatches(
  runtime: Runtime,
  { link: hubLink, waitForSurgeTick }: Hubs,
  onStored: (homeId: string) => void,
): void {
  const { clock, supervisor } = runtime;
  const getSpanLimit = createTokenBuckets(clock, MAX_SPAN_DAYS_PER_MINUTE);
  const enqueueForHome = createKeyedQueue();
  const limitConcurrency = pLimit(MAX_CONCURRENT_BATCHES);
  let isStopping = false;
  supervisor.onStop(() => (isStopping = true));

  /** A batch that is skipped stays unconfirmed, so the hub sends it again. */
  async function handleBatch(connection: HubConnection, message: HubMessageOf<'measurements'>) {
    await waitForSurgeTick();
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
