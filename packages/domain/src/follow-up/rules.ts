import { hasPermission, type Role } from '../permissions';
import { isWithdrawn, type Report } from '../reports/report';
import { type CorrectiveAction, UNFINISHED_ACTION_STATUSES } from './action';
import type { ActionChangeType, ReportChangeType } from './change';
import { hasUnfinishedActions } from './follow-up';

/** A report whose history has this many entries takes no further comment. */
export const MAX_HISTORY_LENGTH = 500;

export interface Actor {
  userId: string;
  role: Role;
}

type ReportState = Pick<Report, 'type' | 'status' | 'followUp'>;
type ActionState = Pick<CorrectiveAction, 'ownerId' | 'status'>;

/** An injury's class is health data about a person who is often not the report's author. */
export function canReadInjuries(role: Role): boolean {
  return hasPermission(role, 'manageReports');
}

/** False for a role that cannot read injuries, to which every injury looks unclassified. */
export function hasUnclassifiedInjury(report: Report, role: Role): boolean {
  return canReadInjuries(role) && report.type === 'qhsse_event' && report.content.injury && !report.followUp.injuries;
}

/** Whether a reader of the report may make the change, whatever the report's status. */
export function isReportChangePermitted({ role }: Actor, report: ReportState, changeType: ReportChangeType): boolean {
  if (changeType === 'comment') return true;
  const isWorkLogReview = report.type === 'work_log' && (changeType === 'approve' || changeType === 'return');
  return hasPermission(role, isWorkLogReview ? 'reviewWorkLogs' : 'manageReports');
}

/** Whether the report's type and state allow the change, whoever makes it. */
export function isReportChangeApplicable(report: ReportState, changeType: ReportChangeType): boolean {
  const { type, status, followUp } = report;
  const isOpen = status === 'open' || status === 'in_progress';
  switch (changeType) {
    case 'comment':
      return followUp.history.length < MAX_HISTORY_LENGTH;
    case 'start':
      return status === 'open';
    case 'assign_action':
      return isOpen;
    case 'close':
      return isOpen && !hasUnfinishedActions(followUp);
    case 'reopen':
      return status === 'closed';
    case 'approve':
      return type === 'work_log' && status === 'received';
    case 'return':
      return status !== 'returned' && !isWithdrawn(report);
    case 'void':
      return !isWithdrawn(report);
    case 'restore':
      return status === 'returned' || status === 'voided';
    case 'set_root_cause':
      return (type === 'qhsse_event' || type === 'ncr') && !isWithdrawn(report);
    case 'classify_injuries':
    case 'set_high_potential':
    case 'correct_event_type':
      return type === 'qhsse_event' && !isWithdrawn(report);
  }
}

/** Decides whether a reader of the report is offered the change. */
export function canChangeReport(actor: Actor, report: ReportState, changeType: ReportChangeType): boolean {
  return isReportChangePermitted(actor, report, changeType) && isReportChangeApplicable(report, changeType);
}

/** QHSSE staff may also complete an action, for an owner who has no phone. */
export function isActionChangePermitted(actor: Actor, action: ActionState, changeType: ActionChangeType): boolean {
  if (changeType === 'complete_action' && action.ownerId === actor.userId) return true;
  return hasPermission(actor.role, 'manageReports');
}

export function isActionChangeApplicable({ status }: ActionState, changeType: ActionChangeType): boolean {
  switch (changeType) {
    case 'edit_action':
    case 'complete_action':
      return status === 'open';
    case 'verify_action':
    case 'reject_action':
      return status === 'completed';
    case 'cancel_action':
      return UNFINISHED_ACTION_STATUSES.includes(status);
  }
}

/** Decides whether a reader of the action is offered the change. */
export function canChangeAction(actor: Actor, action: ActionState, changeType: ActionChangeType): boolean {
  return isActionChangePermitted(actor, action, changeType) && isActionChangeApplicable(action, changeType);
}
