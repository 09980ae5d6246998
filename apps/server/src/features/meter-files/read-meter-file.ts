import {
  QUANTITIES,
  RESOLUTIONS,
  type DateOrder,
  type PlainTable,
  type Quantity,
  type Resolution,
} from '@home-energy/core/model/meter-file';
import { matchLayout, type MatchedTable } from './match-layout.ts';
import { MeterFileError } from './meter-file-error.ts';
import { applyMapping, detectPlainTable } from './plain-table.ts';
import { readSeries, type ReadOptions, type TableSeries } from './read-series.ts';
import { readTables } from './read-tables.ts';
import { fillGaps, getResolution, roundToWh, sumByHour, type Series } from './series.ts';

export interface MeterFile {
  layoutId: string;
  provider: string | null;
  /** Of the shortest intervals. */
  resolution: Resolution;
  /** The file does not say what it measures: `ReadOptions.quantity` does. */
  asksQuantity: boolean;
  /** Set if the dates would also be valid in the other order. */
  assumedDateOrder: DateOrder | null;
  /** The phases that were added up, if the layout has a file for each. */
  phases: string[];
  /** In whole Wh. */
  series: Series;
}

type ReadResult =
  | { kind: 'readings'; file: MeterFile }
  /** The file has no known layout. Read it again with the `mapping` that the user confirms. */
  | { kind: 'plain-table'; table: PlainTable };

/** Phases add up. Within one phase, each table only fills the gaps of those before it. */
function combineTables(tables: TableSeries[], quantity: Quantity, timezone: string) {
  const phases = new Set(tables.map(({ layout }) => layout.phase));
  const intervals = [...phases].flatMap((phase) =>
    tables
      .filter(({ layout }) => layout.phase === phase)
      .map(({ series }) => series[quantity] ?? [])
      .reduce(fillGaps),
  );
  return sumByHour(intervals, timezone).map(roundToWh);
}

function readMatchedTables(matchedTables: MatchedTable[], options: ReadOptions): MeterFile {
  const rankResolution = ({ series }: TableSeries) => RESOLUTIONS.indexOf(getResolution(series));
  const tables = matchedTables
    .map((matched) => readSeries(matched, options))
    .filter(({ series }) => Object.values(series).some((intervals) => intervals.length > 0))
    .sort((left, right) => rankResolution(left) - rankResolution(right));
  const [finestTable] = tables;
  if (!finestTable) throw new MeterFileError('file-no-readings');

  const series: Series = {};
  for (const quantity of QUANTITIES) {
    const intervals = combineTables(tables, quantity, options.timezone);
    if (intervals.length > 0) series[quantity] = intervals;
  }
  return {
    layoutId: finestTable.layout.id,
    provider: finestTable.layout.provider,
    resolution: getResolution(series),
    asksQuantity: tables.some(({ layout }) => layout.asksQuantity),
    assumedDateOrder: tables.find((table) => table.assumedDateOrder)?.assumedDateOrder ?? null,
    phases: [...new Set(tables.flatMap(({ layout }) => layout.phase ?? []))].sort(),
    series,
  };
}

/** Reads a meter's history from a CSV, XLSX or ZIP file, or throws a `MeterFileError`. */
export async function readMeterFile(bytes: Uint8Array, options: ReadOptions): Promise<ReadResult> {
  const tables = await readTables(bytes);
  const matchedTables = tables.flatMap((table) => matchLayout(table) ?? []);
  if (matchedTables.length > 0) {
    return { kind: 'readings', file: readMatchedTables(matchedTables, options) };
  }

  const plainTables = tables.flatMap((table) => detectPlainTable(table) ?? []);
  if (!plainTables[0]) throw new MeterFileError('file-unknown-layout');
  const { mapping } = options;
  if (!mapping) return { kind: 'plain-table', table: plainTables[0].description };
  const mappedTables = plainTables.map((table) => applyMapping(table, mapping));
  return { kind: 'readings', file: readMatchedTables(mappedTables, options) };
}
