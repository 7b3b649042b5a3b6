import { type FollowUp, getEventType } from '../follow-up/follow-up';
import { getProjectDate } from '../time';
import type { DraftContent } from './draft-content';
import { type EventType, isSeriousEvent } from './qhsse-event';
import type { Labels } from './references';
import type { ValidationContext } from './validation-context';

const MAX_TITLE_LENGTH = 120;

/** A draft has no `followUp`. */
export type CorrectableReport = DraftContent & { followUp?: Pick<FollowUp, 'correctedEventType'> };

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

/** Makes one line of `text`, short enough for a list. */
export function shortenTitle(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const characters = Array.from(line);
  return characters.length > MAX_TITLE_LENGTH ? `${characters.slice(0, MAX_TITLE_LENGTH - 1).join('')}…` : line;
}

/** Returns one line in the author's own words. It is empty when the report has no such text. */
export function getReportTitle(report: DraftContent, labels: Labels): string {
  return shortenTitle(getMainText(report, labels) ?? '');
}

/** Returns the date under which a report is listed and counted. */
export function getReportDate({ type, content }: DraftContent, { submittedAt, timezone }: ValidationContext): string {
  if (type === 'qhsse_event') return getProjectDate(content.occurredAt ?? submittedAt, timezone);
  if ((type === 'daily_hse' || type === 'work_log') && content.date) return content.date;
  return getProjectDate(submittedAt, timezone);
}

/** Returns an event's type after any correction. Null for other reports, and for a draft without a type. */
export function findEventType({ type, content, followUp }: CorrectableReport): EventType | null {
  if (type !== 'qhsse_event' || content.type === null) return null;
  return followUp ? getEventType({ content: { type: content.type }, followUp }) : content.type;
}

export function isSeriousReport(report: CorrectableReport): boolean {
  return report.type === 'qhsse_event' && isSeriousEvent({ ...report.content, type: findEventType(report) });
}

/** True when the author's clock was ahead. Times are shown to the minute, so a smaller lead is not marked. */
export function isSubmittedAfterReceipt(report: { submittedAt: string; receivedAt: string }): boolean {
  return Date.parse(report.submittedAt) - Date.parse(report.receivedAt) >= 60_000;
}
