import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { COMMAND_TIMEOUT_MS } from '@home-energy/core/model/command';
import { advanceSteps, getRunStatus, type Step } from '@home-energy/core/rules/automations/steps';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { HomeSnapshot, RunProgress } from './run-statements.ts';
import type { RunRow } from './tables.ts';

/** An unanswered step is relayed again after this, in case the process that sent it has died. */
const RELAY_LEASE_MS = 5 * SECOND_MS;
/** A hub that reconnects resumes its runs at once. Until then, this finds the missed steps. */
const OFFLINE_CHECK_INTERVAL_MS = MINUTE_MS;

type Outcomes = RunProgress['outcomes'];

export interface RunTransition {
  run: RunRow;
  /** To send once `run` is stored. */
  stepsToRelay: Step[];
  /** Commands that an outage cut off. They are logged afresh, with a new deadline. */
  interruptedRequestIds: string[];
}

export function isUnsettled({ status }: Step): boolean {
  return status === 'waiting' || status === 'sent';
}

function findOutcome({ delivery }: Step, outcomes: Outcomes) {
  return outcomes.find(({ requestId }) => requestId === delivery?.requestId);
}

/** Takes the hub's answer. A device can still refuse a step that was already `ok`. */
export function applyAnswer(step: Step, outcomes: Outcomes): Step {
  const outcome = findOutcome(step, outcomes);
  if (outcome?.status === 'acked') {
    // The timeout starts as a command leaves, which for RTS is after its wait for the radio.
    const sentAt = toTimestamp(Date.parse(outcome.expiresAt) - COMMAND_TIMEOUT_MS);
    return { ...step, status: 'ok', reason: null, sentAt };
  }
  if (outcome?.status === 'failed') return { ...step, status: 'failed', reason: outcome.reason };
  return step;
}

function getLeaseEndMs({ delivery }: Step): number {
  return (delivery?.relayedAtMs ?? 0) + RELAY_LEASE_MS;
}

/** Repeating a step must not undo a cancellation, or a later step for the same device. */
function canRepeatStep({ status, steps }: RunRow, index: number): boolean {
  const deviceId = steps[index]?.action.deviceId;
  const isSuperseded = steps
    .slice(index + 1)
    .some((step) => step.action.deviceId === deviceId && step.status === 'ok');
  return status !== 'cancelled' && !isSuperseded;
}

/** An unanswered step waits again if an outage or a crash cut it off. Otherwise it times out. */
function reviewUnansweredSteps(
  run: RunRow,
  outcomes: Outcomes,
  { connectionNumber }: HomeSnapshot,
  nowMs: number,
): Step[] {
  return run.steps.map((step, index) => {
    if (step.status !== 'sent') return step;
    const outcome = findOutcome(step, outcomes);
    const wasNeverLogged = !outcome && nowMs >= getLeaseEndMs(step);
    const wasInterrupted = wasNeverLogged || step.delivery?.connectionNumber !== connectionNumber;
    if (wasInterrupted && canRepeatStep(run, index)) return { ...step, status: 'waiting' };
    const hasTimedOut = wasNeverLogged || outcome?.status === 'timeout';
    return hasTimedOut ? { ...step, status: 'failed', reason: 'timeout' } : step;
  });
}

function getNextCheckMs(step: Step, nowMs: number): number {
  if (step.status === 'sent') {
    return getLeaseEndMs(step) > nowMs ? getLeaseEndMs(step) : nowMs + RELAY_LEASE_MS;
  }
  if (step.status !== 'waiting' || !step.dueAt) return Infinity;
  // Only an offline hub keeps a step waiting past its time.
  const dueMs = Date.parse(step.dueAt);
  return dueMs > nowMs ? dueMs : nowMs + OFFLINE_CHECK_INTERVAL_MS;
}

/** Gives `run` these steps, with the status and the due time that follow from them. */
export function replaceSteps(run: RunRow, steps: Step[], nowMs: number): RunRow {
  const status = run.status === 'cancelled' ? run.status : getRunStatus(steps);
  const dueMs = Math.min(...steps.map((step) => getNextCheckMs(step, nowMs)));
  const skipReason = steps.every(({ reason }) => reason === 'window-open')
    ? 'window-open'
    : 'missed';
  return {
    ...run,
    steps,
    status,
    skipReason: status === 'skipped' ? skipReason : null,
    dueAt: dueMs === Infinity ? null : toTimestamp(dueMs),
  };
}

/** Decides what becomes of each unsettled step of `run` now. */
export function planTransition(
  run: RunRow,
  outcomes: Outcomes,
  snapshot: HomeSnapshot,
  nowMs: number,
): RunTransition {
  const { connectionNumber, devicesById } = snapshot;
  const context = { nowMs, devicesById, isHubOnline: connectionNumber !== null };
  const reviewedSteps = reviewUnansweredSteps(run, outcomes, snapshot, nowMs);
  const steps = advanceSteps(reviewedSteps, Date.parse(run.startedAt), context);

  const stepsToRelay: Step[] = [];
  const interruptedRequestIds: string[] = [];
  for (const [index, step] of steps.entries()) {
    if (step.status !== 'sent' || connectionNumber === null) continue;
    const wasWaiting = reviewedSteps[index]?.status === 'waiting';
    const needsRepeat = nowMs >= getLeaseEndMs(step) && canRepeatStep(run, index);
    if (!wasWaiting && !needsRepeat) continue;

    if (wasWaiting && step.delivery) interruptedRequestIds.push(step.delivery.requestId);
    const requestId = step.delivery?.requestId ?? randomUUID();
    const relayedStep = { ...step, delivery: { requestId, connectionNumber, relayedAtMs: nowMs } };
    steps[index] = relayedStep;
    stepsToRelay.push(relayedStep);
  }
  return { run: replaceSteps(run, steps, nowMs), stepsToRelay, interruptedRequestIds };
}

/** A run that fails at once stays due, so that the executor ends it together with its alert. */
export function planFirstTransition(
  run: RunRow,
  snapshot: HomeSnapshot,
  nowMs: number,
): RunTransition {
  const transition = planTransition(run, [], snapshot, nowMs);
  if (transition.run.status !== 'failed') return transition;
  return { ...transition, run: { ...transition.run, status: 'running', dueAt: run.startedAt } };
}
