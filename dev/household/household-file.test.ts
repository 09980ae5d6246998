import { expect, it } from 'vitest';
import { parseHouseholdFile } from './household-file.ts';

const CLEAN_FILE = `ts,base_wh,produced_wh
2016-06-01T10:00:00Z,300,1250
2016-06-01T11:00:00Z,400,0
`;

function parseText(text: string) {
  return parseHouseholdFile(Buffer.from(text));
}

it('reads the energy of each circuit by hour', async () => {
  const [firstHour] = await parseText(CLEAN_FILE);

  expect(firstHour.startMs).toBe(Date.parse('2016-06-01T10:00:00Z'));
  expect(Object.fromEntries(firstHour.energyWhByCircuit)).toEqual({ base: 300, produced: 1250 });
});

it('treats a row with an empty cell as a gap', async () => {
  expect(await parseText(`${CLEAN_FILE}2016-06-01T12:00:00Z,500,\n`)).toHaveLength(2);
});

it.each([
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ['a title and empty rows', `My home, 2016\n\n${CLEAN_FILE},,\n`],
  ['a byte-order mark and CRLF', `\uFEFF${CLEAN_FILE.replaceAll('\n', '\r\n')}`],
  ['an upper-case header', CLEAN_FILE.toUpperCase()],
  ['a local time with its offset', CLEAN_FILE.replace('T10:00:00Z', ' 12:00+02:00')],
])('gives the same hours with %s', async (_description, text) => {
  expect(await parseText(text)).toEqual(await parseText(CLEAN_FILE));
});

it.each([
  ['line 2: "1.250" is not a whole number', CLEAN_FILE.replace('1250', '1.250')],
  ['line 2: the row has more cells', CLEAN_FILE.replace('1250', '1,250')],
  ['line 2: "01/06/2016T10:00:00Z" is not a time', CLEAN_FILE.replace('2016-06-01', '01/06/2016')],
  ['column "base_kwh" must be removed', CLEAN_FILE.replace('base_wh', 'base_kwh')],
  ['is not the start of an hour', CLEAN_FILE.replace('T11:00', 'T11:07')],
  ['less than an hour after another row', CLEAN_FILE.replace('T11:00', 'T10:30')],
  ['no header row has the column "ts"', CLEAN_FILE.replace('ts', 'date')],
  ['column "produced_wh" is missing', CLEAN_FILE.replace('produced_wh', 'solar_wh')],
])('refuses a file with the message: %s', async (expectedMessage, text) => {
  await expect(parseText(text)).rejects.toThrow(expectedMessage);
});
