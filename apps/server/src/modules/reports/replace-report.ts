import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import type { Member } from '../auth/caller';
import { advanceDependentRows } from './advance-dependent-rows';
import { REPORT_NOT_REPLACEABLE } from './errors';
import { findStoredReport, isOwnReport, type StoredReport } from './report-repository';
import { updateSearchText } from './search-text';
import type { ValidReport } from './validate-submission';

/**
 * Marks the report that `replacesReportId` names as replaced, and returns it. Call it before inserting
 * the new report, which may be a daily report for the same date.
 *
 * The status need not be `returned`: staff can restore or void a report while its correction is queued
 * on a phone, and a restore from backup can lose the return, or the whole report.
 */
export async function withdrawPredecessor(
  transaction: Database,
  author: Member,
  { type, replacesReportId }: ValidReport,
  changeSequence: number,
): Promise<StoredReport | null> {
  if (replacesReportId === null) return null;
  const predecessor = await findStoredReport(transaction, replacesReportId);
  if (!predecessor) return null;
  if (!isOwnReport(predecessor, author, type)) {
    throw new ApiError(
      REPORT_NOT_REPLACEABLE,
      `replacesReportId ${replacesReportId} is not a ${type} of user ${author.userId}`,
    );
  }
  if (predecessor.status === 'replaced') {
    throw new ApiError(REPORT_NOT_REPLACEABLE, `replacesReportId ${replacesReportId} is already replaced`);
  }

  await transaction
    .updateTable('reports')
    .set({ status: 'replaced', changeSequence })
    .where('id', '=', predecessor.id)
    .execute();
  await advanceDependentRows(transaction, author.projectId, [predecessor], changeSequence);
  return predecessor;
}

/** Copies the findings and moves the actions, so that a correction drops no injury from the statistics and no action. */
export async function inheritFollowUp(
  transaction: Database,
  reportId: string,
  predecessor: StoredReport,
  changeSequence: number,
): Promise<void> {
  await transaction
    .updateTable('reports')
    .set({
      replacesReportId: predecessor.id,
      predecessorIds: [...predecessor.predecessorIds, predecessor.id],
      rootCause: predecessor.rootCause,
      correctedEventType: predecessor.correctedEventType,
      isHighPotential: predecessor.isHighPotential,
      injuries: predecessor.injuries && JSON.stringify(predecessor.injuries),
    })
    .where('id', '=', reportId)
    .execute();
  if (predecessor.correctedEventType) await updateSearchText(transaction, reportId);
  await transaction
    .updateTable('correctiveActions')
    .set({ reportId, changeSequence })
    .where('reportId', '=', predecessor.id)
    .execute();
}
