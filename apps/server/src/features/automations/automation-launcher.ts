import { MINUTE_MS } from '@home-energy/core/durations';
import type { Action } from '@home-energy/core/model/action';
import type { Condition } from '@home-energy/core/model/automation';
import { MAX_LATENESS_MS } from '@home-energy/core/model/command';
import type { SkipReason } from '@home-energy/core/model/run';
import { listLoopMembers } from '@home-energy/core/rules/automations/causes';
import { findUnmetCondition } from '@home-energy/core/rules/automations/conditions';
import { skipIfWindowOpen } from '@home-energy/core/rules/automations/open-windows';
import type { HomeReadings } from '@home-energy/core/rules/automations/readings';
import {
  createCatchUpStep,
  createStep,
  type Step,
} from '@home-energy/core/rules/automations/steps';
import { readsPower } from '@home-energy/core/rules/automations/trigger-types';
import { createSetpointAction, findCurrentMode } from '@home-energy/core/rules/schedules/modes';
import type { Runtime } from '../../runtime/runtime.ts';
import { createSlidingWindow } from '../../runtime/sliding-window.ts';
import type { Notices } from '../notices/notices.ts';
import { loadCalendar } from '../routines/queries.ts';
import type { RunRequest } from '../runs/run-rows.ts';
import type { Runs } from '../runs/runs.ts';
import type { ScheduledRun } from '../runs/schedule-worker.ts';
import { loadCurrentRate } from '../tariffs/load-pricing.ts';
import type { Automations } from './automations.ts';
import type { TriggerFiring } from './home-monitor.ts';
import { listCalendarAutomations, type RunnableAutomation } from './queries.ts';
import { createRunawayAlerts } from './runaway-alerts.ts';

const MAX_RUNS_PER_MINUTE = 30;
/** Further skips are not logged, so that a faulty sensor cannot fill the activity log. */
const MAX_LOGGED_SKIPS_PER_MINUTE = 30;

interface Dependencies {
  automations: Automations;
  runs: Runs;
  notices: Notices;
}

async function checkConditions(
  { db, clock }: Runtime,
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

async function buildSteps(
  { db, clock }: Runtime,
  { homeId, timezone, actions, followsCalendar }: RunnableAutomation,
  { devicesById }: HomeReadings,
  toStep: (action: Action) => Step,
): Promise<Step[]> {
  if (!followsCalendar) return actions.map(toStep);
  const calendar = await loadCalendar(db, { id: homeId, timezone });
  const automations = await listCalendarAutomations(db, [homeId]);

  function applyCurrentMode(action: Action): Action {
    if (action.command !== 'set-setpoint') return action;
    const { deviceId: id, delaySec } = action;
    const mode = findCurrentMode(id, calendar, clock.nowMs());
    const traits = devicesById.get(id)?.traits;
    if (!mode || !traits) return action;
    return { ...createSetpointAction({ id, traits }, calendar.modeSetpoints[mode]), delaySec };
  }

  return actions
    .map((action) => toStep(applyCurrentMode(action)))
    .map((step) => skipIfWindowOpen(step, { automations, devicesById, power: null }));
}

function buildRunRequest(
  automation: RunnableAutomation,
  fields: Pick<RunRequest, 'id' | 'steps' | 'startMs' | 'automationChain'>,
): RunRequest {
  const { id, homeId, name, trigger, scenarioId } = automation;
  const revealsPower = readsPower(automation);
  const source = { type: 'automation', id, name, trigger, revealsPower } as const;
  return { homeId, scenarioId, source, ...fields };
}

/** Turns a trigger that has fired into a run, or into a skip with its reason. */
export function createAutomationLauncher(
  runtime: Runtime,
  { automations, runs, notices }: Dependencies,
) {
  const { clock } = runtime;
  const { reportLoop, pauseAutomation } = createRunawayAlerts(runtime, { automations, notices });
  const recentRuns = createSlidingWindow(clock, MINUTE_MS);
  const recentSkips = createSlidingWindow(clock, MINUTE_MS);

  async function launchOnChange(triggerFiring: TriggerFiring) {
    const { automation, firing, runId, automationChain, home } = triggerFiring;
    const { id, homeId, revision } = automation;
    const toStep = firing === 'catch-up' ? createCatchUpStep : createStep;
    const steps = await buildSteps(runtime, automation, home, toStep);
    const request = buildRunRequest(automation, {
      id: runId,
      steps,
      startMs: clock.nowMs(),
      automationChain: [...automationChain, id],
    });

    async function skipRun(reason: SkipReason, unmetCondition?: Condition) {
      if (recentSkips.addEvent(id) > MAX_LOGGED_SKIPS_PER_MINUTE) return;
      await runs.recordSkippedRun(request, reason, unmetCondition);
    }

    const loopIds = listLoopMembers(automationChain, id);
    if (loopIds.length === 1) return skipRun('own-change');
    const unmetCondition = await checkConditions(runtime, automation, home);
    if (unmetCondition) return skipRun('condition-not-met', unmetCondition);
    const hasNothingToCatchUp = steps.every(({ reason }) => reason === 'changed-while-offline');
    if (hasNothingToCatchUp) return skipRun('changed-while-offline');
    if (loopIds.length > 1) {
      await reportLoop(homeId, loopIds);
      return skipRun('loop');
    }

    // Counted before the start, so that a burst of reports cannot outrun the limit.
    const rateKey = `${id}:${revision}`;
    const runCount = recentRuns.addEvent(rateKey);
    if (runCount === MAX_RUNS_PER_MINUTE + 1) await pauseAutomation(automation);
    if (runCount > MAX_RUNS_PER_MINUTE) return skipRun('too-frequent');
    if (await runs.startRun(request, home)) return;
    recentRuns.removeLatestEvent(rateKey);
    return skipRun('already-running');
  }

  async function launchOnSchedule(
    automation: RunnableAutomation,
    scheduledRun: ScheduledRun,
    readings: HomeReadings,
  ) {
    const steps = await buildSteps(runtime, automation, readings, createStep);
    const request = buildRunRequest(automation, {
      ...scheduledRun,
      steps,
      automationChain: [automation.id],
    });
    const isTooLate = clock.nowMs() - request.startMs > MAX_LATENESS_MS;
    if (isTooLate) return runs.recordSkippedRun(request, 'missed');
    const unmetCondition = await checkConditions(runtime, automation, readings);
    if (unmetCondition) return runs.recordSkippedRun(request, 'condition-not-met', unmetCondition);
    return runs.startRunOrRecordSkip(request);
  }

  return { launchOnChange, launchOnSchedule };
}

export type AutomationLauncher = ReturnType<typeof createAutomationLauncher>;
