import { UNFINISHED_ACTION_STATUSES } from '@field-reporting/domain/follow-up/action';
import { sql } from 'kysely';
import { loadOwnActions } from '../../follow-up/action-repository';
import type { SyncList } from '../sync-list';

export const actionList: SyncList = {
  table: 'corrective_actions',
  idColumn: 'id',
  isVisible: ({ userId }) => sql`owner_id = ${userId} and status <> 'cancelled'`,
  wasEverVisible: ({ userId }) => sql`${userId} = any(former_owner_ids || owner_id)`,
  isInFirstSync: (fromDate) => sql`due_date >= ${fromDate} or status = any(${UNFINISHED_ACTION_STATUSES})`,
  loadItems: loadOwnActions,
};
