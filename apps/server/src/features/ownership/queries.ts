import type { ReceivedTransfer, Transfer } from '@home-energy/core/api/ownership';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { OFFERED_HOME_COLUMNS, selectConfirmedEmail } from '../people/queries.ts';

function selectPendingTransfers(db: Database, nowMs: number) {
  return db
    .selectFrom('transfers')
    .selectAll('transfers')
    .where('expiresAt', '>', toTimestamp(nowMs));
}

export function findPendingTransfer(
  db: Database,
  homeId: string,
  nowMs: number,
): Promise<Transfer | undefined> {
  return selectPendingTransfers(db, nowMs).where('homeId', '=', homeId).executeTakeFirst();
}

export function listReceivedTransfers(
  db: Database,
  userId: string,
  nowMs: number,
): Promise<(ReceivedTransfer & { homeId: string })[]> {
  return selectPendingTransfers(db, nowMs)
    .innerJoin('homes', 'homes.id', 'transfers.homeId')
    .select(OFFERED_HOME_COLUMNS)
    .where((eb) =>
      eb.or([
        eb('userId', '=', userId),
        eb('kind', '=', 'move-out').and('email', '=', selectConfirmedEmail(userId)),
      ]),
    )
    .orderBy('expiresAt')
    .execute();
}

export function deleteTransfer(db: Database, filter: { homeId: string; userId?: string }) {
  return db
    .deleteFrom('transfers')
    .where((eb) => eb.and(filter))
    .returningAll()
    .executeTakeFirst();
}
