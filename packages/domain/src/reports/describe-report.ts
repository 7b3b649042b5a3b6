import { LABELS } from '../labels';
import type { Locale } from '../locale';
import { formatDate, formatDuration, formatTimestamp } from '../time';
import type { DailyHse } from './daily-hse';
import type { Draft, DraftContent } from './draft-content';
import type { InspectionReport, PointAnswer } from './inspection-report';
import { type Ncr, NCR_CATEGORIES } from './ncr';
import { formatPosition, type QhsseEvent } from './qhsse-event';
import type { Labels } from './references';
import { type CorrectableReport, findEventType } from './report-summary';
import { findWorkedMinutes, type WorkLog } from './work-log';

/** A report from the server, or a draft on the phone. */
export type DescribableReport = DraftContent & { labels: Labels; locationId: string | null };

export interface DisplayOptions {
  locale: Locale;
  /** The project's time zone. */
  timezone: string;
}

export interface ReportRow {
  /** A key of `LABELS.field`, or the id of an inspection point. */
  key: string;
  label: string;
  value: string;
  /** On the row of an inspection point, whose `value` is the result alone. */
  point?: PointAnswer;
}

type FieldValue = [field: keyof typeof LABELS.en.field, value: string | number | boolean | null | undefined];

interface Context extends DisplayOptions {
  labels: Labels;
  locationName: string | undefined;
}

function listEventValues(event: Draft<QhsseEvent>, { locale, timezone, locationName }: Context): FieldValue[] {
  const { eventType, eventSeverity } = LABELS[locale];
  return [
    ['type', event.type && eventType[event.type]],
    ['occurredAt', event.occurredAt && formatTimestamp(event.occurredAt, timezone, locale)],
    ['location', locationName],
    ['gps', event.gps && formatPosition(event.gps)],
    ['severity', event.severity && `${event.severity} ${eventSeverity[event.severity]}`],
    ['injury', event.injury],
    ['personsInvolved', event.personsInvolved],
    ['description', event.description],
    ['immediateAction', event.immediateAction],
  ];
}

function listDailyHseValues(daily: Draft<DailyHse>, { locale }: Context): FieldValue[] {
  return [
    ['date', daily.date && formatDate(daily.date, locale)],
    ['headcount', daily.headcount],
    ['hoursWorked', daily.hoursWorked],
    ['toolboxTalks', daily.toolboxTalks],
    ['eventsCount', daily.eventsCount],
    ['remarks', daily.remarks],
  ];
}

/** A category that is not one of `NCR_CATEGORIES` is returned unchanged. */
export function formatNcrCategory(category: string, locale: Locale): string {
  const knownCategory = NCR_CATEGORIES.find((candidate) => candidate === category);
  return knownCategory ? LABELS[locale].ncrCategory[knownCategory] : category;
}

function listNcrValues(ncr: Draft<Ncr>, { locale, labels, locationName }: Context): FieldValue[] {
  return [
    ['title', ncr.title],
    ['location', locationName],
    ['inspectionPoint', ncr.inspectionPointId && labels[ncr.inspectionPointId]],
    ['category', ncr.category && formatNcrCategory(ncr.category, locale)],
    ['severity', ncr.severity && LABELS[locale].ncrSeverity[ncr.severity]],
    ['description', ncr.description],
    ['proposedCorrection', ncr.proposedCorrection],
  ];
}

function listWorkLogValues(log: Draft<WorkLog>, { locale, timezone, labels, locationName }: Context): FieldValue[] {
  const workedMinutes = findWorkedMinutes(log, timezone);
  return [
    ['date', log.date && formatDate(log.date, locale)],
    ['team', log.memberIds?.flatMap((memberId) => labels[memberId] ?? []).join(', ')],
    ['location', locationName],
    ['phase', log.phase && LABELS[locale].workPhase[log.phase]],
    ['startTime', log.startTime],
    ['endTime', log.endTime],
    ['endsNextDay', log.endsNextDay ? true : null],
    ['breakMinutes', log.breakMinutes],
    ['workedTime', workedMinutes && formatDuration(workedMinutes)],
    ['notes', log.notes],
  ];
}

function listFieldValues({ type, content }: DraftContent, context: Context): FieldValue[] {
  switch (type) {
    case 'qhsse_event':
      return listEventValues(content, context);
    case 'daily_hse':
      return listDailyHseValues(content, context);
    case 'ncr':
      return listNcrValues(content, context);
    case 'work_log':
      return listWorkLogValues(content, context);
    case 'inspection':
      return [
        ['title', context.labels[content.inspectionId]],
        ['location', context.locationName],
      ];
  }
}

function formatValue(value: FieldValue[1], locale: Locale): string {
  if (typeof value === 'boolean') return value ? LABELS[locale].yes : LABELS[locale].no;
  if (typeof value === 'number') return value.toLocaleString(locale, { useGrouping: false });
  return value?.trim() ?? '';
}

function describePoints({ points }: InspectionReport, { locale, labels }: Context): ReportRow[] {
  return points.map((point) => ({
    key: point.id,
    label: labels[point.id] ?? LABELS[locale].field.inspectionPoint,
    value: LABELS[locale].pointResult[point.result],
    point,
  }));
}

/** Returns a report's filled-in fields in the reader's words, in reading order. */
export function describeReport(report: DescribableReport, options: DisplayOptions): ReportRow[] {
  const { labels, locationId } = report;
  const context = { ...options, labels, locationName: locationId ? labels[locationId] : undefined };
  const fieldRows = listFieldValues(report, context)
    .map(([key, value]) => ({
      key,
      label: LABELS[options.locale].field[key],
      value: formatValue(value, options.locale),
    }))
    .filter((row) => row.value !== '');
  return report.type === 'inspection' ? [...fieldRows, ...describePoints(report.content, context)] : fieldRows;
}

/** Returns what people call the report: an event goes by its own type, such as "Near miss". */
export function getReportTypeLabel(report: CorrectableReport, locale: Locale): string {
  const eventType = findEventType(report);
  return eventType ? LABELS[locale].eventType[eventType] : LABELS[locale].reportType[report.type];
}

/** Formats a row as plain text, for a message or an e-mail. */
export function formatReportRow({ label, value, point }: ReportRow): string {
  return point?.comment ? `${label}: ${value} (${point.comment})` : `${label}: ${value}`;
}
