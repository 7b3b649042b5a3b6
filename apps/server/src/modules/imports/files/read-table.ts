import type { TextEncoding } from '@field-reporting/domain/imports';
import { fileTypeFromBuffer } from 'file-type';
import { createImportError } from '../import-error';
import { FILE_MESSAGES } from '../messages';
import type { Column } from './columns';
import { decodeText } from './decode-text';
import { readCsvRows } from './read-csv';
import { readXlsxRows } from './read-xlsx';
import type { SheetRow } from './sheet';
import { buildTable, type Table } from './table';

// An XLSX file is a zip archive, and is reported as one unless its entries are in the usual order.
const WORKBOOK_TYPES = ['xlsx', 'xlsm', 'zip'];
// `cfb` covers XLS files and workbooks with a password.
const UNSUPPORTED_TYPES = ['cfb', 'ods', 'numbers', 'docx', 'pdf', 'png', 'jpg'];

export interface TableFormat<Key extends string> {
  columns: Record<Key, Column>;
  /** Replaces the CSV reader, where a text file can have other formats too. */
  readTextRows?: (text: string, columns: Column[]) => SheetRow[];
}

/** Reads a CSV or XLSX file by its content, whatever its name. */
export async function readTable<Key extends string>(
  bytes: Buffer,
  { columns, readTextRows = readCsvRows }: TableFormat<Key>,
  encoding?: TextEncoding,
): Promise<Table<Key>> {
  const fileType = (await fileTypeFromBuffer(bytes))?.ext ?? '';
  if (UNSUPPORTED_TYPES.includes(fileType)) throw createImportError(FILE_MESSAGES.unreadable);
  const rows = WORKBOOK_TYPES.includes(fileType)
    ? await readXlsxRows(bytes, Object.values(columns))
    : readTextRows(decodeText(bytes, encoding), Object.values(columns));
  return buildTable(rows, columns);
}
