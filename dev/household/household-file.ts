import { HOUR_MS, QUARTER_HOUR_MS } from '@home-energy/core/durations';
import { readTables } from '@home-energy/server/features/meter-files/read-tables';
import { DateTime } from 'luxon';

export const PRODUCTION_CIRCUIT = 'produced';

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

/** Returns the header, and the rows below it that are not empty. */
async function readTable(bytes: Uint8Array): Promise<{ columns: string[]; rows: Row[] }> {
  const [table] = await readTables(bytes);
  const rows = (table?.rows ?? [])
    .map((cells, index) => ({ lineNumber: index + 1, cells: cells.map(String) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
  const header = rows.find(({ cells }) => cells.map(toColumnName).includes(TIME_COLUMN));
  if (!header) throw new Error(`no header row has the column "${TIME_COLUMN}"`);
  return { columns: header.cells.map(toColumnName), rows: rows.slice(rows.indexOf(header) + 1) };
}

function validateColumns(columns: string[]) {
  // Under any other name, production would be counted as load.
  const productionColumn = PRODUCTION_CIRCUIT + ENERGY_SUFFIX;
  if (!columns.includes(productionColumn)) {
    throw new Error(`column "${productionColumn}" is missing; fill it with 0 if there is no solar`);
  }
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
  if (!start.isValid) {
    throw new Error(`line ${lineNumber}: "${cell}" is not a time such as 2016-01-31T06:00:00Z`);
  }
  if (start.toMillis() % QUARTER_HOUR_MS !== 0) {
    throw new Error(`line ${lineNumber}: "${cell}" is not the start of an hour`);
  }
  return start.toMillis();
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
export async function parseHouseholdFile(bytes: Uint8Array): Promise<HouseholdHour[]> {
  const { columns, rows } = await readTable(bytes);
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
