import { MINUTE_MS } from '@home-energy/core/durations';
import type { Condition } from '@home-energy/core/model/automation';
import { MAX_LATENESS_MS, type SkipReason } from '@home-energy/core/model/run';
import { listLoopMembers } from '@home-energy/core/rules/automations/causes';
import { findUnmetCondition } from '@home-energy/core/rules/automations/conditions';
import type { HomeReadings } from '@home-energy/core/rules/automations/readings';
import { createCatchUpStep, createStep } from '@home-energy/core/rules/automations/steps';
import { runTransaction } from '../../db/transaction.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Notices } from '../notices/notices.ts';
import type { RunRequest } from '../runs/run-rows.ts';
import type { Runs } from '../runs/runs.ts';
import type { ScheduledRun } from '../runs/schedule-worker.ts';
import { loadCurrentRate } from '../tariffs/load-pricing.ts';
import type { Automations } from './automations.ts';
import type { TriggerFiring } from './home-monitor.ts';
import type { RunnableAutomation } from './queries.ts';
import { createSlidingWindow } from './sliding-window.ts';

const MAX_RUNS_PER_MINUTE = 30;

interface Dependencies {
  automations: Automations;
  runs: Runs;
  notices: Notices;
}

function buildRunRequest(automation: RunnableAutomation, startMs: number): RunRequest {
  const { id, homeId, name, trigger, scenarioId, actions } = automation;
  const source = { type: 'automation', id, name, trigger } as const;
  const steps = actions.map(createStep);
  return { homeId, source, scenarioId, steps, startMs, automationChain: [id] };
}

/** Turns a trigger that has fired into a run, or into a skip with its reason. */
export function createAutomationLauncher(
  { db, clock }: Runtime,
  { automations, runs, notices }: Dependencies,
) {
  const recentRuns = createSlidingWindow(clock, MINUTE_MS);
  const recentSkips = createSlidingWindow(clock, MINUTE_MS);

  async function checkConditions(
    automation: RunnableAutomation,
    { devicesById, power }: HomeReadings,
  ): Promise<Condition | null> {
    const { homeId, timezone, coordinates, away, conditions } = automation;
    const nowMs = clock.nowMs();
    const needsRate = conditions.some(({ type }) => type === 'tariff-band');
    const rate = needsRate ? await loadCurrentRate(db, { id: homeId, timezone }, nowMs) : null;
    const tariffBand = rate?.band ?? null;
    const context = { nowMs, timezone, coordinates, away, tariffBand, devicesById, power };
    return findUnmetCondition(automation, context);
  }

  /** Tells the household once, until one of the automations is edited. */
  function reportLoop(homeId: string, automationIds: string[]) {
    return runTransaction(db, async (transaction) => {
      const members = await transaction
        .selectFrom('automations')
        .select(['name', 'isLoopReported'])
        .where('id', 'in', automationIds)
        .orderBy('nameKey')
        .forUpdate()
        .execute();
      if (members.every(({ isLoopReported }) => isLoopReported)) return;
      const update = transaction.updateTable('automations').set({ isLoopReported: true });
      await update.where('id', 'in', automationIds).execute();
      const automationNames = members.map(({ name }) => name);
      await notices.alertHome(transaction, homeId, { type: 'automation-loop', automationNames });
    });
  }

  function pauseAutomation(automation: RunnableAutomation) {
    const { homeId, id: automationId, name: automationName } = automation;
    return runTransaction(db, async (transaction) => {
      await automations.disableAutomation(transaction, automation, 'too-frequent');
      await notices.alertHome(transaction, homeId, {
        type: 'automation-paused',
        automationId,
        automationName,
      });
    });
  }

  async function launchOnChange({ automation, firing, automationChain, home }: TriggerFiring) {
    const { id, homeId, revision, actions } = automation;
    const request = buildRunRequest(automation, clock.nowMs());
    request.automationChain = [...automationChain, id];
    if (firing === 'catch-up') request.steps = actions.map(createCatchUpStep);

    // A chattering sensor must not fill the log.
    async function skipRun(reason: SkipReason, unmetCondition?: Condition) {
      if (recentSkips.countEvent(id) > MAX_RUNS_PER_MINUTE) return;
      await runs.recordSkippedRun(request, reason, unmetCondition);
    }

    const loopIds = listLoopMembers(automationChain, id);
    if (loopIds.length === 1) return skipRun('own-change');
    const unmetCondition = await checkConditions(automation, home);
    if (unmetCondition) return skipRun('condition-not-met', unmetCondition);
    if (request.steps.every(({ status }) => status === 'skipped'))
      return skipRun('changed-while-offline');
    if (loopIds.length > 1) {
      await reportLoop(homeId, loopIds);
      return skipRun('loop');
    }

    const runCount = recentRuns.countEvent(`${id}:${revision}`);
    if (runCount <= MAX_RUNS_PER_MINUTE) return runs.startRunOrRecordSkip(request, home);
    if (runCount === MAX_RUNS_PER_MINUTE + 1) await pauseAutomation(automation);
    return skipRun('too-frequent');
  }

  async function launchOnSchedule(
    automation: RunnableAutomation,
    scheduledRun: ScheduledRun,
    readings: HomeReadings,
  ) {
    const request = { ...buildRunRequest(automation, scheduledRun.startMs), ...scheduledRun };
    if (clock.nowMs() - request.startMs > MAX_LATENESS_MS)
      return runs.recordSkippedRun(request, 'missed');
    const unmetCondition = await checkConditions(automation, readings);
    if (unmetCondition) return runs.recordSkippedRun(request, 'condition-not-met', unmetCondition);
    return runs.startRunOrRecordSkip(request);
  }

  return { launchOnChange, launchOnSchedule };
}
