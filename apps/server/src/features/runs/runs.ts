import { ACTIVITY_RETENTION_DAYS } from '@home-energy/core/api/activity';
import { DAY_MS } from '@home-energy/core/durations';
import type { Condition } from '@home-energy/core/model/automation';
import type { SkipReason } from '@home-energy/core/model/run';
import type { Database } from '../../db/database.ts';
import { runAfterCommit } from '../../db/transaction.ts';
import { schedulePruning } from '../../runtime/pruning.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Commands } from '../commands/commands.ts';
import type { Devices } from '../devices/devices.ts';
import type { Live } from '../live/live.ts';
import type { Notices } from '../notices/notices.ts';
import { createCancellation } from './cancellation.ts';
import { createOwedCommands } from './owed-commands.ts';
import { selectRunsInProgress } from './queries.ts';
import { createRunExecutor } from './run-executor.ts';
import { buildRunRow, type RunRequest } from './run-rows.ts';
import { defineRunStatements, type HomeSnapshot } from './run-statements.ts';
import { isUnsettled, planTransition, type RunTransition } from './run-transitions.ts';
import type { RunRow } from './tables.ts';

interface Dependencies {
  commands: Commands;
  devices: Devices;
  notices: Notices;
  live: Live;
}

interface StartOptions {
  transaction?: Database;
  /** Saves a query, for a caller that has the home in memory. */
  snapshot?: HomeSnapshot;
}

function getNextStepDueMs(run: RunRow): number {
  return Date.parse(run.steps.find(isUnsettled)?.dueAt ?? run.startedAt);
}

/** Every launch of a scenario, automation or routine is a stored run with a result per step. */
export function createRuns(runtime: Runtime, { commands, devices, notices, live }: Dependencies) {
  const { db, clock, supervisor } = runtime;
  const statements = defineRunStatements(runtime);
  const owedCommands = createOwedCommands(runtime, commands);
  const executor = createRunExecutor(runtime, {
    statements,
    owedCommands,
    commands,
    notices,
    live,
  });
  schedulePruning(runtime, 'runs', 'startedAt', ACTIVITY_RETENTION_DAYS * DAY_MS);

  async function executeFirstSteps({ run, stepsToRelay }: RunTransition) {
    const relay = executor.relaySteps(run, stepsToRelay);
    executor.announceRun(run);
    await relay;
    // The hub may have come back, and resumed its runs, just before this one was stored.
    if (run.steps.some(({ reason }) => reason === 'hub-offline')) await executor.advanceRun(run.id);
  }

  /** Resolves to undefined if the same run is already in progress, or the home is being reset. */
  async function startRun(
    request: RunRequest,
    options: StartOptions = {},
  ): Promise<RunRow | undefined> {
    const { transaction = db } = options;
    const snapshot = options.snapshot ?? (await statements.loadSnapshot(request, transaction));
    const transition = planTransition(buildRunRow(request), [], snapshot, clock.nowMs());
    if (transition.run.status === 'failed') {
      // Left for the executor to finish, which raises the alert in the same transaction.
      transition.run = { ...transition.run, status: 'running', dueAt: transition.run.startedAt };
    }
    if (!(await statements.insertRun(transition.run, transaction))) return undefined;
    runAfterCommit(transaction, () =>
      supervisor.runInBackground('start run', () => executeFirstSteps(transition)),
    );
    return transition.run;
  }

  async function recordSkippedRun(
    request: RunRequest,
    skipReason: SkipReason,
    unmetCondition: Condition | null = null,
  ): Promise<void> {
    const run: RunRow = {
      ...buildRunRow(request),
      status: 'skipped',
      skipReason,
      unmetCondition,
      steps: request.steps.map((step) => ({ ...step, status: 'skipped' })),
    };
    if (await statements.insertRun(run)) executor.announceRun(run);
  }

  async function startRunOrRecordSkip(request: RunRequest, snapshot?: HomeSnapshot): Promise<void> {
    const run = await startRun(request, { snapshot });
    if (!run) await recordSkippedRun(request, 'already-running');
  }

  // Oldest first, so that each device ends in the state that it would have had without the outage.
  devices.onHubSynchronized(async ({ homeId }) => {
    await owedCommands.retryCommands({ homeId });
    const runs = await selectRunsInProgress(db, homeId).execute();
    runs.sort((first, second) => getNextStepDueMs(first) - getNextStepDueMs(second));
    for (const run of runs) await executor.advanceRun(run.id);
  });

  devices.onStatusReported(async ({ homeId, previous, current }) => {
    const hasReturned = current.reachable && !previous.reachable;
    if (hasReturned) await owedCommands.retryCommands({ homeId, deviceId: current.id });
  });

  return {
    startRun,
    startRunOrRecordSkip,
    recordSkippedRun,
    ...createCancellation(runtime, { statements, owedCommands, executor }),
  };
}

export type Runs = ReturnType<typeof createRuns>;
