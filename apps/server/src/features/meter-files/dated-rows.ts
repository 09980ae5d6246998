import { MINUTE_MS } from '@home-energy/core/durations';
import type { DateOrder } from '@home-energy/core/model/meter-file';
import type { LocalDate } from '@home-energy/core/rules/time';
import { listDataRowIndexes, type DatedTable } from './data-rows.ts';
import { findCertainDateOrder, findLikelyDateOrder } from './date-order.ts';
import type { Layout, TimestampColumns } from './layout.ts';
import { MeterFileError } from './meter-file-error.ts';
import {
  isDateCell,
  parseDate,
  parseTimeOfDay,
  splitTimestamp,
  type SplitTimestamp,
  type TimeOfDay,
} from './parse-time.ts';
import { getCell, locateCell, type Cell, type Table } from './table.ts';

/** A time as the file gives it, before any time zone applies. */
export interface ClockTime extends TimeOfDay {
  date: LocalDate;
}

export interface DatedRow<Time = ClockTime> {
  rowIndex: number;
  timestamp: Time;
  end?: Time;
}

const END_OF_DAY: TimeOfDay = { minuteOfDay: 24 * 60 };

function throwInvalidTime(table: Table, rowIndex: number, columnIndex: number): never {
  throw new MeterFileError('file-invalid-time', locateCell(table, rowIndex, columnIndex));
}

/** Reads `1` to `25`, or `01:00` to `25:00`. A spreadsheet may turn `24:00` into `00:00`. */
function parseHourLabel(cell: Cell): TimeOfDay | undefined {
  const text = String(cell).normalize('NFKC').replace(',', '.');
  const hour = text === '' ? NaN : Number(text.replace(/(:00){1,2}$/, ''));
  const isHourNumber = Number.isInteger(hour) && hour >= 0 && hour <= 25;
  const time = isHourNumber ? { minuteOfDay: hour * 60 } : parseTimeOfDay(cell);
  return time?.minuteOfDay === 0 ? END_OF_DAY : time;
}

/** Reads `0` to `23`, or a clock time. */
function parseStartHour(cell: Cell): TimeOfDay | undefined {
  const hour = /^([01]?\d|2[0-3])([.,]0+)?$/.exec(String(cell))?.[1];
  return parseTimeOfDay(hour === undefined ? cell : `${hour}:00`);
}

const TIME_PARSERS: Partial<Record<Layout['anchor'], typeof parseTimeOfDay>> = {
  'hour-number': parseHourLabel,
  'hour-ending': parseHourLabel,
  'hour-starting': parseStartHour,
};

function readTimestamp(
  { table, layout }: DatedTable,
  rowIndex: number,
  columns: TimestampColumns<number>,
): SplitTimestamp {
  const timestamp =
    splitTimestamp(getCell(table, rowIndex, columns.date)) ??
    throwInvalidTime(table, rowIndex, columns.date);
  if (columns.time === undefined) return timestamp;

  const parseTime = TIME_PARSERS[layout.anchor] ?? parseTimeOfDay;
  const time =
    parseTime(getCell(table, rowIndex, columns.time)) ??
    throwInvalidTime(table, rowIndex, columns.time);
  return { dateText: timestamp.dateText, time };
}

function readRowTimestamps(datedTable: DatedTable): DatedRow<SplitTimestamp>[] {
  const { timestamp, end } = datedTable.layout;
  return listDataRowIndexes(datedTable).map((rowIndex) => ({
    rowIndex,
    timestamp: readTimestamp(datedTable, rowIndex, timestamp),
    end: end && readTimestamp(datedTable, rowIndex, end),
  }));
}

/** In a day block, midnight ends the day. Doubled rows and rows between steps are noise. */
function readDayBlockTimestamps(datedTable: DatedTable): DatedRow<SplitTimestamp>[] {
  const { table, layout } = datedTable;
  const columnIndex = layout.timestamp.date;
  const stepMinutes = (layout.stepMs ?? MINUTE_MS) / MINUTE_MS;
  const rows: DatedRow<SplitTimestamp>[] = [];
  let dateText = '';

  for (const rowIndex of listDataRowIndexes(datedTable)) {
    const cell = getCell(table, rowIndex, columnIndex);
    const time = parseTimeOfDay(cell);
    if (!time) {
      if (!isDateCell(cell)) throwInvalidTime(table, rowIndex, columnIndex);
      ({ dateText } = readTimestamp(datedTable, rowIndex, layout.timestamp));
      continue;
    }
    const isDoubled = table.rows[rowIndex]?.join() === table.rows[rowIndex - 1]?.join();
    if (isDoubled || time.minuteOfDay % stepMinutes !== 0) continue;
    rows.push({
      rowIndex,
      timestamp: { dateText, time: time.minuteOfDay === 0 ? END_OF_DAY : time },
    });
  }
  return rows;
}

function listDateTexts(rows: DatedRow<SplitTimestamp>[]): string[] {
  const dateTexts = new Set<string>();
  for (const { timestamp, end = timestamp } of rows) {
    dateTexts.add(timestamp.dateText).add(end.dateText);
  }
  return [...dateTexts];
}

/** `assumedDateOrder` is set if the dates would also be valid in the other order. */
export function readDatedRows(
  datedTable: DatedTable,
  chosenOrder?: DateOrder,
): { rows: DatedRow[]; assumedDateOrder: DateOrder | undefined } {
  const { table, layout } = datedTable;
  const splitRows = (layout.hasDayBlocks ? readDayBlockTimestamps : readRowTimestamps)(datedTable);

  const dateTexts = listDateTexts(splitRows);
  const certainOrder = findCertainDateOrder(dateTexts);
  const providerFormat = table.separator === layout.separator ? layout.dateFormat : undefined;
  const order =
    certainOrder ??
    chosenOrder ??
    (layout.canBeMonthly ? undefined : findLikelyDateOrder(dateTexts, providerFormat));
  if (!order) throw new MeterFileError('file-ambiguous-dates');

  const datesByText = new Map(dateTexts.map((text) => [text, parseDate(text, order)]));
  const toClockTime = (
    { dateText, time }: SplitTimestamp,
    rowIndex: number,
    columnIndex: number,
  ) => ({
    date: datesByText.get(dateText) ?? throwInvalidTime(table, rowIndex, columnIndex),
    minuteOfDay: time?.minuteOfDay ?? 0,
    utcOffsetMs: time?.utcOffsetMs ?? (layout.isUtc ? 0 : undefined),
  });
  const rows = splitRows.map(({ rowIndex, timestamp, end }) => ({
    rowIndex,
    timestamp: toClockTime(timestamp, rowIndex, layout.timestamp.date),
    end: end && layout.end && toClockTime(end, rowIndex, layout.end.date),
  }));
  return { rows, assumedDateOrder: certainOrder ? undefined : order };
}
