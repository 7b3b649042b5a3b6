import { ArchiveRequestSchema } from '@field-reporting/domain/admin/records';
import type { Database } from '../../../database/database';
import { ProjectParamsSchema } from '../../../http/params';
import type { App } from '../../../http/validation';
import { type ArchivableTable, setArchived } from '../archive-records';
import { editProject } from '../transactions';

const TABLE_BY_LIST_NAME: Record<string, ArchivableTable> = {
  locations: 'locations',
  checklists: 'checklists',
  inspections: 'inspections',
  manifests: 'manifests',
  activities: 'plannedActivities',
};

export function registerArchiveRoutes(app: App, database: Database): void {
  for (const [listName, table] of Object.entries(TABLE_BY_LIST_NAME)) {
    app.post(
      `/admin/projects/:projectId/${listName}/archive`,
      {
        schema: { summary: `Archive or restore ${listName}`, params: ProjectParamsSchema, body: ArchiveRequestSchema },
      },
      async ({ params, body }, reply) => {
        await editProject(database, params.projectId, (write) => setArchived(write, table, body));
        return reply.code(204).send();
      },
    );
  }
}
