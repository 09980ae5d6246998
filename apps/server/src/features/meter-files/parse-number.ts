import type { ValueUnit } from '@home-energy/core/model/meter-file';
import type { Cell } from './table.ts';

/** Null is a gap. */
type NumberParser = (cell: Cell) => number | null | 'invalid' | 'ambiguous';

type Mark = '.' | ',';

export const MISSING_VALUE = /^(|-+|#?n\/?a|nan|null)$/i;
/** U+FFFD is what a no-break space in a Latin-1 file decodes to. */
const GROUPING_SPACES = /(?<=\d)[\s'’\uFFFD](?=\d{3})/g;
/** `1,234` and `1.234` read differently from one country to the next. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_BY_DECIMAL_MARK = {
  '.': /^[+-]?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};

export function startsWithNumber(cell: Cell): boolean {
  return typeof cell === 'number' || /^[+-]?[.,]?\p{Nd}/u.test(cell);
}

function normalizeNumberText(text: string, unit: ValueUnit): string {
  if (/^[\d.,]*$/.test(text)) return text;
  const compact = text.normalize('NFKC').toLowerCase().replace(GROUPING_SPACES, '');
  return compact.endsWith(unit.toLowerCase()) ? compact.slice(0, -unit.length).trim() : compact;
}

function findDecimalMark(text: string): Mark | undefined {
  if (NUMBER_BY_DECIMAL_MARK['.'].test(text)) return '.';
  return NUMBER_BY_DECIMAL_MARK[','].test(text) ? ',' : undefined;
}

/** Whether `mark` is decimal in numbers such as `1,234`, going by the table's other numbers. */
function inferIsDecimal(mark: Mark, cells: Cell[], unit: ValueUnit): boolean | undefined {
  const texts = cells
    .filter((cell) => typeof cell === 'string')
    .map((text) => normalizeNumberText(text, unit))
    .filter((text) => !AMBIGUOUS_NUMBER.test(text));
  const decimalMarks = texts
    .filter((text) => /[.,]/.test(text))
    .flatMap((text) => findDecimalMark(text) ?? []);
  if (decimalMarks.length > 0) return decimalMarks.includes(mark);

  // Beside 850 and 987, 1,234 is a whole number. One in a thousand decimals is whole by chance.
  const hundredsCount = texts.filter((text) => /^\d{3}$/.test(text)).length;
  if (unit === 'kWh' || unit === 'kW') return hundredsCount < cells.length / 20;
  return hundredsCount > 0 ? false : undefined;
}

/** `listCells` gives all the table's values, and is called only if one of them is ambiguous. */
export function createNumberParser(unit: ValueUnit, listCells: () => Cell[]): NumberParser {
  const isDecimalByMark: Partial<Record<Mark, boolean>> = {};

  function parseAmbiguousNumber(text: string) {
    const mark = text.includes('.') ? '.' : ',';
    const isDecimal = (isDecimalByMark[mark] ??= inferIsDecimal(mark, listCells(), unit));
    return isDecimal === undefined ? 'ambiguous' : Number(text.replace(mark, isDecimal ? '.' : ''));
  }

  return (cell) => {
    if (typeof cell === 'number') return cell;
    const text = normalizeNumberText(cell, unit);
    if (MISSING_VALUE.test(text)) return null;
    if (AMBIGUOUS_NUMBER.test(text)) return parseAmbiguousNumber(text);

    const decimalMark = findDecimalMark(text);
    if (!decimalMark) return 'invalid';
    const value = Number(text.replaceAll(decimalMark === '.' ? ',' : '.', '').replace(',', '.'));
    return Number.isFinite(value) ? value : 'invalid';
  };
}
