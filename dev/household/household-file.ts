import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { HOUR_MS } from '@home-energy/core/durations';
import { DateTime } from 'luxon';
import Papa from 'papaparse';

const TIME_COLUMN = 'ts';
const ENERGY_SUFFIX = '_wh';
// "1.250" is refused, because it could be a fraction or a thousands separator.
const WHOLE_NUMBER = /^(\d{1,7})([.,]00?)?$/;

export interface HouseholdHour {
  startMs: number;
  /** Keyed by column name, without `_wh`. */
  energyWhByCircuit: Map<string, number>;
}

interface Row {
  lineNumber: number;
  cells: string[];
}

function toColumnName(cell: string): string {
  return cell.toLowerCase().replace(/[\s-]+/g, '_');
}

function isHeaderRow({ cells }: Row): boolean {
  return cells.length > 1 && cells.map(toColumnName).includes(TIME_COLUMN);
}

/** Returns the header and the rows below it, using whichever delimiter yields a header. */
function parseTable(text: string): { columns: string[]; rows: Row[] } {
  for (const delimiter of [',', ';', '\t', '|']) {
    const rows = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter })
      .data.map((cells, index) => ({
        lineNumber: index + 1,
        cells: cells.map((cell) => cell.trim()),
      }))
      .filter(({ cells }) => cells.some((cell) => cell !== ''));
    const header = rows.find(isHeaderRow);
    if (header) {
      return {
        columns: header.cells.map(toColumnName),
        rows: rows.slice(rows.indexOf(header) + 1),
      };
    }
  }
  throw new Error(`no header row has the column "${TIME_COLUMN}"`);
}

function validateColumns(columns: string[]) {
  const namedColumns = columns.filter((column) => column !== '');
  for (const [index, column] of namedColumns.entries()) {
    if (namedColumns.indexOf(column) !== index) throw new Error(`column "${column}" is repeated`);
    if (column !== TIME_COLUMN && !column.endsWith(ENERGY_SUFFIX)) {
      throw new Error(`column "${column}" must be removed, or end in "${ENERGY_SUFFIX}"`);
    }
  }
}

function parseStartMs(cell: string, lineNumber: number): number {
  const start = DateTime.fromISO(cell.replace(' ', 'T'), { zone: 'utc' });
  if (start.isValid) return start.toMillis();
  throw new Error(`line ${lineNumber}: "${cell}" is not a time such as 2016-01-31T06:00:00Z`);
}

function parseEnergyWh(cell: string, lineNumber: number): number {
  const match = WHOLE_NUMBER.exec(cell);
  if (match) return Number(match[1]);
  throw new Error(`line ${lineNumber}: "${cell}" is not a whole number of Wh, such as 1250`);
}

/** Returns null for a gap: a row with an empty energy cell. */
function parseHour(columns: string[], { lineNumber, cells }: Row): HouseholdHour | null {
  if (cells.slice(columns.length).some((cell) => cell !== '')) {
    throw new Error(`line ${lineNumber}: the row has more cells than the header`);
  }
  const startMs = parseStartMs(cells[columns.indexOf(TIME_COLUMN)] ?? '', lineNumber);
  const energyWhByCircuit = new Map<string, number>();
  for (const [index, column] of columns.entries()) {
    if (!column.endsWith(ENERGY_SUFFIX)) continue;
    const cell = cells[index];
    if (!cell) return null;
    energyWhByCircuit.set(column.slice(0, -ENERGY_SUFFIX.length), parseEnergyWh(cell, lineNumber));
  }
  return { startMs, energyWhByCircuit };
}

/** Parses a CSV file with one row an hour. Returns its complete hours, oldest first. */
export function parseHouseholdFile(bytes: Uint8Array): HouseholdHour[] {
  const { columns, rows } = parseTable(legacyHookDecode(bytes));
  validateColumns(columns);
  const hours = rows
    .flatMap((row) => parseHour(columns, row) ?? [])
    .sort((first, second) => first.startMs - second.startMs);
  if (hours.length === 0) throw new Error('the file has no complete row');

  let previousEndMs = -Infinity;
  for (const { startMs } of hours) {
    if (startMs < previousEndMs) {
      const timestamp = new Date(startMs).toISOString();
      throw new Error(`the row for ${timestamp} starts less than an hour after another row`);
    }
    previousEndMs = startMs + HOUR_MS;
  }
  return hours;
}
