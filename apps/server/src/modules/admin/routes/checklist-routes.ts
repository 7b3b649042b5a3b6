import { ChecklistInputSchema, ChecklistSchema } from '@field-reporting/domain/admin/inspections';
import { CreatedIdSchema, createListSchema } from '@field-reporting/domain/admin/records';
import type { Database } from '../../../database/database';
import { ProjectParamsSchema } from '../../../http/params';
import type { App } from '../../../http/validation';
import { createChecklist, listChecklists, updateChecklist } from '../checklists';
import { editProject } from '../transactions';
import { RecordParamsSchema } from './params';

export function registerChecklistRoutes(app: App, database: Database): void {
  app.get(
    '/admin/projects/:projectId/checklists',
    {
      schema: {
        summary: 'List checklists, archived ones included',
        params: ProjectParamsSchema,
        response: { 200: createListSchema(ChecklistSchema) },
      },
    },
    async ({ params }) => ({ items: await listChecklists(database, params.projectId) }),
  );

  app.post(
    '/admin/projects/:projectId/checklists',
    {
      schema: {
        summary: 'Create a checklist',
        params: ProjectParamsSchema,
        body: ChecklistInputSchema,
        response: { 200: CreatedIdSchema },
      },
    },
    async ({ params, body }) => ({
      id: await editProject(database, params.projectId, (write) => createChecklist(write, body)),
    }),
  );

  app.put(
    '/admin/projects/:projectId/checklists/:id',
    { schema: { summary: 'Update a checklist', params: RecordParamsSchema, body: ChecklistInputSchema } },
    async ({ params, body }, reply) => {
      await editProject(database, params.projectId, (write) => updateChecklist(write, params.id, body));
      return reply.code(204).send();
    },
  );
}
