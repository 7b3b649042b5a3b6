import type { Location } from '@field-reporting/domain/projects';
import { sql } from 'kysely';
import type { SyncList } from '../sync-list';

export const locationList: SyncList = {
  table: 'locations',
  idColumn: 'id',
  isVisible: () => sql`not is_archived`,
  wasEverVisible: () => sql`true`,
  isInFirstSync: () => sql`true`,
  loadItems: (database, _member, ids): Promise<Location[]> =>
    database
      .selectFrom('locations')
      .select(['id', 'projectId', 'name', 'kind', 'lat', 'lon'])
      .where('id', 'in', ids)
      .execute(),
};
