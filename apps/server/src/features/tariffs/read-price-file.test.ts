import { toTimestamp } from '@home-energy/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PARIS, toParisRange } from '../../../../../test/support/energy-fixtures.ts';
import { readPriceFile } from './read-price-file.ts';

const readLines = (...lines: string[]) =>
  readPriceFile({ bytes: Buffer.from(lines.join('\n')), timezone: PARIS });

test.each([
  ['local times', 'start,price', '2027-01-20 10:00,0.25', '2027-01-20 11:00,-0.05'],
  ['a date and an hour', 'date,hour,price', '2027-01-20,10,0.25', '2027-01-20,11,-0.05'],
  [
    'French spelling',
    'Mes prix',
    '',
    'Début;Prix',
    '20/01/2027 10:00;0,25 €',
    '20/01/2027 11:00;-0,05 €',
    ';',
  ],
  [
    'prices per MWh in UTC',
    'Time (UTC),Price (EUR/MWh)',
    '2027-01-20 09:00,250',
    '2027-01-20 10:00,-50',
  ],
  [
    'pence, newest first',
    'value_exc_vat,value_inc_vat,valid_from',
    '-4.8,-5,2027-01-20T10:00:00Z',
    '23.8,25,2027-01-20T09:00:00Z',
  ],
  [
    'the price with tax',
    'date,heure,prix HT,prix TTC',
    '2027-01-20,10,0.2,0.25',
    '2027-01-20,11,0,-0.05',
  ],
  [
    'rows between units and an average',
    'start,price',
    ',EUR/kWh',
    '2027-01-20 10:00,0.25',
    '2027-01-20 11:00,-0.05',
    'Average,0.10',
  ],
  ['cents', 'from,price (ct/kWh)', '2027-01-20 10:00,25', '2027-01-20 11:00,-5'],
])('reads %s', async (_name, ...lines) => {
  expect((await readLines(...lines)).importSlots).toEqual([
    { ...toParisRange('2027-01-20 10:00', '2027-01-20 11:00'), price: 0.25 },
    { ...toParisRange('2027-01-20 11:00', '2027-01-20 12:00'), price: -0.05 },
  ]);
});

test('reads export prices beside import prices', async () => {
  const file = await readLines(
    'start,export price,price',
    '2027-01-20 10:00,0.1,0.3',
    '2027-01-20 10:30,0.2,0.4',
  );
  expect(file).toMatchObject({
    importSlots: [{ price: 0.3 }, { price: 0.4 }],
    exportSlots: [{ price: 0.1 }, { price: 0.2 }],
  });
});

test('an empty cell and a missing row leave their hours without a price', async () => {
  const rows = ['0,1', '1,', '2,1', '5,1', '6,1'].map((row) => `2027-01-20,${row}`);
  const { importSlots } = await readLines('date,hour,price', ...rows);
  expect(importSlots.map(({ startMs, endMs }) => endMs - startMs)).toEqual(
    Array(4).fill(3_600_000),
  );
});

test('the repeated autumn hour has two prices', async () => {
  const rows = ['1,0.1', '2,0.2', '2,0.3', '3,0.4'].map((row) => `2027-10-31,${row}`);
  const { importSlots } = await readLines('date,hour,price', ...rows);
  expect(importSlots.map(({ startMs }) => toTimestamp(startMs).slice(11, 13))).toEqual([
    '23',
    '00',
    '01',
    '02',
  ]);
});

test('reads colours in English and French, and skips a day without one', async () => {
  const file = await readLines('Date;Couleur', '19/01/2027;BLEU', '20/01/2027;red', '21/01/2027;');
  expect(Object.fromEntries(file.coloursByDate)).toEqual({
    '2027-01-19': 'blue',
    '2027-01-20': 'red',
  });
});

test.each([
  ['price-file-layout', 'start,kWh', '2027-01-20 10:00,1'],
  ['price-file-layout', 'start,price'],
  ['price-file-layout', 'date,colour', '2027-01-20,'],
  ['price-file-step', 'date,price', '2027-01-20,0.2', '2027-01-21,0.2'],
  ['price-file-colour', 'date,colour', '2027-01-20,green'],
  ['price-file-colour', 'date,colour', '2027-01-20,red', '2027-01-21,🔴'],
  ['file-conflicting-rows', 'date,colour', '2027-01-20,red', '2027-01-20,blue'],
  ['file-conflicting-rows', 'start,price', '2027-01-20 10:00,0.2', '2027-01-20 10:00,0.3'],
  ['file-invalid-number', 'start,price', '2027-01-20 10:00,free'],
  ['file-invalid-time', 'start,price', '2027-02-30 10:00,0.2'],
  ['file-extra-cells', 'start,price', '2027-01-20 10:00,0,2'],
  ['file-ambiguous-dates', 'date,colour', '01/02/2027,red'],
])('refuses with %s a file headed %s', async (code, ...lines) => {
  await expect(readLines(...lines)).rejects.toMatchObject({ code });
});

test('any rows are either read or refused with a code', async () => {
  const cell = fc.oneof(fc.string(), fc.constantFrom('2027-01-20', '2027-01-20 10:00', '3', '0.2'));
  const row = fc.array(cell, { maxLength: 4 }).map((cells) => cells.join(','));
  const property = fc.asyncProperty(fc.array(row), async (rows) => {
    await readLines('date,hour,price', ...rows).catch((error) =>
      expect(error.code).toMatch(/file-/),
    );
  });
  await fc.assert(property);
});
