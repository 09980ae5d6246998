import * as z from 'zod';
import { MINUTE_MS } from '../../durations.ts';
import { hourBalanceSchema } from './hour-balance.ts';
import { instantMsSchema, loadSettingsSchema, type LoadSettings, type Task } from './hub-plan.ts';
import { getOverlapMs } from './quantities.ts';

/** Across a longer gap between samples the relay's state is unknown, so no run time is counted. */
const MAX_SAMPLE_GAP_MS = 5 * MINUTE_MS;
/** A metered cycle is over only after its draw has stayed at standby for longer than a pause. */
const MAX_STANDBY_W = 10;
const MAX_CYCLE_PAUSE_MS = 15 * MINUTE_MS;

export const switchReasonSchema = z.enum([
  'scheduled',
  'surplus',
  'catch-up',
  'cycle-in-progress',
  'run-now',
  'manual',
  'waiting',
  'need-met',
  'supply-limit',
  'resting',
]);
export type SwitchReason = z.infer<typeof switchReasonSchema>;

const decisionSchema = z.object({ isOn: z.boolean(), reason: switchReasonSchema });
export type Decision = z.infer<typeof decisionSchema>;

/** The time switched on for the task that ends at `deadlineMs`. */
export const progressSchema = z.object({ deadlineMs: instantMsSchema, runMs: z.int().min(0) });

const loadStateSchema = z.object({
  /** Kept here so that a load can be put to rest after it has left the plan. */
  settings: loadSettingsSchema,
  decision: decisionSchema,
  /** When `decision.isOn` last changed. */
  switchedAtMs: z.int(),
  /** Null while the relay is unreachable. */
  isObservedOn: z.boolean().nullable(),
  observedAtMs: z.int(),
  progress: progressSchema.nullable(),
  /** Above 0 while a load that is not interruptible is in its cycle. */
  cycleRemainingMs: z.int(),
  manualSwitch: z.object({ isOn: z.boolean(), atMs: z.int() }).nullable(),
  surplus: z.object({ isSufficient: z.boolean(), sinceMs: z.int() }),
});
export type LoadState = z.infer<typeof loadStateSchema>;

/** The hub stores this between samples and across restarts. */
export const controllerStateSchema = z.object({
  version: z.literal(1),
  lastStartAtMs: z.int(),
  /** Null with instant netting, or without a grid reading. */
  hourBalance: hourBalanceSchema.nullable(),
  loads: z.array(loadStateSchema),
});
export type ControllerState = z.infer<typeof controllerStateSchema>;

export const INITIAL_CONTROLLER_STATE: ControllerState = {
  version: 1,
  lastStartAtMs: 0,
  hourBalance: null,
  loads: [],
};

/** For a restart. A relay that a power cut has reset must not pass for one switched by hand. */
export function clearObservations(state: ControllerState): ControllerState {
  const loads = state.loads.map((load) => ({ ...load, isObservedOn: null }));
  return { ...state, hourBalance: null, loads };
}

export interface RelaySample {
  isOn: boolean;
  /** Absent without a meter, in which case the load's rated power is assumed. */
  powerW?: number;
}

export function createLoadState(settings: LoadSettings, relay: RelaySample | undefined): LoadState {
  return {
    settings,
    decision: { isOn: relay?.isOn ?? false, reason: 'waiting' },
    switchedAtMs: 0,
    isObservedOn: null,
    observedAtMs: 0,
    progress: null,
    cycleRemainingMs: 0,
    manualSwitch: null,
    surplus: { isSufficient: false, sinceMs: 0 },
  };
}

/** Counts the time switched on since the previous sample, and detects a switch by hand. */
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
    cycleRemainingMs: Math.max(0, previous.cycleRemainingMs - (run.endMs - run.startMs)),
  };

  if (task) {
    const earlierRunMs = previous.progress?.deadlineMs === task.endMs ? previous.progress.runMs : 0;
    const runMs = earlierRunMs + getOverlapMs(run, task);
    state.progress = { deadlineMs: task.endMs, runMs };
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
