import type { Database } from '../../../database/database';
import { ApiError } from '../../../http/api-error';
import { EXPORT_TOO_LARGE, MAX_XLSX_ROW_COUNT } from '../errors';
import { EXPORT_LABELS } from '../labels';
import type { XlsxInput } from '../renderers/render-xlsx';
import { runRenderer } from '../renderers/run-renderer';
import { type CellValue, type Column, listColumns } from './columns';
import { hasMoreReportsThan } from './read-reports';
import { type ListRequest, readRowBatches } from './read-rows';

const MAX_XLSX_CHARACTER_COUNT = 30_000_000;

function countCharacters(rows: CellValue[][]): number {
  return rows.reduce((sum, row) => sum + row.join('').length, 0);
}

async function readRowsWithinLimits(
  database: Database,
  request: ListRequest,
  columns: Column[],
): Promise<CellValue[][]> {
  const rows: CellValue[][] = [];
  let characterCount = 0;
  for await (const batch of readRowBatches(database, request, columns)) {
    const rowCount = rows.length + batch.length;
    characterCount += countCharacters(batch);
    if (rowCount > MAX_XLSX_ROW_COUNT || characterCount > MAX_XLSX_CHARACTER_COUNT) {
      throw new ApiError(
        EXPORT_TOO_LARGE,
        `${rowCount} rows of ${characterCount} characters exceed the limit of ${MAX_XLSX_ROW_COUNT} rows or ${MAX_XLSX_CHARACTER_COUNT} characters`,
      );
    }
    rows.push(...batch);
  }
  return rows;
}

/** Unlike a CSV file, a workbook is built whole in memory, which is why it has limits. */
export async function buildXlsx(database: Database, request: ListRequest): Promise<Buffer> {
  const columns = listColumns(request.filter.type, request.locale);
  const rows = await readRowsWithinLimits(database, request, columns);
  const input: XlsxInput = { sheetName: EXPORT_LABELS[request.locale].reports, columns, rows };
  return runRenderer('render-xlsx.ts', input);
}

/** Refuses a list with too many reports without reading them. */
export async function checkXlsxReportCount(database: Database, { member, filter }: ListRequest): Promise<void> {
  if (await hasMoreReportsThan(database, member, filter, MAX_XLSX_ROW_COUNT)) {
    throw new ApiError(EXPORT_TOO_LARGE, `The filter matches more than ${MAX_XLSX_ROW_COUNT} reports`);
  }
}
