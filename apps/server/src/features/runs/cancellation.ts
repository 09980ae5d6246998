import { cancelSteps, findUnmatchedOn, type Step } from '@home-energy/core/rules/automations/steps';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.ts';
import { runAfterCommit, runTransaction } from '../../db/transaction.ts';
import { requireFound } from '../../http/api-error.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { OwedCommands } from './owed-commands.ts';
import { deleteQueuedCommands, selectRuns, selectRunsInProgress } from './queries.ts';
import type { RunExecutor } from './run-executor.ts';
import { listRequestIds } from './run-rows.ts';
import type { RunStatements } from './run-statements.ts';
import { replaceSteps } from './run-transitions.ts';
import type { RunRow } from './tables.ts';

interface Dependencies {
  statements: RunStatements;
  owedCommands: OwedCommands;
  executor: RunExecutor;
}

const setsMode = sql<boolean>`steps->0 ? 'slotEndMs'`;

/** Takes back the steps that wait for the RTS radio, so that they can be cancelled too. */
async function withdrawQueuedSteps(
  transaction: Database,
  run: RunRow,
  nowMs: number,
): Promise<Step[]> {
  const { homeId, steps } = run;
  const requestIds = listRequestIds(steps);
  const withdrawnIds = await deleteQueuedCommands(transaction, { homeId, requestIds, nowMs });
  return steps.map((step) => {
    const isWithdrawn = step.delivery && withdrawnIds.includes(step.delivery.requestId);
    return isWithdrawn ? { ...step, status: 'waiting', sentAt: null } : step;
  });
}

// An unanswered "off" counts too, because a reset deletes the run that would have repeated it.
function isOwedOnCancel(step: Step, index: number, steps: Step[]): boolean {
  if (step.reason === 'sent-early') return true;
  return step.status === 'sent' && findUnmatchedOn(step, steps.slice(0, index)) !== null;
}

export function createCancellation({ db, clock }: Runtime, dependencies: Dependencies) {
  const { statements, owedCommands, executor } = dependencies;

  async function cancelLockedRun(transaction: Database, stored: RunRow): Promise<RunRow> {
    const nowMs = clock.nowMs();
    const steps = cancelSteps(await withdrawQueuedSteps(transaction, stored, nowMs), nowMs);
    const run = replaceSteps(
      { ...stored, status: 'cancelled', version: stored.version + 1 },
      steps,
      nowMs,
    );
    await statements.updateRun(run, transaction);
    await owedCommands.addSteps(transaction, run, steps.filter(isOwedOnCancel));
    runAfterCommit(transaction, () => executor.announceRun(run));
    return run;
  }

  /** A run that has already ended is returned as it is. */
  function cancelRun(homeId: string, runId: string): Promise<RunRow> {
    return runTransaction(db, async (transaction) => {
      const query = selectRuns(transaction, homeId).where('id', '=', runId).forUpdate();
      const run = requireFound(await query.executeTakeFirst(), 'runId');
      return run.status === 'running' ? cancelLockedRun(transaction, run) : run;
    });
  }

  async function cancelRunsWhere(
    transaction: Database,
    homeId: string,
    condition: Expression<SqlBool>,
  ) {
    const query = selectRunsInProgress(transaction, homeId).where(condition).forUpdate();
    for (const run of await query.execute()) await cancelLockedRun(transaction, run);
  }

  /**
   * Cancels the runs that a rule started, or that carry out a scenario. A thermostat mode stays: it
   * waits only because of an outage, without which it would have been set before the edit.
   */
  function cancelRunsOf(transaction: Database, homeId: string, sourceId: string) {
    const condition = sql<boolean>`${sourceId} IN (source_id, scenario_id) AND NOT ${setsMode}`;
    return cancelRunsWhere(transaction, homeId, condition);
  }

  /** Drops every thermostat mode that has yet to reach its device. */
  async function cancelModes(transaction: Database, homeId: string) {
    await cancelRunsWhere(transaction, homeId, setsMode);
    const owedModes = transaction.deleteFrom('owedCommands').where('expiresAt', 'is not', null);
    await owedModes.where('homeId', '=', homeId).execute();
  }

  async function cancelRunsOfHome(transaction: Database, homeId: string) {
    await cancelRunsWhere(transaction, homeId, sql.lit(true));
    await cancelModes(transaction, homeId);
  }

  /** For a reset. Owed "off"s still go out, without the names and people that the reset erases. */
  async function deleteRunsOfHome(transaction: Database, homeId: string) {
    await cancelRunsOfHome(transaction, homeId);
    // A run that was stored since the query above must stay, or its "off" would be lost.
    const endedRuns = transaction.deleteFrom('runs').where('status', '<>', 'running');
    await endedRuns.where('homeId', '=', homeId).execute();
    await transaction
      .updateTable('owedCommands')
      .set({ userId: null, cause: sql`jsonb_build_object('type', cause->'type')` })
      .where('homeId', '=', homeId)
      .execute();
  }

  return { cancelRun, cancelRunsOf, cancelModes, cancelRunsOfHome, deleteRunsOfHome };
}
