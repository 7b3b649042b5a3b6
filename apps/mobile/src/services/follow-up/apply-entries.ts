import type { CorrectiveAction } from '@field-reporting/domain/follow-up/action';
import { isActionChangeApplicable, isReportChangeApplicable } from '@field-reporting/domain/follow-up/rules';
import { ACTION_STATUS_BY_CHANGE, getStatusAfterChange } from '@field-reporting/domain/follow-up/status';
import type { Report } from '@field-reporting/domain/reports/report';
import type { UnsyncedEntry } from '../../database/local/local-entries';

/** A synced row as it will be once the user's entries have arrived. */
export type Optimistic<Row> = Row & {
  /** True when `status` comes from an entry that the server does not have yet. */
  isStatusUnsent?: boolean;
};

export function selectActionEntries(action: CorrectiveAction, entries: UnsyncedEntry[]): UnsyncedEntry[] {
  return entries.filter(({ change }) => 'actionId' in change && change.actionId === action.id);
}

/** Returns the report's entries that its synced history lacks. */
export function selectReportEntries(report: Report, entries: UnsyncedEntry[]): UnsyncedEntry[] {
  const { history } = report.followUp;
  return entries.filter((entry) => entry.reportId === report.id && !history.some(({ id }) => id === entry.id));
}

function applyEntryToAction(action: CorrectiveAction, entry: UnsyncedEntry): Optimistic<CorrectiveAction> {
  const { id, state, change, submittedAt, attachments } = entry;
  if (state === 'failed' || !('actionId' in change) || change.actionId !== action.id) return action;
  if (!isActionChangeApplicable(action, change.type)) return action;
  if ('completionId' in change && change.completionId !== action.completion?.id) return action;

  const changedAction = { ...action, status: ACTION_STATUS_BY_CHANGE[change.type], isStatusUnsent: state !== 'sent' };
  switch (change.type) {
    case 'complete_action':
      return {
        ...changedAction,
        completion: { id, submittedAt, note: change.note, attachments },
        rejectionReason: null,
      };
    case 'reject_action':
      return { ...changedAction, completion: null, rejectionReason: change.reason };
    case 'verify_action':
      return changedAction;
  }
}

function applyEntryToReport(report: Report, entry: UnsyncedEntry): Optimistic<Report> {
  const { state, change } = entry;
  if ('actionId' in change) {
    const actions = report.followUp.actions.map((action) => applyEntryToAction(action, entry));
    return { ...report, followUp: { ...report.followUp, actions } };
  }
  if (state === 'failed' || !isReportChangeApplicable(report, change.type)) return report;
  if ('revision' in change && change.revision !== report.revision) return report;
  const status = getStatusAfterChange(report.type, change.type);
  return status ? { ...report, status, isStatusUnsent: state !== 'sent' } : report;
}

/** Skips the entries that have failed, or that the server would refuse. */
export function applyEntriesToAction(action: CorrectiveAction, entries: UnsyncedEntry[]): Optimistic<CorrectiveAction> {
  return entries.reduce(applyEntryToAction, action);
}

/** Changes the status and the actions, but not the history. */
export function applyEntriesToReport(report: Report, entries: UnsyncedEntry[]): Optimistic<Report> {
  return selectReportEntries(report, entries).reduce(applyEntryToReport, report);
}
