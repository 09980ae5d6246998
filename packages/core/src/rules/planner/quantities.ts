import { HOUR_MS } from '../../durations.ts';
import type { LoadNeed } from './types.ts';

/** Smaller differences are floating-point error. */
export const ENERGY_EPSILON_WH = 1e-3;
export const PRICE_EPSILON = 1e-7;

export function toEnergyWh(powerW: number, durationMs: number): number {
  return (powerW * durationMs) / HOUR_MS;
}

export function toDurationMs(energyWh: number, powerW: number): number {
  return (energyWh * HOUR_MS) / powerW;
}

export function getRemainingWh(need: LoadNeed): number {
  return Math.max(0, need.requiredWh - need.deliveredWh);
}

export function hasCycleStarted(need: LoadNeed): boolean {
  return !need.interruptible && need.deliveredWh > 0;
}
