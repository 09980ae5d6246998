import { TOPICS } from '@home-energy/core/api/topics';
import { SECOND_MS } from '@home-energy/core/durations';
import type { Database } from '../../db/database.ts';
import { runAfterCommit, runTransaction } from '../../db/transaction.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createTaskQueue } from '../../runtime/task-queue.ts';
import type { Automations } from '../automations/automations.ts';
import type { HomeRow } from '../homes/tables.ts';
import type { Hubs } from '../hubs/hubs.ts';
import type { Live } from '../live/live.ts';
import type { Members } from '../people/members.ts';
import { runAsOwner } from '../people/owner-transaction.ts';
import { listMembers, type MemberKey } from '../people/queries.ts';
import type { Away } from '../routines/away.ts';
import type { Runs } from '../runs/runs.ts';
import { eraseTables, HISTORY_TABLES, RULE_TABLES } from './erasure.ts';
import { listConcernedUserIds } from './queries.ts';

/** A reset that a crash interrupted resumes after this long. */
export const RESET_LEASE_MS = 30 * SECOND_MS;

interface Dependencies {
  automations: Automations;
  away: Away;
  hubs: Hubs;
  live: Live;
  members: Members;
  runs: Runs;
}

/** A reset takes two transactions: one stops the home at once, and a task erases its history. */
export function createResets(runtime: Runtime, dependencies: Dependencies) {
  const { db } = runtime;
  const { automations, away, hubs, live, members, runs } = dependencies;

  async function eraseRules(transaction: Database, homeId: string) {
    await automations.deleteAutomationsOfHome(transaction, homeId);
    await eraseTables(transaction, homeId, RULE_TABLES);
    await away.deleteCalendar(transaction, homeId);
    await runs.deleteRunsOfHome(transaction, homeId);
  }

  async function finishReset(transaction: Database, homeId: string) {
    // Locks the home. Others see the new status only once everything is erased.
    const { numUpdatedRows } = await transaction
      .updateTable('homes')
      .set((eb) => ({ status: 'active', resetCount: eb('resetCount', '+', 1) }))
      .where((eb) => eb.and({ id: homeId, status: 'resetting' }))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;

    // Again, for the requests that were already past the access check when the reset began.
    await eraseRules(transaction, homeId);
    await eraseTables(transaction, homeId, HISTORY_TABLES);
    runAfterCommit(transaction, () => live.publishChange(homeId, TOPICS));
  }

  const finishQueue = createTaskQueue<{ homeId: string }>(runtime, {
    kind: 'finish-reset',
    leaseMs: RESET_LEASE_MS,
    concurrency: 2,
    runTask: ({ homeId }) => runTransaction(db, (transaction) => finishReset(transaction, homeId)),
  });

  async function beginReset(transaction: Database, lockedHome: HomeRow) {
    const homeId = lockedHome.id;
    for (const userId of await listConcernedUserIds(transaction, homeId)) {
      live.recheckAccess(transaction, userId);
    }
    await transaction
      .updateTable('homes')
      .set('status', 'resetting')
      .where('id', '=', homeId)
      .execute();
    await transaction
      .deleteFrom('memberships')
      .where('homeId', '=', homeId)
      .where('role', '<>', 'owner')
      .execute();
    await eraseRules(transaction, homeId);
    await hubs.advanceEpoch(transaction, lockedHome.hubSerial);
    await finishQueue.schedule(transaction, { homeId }, { homeId });
  }

  function resetHome(owner: MemberKey) {
    return runAsOwner(db, owner, async (transaction, home) => {
      for (const { userId, role } of await listMembers(transaction, home.id)) {
        const event = role === 'owner' ? 'reset' : 'removed-by-reset';
        await members.mailMember(transaction, { event, userId, homeName: home.name });
      }
      await beginReset(transaction, home);
    });
  }

  return { resetHome, beginReset };
}

export type Resets = ReturnType<typeof createResets>;
