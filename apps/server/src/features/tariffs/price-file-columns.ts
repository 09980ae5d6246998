import type { DatedTable } from '../meter-files/data-rows.ts';
import { MAX_PREAMBLE_ROWS, normalizeName, type Cell, type Table } from '../meter-files/table.ts';

export interface PriceColumn {
  index: number;
  /** Converts the column's unit into the currency's main unit per kWh. */
  divisor: number;
}

export interface PriceTable extends DatedTable {
  colourIndex: number | undefined;
  importColumn: PriceColumn | undefined;
  exportColumn: PriceColumn | undefined;
}

// These match the output of normalizeName, which drops accented letters.
const DATE_NAME = /^(date|day|jour|horodate|start|de?but|(valid|period)?from|timestamp|ts$)/;
const TIME_NAME = /^(start)?(time|hour|heure)(utc|local|dede?but)?$/;
const COLOUR_NAME = /colou?r|couleur|^codejour$/;
const EXPORT_NAME = /export|feedin|outgoing|injection|revente/;
const PRICE_NAME = /price|prix|^(unit)?rate|^import|^valueincvat$/;
const BEFORE_TAX_NAME = /ex(cl?)?(vat|tax)|^prix.*ht(kwh)?$/;
const HUNDREDTHS_UNIT = /value.?inc.?vat|pence|cent|\b(p|c€?|cts?)\s*(\/|\)|per\b)/i;

function getDivisor(name: Cell): number {
  if (/mwh/i.test(String(name))) return 1000;
  return HUNDREDTHS_UNIT.test(String(name)) ? 100 : 1;
}

function matchHeader(table: Table, header: Cell[], headerRowIndex: number): PriceTable | undefined {
  const columns = header
    .map((cell, index) => ({
      index,
      name: normalizeName(cell),
      divisor: getDivisor(cell),
    }))
    .filter(({ name }) => !BEFORE_TAX_NAME.test(name));
  const findColumn = (pattern: RegExp, except?: PriceColumn) =>
    columns.find((column) => column !== except && pattern.test(column.name));

  const dateColumn = findColumn(DATE_NAME) ?? findColumn(TIME_NAME);
  const exportColumn = findColumn(EXPORT_NAME);
  const importColumn = findColumn(PRICE_NAME, exportColumn);
  const colourColumn = findColumn(COLOUR_NAME);
  if (!dateColumn || !(colourColumn ?? importColumn ?? exportColumn)) return undefined;

  const timeColumn = findColumn(TIME_NAME, dateColumn);
  const priceColumns = [importColumn, exportColumn].filter((column) => column !== undefined);
  return {
    table,
    headerRowIndex,
    layout: {
      timestamp: { date: dateColumn.index, time: timeColumn?.index },
      anchor: 'hour-starting',
      isUtc: [dateColumn, timeColumn].some((column) => column?.name.includes('utc')),
      values: priceColumns.map(({ index }) => ({ column: index })),
    },
    colourIndex: colourColumn?.index,
    importColumn,
    exportColumn,
  };
}

/** The first table with a header that names a date column and a price or colour column. */
export function findPriceTable(tables: readonly Table[]): PriceTable | undefined {
  for (const table of tables) {
    for (const [rowIndex, row] of table.rows.slice(0, MAX_PREAMBLE_ROWS).entries()) {
      const priceTable = matchHeader(table, row, rowIndex);
      if (priceTable) return priceTable;
    }
  }
  return undefined;
}
