import { HOUR_MS } from '@home-energy/core/durations';
import type { ValueUnit } from '@home-energy/core/model/meter-file';
import { clampToRange } from '@home-energy/core/numbers';
import { advanceCounter, type CounterState } from '@home-energy/core/rules/counter';
import type { TimeRange } from '@home-energy/core/rules/time';
import type { Layout } from './layout.ts';
import type { MatchedTable } from './match-layout.ts';
import { MeterFileError } from './meter-file-error.ts';
import { listCandidatesMs } from './resolve-instants.ts';
import type { Sample, SampledColumn } from './samples.ts';
import type { Interval } from './series.ts';
import { addStep, inferStepsMs } from './steps.ts';
import { locateCell } from './table.ts';

/** A large domestic supply: 200 A at 240 V. */
const MAX_SUPPLY_POWER_W = 48_000;
/** Beyond any home, yet low enough to catch Wh that are read as kWh. */
const MAX_MEAN_POWER_W = 3 * MAX_SUPPLY_POWER_W;
/** Differences of floating-point counters can fall just below zero. */
const MIN_ENERGY_WH = -0.01;

const SCALE_BY_UNIT: Record<ValueUnit, number> = { kWh: 1000, Wh: 1, kW: 1000, W: 1 };

function toWh(value: number, unit: ValueUnit, { startMs, endMs }: TimeRange): number {
  const isPower = unit === 'W' || unit === 'kW';
  return value * SCALE_BY_UNIT[unit] * (isPower ? (endMs - startMs) / HOUR_MS : 1);
}

function isPlausible(energyWh: number, { startMs, endMs }: TimeRange): boolean {
  return energyWh >= MIN_ENERGY_WH && energyWh <= (MAX_MEAN_POWER_W * (endMs - startMs)) / HOUR_MS;
}

function listCounterIntervals({ samples, valueColumn }: SampledColumn): Interval[] {
  const intervals: Interval[] = [];
  let previousState: CounterState | undefined;
  for (const { instantMs, value } of samples) {
    if (value === null) continue;
    const { state, riseWh } = advanceCounter(previousState, {
      valueWh: value * SCALE_BY_UNIT[valueColumn.unit],
      atMs: instantMs,
      maxPowerW: MAX_SUPPLY_POWER_W,
    });
    if (previousState && riseWh !== null) {
      intervals.push({ startMs: previousState.seenAtMs, endMs: instantMs, energyWh: riseWh });
    }
    previousState = state;
  }
  return intervals;
}

function listRanges(samples: Sample[], layout: Layout<number>, timezone: string): TimeRange[] {
  const needsSteps = !layout.end && !layout.stepMs;
  const stepsMs = needsSteps ? inferStepsMs(samples.map((sample) => sample.instantMs)) : [];
  const getStepMs = (index: number) =>
    layout.stepMs ?? stepsMs[clampToRange(index, 0, stepsMs.length - 1)] ?? NaN;

  return samples.map(({ instantMs, row }, index) => {
    if (row.end) {
      const endMs = listCandidatesMs(row.end, timezone).find((ms) => ms > instantMs) ?? instantMs;
      // Around the autumn change, a stated end can be an hour late.
      return { startMs: instantMs, endMs: Math.min(endMs, samples[index + 1]?.instantMs ?? endMs) };
    }
    return layout.anchor === 'end'
      ? { startMs: addStep(instantMs, -getStepMs(index - 1), timezone), endMs: instantMs }
      : { startMs: instantMs, endMs: addStep(instantMs, getStepMs(index), timezone) };
  });
}

/** The energy of each sample that has a value, oldest first. */
export function listIntervals(
  { table, layout }: MatchedTable,
  column: SampledColumn,
  timezone: string,
): Interval[] {
  const { samples, valueColumn } = column;
  if (samples.every((sample) => sample.value === null)) return [];
  if (layout.anchor === 'counter' || layout.anchor === 'midnight-counter') {
    return listCounterIntervals(column);
  }

  const ranges = listRanges(samples, layout, timezone);
  const intervals: Interval[] = [];
  for (const [index, { value, row }] of samples.entries()) {
    const range = ranges[index];
    if (value === null || !range) continue;
    if (range.endMs <= range.startMs) {
      const position = locateCell(table, row.rowIndex, (layout.end ?? layout.timestamp).date);
      throw new MeterFileError('file-invalid-time', position);
    }
    const energyWh = toWh(value, valueColumn.unit, range);
    if (!isPlausible(valueColumn.isNet ? Math.abs(energyWh) : energyWh, range)) {
      const position = locateCell(table, row.rowIndex, valueColumn.column);
      throw new MeterFileError('file-implausible-value', position);
    }
    intervals.push({ startMs: range.startMs, endMs: range.endMs, energyWh });
  }
  return intervals;
}
