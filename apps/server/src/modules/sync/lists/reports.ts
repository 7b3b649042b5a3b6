import { sql } from 'kysely';
import { isReadableBy, selectReports } from '../../reports/report-repository';
import type { SyncList } from '../sync-list';

export const reportList: SyncList = {
  table: 'reports',
  idColumn: 'id',
  isVisible: isReadableBy,
  wasEverVisible: (member) => sql`${isReadableBy(member)} or ${member.userId} = any(former_reader_ids)`,
  isInFirstSync: (fromDate) => sql`date >= ${fromDate} or status in ('open', 'in_progress', 'returned')`,
  loadItems: (database, _member, ids) => selectReports(database).where('reports.id', 'in', ids).execute(),
};
