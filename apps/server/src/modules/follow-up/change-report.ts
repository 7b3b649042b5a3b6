import type { ReportChange } from '@field-reporting/domain/follow-up/change';
import { hasUnfinishedActions } from '@field-reporting/domain/follow-up/follow-up';
import {
  isReportChangeApplicable,
  isReportChangePermitted,
  MAX_HISTORY_LENGTH,
} from '@field-reporting/domain/follow-up/rules';
import { getStatusAfterChange } from '@field-reporting/domain/follow-up/status';
import { isSeriousEvent } from '@field-reporting/domain/reports/qhsse-event';
import type { Report } from '@field-reporting/domain/reports/report';
import type { Updateable } from 'kysely';
import type { Tables } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { FORBIDDEN } from '../../http/errors';
import { raiseAlert } from '../alerts/raise-alert';
import type { Member } from '../auth/caller';
import { advanceDependentRows } from '../reports/advance-dependent-rows';
import { isDailyReportConflict, requireReadableReport } from '../reports/report-repository';
import { updateSearchText } from '../reports/search-text';
import { assignAction, cancelUnfinishedActions } from './action-writes';
import type { AppliedChange, EntryWrite } from './entry-write';
import { ACTIONS_UNFINISHED, DATE_TAKEN, HISTORY_FULL, REPORT_REVISED, STATUS_CONFLICT } from './errors';

function checkChange(author: Member, report: Report, change: ReportChange): void {
  const { id, type, status, revision, followUp } = report;
  if (!isReportChangePermitted(author, report, change.type)) {
    throw new ApiError(FORBIDDEN, `Role ${author.role} cannot apply ${change.type} to type ${type}`);
  }
  if ('revision' in change && change.revision !== revision) {
    throw new ApiError(REPORT_REVISED, `change.revision ${change.revision} is not the current revision ${revision}`, {
      currentRevision: revision,
    });
  }

  // Two people may reach the same decision offline. Both are recorded.
  const isSameDecision = getStatusAfterChange(type, change.type) === status;
  if (isSameDecision || isReportChangeApplicable(report, change.type)) return;

  if (change.type === 'comment') {
    throw new ApiError(HISTORY_FULL, `The history of report ${id} has reached ${MAX_HISTORY_LENGTH} entries`);
  }
  if (change.type === 'close' && hasUnfinishedActions(followUp)) {
    throw new ApiError(ACTIONS_UNFINISHED, `Report ${id} has actions that are neither verified nor cancelled`);
  }
  throw new ApiError(STATUS_CONFLICT, `${change.type} does not apply to type ${type} with status ${status}`);
}

function getChangedColumns(report: Report, change: ReportChange): Updateable<Tables['reports']> {
  if (change.type === 'set_root_cause') return { rootCause: change.rootCause };
  if (change.type === 'classify_injuries') return { injuries: JSON.stringify(change.injuries) };
  if (change.type === 'set_high_potential') return { isHighPotential: change.isHighPotential };
  if (change.type === 'correct_event_type') return { correctedEventType: change.eventType };
  return { status: getStatusAfterChange(report.type, change.type) ?? report.status };
}

async function updateReport({ transaction }: EntryWrite, report: Report, change: ReportChange): Promise<void> {
  try {
    await transaction
      .updateTable('reports')
      .set(getChangedColumns(report, change))
      .where('id', '=', report.id)
      .execute();
  } catch (error) {
    if (!isDailyReportConflict(error)) throw error;
    throw new ApiError(DATE_TAKEN, `User ${report.authorId} has another daily report for date ${report.date}`);
  }
}

export async function changeReport(write: EntryWrite, reportId: string, change: ReportChange): Promise<AppliedChange> {
  const { transaction, author, changeSequence } = write;
  const report = await requireReadableReport(transaction, author, reportId);
  checkChange(author, report, change);
  await updateReport(write, report, change);

  if (change.type === 'void') await cancelUnfinishedActions(write, reportId);
  if (change.type === 'void' || change.type === 'restore') {
    await advanceDependentRows(transaction, report.projectId, [report], changeSequence);
  }
  if (change.type === 'correct_event_type' && report.type === 'qhsse_event') {
    await updateSearchText(transaction, reportId);
    const event = { ...report.content, type: change.eventType };
    if (isSeriousEvent(event)) await raiseAlert(transaction, report, event);
  }
  const action = change.type === 'assign_action' ? await assignAction(write, reportId, change) : null;
  return { reportId, action };
}
