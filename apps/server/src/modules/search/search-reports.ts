import { type ReportFilter, type ReportPage, SEARCH_PAGE_SIZE } from '@field-reporting/domain/reports/report-filter';
import type { Database } from '../../database/database';
import type { Member } from '../auth/caller';
import { selectReports } from '../reports/report-repository';
import { buildFilterCondition } from './filter-condition';
import { followsPosition, formatCursor, type ListPosition, NEWEST_FIRST } from './list-position';

export async function searchReports(
  database: Database,
  member: Member,
  filter: ReportFilter,
  position: ListPosition | undefined,
): Promise<ReportPage> {
  const rows = await selectReports(database, member)
    .select('arrivalSequence')
    .where(await buildFilterCondition(database, member, filter))
    .where(followsPosition(position))
    .orderBy(NEWEST_FIRST)
    .limit(SEARCH_PAGE_SIZE + 1)
    .execute();

  const pageRows = rows.slice(0, SEARCH_PAGE_SIZE);
  const lastRow = pageRows.at(-1);
  return {
    items: pageRows.map(({ arrivalSequence, ...report }) => report),
    nextCursor: lastRow && rows.length > SEARCH_PAGE_SIZE ? formatCursor(lastRow) : null,
  };
}
