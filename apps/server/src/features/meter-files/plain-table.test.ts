import { expect, it } from 'vitest';
import { readReport, readWhByStart, toBytes } from '../../../../../test/support/meter-files.ts';
import { readMeterFile } from './read-meter-file.ts';

const MAPPING = {
  dateColumnIndex: 0,
  timeColumnIndex: null,
  valueColumnIndex: 1,
  unit: 'kWh',
  anchor: 'start',
} as const;

async function describeTable(lines: string[]) {
  return (await readMeterFile(toBytes(lines), { timezone: 'UTC' })).table;
}

it('suggests the columns and the unit of a table below a title', async () => {
  const table = await describeTable([
    'My meter',
    '',
    'Name;Day;Hour;Price;Use (kWh)',
    'Ada;14/01/2025;10:00;0,2;1,5',
  ]);

  expect(table.columns.map(({ name }) => name)).toEqual(['Day', 'Hour', 'Price', 'Use (kWh)']);
  expect(table.suggestedMapping).toEqual({
    ...MAPPING,
    dateColumnIndex: 1,
    timeColumnIndex: 2,
    valueColumnIndex: 4,
  });
});

it('suggests no unit if the file states none', async () => {
  expect((await describeTable(['2025-01-14 10:00,5'])).suggestedMapping.unit).toBeUndefined();
});

it.each([
  { unit: 'kWh', anchor: 'start', expected: { '01-14 09': 6000, '01-14 10': 8000 } },
  { unit: 'Wh', anchor: 'end', expected: { '01-14 08': 2, '01-14 09': 12 } },
  { unit: 'kW', anchor: 'start', expected: { '01-14 09': 3000, '01-14 10': 4000 } },
  { unit: 'kWh', anchor: 'counter', expected: { '01-14 09': 6000 } },
])('reads $unit with the anchor "$anchor"', async ({ unit, anchor, expected }) => {
  const lines = ['2025-01-14 10:00,2', '2025-01-14 10:30,4', '2025-01-14 11:00,8'];

  expect(await readWhByStart(lines, { mapping: { ...MAPPING, unit, anchor } })).toEqual(expected);
});

it.each([
  '14/01/2025 13:00',
  '1/14/25 1:00:00 PM',
  '14.01.2025 13:00',
  '14-janv.-25 13h00',
  'Jan 14, 2025, 1:00 pm',
  '2025-01-14T12:00:00Z',
  '2025-01-14 07:00 -0500',
  '45671,5416666667',
  '1736856000',
])('reads the timestamp %s', async (timestamp) => {
  const lines = [`${timestamp};1`, '2025-01-14 14:00;2'];

  expect((await readReport(lines, { mapping: MAPPING })).firstHour).toBe('2025-01-14T12:00:00Z');
});

it.each([
  { unit: 'kWh', values: ['1,234', '0,5'], expectedWh: 1734 },
  { unit: 'kWh', values: ['1.234', '2.500'], expectedWh: 3734 },
  { unit: 'kWh', values: ['1.5 kWh', '5E-1'], expectedWh: 2000 },
  { unit: 'Wh', values: ['1,234', '500'], expectedWh: 1734 },
  { unit: 'Wh', values: ['1.234', '2,0'], expectedWh: 1236 },
  { unit: 'Wh', values: ['1\u202f234,0', 'n/a'], expectedWh: 1234 },
])('reads $values in $unit', async ({ unit, values, expectedWh }) => {
  const lines = values.map((value, index) => `2025-01-1${index};${value}`);

  expect((await readReport(lines, { mapping: { ...MAPPING, unit } })).importedWh).toBe(expectedWh);
});

it('asks for the date order of what could be days or months', async () => {
  const lines = ['01/02/2025;400', '01/03/2025;300'];

  await expect(readReport(lines, { mapping: MAPPING })).rejects.toMatchObject({
    code: 'file-ambiguous-dates',
  });
  expect(await readWhByStart(lines, { mapping: MAPPING, dateOrder: 'day-first' })).toEqual({
    '01-31 23': 400_000,
    '02-28 23': 300_000,
  });
});

it.each([
  ['2025-02', '2025-03'],
  ['02/2025', '03/2025'],
])('reads %s and %s as whole months', async (...months) => {
  const lines = months.map((month) => `${month};400`);

  expect(await readReport(lines, { mapping: MAPPING })).toMatchObject({
    importedWh: 800_000,
    hours: 59 * 24 - 1,
  });
});
