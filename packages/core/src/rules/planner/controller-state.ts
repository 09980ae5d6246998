import * as z from 'zod';
import { hourBalanceSchema } from './hour-balance.ts';
import { loadSettingsSchema, type LoadSettings } from './hub-plan.ts';
import { progressSchema, shortfallSchema } from './task-progress.ts';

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

const decisionSchema = z.object({ isOn: z.boolean(), reason: switchReasonSchema });
export type Decision = z.infer<typeof decisionSchema>;

const loadStateSchema = z.object({
  /** Kept here so that a load can be put to rest after it has left the plan. */
  settings: loadSettingsSchema,
  decision: decisionSchema,
  /** When `decision.isOn` last changed. */
  switchedAtMs: z.int(),
  /** Null while the relay is unreachable. */
  isObservedOn: z.boolean().nullable(),
  observedAtMs: z.int(),
  /** Measured over stated power while a load with `countsDrawnEnergy` is on. Otherwise 1. */
  drawRatio: z.number(),
  progress: progressSchema.nullable(),
  /** Becomes `shortfall` if its deadline passes before the next sample. */
  pendingShortfall: shortfallSchema.nullable(),
  /** From a missed deadline until a later need is met. */
  shortfall: shortfallSchema.nullable(),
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
    drawRatio: 1,
    progress: null,
    pendingShortfall: null,
    shortfall: null,
    cycleRemainingMs: 0,
    manualSwitch: null,
    surplus: { isSufficient: false, sinceMs: 0 },
  };
}
