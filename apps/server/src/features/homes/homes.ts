import type { Home, HubClaim } from '@home-energy/core/api/homes';
import { toTimestamp } from '@home-energy/core/rules/time';
import { runTransaction } from '../../db/transaction.ts';
import { createTransactionHook } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Accounts } from '../accounts/accounts.ts';
import type { Hubs } from '../hubs/hubs.ts';
import { createHubClaims, requireClaimCodeOfAnyHome } from './hub-claims.ts';
import { lockHome, requireMembershipCapacity } from './queries.ts';
import type { HomeRow } from './tables.ts';

type HomeDetails = Pick<HomeRow, 'name' | 'timezone' | 'gridZone' | 'coordinates'>;

export const OWNER_ACCESS = { role: 'owner', energyAccess: true } as const;

export function createHomes(
  runtime: Runtime,
  { accounts, hubs }: { accounts: Accounts; hubs: Hubs },
) {
  const { db, clock } = runtime;
  const { claimHub } = createHubClaims(runtime, hubs);
  const updateHook = createTransactionHook<{ previous: HomeRow; current: HomeRow }>();
  accounts.signIn.onTakeover(requireClaimCodeOfAnyHome);

  function claimHome(
    userId: string,
    request: HubClaim & Omit<HomeDetails, 'coordinates'>,
  ): Promise<Home> {
    const { name, timezone, gridZone } = request;
    return claimHub(userId, request, async (transaction, hubSerial) => {
      await requireMembershipCapacity(transaction, userId);
      const createdAt = toTimestamp(clock.nowMs());
      const home = await transaction
        .insertInto('homes')
        .values({ name, timezone, gridZone, hubSerial, createdAt })
        .returningAll()
        .executeTakeFirstOrThrow();
      await transaction
        .insertInto('memberships')
        .values({ ...OWNER_ACCESS, homeId: home.id, userId, state: 'active', createdAt })
        .execute();
      return { ...home, ...OWNER_ACCESS };
    });
  }

  function updateHome(homeId: string, changes: Partial<HomeDetails>): Promise<HomeRow> {
    return runTransaction(db, async (transaction) => {
      const previous = await lockHome(transaction, homeId);
      const current = { ...previous, ...changes };
      const { name, timezone, gridZone, coordinates } = current;
      await transaction
        .updateTable('homes')
        .set({ name, timezone, gridZone, coordinates: coordinates && JSON.stringify(coordinates) })
        .where('id', '=', homeId)
        .execute();
      await updateHook.run(transaction, { previous, current });
      return current;
    });
  }

  return { claimHub, claimHome, updateHome, onUpdate: updateHook.subscribe };
}

export type Homes = ReturnType<typeof createHomes>;
