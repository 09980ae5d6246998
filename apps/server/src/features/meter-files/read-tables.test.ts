import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { readTables } from './read-tables.ts';

const RELATIONSHIPS_URI = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
/** The built-in format `[h]:mm:ss`. */
const TIME_FORMAT_ID = 46;

/** A workbook of one cell, which holds `dayCount` formatted as a time. */
function buildWorkbook(dayCount: number): Uint8Array {
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIPS_URI}"><sheets><sheet name="A" r:id="sheet"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>
        <Relationship Id="sheet" Type="${RELATIONSHIPS_URI}/worksheet" Target="worksheets/sheet1.xml"/>
        <Relationship Id="styles" Type="${RELATIONSHIPS_URI}/styles" Target="styles.xml"/>
      </Relationships>`,
    ),
    'xl/styles.xml': strToU8(
      `<styleSheet><cellXfs><xf numFmtId="${TIME_FORMAT_ID}"/></cellXfs></styleSheet>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet><sheetData><row r="1"><c r="A1" s="0"><v>${dayCount}</v></c></row></sheetData></worksheet>`,
    ),
  });
}

it.each([
  { dayCount: 1 / 24, expected: '01:00:00' },
  { dayCount: 25 / 24, expected: '25:00:00' },
  { dayCount: 45_592.5, expected: '2024-10-27T12:00:00' },
])("reads a workbook's time cell as $expected", async ({ dayCount, expected }) => {
  const [table] = await readTables(buildWorkbook(dayCount));

  expect(table.rows).toEqual([[expected]]);
});
