import {
  MAX_SCENARIOS_PER_HOME,
  type Scenario,
  type ScenarioDraft,
} from '@home-energy/core/api/scenarios';
import { toNameKey } from '@home-energy/core/model/names';
import type { Run } from '@home-energy/core/model/run';
import { createStep } from '@home-energy/core/rules/automations/steps';
import { translateConstraints } from '../../db/constraints.ts';
import type { Database } from '../../db/database.ts';
import { runAfterCommit, runTransaction } from '../../db/transaction.ts';
import { ApiError, requireFound } from '../../http/api-error.ts';
import { createEvent, createTransactionHook } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { deleteHomeRow, lockHome, requireCapacity } from '../homes/queries.ts';
import { getHubStatus } from '../hubs/queries.ts';
import { selectRuns } from '../runs/queries.ts';
import { toRun } from '../runs/run-rows.ts';
import type { Runs } from '../runs/runs.ts';
import { getScenario } from './queries.ts';
import { listActionErrors, loadDeviceRows, requireNoFieldErrors } from './validation.ts';

interface ScenarioKey {
  homeId: string;
  id: string;
}

const reportInvalidField = translateConstraints({
  scenarios_name_unique: { path: 'name', code: 'name-taken' },
});

async function buildValidatedRow(transaction: Database, homeId: string, draft: ScenarioDraft) {
  requireNoFieldErrors(listActionErrors(draft.actions, await loadDeviceRows(transaction, homeId)));
  return {
    ...draft,
    homeId,
    nameKey: toNameKey(draft.name),
    actions: JSON.stringify(draft.actions),
  };
}

export function createScenarios(runtime: Runtime, { runs }: { runs: Runs }) {
  const { db, clock } = runtime;
  const updated = createEvent<ScenarioKey>(runtime, 'scenario updated');
  const deleteHook = createTransactionHook<ScenarioKey>();

  function createScenario(homeId: string, draft: ScenarioDraft): Promise<Scenario> {
    return runTransaction(db, async (transaction) => {
      await requireCapacity(transaction, homeId, 'scenarios', MAX_SCENARIOS_PER_HOME);
      const row = await transaction
        .insertInto('scenarios')
        .values(await buildValidatedRow(transaction, homeId, draft))
        .returningAll()
        .executeTakeFirstOrThrow()
        .catch(reportInvalidField);
      return { ...row, lastRun: null };
    });
  }

  function updateScenario(homeId: string, id: string, draft: ScenarioDraft): Promise<Scenario> {
    return runTransaction(db, async (transaction) => {
      await lockHome(transaction, homeId);
      await transaction
        .updateTable('scenarios')
        .set(await buildValidatedRow(transaction, homeId, draft))
        .where((eb) => eb.and({ homeId, id }))
        .execute()
        .catch(reportInvalidField);
      await runs.cancelRunsOf(transaction, homeId, id);
      runAfterCommit(transaction, () => updated.emit({ homeId, id }));
      return getScenario(transaction, homeId, id);
    });
  }

  async function starScenario(homeId: string, id: string, favourite: boolean): Promise<void> {
    const update = db
      .updateTable('scenarios')
      .set({ favourite })
      .where((eb) => eb.and({ homeId, id }));
    requireFound(await update.returning('id').executeTakeFirst(), 'scenarioId');
  }

  function deleteScenario(homeId: string, id: string): Promise<void> {
    return runTransaction(db, async (transaction) => {
      await lockHome(transaction, homeId);
      await deleteHook.run(transaction, { homeId, id });
      await deleteHomeRow(transaction, 'scenarios', { homeId, id }, 'scenarioId');
      await runs.cancelRunsOf(transaction, homeId, id);
    });
  }

  /** The run that a concurrent launch started. With none, a deletion or a reset came first. */
  async function getConflictingRun(homeId: string, id: string) {
    const run = await selectRuns(db, homeId)
      .where((eb) => eb.and({ scenarioId: id, exclusionKey: id }))
      .orderBy('sequence', 'desc')
      .limit(1)
      .executeTakeFirst();
    return requireFound(run, 'scenarioId');
  }

  async function launchScenario(homeId: string, id: string, userId: string): Promise<Run> {
    const [scenario, hub] = await Promise.all([
      getScenario(db, homeId, id),
      getHubStatus(db, homeId),
    ]);
    if (scenario.lastRun?.status === 'running') return scenario.lastRun;
    if (hub.offlineSince) {
      throw new ApiError('hub-unreachable', `The hub has been offline since ${hub.offlineSince}`);
    }
    const run = await runs.startRun({
      homeId,
      userId,
      source: { type: 'scenario', id, name: scenario.name },
      scenarioId: id,
      steps: scenario.actions.map(createStep),
      startMs: clock.nowMs(),
    });
    return toRun(run ?? (await getConflictingRun(homeId, id)));
  }

  return {
    createScenario,
    updateScenario,
    starScenario,
    deleteScenario,
    launchScenario,
    onUpdated: updated.subscribe,
    /** Runs before the row is deleted, while rules still refer to it. */
    onDelete: deleteHook.subscribe,
  };
}

export type Scenarios = ReturnType<typeof createScenarios>;
