import type { Manifest } from '@field-reporting/domain/plans';
import { sql } from 'kysely';
import type { SyncList } from '../sync-list';

export const manifestList: SyncList = {
  table: 'manifests',
  idColumn: 'id',
  isVisible: ({ userId }) => sql`not is_archived and ${userId} = any(person_ids)`,
  wasEverVisible: ({ userId }) => sql`${userId} = any(person_ids || former_person_ids)`,
  isInFirstSync: (fromDate) => sql`return_at >= ${fromDate}`,
  loadItems: (database, _member, ids): Promise<Manifest[]> =>
    database
      .selectFrom('manifests')
      .select(['id', 'projectId', 'vesselName', 'departAt', 'returnAt', 'personIds'])
      .where('id', 'in', ids)
      .execute(),
};
