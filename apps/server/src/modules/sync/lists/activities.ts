import type { PlannedActivity } from '@field-reporting/domain/plans';
import { sql } from 'kysely';
import type { SyncList } from '../sync-list';

export const activityList: SyncList = {
  table: 'planned_activities',
  idColumn: 'id',
  isVisible: ({ userId }) => sql`not is_archived and ${userId} = any(user_ids)`,
  wasEverVisible: ({ userId }) => sql`${userId} = any(user_ids || former_user_ids)`,
  isInFirstSync: (fromDate) => sql`date >= ${fromDate}`,
  loadItems: (database, _member, ids): Promise<PlannedActivity[]> =>
    database
      .selectFrom('plannedActivities')
      .innerJoin('locations', 'locations.id', 'plannedActivities.locationId')
      .select([
        'plannedActivities.id',
        'plannedActivities.projectId',
        'userIds',
        'date',
        'title',
        'locationId',
        'locations.name as locationName',
        'startTime',
        'endTime',
      ])
      .where('plannedActivities.id', 'in', ids)
      .execute(),
};
