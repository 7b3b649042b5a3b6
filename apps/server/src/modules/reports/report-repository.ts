import { PROJECT_WIDE_REPORT_TYPES } from '@field-reporting/domain/permissions';
import { type Report, type ReportRevision, WITHDRAWN_STATUSES } from '@field-reporting/domain/reports/report';
import type { ReportType, TypedContent } from '@field-reporting/domain/reports/report-content';
import { type RawBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import pg from 'pg';
import type { Database, Tables } from '../../database/database';
import { ApiError } from '../../http/api-error';
import type { Member } from '../auth/caller';
import { buildFollowUpColumn } from '../follow-up/follow-up-columns';
import { REPORT_NOT_FOUND } from './errors';

/** A row of `reports` with its current revision. It is not filtered for any reader. */
export type StoredReport = Selectable<Tables['reports']> & TypedContent & Pick<Report, 'receivedAt' | 'attachments'>;

const DAILY_REPORT_IDS = sql<string[]>`case when reports.type = 'work_log' then array(
  select daily.id from daily_hse_reports join reports as daily on daily.id = daily_hse_reports.report_id
  where work_log_ids && (reports.predecessor_ids || reports.id) and daily.project_id = reports.project_id
    and daily.status <> all(${WITHDRAWN_STATUSES}) order by daily.id
) else '{}' end`;

const REPLACED_BY_REPORT_ID = sql<string | null>`case when reports.status = 'replaced' then (
  select successor.id from reports as successor where successor.replaces_report_id = reports.id
) end`;

/** The condition under which `member` may read a row of `reports`. */
export function isReadableBy(member: Member): RawBuilder<boolean> {
  const conditions = [
    sql`reports.reader_ids @> ${[member.userId]}`,
    ...PROJECT_WIDE_REPORT_TYPES[member.role].map((type) => sql`reports.type = ${type}`),
  ];
  return sql`(reports.project_id = ${member.projectId} and (${sql.join(conditions, sql` or `)}))`;
}

/** Whether `author` wrote `stored`, in their current project and with this `type`. */
export function isOwnReport(stored: StoredReport, author: Member, type: ReportType): boolean {
  return stored.authorId === author.userId && stored.projectId === author.projectId && stored.type === type;
}

export function isDailyReportConflict(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint === 'reports_daily_key';
}

export function joinCurrentRevisions(
  database: Database,
): SelectQueryBuilder<Tables, 'reports' | 'reportRevisions', object> {
  return database
    .selectFrom('reports')
    .innerJoin('reportRevisions', (join) =>
      join
        .onRef('reportRevisions.reportId', '=', 'reports.id')
        .onRef('reportRevisions.revision', '=', 'reports.revision'),
    );
}

/** Selects the reports that `member` may read, in the API's format. */
export function selectReports(
  database: Database,
  member: Member,
): SelectQueryBuilder<Tables, 'reports' | 'reportRevisions' | 'users', Report> {
  return joinCurrentRevisions(database)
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
      buildFollowUpColumn(member.role).as('followUp'),
      REPLACED_BY_REPORT_ID.as('replacedByReportId'),
      DAILY_REPORT_IDS.as('dailyReportIds'),
    ])
    .where(isReadableBy(member))
    .$castTo<Report>();
}

export function requireReadableReport(database: Database, member: Member, reportId: string): Promise<Report> {
  return selectReports(database, member)
    .where('reports.id', '=', reportId)
    .executeTakeFirstOrThrow(
      () => new ApiError(REPORT_NOT_FOUND, `User ${member.userId} can read no report with id ${reportId}`),
    );
}

export function findStoredReport(database: Database, reportId: string): Promise<StoredReport | undefined> {
  return joinCurrentRevisions(database)
    .selectAll('reports')
    .select(['receivedAt', 'content', 'attachments'])
    .where('id', '=', reportId)
    .$castTo<StoredReport>()
    .executeTakeFirst();
}

export function listRevisions(database: Database, report: Report): Promise<ReportRevision[]> {
  return database
    .selectFrom('reportRevisions')
    .innerJoin('reports', 'reports.id', 'reportRevisions.reportId')
    .select(['type', 'reportRevisions.revision', 'submittedAt', 'receivedAt', 'content', 'labels', 'attachments'])
    .where('reportId', '=', report.id)
    .where('reportRevisions.revision', '<=', report.revision)
    .orderBy('reportRevisions.revision')
    .$castTo<ReportRevision>()
    .execute();
}
