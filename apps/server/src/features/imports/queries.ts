import type { Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import { lockHome } from '../homes/queries.ts';
import type { ImportTables } from './tables.ts';

export interface ImportKey {
  homeId: string;
  id: string;
}

export async function updateWhileStoring(
  db: Database,
  key: ImportKey,
  changes: Updateable<ImportTables['imports']>,
) {
  await db
    .updateTable('imports')
    .set(changes)
    .where((eb) => eb.and({ ...key, status: 'storing' }))
    .execute();
}

/** Locks the home, which waits for any import that is being stored, and reads the status. */
export async function lockImportStatus(transaction: Database, key: ImportKey) {
  await lockHome(transaction, key.homeId);
  const row = await transaction
    .selectFrom('imports')
    .select('status')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  return row?.status;
}
