import { MAX_ROOMS_PER_HOME, type Room, type RoomDraft } from '@home-energy/core/api/rooms';
import { toNameKey } from '@home-energy/core/model/names';
import { sql } from 'kysely';
import { translateConstraints } from '../../db/constraints.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, requireFound } from '../../http/api-error.ts';
import { deleteHomeRow, lockHome, requireCapacity } from '../homes/queries.ts';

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

async function setRoomDevices(
  transaction: Database,
  { homeId, id: roomId }: { homeId: string; id: string },
  deviceIds: string[],
) {
  const isListed = sql<boolean>`id = ANY (${deviceIds})`;
  const devices = await transaction
    .updateTable('devices')
    .set({ roomId: sql`CASE WHEN ${isListed} THEN ${roomId}::uuid END` })
    .where('homeId', '=', homeId)
    .where((eb) => eb('roomId', '=', roomId).or(isListed))
    .returning('roomId')
    .execute();
  const assignedCount = devices.filter((device) => device.roomId !== null).length;
  if (assignedCount !== new Set(deviceIds).size) throw ApiError.atField('deviceIds', 'not-found');
}

export function createRoom(db: Database, homeId: string, draft: RoomDraft): Promise<Room> {
  const { name, zoneId, deviceIds } = draft;
  const order = sql<number>`(SELECT coalesce(max("order"), 0) + 1 FROM rooms WHERE home_id = ${homeId})`;
  return runTransaction(db, async (transaction) => {
    await requireCapacity(transaction, homeId, 'rooms', MAX_ROOMS_PER_HOME);
    const room = await transaction
      .insertInto('rooms')
      .values({ homeId, name, zoneId, order, nameKey: toNameKey(name) })
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(reportInvalidField);
    if (deviceIds) await setRoomDevices(transaction, room, deviceIds);
    return room;
  });
}

export function updateRoom(db: Database, homeId: string, id: string, draft: RoomDraft) {
  const { name, zoneId, deviceIds } = draft;
  return runTransaction(db, async (transaction) => {
    await lockHome(transaction, homeId);
    const row = await transaction
      .updateTable('rooms')
      .set({ name, zoneId, nameKey: toNameKey(name) })
      .where((eb) => eb.and({ homeId, id }))
      .returningAll()
      .executeTakeFirst()
      .catch(reportInvalidField);
    const room = requireFound(row, 'roomId');
    if (deviceIds) await setRoomDevices(transaction, room, deviceIds);
    return room;
  });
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
  await deleteHomeRow(db, 'rooms', { homeId, id }, 'roomId');
}
