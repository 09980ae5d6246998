import { SECOND_MS } from '../../durations.ts';
import type { Action } from '../../model/action.ts';
import { MAX_LATENESS_MS } from '../../model/command.ts';
import type { RunStatus, RunStep } from '../../model/run.ts';
import { isSwitchOff, isSwitchOn, supportsCommand } from '../devices.ts';
import { toTimestamp } from '../time.ts';
import { findInterlockReason, type GuardedDevice } from './interlocks.ts';

export interface Step extends RunStep {
  /** Of a thermostat mode, which is set however late, as long as its slot lasts. */
  slotEndMs?: number;
  /** Set by whoever sends the step. Every repeat has the same `requestId`. */
  delivery?: { requestId: string; connectionNumber: number; relayedAtMs: number };
}

interface StepContext {
  nowMs: number;
  isHubOnline: boolean;
  /** A device that is missing has been deleted. */
  devicesById: ReadonlyMap<string, GuardedDevice>;
}

export function createStep(action: Action): Step {
  return { action, status: 'waiting', reason: null, dueAt: null, sentAt: null };
}

/** For a trigger that changed during an outage. Starting something that late would surprise. */
export function createCatchUpStep(action: Action): Step {
  const step = createStep(action);
  if (isSwitchOff(action) || action.command === 'set-setpoint') return step;
  return { ...step, status: 'skipped', reason: 'changed-while-offline' };
}

/** If `step` is an "off" that is owed, returns the "on" among `earlierSteps` that went out. */
export function findUnmatchedOn(step: Step, earlierSteps: readonly Step[]): Step | null {
  if (!isSwitchOff(step.action)) return null;
  const previous = earlierSteps.findLast(
    ({ action, sentAt }) => action.deviceId === step.action.deviceId && sentAt !== null,
  );
  return previous && isSwitchOn(previous.action) ? previous : null;
}

/** The last instant at which a step that fell due at `dueMs` may still be sent. */
function getDeadlineMs(step: Step, dueMs: number, earlierSteps: readonly Step[]): number {
  if (step.slotEndMs !== undefined) return step.slotEndMs - 1;
  return findUnmatchedOn(step, earlierSteps) ? Infinity : dueMs + MAX_LATENESS_MS;
}

function advanceStep(
  waitingStep: Step,
  dueMs: number,
  earlierSteps: readonly Step[],
  { nowMs, isHubOnline, devicesById }: StepContext,
): Step {
  const step = { ...waitingStep, dueAt: toTimestamp(dueMs), reason: null };
  if (nowMs < dueMs) return step;
  if (nowMs > getDeadlineMs(step, dueMs, earlierSteps)) {
    // A step that an outage interrupted may have arrived, so it is unconfirmed rather than missed.
    return step.sentAt
      ? { ...step, status: 'failed', reason: 'timeout' }
      : { ...step, status: 'skipped', reason: 'missed' };
  }
  const device = devicesById.get(step.action.deviceId);
  if (!device) return { ...step, status: 'failed', reason: 'device-deleted' };
  if (!supportsCommand(device, step.action.command)) {
    return { ...step, status: 'failed', reason: 'unsupported' };
  }
  if (!isHubOnline) return { ...step, reason: 'hub-offline' };

  const interlockReason = findInterlockReason(step.action, device, devicesById);
  if (interlockReason) return { ...step, status: 'skipped', reason: interlockReason };
  return { ...step, status: 'sent', sentAt: toTimestamp(nowMs) };
}

/** A step that went out a little late postpones the rest, so that each delay keeps its length. */
function getNextDelayStartMs({ sentAt }: Step, dueMs: number): number {
  const sentMs = sentAt === null ? dueMs : Date.parse(sentAt);
  return sentMs - dueMs <= MAX_LATENESS_MS ? sentMs : dueMs;
}

/**
 * An RTS command may wait seconds for the radio. Later steps are decided only once it is answered,
 * so that their delays and their safety checks count from then.
 */
function blocksLaterSteps({ status, action }: Step, { devicesById }: StepContext): boolean {
  if (status === 'sent') return devicesById.get(action.deviceId)?.protocol === 'rts';
  return status === 'waiting';
}

/** Settles each waiting step that is due, in order. The caller sends those that became `sent`. */
export function advanceSteps(
  steps: readonly Step[],
  startMs: number,
  context: StepContext,
): Step[] {
  const advancedSteps: Step[] = [];
  let delayStartMs = startMs;
  for (const step of steps) {
    const dueMs = delayStartMs + step.action.delaySec * SECOND_MS;
    const advancedStep =
      step.status === 'waiting' ? advanceStep(step, dueMs, advancedSteps, context) : step;
    advancedSteps.push(advancedStep);
    if (blocksLaterSteps(advancedStep, context)) break;
    delayStartMs = getNextDelayStartMs(advancedStep, dueMs);
  }
  return [...advancedSteps, ...steps.slice(advancedSteps.length)];
}

/** Skips every waiting step. The caller sends those whose reason became `sent-early`. */
export function cancelSteps(steps: readonly Step[], nowMs: number): Step[] {
  const cancelledSteps: Step[] = [];
  for (const step of steps) {
    if (step.status !== 'waiting') {
      cancelledSteps.push(step);
    } else if (findUnmatchedOn(step, cancelledSteps)) {
      const sentAt = toTimestamp(nowMs);
      cancelledSteps.push({ ...step, status: 'skipped', reason: 'sent-early', sentAt });
    } else {
      cancelledSteps.push({ ...step, status: 'skipped', reason: 'cancelled' });
    }
  }
  return cancelledSteps;
}

/** The status of a run that has not been cancelled. */
export function getRunStatus(steps: readonly Step[]): RunStatus {
  if (steps.some(({ status }) => status === 'waiting' || status === 'sent')) return 'running';

  const expectedSteps = steps.filter(
    ({ reason }) => reason !== 'changed-while-offline' && reason !== 'window-open',
  );
  if (expectedSteps.every(({ reason }) => reason === 'missed')) return 'skipped';
  const okCount = expectedSteps.filter(({ status }) => status === 'ok').length;
  if (okCount === expectedSteps.length) return 'ok';
  return okCount === 0 ? 'failed' : 'partial';
}
