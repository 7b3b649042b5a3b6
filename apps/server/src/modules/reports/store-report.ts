import { getStatusAfterRevision } from '@field-reporting/domain/follow-up/status';
import { getInitialStatus } from '@field-reporting/domain/reports/report';
import type { Receipt } from '@field-reporting/domain/reports/submission';
import { sql } from 'kysely';
import { advanceChangeSequence } from '../../database/change-sequence';
import type { Database } from '../../database/database';
import type { Member } from '../auth/caller';
import { advanceDependentRows, hasDependentRows } from './advance-dependent-rows';
import { buildRevisionRow, type CompleteReport, insertReport, listReaderIds } from './insert-report';
import { inheritFollowUp, withdrawPredecessor } from './replace-report';
import type { StoredReport } from './report-repository';
import { updateSearchText } from './search-text';
import { buildTypedInsert, deleteTypedRows } from './typed-tables';
import type { ValidReport } from './validate-submission';

export function changesOtherRecords(report: ValidReport): boolean {
  return report.replacesReportId !== null || hasDependentRows(report);
}

export async function storeNewReport(transaction: Database, author: Member, report: CompleteReport): Promise<Receipt> {
  if (!changesOtherRecords(report)) return insertReport(transaction, author, report);

  // The other records get this sequence. `insertReport` advances the counter again for its own row.
  const changeSequence = await advanceChangeSequence(transaction, author.projectId);
  const predecessor = await withdrawPredecessor(transaction, author, report, changeSequence);
  // Like a new revision, a correction leaves a voided report voided.
  const status = predecessor?.status === 'voided' ? 'voided' : getInitialStatus(report.type);
  const receipt = await insertReport(transaction, author, report, status);
  if (predecessor) await inheritFollowUp(transaction, report.id, predecessor, changeSequence);
  await advanceDependentRows(transaction, author.projectId, [report], changeSequence);
  return receipt;
}

export async function storeNextRevision(
  transaction: Database,
  author: Member,
  report: CompleteReport,
  stored: StoredReport,
): Promise<Receipt> {
  const { id, type, revision, date, locationId } = report;
  await deleteTypedRows(transaction, id, type);
  await transaction.executeQuery(buildTypedInsert(transaction, author, id, report));
  const { receivedAt } = await transaction
    .insertInto('reportRevisions')
    .values(buildRevisionRow(report))
    .returning('receivedAt')
    .executeTakeFirstOrThrow();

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
  if (stored.correctedEventType) await updateSearchText(transaction, id);
  await advanceDependentRows(transaction, author.projectId, [stored, report], changeSequence);
  return { id, revision, reportNumber: stored.reportNumber, receivedAt };
}
