import type { Report } from '@field-reporting/domain/reports/report';
import { sql } from 'kysely';
import { parseJson } from './json-column';
import { UNSENT_STATES } from './local/queue-items';
import type { Database, QueueState } from './user-database';

interface QueuedEntry {
  id: string;
  reportId: string;
  errorCode: string | null;
  /** Null when the report's synced history lacks the entry, or the user cannot read that report. */
  receivedAt: string | null;
}

const RECEIVED_AT = sql<string | null>`(
  select entry.value ->> 'receivedAt' from reports, json_each(reports.data, '$.followUp.history') as entry
  where reports.project_id = queue_items.project_id and reports.id = queue_items.report_id
    and entry.value ->> 'id' = queue_items.id)`;

export function listQueuedEntries(database: Database, projectId: string, states: QueueState[]): Promise<QueuedEntry[]> {
  return database
    .selectFrom('queueItems')
    .select(['id', 'reportId', RECEIVED_AT.as('receivedAt'), sql<string | null>`last_error ->> 'code'`.as('errorCode')])
    .where('projectId', '=', projectId)
    .where('state', 'in', states)
    .whereRef('id', '<>', 'reportId')
    .execute();
}

/** Returns the synced version of each report that is still unsent in the queue. */
export async function listSyncedCopiesOfUnsentReports(database: Database, projectId: string): Promise<Report[]> {
  const rows = await database
    .selectFrom('reports')
    .select('data')
    .where('projectId', '=', projectId)
    .where('id', 'in', database.selectFrom('queueItems').select('id').where('state', 'in', UNSENT_STATES))
    .execute();
  return rows.map((row) => parseJson(row.data));
}

/** Returns the ids of the local reports whose revision no synced row has. */
export async function listUnsyncedReportIds(database: Database, projectId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('localReports')
    .leftJoin('reports', (join) =>
      join.onRef('reports.projectId', '=', 'localReports.projectId').onRef('reports.id', '=', 'localReports.id'),
    )
    .select('localReports.id')
    .where('localReports.projectId', '=', projectId)
    .where('localReports.revision', '>', sql<number>`coalesce(reports.data ->> 'revision', 0)`)
    .execute();
  return rows.map((row) => row.id);
}
