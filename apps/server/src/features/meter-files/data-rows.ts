import type { Layout } from './layout.ts';
import { MeterFileError } from './meter-file-error.ts';
import { startsWithNumber } from './parse-number.ts';
import { isDateCell } from './parse-time.ts';
import { getCell, locateCell, normalizeName, type Cell, type Table } from './table.ts';

/** A table of times and values, whether the values are readings or prices. */
export interface DatedTable {
  table: Table;
  headerRowIndex: number;
  layout: Omit<Layout<number>, 'id' | 'provider' | 'values'> & { values: { column: number }[] };
}

/** An unquoted decimal comma in a comma-separated file shifts every cell after it. */
function assertNoExtraCells({ table, headerRowIndex }: DatedTable, rowIndex: number): void {
  const columnCount = table.rows[headerRowIndex]?.length ?? Infinity;
  const lastIndex = table.rows[rowIndex]?.findLastIndex((cell) => cell !== '') ?? -1;
  if (lastIndex >= columnCount) {
    throw new MeterFileError('file-extra-cells', locateCell(table, rowIndex, lastIndex));
  }
}

/**
 * The indexes of the rows that have a date or a time. Blank rows, units, notes, repeated headers
 * and closing totals are left out, but a value without a time between two readings is an error.
 */
export function listDataRowIndexes(datedTable: DatedTable): number[] {
  const { table, layout, headerRowIndex } = datedTable;
  const dateColumnIndex = layout.timestamp.date;
  const nextTableNames = layout.nextTableNames?.map(normalizeName) ?? [];
  const startsNextTable = (cell: Cell) => nextTableNames.includes(normalizeName(cell));

  const rowIndexes: number[] = [];
  let undatedRowIndex: number | undefined;
  for (const [rowIndex, row] of table.rows.entries()) {
    // The columns of a transposed file can be in any order, so its header need not come first.
    if (rowIndex <= headerRowIndex && !table.isTransposed) continue;

    const dateCell = getCell(table, rowIndex, dateColumnIndex);
    if (startsWithNumber(dateCell) || isDateCell(dateCell)) {
      if (undatedRowIndex !== undefined) {
        const position = locateCell(table, undatedRowIndex, dateColumnIndex);
        throw new MeterFileError('file-invalid-time', position);
      }
      assertNoExtraCells(datedTable, rowIndex);
      rowIndexes.push(rowIndex);
    } else if (row.some(startsNextTable)) {
      break;
    } else if (layout.values.some(({ column }) => startsWithNumber(row[column] ?? ''))) {
      undatedRowIndex ??= rowIndex;
    }
  }
  if (rowIndexes.length === 0 && undatedRowIndex !== undefined) {
    throw new MeterFileError(
      'file-invalid-time',
      locateCell(table, undatedRowIndex, dateColumnIndex),
    );
  }
  return rowIndexes;
}
