import { MINUTE_MS } from '../../durations.ts';
import { computeSum } from '../../numbers.ts';
import type { NettingMode } from '../tariff/tariff.ts';
import type { Decision, LoadState } from './controller-state.ts';
import type { Task, TaskSlot } from './hub-plan.ts';
import { findOverride } from './overrides.ts';
import { PRICE_EPSILON } from './quantities.ts';

const SURPLUS_START_DELAY_MS = 2 * MINUTE_MS;
const SURPLUS_STOP_DELAY_MS = 3 * MINUTE_MS;
/** After a stop. Broken cloud would otherwise cycle a relay as often as its minimum times allow. */
const SURPLUS_RESTART_DELAY_MS = 30 * MINUTE_MS;
/** A running load tolerates a surplus down to this share of the one that starts it. */
const SURPLUS_STOP_RATIO = 5 / 6;
/** Covers the sampling interval, a staggered start and a repeated command. */
const DEADLINE_MARGIN_MS = 3 * MINUTE_MS;

export interface LoadContext {
  state: LoadState;
  /** The task whose window is open. */
  task: Task | undefined;
  /** False once the plan has expired or no longer lists the load. */
  isPlanned: boolean;
  netting: NettingMode;
}

/** The first slot also covers earlier instants, since the hub's clock can lag the server's. */
function findSlot(task: Task | undefined, nowMs: number): TaskSlot | undefined {
  return task?.slots.find((slot) => nowMs < slot.endMs);
}

/** With hourly netting a partial surplus is not lost, so the load waits until it is covered in full. */
function getStartSurplusW({ state, task, netting }: LoadContext, nowMs: number): number {
  const breakEvenW = findSlot(task, nowMs)?.startSurplusW ?? null;
  if (breakEvenW === null) return Infinity;
  return netting === 'hourly' ? state.settings.powerW : breakEvenW;
}

/** `surplusW` has the load's own draw added back, and is null without a meter reading. */
export function observeSurplus(
  load: LoadContext,
  surplusW: number | null,
  nowMs: number,
): LoadState {
  const { state } = load;
  const thresholdW = getStartSurplusW(load, nowMs) * (state.decision.isOn ? SURPLUS_STOP_RATIO : 1);
  const isSufficient = surplusW !== null && surplusW >= thresholdW;
  if (isSufficient === state.surplus.isSufficient) return state;
  return { ...state, surplus: { isSufficient, sinceMs: nowMs } };
}

function shouldRunOnSurplus({ state, netting }: LoadContext, nowMs: number): boolean {
  const { surplus, decision, switchedAtMs } = state;
  const stableMs = nowMs - surplus.sinceMs;
  // An hour's balance already evens out the clouds.
  const mayRestart = netting === 'hourly' || nowMs - switchedAtMs >= SURPLUS_RESTART_DELAY_MS;
  const mayStart = stableMs >= SURPLUS_START_DELAY_MS && mayRestart;
  if (surplus.isSufficient) return decision.isOn || mayStart;
  return decision.reason === 'surplus' && stableMs < SURPLUS_STOP_DELAY_MS;
}

/** The run time that can wait: what is still planned, and all of every cheaper slot. */
function computeDeferrableMs(task: Task, currentSlot: TaskSlot, nowMs: number): number {
  const laterRunsMs = task.slots
    .filter((slot) => slot.startMs >= currentSlot.endMs)
    .map(({ startMs, endMs, importPrice, plannedRunMs }) =>
      importPrice < currentSlot.importPrice - PRICE_EPSILON ? endMs - startMs : plannedRunMs,
    );
  const awaitingSurplusMs = currentSlot.isUnconditional ? 0 : currentSlot.plannedRunMs;
  return Math.min(awaitingSurplusMs, currentSlot.endMs - nowMs) + computeSum(laterRunsMs);
}

function isBehindSchedule(
  state: LoadState,
  task: Task,
  remainingMs: number,
  nowMs: number,
): boolean {
  const { isOn } = state.decision;
  const slackMs = task.endMs - nowMs - remainingMs;
  // Once stopped, a load cannot start again for its minimum off time.
  if (slackMs <= DEADLINE_MARGIN_MS + (isOn ? state.settings.minOffMs : 0)) return true;

  const slot = findSlot(task, nowMs);
  if (!slot) return false;
  const deficitMs = remainingMs - computeDeferrableMs(task, slot, nowMs);
  return deficitMs > (isOn ? 0 : DEADLINE_MARGIN_MS);
}

function followTask(load: LoadContext, task: Task, nowMs: number): Decision {
  const { state } = load;
  const remainingMs = task.requiredRunMs - (state.progress?.runMs ?? 0);
  if (remainingMs <= 0) return { isOn: false, reason: 'need-met' };
  const slot = findSlot(task, nowMs);
  if (slot?.isUnconditional && nowMs < slot.startMs + slot.plannedRunMs) {
    return { isOn: true, reason: 'scheduled' };
  }
  if (shouldRunOnSurplus(load, nowMs)) return { isOn: true, reason: 'surplus' };
  if (isBehindSchedule(state, task, remainingMs, nowMs)) return { isOn: true, reason: 'catch-up' };
  return { isOn: false, reason: 'waiting' };
}

/** What one load should do, before the supply limit and staggered starts are applied. */
export function decideLoad(load: LoadContext, nowMs: number): Decision {
  const { state, task, isPlanned } = load;
  const { settings, decision: previous } = state;
  const dwellMs = previous.isOn ? settings.minOnMs : settings.minOffMs;
  // Absolute, so that a clock that was set back does not freeze the relay.
  const isDwelling = Math.abs(nowMs - state.switchedAtMs) < dwellMs;
  // Otherwise an override would switch the relay at each swing of an overload.
  if (isDwelling && previous.reason === 'supply-limit') return previous;

  const override = findOverride(state, nowMs);
  if (override && isPlanned) return { isOn: override.isOn, reason: override.reason };
  if (state.cycleRemainingMs > 0) return { isOn: true, reason: 'cycle-in-progress' };

  let decision: Decision = { isOn: false, reason: 'waiting' };
  if (!isPlanned) decision = { isOn: settings.restingState === 'on', reason: 'resting' };
  else if (task) decision = followTask(load, task, nowMs);
  return isDwelling && decision.isOn !== previous.isOn ? previous : decision;
}
