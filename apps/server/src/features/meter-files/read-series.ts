import {
  DATE_ORDERS,
  QUANTITIES,
  type DateOrder,
  type Quantity,
  type ReadingChoices,
} from '@home-energy/core/model/meter-file';
import { readDatedRows, type DatedRow } from './dated-rows.ts';
import { listIntervals } from './intervals.ts';
import type { Layout } from './layout.ts';
import type { MatchedTable } from './match-layout.ts';
import { MeterFileError } from './meter-file-error.ts';
import { readSamples } from './samples.ts';
import { sumByHour, sumWh, trimToPresent, type Interval, type Series } from './series.ts';

export interface ReadOptions extends ReadingChoices {
  /** The zone of clock times that have no offset, and of the hours that readings are summed in. */
  timezone: string;
  /** If given, later readings are refused. */
  nowMs?: number;
}

export interface TableSeries {
  layout: Layout<number>;
  series: Series;
  assumedDateOrder: DateOrder | undefined;
}

interface Flow {
  quantity: Quantity;
  intervals: Interval[];
}

function splitNetFlow(intervals: Interval[]): Flow[] {
  const keepDirection = (sign: number) =>
    intervals.map((interval) => ({ ...interval, energyWh: Math.max(0, sign * interval.energyWh) }));
  return [
    { quantity: 'imported', intervals: keepDirection(1) },
    { quantity: 'exported', intervals: keepDirection(-1) },
  ];
}

/** A meter away from the grid connection can be wired either way round. */
function reassignQuantity(series: Series, quantity: Quantity): Series {
  if (quantity === 'imported') return series;
  const { imported = [], exported = [] } = series;
  if (quantity === 'exported') return { exported: series.exported ?? imported };
  return { [quantity]: sumWh(exported) > sumWh(imported) ? exported : imported };
}

function buildSeries(matched: MatchedTable, rows: DatedRow[], options: ReadOptions): Series {
  const { timezone, nowMs, quantity: chosenQuantity = 'imported' } = options;

  const flows = readSamples(matched, rows, timezone).flatMap((column) => {
    const intervals = listIntervals(matched, column, timezone);
    const { quantity, isNet } = column.valueColumn;
    const hasBothDirections = isNet && intervals.some((interval) => interval.energyWh < 0);
    return hasBothDirections ? splitNetFlow(intervals) : { quantity, intervals };
  });

  const series: Series = {};
  for (const quantity of QUANTITIES) {
    const intervals = flows.flatMap((flow) => (flow.quantity === quantity ? flow.intervals : []));
    if (intervals.length > 0) series[quantity] = sumByHour(intervals, timezone);
  }
  const pastSeries = nowMs === undefined ? series : trimToPresent(series, nowMs, timezone);
  return matched.layout.asksQuantity ? reassignQuantity(pastSeries, chosenQuantity) : pastSeries;
}

function isReadable(matched: MatchedTable, options: ReadOptions): boolean {
  try {
    readSeries(matched, options);
    return true;
  } catch {
    return false;
  }
}

/** Reads one table: its rows, their times, their values, and then the energy of each hour. */
export function readSeries(matched: MatchedTable, options: ReadOptions): TableSeries {
  const { rows, assumedDateOrder } = readDatedRows(matched, options.dateOrder);
  try {
    return {
      layout: matched.layout,
      series: buildSeries(matched, rows, options),
      assumedDateOrder,
    };
  } catch (error) {
    // A wrong guess can move a day into the future, or away from its clock change.
    const isGuessed = assumedDateOrder !== undefined && options.dateOrder === undefined;
    const isReadableIn = (dateOrder: DateOrder) => isReadable(matched, { ...options, dateOrder });
    if (isGuessed && DATE_ORDERS.some(isReadableIn))
      throw new MeterFileError('file-ambiguous-dates');
    throw error;
  }
}
