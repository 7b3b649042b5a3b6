import {
  CopyRequestSchema,
  CreatedIdSchema,
  CreatedIdsSchema,
  createListSchema,
  DateRangeSchema,
} from '@field-reporting/domain/admin/records';
import { ActivityInputSchema } from '@field-reporting/domain/admin/schedule';
import { PlannedActivitySchema } from '@field-reporting/domain/plans';
import type { Database } from '../../../database/database';
import { ProjectParamsSchema } from '../../../http/params';
import type { App } from '../../../http/validation';
import { copyActivities, createActivity, listActivities, updateActivity } from '../activities';
import { editProject } from '../transactions';
import { RecordParamsSchema } from './params';

export function registerActivityRoutes(app: App, database: Database): void {
  app.get(
    '/admin/projects/:projectId/activities',
    {
      schema: {
        summary: 'List the activities in a date range',
        params: ProjectParamsSchema,
        querystring: DateRangeSchema,
        response: { 200: createListSchema(PlannedActivitySchema) },
      },
    },
    async ({ params, query }) => ({ items: await listActivities(database, params.projectId, query) }),
  );

  app.post(
    '/admin/projects/:projectId/activities',
    {
      schema: {
        summary: 'Create an activity',
        params: ProjectParamsSchema,
        body: ActivityInputSchema,
        response: { 200: CreatedIdSchema },
      },
    },
    async ({ params, body }) => ({
      id: await editProject(database, params.projectId, (write) => createActivity(write, body)),
    }),
  );

  app.put(
    '/admin/projects/:projectId/activities/:id',
    { schema: { summary: 'Update an activity', params: RecordParamsSchema, body: ActivityInputSchema } },
    async ({ params, body }, reply) => {
      await editProject(database, params.projectId, (write) => updateActivity(write, params.id, body));
      return reply.code(204).send();
    },
  );

  app.post(
    '/admin/projects/:projectId/activities/copy',
    {
      schema: {
        summary: 'Copy activities to another day',
        params: ProjectParamsSchema,
        body: CopyRequestSchema,
        response: { 200: CreatedIdsSchema },
      },
    },
    async ({ params, body }) => ({
      ids: await editProject(database, params.projectId, (write) => copyActivities(write, body)),
    }),
  );
}
