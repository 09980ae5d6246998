import type { HubClaim } from '@home-energy/core/api/homes';
import type { Database } from '../../db/database.ts';
import type { Homes } from '../homes/homes.ts';
import type { Hubs } from '../hubs/hubs.ts';
import { runAsOwner } from '../people/owner-transaction.ts';
import type { MemberKey } from '../people/queries.ts';

/** Makes the hub forget its home. The same transaction must detach it from that home. */
export async function releaseHub(transaction: Database, hubs: Hubs, serial: string) {
  await hubs.advanceEpoch(transaction, serial);
  await transaction
    .updateTable('hubs')
    .set({ gateways: '[]' })
    .where('serial', '=', serial)
    .execute();
}

/** Devices keep their settings and history if the new hub lists them under the same addresses. */
export function replaceHub(
  { homes, hubs }: { homes: Homes; hubs: Hubs },
  owner: MemberKey,
  claim: HubClaim,
): Promise<void> {
  return homes.claimHub(owner.userId, claim, (claimTransaction, hubSerial) =>
    runAsOwner(claimTransaction, owner, async (transaction, home) => {
      await releaseHub(transaction, hubs, home.hubSerial);
      await transaction.updateTable('homes').set({ hubSerial }).where('id', '=', home.id).execute();
    }),
  );
}
