import type { ErrorCode } from '@home-energy/core/api/errors';
import { MAX_METER_FILE_MB } from '@home-energy/core/model/meter-file';
import { ApiError } from '../../http/api-error.ts';

type MeterFileErrorCode = keyof typeof MESSAGES;

/** Counted from 1. Errors never quote a cell, which could hold a name or a meter number. */
export type CellPosition = { line: number; column: number };

const MESSAGES = {
  'file-too-large': `The file exceeds ${MAX_METER_FILE_MB} MB, packed or unpacked, or has too many cells`,
  'file-unreadable': 'The file is not a readable CSV file, XLSX workbook or ZIP archive',
  'file-unknown-layout': 'The file has no known header and no table of dates and numbers',
  'file-no-readings': 'The file is empty or has no electricity readings',
  'file-extra-cells': 'The row has more cells than the header; quote decimal commas',
  'file-invalid-time': 'The cell is not a valid date or time',
  'file-invalid-number': 'The cell is not a number',
  'file-unknown-row-type': 'The cell names no known register or unit',
  'file-implausible-value': 'The value is negative or too large for a home; check its unit',
  'file-conflicting-rows': 'The row repeats the time of another row with a different value',
  'file-ambiguous-dates': 'The dates are ambiguous: the day or the month could come first',
  'file-ambiguous-numbers': 'The number is ambiguous: its mark could be decimal or for thousands',
  'file-unknown-step': 'A single timestamp does not show the length of its interval',
  'file-several-meters': 'Two tables give different values for the same period',
  'file-future-readings': 'The file has readings dated in the future',
} satisfies Partial<Record<ErrorCode, string>>;

export class MeterFileError extends ApiError {
  constructor(code: MeterFileErrorCode, position?: CellPosition) {
    const location = position ? ` (line ${position.line}, column ${position.column})` : '';
    super(code, MESSAGES[code] + location, { details: position });
    this.name = 'MeterFileError';
  }
}
