import type { Attachment } from '@field-reporting/domain/attachments';
import { getInitialStatus, type ReportStatus } from '@field-reporting/domain/reports/report';
import type { Receipt } from '@field-reporting/domain/reports/submission';
import { type Insertable, sql } from 'kysely';
import { NEXT_CHANGE_SEQUENCE } from '../../database/change-sequence';
import type { Database, Tables } from '../../database/database';
import { buildLockQuery } from '../../database/locks';
import type { Member } from '../auth/caller';
import { buildLastReportNumber, buildNextReportCounts } from './report-numbers';
import { buildRevisionSearchText } from './search-text';
import { buildTypedInsert } from './typed-tables';
import type { ValidReport } from './validate-submission';

export type CompleteReport = ValidReport & { attachments: Attachment[] };

export function listReaderIds(author: Member, { type, content }: ValidReport): string[] {
  return type === 'work_log' ? [author.userId, ...content.memberIds] : [author.userId];
}

export function buildRevisionRow(report: CompleteReport): Insertable<Tables['reportRevisions']> {
  return {
    reportId: report.id,
    revision: report.revision,
    submittedAt: report.submittedAt,
    content: JSON.stringify(report.content),
    labels: JSON.stringify(report.labels),
    attachments: JSON.stringify(report.attachments),
    searchText: buildRevisionSearchText(report),
  };
}

/**
 * Numbers a new report and inserts its rows, in one statement. A `with` query runs after those that it
 * selects from: `from id_lock` and `from first_revision` exist to lock the id before the project's
 * counter, the lock order of every write to a report. Throws a unique violation if the id is stored.
 */
export async function insertReport(
  database: Database,
  author: Member,
  report: CompleteReport,
  status: ReportStatus = getInitialStatus(report.type),
): Promise<Receipt> {
  const { projectId, userId } = author;
  const { id, type, revision, date, locationId } = report;
  const { submittedAt, content, labels, attachments, searchText } = buildRevisionRow(report);

  const { rows } = await sql<Receipt>`
    with id_lock as (${buildLockQuery(id)}),
    first_revision as (
      insert into report_revisions (report_id, revision, submitted_at, content, labels, attachments, search_text)
      select ${id}, ${revision}, ${submittedAt}, ${content}, ${labels}, ${attachments}, ${searchText} from id_lock
      returning received_at
    ),
    counter as (
      update project_counters
      set change_sequence = ${NEXT_CHANGE_SEQUENCE}, report_counts = ${buildNextReportCounts(type)}
      from first_revision where project_id = ${projectId}
      returning change_sequence, ${buildLastReportNumber(type)} as report_number
    ),
    typed_rows as (${buildTypedInsert(database, author, id, report)})
    insert into reports (
      id, project_id, author_id, type, revision, date, location_id, status, reader_ids, report_number, change_sequence)
    select ${id}, ${projectId}, ${userId}, ${type}, ${revision}, ${date}, ${locationId}, ${status},
      ${listReaderIds(author, report)}, report_number, change_sequence
    from counter
    returning id, revision, report_number, (select received_at from first_revision)`.execute(database);

  const [receipt] = rows;
  if (!receipt) throw new Error(`Project ${projectId} has no row in project_counters`);
  return receipt;
}
