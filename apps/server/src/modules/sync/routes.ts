import { createSyncPageSchema, SYNC_LIST_NAMES, SyncQuerySchema } from '@field-reporting/domain/sync';
import { ProjectParamsSchema } from '../../http/params';
import type { App } from '../../http/validation';
import type { Dependencies } from '../dependencies';
import { readSyncPage } from './read-page';
import { SYNC_LISTS } from './sync-lists';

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
