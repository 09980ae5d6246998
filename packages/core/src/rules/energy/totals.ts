import { HOUR_MS } from '../../durations.ts';
import type { EnergyDay, ReadingBasis } from './readings.ts';

/** Energy is rounded to whole Wh. */
export interface EnergyTotals {
  /** The hours whose consumption is known, singly or as part of a span. */
  hourCount: number;
  consumedWh: number;
  producedWh: number;
  importedWh: number;
  exportedWh: number;
  /** The part of `consumedWh` that was not imported. */
  solarUsedWh: number;
  /** The parts of `consumedWh` and `producedWh` that are known only as the totals of spans. */
  spanConsumedWh: number;
  spanProducedWh: number;
  /** (produced − exported) / produced. Null without production. */
  selfConsumptionPct: number | null;
  isExportEstimated: boolean;
  bases: ReadingBasis[];
}

export function sumReadings(days: readonly EnergyDay[]): EnergyTotals {
  const sumsWh = { consumed: 0, produced: 0, imported: 0, exported: 0 };
  const spansWh = { consumed: 0, produced: 0 };
  // Self-consumption counts only the readings in which production and its use are both known.
  const solarWh = { produced: 0, used: 0 };
  const bases = new Set<ReadingBasis>();
  let isExportEstimated = false;
  let coveredMs = 0;
  let coveredUntilMs = -Infinity;

  for (const { readings } of days) {
    for (const reading of readings) {
      sumsWh.consumed += reading.consumedWh;
      sumsWh.produced += reading.producedWh;
      sumsWh.imported += reading.importedWh;
      sumsWh.exported += reading.exportedWh;
      if (reading.isSpan) {
        spansWh.consumed += reading.consumedWh;
        spansWh.produced += reading.producedWh;
      }
      bases.add(reading.basis);
      isExportEstimated ||= reading.isExportEstimated;
      if (reading.basis === 'production-only') continue;

      if (reading.producedWh > 0) {
        solarWh.produced += reading.producedWh;
        solarWh.used += Math.min(reading.producedWh, reading.consumedWh - reading.importedWh);
      }
      coveredMs += Math.max(0, reading.endMs - Math.max(reading.startMs, coveredUntilMs));
      coveredUntilMs = Math.max(coveredUntilMs, reading.endMs);
    }
  }

  return {
    hourCount: Math.ceil(coveredMs / HOUR_MS),
    consumedWh: Math.round(sumsWh.consumed),
    producedWh: Math.round(sumsWh.produced),
    importedWh: Math.round(sumsWh.imported),
    exportedWh: Math.round(sumsWh.exported),
    solarUsedWh: Math.max(0, Math.round(sumsWh.consumed - sumsWh.imported)),
    spanConsumedWh: Math.round(spansWh.consumed),
    spanProducedWh: Math.round(spansWh.produced),
    selfConsumptionPct: solarWh.produced > 0 ? (100 * solarWh.used) / solarWh.produced : null,
    isExportEstimated,
    bases: [...bases],
  };
}
