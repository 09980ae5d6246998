import { MAX_ROOMS_PER_HOME, type Room } from '@home-energy/core/api/rooms';
import { toNameKey } from '@home-energy/core/model/names';
import { sql } from 'kysely';
import { translateConstraints } from '../../db/constraints.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, requireFound } from '../../http/api-error.ts';
import { requireCapacity } from '../homes/queries.ts';

type RoomDraft = Pick<Room, 'name' | 'zoneId'>;

const reportInvalidField = translateConstraints({
  rooms_name_unique: { path: 'name', code: 'name-taken' },
  rooms_zone: { path: 'zoneId', code: 'not-found' },
});

export function listRooms(db: Database, homeId: string): Promise<Room[]> {
  return db
    .selectFrom('rooms')
    .selectAll()
    .where('homeId', '=', homeId)
    .orderBy('order')
    .orderBy('nameKey')
    .execute();
}

export function createRoom(db: Database, homeId: string, draft: RoomDraft): Promise<Room> {
  const order = sql<number>`(SELECT coalesce(max("order"), 0) + 1 FROM rooms WHERE home_id = ${homeId})`;
  return runTransaction(db, async (transaction) => {
    await requireCapacity(transaction, homeId, 'rooms', MAX_ROOMS_PER_HOME);
    return transaction
      .insertInto('rooms')
      .values({ ...draft, homeId, order, nameKey: toNameKey(draft.name) })
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(reportInvalidField);
  });
}

export async function updateRoom(db: Database, homeId: string, id: string, draft: RoomDraft) {
  const room = await db
    .updateTable('rooms')
    .set({ ...draft, nameKey: toNameKey(draft.name) })
    .where((eb) => eb.and({ homeId, id }))
    .returningAll()
    .executeTakeFirst()
    .catch(reportInvalidField);
  return requireFound(room, 'roomId');
}

export function reorderRooms(db: Database, homeId: string, roomIds: string[]): Promise<void> {
  return runTransaction(db, async (transaction) => {
    const rooms = await transaction
      .updateTable('rooms')
      .set({ order: sql`array_position(${roomIds}::uuid[], id)` })
      .where('homeId', '=', homeId)
      .where('id', 'in', roomIds)
      .returning('id')
      .execute();
    if (rooms.length !== roomIds.length) throw ApiError.atField('roomIds', 'not-found');
  });
}

export async function deleteRoom(db: Database, homeId: string, id: string): Promise<void> {
  const deletion = db.deleteFrom('rooms').where((eb) => eb.and({ homeId, id }));
  requireFound(await deletion.returning('id').executeTakeFirst(), 'roomId');
}
