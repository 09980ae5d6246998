import { MAX_ZONES_PER_HOME, type Zone } from '@home-energy/core/api/rooms';
import { toNameKey } from '@home-energy/core/model/names';
import { translateConstraints } from '../../db/constraints.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { requireFound } from '../../http/api-error.ts';
import { deleteHomeRow, requireCapacity } from '../homes/queries.ts';

const reportInvalidField = translateConstraints({
  zones_name_unique: { path: 'name', code: 'name-taken' },
});

export function listZones(db: Database, homeId: string): Promise<Zone[]> {
  return db
    .selectFrom('zones')
    .selectAll()
    .where('homeId', '=', homeId)
    .orderBy('nameKey')
    .execute();
}

export function createZone(db: Database, homeId: string, name: string): Promise<Zone> {
  return runTransaction(db, async (transaction) => {
    await requireCapacity(transaction, homeId, 'zones', MAX_ZONES_PER_HOME);
    return transaction
      .insertInto('zones')
      .values({ homeId, name, nameKey: toNameKey(name) })
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(reportInvalidField);
  });
}

export async function updateZone(db: Database, homeId: string, { id, name }: Zone): Promise<Zone> {
  const zone = await db
    .updateTable('zones')
    .set({ name, nameKey: toNameKey(name) })
    .where((eb) => eb.and({ homeId, id }))
    .returningAll()
    .executeTakeFirst()
    .catch(reportInvalidField);
  return requireFound(zone, 'zoneId');
}

export async function deleteZone(db: Database, homeId: string, id: string): Promise<void> {
  await deleteHomeRow(db, 'zones', { homeId, id }, 'zoneId');
}
