import { MINUTE_MS } from '../../durations.ts';
import { getOverlapMs } from '../time-ranges.ts';
import type { TimeRange } from '../time.ts';
import type { LoadState, RelaySample } from './controller-state.ts';
import type { LoadSettings, Task } from './hub-plan.ts';
import { findShortfall, getCountedRunMs } from './task-progress.ts';

/** Across a longer gap between samples the relay's state is unknown, so no run time is counted. */
const MAX_SAMPLE_GAP_MS = 5 * MINUTE_MS;
/** A metered cycle is over only after its draw has stayed at standby for longer than a pause. */
const MAX_STANDBY_W = 10;
const MAX_CYCLE_PAUSE_MS = 15 * MINUTE_MS;
/** A charger, or a car that is awake, draws up to this without charging. */
const MAX_IDLE_DRAW_RATIO = 0.1;

function getDrawRatio(settings: LoadSettings, relay: RelaySample | undefined): number {
  if (!settings.countsDrawnEnergy || !relay?.isOn || relay.powerW === undefined) return 1;
  const drawRatio = relay.powerW / settings.powerW;
  return drawRatio > MAX_IDLE_DRAW_RATIO ? drawRatio : 0;
}

/** True for a car that is switched on, and is unplugged or full. */
export function isIdle({ drawRatio }: LoadState): boolean {
  return drawRatio === 0;
}

function countRunMs({ progress, drawRatio }: LoadState, task: Task, run: TimeRange): number {
  return getCountedRunMs(progress, task.endMs) + Math.round(drawRatio * getOverlapMs(run, task));
}

function settleShortfall({ pendingShortfall, shortfall }: LoadState, nowMs: number) {
  return pendingShortfall && pendingShortfall.deadlineMs <= nowMs ? pendingShortfall : shortfall;
}

/** Counts the run time since the previous sample, and detects a switch by hand. */
export function observeRelay(
  previous: LoadState,
  task: Task | undefined,
  relay: RelaySample | undefined,
  nowMs: number,
): LoadState {
  const { observedAtMs, isObservedOn, decision, settings } = previous;
  const isContinuous = isObservedOn !== null && nowMs - observedAtMs <= MAX_SAMPLE_GAP_MS;
  // A relay that now matches the previous decision has done so since that decision.
  const wasOn = relay?.isOn === decision.isOn ? decision.isOn : isObservedOn;
  const run = {
    startMs: isContinuous && wasOn ? Math.min(observedAtMs, nowMs) : nowMs,
    endMs: nowMs,
  };
  const state: LoadState = {
    ...previous,
    isObservedOn: relay?.isOn ?? null,
    observedAtMs: nowMs,
    drawRatio: getDrawRatio(settings, relay),
    pendingShortfall: null,
    shortfall: settleShortfall(previous, nowMs),
    cycleRemainingMs: Math.max(0, previous.cycleRemainingMs - (run.endMs - run.startMs)),
  };

  if (task) {
    const runMs = countRunMs(previous, task, run);
    state.progress = { deadlineMs: task.endMs, runMs };
    state.pendingShortfall = isIdle(state) ? null : findShortfall(task, runMs);
    if (!state.pendingShortfall) state.shortfall = null;
    if (!settings.interruptible && relay?.isOn && state.cycleRemainingMs === 0) {
      // A cycle is timed from the sample that confirms its start, so that it never ends early.
      const isNewCycle = isObservedOn === false;
      state.cycleRemainingMs = Math.max(0, task.requiredRunMs - (isNewCycle ? 0 : runMs));
    }
  }
  if (!settings.interruptible && (relay?.powerW ?? 0) > MAX_STANDBY_W) {
    state.cycleRemainingMs = Math.max(state.cycleRemainingMs, MAX_CYCLE_PAUSE_MS);
  }

  if (relay && isContinuous && relay.isOn !== isObservedOn && relay.isOn !== decision.isOn) {
    state.manualSwitch = { isOn: relay.isOn, atMs: nowMs };
    state.decision = { isOn: relay.isOn, reason: 'manual' };
    state.switchedAtMs = nowMs;
    // Starting a programme and then cutting its power is how a cycle is handed to the plan.
    if (!relay.isOn && state.cycleRemainingMs > 0) {
      state.cycleRemainingMs = 0;
      state.progress = null;
    }
  }
  return state;
}
