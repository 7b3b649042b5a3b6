import { AdminLocationSchema, LocationInputSchema } from '@field-reporting/domain/admin/projects';
import { CreatedIdSchema, createListSchema } from '@field-reporting/domain/admin/records';
import type { Database } from '../../../database/database';
import { ProjectParamsSchema } from '../../../http/params';
import type { App } from '../../../http/validation';
import { createLocation, listLocations, updateLocation } from '../locations';
import { editProject } from '../transactions';
import { RecordParamsSchema } from './params';

export function registerLocationRoutes(app: App, database: Database): void {
  app.get(
    '/admin/projects/:projectId/locations',
    {
      schema: {
        summary: 'List locations, archived ones included',
        params: ProjectParamsSchema,
        response: { 200: createListSchema(AdminLocationSchema) },
      },
    },
    async ({ params }) => ({ items: await listLocations(database, params.projectId) }),
  );

  app.post(
    '/admin/projects/:projectId/locations',
    {
      schema: {
        summary: 'Create a location',
        params: ProjectParamsSchema,
        body: LocationInputSchema,
        response: { 200: CreatedIdSchema },
      },
    },
    async ({ params, body }) => ({
      id: await editProject(database, params.projectId, (write) => createLocation(write, body)),
    }),
  );

  app.put(
    '/admin/projects/:projectId/locations/:id',
    { schema: { summary: 'Update a location', params: RecordParamsSchema, body: LocationInputSchema } },
    async ({ params, body }, reply) => {
      await editProject(database, params.projectId, (write) => updateLocation(write, params.id, body));
      return reply.code(204).send();
    },
  );
}
