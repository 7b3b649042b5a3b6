import type { CorrectiveAction } from '@field-reporting/domain/follow-up/action';
import { getChangeText, type PhoneChange } from '@field-reporting/domain/follow-up/phone-change';
import type { Report } from '@field-reporting/domain/reports/report';
import { getReportTitle, shortenTitle } from '@field-reporting/domain/reports/report-summary';
import type { EntryInput } from '../../database/user-database';

export function buildReportEntry(id: string, report: Report, change: PhoneChange): EntryInput {
  const { id: reportId, projectId, reportNumber } = report;
  const subject = getReportTitle(report, report.labels) || report.authorName;
  return { id, projectId, reportId, reportNumber, subject, change, attachmentIds: [] };
}

export function buildActionEntry(id: string, action: CorrectiveAction, change: PhoneChange): EntryInput {
  const { projectId, reportId, reportNumber, description: subject } = action;
  return { id, projectId, reportId, reportNumber, subject, change, attachmentIds: [] };
}

export function getEntryTitle({ reportNumber, subject, change }: EntryInput): string {
  return shortenTitle(`${reportNumber} · ${getChangeText(change) || subject}`);
}
