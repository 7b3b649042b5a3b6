import { calculateCrewHours, type CrewHours } from '@field-reporting/domain/reports/crew-hours';
import { WITHDRAWN_STATUSES } from '@field-reporting/domain/reports/report';
import type { WorkLog } from '@field-reporting/domain/reports/work-log';
import { addDays } from '@field-reporting/domain/time';
import { loadCorrectionIds } from '../../database/follow-up-lists';
import { listSnapshots } from '../../database/local/form-snapshots';
import { listStoredReports, type ReportStore, type StoredReport } from '../../database/stored-reports';
import { listEventIdsOnDate } from '../../database/synced/event-summaries';
import type { LocalProject } from '../../database/synced/projects';

type Project = Pick<LocalProject, 'id' | 'timezone'>;

export interface CrewHoursOffer extends CrewHours {
  workLogIds: string[];
}

function isWithdrawn({ synced }: StoredReport): boolean {
  return synced !== null && WITHDRAWN_STATUSES.includes(synced.status);
}

/** Keeps the submitted reports, sent or not, that are neither withdrawn nor about to be replaced by one of the others. */
function selectCountedReports(reports: StoredReport[]): StoredReport[] {
  const submitted = reports.filter((report) => report.state !== 'draft' && !isWithdrawn(report));
  return submitted.filter(({ id }) => !submitted.some((report) => report.replacesReportId === id));
}

/** Returns the user's daily reports, drafts included, except those that are withdrawn or have a local correction. */
export async function listDailyReports(
  store: ReportStore,
  projectId: string,
  dates: { fromDate: string; toDate: string },
): Promise<StoredReport[]> {
  const reports = await listStoredReports(store, projectId, { ...dates, type: 'daily_hse', authorId: store.user.id });
  const correctionIds = await loadCorrectionIds(store.database);
  return reports.filter((report) => !isWithdrawn(report) && !correctionIds.has(report.id));
}

/** Returns the report that keeps the one with `reportId` from taking `date`. */
export async function findConflictingDailyReport(
  store: ReportStore,
  projectId: string,
  { reportId, date }: { reportId: string; date: string },
): Promise<StoredReport | null> {
  const reports = await listDailyReports(store, projectId, { fromDate: date, toDate: date });
  return reports.find(({ id }) => id !== reportId) ?? null;
}

/** Returns the user's daily report for `date`, or else the unfinished form in which they began it. */
export async function findStartedDailyReport(
  store: ReportStore,
  projectId: string,
  date: string,
): Promise<Pick<StoredReport, 'id' | 'type' | 'state'> | null> {
  const [report] = await listDailyReports(store, projectId, { fromDate: date, toDate: date });
  if (report) return report;
  const snapshots = await listSnapshots(store.database, projectId);
  const snapshot = snapshots.find(({ type, content }) => type === 'daily_hse' && content.date === date);
  return snapshot ? { id: snapshot.id, type: snapshot.type, state: 'draft' } : null;
}

/** Counts the project's events that the phone knows of, with the user's own that have not arrived yet. */
export async function countEventsOnDate(store: ReportStore, project: Project, date: string): Promise<number> {
  const syncedIds = await listEventIdsOnDate(store.database, project, date);
  const events = await listStoredReports(store, project.id, { type: 'qhsse_event', fromDate: date, toDate: date });
  return new Set([...syncedIds, ...selectCountedReports(events).map(({ id }) => id)]).size;
}

/** Adds up the day's work logs that no daily report other than `reportId` covers. Returns null when no hours are left. */
export async function findCrewHoursOffer(
  store: ReportStore,
  project: Project,
  { reportId, date }: { reportId: string; date: string },
): Promise<CrewHoursOffer | null> {
  // The previous day's night shift can reach into this day.
  const filter = { type: 'work_log', fromDate: addDays(date, -1), toDate: date } as const;
  const logs = await listStoredReports(store, project.id, filter);
  const correctionIds = await loadCorrectionIds(store.database);
  // A correction takes over the work logs of the report that it replaces.
  const isOtherReport = (id: string): boolean => id !== reportId && correctionIds.get(id) !== reportId;
  const coveredLogs = logs.filter(({ synced }) => synced?.dailyReportIds.some(isOtherReport));
  const offeredLogs = selectCountedReports(logs).filter((log) => log.date === date && !coveredLogs.includes(log));

  // Neither list has a draft, so each log is complete.
  const getShift = (log: StoredReport): WorkLog => log.content as WorkLog;
  const crewHours = calculateCrewHours(offeredLogs.map(getShift), coveredLogs.map(getShift), project.timezone);
  return crewHours.headcount > 0 ? { ...crewHours, workLogIds: offeredLogs.map(({ id }) => id) } : null;
}
