import type { Database } from '../../db/database.ts';
import { runAfterCommit, runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Accounts } from '../accounts/accounts.ts';
import type { UserRow } from '../accounts/tables.ts';
import { selectHomesOfUser } from '../homes/queries.ts';
import type { HomeRow } from '../homes/tables.ts';
import type { Hubs } from '../hubs/hubs.ts';
import type { Live } from '../live/live.ts';
import type { Members } from '../people/members.ts';
import { runAsOwner } from '../people/owner-transaction.ts';
import { listMembers } from '../people/queries.ts';
import type { Runs } from '../runs/runs.ts';
import { eraseTables, HISTORY_TABLES } from './erasure.ts';
import { requireSwitchOffsDelivered } from './final-switch-offs.ts';
import { releaseHub } from './hub-replacement.ts';
import { listConcernedUserIds } from './queries.ts';

interface Dependencies {
  accounts: Accounts;
  hubs: Hubs;
  live: Live;
  members: Members;
  runs: Runs;
}

/** In the order of their ids, so that two deletions cannot deadlock. */
function lockHomesOfUser(transaction: Database, userId: string) {
  return selectHomesOfUser(transaction, userId)
    .orderBy('homes.id')
    .forNoKeyUpdate('homes')
    .execute();
}

/** The homes that go with the account. Throws if one of them has another member. */
async function listHomesOwnedAlone(db: Database, userId: string): Promise<HomeRow[]> {
  const homes = await selectHomesOfUser(db, userId).where('role', '=', 'owner').execute();
  for (const home of homes) {
    const members = await listMembers(db, home.id);
    if (members.some(({ role }) => role === 'member')) {
      throw new ApiError('owns-shared-home', `Home ${home.id} has other members`, {
        details: { homeName: home.name },
      });
    }
  }
  return homes;
}

/** Foreign keys delete or anonymise the rows that name the user by id. These name the address. */
async function deleteRowsOfAddress(transaction: Database, { email, emailConfirmed }: UserRow) {
  await transaction.deleteFrom('mailChallenges').where('email', '=', email).execute();
  // Offers to an unconfirmed address may be meant for someone else.
  if (!emailConfirmed) return;
  await transaction
    .deleteFrom('memberships')
    .where((eb) => eb.and({ invitedEmail: email, state: 'invited' }))
    .execute();
  await transaction.deleteFrom('transfers').where('email', '=', email).execute();
}

export function createDeletions(runtime: Runtime, dependencies: Dependencies) {
  const { db } = runtime;
  const { accounts, hubs, live, members } = dependencies;

  async function deleteLockedHome(transaction: Database, home: HomeRow) {
    for (const { userId } of await listMembers(transaction, home.id)) {
      await members.mailMember(transaction, { event: 'deleted', userId, homeName: home.name });
    }
    for (const userId of await listConcernedUserIds(transaction, home.id)) {
      live.recheckAccess(transaction, userId);
    }
    // First, so that the cascade locks the devices only briefly: all homes' reports wait for them.
    await eraseTables(transaction, home.id, HISTORY_TABLES);
    await releaseHub(transaction, hubs, home.hubSerial);
    await transaction.deleteFrom('homes').where('id', '=', home.id).execute();
  }

  async function deleteHome(userId: string, home: Pick<HomeRow, 'id' | 'name'>) {
    await requireSwitchOffsDelivered(runtime, dependencies, home);
    await runAsOwner(db, { homeId: home.id, userId }, deleteLockedHome);
  }

  async function deleteAccount(userId: string, currentPassword: string) {
    const user = await accounts.credentials.requirePassword(userId, currentPassword);
    for (const home of await listHomesOwnedAlone(db, userId)) {
      await requireSwitchOffsDelivered(runtime, dependencies, home);
    }

    await runTransaction(db, async (transaction) => {
      for (const home of await lockHomesOfUser(transaction, userId)) {
        runAfterCommit(transaction, () => live.publishChange(home.id, ['people', 'activity']));
      }
      for (const home of await listHomesOwnedAlone(transaction, userId)) {
        await deleteLockedHome(transaction, home);
      }
      await deleteRowsOfAddress(transaction, user);
      await transaction.deleteFrom('users').where('id', '=', userId).execute();
      live.recheckAccess(transaction, userId);
    });
  }

  return { deleteHome, deleteAccount };
}

export type Deletions = ReturnType<typeof createDeletions>;
