import {
  createSyncPageSchema,
  SYNC_LIST_NAMES,
  type SyncListName,
  SyncQuerySchema,
} from '@field-reporting/domain/sync';
import { ProjectParamsSchema } from '../../http/params';
import type { App } from '../../http/validation';
import type { Dependencies } from '../dependencies';
import { actionList } from './lists/actions';
import { activityList } from './lists/activities';
import { eventSummaryList } from './lists/event-summaries';
import { inspectionList } from './lists/inspections';
import { locationList } from './lists/locations';
import { manifestList } from './lists/manifests';
import { memberList } from './lists/members';
import { reportList } from './lists/reports';
import { readSyncPage } from './read-page';
import type { SyncList } from './sync-list';

const SYNC_LISTS: Record<SyncListName, SyncList> = {
  locations: locationList,
  members: memberList,
  activities: activityList,
  manifests: manifestList,
  inspections: inspectionList,
  actions: actionList,
  'event-summaries': eventSummaryList,
  reports: reportList,
};

export function registerSyncRoutes(app: App, { database }: Dependencies): void {
  for (const listName of SYNC_LIST_NAMES) {
    app.get(
      `/projects/:projectId/${listName}`,
      {
        schema: {
          summary: `List the ${listName} that changed since a cursor`,
          params: ProjectParamsSchema,
          querystring: SyncQuerySchema,
          response: { 200: createSyncPageSchema(listName) },
        },
      },
      ({ member, query }) => readSyncPage(database, member, SYNC_LISTS[listName], query),
    );
  }
}
