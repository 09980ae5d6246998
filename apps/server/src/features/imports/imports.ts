import type { MeterImport } from '@home-energy/core/api/imports';
import { runTransaction } from '../../db/transaction.ts';
import { requireFound } from '../../http/api-error.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { removeImport } from '../energy/imported-measurements.ts';
import type { Live } from '../live/live.ts';
import { createPreviews } from './previews.ts';
import { lockImportStatus, type ImportKey } from './queries.ts';
import { createStorageQueue } from './storage-queue.ts';

export function createImports(runtime: Runtime, { live }: { live: Live }) {
  const { db } = runtime;
  const storageQueue = createStorageQueue(runtime, live);

  function listImports(homeId: string): Promise<MeterImport[]> {
    return db
      .selectFrom('imports')
      .selectAll()
      .where('homeId', '=', homeId)
      .where('status', '<>', 'previewed')
      .orderBy('sequence', 'desc')
      .$narrowType<{ status: MeterImport['status'] }>()
      .execute();
  }

  function confirmImport(key: ImportKey): Promise<void> {
    return runTransaction(db, async (transaction) => {
      const status = requireFound(await lockImportStatus(transaction, key), 'importId');
      if (status === 'storing' || status === 'stored') return;
      await transaction
        .updateTable('imports')
        .set({ status: 'storing', expiresAt: null })
        .where('id', '=', key.id)
        .execute();
      await storageQueue.schedule(transaction, key, { key: key.id, homeId: key.homeId });
    });
  }

  function undoImport(key: ImportKey): Promise<void> {
    return runTransaction(db, async (transaction) => {
      requireFound(await lockImportStatus(transaction, key), 'importId');
      await transaction.deleteFrom('imports').where('id', '=', key.id).execute();
      await removeImport(transaction, key.homeId, key.id);
    });
  }

  return { ...createPreviews(runtime), listImports, confirmImport, undoImport };
}

export type Imports = ReturnType<typeof createImports>;
