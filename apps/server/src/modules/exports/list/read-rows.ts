import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { Locale } from '@field-reporting/domain/locale';
import type { ReportFilter } from '@field-reporting/domain/reports/report-filter';
import { getCurrentDate } from '../../../current-date';
import type { Database } from '../../../database/database';
import type { Member } from '../../auth/caller';
import { buildCommonCells, buildContentCells, type CellContext, listPointCells } from './cells';
import { type Cells, type CellValue, type Column, hasRowPerPoint } from './columns';
import { type ExportedReport, readReportBatches } from './read-reports';
import { createWallClockFormatter } from './wall-clock';

export interface ListRequest {
  member: Member;
  filter: ReportFilter;
  locale: Locale;
}

/** Yields the list in batches of rows. A row has a value for each of `columns`. */
export async function* readRowBatches(
  database: Database,
  { member, filter, locale }: ListRequest,
  columns: Column[],
): AsyncGenerator<CellValue[][]> {
  const context: CellContext = {
    locale,
    today: getCurrentDate(member.timezone),
    formatWallClock: createWallClockFormatter(member.timezone),
  };

  const indexByKey = new Map<string, number>(columns.map(({ key }, index) => [key, index]));

  /** Iterates over the cells rather than the columns, most of which are empty in a mixed list. */
  function buildRow(...cellGroups: Cells[]): CellValue[] {
    const row = new Array<CellValue>(columns.length).fill(null);
    for (const cells of cellGroups) {
      for (const key in cells) {
        const index = indexByKey.get(key);
        if (index !== undefined) row[index] = cells[key as keyof Cells];
      }
    }
    return row;
  }

  function buildRows(report: ExportedReport): CellValue[][] {
    const commonCells = buildCommonCells(report, context);
    const contentRows = hasRowPerPoint(filter.type)
      ? listPointCells(report, context)
      : [buildContentCells(report, context)];
    return contentRows.map((contentCells) => buildRow(commonCells, contentCells));
  }

  // The stream reads one batch ahead, so the database works while the previous batch is formatted.
  const batches: AsyncIterable<ExportedReport[]> = Readable.from(readReportBatches(database, member, filter));
  for await (const reports of batches) {
    // Yields to the event loop, which sends that query and serves other requests.
    await setImmediate();
    yield reports.flatMap(buildRows);
  }
}
