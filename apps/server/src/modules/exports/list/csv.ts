import { Readable } from 'node:stream';
import type { Locale } from '@field-reporting/domain/locale';
import Papa from 'papaparse';
import type { Database } from '../../../database/database';
import { type CellValue, listColumns } from './columns';
import { type ListRequest, readRowBatches } from './read-rows';

/** What a spreadsheet would run as a formula. A negative number with a decimal comma is not escaped. */
const FORMULA_PATTERN = /^(?!-\d+(,\d+)?$)[=+\-@\t\r＝＋－＠]/;

function applyDecimalComma(value: CellValue): CellValue {
  return typeof value === 'number' ? String(value).replace('.', ',') : value;
}

function formatLines(rows: CellValue[][], locale: Locale): string {
  // Excel in Spanish expects semicolons between fields, and a decimal comma.
  const isSpanish = locale === 'es';
  const localRows = isSpanish ? rows.map((row) => row.map(applyDecimalComma)) : rows;
  return `${Papa.unparse(localRows, { delimiter: isSpanish ? ';' : ',', escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

async function* generateCsv(database: Database, request: ListRequest): AsyncGenerator<string> {
  const columns = listColumns(request.filter.type, request.locale);
  // Without a byte order mark, Excel does not read the file as UTF-8.
  yield Papa.BYTE_ORDER_MARK + formatLines([columns.map(({ header }) => header)], request.locale);
  for await (const rows of readRowBatches(database, request, columns)) yield formatLines(rows, request.locale);
}

/** The stream reads from the database only as fast as the client takes the lines. */
export function streamCsv(database: Database, request: ListRequest): Readable {
  return Readable.from(generateCsv(database, request), { objectMode: false });
}
