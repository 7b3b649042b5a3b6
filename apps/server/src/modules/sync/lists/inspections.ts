import { hasPermission } from '@field-reporting/domain/permissions';
import { sql } from 'kysely';
import { IS_INSPECTION_OPEN, loadInspections } from '../../inspections/inspection-repository';
import type { SyncList } from '../sync-list';

export const inspectionList: SyncList = {
  table: 'inspections',
  idColumn: 'id',
  isVisible: ({ userId, role }) =>
    sql`not is_archived and (${hasPermission(role, 'submitAnyInspection')} or ${userId} = any(assignee_ids))`,
  wasEverVisible: ({ userId, role }) =>
    sql`${hasPermission(role, 'submitAnyInspection')} or ${userId} = any(assignee_ids || former_assignee_ids)`,
  isInFirstSync: (fromDate) => sql`date >= ${fromDate} or ${IS_INSPECTION_OPEN}`,
  loadItems: (database, _member, ids) => loadInspections(database, ids),
};
