import { OPEN_STATUSES } from '@field-reporting/domain/reports/report';
import { sql } from 'kysely';
import { isReadableBy, selectReports } from '../../reports/report-repository';
import type { SyncList } from '../sync-list';

export const reportList: SyncList = {
  table: 'reports',
  idColumn: 'id',
  isVisible: isReadableBy,
  wasEverVisible: (member) => sql`${isReadableBy(member)} or former_reader_ids @> ${[member.userId]}`,
  isInFirstSync: (fromDate) => sql`date >= ${fromDate} or status = any(${OPEN_STATUSES})`,
  loadItems: (database, member, ids) => selectReports(database, member).where('reports.id', 'in', ids).execute(),
};
