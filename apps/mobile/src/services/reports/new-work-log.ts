import type { Draft } from '@field-reporting/domain/reports/draft-content';
import { crossesMidnight, type WorkLog } from '@field-reporting/domain/reports/work-log';
import { findPreviousWorkLog } from '../../database/form-suggestions';
import type { ReportStore } from '../../database/stored-reports';
import { listMembers } from '../../database/synced/reference-data';
import { findActivity } from '../../database/synced/schedule';

/** Starts a work log in the previous log's phase, and from the plan of the activity if there is one. */
export async function createWorkLogDraft(
  store: ReportStore,
  projectId: string,
  { today, activityId }: { today: string; activityId?: string },
): Promise<Draft<WorkLog>> {
  const previousLog = await findPreviousWorkLog(store, projectId);
  const emptyLog: Draft<WorkLog> = {
    date: today,
    memberIds: [store.user.id],
    locationId: null,
    phase: previousLog?.phase ?? null,
    startTime: null,
    endTime: null,
    endsNextDay: false,
    breakMinutes: 0,
    notes: '',
  };
  const activity = activityId ? await findActivity(store.database, projectId, activityId) : null;
  if (!activity) return emptyLog;

  const members = await listMembers(store.database, projectId);
  return {
    ...emptyLog,
    date: activity.date,
    memberIds: members.map(({ id }) => id).filter((id) => activity.userIds.includes(id)),
    locationId: activity.locationId,
    startTime: activity.startTime,
    endTime: activity.endTime,
    endsNextDay: crossesMidnight(activity),
    notes: activity.title,
  };
}
