import { getInitialStatus, type ReportStatus } from '../reports/report';
import type { ReportType } from '../reports/report-content';
import type { ActionStatus } from './action';
import type { ActionChangeType, ReportChangeType } from './change';

const REPORT_STATUS_BY_CHANGE: Partial<Record<ReportChangeType, ReportStatus>> = {
  start: 'in_progress',
  assign_action: 'in_progress',
  close: 'closed',
  reopen: 'open',
  approve: 'approved',
  return: 'returned',
  void: 'voided',
};

export const ACTION_STATUS_BY_CHANGE: Record<ActionChangeType, ActionStatus> = {
  edit_action: 'open',
  complete_action: 'completed',
  verify_action: 'verified',
  reject_action: 'open',
  cancel_action: 'cancelled',
};

const REVIEWED_STATUSES: ReportStatus[] = ['approved', 'closed', 'returned'];

/** Returns the status that a change gives a report, or null when it leaves the status alone. */
export function getStatusAfterChange(reportType: ReportType, changeType: ReportChangeType): ReportStatus | null {
  if (changeType === 'restore') return getInitialStatus(reportType);
  return REPORT_STATUS_BY_CHANGE[changeType] ?? null;
}

/** A review holds only for the revision that was reviewed, so a later revision waits for its own. */
export function getStatusAfterRevision(reportType: ReportType, status: ReportStatus): ReportStatus {
  return REVIEWED_STATUSES.includes(status) ? getInitialStatus(reportType) : status;
}
