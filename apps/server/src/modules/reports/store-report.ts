import type { Attachment } from '@field-reporting/domain/attachments';
import { getStatusAfterRevision } from '@field-reporting/domain/follow-up/status';
import { getInitialStatus } from '@field-reporting/domain/reports/report';
import { buildSearchText } from '@field-reporting/domain/reports/search-text';
import type { Receipt } from '@field-reporting/domain/reports/submission';
import { type Insertable, sql } from 'kysely';
import { advanceChangeSequence } from '../../database/change-sequence';
import type { Database, Tables } from '../../database/database';
import type { Member } from '../auth/caller';
import { advanceDependentRows } from './advance-dependent-rows';
import { inheritFollowUp, withdrawPredecessor } from './replace-report';
import { issueReportNumber } from './report-numbers';
import type { StoredReport } from './report-repository';
import { deleteTypedRows, insertTypedRows } from './typed-tables';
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
    // The number is not issued yet and the author's name can change, so a search looks both up.
    searchText: buildSearchText({ ...report, reportNumber: null, authorName: '' }),
  };
}

/** Writes the bulk of a report, which needs no lock on the project's counter. Returns `receivedAt`. */
async function insertRevision(transaction: Database, author: Member, report: CompleteReport): Promise<string> {
  await insertTypedRows(transaction, author, report.id, report);
  const { receivedAt } = await transaction
    .insertInto('reportRevisions')
    .values(buildRevisionRow(report))
    .returning('receivedAt')
    .executeTakeFirstOrThrow();
  return receivedAt;
}

export async function storeNewReport(transaction: Database, author: Member, report: CompleteReport): Promise<Receipt> {
  const { projectId } = author;
  const { id, type, revision, date, locationId } = report;
  const receivedAt = await insertRevision(transaction, author, report);

  const { reportNumber, changeSequence } = await issueReportNumber(transaction, projectId, type);
  const predecessor = await withdrawPredecessor(transaction, author, report, changeSequence);
  await transaction
    .insertInto('reports')
    .values({
      id,
      projectId,
      authorId: author.userId,
      type,
      reportNumber,
      revision,
      date,
      locationId,
      status: getInitialStatus(type),
      readerIds: listReaderIds(author, report),
      changeSequence,
    })
    .execute();
  if (predecessor) await inheritFollowUp(transaction, id, predecessor, changeSequence);
  await advanceDependentRows(transaction, projectId, [report], changeSequence);
  return { id, revision, reportNumber, receivedAt };
}

export async function storeNextRevision(
  transaction: Database,
  author: Member,
  report: CompleteReport,
  stored: StoredReport,
): Promise<Receipt> {
  const { id, type, revision, date, locationId } = report;
  await deleteTypedRows(transaction, id, type);
  const receivedAt = await insertRevision(transaction, author, report);

  const changeSequence = await advanceChangeSequence(transaction, author.projectId);
  // `stored` was read before the counter was locked, and the report may have been replaced since.
  const { status } = await transaction
    .selectFrom('reports')
    .select('status')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('reports')
    .set({
      revision,
      date,
      locationId,
      status: getStatusAfterRevision(type, status),
      readerIds: listReaderIds(author, report),
      formerReaderIds: sql`array(select distinct unnest(former_reader_ids || reader_ids))`,
      changeSequence,
    })
    .where('id', '=', id)
    .execute();
  await advanceDependentRows(transaction, author.projectId, [stored, report], changeSequence);
  return { id, revision, reportNumber: stored.reportNumber, receivedAt };
}
