import type { ColumnName, Layout, TimestampColumns, ValueColumn } from './layout.ts';
import { LAYOUTS } from './layouts.ts';
import { MeterFileError } from './meter-file-error.ts';
import { MAX_CELLS, MAX_PREAMBLE_ROWS, normalizeName, type Table } from './table.ts';

/** A table with the layout that reads it. */
export interface MatchedTable {
  table: Table;
  layout: Layout<number>;
  /** Negative if the table has no header. */
  headerRowIndex: number;
}

const MAX_HEADER_COLUMNS = 1000;
/** Over 50 years of hours. */
const MAX_TRANSPOSED_ROWS = 500_000;

function findColumnIndexes(header: string[], column: ColumnName): number[] {
  const names = [column].flat().map(normalizeName);
  return header.flatMap((name, index) => (names.includes(name) ? index : []));
}

function hasColumns(header: string[], { timestamp, end, values }: Layout): boolean {
  const isPresent = (column?: ColumnName) =>
    !column || findColumnIndexes(header, column).length > 0;
  return (
    [timestamp.date, timestamp.time, end?.date, end?.time].every(isPresent) &&
    values.some((value) => isPresent(value.column)) &&
    values.every((value) => value.isOptional || isPresent(value.column)) &&
    values.flatMap((value) => value.where ?? []).every(({ column }) => isPresent(column))
  );
}

function resolveColumns(layout: Layout, header: string[], isExport: boolean): Layout<number> {
  const findIndex = (column: ColumnName) => findColumnIndexes(header, column)[0] ?? -1;
  const resolveTimestamp = ({ date, time }: TimestampColumns<ColumnName>) => ({
    date: findIndex(date),
    time: time === undefined ? undefined : findIndex(time),
  });
  const resolveValue = (value: ValueColumn<ColumnName>) =>
    findColumnIndexes(header, value.column).map((columnIndex) => ({
      ...value,
      column: columnIndex,
      quantity: isExport ? 'exported' : value.quantity,
      where: value.where?.map((condition) => ({
        ...condition,
        column: findIndex(condition.column),
        text: normalizeName(condition.text),
      })),
    }));

  return {
    ...layout,
    timestamp: resolveTimestamp(layout.timestamp),
    end: layout.end && resolveTimestamp(layout.end),
    values: layout.values.flatMap(resolveValue),
  };
}

function findLayout(table: Table): MatchedTable | undefined {
  const topRows = table.rows
    .slice(0, MAX_PREAMBLE_ROWS)
    .map((row) => row.slice(0, MAX_HEADER_COLUMNS).map(normalizeName));

  for (const layout of LAYOUTS.filter(({ isTransposed }) => isTransposed === table.isTransposed)) {
    const headerRowIndex = topRows.findIndex((row) => hasColumns(row, layout));
    const header = topRows[headerRowIndex];
    if (!header) continue;

    const titles = [
      normalizeName(table.sheetName ?? ''),
      ...topRows.slice(0, headerRowIndex).flat(),
    ];
    const hasTitle = (title: string) =>
      titles.some((cell) => cell.startsWith(normalizeName(title)));
    if (layout.requiredTitle && !hasTitle(layout.requiredTitle)) continue;

    const isExport = layout.exportTitles?.some(hasTitle) ?? false;
    return { table, layout: resolveColumns(layout, header, isExport), headerRowIndex };
  }
  return undefined;
}

function transposeTable({ rows }: Table): Table | undefined {
  if (rows.length > MAX_HEADER_COLUMNS) return undefined;
  const columnCount = Math.max(0, ...rows.map((row) => row.length));
  if (columnCount > MAX_TRANSPOSED_ROWS || columnCount * rows.length > MAX_CELLS) {
    throw new MeterFileError('file-too-large');
  }
  return {
    isTransposed: true,
    rows: Array.from({ length: columnCount }, (_, index) => rows.map((row) => row[index] ?? '')),
  };
}

export function matchLayout(table: Table): MatchedTable | undefined {
  const matched = findLayout(table);
  if (matched) return matched;
  const transposedTable = transposeTable(table);
  return transposedTable && findLayout(transposedTable);
}
