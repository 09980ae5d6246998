import fc from 'fast-check';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import {
  getExpectedReport,
  readReport,
  readSample,
  SAMPLE_FILE_NAMES,
} from '../../../../../test/support/meter-files.ts';
import { MeterFileError } from './meter-file-error.ts';
import { readMeterFile } from './read-meter-file.ts';

const CSV_FILE_NAMES = SAMPLE_FILE_NAMES.filter((fileName) => fileName.endsWith('.csv'));

const DATE_SPELLINGS = {
  iso: (year, month, day) => `${year}-${month}-${day}`,
  french: (year, month, day) => `${day}/${month}/${year}`,
  german: (year, month, day) => `${day}.${month}.${year.slice(2)}`,
  american: (year, month, day) => `${Number(month)}/${Number(day)}/${year}`,
};

function reformatDate(cell: string, spelling: string, isMonthFirst: boolean): string {
  const formatDate = DATE_SPELLINGS[spelling];
  return cell.replace(/^(\d+)[-/](\d+)[-/](\d+)(?= |$)/, (_date, first, second, third) => {
    if (first.length === 4) return formatDate(first, second, third);
    return isMonthFirst ? formatDate(third, first, second) : formatDate(third, second, first);
  });
}

function resaveSample(fileName: string, { decimalMark, dateSpelling, ...csvOptions }): Buffer {
  const text = readSample(fileName).toString();
  const { data } = Papa.parse<string[]>(text, { delimiter: text.includes(';') ? ';' : ',' });
  const rows = data.map((row) =>
    row
      .map((cell) => cell.trim().replace(/^(\d+)[.,](\d+)$/, `$1${decimalMark}$2`))
      .map((cell) => reformatDate(cell, dateSpelling, fileName.startsWith('enphase'))),
  );
  return Buffer.from(Papa.unparse(rows, csvOptions));
}

describe.each(SAMPLE_FILE_NAMES)('%s', (fileName) => {
  const expected = getExpectedReport(fileName);
  const options = { timezone: expected.timezone };

  it('matches hour by hour', async () => {
    expect(await readReport(readSample(fileName), options)).toEqual(expected);
  });

  it('matches inside a ZIP archive', async () => {
    const archive = zipSync({ [`download/${fileName}`]: readSample(fileName) });

    expect(await readReport(archive, options)).toEqual(expected);
  });
});

it.each(CSV_FILE_NAMES)('%s matches after a spreadsheet saves it again', async (fileName) => {
  const expected = getExpectedReport(fileName);
  // The Shelly sample's only date is 6 May, which is ambiguous with slashes.
  const dateSpellings =
    fileName === 'shelly-em.csv' ? ['iso', 'german'] : Object.keys(DATE_SPELLINGS);
  const saveOptions = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    decimalMark: fc.constantFrom('.', ','),
    dateSpelling: fc.constantFrom(...dateSpellings),
  });

  await fc.assert(
    fc.asyncProperty(saveOptions, async (options) => {
      const bytes = resaveSample(fileName, options);
      expect(await readReport(bytes, { timezone: expected.timezone })).toEqual(expected);
    }),
    { numRuns: 15 },
  );
});

it.each([
  { change: 'a title', edit: (lines) => ['My readings, 2025', '', ...lines] },
  { change: 'a closing total', edit: (lines) => [...lines, ';Total;;21,081;19,369;;'] },
  { change: 'a header in capitals', edit: (lines) => lines.with(0, lines[0].toUpperCase()) },
  {
    change: 'reversed columns',
    edit: (lines) => lines.map((line) => line.split(';').reverse().join(';')),
  },
  { change: 'each line in one quoted cell', edit: (lines) => lines.map((line) => `"${line}"`) },
])('matches with $change', async ({ edit }) => {
  const expected = getExpectedReport('edistribucion-spring.csv');
  const lines = readSample('edistribucion-spring.csv').toString().split('\n');

  expect(await readReport(edit(lines), { timezone: expected.timezone })).toEqual(expected);
});

it('reads a corrupted sample or refuses it with a MeterFileError', async () => {
  const byteEdits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...SAMPLE_FILE_NAMES), byteEdits, async (fileName, edits) => {
      const bytes = readSample(fileName);
      for (const [offset, byte] of edits) bytes[offset % bytes.length] = byte;

      await readMeterFile(bytes, { timezone: 'Europe/Paris' }).catch((error) => {
        expect(error).toBeInstanceOf(MeterFileError);
      });
    }),
  );
});
