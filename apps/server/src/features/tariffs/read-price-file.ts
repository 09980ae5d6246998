import { HOUR_MS, MINUTE_MS } from '@home-energy/core/durations';
import type { PriceSlot, PublishedPrices } from '@home-energy/core/rules/tariff/rates';
import { priceSchema, type DayColour } from '@home-energy/core/rules/tariff/tariff';
import type { LocalDate } from '@home-energy/core/rules/time';
import { ApiError } from '../../http/api-error.ts';
import { readDatedRows, type DatedRow } from '../meter-files/dated-rows.ts';
import { MeterFileError } from '../meter-files/meter-file-error.ts';
import { MISSING_VALUE } from '../meter-files/parse-number.ts';
import { readTables } from '../meter-files/read-tables.ts';
import { resolveInstants, type TimedRow } from '../meter-files/resolve-instants.ts';
import { inferStepsMs } from '../meter-files/steps.ts';
import { getCell, locateCell, normalizeName, type Table } from '../meter-files/table.ts';
import { findPriceTable, type PriceColumn, type PriceTable } from './price-file-columns.ts';

/** Six years of half-hours. */
const MAX_ROWS = 110_000;
const MIN_STEP_MS = 5 * MINUTE_MS;

export interface PriceFileUpload {
  bytes: Uint8Array;
  timezone: string;
}

/** The digits are the codes of the Tempo feed. Null is a day that is not yet known. */
const COLOURS_BY_NAME = new Map<string, DayColour | null>([
  ...['blue', 'bleu', '1'].map((name) => [name, 'blue'] as const),
  ...['white', 'blanc', '2'].map((name) => [name, 'white'] as const),
  ...['red', 'rouge', '3'].map((name) => [name, 'red'] as const),
  ...['unknown', 'inconnu', '0'].map((name) => [name, null] as const),
]);

function readColours(table: Table, rows: DatedRow[], columnIndex: number) {
  const coloursByDate = new Map<LocalDate, DayColour>();
  for (const { rowIndex, timestamp } of rows) {
    const position = locateCell(table, rowIndex, columnIndex);
    const text = String(getCell(table, rowIndex, columnIndex));
    const colour =
      MISSING_VALUE.test(text) || text === '?' ? null : COLOURS_BY_NAME.get(normalizeName(text));
    if (colour === null) continue;
    if (colour === undefined) {
      throw new ApiError('price-file-colour', 'The cell is not blue, white or red', {
        details: position,
      });
    }
    if ((coloursByDate.get(timestamp.date) ?? colour) !== colour) {
      throw new MeterFileError('file-conflicting-rows', position);
    }
    coloursByDate.set(timestamp.date, colour);
  }
  return coloursByDate;
}

/** A price has no thousands separator, so a comma is a decimal mark. Null is a gap. */
function readPrice(table: Table, rowIndex: number, column: PriceColumn): number | null {
  const text = String(getCell(table, rowIndex, column.index)).replace(/[\p{Sc}\s]/gu, '');
  if (MISSING_VALUE.test(text)) return null;
  const price = Number(text.replace(',', '.').replace('−', '-'));
  if (priceSchema.safeParse(price).success) return price / column.divisor;
  throw new MeterFileError('file-invalid-number', locateCell(table, rowIndex, column.index));
}

function readSlots(table: Table, rows: TimedRow[], column: PriceColumn): PriceSlot[] {
  const pricesByStartMs = new Map<number, number | null>();
  for (const { row, instantMs } of rows) {
    const price = readPrice(table, row.rowIndex, column);
    const earlierPrice = pricesByStartMs.get(instantMs) ?? price;
    if (price !== null && price !== earlierPrice) {
      const position = locateCell(table, row.rowIndex, column.index);
      throw new MeterFileError('file-conflicting-rows', position);
    }
    pricesByStartMs.set(instantMs, earlierPrice);
  }

  const stepsMs = inferStepsMs([...pricesByStartMs.keys()]);
  return [...pricesByStartMs].flatMap(([startMs, price], index) => {
    const stepMs = stepsMs[index] ?? stepsMs.at(-1) ?? Infinity;
    if (stepMs < MIN_STEP_MS || stepMs > HOUR_MS) {
      throw new ApiError('price-file-step', 'Rows must be from 5 to 60 minutes apart');
    }
    return price === null ? [] : { startMs, endMs: startMs + stepMs, price };
  });
}

function readPriceTable(priceTable: PriceTable, timezone: string): PublishedPrices {
  const { table, colourIndex, importColumn, exportColumn } = priceTable;
  if (table.rows.length > MAX_ROWS) {
    throw new ApiError('price-file-too-long', `The file has more than ${MAX_ROWS} rows`);
  }
  const { rows } = readDatedRows(priceTable);
  if (rows.length === 0) return {};
  if (colourIndex !== undefined) return { coloursByDate: readColours(table, rows, colourIndex) };

  const timedRows = resolveInstants(rows, 'start', timezone);
  return {
    importSlots: importColumn && readSlots(table, timedRows, importColumn),
    exportSlots: exportColumn && readSlots(table, timedRows, exportColumn),
  };
}

/** Reads a table of day colours, or of prices by the hour or less. Times are local by default. */
export async function readPriceFile({ bytes, timezone }: PriceFileUpload) {
  const priceTable = findPriceTable(await readTables(bytes));
  const file = priceTable ? readPriceTable(priceTable, timezone) : {};
  if (file.coloursByDate?.size || file.importSlots?.length || file.exportSlots?.length) return file;
  throw new ApiError('price-file-layout', 'The file has no table of dates with prices or colours');
}
