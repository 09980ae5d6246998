import { HOUR_MS } from '../../durations.ts';
import type { TimeRange } from '../time.ts';
import type { MeterMeasurement } from './readings.ts';

/** One quantity, such as import, in one hour. */
interface HourCell {
  energyWh: number;
  coveredMs: number;
  /** `energyWh` includes an even share of a longer measurement, so only its sums are meaningful. */
  isSpread: boolean;
  isFromFile: boolean;
}

/** By hour since local midnight. Undefined where nothing was measured. */
export type HourCells = (HourCell | undefined)[];

/** Adds up measurements by hour, sharing each among the hours that it overlaps. */
export function toHourCells(
  measurements: readonly MeterMeasurement[],
  getEnergyWh: (measurement: MeterMeasurement) => number | null,
  day: TimeRange,
  { isFromFile = false } = {},
): HourCells {
  const cells: HourCells = [];
  for (const measurement of measurements) {
    const energyWh = getEnergyWh(measurement);
    if (energyWh === null) continue;
    const durationMs = measurement.endMs - measurement.startMs;
    const fromMs = Math.max(measurement.startMs, day.startMs) - day.startMs;
    const toMs = Math.min(measurement.endMs, day.endMs) - day.startMs;

    for (let index = Math.floor(fromMs / HOUR_MS); index * HOUR_MS < toMs; index++) {
      const overlapMs = Math.min(toMs, (index + 1) * HOUR_MS) - Math.max(fromMs, index * HOUR_MS);
      const cell = (cells[index] ??= { energyWh: 0, coveredMs: 0, isSpread: false, isFromFile });
      cell.energyWh += (energyWh * overlapMs) / durationMs;
      cell.coveredMs = Math.min(HOUR_MS, cell.coveredMs + overlapMs);
      // A counter that did not move is known to be zero in each of its hours.
      cell.isSpread ||= durationMs > HOUR_MS && energyWh > 0;
    }
  }
  return cells;
}

/** Fills the hours that `merged` lacks, and completes those that it covers only in part. */
function mergeMeasuredHours(merged: HourCells, layer: HourCells): void {
  layer.forEach((cell, index) => {
    const existing = merged[index];
    if (!cell || cell.isSpread || cell.coveredMs <= (existing?.coveredMs ?? 0)) return;
    merged[index] = { ...cell, energyWh: Math.max(cell.energyWh, existing?.energyWh ?? 0) };
  });
}

/** Shares what the layer's spans hold beyond `merged` among the hours that `merged` lacks. */
function mergeSpreadHours(merged: HourCells, layer: HourCells): void {
  let remainderWh = 0;
  const incompleteHours: { index: number; cell: HourCell }[] = [];
  layer.forEach((cell, index) => {
    if (!cell?.isSpread) return;
    remainderWh += cell.energyWh - (merged[index]?.energyWh ?? 0);
    if (cell.coveredMs > (merged[index]?.coveredMs ?? 0)) {
      incompleteHours.push({ index, cell });
    }
  });

  for (const { index, cell } of incompleteHours) {
    const shareWh = Math.max(0, remainderWh) / incompleteHours.length;
    merged[index] = { ...cell, energyWh: (merged[index]?.energyWh ?? 0) + shareWh };
  }
}

/** Merges several sources of one quantity, given in order of precedence, counting nothing twice. */
export function mergeLayers(layers: readonly HourCells[]): HourCells {
  const merged: HourCells = [];
  for (const layer of layers) mergeMeasuredHours(merged, layer);
  for (const layer of layers) mergeSpreadHours(merged, layer);
  return merged;
}

/** Null if no cell was measured. */
export function sumCells(cells: HourCells): number | null {
  return cells.reduce<number | null>(
    (sum, cell) => (cell ? (sum ?? 0) + cell.energyWh : sum),
    null,
  );
}
