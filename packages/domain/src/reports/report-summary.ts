import { getProjectDate } from '../time';
import type { DraftContent } from './draft-content';
import { isSeriousEvent } from './qhsse-event';
import type { Labels } from './references';
import type { ValidationContext } from './validation-context';

const MAX_TITLE_LENGTH = 120;

function getMainText({ type, content }: DraftContent, labels: Labels): string | null | undefined {
  switch (type) {
    case 'qhsse_event':
      return content.description;
    case 'daily_hse':
      return content.remarks;
    case 'ncr':
      return content.title;
    case 'inspection':
      return labels[content.inspectionId];
    case 'work_log':
      return content.notes;
  }
}

/** Returns one line in the author's own words. It is empty when the report has no such text. */
export function getReportTitle(report: DraftContent, labels: Labels): string {
  const line = (getMainText(report, labels) ?? '').replace(/\s+/g, ' ').trim();
  return Array.from(line).slice(0, MAX_TITLE_LENGTH).join('');
}

/** Returns the date under which a report is listed and counted. */
export function getReportDate({ type, content }: DraftContent, { submittedAt, timezone }: ValidationContext): string {
  if (type === 'qhsse_event') return getProjectDate(content.occurredAt ?? submittedAt, timezone);
  if ((type === 'daily_hse' || type === 'work_log') && content.date) return content.date;
  return getProjectDate(submittedAt, timezone);
}

export function isSeriousReport({ type, content }: DraftContent): boolean {
  return type === 'qhsse_event' && isSeriousEvent(content);
}

/** True when the author's clock was ahead. Times are shown to the minute, so a smaller lead is not marked. */
export function isSubmittedAfterReceipt(report: { submittedAt: string; receivedAt: string }): boolean {
  return Date.parse(report.submittedAt) - Date.parse(report.receivedAt) >= 60_000;
}
