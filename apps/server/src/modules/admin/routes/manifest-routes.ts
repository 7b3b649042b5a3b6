import {
  CopyRequestSchema,
  CreatedIdSchema,
  CreatedIdsSchema,
  createListSchema,
  DateRangeSchema,
} from '@field-reporting/domain/admin/records';
import { ManifestInputSchema } from '@field-reporting/domain/admin/schedule';
import { ManifestSchema } from '@field-reporting/domain/plans';
import type { Database } from '../../../database/database';
import { ProjectParamsSchema } from '../../../http/params';
import type { App } from '../../../http/validation';
import { copyManifests, createManifest, listManifests, updateManifest } from '../manifests';
import { editProject } from '../transactions';
import { RecordParamsSchema } from './params';

export function registerManifestRoutes(app: App, database: Database): void {
  app.get(
    '/admin/projects/:projectId/manifests',
    {
      schema: {
        summary: 'List the manifests in a date range',
        params: ProjectParamsSchema,
        querystring: DateRangeSchema,
        response: { 200: createListSchema(ManifestSchema) },
      },
    },
    async ({ params, query }) => ({ items: await listManifests(database, params.projectId, query) }),
  );

  app.post(
    '/admin/projects/:projectId/manifests',
    {
      schema: {
        summary: 'Create a manifest',
        params: ProjectParamsSchema,
        body: ManifestInputSchema,
        response: { 200: CreatedIdSchema },
      },
    },
    async ({ params, body }) => ({
      id: await editProject(database, params.projectId, (write) => createManifest(write, body)),
    }),
  );

  app.put(
    '/admin/projects/:projectId/manifests/:id',
    { schema: { summary: 'Update a manifest', params: RecordParamsSchema, body: ManifestInputSchema } },
    async ({ params, body }, reply) => {
      await editProject(database, params.projectId, (write) => updateManifest(write, params.id, body));
      return reply.code(204).send();
    },
  );

  app.post(
    '/admin/projects/:projectId/manifests/copy',
    {
      schema: {
        summary: 'Copy manifests to another day',
        params: ProjectParamsSchema,
        body: CopyRequestSchema,
        response: { 200: CreatedIdsSchema },
      },
    },
    async ({ params, body }) => ({
      ids: await editProject(database, params.projectId, (write) => copyManifests(write, body)),
    }),
  );
}
