import type { EventSummary } from '@field-reporting/domain/reports/qhsse-event';
import { sql } from 'kysely';
import { EVENT_TYPE } from '../../follow-up/follow-up-columns';
import { IS_NOT_WITHDRAWN } from '../../reports/counted-reports';
import type { SyncList } from '../sync-list';

export const eventSummaryList: SyncList = {
  table: 'reports',
  idColumn: 'id',
  requiredPermission: 'readEventSummaries',
  isVisible: () => sql`type = 'qhsse_event' and ${IS_NOT_WITHDRAWN}`,
  wasEverVisible: () => sql`type = 'qhsse_event'`,
  isInFirstSync: (fromDate) => sql`date >= ${fromDate}`,
  loadItems: (database, _member, ids): Promise<EventSummary[]> =>
    database
      .selectFrom('reports')
      .innerJoin('qhsseEvents', 'qhsseEvents.reportId', 'reports.id')
      .select(['id', EVENT_TYPE.as('type'), 'occurredAt', 'locationId'])
      .where('id', 'in', ids)
      .execute(),
};
