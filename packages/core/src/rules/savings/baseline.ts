import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../durations.ts';
import { getRunPowerW, type UsageProfile } from '../../model/flexible-load.ts';
import type { EnergyDay, EnergyReading } from '../energy/readings.ts';
import { listLoadEnergiesWh, type LoadRecord } from '../planner/load-energy.ts';
import { toDurationMs } from '../planner/quantities.ts';
import { computeBill } from '../tariff/bill.ts';
import type { Pricing } from '../tariff/pricing.ts';
import { getOverlapMs } from '../time-ranges.ts';
import { getUtcOffsetMs, toMinuteOfDay, type LocalDate } from '../time.ts';
import { distributeEnergy, isFullyMetered, moveLoad, type PlaceEnergy } from './move-load.ts';

export interface ScheduledLoad extends LoadRecord {
  /** Its use before it was scheduled. Without it, the baseline is one run from `usualStart`. */
  baseline: UsageProfile | null;
  /** The first whole day on which it was scheduled. */
  firstDate: LocalDate;
}

export interface PricedHome {
  pricing: Pricing;
  timezone: string;
}

/** From 0 to 23. */
export function getClockHour({ startMs }: EnergyReading, timezone: string): number {
  return Math.floor((startMs + getUtcOffsetMs(startMs, timezone)) / HOUR_MS) % 24;
}

/** The time that a run from `usualStart` spends in each clock hour, wrapping around midnight. */
function listUsualRunMsByHour({ definition }: ScheduledLoad, energyWh: number): number[] {
  const startMs = toMinuteOfDay(definition.usualStart) * MINUTE_MS;
  const run = { startMs, endMs: startMs + toDurationMs(energyWh, getRunPowerW(definition)) };
  const getRunMs = (hourStartMs: number) =>
    getOverlapMs(run, { startMs: hourStartMs, endMs: hourStartMs + HOUR_MS });
  return Array.from(
    { length: 24 },
    (_value, hour) => getRunMs(hour * HOUR_MS) + getRunMs(hour * HOUR_MS + DAY_MS),
  );
}

/** Places energy at the load's earlier hours. */
export function createBaselinePlacer(load: ScheduledLoad, timezone: string): PlaceEnergy {
  return ({ readings }, energyWh) => {
    const weightByHour = load.baseline?.energyWhByHour ?? listUsualRunMsByHour(load, energyWh);
    const weights = readings.map((reading) => weightByHour[getClockHour(reading, timezone)] ?? 0);
    return distributeEnergy(energyWh, weights);
  };
}

interface DaySavings {
  date: LocalDate;
  /** In the order of the loads. Negative for a loss. */
  amounts: number[];
  /** Purchases plus the standing charge, with every load at its earlier hours. */
  baselineCharges: number;
}

/** Null for a day without a scheduled load, or with an hour that is not measured or not priced. */
export function computeDaySavings(
  livedDay: EnergyDay,
  loads: readonly ScheduledLoad[],
  { pricing, timezone }: PricedHome,
): DaySavings | null {
  const isScheduled = ({ firstDate }: ScheduledLoad) => firstDate <= livedDay.date;
  if (!loads.some(isScheduled) || !isFullyMetered(livedDay, timezone)) return null;
  let day = livedDay;
  let bill = computeBill([day], pricing);
  if (bill.unpricedWh > 0) return null;

  const amounts = loads.map((load) => {
    if (!isScheduled(load)) return 0;
    const energiesWh = listLoadEnergiesWh(load, day, timezone);
    // The mean rather than the peak gives the baseline more sun, and so errs against the saving.
    const powerW = getRunPowerW(load.definition);
    const previousTotal = bill.total;
    day = moveLoad(day, { energiesWh, powerW }, createBaselinePlacer(load, timezone));
    bill = computeBill([day], pricing);
    return bill.total - previousTotal;
  });
  return { date: day.date, amounts, baselineCharges: bill.total + bill.exportIncome };
}
