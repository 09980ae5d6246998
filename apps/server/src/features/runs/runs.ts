import { ACTIVITY_RETENTION_DAYS } from '@home-energy/core/api/activity';
import { DAY_MS } from '@home-energy/core/durations';
import type { Condition } from '@home-energy/core/model/automation';
import type { SkipReason } from '@home-energy/core/model/run';
import { toTimestamp } from '@home-energy/core/rules/time';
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
import { deleteUnansweredCommands, selectRunsInProgress } from './queries.ts';
import { createRunExecutor } from './run-executor.ts';
import { buildRunRow, listRequestIds, type RunRequest } from './run-rows.ts';
import { defineRunStatements, type HomeSnapshot } from './run-statements.ts';
import { isUnsettled, planFirstTransition } from './run-transitions.ts';
import type { RunRow } from './tables.ts';

interface Dependencies {
  commands: Commands;
  devices: Devices;
  notices: Notices;
  live: Live;
}

function getNextStepDueMs(run: RunRow): number {
  return Date.parse(run.steps.find(isUnsettled)?.dueAt ?? run.startedAt);
}

/** Every launch of a scenario, automation or routine is a stored run with a result per step. */
export function createRuns(runtime: Runtime, { commands, devices, notices, live }: Dependencies) {
  const { db, clock, hasHomeRows } = runtime;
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

  /**
   * Resolves to undefined if the same run is already in progress, or the home is being reset.
   * The owner of a home may pass `ownerSnapshot`, which counts only while it still has the hub.
   */
  async function startRun(
    request: RunRequest,
    ownerSnapshot?: HomeSnapshot,
  ): Promise<RunRow | undefined> {
    const snapshot = ownerSnapshot ?? (await statements.loadSnapshot(request));
    const { run, stepsToRelay } = planFirstTransition(
      buildRunRow(request),
      snapshot,
      clock.nowMs(),
    );
    // Both writes are under way at once, and nothing reaches the hub until both are committed.
    const [insertedRow, relaySteps] = await Promise.all([
      statements.insertRun({ ...run, connectionNumber: ownerSnapshot?.connectionNumber }),
      executor.prepareSteps(run, stepsToRelay),
    ]);
    if (!insertedRow) {
      await deleteUnansweredCommands(db, run.homeId, listRequestIds(stepsToRelay));
      return undefined;
    }
    relaySteps();
    executor.announceRun(run);
    // The hub may have come back, and resumed its runs, just before this one was stored.
    if (snapshot.connectionNumber === null) await executor.advanceRun(run.id);
    return run;
  }

  /** For a run that must be stored with other changes. It starts once they are committed. */
  async function enqueueRun(transaction: Database, request: RunRequest): Promise<void> {
    const run = { ...buildRunRow(request), dueAt: toTimestamp(request.startMs) };
    if (!(await statements.insertRun(run, transaction))) return;
    runAfterCommit(transaction, () => executor.announceRun(run));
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

  async function startRunOrRecordSkip(request: RunRequest): Promise<void> {
    const run = await startRun(request);
    if (!run) await recordSkippedRun(request, 'already-running');
  }

  // Oldest first, so that each device ends in the state that it would have had without the outage.
  devices.onHubSynchronized(async ({ homeId }) => {
    const [hasOwedCommands, hasRuns] = await Promise.all([
      hasHomeRows(homeId, 'owedCommands'),
      hasHomeRows(homeId, 'runsInProgress'),
    ]);
    if (hasOwedCommands) await owedCommands.retryCommands({ homeId });
    if (!hasRuns) return;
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
    enqueueRun,
    startRunOrRecordSkip,
    recordSkippedRun,
    retryOwedCommands: owedCommands.retryCommands,
    ...createCancellation(runtime, { statements, owedCommands, executor }),
  };
}

export type Runs = ReturnType<typeof createRuns>;
