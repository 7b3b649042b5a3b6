import { PROJECT_WIDE_REPORT_TYPES } from '@field-reporting/domain/permissions';
import { type Report, WITHDRAWN_STATUSES } from '@field-reporting/domain/reports/report';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../../database/database';
import type { Member } from '../auth/caller';

/** The condition under which `member` may read a row of `reports`. */
export function isReadableBy(member: Member): RawBuilder<boolean> {
  return sql`(reports.project_id = ${member.projectId}
    and (reports.type = any(${PROJECT_WIDE_REPORT_TYPES[member.role]}) or ${member.userId} = any(reports.reader_ids)))`;
}

const DAILY_REPORT_IDS = sql<string[]>`case when reports.type = 'work_log' then array(
  select daily.id from daily_hse_reports join reports as daily on daily.id = daily_hse_reports.report_id
  where work_log_ids @> array[reports.id] and daily.project_id = reports.project_id
    and daily.status <> all(${WITHDRAWN_STATUSES}) order by daily.id
) else '{}' end`;

/** Selects reports in the API's format. The caller adds the conditions, access included. */
export function selectReports(
  database: Database,
): SelectQueryBuilder<Tables, 'reports' | 'reportRevisions' | 'users', Report> {
  return database
    .selectFrom('reports')
    .innerJoin('reportRevisions', (join) =>
      join
        .onRef('reportRevisions.reportId', '=', 'reports.id')
        .onRef('reportRevisions.revision', '=', 'reports.revision'),
    )
    .innerJoin('users', 'users.id', 'reports.authorId')
    .select([
      'reports.id',
      'reports.projectId',
      'reports.type',
      'reportNumber',
      'reports.revision',
      'authorId',
      'users.displayName as authorName',
      'submittedAt',
      'receivedAt',
      'date',
      'locationId',
      'status',
      'replacesReportId',
      'content',
      'labels',
      'attachments',
      DAILY_REPORT_IDS.as('dailyReportIds'),
    ])
    .$castTo<Report>();
}

export function findReport(database: Database, reportId: string): Promise<Report | undefined> {
  return selectReports(database).where('reports.id', '=', reportId).executeTakeFirst();
}
