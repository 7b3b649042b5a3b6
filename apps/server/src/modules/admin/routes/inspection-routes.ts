import {
  InspectionPlanSchema,
  InspectionRescheduleSchema,
  InspectionUpdateSchema,
  PlannedInspectionSchema,
  PlannedPointSchema,
} from '@field-reporting/domain/admin/inspections';
import { CreatedIdsSchema, createListSchema, DateRangeSchema } from '@field-reporting/domain/admin/records';
import type { Database } from '../../../database/database';
import { ProjectParamsSchema } from '../../../http/params';
import type { App } from '../../../http/validation';
import { listInspections, listPoints, planInspections, rescheduleInspections, updateInspection } from '../inspections';
import { editProject } from '../transactions';
import { RecordParamsSchema } from './params';

export function registerInspectionRoutes(app: App, database: Database): void {
  app.get(
    '/admin/projects/:projectId/inspections',
    {
      schema: {
        summary: 'List the inspections in a date range, without their findings',
        params: ProjectParamsSchema,
        querystring: DateRangeSchema,
        response: { 200: createListSchema(PlannedInspectionSchema) },
      },
    },
    async ({ params, query }) => ({ items: await listInspections(database, params.projectId, query) }),
  );

  app.post(
    '/admin/projects/:projectId/inspections',
    {
      schema: {
        summary: 'Plan a checklist on several locations',
        params: ProjectParamsSchema,
        body: InspectionPlanSchema,
        response: { 200: CreatedIdsSchema },
      },
    },
    async ({ params, body }) => ({
      ids: await editProject(database, params.projectId, (write) => planInspections(write, body)),
    }),
  );

  app.patch(
    '/admin/projects/:projectId/inspections',
    {
      schema: {
        summary: 'Change the date or assignees of several inspections',
        params: ProjectParamsSchema,
        body: InspectionRescheduleSchema,
      },
    },
    async ({ params, body }, reply) => {
      await editProject(database, params.projectId, (write) => rescheduleInspections(write, body));
      return reply.code(204).send();
    },
  );

  app.get(
    '/admin/projects/:projectId/inspections/:id/points',
    {
      schema: {
        summary: "List an inspection's points in order",
        params: RecordParamsSchema,
        response: { 200: createListSchema(PlannedPointSchema) },
      },
    },
    async ({ params }) => ({ items: await listPoints(database, params.projectId, params.id) }),
  );

  app.put(
    '/admin/projects/:projectId/inspections/:id',
    {
      schema: {
        summary: 'Update an inspection and its points',
        params: RecordParamsSchema,
        body: InspectionUpdateSchema,
      },
    },
    async ({ params, body }, reply) => {
      await editProject(database, params.projectId, (write) => updateInspection(write, params.id, body));
      return reply.code(204).send();
    },
  );
}
