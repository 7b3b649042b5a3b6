import { isDeepStrictEqual } from 'node:util';
import type { Report } from '@field-reporting/domain/reports/report';
import type { Receipt } from '@field-reporting/domain/reports/submission';
import pg from 'pg';
import type { Database } from '../../database/database';
import { lockId } from '../../database/lock-id';
import { ApiError } from '../../http/api-error';
import type { Member } from '../auth/caller';
import type { Dependencies } from '../dependencies';
import { DAILY_REPORT_EXISTS, REPORT_ID_IN_USE, REVISION_CONFLICT } from './errors';
import { findReport } from './report-repository';
import { storeNewReport, storeNextRevision } from './store-report';
import { type ReportSubmission, validateSubmission, type ValidReport } from './validate-submission';

function isRepeatOf(stored: Report, report: ValidReport): boolean {
  return (
    report.revision === stored.revision &&
    isDeepStrictEqual(report.content, stored.content) &&
    isDeepStrictEqual(report.attachments, stored.attachments)
  );
}

async function upsertReport(transaction: Database, author: Member, report: ValidReport): Promise<Receipt> {
  const { id, type, revision } = report;
  await lockId(transaction, id);
  const stored = await findReport(transaction, id);
  if (!stored) return storeNewReport(transaction, author, report);

  if (stored.authorId !== author.userId || stored.projectId !== author.projectId || stored.type !== type) {
    throw new ApiError(REPORT_ID_IN_USE, `Report ${id} has another author, project or type`);
  }
  if (revision > stored.revision) return storeNextRevision(transaction, author, report, stored);
  if (!isRepeatOf(stored, report)) {
    throw new ApiError(REVISION_CONFLICT, `revision ${revision} conflicts with stored revision ${stored.revision}`, {
      currentRevision: stored.revision,
    });
  }
  return { id, revision, reportNumber: stored.reportNumber, receivedAt: stored.receivedAt };
}

/** Stores a report exactly once, however often and however concurrently it is submitted. */
export async function submitReport(
  dependencies: Dependencies,
  author: Member,
  submission: ReportSubmission,
): Promise<Receipt> {
  const report = await validateSubmission(dependencies, author, submission);
  try {
    return await dependencies.database
      .transaction()
      .execute((transaction) => upsertReport(transaction, author, report));
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.constraint === 'reports_daily_key') {
      throw new ApiError(DAILY_REPORT_EXISTS, `User ${author.userId} has another daily report for date ${report.date}`);
    }
    throw error;
  }
}
