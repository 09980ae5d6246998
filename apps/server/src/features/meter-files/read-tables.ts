import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { SECOND_MS } from '@home-energy/core/durations';
import { MAX_METER_FILE_BYTES } from '@home-energy/core/model/meter-file';
import { toTimestamp } from '@home-energy/core/rules/time';
import { Duration } from 'luxon';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import { MeterFileError } from './meter-file-error.ts';
import { SPREADSHEET_EPOCH_MS } from './parse-time.ts';
import { MAX_CELLS, MAX_PREAMBLE_ROWS, type Cell, type Table } from './table.ts';
import { isZipArchive, unpackTableFiles } from './unpack-files.ts';

const MAX_ROWS = 3_000_000;
/** No date, number or column name is longer, and the cut bounds the cost of matching a cell. */
const MAX_CELL_LENGTH = 200;

function normalizeCellText(text: string): string {
  const trimmed = text.trim().slice(0, MAX_CELL_LENGTH);
  // After a separator and a space, the CSV parser takes quotes literally.
  return trimmed.startsWith('"') && trimmed.endsWith('"') ? trimmed.slice(1, -1) : trimmed;
}

/** Papa Parse's own guess fails on titles and decimal commas, which most of these files have. */
function chooseSeparator(text: string): string {
  const lines = text.split('\n', MAX_PREAMBLE_ROWS);
  const countLinesWith = (mark: string) => lines.filter((line) => line.includes(mark)).length;
  const [separator = ';'] = [';', '\t', '|'].sort((a, b) => countLinesWith(b) - countLinesWith(a));
  return countLinesWith(separator) > countLinesWith(',') / 2 ? separator : ',';
}

function assertOccurrences(text: string, mark: string, maxCount: number): void {
  let count = 0;
  for (let index = text.indexOf(mark); index >= 0; index = text.indexOf(mark, index + 1)) {
    if (++count > maxCount) throw new MeterFileError('file-too-large');
  }
}

function parseCsv(bytes: Uint8Array): Table {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  const separator = chooseSeparator(text);
  assertOccurrences(text, '\n', MAX_ROWS);
  assertOccurrences(text, separator, MAX_CELLS);

  const rows: Cell[][] = [];
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    step({ data, errors }) {
      // An unclosed quote swallows every row below it.
      const hasUnclosedQuote = errors.some(({ code }) => code === 'MissingQuotes');
      if (hasUnclosedQuote) throw new MeterFileError('file-unreadable');
      // A spreadsheet that expected another separator saves each line as one quoted cell.
      const cells = data.length === 1 ? data.join().split(separator) : data;
      rows.push(cells.map(normalizeCellText));
    },
  });
  return { separator, rows };
}

/** A date cell holds a wall-clock time. A time-only cell counts from the epoch, and can be 25:00. */
function formatDateCell(date: Date): string {
  const wallClockMs = Math.round(date.getTime() / SECOND_MS) * SECOND_MS;
  if (date.getUTCFullYear() > 1900) return toTimestamp(wallClockMs).slice(0, 19);
  return Duration.fromMillis(wallClockMs - SPREADSHEET_EPOCH_MS).toFormat('hh:mm:ss');
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value === 'number') return value;
  return typeof value === 'string' ? normalizeCellText(value) : '';
}

async function parseWorkbook(bytes: Uint8Array): Promise<Table[]> {
  const sheets = await readWorkbook(new Uint8Array(bytes).buffer);
  return sheets.map(({ sheet, data }) => ({
    sheetName: sheet,
    rows: data.map((row) => row.map(toCell)),
  }));
}

/** Every table in a CSV file, an XLSX workbook, or a ZIP archive of either. */
export async function readTables(bytes: Uint8Array): Promise<Table[]> {
  if (bytes.length > MAX_METER_FILE_BYTES) throw new MeterFileError('file-too-large');
  if (bytes.length === 0) throw new MeterFileError('file-no-readings');
  try {
    const tables: Table[] = [];
    for (const file of unpackTableFiles(bytes)) {
      tables.push(...(isZipArchive(file) ? await parseWorkbook(file) : [parseCsv(file)]));
    }
    return tables;
  } catch (error) {
    // The libraries' errors are dropped because they can quote the file.
    throw error instanceof MeterFileError ? error : new MeterFileError('file-unreadable');
  }
}
