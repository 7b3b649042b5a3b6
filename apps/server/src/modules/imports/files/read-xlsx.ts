import { DateTime } from 'luxon';
import readXlsxFile, { type Sheet } from 'read-excel-file/node';
import { createImportError, ImportError } from '../import-error';
import { FILE_MESSAGES } from '../messages';
import { type Column, compareHeaderMatches, findHeader } from './columns';
import { cleanCellText, hasValues, MAX_COLUMN_COUNT, type SheetRow } from './sheet';
import { assertWorkbookWithinLimits } from './workbook-limits';

// A time without a date arrives on day zero of the workbook's calendar, which is in 1899 or 1904.
const LAST_EPOCH_YEAR = 1904;

/** Excel has no time zones: the reader returns the cell's wall-clock time as UTC, off by up to a millisecond. */
function formatDateCell(date: Date): string {
  const dateTime = DateTime.fromSeconds(Math.round(date.getTime() / 1000), { zone: 'utc' });
  if (dateTime.year <= LAST_EPOCH_YEAR) return dateTime.toFormat('HH:mm');
  const isMidnight = dateTime.equals(dateTime.startOf('day'));
  return dateTime.toFormat(isMidnight ? 'yyyy-MM-dd' : 'yyyy-MM-dd HH:mm');
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  return typeof value === 'string' ? cleanCellText(value) : '';
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    assertWorkbookWithinLimits(bytes);
    return await readXlsxFile(bytes);
  } catch (error) {
    throw error instanceof ImportError ? error : createImportError(FILE_MESSAGES.unreadable);
  }
}

/** Returns the rows of the sheet that has `columns`, with typed cells as unambiguous text. */
export async function readXlsxRows(bytes: Buffer, columns: Column[]): Promise<SheetRow[]> {
  const sheets = (await readSheets(bytes)).flatMap(({ sheet, data }) => {
    const rows = data
      .map((values, index) => ({ rowNumber: index + 1, cells: values.slice(0, MAX_COLUMN_COUNT).map(formatCell) }))
      .filter(hasValues);
    const header = findHeader(rows, columns);
    return header ? [{ name: sheet, rows, header }] : [];
  });

  const matchingSheets = sheets.filter(({ header }) => header.missingColumns.length === 0);
  if (matchingSheets.length > 1) {
    throw createImportError(FILE_MESSAGES.severalSheets(matchingSheets.map(({ name }) => name).join(', ')));
  }
  return sheets.sort((first, second) => compareHeaderMatches(first.header, second.header))[0]?.rows ?? [];
}
