import type { LivePower } from '../../api/live.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../durations.ts';
import { getRunPowerW } from '../../model/flexible-load.ts';
import { computeSum } from '../../numbers.ts';
import type { EnergyDay } from '../energy/readings.ts';
import { isInRange } from '../time-ranges.ts';
import { getLocalHourStartMs, type TimeRange } from '../time.ts';
import { FORECAST_HISTORY_DAYS } from './forecast.ts';
import { isMeteredHour, listLoadEnergiesWh, type LoadRecord } from './load-energy.ts';
import type { HomeLoad } from './plan-home.ts';
import type { BasePower, HourlyHistory } from './types.ts';

/** The time constant of the live mean. A kettle hardly moves it, and an oven does. */
const SMOOTHING_MS = 5 * MINUTE_MS;

/** `net` is import minus export without the flexible loads. Any export implies production. */
function splitNet(net: number, measuredProduction: number) {
  const produced = Math.max(measuredProduction, -net);
  return { base: net + produced, produced };
}

/** The whole hours that a forecast at `nowMs` reads. */
export function getHistoryRange(nowMs: number, timezone: string): TimeRange {
  const endMs = getLocalHourStartMs(nowMs, timezone);
  return { startMs: endMs - FORECAST_HISTORY_DAYS * DAY_MS, endMs };
}

/** The home's hours in `range`, with the energy of `loads` taken out. */
export function buildBaseHistory(
  days: readonly EnergyDay[],
  loads: readonly LoadRecord[],
  range: TimeRange,
  timezone: string,
): HourlyHistory {
  const hourCount = (range.endMs - range.startMs) / HOUR_MS;
  const baseWh = new Array<number | null>(hourCount).fill(null);
  const producedWh = [...baseWh];
  for (const day of days) {
    const energiesWhByLoad = loads.map((load) => listLoadEnergiesWh(load, day, timezone));
    for (const [index, reading] of day.readings.entries()) {
      if (!isMeteredHour(reading) || !isInRange(range, reading.startMs)) continue;
      const flexibleWh = computeSum(energiesWhByLoad.map((energiesWh) => energiesWh[index] ?? 0));
      const netWh = reading.importedWh - reading.exportedWh - flexibleWh;
      const { base, produced } = splitNet(netWh, reading.producedWh);
      const hourIndex = Math.floor((reading.startMs - range.startMs) / HOUR_MS);
      baseWh[hourIndex] = base;
      producedWh[hourIndex] = produced;
    }
  }
  return { startMs: range.startMs, baseWh, producedWh };
}

/** How to take the flexible loads out of the home's live power. */
export interface FlexibleDraw {
  meteredDeviceIds: string[];
  /** The power of the loads that are on and have no meter. */
  estimatedW: number;
}

export function getFlexibleDraw(loads: readonly HomeLoad[]): FlexibleDraw {
  const unmeteredLoads = loads.filter(({ isMetered, status }) => !isMetered && status?.isOn);
  return {
    meteredDeviceIds: loads.filter(({ isMetered }) => isMetered).map(({ deviceId }) => deviceId),
    estimatedW: computeSum(unmeteredLoads.map(({ definition }) => getRunPowerW(definition))),
  };
}

/** Live power without the flexible loads. Undefined if the whole home is not being measured. */
export function toBasePower(power: LivePower, draw: FlexibleDraw): BasePower | undefined {
  if (power.gridW === null || power.isDeviceSum) return undefined;
  const meteredW = computeSum(draw.meteredDeviceIds.map((id) => power.powerWByDeviceId[id] ?? 0));
  const flexibleW = meteredW + Math.min(draw.estimatedW, power.loadW ?? Infinity);
  const { base, produced } = splitNet(power.gridW - flexibleW, power.productionW ?? 0);
  return { baseW: base, producedW: produced };
}

export interface SmoothedPower {
  mean: BasePower;
  /** Holds from `sampledAtMs` until the next sample. */
  sample: BasePower;
  sampledAtMs: number;
}

/** The exponential moving average at `nowMs`. */
export function getMeanPower({ mean, sample, sampledAtMs }: SmoothedPower, nowMs: number) {
  const weight = 1 - Math.exp((sampledAtMs - nowMs) / SMOOTHING_MS);
  return {
    baseW: mean.baseW + weight * (sample.baseW - mean.baseW),
    producedW: mean.producedW + weight * (sample.producedW - mean.producedW),
  };
}

export function addPowerSample(
  previous: SmoothedPower | undefined,
  sample: BasePower,
  nowMs: number,
): SmoothedPower {
  return { mean: previous ? getMeanPower(previous, nowMs) : sample, sample, sampledAtMs: nowMs };
}
