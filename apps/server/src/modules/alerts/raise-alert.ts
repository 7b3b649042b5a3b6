import type { AlertSubmission } from '@field-reporting/domain/follow-up/alert';
import { hasPermission, ROLES } from '@field-reporting/domain/permissions';
import type { Report } from '@field-reporting/domain/reports/report';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { enqueueJob } from '../../jobs/job';
import type { Member } from '../auth/caller';
import { REPORT_ID_IN_USE } from '../reports/errors';
import { findStoredReport, isOwnReport } from '../reports/report-repository';
import { resolveLocation } from '../reports/resolve-references';
import { sendAlertMailJob } from './alert-mail';
import { findAlert } from './alert-repository';
import { selectRecipients } from './recipients';

const ALERTED_ROLES = ROLES.filter((role) => hasPermission(role, 'readEventSummaries'));

/** Queues the mail for a serious event, unless that was already done for this report or the one that it replaces. */
export async function raiseAlert(
  transaction: Database,
  report: Pick<Report, 'id' | 'projectId' | 'authorId' | 'replacesReportId'>,
  { type, occurredAt, locationId, gps }: Omit<AlertSubmission, 'replacesReportId'>,
): Promise<void> {
  const { id: reportId, projectId, authorId, replacesReportId } = report;
  const newAlert = await transaction
    .insertInto('alerts')
    .values({ projectId, reportId, authorId, type, occurredAt, locationId, gps: gps && JSON.stringify(gps) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('reportId')
    .executeTakeFirst();
  if (!newAlert) return;
  if (replacesReportId && (await findAlert(transaction, projectId, replacesReportId))) return;

  const recipients = await selectRecipients(transaction, projectId).where('role', 'in', ALERTED_ROLES).execute();
  for (const { userId } of recipients) await enqueueJob(transaction, sendAlertMailJob, { projectId, reportId, userId });
}

/** Raises the alert that a phone sends ahead of its report. */
export async function submitAlert(
  database: Database,
  author: Member,
  reportId: string,
  alert: AlertSubmission,
): Promise<void> {
  const { projectId, userId } = author;
  await resolveLocation(database, projectId, alert.locationId);
  const stored = await findStoredReport(database, reportId);
  if (stored && !isOwnReport(stored, author, 'qhsse_event')) {
    throw new ApiError(REPORT_ID_IN_USE, `Report ${reportId} has another author, project or type`);
  }

  const report = { id: reportId, projectId, authorId: userId, replacesReportId: alert.replacesReportId };
  await database.transaction().execute((transaction) => raiseAlert(transaction, report, alert));
}
