import * as z from 'zod';
import { HOUR_MS } from '../durations.ts';

/** This many suspect samples in a row, none falling, prove that the counter really moved. */
const CONFIRMATION_COUNT = 3;
/** Some counters move in steps of 0.1 kWh. */
const MAX_RESOLUTION_WH = 100;
/** A gateway can repeat a counter's old value for this long while the meter runs on. */
const MAX_REPORTING_LAG_MS = HOUR_MS;
/** A rating is nominal: high mains voltage and short overloads exceed it. */
const OVERLOAD_FACTOR = 1.25;
/** A counter that keeps this share of its value went back to a saved one, not to zero. */
const MIN_ROLLBACK_RATIO = 0.9;

export const counterStateSchema = z.object({
  /** The last trusted value, when it was last seen, and when it was first seen. */
  valueWh: z.number(),
  seenAtMs: z.number(),
  changedAtMs: z.number(),
  /** The current run of drops, or of impossible jumps. */
  suspectRun: z.object({ firstWh: z.number(), lastWh: z.number(), count: z.int() }).optional(),
  /** How much higher the counter would read if its last reset or jump had been a glitch. */
  glitchOffsetWh: z.number().optional(),
});
export type CounterState = z.infer<typeof counterStateSchema>;

export interface CounterSample {
  valueWh: number;
  atMs: number;
  /** The most that the meter can measure. */
  maxPowerW: number;
  /** Set just after an outage, when the samples since its start may have come from a cache. */
  outageStartMs?: number;
}

export interface CounterStep {
  state: CounterState;
  /** The energy since the last trusted sample, or null when this one is not trusted. */
  riseWh: number | null;
}

export function isPlausiblePower(powerW: number, maxPowerW: number): boolean {
  return Math.abs(powerW) <= maxPowerW * OVERLOAD_FACTOR;
}

function getMaxRiseWh(state: CounterState, sample: CounterSample): number {
  const freshAtMs = Math.max(state.changedAtMs, state.seenAtMs - MAX_REPORTING_LAG_MS);
  const sinceMs = Math.min(freshAtMs, sample.outageStartMs ?? Infinity);
  const elapsedMs = Math.max(0, sample.atMs - sinceMs);
  return (sample.maxPowerW * OVERLOAD_FACTOR * elapsedMs) / HOUR_MS + MAX_RESOLUTION_WH;
}

function extendSuspectRun({ suspectRun: run, valueWh: trustedWh }: CounterState, valueWh: number) {
  const isDrop = valueWh < trustedWh;
  const wasDrop = run !== undefined && run.lastWh < trustedWh;
  if (run && isDrop === wasDrop && valueWh >= run.lastWh) {
    return { firstWh: run.firstWh, lastWh: valueWh, count: run.count + 1 };
  }
  return { firstWh: valueWh, lastWh: valueWh, count: 1 };
}

/**
 * Reads one more value of an energy counter. The first is a baseline. A drop or an impossible jump
 * books nothing unless it lasts, and then it becomes the new baseline.
 */
export function advanceCounter(
  state: CounterState | undefined,
  sample: CounterSample,
): CounterStep {
  const { valueWh, atMs } = sample;
  const baseline = { valueWh, seenAtMs: atMs, changedAtMs: atMs };
  if (!state) return { state: baseline, riseWh: 0 };

  const maxRiseWh = getMaxRiseWh(state, sample);
  const isPlausible = (riseWh: number) => riseWh >= 0 && riseWh <= maxRiseWh;
  const differenceWh = valueWh - state.valueWh;
  const { glitchOffsetWh } = state;
  const hasReturned = glitchOffsetWh !== undefined && isPlausible(differenceWh - glitchOffsetWh);

  // After a long outage, even the jump from a false zero to the old count looks plausible.
  if (hasReturned && (state.valueWh === 0 || !isPlausible(differenceWh))) {
    return { state: baseline, riseWh: differenceWh - glitchOffsetWh };
  }
  if (isPlausible(differenceWh)) {
    const changedAtMs = differenceWh === 0 ? state.changedAtMs : atMs;
    return { state: { ...baseline, changedAtMs, glitchOffsetWh }, riseWh: differenceWh };
  }

  const suspectRun = extendSuspectRun(state, valueWh);
  if (suspectRun.count < CONFIRMATION_COUNT) {
    return { state: { ...state, suspectRun }, riseWh: null };
  }
  // A reset counts from zero. A rollback or a replaced meter counts from the first of its samples.
  const isRollback = suspectRun.firstWh > state.valueWh * MIN_ROLLBACK_RATIO;
  const originsWh = isRollback ? [suspectRun.firstWh] : [0, suspectRun.firstWh];
  const riseWh = originsWh.map((originWh) => valueWh - originWh).find(isPlausible) ?? 0;
  return { state: { ...baseline, glitchOffsetWh: riseWh - differenceWh }, riseWh };
}
