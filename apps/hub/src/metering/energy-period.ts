import { QUARTER_HOUR_MS } from '@home-energy/core/durations';
import type { Measurement } from '@home-energy/core/hub-protocol/from-hub';
import type { DeviceAddress } from '@home-energy/core/model/device';
import { floorToMultiple } from '@home-energy/core/numbers';
import * as z from 'zod';

/** Absorbs floating-point error, so that three thirds of a watt-hour make a whole one. */
const EPSILON_WH = 1e-6;

/** The measurement that a meter is filling: a UTC quarter-hour, or several after an outage. */
export const energyPeriodSchema = z.object({
  startMs: z.int(),
  endMs: z.int(),
  /** Equal to `startMs` while the period is empty. */
  bookedUntilMs: z.number(),
  inWh: z.number(),
  outWh: z.number().nullable(),
});
type EnergyPeriod = z.infer<typeof energyPeriodSchema>;

export type Energy = Pick<EnergyPeriod, 'inWh' | 'outWh'>;
export type ClosedPeriod = Omit<Measurement, keyof DeviceAddress>;

export function getQuarterStartMs(timeMs: number): number {
  return floorToMultiple(timeMs, QUARTER_HOUR_MS);
}

function getBoundsAt(timeMs: number) {
  const startMs = getQuarterStartMs(timeMs);
  return { startMs, endMs: startMs + QUARTER_HOUR_MS, bookedUntilMs: timeMs };
}

export function createPeriod(timeMs: number): EnergyPeriod {
  return { ...getBoundsAt(timeMs), inWh: 0, outWh: null };
}

function addEnergy(period: EnergyPeriod, energy: Energy, share: number) {
  period.inWh += energy.inWh * share;
  if (energy.outWh !== null) period.outWh = (period.outWh ?? 0) + energy.outWh * share;
}

/** Takes out the whole watt-hours, and carries their fractions into the next quarter-hour. */
function closePeriod(period: EnergyPeriod): ClosedPeriod {
  const { startMs, endMs } = period;
  const inWh = Math.floor(Math.max(0, period.inWh + EPSILON_WH));
  const outWh = period.outWh === null ? null : Math.floor(Math.max(0, period.outWh + EPSILON_WH));
  addEnergy(period, { inWh, outWh }, -1);
  Object.assign(period, getBoundsAt(endMs));
  return { startMs, endMs, inWh, outWh };
}

/** Spreads `energy` evenly up to `untilMs`, and returns the periods that this completes. */
export function spreadEnergy(
  period: EnergyPeriod,
  energy: Energy,
  untilMs: number,
): ClosedPeriod[] {
  const durationMs = untilMs - period.bookedUntilMs;
  if (durationMs <= 0) addEnergy(period, energy, 1);
  const closedPeriods: ClosedPeriod[] = [];
  while (period.bookedUntilMs < untilMs) {
    const sliceEndMs = Math.min(period.endMs, untilMs);
    addEnergy(period, energy, (sliceEndMs - period.bookedUntilMs) / durationMs);
    period.bookedUntilMs = sliceEndMs;
    if (sliceEndMs === period.endMs) closedPeriods.push(closePeriod(period));
  }
  return closedPeriods;
}

/** Makes the period one long span, up to the end of the quarter-hour that holds `timeMs`. */
export function extendPeriod(period: EnergyPeriod, timeMs: number): void {
  period.endMs = Math.max(period.endMs, getBoundsAt(timeMs).endMs);
}

/** Closes the period as it stands, if it ended by `timeMs` and anything was booked in it. */
export function closeEndedPeriod(period: EnergyPeriod, timeMs: number): ClosedPeriod[] {
  const isEmpty = period.bookedUntilMs === period.startMs;
  return period.endMs <= timeMs && !isEmpty ? [closePeriod(period)] : [];
}

/** Moves on to `timeMs`, and leaves the quarter-hours in between as a gap. */
export function skipToTime(period: EnergyPeriod, timeMs: number): ClosedPeriod[] {
  const closedPeriods = closeEndedPeriod(period, timeMs);
  if (timeMs > period.bookedUntilMs) Object.assign(period, getBoundsAt(timeMs));
  return closedPeriods;
}
