import type { MeterImport } from '@home-energy/core/api/imports';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { requireFound } from '../../http/api-error.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { removeImport } from '../energy/imported-measurements.ts';
import { lockHome } from '../homes/queries.ts';
import type { Live } from '../live/live.ts';
import { createPreviews } from './previews.ts';
import { createStorageQueue, type ImportKey } from './storage-queue.ts';

/** Locks the home, which waits for an import that is being stored, and reads the import. */
async function lockImport(transaction: Database, key: ImportKey) {
  await lockHome(transaction, key.homeId);
  const query = transaction
    .selectFrom('imports')
    .select('status')
    .where((eb) => eb.and(key));
  return requireFound(await query.executeTakeFirst(), 'importId');
}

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
      const { status } = await lockImport(transaction, key);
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
      await lockImport(transaction, key);
      await transaction.deleteFrom('imports').where('id', '=', key.id).execute();
      await removeImport(transaction, key.homeId, key.id);
    });
  }

  return { ...createPreviews(runtime), listImports, confirmImport, undoImport };
}

export type Imports = ReturnType<typeof createImports>;
