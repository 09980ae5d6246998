import { isAscii } from 'node:buffer';
import { MINUTE_MS } from '@home-energy/core/durations';
import type { Language } from '@home-energy/core/model/fields';
import { QUANTITIES, type Quantity } from '@home-energy/core/model/meter-file';
import type { EnergyDay, EnergyReading } from '@home-energy/core/rules/energy/readings';
import { getUtcOffsetMs, toLocalTime, toTimestamp } from '@home-energy/core/rules/time';
import { EXPORT_TERMS, listExportColumnNames } from './export-layouts.ts';

/** Without it, Excel does not read a CSV file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

export interface CsvFormat {
  language: Language;
  separator: string;
}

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

export function formatCsvHeader({ language, separator }: CsvFormat): string {
  const header = listExportColumnNames(language).join(separator) + '\r\n';
  return isAscii(Buffer.from(header)) ? header : BYTE_ORDER_MARK + header;
}

/** Whole Wh need no decimal mark, and no cell holds users' text, so nothing is quoted. */
export function formatCsvRows(day: EnergyDay, timezone: string, format: CsvFormat): string {
  const terms = EXPORT_TERMS[format.language];
  const rows = day.readings.map((reading) => {
    const measuredFlags = getFlagsWithinDay(reading, day);
    return [
      formatLocalTimestamp(reading.startMs, timezone),
      formatLocalTimestamp(reading.endMs, timezone),
      ...QUANTITIES.map((quantity) => Math.round(reading[`${quantity}Wh`])),
      QUANTITIES.filter((quantity) => measuredFlags[quantity])
        .map((quantity) => terms[quantity].toLowerCase())
        .join(' '),
    ];
  });
  return rows.map((cells) => cells.join(format.separator) + '\r\n').join('');
}
