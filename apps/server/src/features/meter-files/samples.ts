import type { DatedRow } from './dated-rows.ts';
import type { ValueColumn } from './layout.ts';
import type { MatchedTable } from './match-layout.ts';
import { MeterFileError } from './meter-file-error.ts';
import { createNumberParser } from './parse-number.ts';
import { resolveInstants, type TimedRow } from './resolve-instants.ts';
import { getCell, locateCell, normalizeName, type Cell } from './table.ts';

export interface Sample extends TimedRow {
  /** In the column's unit. Null is a gap. */
  value: number | null;
}

export interface SampledColumn {
  valueColumn: ValueColumn<number>;
  /** Oldest first, one per instant. */
  samples: Sample[];
}

/** Gives each value column the rows that its `where` selects. */
function assignRows({ table, layout }: MatchedTable, rows: DatedRow[]) {
  const namesByCell = new Map<Cell, string>();
  const isSelected = ({ where = [] }: ValueColumn<number>, { rowIndex }: DatedRow) =>
    where.every(({ column, text, isPartial }) => {
      const cell = getCell(table, rowIndex, column);
      const name = namesByCell.get(cell) ?? normalizeName(cell);
      namesByCell.set(cell, name);
      return isPartial ? name.includes(text) : name === text;
    });
  const assignments = layout.values.map((valueColumn) => ({
    valueColumn,
    rows: rows.filter((row) => isSelected(valueColumn, row)),
  }));

  // A table with no known row at all is about something else, such as gas.
  const unknownRow = rows.find((row) => !layout.values.some((value) => isSelected(value, row)));
  if (unknownRow && assignments.some((assignment) => assignment.rows.length > 0)) {
    const columnIndex = layout.values[0]?.where?.[0]?.column ?? 0;
    const position = locateCell(table, unknownRow.rowIndex, columnIndex);
    throw new MeterFileError('file-unknown-row-type', position);
  }
  return assignments;
}

/** An empty or zero duplicate gives way, since files pad the skipped spring hour with them. */
function dropDuplicates({ table, layout }: MatchedTable, samples: Sample[]): Sample[] {
  const uniqueSamples: Sample[] = [];
  for (const sample of samples) {
    const previous = uniqueSamples.at(-1);
    if (previous?.instantMs !== sample.instantMs) {
      uniqueSamples.push(sample);
    } else if (previous.value === null || (previous.value === 0 && sample.value !== null)) {
      uniqueSamples[uniqueSamples.length - 1] = sample;
    } else if (sample.value && sample.value !== previous.value && !layout.keepsFirstDuplicate) {
      const position = locateCell(table, sample.row.rowIndex, layout.timestamp.date);
      throw new MeterFileError('file-conflicting-rows', position);
    }
  }
  return uniqueSamples;
}

export function readSamples(
  matched: MatchedTable,
  datedRows: DatedRow[],
  timezone: string,
): SampledColumn[] {
  const { table, layout } = matched;
  const columnIndexes = [...new Set(layout.values.map(({ column }) => column))];
  const listValueCells = () =>
    columnIndexes.flatMap((index) => datedRows.map((row) => getCell(table, row.rowIndex, index)));

  return assignRows(matched, datedRows).map(({ valueColumn, rows }) => {
    const parseNumber = createNumberParser(valueColumn.unit, listValueCells);
    const samples = resolveInstants(rows, layout.anchor, timezone).map(({ row, instantMs }) => {
      const value = parseNumber(getCell(table, row.rowIndex, valueColumn.column));
      if (typeof value !== 'string') return { row, instantMs, value };
      throw new MeterFileError(
        value === 'ambiguous' ? 'file-ambiguous-numbers' : 'file-invalid-number',
        locateCell(table, row.rowIndex, valueColumn.column),
      );
    });
    return { valueColumn, samples: dropDuplicates(matched, samples) };
  });
}
