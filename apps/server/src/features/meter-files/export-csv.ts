import { MINUTE_MS } from '@home-energy/core/durations';
import { QUANTITIES, type Quantity } from '@home-energy/core/model/meter-file';
import type { EnergyDay, EnergyReading } from '@home-energy/core/rules/energy/readings';
import { getUtcOffsetMs, toLocalTime, toTimestamp } from '@home-energy/core/rules/time';
import type { Layout } from './layout.ts';

const COLUMN_NAMES: Record<Quantity, string> = {
  imported: 'Imported (Wh)',
  exported: 'Exported (Wh)',
  produced: 'Produced (Wh)',
  consumed: 'Consumed (Wh)',
};

/** Each row has all four figures. `Measured` names those that the others are derived from. */
export const EXPORT_LAYOUT: Layout = {
  id: 'home-energy-control',
  provider: 'Home Energy Control',
  timestamp: { date: 'Start' },
  anchor: 'start',
  end: { date: 'End' },
  values: QUANTITIES.map((quantity) => ({
    column: COLUMN_NAMES[quantity],
    quantity,
    unit: 'Wh',
    where: [{ column: 'Measured', text: quantity, isPartial: true }],
  })),
};

type MeasuredFlags = Partial<Record<Quantity, boolean>>;

/** The inverse of `computeFlows`: the figures from which it gives this reading again. */
function getMeasuredFlags(reading: EnergyReading): MeasuredFlags {
  const { importedWh, exportedWh, producedWh, consumedWh, basis } = reading;
  if (basis === 'production-only') return { produced: true, exported: exportedWh > 0 };
  if (basis === 'grid-only') return { imported: true, exported: true };
  if (reading.isExportEstimated) return { imported: true, produced: true, consumed: true };

  const isBalanced = Math.abs(importedWh + Math.max(0, producedWh - exportedWh) - consumedWh) < 1;
  if (!isBalanced) {
    return { imported: producedWh === 0, exported: true, produced: producedWh > 0, consumed: true };
  }
  const hasSolar = producedWh > 0 || exportedWh > 0;
  return { imported: true, exported: hasSolar, produced: hasSolar };
}

/** A solar span overlaps measured hours. Its import is negative if they measured the load. */
function getFlagsWithinDay(reading: EnergyReading, { readings }: EnergyDay): MeasuredFlags {
  const overlapping = readings.find(
    (other) => other !== reading && other.startMs < reading.endMs && other.endMs > reading.startMs,
  );
  if (!overlapping) return getMeasuredFlags(reading);

  const exported = reading.exportedWh > 0 && !reading.isExportEstimated;
  if (reading.isSpan) return { produced: reading.producedWh > 0 || !exported, exported };
  return { [overlapping.importedWh < 0 ? 'consumed' : 'imported']: true, exported };
}

export function formatLocalTimestamp(instantMs: number, timezone: string): string {
  const offsetMs = getUtcOffsetMs(instantMs, timezone);
  const offset = (offsetMs < 0 ? '-' : '+') + toLocalTime(Math.abs(offsetMs) / MINUTE_MS);
  return toTimestamp(instantMs + offsetMs).slice(0, 19) + offset;
}

export function formatCsvHeader(separator: string): string {
  const names = QUANTITIES.map((quantity) => COLUMN_NAMES[quantity]);
  return ['Start', 'End', ...names, 'Measured'].join(separator) + '\r\n';
}

/** Whole Wh need no decimal mark, and no cell holds users' text, so nothing is quoted. */
export function formatCsvRows(day: EnergyDay, timezone: string, separator: string): string {
  const rows = day.readings.map((reading) => {
    const measuredFlags = getFlagsWithinDay(reading, day);
    return [
      formatLocalTimestamp(reading.startMs, timezone),
      formatLocalTimestamp(reading.endMs, timezone),
      ...QUANTITIES.map((quantity) => Math.round(reading[`${quantity}Wh`])),
      QUANTITIES.filter((quantity) => measuredFlags[quantity]).join(' '),
    ];
  });
  return rows.map((cells) => cells.join(separator) + '\r\n').join('');
}
