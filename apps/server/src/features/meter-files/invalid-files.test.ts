import { MAX_METER_FILE_BYTES } from '@home-energy/core/model/meter-file';
import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { parseFile, readSample, toBytes } from '../../../../../test/support/meter-files.ts';

const HEADER = 'Date/Time,Energy Produced (Wh)';
const FIRST_ROW = '01/14/2025 10:00,50';
const LAST_ROW = '01/14/2025 12:00,70';

it.each([
  { row: '01/14/2025 11:00,Ada Lovelace', code: 'file-invalid-number', column: 2 },
  { row: '02/30/2025 11:00,60', code: 'file-invalid-time', column: 1 },
  { row: 'Ada Lovelace,60', code: 'file-invalid-time', column: 1 },
  { row: '01/14/2025 11:00,60,5', code: 'file-extra-cells', column: 3 },
  { row: '01/14/2025 11:00,-60', code: 'file-implausible-value', column: 2 },
  { row: '01/14/2025 11:00,600000', code: 'file-implausible-value', column: 2 },
  { row: '01/14/2025 10:00,60', code: 'file-conflicting-rows', column: 1 },
])('refuses the row $row with $code and its position', async ({ row, code, column }) => {
  await expect(parseFile([HEADER, FIRST_ROW, row, LAST_ROW])).rejects.toMatchObject({
    code,
    body: { details: { line: 3, column } },
    message: expect.not.stringContaining('Ada'),
  });
});

it.each([
  { name: 'an empty file', code: 'file-no-readings', content: [] },
  { name: 'a header alone', code: 'file-no-readings', content: [HEADER] },
  { name: 'prose', code: 'file-unknown-layout', content: ['Dear customer,', 'Thank you.'] },
  {
    name: 'an unclosed quote',
    code: 'file-unreadable',
    content: [HEADER, `"${FIRST_ROW}`, LAST_ROW],
  },
  { name: 'a single row', code: 'file-unknown-step', content: [HEADER, FIRST_ROW] },
  {
    name: 'a truncated workbook',
    code: 'file-unreadable',
    content: readSample('enedis-curve.xlsx').subarray(0, 900),
  },
  {
    name: 'one respelled date that is valid in both orders',
    code: 'file-ambiguous-dates',
    content: [HEADER, '5/6/25 10:00,1', '5/6/25 11:00,2'],
  },
  {
    name: 'dates that could be months or swapped days',
    code: 'file-ambiguous-dates',
    content: [HEADER, '02/01/2025,90000', '03/01/2025,150000'],
  },
  {
    name: 'marks that could be decimal or for thousands',
    code: 'file-ambiguous-numbers',
    content: [HEADER, '01/14/2025 10:00,1.234', '01/14/2025 11:00,2.345'],
  },
  {
    name: 'an unknown register among known ones',
    code: 'file-unknown-row-type',
    content: [readSample('esb-hdf-kw.csv').toString().replace('Active', 'Reactive')],
  },
  {
    name: 'two meters in one archive',
    code: 'file-several-meters',
    content: zipSync({
      'house.csv': toBytes([HEADER, '01/14/2025 10:00,1', '01/14/2025 11:00,2']),
      'barn.csv': toBytes([HEADER, '01/14/2025 10:00,30', '01/14/2025 11:00,40']),
    }),
  },
])('refuses $name with $code', async ({ content, code }) => {
  await expect(parseFile(content)).rejects.toMatchObject({ code });
});

it('refuses a file above the size limit', async () => {
  await expect(parseFile(new Uint8Array(MAX_METER_FILE_BYTES + 1))).rejects.toMatchObject({
    code: 'file-too-large',
  });
});

it('refuses an archive that unpacks above the size limit, also inside another', async () => {
  const archive = zipSync(
    { 'xl/workbook.xml': new Uint8Array(MAX_METER_FILE_BYTES + 1) },
    { level: 1 },
  );

  for (const content of [archive, zipSync({ 'inner.xlsx': archive })]) {
    await expect(parseFile(content)).rejects.toMatchObject({ code: 'file-too-large' });
  }
});
