import type { TransferKind } from '@home-energy/core/api/ownership';
import type { Database } from '../../db/database.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { OWNER_ACCESS } from '../homes/homes.ts';
import type { HomeRow } from '../homes/tables.ts';
import { eraseTables, HISTORY_TABLES, TARIFF_TABLES } from '../lifecycle/erasure.ts';
import type { Resets } from '../lifecycle/resets.ts';
import type { Live } from '../live/live.ts';
import type { Members } from '../people/members.ts';
import { getOwner, insertMember, listMembers } from '../people/queries.ts';

export interface HandoverDependencies {
  live: Live;
  members: Members;
  resets: Resets;
}

type Handover = (transaction: Database, lockedHome: HomeRow, newOwnerId: string) => Promise<void>;

/** What accepting each kind of transfer does. */
export function createHandovers(
  { clock }: Runtime,
  { live, members, resets }: HandoverDependencies,
): Record<TransferKind, Handover> {
  const swapRoles: Handover = async (transaction, home, newOwnerId) => {
    const homeId = home.id;
    const { userId } = await getOwner(transaction, homeId);
    // In this order, because a unique index allows one owner at any time.
    await members.updateMembership(transaction, { homeId, userId }, { role: 'member' });
    await members.updateMembership(transaction, { homeId, userId: newOwnerId }, OWNER_ACCESS);
    await members.mailMember(transaction, { event: 'swapped', userId, homeName: home.name });
  };

  const replaceHousehold: Handover = async (transaction, home, newOwnerId) => {
    for (const { userId } of await listMembers(transaction, home.id)) {
      if (userId === newOwnerId) continue;
      await members.mailMember(transaction, { event: 'moved-out', userId, homeName: home.name });
    }
    await resets.beginReset(transaction, home);
    // The history cannot wait for the reset's task: the new owner can read from this commit on.
    await eraseTables(transaction, home.id, [...HISTORY_TABLES, ...TARIFF_TABLES, 'memberships']);

    const newOwner = { ...OWNER_ACCESS, homeId: home.id, userId: newOwnerId };
    await insertMember(transaction, newOwner, clock.nowMs());
    live.recheckAccess(transaction, newOwnerId);
  };

  return { swap: swapRoles, 'move-out': replaceHousehold };
}
