import type { CorrectiveAction } from '@field-reporting/domain/follow-up/action';
import type { Report } from '@field-reporting/domain/reports/report';
import type { SelectQueryBuilder } from 'kysely';
import { parseJson } from './json-column';
import type { Database, UserTables } from './user-database';

/** Returns the corrective actions that the user owns, earliest due date first. */
export async function listOwnActions(database: Database, projectId: string): Promise<CorrectiveAction[]> {
  const rows = await database
    .selectFrom('actions')
    .select('data')
    .where('projectId', '=', projectId)
    .orderBy('dueDate')
    .orderBy('id')
    .execute();
  return rows.map((row) => parseJson(row.data));
}

/** Returns the author's returned reports for which no correction has been submitted, oldest first. */
export async function listReportsToCorrect(database: Database, projectId: string, authorId: string): Promise<Report[]> {
  const correctedIds = database
    .selectFrom('localReports')
    .innerJoin('queueItems', 'queueItems.id', 'localReports.id')
    .select('replacesReportId')
    .where('replacesReportId', 'is not', null);
  const rows = await database
    .selectFrom('reports')
    .select('data')
    .where('projectId', '=', projectId)
    .where('status', '=', 'returned')
    .where('authorId', '=', authorId)
    .where('id', 'not in', correctedIds)
    .orderBy('date')
    .execute();
  return rows.map((row) => parseJson(row.data));
}

/** Maps a returned report's id to that of the local report, draft or submitted, that corrects it. */
export async function loadCorrectionIds(database: Database): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('localReports')
    .select(['id', 'replacesReportId'])
    .where('replacesReportId', 'is not', null)
    .$narrowType<{ replacesReportId: string }>()
    .execute();
  return new Map(rows.map(({ id, replacesReportId }) => [replacesReportId, id]));
}

/** Leaves out a work log whose review is still in this phone's queue. */
function selectUnreviewedLogs(
  database: Database,
  projectId: string,
): SelectQueryBuilder<UserTables, 'reports', object> {
  const reviewedIds = database
    .selectFrom('queueItems')
    .innerJoin('localEntries', 'localEntries.id', 'queueItems.id')
    .select('reportId')
    .where('type', 'in', ['approve', 'return'])
    .where((eb) => eb('state', '<>', 'sent').or('isSynced', '=', 0));
  return database
    .selectFrom('reports')
    .where('projectId', '=', projectId)
    .where('status', '=', 'received')
    .where('type', '=', 'work_log')
    .where('id', 'not in', reviewedIds);
}

export async function countUnreviewedLogs(database: Database, projectId: string): Promise<number> {
  const { logCount } = await selectUnreviewedLogs(database, projectId)
    .select((eb) => eb.fn.countAll<number>().as('logCount'))
    .executeTakeFirstOrThrow();
  return logCount;
}

/** Returns the newest `limit` work logs. */
export async function listUnreviewedLogs(database: Database, projectId: string, limit: number): Promise<Report[]> {
  const rows = await selectUnreviewedLogs(database, projectId)
    .select('data')
    .orderBy('date', 'desc')
    .orderBy('submittedAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => parseJson(row.data));
}
