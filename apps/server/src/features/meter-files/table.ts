import type { CellPosition } from './meter-file-error.ts';

/** Only workbooks have numeric cells. Text is trimmed, and an empty cell is `''`. */
export type Cell = string | number;

/** A CSV file, or one sheet of a workbook. */
export interface Table {
  sheetName?: string;
  /** Of a CSV file. */
  separator?: string;
  rows: Cell[][];
  isTransposed?: boolean;
}

/** How far down a header is looked for, past titles and account details. */
export const MAX_PREAMBLE_ROWS = 100;

/** Bounds memory. A 50 MB file in any known layout has fewer. */
export const MAX_CELLS = 10_000_000;

export function getCell(table: Table, rowIndex: number, columnIndex: number): Cell {
  return table.rows[rowIndex]?.[columnIndex] ?? '';
}

/** Where the user finds the cell in their file. */
export function locateCell(table: Table, rowIndex: number, columnIndex: number): CellPosition {
  return table.isTransposed
    ? { line: columnIndex + 1, column: rowIndex + 1 }
    : { line: rowIndex + 1, column: columnIndex + 1 };
}

/**
 * Reduces a name to its ASCII letters and digits. Accented letters are dropped whole, so that
 * `Début` matches in UTF-8, in Latin-1 and after a wrong conversion between them.
 */
export function normalizeName(cell: Cell): string {
  return String(cell)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}
