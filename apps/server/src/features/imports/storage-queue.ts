import { SECOND_MS } from '@home-energy/core/durations';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createTaskQueue } from '../../runtime/task-queue.ts';
import { storeImport } from '../energy/imported-measurements.ts';
import type { Live } from '../live/live.ts';
import { lockImportStatus, updateWhileStoring, type ImportKey } from './queries.ts';

const PARTS_PER_PROGRESS_REPORT = 3;

/** Moves a confirmed import's parts into the home's measurements, in one transaction. */
export function createStorageQueue(runtime: Runtime, live: Live) {
  const { db, log } = runtime;

  /** On a connection of its own, since nobody sees the transaction's writes before its commit. */
  async function reportProgress(key: ImportKey, fraction: number) {
    await updateWhileStoring(db, key, { progressPct: Math.floor(fraction * 100) });
    live.publishChange(key.homeId, ['imports']);
  }

  async function storeParts(transaction: Database, key: ImportKey) {
    // Another process may have run this task, or the import may have been undone.
    if ((await lockImportStatus(transaction, key)) !== 'storing') return;

    const partsQuery = transaction.selectFrom('importParts').where('importId', '=', key.id);
    const parts = await partsQuery.select('partIndex').orderBy('partIndex').execute();

    for (const { partIndex } of parts) {
      const isReportDue = partIndex > 0 && partIndex % PARTS_PER_PROGRESS_REPORT === 0;
      if (isReportDue) await reportProgress(key, partIndex / parts.length);
      const { meters } = await partsQuery
        .select('meters')
        .where('partIndex', '=', partIndex)
        .executeTakeFirstOrThrow();
      await storeImport(transaction, key.homeId, key.id, meters);
    }
    await transaction.deleteFrom('importParts').where('importId', '=', key.id).execute();
    await updateWhileStoring(transaction, key, { status: 'stored', progressPct: 100 });
  }

  return createTaskQueue<ImportKey>(runtime, {
    kind: 'store-import',
    leaseMs: 30 * SECOND_MS,
    // Each task needs two of the pool's connections.
    concurrency: 1,
    async runTask(key) {
      try {
        await runTransaction(db, (transaction) => storeParts(transaction, key));
      } catch (err) {
        log.error({ err, importId: key.id }, 'Storing an import failed');
        await updateWhileStoring(db, key, { status: 'failed', progressPct: 0 });
      }
      live.publishChange(key.homeId, ['imports', 'energy']);
    },
  });
}
