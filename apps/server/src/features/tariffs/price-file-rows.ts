import { findCertainDateOrder, findLikelyDateOrder } from '../meter-files/date-order.ts';
import type { DatedRow } from '../meter-files/dated-rows.ts';
import { MeterFileError } from '../meter-files/meter-file-error.ts';
import { parseDate, parseTimeOfDay, splitTimestamp } from '../meter-files/parse-time.ts';
import { getCell, locateCell, type Cell } from '../meter-files/table.ts';
import type { PriceTable } from './price-file-columns.ts';

/** A bare number in a time column is the hour at which the price starts. */
function parseStartTime(cell: Cell) {
  const hour = /^([01]?\d|2[0-3])([.,]0+)?$/.exec(String(cell))?.[1];
  return parseTimeOfDay(hour === undefined ? cell : `${hour}:00`);
}

function listDataRowIndexes({ table, headerRowIndex }: PriceTable): number[] {
  const header = table.rows[headerRowIndex] ?? [];
  return table.rows.flatMap((row, rowIndex) => {
    const lastIndex = row.findLastIndex((cell) => cell !== '');
    const isHeader =
      rowIndex <= headerRowIndex || header.every((cell, index) => cell === row[index]);
    if (isHeader || lastIndex < 0) return [];
    if (lastIndex < header.length) return rowIndex;
    throw new MeterFileError('file-extra-cells', locateCell(table, rowIndex, lastIndex));
  });
}

/** Reads the date and time of each row below the header. */
export function readPriceRows(priceTable: PriceTable): DatedRow[] {
  const { table, headerRowIndex, dateIndex, timeIndex } = priceTable;
  const throwInvalidTime = (rowIndex: number, columnIndex: number): never => {
    throw new MeterFileError('file-invalid-time', locateCell(table, rowIndex, columnIndex));
  };
  const isUtc = [dateIndex, timeIndex ?? dateIndex].some((columnIndex) =>
    /utc/i.test(String(getCell(table, headerRowIndex, columnIndex))),
  );

  const splitRows = listDataRowIndexes(priceTable).map((rowIndex) => {
    const { dateText, time } =
      splitTimestamp(getCell(table, rowIndex, dateIndex)) ?? throwInvalidTime(rowIndex, dateIndex);
    if (timeIndex === undefined) return { rowIndex, dateText, time };
    const startTime = parseStartTime(getCell(table, rowIndex, timeIndex));
    return { rowIndex, dateText, time: startTime ?? throwInvalidTime(rowIndex, timeIndex) };
  });

  const dateTexts = [...new Set(splitRows.map((row) => row.dateText))];
  const order = findCertainDateOrder(dateTexts) ?? findLikelyDateOrder(dateTexts, undefined);
  if (!order) throw new MeterFileError('file-ambiguous-dates');
  const datesByText = new Map(dateTexts.map((text) => [text, parseDate(text, order)]));

  return splitRows.map(({ rowIndex, dateText, time }) => ({
    rowIndex,
    timestamp: {
      date: datesByText.get(dateText) ?? throwInvalidTime(rowIndex, dateIndex),
      minuteOfDay: time?.minuteOfDay ?? 0,
      utcOffsetMs: time?.utcOffsetMs ?? (isUtc ? 0 : undefined),
    },
  }));
}
