import { HOUR_MS } from '../../durations.ts';
import type { TimeRange } from '../time.ts';
import { computeFlows, type MeteredEnergy } from './flows.ts';
import { sumCells, type HourCells } from './hour-cells.ts';
import type { EnergyFlows, EnergyReading, ReadingBasis } from './readings.ts';

/** One local day of each quantity, with all sources merged. */
export interface HomeCells {
  imported: HourCells;
  exported: HourCells;
  produced: HourCells;
  load: HourCells;
  loadBasis: ReadingBasis;
}

/** In a `solar-span` hour, import or load was measured, but production or export is spread. */
type HourKind = 'gap' | 'corrected' | 'measured' | 'span' | 'solar-span';

/** Consecutive hours of a day. */
interface HourRun {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

function getHourKind(cells: HomeCells, corrections: HomeCells, index: number): HourKind {
  if (corrections.load[index]) return 'corrected';
  const mainCell = cells.imported[index] ?? cells.load[index];
  const solarCells = [cells.produced[index], cells.exported[index]];
  if (mainCell?.isSpread) return 'span';
  if (solarCells.some((cell) => cell?.isSpread)) return mainCell ? 'solar-span' : 'span';
  return mainCell || solarCells.some(Boolean) ? 'measured' : 'gap';
}

function groupIntoRuns(kinds: readonly HourKind[]): (HourRun & { kind: HourKind })[] {
  const runs: (HourRun & { kind: HourKind })[] = [];
  kinds.forEach((kind, index) => {
    const lastRun = runs.at(-1);
    if (lastRun?.kind === kind) lastRun.endIndex = index + 1;
    else runs.push({ kind, startIndex: index, endIndex: index + 1 });
  });
  return runs;
}

function computeRunFlows(cells: HomeCells, { startIndex, endIndex }: HourRun): EnergyFlows {
  const metered: MeteredEnergy = {
    importedWh: sumCells(cells.imported.slice(startIndex, endIndex)),
    exportedWh: sumCells(cells.exported.slice(startIndex, endIndex)),
    producedWh: sumCells(cells.produced.slice(startIndex, endIndex)),
    loadWh: sumCells(cells.load.slice(startIndex, endIndex)),
  };
  return computeFlows(metered, cells.loadBasis);
}

/** Production goes with a spread export, since how much of it an hour used is then unknown. */
function omitSpreadCells(cells: HomeCells): HomeCells {
  const omitSpread = (hours: HourCells) => hours.map((cell) => (cell?.isSpread ? undefined : cell));
  return {
    imported: omitSpread(cells.imported),
    exported: omitSpread(cells.exported),
    produced: omitSpread(cells.produced).map((cell, index) =>
      cells.exported[index]?.isSpread ? undefined : cell,
    ),
    load: omitSpread(cells.load),
    loadBasis: cells.loadBasis,
  };
}

/** What `total` holds beyond `parts`. Import is negative where solar offsets a measured load. */
function subtractFlows(total: EnergyFlows, parts: readonly EnergyFlows[]): EnergyFlows {
  const remainder = { ...total };
  for (const part of parts) {
    remainder.consumedWh -= part.consumedWh;
    remainder.producedWh -= part.producedWh;
    remainder.importedWh -= part.importedWh;
    remainder.exportedWh -= part.exportedWh;
  }
  return remainder;
}

/** Turns a day's cells into readings: one for each measured hour, and one for each span. */
export function toHomeReadings(
  cells: HomeCells,
  corrections: HomeCells,
  day: TimeRange,
): EnergyReading[] {
  const measuredCells = omitSpreadCells(cells);
  const toReading = (run: HourRun, flows: EnergyFlows, isSpan: boolean): EnergyReading => ({
    startMs: day.startMs + run.startIndex * HOUR_MS,
    endMs: Math.min(day.endMs, day.startMs + run.endIndex * HOUR_MS),
    isSpan,
    ...flows,
  });
  const toHours = (source: HomeCells, { startIndex, endIndex }: HourRun) =>
    Array.from({ length: endIndex - startIndex }, (_, offset) => {
      const hour = { startIndex: startIndex + offset, endIndex: startIndex + offset + 1 };
      return toReading(hour, computeRunFlows(source, hour), false);
    });

  const hourCount = Math.ceil((day.endMs - day.startMs) / HOUR_MS);
  const kinds = Array.from({ length: hourCount }, (_, index) =>
    getHourKind(cells, corrections, index),
  );
  return groupIntoRuns(kinds).flatMap((run) => {
    switch (run.kind) {
      case 'gap':
        return [];
      case 'corrected':
        return toHours(corrections, run);
      case 'measured':
        return toHours(measuredCells, run);
      case 'span':
        return [toReading(run, computeRunFlows(cells, run), true)];
      case 'solar-span': {
        const hours = toHours(measuredCells, run);
        return [toReading(run, subtractFlows(computeRunFlows(cells, run), hours), true), ...hours];
      }
    }
  });
}
