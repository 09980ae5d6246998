import { MAX_LISTED_GAPS, type FileDescription } from '@home-energy/core/api/imports';
import { appendToGroup } from '@home-energy/core/append-to-group';
import { DAY_MS, HOUR_MS } from '@home-energy/core/durations';
import type { PlainTable } from '@home-energy/core/model/meter-file';
import { computeSum } from '@home-energy/core/numbers';
import type { MeterMeasurement } from '@home-energy/core/rules/energy/readings';
import { toLocalDateTime, toTimestamp, type TimeRange } from '@home-energy/core/rules/time';
import { joinRanges } from '@home-energy/core/rules/time-ranges';
import type { ImportedSeries } from '../energy/imported-measurements.ts';
import { MeterFileError } from '../meter-files/meter-file-error.ts';
import { readMeterFile, type MeterFile } from '../meter-files/read-meter-file.ts';
import type { ReadOptions } from '../meter-files/read-series.ts';
import { sumWh } from '../meter-files/series.ts';
import { toMeasurements } from '../meter-files/to-measurements.ts';

/** Whole UTC days, few enough that the server handles a part in milliseconds. */
const PART_DURATION_MS = 120 * DAY_MS;

export interface Upload {
  bytes: Uint8Array;
  options: ReadOptions;
}

export interface ParsedReadings {
  kind: 'readings';
  description: FileDescription;
  /** Each is an `ImportedSeries[]` as JSON, which crosses processes far faster than objects do. */
  parts: string[];
}

export type ParsedUpload = ParsedReadings | { kind: 'plain-table'; table: PlainTable };

/** The gaps of at least an hour between `ranges`, longest first. */
function listGaps(ranges: TimeRange[]): FileDescription['longestGaps'] {
  return ranges
    .map(({ endMs }, index) => ({
      startsAt: toTimestamp(endMs),
      hourCount: Math.floor(((ranges[index + 1]?.startMs ?? endMs) - endMs) / HOUR_MS),
    }))
    .filter(({ hourCount }) => hourCount > 0)
    .sort((left, right) => right.hourCount - left.hourCount);
}

function describeFile({ series, ...details }: MeterFile, timezone: string): FileDescription {
  const ranges = joinRanges(Object.values(series).flat());
  const [firstRange, lastRange] = [ranges[0], ranges.at(-1)];
  if (!firstRange || !lastRange) throw new MeterFileError('file-no-readings');

  const gaps = listGaps(ranges);
  return {
    ...details,
    firstDate: toLocalDateTime(firstRange.startMs, timezone).date,
    lastDate: toLocalDateTime(lastRange.endMs - 1, timezone).date,
    totalsWh: Object.fromEntries(
      Object.entries(series).map(([quantity, intervals]) => [quantity, sumWh(intervals)]),
    ),
    gapCount: gaps.length,
    missingHourCount: computeSum(gaps.map((gap) => gap.hourCount)),
    longestGaps: gaps.slice(0, MAX_LISTED_GAPS),
  };
}

function splitIntoParts(meters: ImportedSeries[]): string[] {
  const metersByPart = new Map<number, ImportedSeries[]>();
  for (const { role, measurements } of meters) {
    const measurementsByPart = new Map<number, MeterMeasurement[]>();
    for (const measurement of measurements) {
      appendToGroup(
        measurementsByPart,
        Math.floor(measurement.startMs / PART_DURATION_MS),
        measurement,
      );
    }
    for (const [partKey, part] of measurementsByPart) {
      appendToGroup(metersByPart, partKey, { role, measurements: part });
    }
  }
  return [...metersByPart.values()].map((part) => JSON.stringify(part));
}

/** All the work on an upload that needs no database. It runs in a worker process. */
export async function parseUpload({ bytes, options }: Upload): Promise<ParsedUpload> {
  const result = await readMeterFile(bytes, options);
  if (result.kind === 'plain-table') return result;

  return {
    kind: 'readings',
    description: describeFile(result.file, options.timezone),
    parts: splitIntoParts(toMeasurements(result.file.series)),
  };
}
