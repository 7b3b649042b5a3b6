import type { SyncListName } from '@field-reporting/domain/sync';
import { actionList } from './lists/actions';
import { activityList } from './lists/activities';
import { eventSummaryList } from './lists/event-summaries';
import { inspectionList } from './lists/inspections';
import { locationList } from './lists/locations';
import { manifestList } from './lists/manifests';
import { memberList } from './lists/members';
import { reportList } from './lists/reports';
import type { SyncList } from './sync-list';

export const SYNC_LISTS: Record<SyncListName, SyncList> = {
  locations: locationList,
  members: memberList,
  activities: activityList,
  manifests: manifestList,
  inspections: inspectionList,
  actions: actionList,
  'event-summaries': eventSummaryList,
  reports: reportList,
};
