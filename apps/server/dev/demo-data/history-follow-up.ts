import type { FollowUpChange } from '@field-reporting/domain/follow-up/change';
import { addDays } from '@field-reporting/domain/time';
import type { Insertable } from 'kysely';
import type { Tables } from '../../src/database/database';
import type { ReportValues } from '../factories/reports';
import { ACTION_OWNER, ADVISER } from './accounts';
import { createDemoId } from './demo-values';
import type { HistoryReport } from './history-reports';

const DAYS_TO_DUE_DATE = 14;
const DAYS_TO_CLOSURE = 7;
const DAYS_TO_CLOSURE_WITH_ACTION = 35;

interface FollowUpRows {
  report: ReportValues;
  entryRows: Insertable<Tables['followUpEntries']>[];
  actionRows: Insertable<Tables['correctiveActions']>[];
}

/** Returns the rows that following up an event or NCR would have written by `today`. */
export function buildFollowUpRows(report: HistoryReport, today: string, changeSequence: number): FollowUpRows {
  const outcome: ReportValues['outcome'] = {};
  const rows: FollowUpRows = { report: { ...report, outcome }, entryRows: [], actionRows: [] };
  if (report.type !== 'qhsse_event' && report.type !== 'ncr') return rows;
  // An injury that still awaits its class keeps the event open.
  if (report.type === 'qhsse_event' && report.content.injury && !report.injuryClass) return rows;

  const key = { projectId: report.author.projectId, reportId: report.id };
  const reviewDate = addDays(report.date, 1);
  const closureDate = addDays(report.date, report.action ? DAYS_TO_CLOSURE_WITH_ACTION : DAYS_TO_CLOSURE);
  const isClosed = closureDate < today;

  function addEntry(date: string, change: FollowUpChange): { id: string; submittedAt: string } {
    const entry = { id: createDemoId(report.id, change.type), submittedAt: `${date}T09:00:00.000Z` };
    const concernsAction = change.type === 'assign_action' || 'actionId' in change;
    rows.entryRows.push({
      ...key,
      ...entry,
      authorId: ADVISER.id,
      authorName: ADVISER.displayName,
      receivedAt: entry.submittedAt,
      change: JSON.stringify(change),
      action: concernsAction
        ? JSON.stringify({ description: report.action, ownerName: ACTION_OWNER.displayName })
        : null,
      attachments: '[]',
      changeSequence: rows.entryRows.length,
    });
    return entry;
  }

  function addAction(description: string): void {
    const fields = { description, ownerId: ACTION_OWNER.id, dueDate: addDays(report.date, DAYS_TO_DUE_DATE) };
    const { id: actionId } = addEntry(reviewDate, { type: 'assign_action', ...fields });
    const row = {
      ...key,
      ...fields,
      id: actionId,
      ownerName: ACTION_OWNER.displayName,
      isDueMailQueued: true,
      changeSequence,
    };
    if (!isClosed) {
      rows.actionRows.push(row);
      return;
    }
    const note = 'Done and checked on site.';
    const completion = { ...addEntry(closureDate, { type: 'complete_action', actionId, note }), note, attachments: [] };
    addEntry(closureDate, { type: 'verify_action', actionId, completionId: completion.id });
    rows.actionRows.push({ ...row, status: 'verified', completion: JSON.stringify(completion) });
  }

  if (report.injuryClass) {
    const injuries = [{ personName: '', injuryClass: report.injuryClass }];
    addEntry(reviewDate, { type: 'classify_injuries', injuries });
    outcome.injuries = JSON.stringify(injuries);
  }
  if (report.isHighPotential) {
    addEntry(reviewDate, { type: 'set_high_potential', isHighPotential: true });
    outcome.isHighPotential = true;
  }
  if (report.action) {
    addAction(report.action);
    outcome.status = 'in_progress';
  }
  if (isClosed) {
    addEntry(closureDate, { type: 'close', revision: 1, note: '' });
    outcome.status = 'closed';
  }
  return rows;
}
