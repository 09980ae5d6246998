import {
  MAX_PLAIN_TABLE_COLUMNS,
  VALUE_UNITS,
  type ColumnMapping,
  type PlainTable,
  type ValueUnit,
} from '@home-energy/core/model/meter-file';
import type { MatchedTable } from './match-layout.ts';
import { startsWithNumber } from './parse-number.ts';
import { isDateCell, parseTimeOfDay } from './parse-time.ts';
import { getCell, MAX_PREAMBLE_ROWS, type Cell, type Table } from './table.ts';

interface DetectedPlainTable {
  table: Table;
  headerRowIndex: number;
  description: PlainTable;
}

type Column = PlainTable['columns'][number];

function findUnit({ name, example }: Column): ValueUnit | undefined {
  const words = `${name} ${example}`.toLowerCase().split(/[^a-z]+/);
  return VALUE_UNITS.find((unit) => words.includes(unit.toLowerCase()));
}

function isClockTime(text: string): boolean {
  return /[:h]/.test(text) && parseTimeOfDay(text) !== undefined;
}

function isSpelledDate(text: string): boolean {
  return isDateCell(text) && !/^\d+([.,]\d+)?$/.test(text);
}

function suggestMapping(columns: Column[]): PlainTable['suggestedMapping'] | undefined {
  // A counter can look like a serial date, so a spelled date comes first.
  const dateColumn =
    columns.find(({ example }) => isSpelledDate(example)) ??
    columns.find(({ example }) => isDateCell(example));
  const numberColumns = columns.filter(
    (column) =>
      column !== dateColumn && !isSpelledDate(column.example) && !isClockTime(column.example),
  );
  const valueColumn = numberColumns.find(findUnit) ?? numberColumns[0];
  if (!dateColumn || !valueColumn) return undefined;

  return {
    dateColumnIndex: dateColumn.index,
    timeColumnIndex: columns.find(({ example }) => isClockTime(example))?.index ?? null,
    valueColumnIndex: valueColumn.index,
    unit: findUnit(valueColumn),
    anchor: 'start',
  };
}

function listColumns(table: Table, row: Cell[], headerRowIndex: number): Column[] {
  return row
    .map((cell, index) => ({
      index,
      name: String(getCell(table, headerRowIndex, index)),
      example: String(cell),
    }))
    .filter(({ example }) => startsWithNumber(example) || isDateCell(example));
}

/** Describes a table by its first row that has a date and a number. */
export function detectPlainTable(table: Table): DetectedPlainTable | undefined {
  let headerRowIndex = -1;
  for (const [rowIndex, wholeRow] of table.rows.slice(0, MAX_PREAMBLE_ROWS).entries()) {
    const row = wholeRow.slice(0, MAX_PLAIN_TABLE_COLUMNS);
    const columns = listColumns(table, row, headerRowIndex);
    const suggestedMapping = suggestMapping(columns);
    if (suggestedMapping) {
      return { table, headerRowIndex, description: { columns, suggestedMapping } };
    }
    if (row.some((cell) => cell !== '') && !row.some(isDateCell)) headerRowIndex = rowIndex;
  }
  return undefined;
}

export function applyMapping(
  { table, headerRowIndex }: DetectedPlainTable,
  mapping: ColumnMapping,
): MatchedTable {
  return {
    table,
    headerRowIndex,
    layout: {
      id: 'plain-table',
      provider: null,
      timestamp: { date: mapping.dateColumnIndex, time: mapping.timeColumnIndex ?? undefined },
      anchor: mapping.anchor,
      canBeMonthly: true,
      values: [{ column: mapping.valueColumnIndex, quantity: 'imported', unit: mapping.unit }],
      asksQuantity: true,
    },
  };
}
