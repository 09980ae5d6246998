import type { Database } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { ApiError, requireBelowLimit, requireFound } from '../../http/api-error.ts';
import type { HomeRow } from './tables.ts';

/** Leaves room for an installer's customers. */
export const MAX_HOMES_PER_USER = 500;

export type HomeTableName = {
  [Name in keyof Tables]: 'homeId' extends keyof Tables[Name] ? Name : never;
}[keyof Tables];

/** Rows in the shape of the API's `Home`. */
export function selectHomesOfUser(db: Database, userId: string) {
  return db
    .selectFrom('memberships')
    .innerJoin('homes', 'homes.id', 'memberships.homeId')
    .selectAll('homes')
    .select(['memberships.role', 'memberships.energyAccess'])
    .where('memberships.userId', '=', userId)
    .where('memberships.state', '=', 'active');
}

export function findHome(db: Database, homeId: string): Promise<HomeRow | undefined> {
  return db.selectFrom('homes').selectAll().where('id', '=', homeId).executeTakeFirst();
}

/** Serialises the transactions that call it for one home. Commands and reports are not held up. */
export async function lockHome(transaction: Database, homeId: string): Promise<HomeRow> {
  const query = transaction.selectFrom('homes').selectAll().where('id', '=', homeId);
  return requireFound(await query.forNoKeyUpdate().executeTakeFirst(), 'homeId');
}

/** Locks the home, and throws `limit-reached` unless `table` has room for another of its rows. */
export async function requireCapacity(
  transaction: Database,
  homeId: string,
  table: HomeTableName,
  limit: number,
): Promise<HomeRow> {
  const home = await lockHome(transaction, homeId);
  const { rowCount } = await transaction
    .selectFrom(table)
    .select((eb) => eb.fn.countAll<number>().as('rowCount'))
    .where('homeId', '=', homeId)
    .executeTakeFirstOrThrow();
  requireBelowLimit(rowCount, limit, table);
  return home;
}

/** Throws `not-found` for `parameterName` unless the home has the row. */
export async function deleteHomeRow(
  db: Database,
  table: HomeTableName,
  key: { homeId: string; id: string },
  parameterName: string,
): Promise<void> {
  const deletion = db.deleteFrom(table).where((eb) => eb.and(key));
  requireFound(await deletion.returning('homeId').executeTakeFirst(), parameterName);
}

/** Throws `limit-reached` unless the user can belong to one more home. */
export async function requireMembershipCapacity(db: Database, userId: string): Promise<void> {
  const { homeCount } = await db
    .selectFrom('memberships')
    .select((eb) => eb.fn.countAll<number>().as('homeCount'))
    .where('userId', '=', userId)
    .where('state', '=', 'active')
    .executeTakeFirstOrThrow();
  if (homeCount < MAX_HOMES_PER_USER) return;
  throw new ApiError('limit-reached', `A user can belong to at most ${MAX_HOMES_PER_USER} homes`, {
    details: { limit: MAX_HOMES_PER_USER },
  });
}
