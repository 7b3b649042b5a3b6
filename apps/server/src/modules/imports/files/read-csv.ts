import { MAX_IMPORT_ROWS } from '@field-reporting/domain/imports';
import Papa from 'papaparse';
import { createImportError, ImportError } from '../import-error';
import { FILE_MESSAGES } from '../messages';
import { type Column, compareHeaderMatches, findHeader, HEADER_SEARCH_ROWS } from './columns';
import { cleanCellText, hasValues, MAX_COLUMN_COUNT, type SheetRow } from './sheet';

// Every delimiter matches a header of one column equally. The tab then wins, and commas stay in the text.
const DELIMITERS = ['\t', ';', ',', '|'];
const HEADER_SEARCH_CHARACTERS = 64 * 1024;
/** Counts empty rows too. */
const MAX_ROW_NUMBER = 100_000;

interface CsvRow extends SheetRow {
  hasQuoteError: boolean;
}

function splitRows(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  // Papa Parse accepts one kind of line end, and a quote only directly after the delimiter.
  const uniformText = text.replace(/\r\n?/g, '\n').replace(new RegExp(`([${delimiter}]) +"(?!")`, 'g'), '$1"');

  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(uniformText, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (rowNumber > MAX_ROW_NUMBER) throw createImportError(FILE_MESSAGES.tooManyEmptyRows);
      const row = {
        rowNumber,
        cells: data.slice(0, MAX_COLUMN_COUNT).map(cleanCellText),
        hasQuoteError: errors.length > 0,
      };
      if (hasValues(row)) rows.push(row);
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}

/** Splits `text` at the delimiter that yields the best header. Title rows and decimal commas mislead a count of delimiters. */
export function readCsvRows(text: string, columns: Column[]): SheetRow[] {
  const [header] = DELIMITERS.flatMap((delimiter) => {
    const match = findHeader(
      splitRows(text.slice(0, HEADER_SEARCH_CHARACTERS), delimiter, HEADER_SEARCH_ROWS),
      columns,
    );
    return match ? [{ ...match, delimiter }] : [];
  }).sort((first, second) => compareHeaderMatches(first, second) || second.row.cells.length - first.row.cells.length);
  if (!header) return [];

  const rows = splitRows(text, header.delimiter, HEADER_SEARCH_ROWS + MAX_IMPORT_ROWS + 1);
  if (header.missingColumns.length === 0) assertWellFormed(rows, header.row);
  return rows;
}

/** A stray quote or an unquoted delimiter moves values into the wrong rows or columns. */
function assertWellFormed(rows: CsvRow[], headerRow: SheetRow): void {
  const issues = rows
    .filter(({ rowNumber }) => rowNumber >= headerRow.rowNumber)
    .flatMap(({ rowNumber, cells, hasQuoteError }) => {
      if (hasQuoteError) return [{ rowNumber, message: FILE_MESSAGES.unbalancedQuote }];
      const hasExtraCells = cells.slice(headerRow.cells.length).some((cell) => cell !== '');
      return hasExtraCells ? [{ rowNumber, message: FILE_MESSAGES.extraCells }] : [];
    });
  if (issues.length > 0) throw new ImportError(issues);
}
