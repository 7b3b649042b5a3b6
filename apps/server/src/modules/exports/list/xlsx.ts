import type { Database } from '../../../database/database';
import { ApiError } from '../../../http/api-error';
import { EXPORT_TOO_LARGE, MAX_XLSX_ROW_COUNT } from '../errors';
import { EXPORT_LABELS } from '../labels';
import type { XlsxLayout } from '../renderers/render-xlsx';
import { runRenderer } from '../renderers/run-renderer';
import { listColumns } from './columns';
import { hasMoreReportsThan } from './read-reports';
import { type ListRequest, readRowBatches } from './read-rows';

const MAX_XLSX_INPUT_BYTES = 50_000_000;

/** Returns the parts of an `XlsxInput`'s JSON. Serializing every row in one call would stall other requests. */
async function serializeInput(database: Database, request: ListRequest, layout: XlsxLayout): Promise<Buffer[]> {
  const chunks = [Buffer.from(`[${JSON.stringify(layout)}`)];
  let rowCount = 0;
  let byteCount = 0;
  for await (const rows of readRowBatches(database, request, layout.columns)) {
    const chunk = Buffer.from(`,${JSON.stringify(rows)}`);
    rowCount += rows.length;
    byteCount += chunk.length;
    if (rowCount > MAX_XLSX_ROW_COUNT || byteCount > MAX_XLSX_INPUT_BYTES) {
      throw new ApiError(
        EXPORT_TOO_LARGE,
        `${rowCount} rows of ${byteCount} bytes exceed the limit of ${MAX_XLSX_ROW_COUNT} rows or ${MAX_XLSX_INPUT_BYTES} bytes`,
      );
    }
    chunks.push(chunk);
  }
  return [...chunks, Buffer.from(']')];
}

/** Unlike a CSV file, a workbook is built whole in memory, which is why it has limits. */
export async function buildXlsx(database: Database, request: ListRequest): Promise<Buffer> {
  const { filter, locale } = request;
  const layout = { sheetName: EXPORT_LABELS[locale].reports, columns: listColumns(filter.type, locale) };
  return runRenderer('render-xlsx.ts', await serializeInput(database, request, layout));
}

/** Refuses a list with too many reports without reading them. */
export async function checkXlsxReportCount(database: Database, { member, filter }: ListRequest): Promise<void> {
  if (await hasMoreReportsThan(database, member, filter, MAX_XLSX_ROW_COUNT)) {
    throw new ApiError(EXPORT_TOO_LARGE, `The filter matches more than ${MAX_XLSX_ROW_COUNT} reports`);
  }
}
