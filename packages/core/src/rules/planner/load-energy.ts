import { HOUR_MS } from '../../durations.ts';
import { getRunPowerW, type LoadDefinition } from '../../model/flexible-load.ts';
import { computeSum } from '../../numbers.ts';
import type { EnergyDay, EnergyReading } from '../energy/readings.ts';
import { findRangeIndex, getOverlapMs } from '../time-ranges.ts';
import { getLocalDayRange, type LocalDate, type TimeRange } from '../time.ts';
import { toEnergyWh } from './quantities.ts';

/** What is known of a flexible load's past. */
export interface LoadRecord {
  definition: LoadDefinition;
  /** From its own meter, by hour since local midnight. Empty for a load without one. */
  hourlyWhByDate: ReadonlyMap<LocalDate, readonly (number | null)[]>;
  /** When a load without a meter was switched on, in order. */
  runs: readonly TimeRange[];
}

/** True for a single hour of the whole home, as opposed to a span or a sum of appliances. */
export function isMeteredHour({ isSpan, basis }: EnergyReading): boolean {
  return !isSpan && basis !== 'devices' && basis !== 'production-only';
}

/** Each `on` of the sorted `commands` lasts until the next command, or else until `endMs`. */
export function listRuns(
  commands: readonly { isOn: boolean; atMs: number }[],
  endMs: number,
): TimeRange[] {
  return commands.flatMap(({ isOn, atMs }, index) =>
    isOn ? { startMs: atMs, endMs: commands[index + 1]?.atMs ?? endMs } : [],
  );
}

/**
 * Limits an estimate for each reading to what the home used above its quietest hour, because a
 * thermostat may have cut the load out.
 */
export function capEstimates({ readings }: EnergyDay, estimatesWh: readonly number[]): number[] {
  const quietestWh = Math.min(...readings.map(({ consumedWh }) => consumedWh));
  return readings.map(({ consumedWh }, index) =>
    Math.min(estimatesWh[index] ?? 0, consumedWh - quietestWh),
  );
}

/** The load's energy in each of the day's readings. */
export function listLoadEnergiesWh(load: LoadRecord, day: EnergyDay, timezone: string): number[] {
  const { startMs, endMs } = getLocalDayRange(day.date, timezone);
  const hourlyWh = load.hourlyWhByDate.get(day.date);
  if (hourlyWh) {
    return day.readings.map(
      (hour) => hourlyWh[Math.floor((hour.startMs - startMs) / HOUR_MS)] ?? 0,
    );
  }

  const { runs, definition } = load;
  const dayRuns = runs.slice(findRangeIndex(runs, startMs), findRangeIndex(runs, endMs) + 1);
  const estimatesWh = day.readings.map((hour) => {
    const runMs = computeSum(dayRuns.map((run) => getOverlapMs(run, hour)));
    return toEnergyWh(getRunPowerW(definition), runMs);
  });
  return capEstimates(day, estimatesWh);
}
