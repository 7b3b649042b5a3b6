import type { Manifest, PlannedActivity } from '@field-reporting/domain/plans';
import { addDays, buildTimestamp } from '@field-reporting/domain/time';
import { parseJson } from '../json-column';
import type { Database } from '../user-database';

const MANIFEST_DAYS_AHEAD = 7;

/** Returns the activities that start on `date` or the day before, in order of their start. */
export async function listRecentActivities(
  database: Database,
  projectId: string,
  date: string,
): Promise<PlannedActivity[]> {
  const rows = await database
    .selectFrom('activities')
    .select('data')
    .where('projectId', '=', projectId)
    .where('date', 'in', [addDays(date, -1), date])
    .execute();
  return rows
    .map((row) => parseJson(row.data))
    .sort((first, second) => (first.date + first.startTime).localeCompare(second.date + second.startTime));
}

/** Returns the trips that are under way on `today` or leave within the next seven days. */
export async function listUpcomingManifests(
  database: Database,
  projectId: string,
  today: string,
  timezone: string,
): Promise<Manifest[]> {
  const rows = await database
    .selectFrom('manifests')
    .select('data')
    .where('projectId', '=', projectId)
    .where('returnAt', '>=', buildTimestamp(today, '00:00', timezone))
    .where('departAt', '<', buildTimestamp(addDays(today, MANIFEST_DAYS_AHEAD + 1), '00:00', timezone))
    .orderBy('departAt')
    .execute();
  return rows.map((row) => parseJson(row.data));
}

export async function findActivity(
  database: Database,
  projectId: string,
  activityId: string,
): Promise<PlannedActivity | null> {
  const row = await database
    .selectFrom('activities')
    .select('data')
    .where('projectId', '=', projectId)
    .where('id', '=', activityId)
    .executeTakeFirst();
  return row ? parseJson(row.data) : null;
}
