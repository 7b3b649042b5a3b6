import { AdminProjectSchema, ProjectInputSchema, RecordCountsSchema } from '@field-reporting/domain/admin/projects';
import { CreatedIdSchema, createListSchema } from '@field-reporting/domain/admin/records';
import type { Database } from '../../../database/database';
import { ProjectParamsSchema } from '../../../http/params';
import type { App } from '../../../http/validation';
import { countRecords, createProject, listProjects, updateProject } from '../projects';
import { editOrganisation, editProject } from '../transactions';

export function registerProjectListRoutes(app: App, database: Database): void {
  app.get(
    '/admin/projects',
    {
      schema: { summary: "List the organisation's projects", response: { 200: createListSchema(AdminProjectSchema) } },
    },
    async ({ caller }) => ({ items: await listProjects(database, caller.orgId) }),
  );

  app.post(
    '/admin/projects',
    { schema: { summary: 'Create a project', body: ProjectInputSchema, response: { 200: CreatedIdSchema } } },
    async ({ caller, body }) => ({
      id: await editOrganisation(database, caller, (write) => createProject(write, body)),
    }),
  );
}

export function registerProjectRoutes(app: App, database: Database): void {
  app.put(
    '/admin/projects/:projectId',
    { schema: { summary: 'Update a project', params: ProjectParamsSchema, body: ProjectInputSchema } },
    async ({ params, body }, reply) => {
      await editProject(database, params.projectId, (write) => updateProject(write, body));
      return reply.code(204).send();
    },
  );

  app.get(
    '/admin/projects/:projectId/counts',
    {
      schema: {
        summary: "Count a project's records of each kind",
        params: ProjectParamsSchema,
        response: { 200: RecordCountsSchema },
      },
    },
    ({ params }) => countRecords(database, params.projectId),
  );
}
