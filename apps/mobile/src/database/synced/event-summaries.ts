import { addDays, buildTimestamp } from '@field-reporting/domain/time';
import type { Database } from '../user-database';

/** Returns the ids of the events that occurred on `date` in the project's time zone, whoever reported them. */
export async function listEventIdsOnDate(
  database: Database,
  project: { id: string; timezone: string },
  date: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('eventSummaries')
    .select('id')
    .where('projectId', '=', project.id)
    .where('occurredAt', '>=', buildTimestamp(date, '00:00', project.timezone))
    .where('occurredAt', '<', buildTimestamp(addDays(date, 1), '00:00', project.timezone))
    .execute();
  return rows.map((row) => row.id);
}
