import type { Draft } from '@field-reporting/domain/reports/draft-content';
import { listReferences } from '@field-reporting/domain/reports/references';
import type { WorkLog } from '@field-reporting/domain/reports/work-log';
import { listStoredReports, type ReportStore } from './stored-reports';
import { listRecentActivities } from './synced/schedule';

const RECENT_REPORT_COUNT = 10;
const MAX_SUGGESTED_LOCATION_COUNT = 5;

/** The choices that a user is most likely to make, likeliest first. */
export interface Suggestions {
  locationIds: string[];
  memberIds: string[];
}

/** Returns the last work log that the user submitted. */
export async function findPreviousWorkLog(store: ReportStore, projectId: string): Promise<Draft<WorkLog> | null> {
  const filter = { type: 'work_log', authorId: store.user.id } as const;
  const reports = await listStoredReports(store, projectId, filter, RECENT_REPORT_COUNT);
  const previous = reports.find(({ state }) => state !== 'draft');
  return previous?.type === 'work_log' ? previous.content : null;
}

/** Suggests the locations and members of today's activities, then those of the user's recent reports. */
export async function findSuggestions(store: ReportStore, projectId: string, today: string): Promise<Suggestions> {
  const recentActivities = await listRecentActivities(store.database, projectId, today);
  const activities = recentActivities.filter(({ date }) => date === today);
  const reports = await listStoredReports(store, projectId, { authorId: store.user.id }, RECENT_REPORT_COUNT);

  const locationIds = new Set([...activities, ...reports].flatMap(({ locationId }) => locationId ?? []));
  const memberIds = new Set([
    store.user.id,
    ...activities.flatMap(({ userIds }) => userIds),
    ...reports.flatMap((report) => listReferences(report).memberIds),
  ]);
  return { locationIds: [...locationIds].slice(0, MAX_SUGGESTED_LOCATION_COUNT), memberIds: [...memberIds] };
}
