import { hasPermission } from '@home-energy/core/rules/permissions';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, requireFound } from '../../http/api-error.ts';
import { lockHome } from '../homes/queries.ts';
import type { HomeRow } from '../homes/tables.ts';
import { findMember, type MemberKey } from './queries.ts';

export function toMemberKey(context: { home: { id: string }; caller: { userId: string } }) {
  return { homeId: context.home.id, userId: context.caller.userId };
}

/**
 * Runs `work` under the home's lock. It repeats the router's checks there, because a transfer or
 * a reset may have committed while the request waited.
 */
export function runAsOwner<Result>(
  db: Database,
  owner: MemberKey,
  work: (transaction: Database, home: HomeRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async (transaction) => {
    const home = await lockHome(transaction, owner.homeId);
    const member = requireFound(await findMember(transaction, owner), 'homeId');
    if (!hasPermission(member, 'home.administer')) {
      throw new ApiError('forbidden', 'The caller is no longer the owner');
    }
    if (home.status === 'resetting') throw new ApiError('home-resetting', 'A reset is in progress');
    return work(transaction, home);
  });
}
