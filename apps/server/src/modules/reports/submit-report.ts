import { isDeepStrictEqual } from 'node:util';
import { isSeriousEvent } from '@field-reporting/domain/reports/qhsse-event';
import type { Receipt } from '@field-reporting/domain/reports/submission';
import { isUniqueViolation } from '../../database/errors';
import { lockUntilCommit } from '../../database/locks';
import { ApiError } from '../../http/api-error';
import { raiseAlert } from '../alerts/raise-alert';
import { claimAttachments } from '../attachments/claim-attachments';
import type { Member } from '../auth/caller';
import type { Dependencies } from '../dependencies';
import { DAILY_REPORT_EXISTS, REPORT_ID_IN_USE, REVISION_CONFLICT } from './errors';
import { type CompleteReport, insertReport } from './insert-report';
import { findStoredReport, isDailyReportConflict, isOwnReport, type StoredReport } from './report-repository';
import { changesOtherRecords, storeNewReport, storeNextRevision } from './store-report';
import { type ReportSubmission, validateSubmission, type ValidReport } from './validate-submission';

function getReceiptForRetry(stored: StoredReport, { revision, content, attachments }: CompleteReport): Receipt {
  const isRetry =
    revision === stored.revision &&
    isDeepStrictEqual(content, stored.content) &&
    isDeepStrictEqual(attachments, stored.attachments);
  if (!isRetry) {
    throw new ApiError(REVISION_CONFLICT, `revision ${revision} conflicts with stored revision ${stored.revision}`, {
      currentRevision: stored.revision,
    });
  }
  return { id: stored.id, revision, reportNumber: stored.reportNumber, receivedAt: stored.receivedAt };
}

function storeInTransaction(
  { database, mediaDirectory }: Dependencies,
  author: Member,
  validReport: ValidReport,
  submission: ReportSubmission,
): Promise<Receipt> {
  const { id, type, revision } = validReport;
  return database.transaction().execute(async (transaction) => {
    // The project counter would not serialize two PUTs of one id to different projects.
    await lockUntilCommit(transaction, id);
    const stored = await findStoredReport(transaction, id);
    if (stored && !isOwnReport(stored, author, type)) {
      throw new ApiError(REPORT_ID_IN_USE, `Report ${id} has another author, project or type`);
    }

    const storage = { database: transaction, mediaDirectory };
    const attachments = await claimAttachments(storage, author, id, submission.attachments);
    const report = { ...validReport, attachments };
    if (report.type === 'qhsse_event' && isSeriousEvent(report.content)) {
      await raiseAlert(
        transaction,
        { ...report, projectId: author.projectId, authorId: author.userId },
        report.content,
      );
    }

    if (!stored) return storeNewReport(transaction, author, report);
    if (revision > stored.revision) return storeNextRevision(transaction, author, report, stored);
    return getReceiptForRetry(stored, report);
  });
}

/** Whether `insertReport` is all that `storeInTransaction` would write for a new report. */
function isSelfContained(report: ValidReport, { attachments }: ReportSubmission): boolean {
  const raisesAlert = report.type === 'qhsse_event' && isSeriousEvent(report.content);
  return attachments.length === 0 && !raisesAlert && !changesOtherRecords(report);
}

/** Stores a report exactly once, however often and however concurrently it is submitted. */
export async function submitReport(
  dependencies: Dependencies,
  author: Member,
  submission: ReportSubmission,
): Promise<Receipt> {
  const report = await validateSubmission(dependencies.database, author, submission);
  if (isSelfContained(report, submission)) {
    try {
      // A statement that commits by itself does not hold the project's counter during a round trip.
      return await insertReport(dependencies.database, author, { ...report, attachments: [] });
    } catch (error) {
      // The transaction determines whether a duplicate is a retry, a revision or a conflict.
      if (!isUniqueViolation(error)) throw error;
    }
  }

  try {
    return await storeInTransaction(dependencies, author, report, submission);
  } catch (error) {
    if (!isDailyReportConflict(error)) throw error;
    throw new ApiError(DAILY_REPORT_EXISTS, `User ${author.userId} has another daily report for date ${report.date}`);
  }
}
