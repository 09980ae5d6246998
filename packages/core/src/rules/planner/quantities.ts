import { HOUR_MS } from '../../durations.ts';
import type { TimeRange } from '../time.ts';
import type { LoadNeed } from './types.ts';

/** Smaller differences are floating-point error. */
export const ENERGY_EPSILON_WH = 1e-3;
export const PRICE_EPSILON = 1e-7;

export function computeSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns 0 for an empty array. */
export function computeMean(values: readonly number[]): number {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

/** The lowest value that at least the share `quantile` of `values` do not exceed, or 0 if empty. */
export function computeQuantile(values: readonly number[], quantile: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.ceil(quantile * values.length) - 1] ?? 0;
}

export function toEnergyWh(powerW: number, durationMs: number): number {
  return (powerW * durationMs) / HOUR_MS;
}

export function toDurationMs(energyWh: number, powerW: number): number {
  return (energyWh * HOUR_MS) / powerW;
}

export function getOverlapMs(first: TimeRange, second: TimeRange): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

export function isInRange(range: TimeRange, instantMs: number): boolean {
  return instantMs >= range.startMs && instantMs < range.endMs;
}

export function getRemainingWh(need: LoadNeed): number {
  return Math.max(0, need.requiredWh - need.deliveredWh);
}

export function hasCycleStarted(need: LoadNeed): boolean {
  return !need.interruptible && need.deliveredWh > 0;
}
