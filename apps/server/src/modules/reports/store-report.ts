import { getInitialStatus, type Report } from '@field-reporting/domain/reports/report';
import type { Receipt } from '@field-reporting/domain/reports/submission';
import { sql } from 'kysely';
import { advanceChangeSequence } from '../../database/change-sequence';
import type { Database } from '../../database/database';
import type { Member } from '../auth/caller';
import { advanceDependentRows } from './advance-dependent-rows';
import { issueReportNumber } from './report-numbers';
import { deleteTypedRows, insertTypedRows } from './typed-tables';
import type { ValidReport } from './validate-submission';

function listReaderIds(author: Member, { type, content }: ValidReport): string[] {
  return type === 'work_log' ? [author.userId, ...content.memberIds] : [author.userId];
}

/** Writes the bulk of a report, which needs no lock on the project's counter. Returns `receivedAt`. */
async function insertRevision(transaction: Database, author: Member, report: ValidReport): Promise<string> {
  await insertTypedRows(transaction, author, report.id, report);
  const { receivedAt } = await transaction
    .insertInto('reportRevisions')
    .values({
      reportId: report.id,
      revision: report.revision,
      submittedAt: report.submittedAt,
      content: JSON.stringify(report.content),
      labels: JSON.stringify(report.labels),
      attachments: JSON.stringify(report.attachments),
    })
    .returning('receivedAt')
    .executeTakeFirstOrThrow();
  return receivedAt;
}

export async function storeNewReport(transaction: Database, author: Member, report: ValidReport): Promise<Receipt> {
  const { projectId } = author;
  const { id, type, revision, date, locationId } = report;
  const receivedAt = await insertRevision(transaction, author, report);

  const { reportNumber, changeSequence } = await issueReportNumber(transaction, projectId, type);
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
  await advanceDependentRows(transaction, projectId, [report], changeSequence);
  return { id, revision, reportNumber, receivedAt };
}

export async function storeNextRevision(
  transaction: Database,
  author: Member,
  report: ValidReport,
  stored: Report,
): Promise<Receipt> {
  const { id, type, revision, date, locationId } = report;
  await deleteTypedRows(transaction, id, type);
  const receivedAt = await insertRevision(transaction, author, report);

  const changeSequence = await advanceChangeSequence(transaction, author.projectId);
  await transaction
    .updateTable('reports')
    .set({
      revision,
      date,
      locationId,
      readerIds: listReaderIds(author, report),
      formerReaderIds: sql`array(select distinct unnest(former_reader_ids || reader_ids))`,
      changeSequence,
    })
    .where('id', '=', id)
    .execute();
  await advanceDependentRows(transaction, author.projectId, [stored, report], changeSequence);
  return { id, revision, reportNumber: stored.reportNumber, receivedAt };
}
