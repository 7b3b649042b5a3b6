import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@field-reporting/domain/imports';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { buildWorkbook, createProjectWithAdmin, importFile, previewFile } from '../support/imports';

const HEADER = 'Name,Type,Latitude,Longitude';
const ROW = 'Peña’s,substation,53.25,-1.5';
const SHEET = [HEADER.split(','), ['Peña’s', 'substation', 53.25, -1.5]];
const EXPECTED_CELLS = ['Peña’s', 'Substation', '53.25', '-1.5'];
const WINDOWS_1252_FILE = Buffer.from(`${HEADER}\r\nPe\xf1a\x92s,substation,53.25,-1.5`, 'latin1');

async function previewLocations(content, options) {
  return previewFile(await createProjectWithAdmin(), 'locations', content, options);
}

function buildTurbineFile(rowCount) {
  return ['Name,Type', ...Array.from({ length: rowCount }, (_, index) => `A${index},turbine`)].join('\n');
}

describe('CSV', () => {
  test.each([
    ['commas', `${HEADER}\n${ROW}`],
    ['semicolons with decimal commas', 'Name;Type;Latitude;Longitude\r\nPeña’s;substation;53,25;-1,5\r\n'],
    ['Spanish headers in another order', 'LONGITUD,Notas,Tipo,nombre ,Latitud (°)\n-1.5,x,subestacion,Peña’s,53.25'],
    ['title rows', `Locations; north array; rev 2\n\n${HEADER}\n${ROW}`],
    ['empty rows', `${HEADER}\r\n\n  \r${ROW}\n,,,\n`],
    ['a space before a quoted cell', `${HEADER}\nPeña’s, substation, "53,25", "-1,5"`],
    ['decomposed accents', `${HEADER}\n${ROW}`.normalize('NFD')],
    ['a byte-order mark', `\ufeff${HEADER}\n${ROW}`],
    ['tabs in UTF-16', Buffer.from(`\ufeff${HEADER}\n${ROW}`.replaceAll(',', '\t'), 'utf16le')],
  ])('reads a file with %s', async (_variant, content) => {
    expect(await previewLocations(content)).toMatchObject({ issues: [], rows: [{ cells: EXPECTED_CELLS }] });
  });

  test('asks for the encoding of a file that is not UTF-8', async () => {
    const { issues } = await previewLocations(WINDOWS_1252_FILE);

    expect(issues).toMatchObject([{ requiredOption: 'encoding' }]);
  });

  test('reads a file in the chosen encoding', async () => {
    const { rows } = await previewLocations(WINDOWS_1252_FILE, { encoding: 'windows-1252' });

    expect(rows).toMatchObject([{ cells: EXPECTED_CELLS }]);
  });

  test.each([
    ['an unclosed quote', `${HEADER}\n"A1,turbine\nA2,turbine`, 'quotation mark'],
    ['unquoted decimal commas', `${HEADER}\nA1,turbine,53,25,1,5`, 'more cells than the header'],
    ['1.234 among decimal commas', 'Name;Type;Lat;Lon\nA1;turbine;53,2;1.234\nA2;turbine;53,2;1,3', 'thousands'],
  ])('names the row that has %s', async (_fault, content, expectedText) => {
    const { issues } = await previewLocations(content);

    expect(issues).toMatchObject([{ rowNumber: 2, message: expect.stringContaining(expectedText) }]);
  });

  test.each([
    ['no content', '', 'no rows'],
    ['only a header', HEADER, 'no rows'],
    ['a missing column', 'Name,Latitude\nA1,53', 'a column named “Type”'],
    ['a repeated column', 'Name,Type,name\nA1,turbine,A2', 'Two columns'],
  ])('refuses a file with %s', async (_fault, content, expectedText) => {
    const { issues } = await previewLocations(content);

    expect(issues).toMatchObject([{ message: expect.stringContaining(expectedText) }]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const { issues } = await previewLocations(`Title\n\n${HEADER}\n"Two\nlines",port\n\nA1,windmill`);

    expect(issues).toMatchObject([{ rowNumber: 6, column: 'Type' }]);
  });

  test('reports every invalid cell', async () => {
    const { issues } = await previewLocations(`${HEADER}\n,windmill\nA2,turbine,north,1`);

    expect(issues).toMatchObject([
      { rowNumber: 2, column: 'Name' },
      { rowNumber: 2, column: 'Type' },
      { rowNumber: 3, column: 'Latitude' },
    ]);
  });
});

describe('XLSX', () => {
  test('finds the sheet that has the columns', async () => {
    const workbook = await buildWorkbook({ Notes: [['Read me']], Sites: [['Title'], [], ...SHEET] });

    const { rows } = await previewLocations(workbook);

    expect(rows).toMatchObject([{ rowNumber: 4, cells: EXPECTED_CELLS }]);
  });

  test('refuses a workbook in which two sheets have the columns', async () => {
    const { issues } = await previewLocations(await buildWorkbook({ North: SHEET, South: SHEET }));

    expect(issues[0].message).toContain('North, South');
  });

  test('refuses a truncated workbook', async () => {
    const workbook = await buildWorkbook({ Sites: SHEET });

    const { issues } = await previewLocations(workbook.subarray(0, workbook.length / 2));

    expect(issues[0].message).toContain('damaged');
  });
});

describe('limits', () => {
  test('accepts the maximum number of rows', async () => {
    const { counts } = await previewLocations(buildTurbineFile(MAX_IMPORT_ROWS));

    expect(counts.created).toBe(MAX_IMPORT_ROWS);
  });

  test('refuses one row more than the maximum', async () => {
    const { issues } = await previewLocations(buildTurbineFile(MAX_IMPORT_ROWS + 1));

    expect(issues[0].message).toContain(`more than ${MAX_IMPORT_ROWS} rows`);
  });

  test('refuses a million empty rows', async () => {
    const { issues } = await previewLocations(`${HEADER}${'\n'.repeat(1_000_000)}${ROW}`);

    expect(issues[0].message).toContain('too many empty rows');
  });

  test('refuses a body over the size limit', async () => {
    const response = await importFile(await createProjectWithAdmin(), 'locations', Buffer.alloc(MAX_IMPORT_BYTES + 1));

    expect(response.statusCode).toBe(413);
  });

  test('refuses a small archive that expands past the limit', async () => {
    const archive = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(32 * 1024 * 1024) }, { level: 1 });

    const { issues } = await previewLocations(Buffer.from(archive));

    expect(issues[0].message).toContain('too much data');
  });

  test('refuses a workbook with a value in the last cell of the sheet', async () => {
    const entries = unzipSync(await buildWorkbook({ Sites: SHEET }));
    const sheetPath = 'xl/worksheets/sheet1.xml';
    const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    entries[sheetPath] = strToU8(strFromU8(entries[sheetPath]).replace('</sheetData>', `${lastRow}</sheetData>`));

    const { issues } = await previewLocations(Buffer.from(zipSync(entries)));

    expect(issues[0].message).toContain('too much data');
  });
});
