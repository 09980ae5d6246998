import { HOUR_MS } from '../../durations.ts';
import { computeSum } from '../../numbers.ts';
import type { EnergyDay, EnergyReading } from '../energy/readings.ts';
import { isMeteredHour } from '../planner/load-energy.ts';
import { getLocalDayRange } from '../time.ts';

/** Only within such a day can energy be moved from one hour to another. */
export function isFullyMetered({ date, readings }: EnergyDay, timezone: string): boolean {
  const { startMs, endMs } = getLocalDayRange(date, timezone);
  return readings.length * HOUR_MS >= endMs - startMs && readings.every(isMeteredHour);
}

/** The hour without a load. All of its import is put down to the load, which understates savings. */
function removeLoad(reading: EnergyReading, energyWh: number): EnergyReading {
  const gridWh = Math.min(energyWh, reading.importedWh);
  return {
    ...reading,
    consumedWh: reading.consumedWh - energyWh,
    importedWh: reading.importedWh - gridWh,
    exportedWh: reading.exportedWh + energyWh - gridWh,
  };
}

/** The hour with a load of `powerW`, which the surplus covers only as far as its own power goes. */
function addLoad(reading: EnergyReading, energyWh: number, powerW: number): EnergyReading {
  const solarWh = energyWh * Math.min(1, reading.exportedWh / Math.max(powerW, energyWh));
  return {
    ...reading,
    consumedWh: reading.consumedWh + energyWh,
    importedWh: reading.importedWh + energyWh - solarWh,
    exportedWh: reading.exportedWh - solarWh,
  };
}

/** Splits `energyWh` in proportion to `weights`. Undefined if they are all zero. */
export function distributeEnergy(energyWh: number, weights: readonly number[]) {
  const totalWeight = computeSum(weights);
  return totalWeight > 0 ? weights.map((weight) => (energyWh * weight) / totalWeight) : undefined;
}

/** Gives each of the day's hours, from which the load was removed, its part of `energyWh`. */
export type PlaceEnergy = (day: EnergyDay, energyWh: number) => number[] | undefined;

/** The day with a load's `energiesWh` at other hours, or unchanged if `placeEnergy` finds none. */
export function moveLoad(
  day: EnergyDay,
  { energiesWh, powerW }: { energiesWh: readonly number[]; powerW: number },
  placeEnergy: PlaceEnergy,
): EnergyDay {
  const energyWh = computeSum(energiesWh);
  if (energyWh === 0) return day;
  const readings = day.readings.map((hour, index) => removeLoad(hour, energiesWh[index] ?? 0));
  const placedWh = placeEnergy({ ...day, readings }, energyWh);
  if (!placedWh) return day;
  return {
    ...day,
    readings: readings.map((hour, index) => addLoad(hour, placedWh[index] ?? 0, powerW)),
  };
}
