import type { InjuryClass } from '@field-reporting/domain/follow-up/injuries';
import type { TypedContent } from '@field-reporting/domain/reports/report-content';
import type { ReportValues } from '../factories/reports';
import { CREW_IDS, type DemoProject } from './accounts';
import { createDemoId, hashToFraction, pickForDate } from './demo-values';
import {
  ACCIDENT_BY_MONTH_DAY,
  CRANE_DEFECTS,
  CRANE_INSPECTION,
  type EventTemplate,
  ROUTINE_EVENTS,
} from './history-texts';

/** From January to December. Offshore work peaks in summer. */
const HEADCOUNT_BY_MONTH = [110, 125, 170, 220, 270, 305, 320, 300, 255, 200, 150, 115];
const SHIFT_HOURS = 11;
const EVENTS_PER_PERSON_DAY = 1 / 600;
const DEFECT_PROBABILITY = 0.2;

export interface HistoryDay {
  project: DemoProject;
  date: string;
  location: { id: string; name: string };
}

/** A report, with what its follow-up found. */
export type HistoryReport = ReportValues & { action?: string; isHighPotential?: boolean; injuryClass?: InjuryClass };

function buildReport({ project, date, location }: HistoryDay, report: TypedContent): HistoryReport {
  return {
    ...report,
    id: createDemoId(project.id, date, 'history', report.type),
    author: { ...project.getMember('technician'), userId: pickForDate(CREW_IDS, date) },
    revision: 1,
    submittedAt: `${date}T17:00:00.000Z`,
    replacesReportId: null,
    date,
    locationId: location.id,
    labels: { [location.id]: location.name },
  };
}

function getHeadcount(date: string): number {
  const typicalHeadcount = HEADCOUNT_BY_MONTH[new Date(date).getUTCMonth()] ?? 0;
  return Math.round(typicalHeadcount * (0.8 + 0.4 * hashToFraction(date, 'headcount')));
}

function findEventTemplate(date: string): EventTemplate | undefined {
  const accident = ACCIDENT_BY_MONTH_DAY[date.slice('YYYY-'.length)];
  if (accident) return accident;
  if (hashToFraction(date, 'event') > getHeadcount(date) * EVENTS_PER_PERSON_DAY) return undefined;
  return ROUTINE_EVENTS[Math.floor(hashToFraction(date, 'story') * ROUTINE_EVENTS.length)];
}

export function buildEvents(day: HistoryDay): HistoryReport[] {
  const template = findEventTemplate(day.date);
  if (!template) return [];
  const { type, severity, description, ...findings } = template;
  const content = {
    type,
    severity,
    description,
    occurredAt: `${day.date}T${pickForDate(['08:50', '10:25', '13:10', '15:35'], day.date)}:00.000Z`,
    locationId: day.location.id,
    gps: null,
    immediateAction: 'Made safe and reported to marine coordination.',
    personsInvolved: 1,
    injury: type === 'accident',
  };
  return [{ ...buildReport(day, { type: 'qhsse_event', content }), ...findings }];
}

export function buildDailyReport(day: HistoryDay, eventsCount: number): HistoryReport {
  const headcount = getHeadcount(day.date);
  const content = {
    date: day.date,
    headcount,
    hoursWorked: headcount * SHIFT_HOURS,
    toolboxTalks: Math.round(headcount / 12),
    eventsCount,
    remarks: 'Contractors and vessel crews.',
  };
  return {
    ...buildReport(day, { type: 'daily_hse', content }),
    author: day.project.getMember('qhsse'),
    locationId: null,
    labels: {},
  };
}

/** Returns the report of a crane inspection and, if it found a defect, an NCR. */
export function buildInspectionReports(
  day: HistoryDay,
  inspectionId: string,
  points: { id: string; label: string }[],
): HistoryReport[] {
  const defectIndex = points.findIndex(({ label }) => hashToFraction(day.date, label) < DEFECT_PROBABILITY);
  const defectPoint = points[defectIndex];
  const defect = CRANE_DEFECTS[defectIndex];
  const labels = { [day.location.id]: day.location.name, [inspectionId]: CRANE_INSPECTION.title };

  const answers = points.map((point) => ({
    id: point.id,
    result: point === defectPoint ? ('not_ok' as const) : ('ok' as const),
    comment: '',
    attachmentIds: [],
  }));
  const inspectionReport = {
    ...buildReport(day, { type: 'inspection', content: { inspectionId, points: answers } }),
    labels: { ...labels, ...Object.fromEntries(points.map(({ id, label }) => [id, label])) },
  };
  if (!defectPoint || !defect) return [inspectionReport];

  const ncr = {
    ...buildReport(day, { type: 'ncr', content: { ...defect, inspectionPointId: defectPoint.id } }),
    author: day.project.getMember('supervisor'),
    labels: { ...labels, [defectPoint.id]: defectPoint.label },
    action: defect.proposedCorrection,
  };
  return [inspectionReport, ncr];
}
