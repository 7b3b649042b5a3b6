import { isActionOverdue, UNFINISHED_ACTION_STATUSES } from '@field-reporting/domain/follow-up/action';
import { getEventType } from '@field-reporting/domain/follow-up/follow-up';
import { type Injury, INJURY_CLASSES } from '@field-reporting/domain/follow-up/injuries';
import { LABELS } from '@field-reporting/domain/labels';
import type { Locale } from '@field-reporting/domain/locale';
import { formatNcrCategory, formatReportRow } from '@field-reporting/domain/reports/describe-report';
import type { InspectionReport, PointResult } from '@field-reporting/domain/reports/inspection-report';
import type { Ncr } from '@field-reporting/domain/reports/ncr';
import type { QhsseEvent } from '@field-reporting/domain/reports/qhsse-event';
import type { WorkLog } from '@field-reporting/domain/reports/work-log';
import type { Cells } from './columns';
import type { ExportedReport } from './read-reports';

/** Excel refuses a cell of more than 32,767 characters. */
const MAX_CELL_LENGTH = 32_000;

export interface CellContext {
  locale: Locale;
  today: string;
  formatWallClock: (instantMs: number) => string;
}

function formatBoolean(value: boolean, locale: Locale): string {
  return value ? LABELS[locale].yes : LABELS[locale].no;
}

function convertToHours(minutes: number): number {
  return Math.round((minutes / 60) * 100) / 100;
}

function truncateToCell(text: string): string {
  return text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH)}…` : text;
}

/** A spreadsheet counts the injured by class, and does not name them. */
function countInjuries(injuries: Injury[]): Cells {
  return Object.fromEntries(
    INJURY_CLASSES.map((name) => [name, injuries.filter(({ injuryClass }) => injuryClass === name).length]),
  );
}

function buildFollowUpCells({ rootCause, actions }: ExportedReport, { today }: CellContext): Cells {
  return {
    rootCause,
    actions: actions?.length ?? 0,
    openActions: actions?.filter(({ status }) => UNFINISHED_ACTION_STATUSES.includes(status)).length ?? 0,
    overdueActions: actions?.filter((action) => isActionOverdue(action, today)).length ?? 0,
  };
}

function buildEventCells(event: QhsseEvent, report: ExportedReport, context: CellContext): Cells {
  const { locale, formatWallClock } = context;
  const { eventType, eventSeverity } = LABELS[locale];
  return {
    eventType: eventType[getEventType({ content: event, followUp: report })],
    reportedEventType: eventType[event.type],
    occurredAt: formatWallClock(Date.parse(event.occurredAt)),
    eventSeverity: event.severity,
    severity: eventSeverity[event.severity],
    description: event.description,
    immediateAction: event.immediateAction,
    latitude: event.gps?.lat,
    longitude: event.gps?.lon,
    personsInvolved: event.personsInvolved,
    injury: formatBoolean(event.injury, locale),
    unclassifiedInjury: formatBoolean(event.injury && report.injuries === null, locale),
    highPotential: formatBoolean(report.isHighPotential, locale),
    ...buildFollowUpCells(report, context),
    ...(report.injuries && countInjuries(report.injuries)),
  };
}

function buildNcrCells(ncr: Ncr, report: ExportedReport, context: CellContext): Cells {
  return {
    title: ncr.title,
    category: formatNcrCategory(ncr.category, context.locale),
    severity: LABELS[context.locale].ncrSeverity[ncr.severity],
    inspectionPoint: report.labels[ncr.inspectionPointId],
    description: ncr.description,
    proposedCorrection: ncr.proposedCorrection,
    ...buildFollowUpCells(report, context),
  };
}

function buildInspectionCells(
  { inspectionId, points }: InspectionReport,
  { labels }: ExportedReport,
  { locale }: CellContext,
): Cells {
  const countResults = (result: PointResult): number => points.filter((point) => point.result === result).length;
  const findings = points
    .filter(({ result, comment }) => result === 'not_ok' || comment !== '')
    .map((point) => ({
      key: point.id,
      label: labels[point.id] ?? '',
      value: LABELS[locale].pointResult[point.result],
      point,
    }));
  return {
    inspection: labels[inspectionId],
    ok: countResults('ok'),
    not_ok: countResults('not_ok'),
    na: countResults('na'),
    findings: truncateToCell(findings.map(formatReportRow).join('\n')),
  };
}

function buildWorkLogCells(log: WorkLog, report: ExportedReport, { locale }: CellContext): Cells {
  const workedMinutes = report.workedMinutes ?? 0;
  return {
    team: truncateToCell(log.memberIds.map((memberId) => report.labels[memberId]).join(', ')),
    teamSize: log.memberIds.length,
    phase: LABELS[locale].workPhase[log.phase],
    startTime: log.startTime,
    endTime: log.endTime,
    endsNextDay: formatBoolean(log.endsNextDay, locale),
    breakMinutes: log.breakMinutes,
    hoursPerPerson: convertToHours(workedMinutes),
    teamHours: convertToHours(workedMinutes * log.memberIds.length),
    notes: log.notes,
  };
}

/** Returns the cells that depend on the report's type. */
export function buildContentCells(report: ExportedReport, context: CellContext): Cells {
  switch (report.type) {
    case 'qhsse_event':
      return buildEventCells(report.content, report, context);
    case 'daily_hse': {
      const { headcount, hoursWorked, toolboxTalks, eventsCount, remarks } = report.content;
      return { headcount, hoursWorked, toolboxTalks, eventsCount, remarks, workLogs: report.workLogNumbers };
    }
    case 'ncr':
      return buildNcrCells(report.content, report, context);
    case 'inspection':
      return buildInspectionCells(report.content, report, context);
    case 'work_log':
      return buildWorkLogCells(report.content, report, context);
  }
}

/** Returns the cells of each point of an inspection. */
export function listPointCells({ type, content, labels }: ExportedReport, { locale }: CellContext): Cells[] {
  if (type !== 'inspection') return [];
  return content.points.map((point) => ({
    inspection: labels[content.inspectionId],
    inspectionPoint: labels[point.id],
    result: LABELS[locale].pointResult[point.result],
    comment: point.comment,
    attachments: point.attachmentIds.length,
  }));
}

/** Returns the cells that every type has. */
export function buildCommonCells(report: ExportedReport, { locale, formatWallClock }: CellContext): Cells {
  return {
    reportNumber: report.reportNumber,
    reportType: LABELS[locale].reportType[report.type],
    status: LABELS[locale].reportStatus[report.status],
    date: report.date,
    location: report.locationId && report.labels[report.locationId],
    author: report.authorName,
    attachments: report.attachmentCount,
    replaces: report.replacedReportNumber,
    revision: report.revision,
    submittedAt: formatWallClock(report.submittedAtMs),
    receivedAt: formatWallClock(report.receivedAtMs),
  };
}
