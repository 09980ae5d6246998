import { normalizeHubCode, type HubClaim } from '@home-energy/core/api/homes';
import { MINUTE_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { createRateLimit } from '../../runtime/rate-limit.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Hubs } from '../hubs/hubs.ts';
import { hashClaimCode } from '../hubs/register-hub.ts';
import { selectHomesOfUser } from './queries.ts';

const CLAIM_RATE_LIMIT = { name: 'hub claim', maxAttempts: 10, windowMs: 15 * MINUTE_MS };
const MAX_TIME_SINCE_RESTART_MS = 15 * MINUTE_MS;

/** A wrong serial, a wrong code and a hub that is taken all get the same answer. */
async function lockUnclaimedHub(transaction: Database, { hubSerial, claimCode }: HubClaim) {
  const refusal = new ApiError('invalid-claim', 'hubSerial and claimCode match no unclaimed hub');
  const hub = await transaction
    .selectFrom('hubs')
    .select(['serial', 'epoch', 'startedAt'])
    .where('serialKey', '=', normalizeHubCode(hubSerial))
    .where('claimCodeHash', '=', hashClaimCode(claimCode))
    .forUpdate()
    .executeTakeFirstOrThrow(() => refusal);
  const existingHome = await transaction
    .selectFrom('homes')
    .select('id')
    .where('hubSerial', '=', hub.serial)
    .executeTakeFirst();
  if (existingHome) throw refusal;
  return hub;
}

export function createHubClaims(runtime: Runtime, hubs: Hubs) {
  const { db, clock } = runtime;
  const claimLimit = createRateLimit(runtime, CLAIM_RATE_LIMIT);

  /** Earlier owners know the code, so a released hub also needs proof of being within reach. */
  function requireRecentRestart(startedAt: string | null) {
    if (!startedAt || Date.parse(startedAt) < clock.nowMs() - MAX_TIME_SINCE_RESTART_MS) {
      throw new ApiError('hub-restart-required', 'The hub has not restarted in the last 15 min');
    }
  }

  /** Checks a claim, then has `attachHub` give the hub to a home in the same transaction. */
  async function claimHub<Result>(
    userId: string,
    claim: HubClaim,
    attachHub: (transaction: Database, serial: string) => Promise<Result>,
  ): Promise<Result> {
    await claimLimit.consumeAttempt(userId);
    return runTransaction(db, async (transaction) => {
      const { serial, epoch, startedAt } = await lockUnclaimedHub(transaction, claim);
      if (epoch > 0) requireRecentRestart(startedAt);
      await hubs.advanceEpoch(transaction, serial);
      // For its new home, an outage starts now.
      await transaction
        .updateTable('hubs')
        .set({ offlineSince: toTimestamp(clock.nowMs()) })
        .where('serial', '=', serial)
        .where('offlineSince', 'is not', null)
        .execute();
      return attachHub(transaction, serial);
    });
  }

  return { claimHub };
}

/** Reading a mistyped address's mail is not enough to take over a home: that needs its hub. */
export async function requireClaimCodeOfAnyHome(
  transaction: Database,
  { userId, claimCode }: { userId: string; claimCode: string | undefined },
): Promise<void> {
  const hubs = await selectHomesOfUser(transaction, userId)
    .innerJoin('hubs', 'hubs.serial', 'homes.hubSerial')
    .select('claimCodeHash')
    .execute();
  if (hubs.length === 0) return;
  if (!claimCode) throw ApiError.atField('claimCode', 'claim-code-required');
  if (!hubs.some(({ claimCodeHash }) => claimCodeHash === hashClaimCode(claimCode))) {
    throw ApiError.atField('claimCode', 'invalid-claim');
  }
}
