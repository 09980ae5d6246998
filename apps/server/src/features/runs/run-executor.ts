import { isDeepStrictEqual } from 'node:util';
import type { Topic } from '@home-energy/core/api/topics';
import { SECOND_MS } from '@home-energy/core/durations';
import type { RunStatus } from '@home-energy/core/model/run';
import type { Step } from '@home-energy/core/rules/automations/steps';
import { revealsPower } from '@home-energy/core/rules/automations/visibility';
import { runTransaction } from '../../db/transaction.ts';
import { createDueWorker } from '../../runtime/due-worker.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Commands } from '../commands/commands.ts';
import type { Live } from '../live/live.ts';
import type { Notices } from '../notices/notices.ts';
import { coalesceCalls } from './coalesce-calls.ts';
import { createIncidents, findIncidentNotice } from './incidents.ts';
import { ignoreRefusal, listNewlyOwedSteps, type OwedCommands } from './owed-commands.ts';
import { claimDueRunIds, deleteUnansweredCommands, findEarliestDueAt } from './queries.ts';
import { toCommandCause, toRun } from './run-rows.ts';
import type { RunProgress, RunStatements } from './run-statements.ts';
import {
  applyAnswer,
  isUnsettled,
  planTransition,
  replaceSteps,
  type RunTransition,
} from './run-transitions.ts';
import type { RunRow } from './tables.ts';

const CLAIM = { leaseMs: 5 * SECOND_MS, limit: 200 };

interface Dependencies {
  statements: RunStatements;
  owedCommands: OwedCommands;
  commands: Commands;
  notices: Notices;
  live: Live;
}

/** Moves stored runs forward. Any process may do so at any time: the run's version arbitrates. */
export function createRunExecutor(runtime: Runtime, dependencies: Dependencies) {
  const { db, clock, supervisor } = runtime;
  const { statements, owedCommands, commands, notices, live } = dependencies;
  const { reportIncident } = createIncidents(runtime, notices);

  /** Logs the commands of `steps`, and returns a function that relays them in order. */
  async function prepareSteps(run: RunRow, steps: Step[]): Promise<() => void> {
    const { id: runId, homeId, userId } = run;
    const cause = { ...toCommandCause(run), runId };
    const requests = steps.flatMap(({ action, delivery }) =>
      delivery ? [{ ...action, homeId, userId, cause, requestId: delivery.requestId }] : [],
    );
    const preparedCommands = await Promise.all(
      requests.map((request) => commands.prepareCommand(request).catch(ignoreRefusal)),
    );
    return () => preparedCommands.forEach((prepared) => prepared?.relayCommand());
  }

  /** Call it after each committed write of a run. */
  function announceRun(run: RunRow, previousStatus?: RunStatus) {
    if (run.dueAt) worker.wakeAt(Date.parse(run.dueAt));
    live.publishToHome(run.homeId, { type: 'run', run: toRun(run) });
    if (run.status === previousStatus) return;
    const topics: Topic[] = ['activity'];
    if (run.scenarioId) topics.push('scenarios');
    if (run.source.type === 'automation') topics.push('automations');
    if (run.source.type === 'routine') topics.push('calendar');
    live.publishToHome(run.homeId, {
      type: 'changed',
      topics,
      revealsPower: revealsPower(run.source),
    });
  }

  /** Resolves to false if the run has changed since `stored` was read. */
  async function storeTransition(
    stored: RunProgress,
    { run, interruptedRequestIds }: RunTransition,
  ) {
    const notice = findIncidentNotice(stored, run);
    const owedSteps = listNewlyOwedSteps(stored.steps, run.steps);
    const needsTransaction = notice || owedSteps.length > 0 || interruptedRequestIds.length > 0;
    if (!needsTransaction) return (await statements.updateRun(run)) !== undefined;

    return runTransaction(db, async (transaction) => {
      if (!(await statements.updateRun(run, transaction))) return false;
      await deleteUnansweredCommands(transaction, run.homeId, interruptedRequestIds);
      await owedCommands.addSteps(transaction, run, owedSteps);
      if (notice) await reportIncident(transaction, run, notice);
      return true;
    });
  }

  async function planNextVersion(stored: RunProgress): Promise<RunTransition> {
    const { outcomes, previousResult, ...row } = stored;
    const steps = row.steps.map((step) => applyAnswer(step, outcomes));
    const run = replaceSteps({ ...row, version: row.version + 1 }, steps, clock.nowMs());
    if (!steps.some(isUnsettled)) return { run, stepsToRelay: [], interruptedRequestIds: [] };
    return planTransition(run, outcomes, await statements.loadSnapshot(run), clock.nowMs());
  }

  async function applyNextTransition(id: string): Promise<void> {
    const stored = await statements.loadProgress({ id });
    if (!stored) return;
    const transition = await planNextVersion(stored);
    const { run, stepsToRelay } = transition;
    if (run.dueAt === stored.dueAt && isDeepStrictEqual(run.steps, stored.steps)) return;
    if (!(await storeTransition(stored, transition))) return applyNextTransition(id);
    announceRun(run, stored.status);
    const relaySteps = await prepareSteps(run, stepsToRelay);
    relaySteps();
  }

  const advanceRun = coalesceCalls((id) =>
    supervisor.runInBackground('advance run', () => applyNextTransition(id)),
  );

  const worker = createDueWorker(runtime, {
    name: 'runs',
    async runPass() {
      const runIds = await claimDueRunIds(db, { ...CLAIM, nowMs: clock.nowMs() });
      await Promise.all(runIds.map(advanceRun));
      return findEarliestDueAt(db, 'runs');
    },
  });

  commands.onFinished(({ cause }) => cause.runId && advanceRun(cause.runId));

  return { advanceRun, announceRun, prepareSteps };
}

export type RunExecutor = ReturnType<typeof createRunExecutor>;
